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
.table.asks {
  max-height: calc(100vh - 24px);
  overflow: auto;
  align-items: flex-start;
}

.table.asks::after {
  top: 0;
  z-index: 3;
  align-self: stretch;
}

/* Two columns then fit side by side, however long their words. */
.narrowed :is(td, th) > * {
  max-width: max(5em, 50vw - 36px - 1.2em);
  overflow-wrap: break-word;
}

.pins-column tr > :first-child {
  position: sticky;
  inset-inline-start: 0;
  z-index: 1;
  /* Heavier, as a column may be passing under it. */
  border-inline-end: 2px solid var(--pencil);
}

.pins-row tr:first-child > * {
  position: sticky;
  top: 0;
  z-index: 1;
}

.pins-row tr:first-child > :first-child {
  z-index: 2;
}

.pins-column td:first-child,
.pins-row tr:first-child > td {
  background: var(--ground);
}
