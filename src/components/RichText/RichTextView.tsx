import { useLayoutEffect, type ReactNode } from 'react';
import { Frame } from './Frame';
import type { Ground } from './protocol';
import { usePage } from './usePage';

/** Shows a body. Changing `html` reuses the running page. */
export function RichTextView({ html, ground }: { html: string; ground?: Ground }): ReactNode {
  const { frame, post, load } = usePage(ground);

  useLayoutEffect(() => post({ type: 'show', html, editable: false }), [post, html]);

  return (
    <Frame
      ref={frame}
      onMessage={({ type }) => type === 'ready' && load({ html, editable: false })}
    />
  );
}
