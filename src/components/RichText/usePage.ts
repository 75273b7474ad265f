import { useCallback, useEffect, useRef, type RefObject } from 'react';
import { textScale } from '../../shared/fonts';
import { useScheme } from '../theme';
import type { FrameHandle } from './frame/frameTypes';
import type { Ground, PageDocument, ToPage } from './protocol';

interface Page {
  frame: RefObject<FrameHandle | null>;
  post(message: ToPage): void;
  /** Gives a ready page its look and its document. */
  load(document: PageDocument): void;
}

export function usePage(ground: Ground = 'paper'): Page {
  const frame = useRef<FrameHandle>(null);
  const scheme = useScheme();
  const post = useCallback((message: ToPage) => frame.current?.post(message), []);
  const postLook = useCallback(
    () => post({ type: 'look', scheme, ground, textScale: textScale() }),
    [post, scheme, ground],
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
