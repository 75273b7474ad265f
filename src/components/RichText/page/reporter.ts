import type { Editor } from '@tiptap/core';
import type { Node } from '@tiptap/pm/model';
import { send } from './bridge';
import { cursorOf } from './commands';
import { serializeBody } from './content';

const REPORT_INTERVAL_MS = 100;
const COMPOSITION_WAIT_MS = 500;

export interface Reporter {
  /** Tells the app what has changed since the last report. */
  report(): void;
  /** The content for the app to take now. No later report brings it back into a form that has moved on. */
  take(): string;
  stop(): void;
}

const pause = (ms: number): Promise<void> => new Promise(resolve => setTimeout(resolve, ms));

/** Some keyboards hold the last word back until the field loses focus. */
export async function endComposition({ view }: Editor): Promise<void> {
  const wasComposing = view.composing;
  view.dom.blur();
  if (!wasComposing) return;
  const deadline = performance.now() + COMPOSITION_WAIT_MS;
  do await pause(30);
  while (view.composing && performance.now() < deadline);
}

/** Keeps the app told about the document that the editor has just been given as `html`. */
export function createReporter(editor: Editor, html: string): Reporter {
  const untouched = serializeBody(editor.state.doc);
  let reportedDoc: Node = editor.state.doc;
  let reportedCursor = '';
  let timer: ReturnType<typeof setTimeout> | undefined;

  // A body that was not edited goes back as it came, not as this editor would write it.
  function content(): string {
    const current = serializeBody(editor.state.doc);
    return current === untouched ? html : current;
  }

  function reportContent(): void {
    timer = undefined;
    if (editor.state.doc === reportedDoc) return;
    reportedDoc = editor.state.doc;
    send({ type: 'content', html: content() });
    timer = setTimeout(reportContent, REPORT_INTERVAL_MS);
  }

  return {
    report() {
      if (timer === undefined) reportContent();
      const cursor = cursorOf(editor);
      if (JSON.stringify(cursor) === reportedCursor) return;
      reportedCursor = JSON.stringify(cursor);
      send({ type: 'cursor', cursor });
    },
    take() {
      reportedDoc = editor.state.doc;
      return content();
    },
    stop: () => clearTimeout(timer),
  };
}
