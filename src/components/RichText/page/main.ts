import { Selection } from '@tiptap/pm/state';
import { CSS_SERIF, palettes } from '../../../shared/theme';
import { takesFocus, type Command, type Look, type PageDocument } from '../protocol';
import { listen, send } from './bridge';
import { runCommand } from './commands';
import { parseBody } from './content';
import { createEditor, showDocument } from './createEditor';
import { abandonAdditions, addChosen, receiveStored } from './files/adding';
import { keepFiles, receiveFile } from './files/loaded';
import { play } from './files/player';
import { catchUpWithCursor, keepFocusInText } from './focus';
import { closeFullScreen, followDocument } from './fullScreen/fullScreen';
import { covered } from './hiding/covers';
import { createMatchMarker } from './matches';
import { listenForKeys } from './keys';
import { forgetFormula } from './math/formulaEditing';
import { layOut, relayInput } from './reading';
import { createReporter, endComposition, type Reporter } from './reporter';
import { scrollToAsked } from './scrolling';
import { releaseTyping } from './typedAhead';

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
  for (const [name, color] of Object.entries(palettes.light))
    style.setProperty(`--light-${name}`, color);
}

function show(next: PageDocument): void {
  const { html, editable, card } = next;
  if (!editable && JSON.stringify(next) === JSON.stringify(shown)) return;
  shown = next;
  reporter?.stop();
  reporter = undefined;
  forgetFormula();
  play([]);
  const doc = parseBody(html, editor.schema);
  layOut(next);
  showDocument(editor, card ? covered(doc) : doc, editable);
  followDocument(next);
  keepFiles(next.ahead);
  if (!card?.isBack) scrollTo(0, 0);
  scrollToAsked();
  showMatches(next.terms);
  if (editable) reporter = createReporter(editor, html);
  reporter?.report();
}

function run(command: Command): void {
  if (takesFocus(command)) releaseTyping();
  closeFullScreen();
  catchUpWithCursor();
  runCommand(editor, command);
  reporter?.report();
}

/** Gives an editor other content, while the learner stays where they are in it. */
function replaceContent(html: string): void {
  const [cursor, scrolled] = [editor.state.selection.head, scrollY];
  show({ html, editable: true });
  const { doc, tr: change } = editor.state;
  editor.view.dispatch(
    change.setSelection(Selection.near(doc.resolve(Math.min(cursor, doc.content.size)), -1)),
  );
  scrollTo(0, scrolled);
}

const takeContent = (): string => reporter?.take() ?? '';

async function snapshot(empties: boolean): Promise<void> {
  closeFullScreen();
  await endComposition(editor);
  send({ type: 'snapshot', html: takeContent() });
  if (empties) show({ html: '', editable: true });
}

function follow(from: string, to: string): void {
  const html = takeContent();
  send({ type: 'snapshot', html });
  if (html === from && html !== to) replaceContent(to);
}

function prepend(blocks: string): void {
  const html = blocks + takeContent();
  show({ html, editable: true });
  editor.commands.setTextSelection(editor.state.doc.content.size);
  send({ type: 'content', html });
}

listenForKeys(editor, run);
relayInput(editor);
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
      releaseTyping();
      abandonAdditions();
      return show(message);
    case 'snapshot':
      return void snapshot(message.empties);
    case 'follow':
      return follow(message.from, message.to);
    case 'prepend':
      return prepend(message.html);
    case 'file':
      return receiveFile(message.file, message.base64);
    case 'addPicture':
      catchUpWithCursor();
      return addChosen(editor, message);
    case 'stored':
      return receiveStored(message);
    case 'play':
      return play(message.files);
    case 'leaveFullScreen':
      return closeFullScreen();
    case 'strayKey':
      // As if typed, so that the rules of typing hold.
      return void document.execCommand('insertText', false, message.text);
    case 'ping':
      return send({ type: 'pong' });
    default:
      run(message);
  }
});

send({ type: 'ready' });
