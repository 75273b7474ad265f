import type { Editor } from '@tiptap/core';
import { closeHistory } from '@tiptap/pm/history';
import type { Box } from '../../../../models/body/files';
import { pictureIn } from '../files/fileNodes';

/** The boxes of a picture in the editor. Each change goes into the body at once, and so into the draft. */
export interface BoxList {
  all(): Box[];
  /** Changes that follow each other with the same `gesture` are undone as one. */
  change(boxes: Box[], gesture?: string): void;
  undo(): void;
  redo(): void;
  canUndo(): boolean;
  canRedo(): boolean;
}

/** It has an Undo of its own, as the editor's would go on to take the picture away. */
export function boxListOf(editor: Editor, at: number, onChange: () => void): BoxList {
  const past: Box[][] = [];
  const future: Box[][] = [];
  let lastGesture: string | undefined;

  const all = (): Box[] => pictureIn(editor.state.doc.nodeAt(at))?.boxes ?? [];

  function write(boxes: Box[], gesture?: string): void {
    lastGesture = gesture;
    editor.view.dispatch(closeHistory(editor.state.tr).setNodeAttribute(at, 'boxes', boxes));
    onChange();
  }

  function step(from: Box[][], to: Box[][]): void {
    const boxes = from.pop();
    if (!boxes) return;
    to.push(all());
    write(boxes);
  }

  return {
    all,
    change(boxes, gesture) {
      if (!gesture || gesture !== lastGesture) past.push(all());
      future.length = 0;
      write(boxes, gesture);
    },
    undo: () => step(past, future),
    redo: () => step(future, past),
    canUndo: () => past.length > 0,
    canRedo: () => future.length > 0,
  };
}
