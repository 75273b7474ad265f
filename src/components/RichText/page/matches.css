/* As in a row, but not bold, so that the text keeps its own weight and its lines. */
.match {
  border-radius: 3px;
  background: var(--wash);
  color: var(--accent);
}

.match.best {
  background: var(--accent);
  color: var(--onAccent);
}
