import { useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { strings } from '../../shared/strings';
import { Frame } from './frame/Frame';
import type { ChosenPicture, Command, Cursor, OpenFormula, FromPage, ToPage } from './protocol';
import { store, useAdditions, type Addition, type EditorFiles } from './useAdditions';
import { useFileSupply } from './useFileSupply';
import { usePage } from './usePage';

/** The content with the last word in it, or null if the page died before it answered. */
type Snapshot = Promise<string | null>;

export interface RichTextEditorHandle {
  send(command: Command): void;
  snapshot(): Snapshot;
  /** Empties the page and its undo history in the same step, so that no key falls between. */
  take(): Snapshot;
  /** Puts blocks before the content. */
  prepend(html: string): void;
  /** Changes the content if it is still `from`. Gives what it was. */
  follow(from: string, to: string): Snapshot;
  addPicture(picture: ChosenPicture): Addition;
}

interface Props {
  ref: Ref<RichTextEditorHandle>;
  /** The last known content. The page owns the text, and reads this only when it starts. */
  html: string;
  files: EditorFiles;
  /** Pictures were pasted or dropped. The page itself tells of their problems. */
  onAdding(addition: Addition): void;
  onContent(html: string): void;
  onCursor(cursor: Cursor): void;
  onFormula(formula: OpenFormula | null): void;
  onNotice(message: string | undefined): void;
  onAskWhatToHide(): void;
  onSave(another: boolean): void;
  onTypedAhead(text: string): void;
}

export function RichTextEditor({ ref, html, files, ...events }: Props): ReactNode {
  const { frame, post, load } = usePage();
  const supply = useFileSupply(files, post);
  const additions = useAdditions();
  const started = useRef(false);
  /** What must not be lost, though it came before the page had started. */
  const early = useRef<ToPage[]>([]);
  const waiting = useRef<((html: string | null) => void)[]>([]);

  const ask = (message: ToPage): Snapshot =>
    new Promise(resolve => {
      if (!started.current) return resolve(html);
      waiting.current.push(resolve);
      post(message);
    });

  useImperativeHandle(ref, () => ({
    send: post,
    snapshot: () => ask({ type: 'snapshot', empties: false }),
    take: () => ask({ type: 'snapshot', empties: true }),
    prepend: blocks => post({ type: 'prepend', html: blocks }),
    follow: (from, to) => ask({ type: 'follow', from, to }),
    addPicture(picture) {
      const message: ToPage = { type: 'addPicture', ...picture };
      if (started.current) post(message);
      else early.current.push({ type: 'focus' }, message);
      return additions.begin();
    },
  }));

  function start(): void {
    if (started.current) {
      additions.endAll([strings.pictures.interrupted]);
      waiting.current.splice(0).forEach(resolve => resolve(null));
      events.onFormula(null);
      events.onNotice(strings.editor.restarted);
    }
    started.current = true;
    load({ html, editable: true });
    early.current.splice(0).forEach(post);
  }

  function receive(message: FromPage): void {
    switch (message.type) {
      case 'ready':
        return start();
      case 'content':
        // A snapshot that is on its way is later, and the form may have moved on with it.
        return waiting.current.length > 0 ? undefined : events.onContent(message.html);
      case 'snapshot':
        return waiting.current.shift()?.(message.html);
      case 'needFile':
        files.keep([message.file]);
        return supply(message.file);
      case 'copied':
        return files.noteCopied?.(message.files);
      case 'storeFile':
        return void store(files, message.base64).then(stored =>
          post({ type: 'stored', ...stored }),
        );
      case 'adding':
        return events.onAdding(additions.begin());
      case 'added':
        return additions.endFirst(message.problems);
      case 'cursor':
        return events.onCursor(message.cursor);
      case 'formula':
        return events.onFormula(message.formula);
      case 'notice':
        return events.onNotice(message.message);
      case 'askWhatToHide':
        return events.onAskWhatToHide();
      case 'save':
        return events.onSave(message.another);
      case 'typedAhead':
        return events.onTypedAhead(message.text);
    }
  }

  return <Frame editable ref={frame} onMessage={receive} />;
}
