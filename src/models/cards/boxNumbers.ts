import type { Picture } from '../body/files';

/** A box has no words, so its card is known by a number. They count on from picture to picture. */
export function boxNumbers(pictures: Pick<Picture, 'boxes'>[]): Map<string, number> {
  const parts = new Set(pictures.flatMap(({ boxes }) => boxes.map(box => box.part)));
  return new Map(Array.from(parts, (part, index) => [part, index + 1]));
}
