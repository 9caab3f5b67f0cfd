textarea {
  display: block;
  padding-block: 12px;
  resize: vertical;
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
