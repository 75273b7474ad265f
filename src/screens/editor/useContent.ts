import { useRef, useState } from 'react';
import type { NotionContent } from '../../models/notion';

export interface Content {
  content: NotionContent;
  /** State is a render behind, which is too late for a second tap or a last syllable. */
  latest(): NotionContent;
  change(changes: Partial<NotionContent>): void;
}

export function useContent(initial: NotionContent): Content {
  const [content, setContent] = useState(initial);
  const latest = useRef(initial);
  return {
    content,
    latest: () => latest.current,
    change(changes) {
      latest.current = { ...latest.current, ...changes };
      setContent(latest.current);
    },
  };
}
