import { useMemo } from 'react';
import { useNamesakesQuery, type Source } from '../../api/hooks/import';
import type { Query } from '../../components/feedback/Loaded';
import { UNCATEGORIZED } from '../../models/category';
import {
  defaultLayout,
  planImport,
  withoutDuplicates,
  type Layout,
  type Plan,
} from '../../models/import/plan';
import type { Placement } from '../../models/import/records';

export interface Choices {
  source: Source;
  layout: Layout;
  placement: Placement;
}

export const choicesFor = (source: Source): Choices => ({
  source,
  layout: defaultLayout(source.list),
  placement: { categoryId: UNCATEGORIZED, usesDecks: true, bothWays: false },
});

export interface Review extends Plan {
  duplicates: number;
}

/** What importing would do. `isCurrent` is false while the journal is being searched for duplicates. */
export function useReview({ source, layout }: Choices): Query<Review> & { isCurrent: boolean } {
  const plan = useMemo(() => planImport(source.list, layout), [source, layout]);
  const titles = useMemo(() => plan.entries.map(({ title }) => title), [plan]);
  const { data: namesakes, isFetching, error, refetch } = useNamesakesQuery(titles);
  const data = useMemo(() => {
    if (!namesakes) return;
    const entries = withoutDuplicates(plan.entries, namesakes);
    return { ...plan, entries, duplicates: plan.entries.length - entries.length };
  }, [plan, namesakes]);
  return { data, error, refetch, isCurrent: !isFetching };
}
