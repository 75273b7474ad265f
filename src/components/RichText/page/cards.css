.answer-line {
  display: flex;
  align-items: center;
  gap: 0.8em;
  margin: 0.4em 0 1em;
  color: var(--accent);
  font:
    600 0.75rem/2 system-ui,
    sans-serif;
}

.answer-line::before {
  content: attr(data-label);
}

.answer-line::after {
  content: '';
  flex: 1;
  border-top: 2px solid;
}

/* A table that is asked scrolls both ways in its own box, under its first row and first column. */
.card .table:has(.asked, [data-hidden]) {
  max-height: calc(100vh - 24px);
  overflow: auto;
  align-items: flex-start;
}

.card .table:has(.asked, [data-hidden])::after {
  top: 0;
  z-index: 3;
  align-self: stretch;
}

.card .table:has(.asked, [data-hidden]) :is(td, th) > * {
  /* Two columns then fit side by side, however long their words. */
  max-width: calc(50vw - 36px - 1.2em);
  overflow-wrap: break-word;
}

.card .table:has(.asked, [data-hidden]) > table > tbody > tr > :first-child,
.card .table:has(.asked, [data-hidden]) > table > tbody > :first-child > * {
  position: sticky;
  z-index: 1;
}

.card .table:has(.asked, [data-hidden]) > table > tbody > tr > td:first-child,
.card .table:has(.asked, [data-hidden]) > table > tbody > :first-child > td {
  background: var(--ground);
}

.card .table:has(.asked, [data-hidden]) > table > tbody > tr > :first-child {
  inset-inline-start: 0;
  /* Heavier, as a column may be passing under it. */
  border-inline-end: 2px solid var(--pencil);
}

.card .table:has(.asked, [data-hidden]) > table > tbody > :first-child > * {
  top: 0;
}

.card .table:has(.asked, [data-hidden]) > table > tbody > :first-child > :first-child {
  z-index: 2;
}
