/* A picture is as light in the dark, so its boxes keep the light colours, and keep them when forced. */
.boxes,
.covers {
  position: absolute;
  inset: 0;
  isolation: isolate;
  forced-color-adjust: none;
}

/* Its line is outside, where it also covers what the edges of letters leave. */
.box {
  position: absolute;
  background: var(--light-rule);
  box-shadow: 0 0 0 1px var(--light-pencil);
}

.box.asked,
.card .box.marked {
  box-shadow:
    0 0 0 1.5px var(--light-accent),
    0 0 0 3px var(--light-onAccent);
}

.box.asked {
  z-index: 1;
  background: var(--light-accent);
  color: var(--light-onAccent);
  container-type: size;
}

.box.asked::after {
  content: '?';
  content: '?' / '';
  position: absolute;
  inset: 0;
  display: grid;
  place-content: center;
  font-size: min(100cqh, 100cqw, 2rem);
  font-weight: 700;
  line-height: 0;
}

.box.marked {
  background: color-mix(in srgb, var(--light-accent) 18%, transparent);
  box-shadow:
    0 0 0 1px var(--light-accent),
    0 0 0 2px color-mix(in srgb, var(--light-onAccent) 70%, transparent);
}

/* On the back of a card, the only box that is marked is the answer. */
.card .box.marked {
  background: none;
  box-shadow:
    0 0 0 1px var(--light-onAccent),
    0 0 0 3.5px var(--light-accent),
    0 0 0 4.5px var(--light-onAccent);
}

.uncovered .covers {
  display: none;
}

.box[data-number]::before {
  content: attr(data-number);
  content: attr(data-number) / '';
  position: absolute;
  right: calc(100% - 3px);
  bottom: calc(100% - 7px);
  min-width: 10px;
  padding: 0 2px;
  border-radius: 7px;
  background: var(--light-accent);
  color: var(--light-onAccent);
  font:
    600 10px/14px system-ui,
    sans-serif;
  text-align: center;
}

button.box {
  padding: 0;
  border: 0;
  outline: none;
  /* A pointer chooses by where it is, which is not always what lies on top. */
  pointer-events: none;
}

.box[aria-pressed='true'] {
  z-index: 1;
  box-shadow:
    0 0 0 2px var(--light-accent),
    0 0 0 3px var(--light-onAccent);
}

/* Four handles. How far each reaches is in shapes.ts. */
.box[aria-pressed='true']::before {
  --handle: radial-gradient(
    closest-side,
    var(--light-onAccent) 50%,
    var(--light-accent) 58% 90%,
    transparent
  );
  content: '';
  inset: -12px;
  padding: 0;
  background:
    var(--handle) 0 0,
    var(--handle) 100% 0,
    var(--handle) 0 100%,
    var(--handle) 100% 100%;
  background-size: 16px 16px;
  background-repeat: no-repeat;
}

/* Out of sight until a keyboard comes to them. */
.sliders {
  position: absolute;
  inset: auto 0 100%;
  padding: 8px 20px;
  background: var(--surface);
}

.sliders:not(:focus-within) {
  clip-path: inset(50%);
}

.sliders label {
  display: flex;
  align-items: center;
  justify-content: space-between;
}

.sliders input {
  width: 55%;
  min-height: 44px;
  margin: 0;
  accent-color: var(--accent);
}
