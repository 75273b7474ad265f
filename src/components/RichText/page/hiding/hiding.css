[data-hidden] {
  padding: 0.08em 0.15em;
}

/* The second is a hidden cell or item that was emptied. */
[data-hidden],
body:not(.card) [data-hides] > p:first-child:not(:has([data-hidden])) {
  border-bottom: 2px dashed var(--accent);
  border-radius: 4px 4px 0 0;
  background: color-mix(in srgb, var(--accent) 14%, transparent);
  color: var(--ink);
  -webkit-box-decoration-break: clone;
  box-decoration-break: clone;
}

[data-hidden]:has(.formula) {
  padding-block: 0.3em;
}

/* On the back of a card, the only part that is left is the answer. */
.card [data-hidden] {
  border-bottom-style: solid;
  color: var(--accent);
}

.cover {
  display: inline-block;
  box-sizing: border-box;
  width: 3.4em;
  border: 1px solid var(--grid);
  border-radius: 6px;
  background: var(--rule);
  font-weight: 700;
  line-height: 1.15;
  text-align: center;
  user-select: none;
  -webkit-user-select: none;
}

.cover.asked {
  border-color: var(--accent);
  background: var(--accent);
  color: var(--onAccent);
}
