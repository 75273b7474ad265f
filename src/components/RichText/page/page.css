@import 'katex/dist/katex.css';
@import './boxes/boxes.css';
@import './cards.css';
@import './files/files.css';
@import './fullScreen/fullScreen.css';
@import './hiding/hiding.css';
@import './matches.css';
@import './paste/paste.css';

html {
  --grid: color-mix(in srgb, var(--pencil) 45%, transparent);
  background: var(--ground);
  color-scheme: light dark;
  -webkit-text-size-adjust: 100%;
}

body {
  margin: 0;
  color: var(--ink);
  caret-color: var(--accent);
  font-size: 1.125rem;
  line-height: 1.5;
}

.tiptap {
  box-sizing: border-box;
  min-height: 100vh;
  padding: 12px 20px 24px;
  outline: none;
  overflow-wrap: break-word;
}

.short .tiptap {
  display: grid;
  grid-template-columns: 100%;
  align-content: center;
  font-size: 1.45em;
  line-height: 1.35;
  text-align: center;
}

.tiptap > :first-child {
  margin-top: 0;
}

:is(p, h1, h2, h3, h4, h5, h6) {
  margin: 0 0 0.6em;
  unicode-bidi: plaintext;
}

:is(h1, h2, h3, h4, h5, h6) {
  margin-top: 0.9em;
  font-size: 1em;
  line-height: 1.25;
}

h1 {
  font-size: 1.35em;
}

h2 {
  font-size: 1.15em;
}

:is(ul, ol) {
  margin: 0 0 0.6em;
  padding-inline-start: 1.4em;
}

ol[style] {
  padding-inline-start: calc(0.9em + var(--digits) * 1ch);
}

li > :is(p, ul, ol) {
  margin-bottom: 0.15em;
}

/* An item must begin with a line, which is left empty before a block formula. */
[role='article'] li > p:first-child:has(> br:only-child):has(+ div.formula) {
  margin-bottom: -1.5em;
}

blockquote {
  margin: 0 0 0.6em;
  padding-inline-start: 0.8em;
  border-inline-start: 3px solid var(--accent);
  color: var(--pencil);
}

/* Deeper levels would leave no room for their text. */
:is(li, blockquote)
  :is(li, blockquote)
  :is(li, blockquote)
  :is(li, blockquote)
  :is(li, blockquote)
  :is(ul, ol, blockquote) {
  padding-inline-start: 0;
  border: 0;
}

:is(code, .source) {
  font:
    0.85em ui-monospace,
    monospace;
}

pre {
  margin: 0 0 0.6em;
  padding: 0.5em 0.7em;
  border: 1px solid var(--rule);
  border-radius: 8px;
  tab-size: 4;
}

:not(pre) > code {
  padding: 0.1em 0.25em;
  border-radius: 4px;
  background: color-mix(in srgb, var(--rule) 60%, transparent);
}

hr {
  border: 0;
  border-top: 1px solid var(--rule);
}

.scrolls {
  display: flex;
  max-width: 100%;
  overflow: auto hidden;
  scrollbar-width: thin;
}

.scrolls > * {
  flex-grow: 1;
}

/* It lies over the edge and takes no room, so showing it changes no size. */
.has-more::after {
  content: '›';
  content: '›' / '';
  position: sticky;
  inset-inline-end: 0;
  display: grid;
  flex: none;
  place-items: center;
  width: 20px;
  margin-inline-start: -20px;
  background: var(--ground);
  box-shadow:
    0 0 0 4px var(--ground),
    0 0 10px 10px var(--ground);
  color: var(--accent);
  font: 700 24px/1 system-ui;
  pointer-events: none;
}

.table {
  margin-bottom: 0.8em;
}

table {
  /* Not collapsed borders, whose cost is rows times columns even where there are no cells. */
  border-spacing: 0;
  border: solid var(--grid);
  border-block-width: 1px 0;
  border-inline-width: 1px 0;
  font-size: 0.9em;
}

:is(td, th) {
  min-width: 3.5em;
  padding: 0.5em 0.6em;
  border: solid var(--grid);
  border-block-width: 0 1px;
  border-inline-width: 0 1px;
  overflow-wrap: normal;
  text-align: start;
  vertical-align: top;
}

:is(td, th) > :last-child {
  margin-bottom: 0;
}

th,
.selectedCell {
  background: var(--wash);
}

/* The height is capped, and the overflow clipped, as \raisebox can reach any distance. */
.formula {
  box-sizing: border-box;
  max-height: 60em;
  border-radius: 4px;
  white-space: normal;
}

span.formula {
  display: inline-flex;
  padding: 0.2em 0.12em;
}

div.formula {
  margin-bottom: 0.6em;
  padding: 0.4em 0.2em;
}

.formula .katex {
  position: relative;
  font-size: 1.1em;
}

.formula .katex-display {
  margin: 0;
}

.source {
  color: var(--pencil);
  overflow-wrap: anywhere;
}

.invalid {
  color: var(--danger);
}

[contenteditable='true'] .formula {
  cursor: pointer;
}

[contenteditable='true'] .ProseMirror-selectednode {
  background: var(--wash);
}

.ProseMirror-gapcursor::after {
  border-color: var(--accent) !important;
}

.is-editor-empty:first-child::before {
  content: attr(data-placeholder);
  float: inline-start;
  height: 0;
  color: var(--pencil);
  pointer-events: none;
}
