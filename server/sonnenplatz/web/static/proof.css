/* Adds to pedigree.css, which has the status box and the list of facts. */

:root {
  --danger-background: #f8e2dc;
}

@media (prefers-color-scheme: dark) {
  :root {
    --danger-background: #3c211b;
  }
}

.validity.revoked {
  background: var(--danger-background);
  color: var(--danger);
}

.validity.revoked::before {
  content: "✕";
  background: var(--danger);
  color: var(--danger-background);
}

.proof-photo {
  width: 100%;
  aspect-ratio: 4 / 3;
  border-radius: 18px;
  object-fit: cover;
}
