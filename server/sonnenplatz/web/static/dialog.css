.brand {
  justify-content: center;
  margin-block: 16px 24px;
}

.dialog-header {
  text-align: center;
  text-wrap: balance;
}

.dialog-icon {
  display: grid;
  place-content: center;
  width: 72px;
  height: 72px;
  margin: 8px auto 16px;
  border-radius: 50%;
  font-size: 2rem;
}

h2 {
  margin-top: 24px;
}

ul {
  padding-left: 20px;
}

li {
  margin-top: 8px;
}

.button {
  margin-top: 24px;
}

.button.danger {
  background: var(--danger);
  color: var(--surface);
}

.button.plain {
  margin-top: 8px;
  background: none;
  color: var(--accent-text);
}

form:has(label) {
  margin-top: 24px;
  border-top: 1px solid var(--border);
}

form > .notice {
  margin-top: 24px;
}

label {
  display: block;
  margin: 20px 0 8px;
  font-size: 0.9375rem;
  font-weight: 600;
}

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

input,
select,
textarea {
  width: 100%;
  min-height: 52px;
  padding: 0 16px;
  border: 1px solid var(--border-strong);
  border-radius: 12px;
  background: var(--background);
  color: inherit;
  font: inherit;
}

textarea {
  display: block;
  padding-block: 12px;
  resize: vertical;
}

[aria-invalid="true"] {
  border: 2px solid var(--danger);
}

.select {
  position: relative;
}

.select select {
  padding-right: 44px;
  text-overflow: ellipsis;
  appearance: none;
}

.select .icon {
  position: absolute;
  inset: 0 14px 0 auto;
  margin-block: auto;
  font-size: 1.25rem;
  pointer-events: none;
}

.checkbox {
  display: flex;
  gap: 12px;
  margin-top: 24px;
  font-weight: 400;
}

.checkbox input {
  flex: none;
  width: 24px;
  height: 24px;
  min-height: 0;
  accent-color: var(--accent);
}

.checkbox + .hint {
  padding-left: 36px;
}
