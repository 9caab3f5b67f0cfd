body {
  padding-block: 16px;
}

main {
  grid-template-columns: minmax(0, 1fr);
}

.brand {
  display: flex;
  align-items: center;
  margin-bottom: 16px;
}

.brand img {
  width: 48px;
  height: 36px;
}

.panel {
  padding: 12px 14px;
}

.photos {
  display: flex;
  gap: 8px;
  margin-inline: -16px;
  padding-inline: 16px;
  overflow-x: auto;
  scroll-snap-type: x mandatory;
}

.photos img {
  flex: 1 0 92%;
  min-width: 0;
  aspect-ratio: 4 / 3;
  border-radius: 24px;
  background: var(--surface-muted);
  object-fit: cover;
  scroll-snap-align: center;
}

.listing-headline p {
  margin-top: 4px;
  color: var(--text-secondary);
}

.price-row {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
  column-gap: 12px;
}

.price-row strong {
  color: var(--text);
  font-size: 1.5rem;
}

.facts {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.facts .panel {
  flex: 1 1 40%;
}

.facts dt {
  color: var(--text-secondary);
  font-size: 0.8125rem;
}

.facts dd {
  font-weight: 700;
}

.notice {
  margin: 0;
  padding: 12px 14px;
  border-radius: 18px;
  background: var(--surface-muted);
  font-size: 0.875rem;
}

.user-text {
  white-space: pre-line;
}

.action-bar {
  position: sticky;
  bottom: 0;
  padding-block: 12px 16px;
  background: var(--background);
}

.action-bar .button {
  margin-top: 0;
}
