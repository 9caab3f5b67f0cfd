/* Adds to pedigree.css, which has the status box and the list of facts. */

:root {
  --danger-background: #f8e2dc;
}

@media (prefers-color-scheme: dark) {
  :root {
    --danger-background: #3c211b;
  }
}

.validity > span [lang="en"] {
  display: block;
}

.validity:is(.revoked, .unknown) {
  background: var(--danger-background);
  color: var(--danger);
}

.validity:is(.revoked, .unknown)::before {
  content: "✕";
  background: var(--danger);
  color: var(--danger-background);
}

.validity.unknown::before {
  content: "?";
}

.proof-photo {
  width: 100%;
  aspect-ratio: 4 / 3;
  border-radius: 18px;
  object-fit: cover;
}
