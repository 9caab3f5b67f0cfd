/* The markup starts with the animal, for screen readers. The drawing puts its ancestors above it. */
.tree {
  display: flex;
  flex-direction: column-reverse;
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
  --pair-gap: 10px;
}

.branch {
  display: grid;
  grid-row: span 3;
  grid-template: subgrid / minmax(0, 1fr);
}

.grandparents {
  --portrait-size: 48px;
  --pair-gap: 4px;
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
  display: flex;
  flex-direction: column;
  align-items: center;
  padding: 12px 8px;
  border: 1px solid var(--border);
  border-radius: 18px;
  background: var(--surface);
  line-height: 1.3;
  text-align: center;
  hyphens: auto;
}

.grandparents .card {
  padding-inline: 3px;
}

.card.dashed {
  border: 1px dashed var(--border-strong);
  background: none;
}

.card .portrait {
  margin-bottom: 6px;
}

.card .icon {
  color: var(--text-secondary);
}

.card strong .icon {
  font-size: 0.875em;
}

.card .secondary {
  margin-top: 2px;
  font-size: 0.8125em;
}

/* Four columns would break most names apart. */
@media (max-width: 359px) {
  .grandparents {
    grid-template: 1fr 1fr / minmax(0, 1fr);
    row-gap: var(--pair-gap);
  }

  .grandparents .card {
    padding-inline: 8px;
  }

  .branch .connector::before {
    display: none;
  }
}
