let numberFormat: Intl.NumberFormat | undefined;

export const number = (value: number): string =>
  (numberFormat ??= new Intl.NumberFormat('en-US')).format(value);

export const counted =
  (one: string, many = `${one}s`) =>
  (count: number): string =>
    `${number(count)} ${count === 1 ? one : many}`;

export const notionCount = counted('notion');
export const dayCount = counted('day');
export const cardCount = counted('card');
