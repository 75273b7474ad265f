.picture {
  position: relative;
  display: inline-block;
  width: calc(var(--width) * 1px);
  max-width: 100%;
  min-height: 0;
  aspect-ratio: var(--width) / var(--height);
  border-radius: 4px;
  background: color-mix(in srgb, var(--rule) 50%, transparent);
  vertical-align: middle;
  user-select: none;
  -webkit-user-select: none;
}

/* A table is as wide as its cells ask, so a share of it would limit nothing. */
:is(td, th) .picture {
  max-width: 40vw;
}

/* Without pointer events it has no menu, which could open the file apart from the page. */
.picture > :is(img, .note) {
  box-sizing: border-box;
  width: 100%;
  height: 100%;
  border-radius: inherit;
  pointer-events: none;
}

/* Black lines on nothing would be lost in the dark. */
.picture > img {
  position: absolute;
  inset: 0;
  background: white;
}

.picture:not([data-state='here']) > img {
  opacity: 0;
}

.picture > .note,
.sound {
  color: var(--pencil);
  font:
    0.85rem/1.3 system-ui,
    sans-serif;
}

/* It stays in the flow, or Chromium would break off a composition that follows the picture. */
.picture > .note {
  display: grid;
  place-content: safe center;
  overflow: hidden;
  padding-inline: 8px;
  text-align: center;
}

[contenteditable='true'] :is(.picture, .sound).ProseMirror-selectednode {
  outline: 3px solid var(--accent);
  outline-offset: 1px;
}

.sound {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  min-width: 44px;
  min-height: 44px;
  margin: 2px 4px;
  padding: 0 12px;
  border: 1px solid var(--grid);
  border-radius: 22px;
  background: none;
  vertical-align: middle;
}

.sound:empty {
  border-color: var(--accent);
  color: var(--accent);
  cursor: pointer;
}

.sound:empty::before {
  content: '';
  width: 16px;
  height: 16px;
  background: currentColor;
  clip-path: polygon(18% 0, 100% 50%, 18% 100%);
}

.sound:active {
  background: var(--wash);
}

.sound[data-state='playing'] {
  background: var(--accent);
  color: var(--onAccent);
}

.sound[data-state='playing']::before {
  clip-path: inset(8% round 2px);
}
