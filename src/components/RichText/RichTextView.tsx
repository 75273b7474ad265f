import { useLayoutEffect, useMemo, type ReactNode } from 'react';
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
  files?: FileSource;
  ground?: Ground;
  /** Shows the body as a side of a card, with its covers. */
  card?: CardSide;
  /** Search terms to mark. The body starts at their best match. */
  terms?: string[];
  /** A tap that is no scroll, selection or link. */
  onTap?(): void;
}

/** Shows a body. Changing any prop reuses the running page. */
export function RichTextView({
  html,
  files,
  ground,
  card,
  terms,
  onTap,
}: RichTextViewProps): ReactNode {
  const { frame, post, load } = usePage(ground);
  const supply = useFileSupply(files, post);
  const toast = useToast();
  const { isShort = false, isBack } = card ?? {};
  const hearsTaps = onTap !== undefined;
  const document = useMemo<PageDocument>(
    () => ({
      html,
      editable: false,
      hearsTaps,
      terms,
      card: isBack === undefined ? undefined : { isShort, isBack },
    }),
    [html, hearsTaps, terms, isShort, isBack],
  );

  useLayoutEffect(() => post({ type: 'show', ...document }), [post, document]);

  function receive(message: FromPage): void {
    if (message.type === 'ready') load(document);
    if (message.type === 'needFile') supply(message.file);
    if (message.type === 'tap') onTap?.();
    if (message.type === 'link' && linkAddress(message.url)) {
      Linking.openURL(message.url).catch(() => toast(strings.editor.linkNotOpened));
    }
  }

  return <Frame ref={frame} onMessage={receive} />;
}
