@font-face {
  font-family: Solway;
  font-weight: 700;
  font-display: swap;
  src: url("fonts/solway-700.ttf");
}

@font-face {
  font-family: Solway;
  font-weight: 800;
  font-display: swap;
  src: url("fonts/solway-800.ttf");
}

:root {
  color-scheme: light dark;
  --background: #faf5ea;
  --surface: #fffdf7;
  --surface-muted: #f1e6cf;
  --border: #e5d9c2;
  --text: #33251a;
  --text-secondary: #6a5740;
  --accent: #e8a33a;
  --on-accent: #2a1c0d;
  --accent-text: #874c08;
  --danger: #a5362a;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #14100b;
    --surface: #221a12;
    --surface-muted: #30251a;
    --border: #3b2e1f;
    --text: #f3e7d1;
    --text-secondary: #c2ad8b;
    --accent-text: #edb45c;
    --danger: #e98573;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  max-width: 32rem;
  margin-inline: auto;
  padding: 32px 16px 48px;
  background: var(--background);
  color: var(--text);
  font-family: -apple-system, "Segoe UI", Roboto, sans-serif;
  line-height: 1.4;
  overflow-wrap: anywhere;
}

main {
  display: grid;
  gap: 16px;
}

h1,
h2,
.brand {
  font-family: Solway, Georgia, serif;
  font-size: 1.25rem;
  font-weight: 700;
  line-height: 1.25;
}

h1 {
  font-size: 1.625rem;
  font-weight: 800;
}

p {
  margin-top: 8px;
}

a {
  color: var(--accent-text);
}

:focus-visible {
  outline: 2px solid var(--accent-text);
  outline-offset: 2px;
}

.brand {
  display: grid;
  justify-items: center;
  gap: 8px;
  margin-bottom: 24px;
}

.site-footer {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  column-gap: 16px;
  margin-top: 24px;
  font-size: 0.8125rem;
}

.site-footer a {
  padding-block: 13px;
  color: var(--text-secondary);
}

.panel {
  padding: 24px;
  border: 1px solid var(--border);
  border-radius: 18px;
  background: var(--surface);
}

/* Keeps headings such as "Datenschutzerklärung" on one line. */
@media (max-width: 389px) {
  h1 {
    font-size: 1.375rem;
  }

  .panel {
    padding: 16px;
  }
}

.secondary,
.hint,
label [lang="en"] {
  color: var(--text-secondary);
  font-size: 0.8125rem;
  font-weight: 400;
}

label:not(.checkbox) [lang="en"]::before {
  content: "· ";
}

:is(.checkbox, .hint) [lang="en"] {
  display: block;
}

.hint[role="alert"] {
  color: var(--danger);
}

label {
  display: block;
  margin: 16px 0 8px;
  font-size: 0.9375rem;
  font-weight: 600;
}

input,
select,
textarea {
  width: 100%;
  min-height: 52px;
  padding: 0 16px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--surface-muted);
  color: inherit;
  font: inherit;
}

[aria-invalid="true"] {
  border-color: var(--danger);
}

.button {
  display: grid;
  place-content: center;
  width: 100%;
  min-height: 52px;
  margin-top: 24px;
  padding: 8px 24px;
  border: 0;
  border-radius: 999px;
  background: var(--accent);
  color: var(--on-accent);
  font: inherit;
  font-weight: 700;
  line-height: 1.25;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

.button:active {
  opacity: 0.8;
}

.button [lang="en"] {
  font-size: 0.75rem;
  font-weight: 400;
}
