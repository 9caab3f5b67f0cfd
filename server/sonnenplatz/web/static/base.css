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

@font-face {
  font-family: "Space Mono";
  font-weight: 700;
  font-display: swap;
  src: url("fonts/space-mono-700.ttf");
}

:root {
  color-scheme: light dark;
  --content-width: 28rem;
  --title-font: Solway, Georgia, serif;
  --background: #faf5ea;
  --surface: #fffdf7;
  --surface-muted: #f1e6cf;
  --border: #e5d9c2;
  --border-strong: #a38d68;
  --text: #33251a;
  --text-secondary: #6a5740;
  --accent: #e8a33a;
  --on-accent: #2a1c0d;
  --accent-text: #874c08;
  --accent-background: #fbe9c6;
  --success: #3f6134;
  --success-background: #e7f0dc;
  --danger: #a5362a;
  --danger-background: #f8e2dc;
  --info: #2f666b;
  --info-background: #dfeded;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #14100b;
    --surface: #221a12;
    --surface-muted: #30251a;
    --border: #3b2e1f;
    --border-strong: #7d684b;
    --text: #f3e7d1;
    --text-secondary: #c2ad8b;
    --accent-text: #edb45c;
    --accent-background: #3f2c10;
    --success: #9dbb7c;
    --success-background: #25311b;
    --danger: #e98573;
    --danger-background: #3c211b;
    --info: #86bcc0;
    --info-background: #1b2f31;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
  padding: 16px 16px 8px;
  background: var(--background);
  color: var(--text);
  font-family: -apple-system, "Segoe UI", Roboto, sans-serif;
  line-height: 1.4;
  overflow-wrap: anywhere;
}

.brand,
main {
  width: min(100%, var(--content-width));
  margin-inline: auto;
}

main {
  flex: 1;
}

h1,
h2,
.brand {
  font-family: var(--title-font);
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
  display: flex;
  align-items: center;
  gap: 10px;
  margin-bottom: 16px;
}

.site-footer {
  display: grid;
  grid-template-columns: auto auto;
  justify-content: center;
  column-gap: 24px;
  margin-top: 32px;
  padding-top: 8px;
  border-top: 1px solid var(--border);
  font-size: 0.8125rem;
}

.site-footer a {
  padding-block: 13px;
  color: var(--text-secondary);
}

.site-footer a:not(:hover) {
  text-decoration: none;
}

.stack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 16px;
}

.panel {
  padding: 24px;
  border: 1px solid var(--border);
  border-radius: 18px;
  background: var(--surface);
}

.icon {
  flex: none;
  width: 1.125em;
  height: 1.125em;
  fill: currentColor;
  vertical-align: -0.2em;
}

.secondary {
  color: var(--text-secondary);
  font-size: 0.8125rem;
  font-weight: 400;
}

.tone-accent {
  background: var(--accent-background);
  color: var(--accent-text);
}

.tone-success {
  background: var(--success-background);
  color: var(--success);
}

.tone-danger {
  background: var(--danger-background);
  color: var(--danger);
}

.tone-info {
  background: var(--info-background);
  color: var(--info);
}

.notice {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 12px 16px;
  border-radius: 18px;
}

.notice > .icon {
  font-size: 1.625rem;
}

.notice p {
  margin-top: 2px;
  font-size: 0.8125rem;
}

.button {
  display: grid;
  place-content: center;
  width: 100%;
  min-height: 52px;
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

.button:is(:hover, :active) {
  opacity: 0.88;
}

.button [lang="en"] {
  font-size: 0.75rem;
  font-weight: 400;
}

/* Keeps headings such as "Datenschutzerklärung" on one line. */
@media (max-width: 389px) {
  h1 {
    font-size: 1.375rem;
  }

  .panel {
    padding-inline: 16px;
  }
}

@media (min-width: 56rem) {
  body {
    padding: 32px 32px 8px;
  }

  .brand {
    margin-bottom: 24px;
  }

  .site-footer {
    display: flex;
  }
}
