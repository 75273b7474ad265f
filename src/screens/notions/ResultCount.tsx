import { useEffect, useState, type ReactNode } from 'react';
import type { NotionFilter } from '../../api/hooks/notionCount';
import { Text } from '../../components/Text';
import { strings } from '../../shared/strings';
import { useNotionCount } from './useNotionCount';

const TYPING_PAUSE_MS = 250;

interface Props {
  filter: NotionFilter;
  /** Changes when the filter does. */
  subject: string;
  rows: { data?: { pages: { notions: unknown[] }[] }; hasNextPage: boolean };
  /** Not all notions have been searched yet. */
  isSearching: boolean;
}

/** The rows say how many there are at least. The rest are counted once typing pauses. */
export function ResultCount({ filter, subject, rows, isSearching }: Props): ReactNode {
  const [settled, setSettled] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(() => setSettled(subject), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [subject]);

  const listed = rows.data?.pages.flatMap(({ notions }) => notions).length ?? 0;
  const mayCount = settled === subject && rows.hasNextPage && !isSearching;
  const counted = useNotionCount(mayCount ? filter : undefined);
  const { count, isPartial } = counted ?? {
    count: listed,
    isPartial: rows.hasNextPage || isSearching,
  };
  const found = strings.notions.found(count, isPartial);

  return (
    <Text
      testID="result-count"
      variant="small"
      tone="pencil"
      aria-live="polite"
      aria-busy={isPartial}
    >
      {isSearching ? strings.notions.stillSearching(found) : found}
    </Text>
  );
}
