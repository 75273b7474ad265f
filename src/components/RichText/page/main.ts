import { CSS_SERIF, palettes } from '../../../shared/theme';
import type { Look, PageDocument } from '../protocol';
import { listen, send } from './bridge';
import { runCommand } from './commands';
import { parseBody } from './content';
import { createEditor, showDocument } from './createEditor';
import { catchUpWithCursor, keepFocusInText } from './focus';
import { covered } from './hiding/covers';
import { createMatchMarker } from './matches';
import { forgetFormula } from './math/formulaEditing';
import { layOut, relayInput, scrollToAsked } from './reading';
import { createReporter, type Reporter } from './reporter';

const editor = createEditor(document.body);
const showMatches = createMatchMarker(editor);
let reporter: Reporter | undefined;
let shown: PageDocument | undefined;

function applyLook({ scheme, ground, textScale }: Look): void {
  const { style } = document.documentElement;
  style.setProperty('--ground', palettes[scheme][ground]);
  style.font = `${textScale * 100}% ${CSS_SERIF}`;
  for (const [name, color] of Object.entries(palettes[scheme]))
    style.setProperty(`--${name}`, color);
}

function show(next: PageDocument): void {
  const { html, editable, asked } = next;
  if (!editable && JSON.stringify(next) === JSON.stringify(shown)) return;
  const isSameCard = asked && shown?.html === html && shown.asked?.part === asked.part;
  shown = next;
  reporter?.stop();
  reporter = undefined;
  forgetFormula();
  const doc = parseBody(html, editor.schema);
  layOut(doc, next);
  showDocument(editor, asked ? covered(doc, asked) : doc, editable);
  if (!isSameCard) scrollTo(0, 0);
  scrollToAsked();
  showMatches(next.terms);
  if (editable) reporter = createReporter(editor, html);
  reporter?.report();
}

relayInput(() => !editor.isEditable);
keepFocusInText(editor.view);
editor.on('transaction', () => reporter?.report());

addEventListener('resize', () => {
  scrollToAsked();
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
      catchUpWithCursor();
      runCommand(editor, message);
      reporter?.report();
  }
});

send({ type: 'ready' });
