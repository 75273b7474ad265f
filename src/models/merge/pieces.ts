import { later, latest } from './order';

// A category's name, colour and icon share one stamp, and so do a notion's stopped cards. Beside
// it, each piece has a stamp of its own, so that changes to different pieces both hold.

export type PieceStamps = Record<string, string>;

/** Stands for every piece that is not named. */
const REST = '*';

/** 0.2.0 moves only the shared stamp. Every piece then counts as changed with it. */
export function stampsUnder(shared: string | null, pieces: PieceStamps = {}): PieceStamps {
  if (shared === null) return {};
  const newest = Object.values(pieces).reduce<string | null>(latest, null);
  return newest === shared ? pieces : { [REST]: shared };
}

const stampOf = (stamps: PieceStamps, piece: string): string | null =>
  stamps[Object.hasOwn(stamps, piece) ? piece : REST] ?? null;

export const restamped = (stamps: PieceStamps, pieces: string[], stamp: string): PieceStamps => ({
  ...stamps,
  ...Object.fromEntries(pieces.map(piece => [piece, stamp])),
});

interface MergedPieces<Side> {
  /** The side that changed a piece last. `valueIn` breaks a tie. */
  sourceOf(piece: string, valueIn: (side: Side) => string | boolean): Side;
  /** Undefined if the shared stamp says as much. */
  stamps: PieceStamps | undefined;
}

export function mergePieces<Side>(
  a: Side,
  b: Side,
  stampsOf: (side: Side) => PieceStamps,
): MergedPieces<Side> {
  const lastChange = (piece: string): string | null =>
    latest(stampOf(stampsOf(a), piece), stampOf(stampsOf(b), piece));
  const pieces = Object.keys({ ...stampsOf(a), ...stampsOf(b) }).filter(
    piece => piece === REST || lastChange(piece) !== lastChange(REST),
  );
  return {
    sourceOf: (piece, valueIn) =>
      later(a, b, side => [stampOf(stampsOf(side), piece), valueIn(side)]),
    stamps: pieces.some(piece => piece !== REST)
      ? Object.fromEntries(pieces.map(piece => [piece, lastChange(piece)!]))
      : undefined,
  };
}
