import { CSS_SERIF, palettes } from '../../../shared/theme';
import type { Look, PageDocument } from '../protocol';
import { listen, send } from './bridge';
import { runCommand } from './commands';
import { parseBody } from './content';
import { createEditor, showDocument } from './createEditor';
import { forgetFormula } from './formulaEditing';
import { createReporter, type Reporter } from './reporter';

const editor = createEditor(document.body);
let reporter: Reporter | undefined;
let shown: PageDocument | undefined;

function applyLook({ scheme, ground, textScale }: Look): void {
  const { style } = document.documentElement;
  style.background = palettes[scheme][ground];
  style.font = `${textScale * 100}% ${CSS_SERIF}`;
  for (const [name, color] of Object.entries(palettes[scheme]))
    style.setProperty(`--${name}`, color);
}

/** A keyboard can scroll only what it can focus. */
function markScrollers(): void {
  if (editor.isEditable) return;
  const scrollers = [...document.querySelectorAll<HTMLElement>('.scrolls')];
  for (const wide of scrollers.filter(box => box.scrollWidth > box.clientWidth)) wide.tabIndex = 0;
}

function show({ html, editable }: PageDocument): void {
  if (!editable && shown?.editable === false && shown.html === html) return;
  shown = { html, editable };
  reporter?.stop();
  reporter = undefined;
  forgetFormula();
  showDocument(editor, parseBody(html, editor.schema), editable);
  scrollTo(0, 0);
  if (editable) reporter = createReporter(editor, html);
  reporter?.report();
  requestAnimationFrame(markScrollers);
}

editor.on('transaction', () => reporter?.report());

addEventListener('resize', () => {
  markScrollers();
  // The keyboard has opened, and may have covered the cursor.
  if (editor.isFocused && editor.isEditable) editor.commands.scrollIntoView();
});

listen(message => {
  switch (message.type) {
    case 'look':
      return applyLook(message);
    case 'show':
      return show(message);
    case 'snapshot':
      return void reporter?.snapshot();
    case 'ping':
      return send({ type: 'pong' });
    default:
      runCommand(editor, message);
      reporter?.report();
  }
});

send({ type: 'ready' });
