import type { Box } from '../../../../models/body/files';

// Boxes are in fractions of the picture, and fingers in points. `size` is the picture's on screen.

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** In points. A stroke along a line of text covers this much of it. */
const THINNEST = 12;
/** In points: half of a thumb. */
const REACH = 22;

const clamp = (value: number, least: number, most: number): number =>
  Math.max(least, Math.min(most, value));

export const middleOf = ({ left, top, width, height }: Box): Point => ({
  x: left + width / 2,
  y: top + height / 2,
});

export const moved = (box: Box, by: Point): Box => ({
  ...box,
  left: clamp(box.left + by.x, 0, 1 - box.width),
  top: clamp(box.top + by.y, 0, 1 - box.height),
});

function stretch(from: number, to: number, points: number): [start: number, length: number] {
  const [a, b] = [clamp(from, 0, 1), clamp(to, 0, 1)];
  const length = Math.min(1, Math.max(Math.abs(a - b), THINNEST / points));
  return [clamp((a + b - length) / 2, 0, 1 - length), length];
}

/** The box between two corners, within the picture and thick enough to be seen. */
export function spanning(part: string, from: Point, to: Point, size: Size): Box {
  const [left, width] = stretch(from.x, to.x, size.width);
  const [top, height] = stretch(from.y, to.y, size.height);
  return { part, left, top, width, height };
}

/** Its top left corner stays. */
export const resized = (box: Box, by: Point, size: Size): Box => ({
  ...box,
  width: Math.min(
    1 - box.left,
    Math.max(box.width + by.x, Math.min(box.width, THINNEST / size.width)),
  ),
  height: Math.min(
    1 - box.top,
    Math.max(box.height + by.y, Math.min(box.height, THINNEST / size.height)),
  ),
});

/** Whether a stroke has crossed any of the picture. */
export const crossesPicture = (from: Point, to: Point): boolean =>
  (['x', 'y'] as const).every(
    axis => Math.max(from[axis], to[axis]) > 0 && Math.min(from[axis], to[axis]) < 1,
  );

/** In points. It is 0 inside the box. */
const distanceTo = (box: Box, { x, y }: Point, size: Size): number =>
  Math.hypot(
    (x - clamp(x, box.left, box.left + box.width)) * size.width,
    (y - clamp(y, box.top, box.top + box.height)) * size.height,
  );

/** The index of the nearest box, and of boxes that overlap there the smallest. */
function nearest(boxes: Box[], at: Point, size: Size, reach: number): number | undefined {
  return boxes
    .map((box, index) => ({ index, far: distanceTo(box, at, size), area: box.width * box.height }))
    .filter(({ far }) => far <= reach)
    .sort((a, b) => a.far - b.far || a.area - b.area)[0]?.index;
}

export const boxAt = (boxes: Box[], at: Point, size: Size): number | undefined =>
  nearest(boxes, at, size, 0);

export const boxNear = (boxes: Box[], at: Point, size: Size): number | undefined =>
  nearest(boxes, at, size, REACH);

/** The nearer end of a side, then the other. A handle takes a thumb's room, mostly outside a small box. */
function endAt(at: number, start: number, length: number, points: number): number[] {
  const isFirst = at < start + length / 2;
  const depth = (isFirst ? at - start : start + length - at) * points;
  const inside = Math.min(REACH, (length * points) / 3);
  if (depth > inside || depth < inside - 2 * REACH) return [];
  return isFirst ? [start, start + length] : [start + length, start];
}

/** The corner whose handle is at a point, and the one across from it. */
export function cornerAt(box: Box, at: Point, size: Size): [held: Point, fixed: Point] | undefined {
  const [x, fixedX] = endAt(at.x, box.left, box.width, size.width);
  const [y, fixedY] = endAt(at.y, box.top, box.height, size.height);
  if (x === undefined || y === undefined) return;
  return [
    { x, y },
    { x: fixedX!, y: fixedY! },
  ];
}
