import { useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { strings } from '../../shared/strings';
import { Frame } from './frame/Frame';
import type { Command, Cursor, OpenFormula, FromPage } from './protocol';
import { usePage } from './usePage';

export interface RichTextEditorHandle {
  send(command: Command): void;
  /** Empties the page and its undo history. */
  clear(): void;
  /** The content with the last word in it, or null if the page died before it answered. */
  snapshot(): Promise<string | null>;
}

interface Props {
  ref: Ref<RichTextEditorHandle>;
  /** The last known content. The page owns the text, and reads this only when it starts. */
  html: string;
  onContent(html: string): void;
  onCursor(cursor: Cursor): void;
  onFormula(formula: OpenFormula | null): void;
  onNotice(message: string | undefined): void;
}

export function RichTextEditor({ ref, html, ...events }: Props): ReactNode {
  const { frame, post, load } = usePage();
  const started = useRef(false);
  const waiting = useRef<((html: string | null) => void)[]>([]);
  const answerSnapshots = (content: string | null): void =>
    waiting.current.splice(0).forEach(resolve => resolve(content));

  useImperativeHandle(ref, () => ({
    send: post,
    clear: () => load({ html: '', editable: true }),
    snapshot: () =>
      new Promise(resolve => {
        if (!started.current) return resolve(html);
        waiting.current.push(resolve);
        post({ type: 'snapshot' });
      }),
  }));

  function start(): void {
    if (started.current) {
      answerSnapshots(null);
      events.onFormula(null);
      events.onNotice(strings.editor.restarted);
    }
    started.current = true;
    load({ html, editable: true });
  }

  function receive(message: FromPage): void {
    switch (message.type) {
      case 'ready':
        return start();
      case 'content':
        return events.onContent(message.html);
      case 'snapshot':
        return answerSnapshots(message.html);
      case 'cursor':
        return events.onCursor(message.cursor);
      case 'formula':
        return events.onFormula(message.formula);
      case 'notice':
        return events.onNotice(message.message);
    }
  }

  return <Frame editable ref={frame} onMessage={receive} />;
}
