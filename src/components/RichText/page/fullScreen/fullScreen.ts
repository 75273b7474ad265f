import type { Editor } from '@tiptap/core';
import { NodeSelection } from '@tiptap/pm/state';
import { boxNumbers } from '../../../../models/cards/boxNumbers';
import { keyName } from '../../../../shared/keyName';
import { strings } from '../../../../shared/strings';
import { KEYS, type PageDocument } from '../../protocol';
import { boxLayer, isAsked, isCover } from '../boxes/boxLayer';
import { startDrawing, type Drawing } from '../boxes/drawing';
import { picturesOf, type PlacedPicture } from '../boxes/pictures';
import { send } from '../bridge';
import { pictureView, type FileView } from '../files/pictureView';
import { element, iconButton, textButton } from './controls';
import { startZooming, type Zooming } from './zooming';

// A picture over the whole page. The app makes the page fill the screen for as long as it is open.

const words = strings.boxes;

interface Open {
  editor: Editor;
  picture: PlacedPicture;
  view: FileView;
  zooming: Zooming;
  drawing?: Drawing;
  hadFocus: boolean;
  scrolled: number;
}

const header = element('header', {});
const footer = element('footer', {});
const dialog = element('dialog', { className: 'full-screen', ariaLabel: words.fullScreen });

let open: Open | undefined;
let shown: PageDocument | undefined;
/** Where the page was scrolled to, until it has its own size back. */
let scrolledBefore: number | undefined;

function showLayer({ view }: Open, layer: HTMLElement): void {
  view.dom.querySelector('.boxes')?.replaceWith(layer);
}

function toggleCovers({ currentTarget }: Event): void {
  (currentTarget as HTMLElement).ariaPressed = `${dialog.classList.toggle('uncovered')}`;
}

/** What comes after a close look: boxes in the editor, and on a card the answer, then the rest. */
function nextStep(now: Open): HTMLElement[] {
  const { boxes } = now.picture;
  if (shown?.editable) return [textButton('quiet', strings.editor.hide, () => draw(now))];
  if (shown?.card?.isBack && boxes.some(isCover)) {
    const toggle = textButton('quiet', words.uncoverAll, toggleCovers);
    return [Object.assign(toggle, { ariaPressed: 'false' })];
  }
  if (!shown?.canShowAnswer || !boxes.some(isAsked)) return [];
  return [textButton('primary', strings.quiz.showAnswer, () => send({ type: 'showAnswer' }))];
}

function look(now: Open): void {
  const numbers = shown?.card ? undefined : boxNumbers(picturesOf(now.editor.state.doc));
  dialog.classList.remove('uncovered');
  showLayer(now, boxLayer(now.picture.boxes, numbers));
  header.replaceChildren(iconButton('close', words.close, closeFullScreen));
  footer.replaceChildren(element('div', {}, ...nextStep(now)), ...now.zooming.buttons);
  now.zooming.viewport.focus();
}

function draw(now: Open): void {
  const { layer, status, help, buttons } = (now.drawing = startDrawing(
    now.editor,
    now.picture.at,
    now.zooming,
  ));
  showLayer(now, layer);
  header.replaceChildren(status, textButton('primary', strings.done, closeFullScreen));
  footer.replaceChildren(...help, element('div', {}, ...buttons), ...now.zooming.buttons);
  now.zooming.viewport.focus();
}

function start(editor: Editor, at: number): Open {
  const [picture] = picturesOf(editor.state.doc, { from: at, to: at + 1 }) as [PlacedPicture];
  const zooming = startZooming(picture, () => open?.drawing !== undefined);
  const view = pictureView(picture);
  open = { editor, picture, view, zooming, hadFocus: editor.view.hasFocus(), scrolled: scrollY };
  zooming.stage.append(view.dom);
  dialog.replaceChildren(header, zooming.viewport, footer);
  document.body.appendChild(dialog).showModal();
  send({ type: 'fullScreen', isOpen: true });
  return open;
}

export const openToLook = (editor: Editor, at: number): void => look(start(editor, at));
export const openToDraw = (editor: Editor, at: number): void => draw(start(editor, at));

/** `by` is the press of a button. The app must not take the second half of a double tap for its own. */
export function closeFullScreen(by?: MouseEvent): void {
  if (!open) return;
  const { editor, view, zooming, drawing, hadFocus, scrolled } = open;
  open = undefined;
  scrolledBefore = scrolled;
  zooming.stop();
  view.destroy();
  dialog.close();
  dialog.remove();
  // The next letter would replace the picture, with all its boxes.
  const { selection } = editor.state;
  if (drawing && selection instanceof NodeSelection) editor.commands.setTextSelection(selection.to);
  if (hadFocus) editor.view.focus();
  send({ type: 'fullScreen', isOpen: false, tap: by?.detail ? { x: by.x, y: by.y } : undefined });
}

/** A picture that is only looked at stays open, at its zoom, as a card's back follows its front. */
export function followDocument(next: PageDocument): void {
  const wasRead = !shown?.editable && !next.editable;
  shown = next;
  const same = open && picturesOf(open.editor.state.doc).find(it => it.file === open?.picture.file);
  if (open && same && wasRead) look(Object.assign(open, { picture: same }));
  else closeFullScreen();
  scrolledBefore = undefined;
}

/** No key but those that save goes on to the text or the quiz. */
function takeKey(event: KeyboardEvent): void {
  const name = keyName(event);
  if (!open || (shown?.editable && (name === KEYS.save || name === KEYS.saveAndAddAnother))) return;
  event.stopImmediatePropagation();
  if (name === 'escape') return closeFullScreen();
  if (name.startsWith('arrow') && event.target instanceof HTMLInputElement) return;
  if (open.drawing?.press(event) || open.zooming.press(event)) event.preventDefault();
}

addEventListener('keydown', takeKey, { capture: true });
// A tap here is no tap on the card.
dialog.onclick = event => event.stopPropagation();
// As by the back gesture in a phone's browser.
dialog.oncancel = () => closeFullScreen();

addEventListener('resize', () => {
  if (!open && scrolledBefore !== undefined) scrollTo(0, scrolledBefore);
  scrolledBefore = undefined;
});
