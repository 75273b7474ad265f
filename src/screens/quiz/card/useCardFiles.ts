import { useMemo, useState } from 'react';
import { useFiles } from '../../../api/hooks/files';
import type { FileSource } from '../../../components/RichText/useFileSupply';
import { filesIn } from '../../../models/body/files';
import type { Sides } from '../../../models/cards/sides';

/** Of the card that follows. More would only take memory, as they lie below the screen's edge. */
const MOST_FILES_AHEAD = 4;

interface CardFiles {
  files: FileSource;
  /** Those of both sides and of the next card, so that none of these waits for its picture. */
  ahead: string[];
  /** A file of either side is not on this device. */
  lacksFile: boolean;
}

export function useCardFiles({ front, back }: Sides, following: string[]): CardFiles {
  const stored = useFiles();
  const [missing, setMissing] = useState<string[]>([]);
  const files = useMemo<FileSource>(
    () => ({
      ...stored,
      async load(file) {
        const bytes = await stored.load(file);
        setMissing(before => {
          if (before.includes(file) === !bytes) return before;
          return bytes ? before.filter(other => other !== file) : [...before, file];
        });
        return bytes;
      },
    }),
    [stored],
  );

  const own = useMemo(() => filesIn(`${front.bodyHtml}${back.bodyHtml}`), [front, back]);
  const ahead = useMemo(() => [...own, ...following.slice(0, MOST_FILES_AHEAD)], [own, following]);
  return { files, ahead, lacksFile: own.some(file => missing.includes(file)) };
}
