:root {
  --border-strong: #a38d68;
  --success: #3f6134;
  --success-background: #e7f0dc;
}

@media (prefers-color-scheme: dark) {
  :root {
    --border-strong: #7d684b;
    --success: #9dbb7c;
    --success-background: #25311b;
  }
}

.headline {
  text-align: center;
}

.validity {
  display: grid;
  grid-template-columns: auto 1fr;
  align-items: center;
  column-gap: 12px;
  padding: 12px 16px;
  border-radius: 18px;
  background: var(--success-background);
  color: var(--success);
}

.validity::before {
  content: "✓";
  display: grid;
  grid-row: span 2;
  place-content: center;
  width: 32px;
  height: 32px;
  border-radius: 50%;
  background: var(--success);
  color: var(--success-background);
  font-weight: 700;
}

.validity > span {
  font-size: 0.8125rem;
}

/* The markup starts with the animal, for screen readers. The drawing puts its ancestors above it. */
.tree {
  display: flex;
  flex-direction: column-reverse;
  margin-block: 8px;
}

.tree > .card {
  --portrait-size: 112px;
  align-self: center;
  width: 62%;
}

.pair {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  column-gap: var(--pair-gap);
}

.parents {
  --portrait-size: 76px;
  --pair-gap: 12px;
}

.branch {
  display: grid;
  grid-row: span 3;
  grid-template: subgrid / minmax(0, 1fr);
}

.grandparents {
  --portrait-size: 48px;
  --pair-gap: 6px;
  grid-row: 1;
  font-size: 0.875rem;
}

.branch > .card {
  grid-row: 3;
}

.connector::before,
.connector::after {
  content: "";
  display: block;
  height: 16px;
  margin-inline: auto;
}

.connector::before {
  width: 50%;
  border: 2px solid var(--border-strong);
  border-top: 0;
  border-radius: 0 0 8px 8px;
}

.connector::after {
  width: 2px;
  background: var(--border-strong);
}

.card {
  position: relative;
  display: flex;
  flex-direction: column;
  align-items: center;
  padding: 10px 4px;
  border: 1px solid var(--border);
  border-radius: 18px;
  background: var(--surface);
  text-align: center;
}

.card.dashed {
  border: 1px dashed var(--border-strong);
  background: none;
}

.sex {
  color: var(--text-secondary);
}

.card > span {
  color: var(--text-secondary);
  font-size: 0.8125em;
}

.card > .portrait {
  display: grid;
  place-content: center;
  width: var(--portrait-size);
  height: var(--portrait-size);
  margin-bottom: 6px;
  border-radius: 50%;
  background: var(--surface-muted);
  font-family: Solway, Georgia, serif;
  font-size: calc(var(--portrait-size) * 0.4);
  object-fit: cover;
}

.role {
  position: absolute;
  clip-path: inset(50%);
}

.animal-facts {
  padding: 0 16px;
}

.animal-facts > div {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 16px;
  padding-block: 10px;
}

.animal-facts > div + div {
  border-top: 1px solid var(--border);
}

.animal-facts dt {
  flex: none;
}

.animal-facts dd {
  font-weight: 600;
  text-align: right;
}

.animal-facts :is(span, i) {
  display: block;
  color: var(--text-secondary);
  font-size: 0.8125rem;
  font-weight: 400;
}
