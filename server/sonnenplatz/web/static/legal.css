:root {
  --content-width: 44rem;
}

article {
  line-height: 1.55;
  hyphens: auto;
}

article h2 {
  margin-top: 28px;
}

article ul {
  margin-top: 8px;
  padding-left: 20px;
}

article li + li {
  margin-top: 6px;
}

address {
  margin-top: 8px;
  font-style: normal;
  hyphens: none;
}

table {
  width: 100%;
  margin-top: 12px;
  border-collapse: collapse;
  font-size: 0.875rem;
  hyphens: none;
  overflow-wrap: normal;
}

th,
td {
  padding: 8px 0 8px 8px;
  border-bottom: 1px solid var(--border);
  text-align: right;
}

th[scope="row"] {
  padding-left: 0;
  font-weight: 400;
  text-align: left;
}

details {
  border-top: 1px solid var(--border);
  hyphens: none;
}

details:first-of-type {
  margin-top: 16px;
}

summary {
  margin-left: 16px;
  list-style-position: outside;
  padding-block: 12px;
  cursor: pointer;
}

pre {
  margin-block: 8px 16px;
  font-size: 0.75rem;
  white-space: pre-wrap;
}

@media (min-width: 56rem) {
  article.panel {
    padding: 40px 48px;
  }

  h1 {
    font-size: 2rem;
  }
}
