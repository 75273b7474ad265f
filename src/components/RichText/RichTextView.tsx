import { useLayoutEffect, useMemo, type ReactNode } from 'react';
import { Linking } from 'react-native';
import { linkAddress } from '../../models/body/links';
import { strings } from '../../shared/strings';
import { useToast } from '../feedback/Toast';
import { Frame } from './frame/Frame';
import type { Asked, FromPage, Ground, PageDocument } from './protocol';
import { usePage } from './usePage';

export interface RichTextViewProps {
  html: string;
  ground?: Ground;
  /** Shows the body as the card of one hidden part. */
  asked?: Asked;
  /** Sets a short body large and in the middle, as on a flashcard. */
  centered?: boolean;
  /** Search terms to mark. The body starts at their best match. */
  terms?: string[];
  /** A tap that is no scroll, selection or link. */
  onTap?(): void;
}

/** Shows a body. Changing any prop reuses the running page. */
export function RichTextView({
  html,
  ground,
  asked,
  centered,
  terms,
  onTap,
}: RichTextViewProps): ReactNode {
  const { frame, post, load } = usePage(ground);
  const toast = useToast();
  const { part, revealed = false } = asked ?? {};
  const document = useMemo<PageDocument>(
    () => ({
      html,
      editable: false,
      centered,
      terms,
      asked: part ? { part, revealed } : undefined,
    }),
    [html, centered, terms, part, revealed],
  );

  useLayoutEffect(() => post({ type: 'show', ...document }), [post, document]);

  function receive(message: FromPage): void {
    if (message.type === 'ready') load(document);
    if (message.type === 'tap') onTap?.();
    if (message.type === 'link' && linkAddress(message.url)) {
      Linking.openURL(message.url).catch(() => toast(strings.editor.linkNotOpened));
    }
  }

  return <Frame ref={frame} onMessage={receive} />;
}
