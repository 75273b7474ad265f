import { fromByteArray } from 'base64-js';
import { useEffect, useEffectEvent, useRef } from 'react';
import type { ToPage } from './protocol';

/** Where a body's pictures and sounds come from: the journal, or a file that is being imported. */
export interface FileSource {
  /** Gives null for a file that is not here. */
  load(file: string): Promise<Uint8Array | null>;
  /** Tells of files as they come. Gives the function that stops that. */
  onArrival?(listener: (files: string[]) => void): () => void;
  /** Keeps files that the clipboard names, even if no notion does any more. */
  noteCopied?(files: string[]): void;
}

/** Gives the function that sends the page a file, now and, if it is missing, when it comes. */
export function useFileSupply(
  source: FileSource,
  post: (message: ToPage) => void,
): (file: string) => void {
  const awaited = useRef(new Set<string>());
  const turn = useRef(Promise.resolve());

  async function send(file: string): Promise<void> {
    // Before it is read, as it may come meanwhile.
    awaited.current.add(file);
    const bytes = await source.load(file).catch(() => null);
    if (bytes) awaited.current.delete(file);
    post({ type: 'file', file, base64: bytes ? fromByteArray(bytes) : null });
  }

  /** One by one, so that the first picture of many shows first, and few are in memory. */
  function supply(file: string): void {
    turn.current = turn.current.then(() => send(file));
  }

  const supplyAwaited = useEffectEvent((files: string[]) =>
    files.filter(file => awaited.current.has(file)).forEach(supply),
  );
  useEffect(() => source.onArrival?.(files => supplyAwaited(files)), [source]);

  return supply;
}
