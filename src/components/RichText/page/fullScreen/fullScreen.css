.tiptap .picture {
  cursor: zoom-in;
}

.picture:focus-visible,
.full-screen :is(header, footer) :focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

html:has(.full-screen) {
  overflow: hidden;
}

.full-screen {
  display: flex;
  flex-direction: column;
  width: 100%;
  max-width: none;
  height: 100%;
  max-height: none;
  margin: 0;
  padding: 0;
  border: 0;
  background: var(--paper);
  color: var(--ink);
  /* Like a card's tools, these grow little, so that the picture keeps its room. */
  font-size: min(1rem, 20px);
  line-height: 1.25;
  touch-action: none;
  user-select: none;
  -webkit-user-select: none;
  -webkit-tap-highlight-color: transparent;
}

.full-screen :is(header, footer),
.full-screen footer > div:not(.sliders) {
  display: flex;
  align-items: center;
}

.full-screen :is(header, footer) {
  position: relative;
  padding: 8px 12px;
}

.full-screen footer {
  flex-wrap: wrap;
}

.full-screen :is(footer, button) {
  font-family: system-ui, sans-serif;
}

.full-screen header > p,
.full-screen footer > div {
  flex: 1;
}

.full-screen p {
  margin: 0 8px;
}

.full-screen header > p {
  font-size: 1.125em;
  font-weight: 600;
}

.full-screen .hint {
  flex-basis: 100%;
  margin-bottom: 4px;
  color: var(--pencil);
  font-size: 0.8125em;
}

@media (max-height: 480px) {
  .hint {
    display: none;
  }
}

.full-screen :is(header, footer) button {
  display: grid;
  place-items: center;
  min-width: 44px;
  min-height: 44px;
  padding: 0;
  border: 1px solid transparent;
  border-radius: 8px;
  background: none;
  color: inherit;
  font-size: inherit;
  font-weight: 600;
  cursor: pointer;
}

.full-screen :is(header, footer) button.quiet {
  padding-inline: 12px;
  color: var(--accent);
}

.full-screen :is(header, footer) button:is(.primary, [aria-pressed='true']) {
  background: var(--accent);
  color: var(--onAccent);
}

.full-screen :is(header, footer) button.primary {
  padding-inline: 20px;
}

.full-screen :is(header, footer) button:active {
  opacity: 0.6;
}

.full-screen :is(header, footer) button[aria-disabled='true'] {
  opacity: 0.35;
  cursor: default;
}

.full-screen svg {
  width: 22px;
  fill: none;
  stroke: currentColor;
  stroke-width: 1.8;
  stroke-linecap: round;
  stroke-linejoin: round;
}

/* Clipped, as a box that takes the focus would scroll what is only hidden. */
.viewport {
  position: relative;
  flex: 1;
  min-height: 0;
  overflow: clip;
  cursor: grab;
}

.viewport:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: -2px;
}

/* It takes the focus from the text, and would show a ring to one who only tapped. */
@media (pointer: coarse) {
  .viewport:focus-visible {
    outline: none;
  }
}

.stage {
  position: absolute;
  top: 0;
  left: 0;
  width: 0;
}

@media (prefers-reduced-motion: no-preference) {
  .gliding {
    transition: 0.2s ease-out;
  }
}

.stage > .picture {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  aspect-ratio: auto;
}
