h2 {
  margin-top: 24px;
}

ul {
  padding-left: 20px;
}

li {
  margin-top: 8px;
}

form {
  margin-top: 24px;
  border-top: 1px solid var(--border);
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
