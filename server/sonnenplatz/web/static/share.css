/* The pages of a listing, a pedigree and a proof. */

:root {
  --content-width: 32rem;
}

.headline h1 {
  hyphens: auto;
  hyphenate-limit-chars: 14;
}

.headline i {
  display: inline-block;
}

.headline p {
  margin-top: 4px;
  color: var(--text-secondary);
}

.figure {
  font-family: "Space Mono", monospace;
  font-weight: 700;
  word-spacing: -0.25em;
}

.photos {
  display: flex;
  gap: 8px;
  margin-inline: -16px;
  padding-inline: 16px;
  overflow-x: auto;
  scroll-snap-type: x mandatory;
}

.photos a {
  position: relative;
  flex: 1 0 92%;
  min-width: 0;
  border-radius: 24px;
  outline-offset: -2px;
  scroll-snap-align: center;
}

.photos img {
  display: block;
  width: 100%;
  aspect-ratio: 4 / 3;
  border: 1px solid var(--border);
  border-radius: inherit;
  background: var(--surface-muted);
  object-fit: cover;
}

.photo-counter {
  position: absolute;
  inset: auto 12px 12px auto;
  padding: 3px 10px;
  border-radius: 999px;
  background: #14100bb3;
  color: #fffdf7;
  font-size: 0.75rem;
  font-weight: 600;
}

.facts {
  padding: 0;
}

.facts > div {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 16px;
  padding: 10px 16px;
}

.facts > div + div {
  border-top: 1px solid var(--border);
}

.facts dt {
  flex: none;
}

.facts dd {
  font-weight: 700;
  text-align: right;
  hyphens: auto;
}

.facts .secondary {
  display: block;
}

.portrait {
  display: grid;
  flex: none;
  place-content: center;
  width: var(--portrait-size);
  height: var(--portrait-size);
  border-radius: 50%;
  font-family: var(--title-font);
  font-size: calc(var(--portrait-size) * 0.4);
  font-weight: 700;
  object-fit: cover;
}

.headline .price-row {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
  column-gap: 12px;
  margin-top: 8px;
}

.price-row strong {
  color: var(--text);
  font-size: 1.5rem;
}

.seller {
  --portrait-size: 48px;
  display: grid;
  grid-template-columns: auto minmax(0, 1fr);
  align-items: center;
  gap: 12px;
  padding: 12px 16px;
}

.seller p {
  margin-top: 2px;
}

.seller strong .icon {
  color: var(--success);
}

.seller-facts {
  display: flex;
  flex-wrap: wrap;
  column-gap: 10px;
}

.seller-facts .icon {
  color: var(--accent-text);
}

.seller .imprint {
  grid-column: span 2;
  padding-top: 12px;
  border-top: 1px solid var(--border);
}

.user-text {
  white-space: pre-line;
}

.action-bar {
  position: sticky;
  bottom: 0;
  margin: 4px -16px -12px;
  padding: 12px 16px;
  background: var(--background);
}

@media (max-width: 359px) {
  .facts > div {
    gap: 12px;
    font-size: 0.875rem;
  }
}

@media (min-width: 56rem) {
  h1 {
    font-size: 2rem;
  }

  :root:has(.visual) {
    --content-width: 62rem;
  }

  .columns:has(.visual) {
    grid-template: auto 1fr / minmax(0, 1fr) 26rem;
    column-gap: 32px;
  }

  .columns:has(.visual) + .action-bar {
    width: calc(26rem + 32px);
    margin-left: auto;
  }

  .visual {
    position: sticky;
    top: 32px;
    grid-area: 1 / 1 / span 2;
    align-self: start;
  }

  .photos {
    display: grid;
    grid-template-columns: repeat(3, 1fr);
  }

  .photos a:first-child {
    grid-column: span 3;
  }

  .photos a + a {
    border-radius: 12px;
  }

  .photo-counter {
    display: none;
  }
}
