a {
  color: var(--accent);
  text-underline-offset: 0.15em;
  overflow-wrap: anywhere;
}

rt {
  font-size: 0.6em;
}
