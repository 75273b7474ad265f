import type { Editor } from '@tiptap/core';
import { closeHistory } from '@tiptap/pm/history';
import { fromByteArray, toByteArray } from 'base64-js';
import type { Picture } from '../../../../models/body/files';
import { strings } from '../../../../shared/strings';
import type { ChosenPicture, Stored } from '../../protocol';
import { notify, send } from '../bridge';
import { closeFullScreen } from '../fullScreen/fullScreen';
import { insertBlock } from '../inserting/blocks';
import { endsLine, standAfter } from '../inserting/cursor';
import { closeFormula } from '../math/formulaEditing';
import { Refusal } from '../paste/notices';
import { takeFile } from './loaded';
import { atPlace, markPlace } from './place';
import { preparePicture } from './prepare';

/** Gives the picture once its file is on disk, or else the reason why it is not. */
export type Store = (file: Blob | Promise<Blob>) => Promise<Picture | string>;

/** Pictures to store, and then to put into the body. It gives what went wrong, as sentences. */
type Addition = (store: Store, insert: (change: () => void) => void) => Promise<string[]>;

/** The additions to one document, which run in turn. */
interface Queue {
  turn: Promise<void>;
  length: number;
  onStored?(stored: Stored): void;
}

let queue: Queue = { turn: Promise.resolve(), length: 0 };

/** The page has been given another document, which those under way must not reach. */
export function abandonAdditions(): void {
  queue = { turn: Promise.resolve(), length: 0 };
}

export const receiveStored = (stored: Stored): void => queue.onStored?.(stored);

async function storeIn(own: Queue, file: Blob | Promise<Blob>): ReturnType<Store> {
  try {
    const { blob, wasAnimated, ...size } = await preparePicture(await file);
    const base64 = fromByteArray(new Uint8Array(await blob.arrayBuffer()));
    // An abandoned addition gets no answer, and so ends here.
    const stored = await new Promise<Stored>(resolve => {
      own.onStored = resolve;
      if (own === queue) send({ type: 'storeFile', base64 });
    });
    if ('problem' in stored) return stored.problem;
    takeFile(stored.file, blob);
    if (wasAnimated) notify(strings.pictures.firstFrame);
    return { file: stored.file, ...size, description: '', boxes: [] };
  } catch (error) {
    return error instanceof Refusal ? error.message : strings.pictures.notRead;
  }
}

/** Unless it `follows` the one before, an addition goes where the cursor now is. */
function enqueue(editor: Editor, addition: Addition, follows: boolean): void {
  const own = queue;
  if (own.length++ === 0 && !follows) markPlace(editor.view);

  function insert(change: () => void): void {
    if (own !== queue) return;
    // Both go by the text as it was before the picture.
    closeFormula(editor, true);
    closeFullScreen();
    atPlace(editor.view, change);
  }

  own.turn = own.turn.then(async () => {
    const problems = await addition(file => storeIn(own, file), insert);
    own.length--;
    if (own === queue) send({ type: 'added', problems });
  });
}

/** It gets a line of its own, after any selection, and the cursor the line below. */
function insertPicture({ state, view, schema }: Editor, picture: Picture): void {
  const change = closeHistory(state.tr);
  if (!state.selection.empty) standAfter(change, state.selection.to, false);
  const endedLine = endsLine(change.selection);
  const line = schema.node('paragraph', null, schema.node('picture', picture));
  const end = insertBlock(change, line) + line.nodeSize;
  view.dispatch(standAfter(change, end, endedLine).scrollIntoView());
  view.dispatch(closeHistory(view.state.tr));
}

const addingFiles =
  (editor: Editor, files: File[]): Addition =>
  async (store, insert) => {
    const problems: string[] = [];
    for (const file of files) {
      const picture = await store(file);
      if (typeof picture === 'string') problems.push(strings.pictures.notAdded(file.name, picture));
      else insert(() => insertPicture(editor, picture));
    }
    return problems;
  };

/** For a picture that the app hands over. */
export function addChosen(editor: Editor, { name, base64, follows }: ChosenPicture): void {
  const file = new File([toByteArray(base64) as BlobPart], name);
  enqueue(editor, addingFiles(editor, [file]), follows);
}

/** For a paste or a drop, of which the app has to be told. */
export function addPasted(editor: Editor, addition: Addition): void {
  send({ type: 'adding' });
  enqueue(editor, addition, false);
}

export function addPastedFiles(editor: Editor, files: File[]): void {
  addPasted(editor, async (...steps) => {
    const problems = await addingFiles(editor, files)(...steps);
    if (problems.length > 0) notify(problems.join(' '));
    return problems;
  });
}
