import { useCallback, useEffect, useRef, type RefObject } from 'react';
import { textScale } from '../../shared/fonts';
import { useScheme } from '../theme';
import type { FrameHandle } from './frameTypes';
import type { PageDocument, ToPage } from './protocol';

interface Page {
  frame: RefObject<FrameHandle | null>;
  post(message: ToPage): void;
  /** Gives a ready page its look and its document. */
  load(document: PageDocument): void;
}

export function usePage(): Page {
  const frame = useRef<FrameHandle>(null);
  const scheme = useScheme();
  const post = useCallback((message: ToPage) => frame.current?.post(message), []);
  const postLook = useCallback(
    () => post({ type: 'look', scheme, textScale: textScale() }),
    [post, scheme],
  );

  useEffect(postLook, [postLook]);

  return {
    frame,
    post,
    load(document) {
      postLook();
      post({ type: 'show', ...document });
    },
  };
}
