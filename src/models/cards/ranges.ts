import type { Day } from '../../shared/days';

/** Bounds on some days of a card. A rule in this form serves one card and a query alike. */
export type Range<Field extends string> = Partial<Record<Field, { after?: Day; upTo?: Day }>>;

export const isIn = <Field extends string>(
  range: Range<Field>,
  card: Record<Field, Day>,
): boolean =>
  (Object.keys(range) as Field[]).every(field => {
    const { after, upTo } = range[field]!;
    return (
      (after === undefined || card[field] > after) && (upTo === undefined || card[field] <= upTo)
    );
  });
