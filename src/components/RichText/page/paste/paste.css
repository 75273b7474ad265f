a {
  color: var(--accent);
}
