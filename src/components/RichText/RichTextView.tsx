import { useCallback, useLayoutEffect, useMemo, type ReactNode } from 'react';
import { Linking } from 'react-native';
import { linkAddress } from '../../models/body/links';
import { strings } from '../../shared/strings';
import { useToast } from '../feedback/Toast';
import { Frame } from './frame/Frame';
import type { CardSide, FromPage, Ground, PageDocument } from './protocol';
import { useFileSupply, type FileSource } from './useFileSupply';
import { usePage } from './usePage';

export interface RichTextViewProps {
  html: string;
  files: FileSource;
  ground?: Ground;
  /** Shows the body as a side of a card, with its covers. */
  card?: CardSide;
  /** Search terms to mark. The body starts at their best match. */
  terms?: string[];
  /** Files to have ready for the next body. */
  ahead?: string[];
  /** Each new list of sounds is played, in place of the one before. */
  plays?: string[];
  /** A tap that is no scroll, selection or link. */
  onTap?(): void;
  /** Gives a card's picture a button for it, while that fills the screen. */
  onShowAnswer?(): void;
}

/** Shows a body. Changing any prop reuses the running page. */
export function RichTextView({
  html,
  files,
  ground,
  card,
  terms,
  ahead,
  plays,
  onTap,
  onShowAnswer,
}: RichTextViewProps): ReactNode {
  const { frame, post, load } = usePage(ground);
  const supply = useFileSupply(files, post);
  const toast = useToast();
  const { isShort = false, isBack } = card ?? {};
  const canShowAnswer = onShowAnswer !== undefined;
  const document = useMemo<PageDocument>(
    () => ({
      html,
      editable: false,
      canShowAnswer,
      terms,
      ahead,
      card: isBack === undefined ? undefined : { isShort, isBack },
    }),
    [html, canShowAnswer, terms, ahead, isShort, isBack],
  );

  useLayoutEffect(() => post({ type: 'show', ...document }), [post, document]);
  const play = useCallback(() => plays && post({ type: 'play', files: plays }), [post, plays]);
  useLayoutEffect(play, [play]);

  function receive(message: FromPage): void {
    if (message.type === 'ready') {
      load(document);
      play();
    }
    if (message.type === 'needFile') supply(message.file);
    if (message.type === 'copied') files.noteCopied?.(message.files);
    if (message.type === 'tap') onTap?.();
    if (message.type === 'showAnswer') onShowAnswer?.();
    if (message.type === 'link' && linkAddress(message.url)) {
      Linking.openURL(message.url).catch(() => toast(strings.editor.linkNotOpened));
    }
  }

  return <Frame ref={frame} onMessage={receive} />;
}
