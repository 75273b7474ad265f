import { toByteArray } from 'base64-js';
import { useEffect, useRef } from 'react';
import { toFailure } from '../../shared/failure';
import type { Stored } from './protocol';
import type { FileSource } from './useFileSupply';

export interface EditorFiles extends FileSource {
  /** Gives the file's name once it is on disk. */
  add(bytes: Uint8Array): Promise<string>;
  /** Keeps files from clean-up, as Undo may bring them back. */
  keep(files: string[]): void;
}

/** Ends when the page has put pictures into the body. Gives a sentence for each that it could not. */
export type Addition = Promise<string[]>;

interface Additions {
  begin(): Addition;
  /** The page ends them in the order in which they began. */
  endFirst(problems: string[]): void;
  endAll(problems: string[]): void;
}

export function useAdditions(): Additions {
  const open = useRef<((problems: string[]) => void)[]>([]);
  const endAll = (problems: string[]): void => open.current.splice(0).forEach(end => end(problems));
  useEffect(() => () => endAll([]), []);
  return {
    begin: () => new Promise(resolve => open.current.push(resolve)),
    endFirst: problems => open.current.shift()?.(problems),
    endAll,
  };
}

export const store = (files: EditorFiles, base64: string): Promise<Stored> =>
  files.add(toByteArray(base64)).then(
    file => ({ file }),
    (error: unknown) => ({ problem: toFailure(error).message }),
  );
