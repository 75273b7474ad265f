import type { Box } from '../../../../models/body/files';
import type { Zooming } from '../fullScreen/zooming';
import { newPartId } from '../hiding/parts';
import {
  boxAt,
  boxNear,
  cornerAt,
  crossesPicture,
  moved,
  spanning,
  type Point,
  type Size,
} from './shapes';

/** In points. A pointer that moves less has tapped. */
const SLOP = 5;

export interface Dragged {
  boxes(): Box[];
  selected(): number | undefined;
  select(index: number | undefined): void;
  /** Shows what a drag would leave or, with nothing, what there is. */
  preview(boxes?: Box[]): void;
  commit(boxes: Box[]): void;
}

interface Grip {
  cursor: string;
  /** The box that it changes. Without one it draws. */
  index?: number;
  boxesAt(to: Point): Box[] | undefined;
}

/** What a drag from a point does: it resizes the selected box, moves any box, or draws one. */
function gripAt(from: Point, boxes: Box[], selected: number | undefined, size: Size): Grip {
  const way = (to: Point): Point => ({ x: to.x - from.x, y: to.y - from.y });
  const changing = (index: number, cursor: string, change: (box: Box, by: Point) => Box): Grip => ({
    cursor,
    index,
    boxesAt: to => boxes.with(index, change(boxes[index]!, way(to))),
  });

  const corner = selected !== undefined && cornerAt(boxes[selected]!, from, size);
  if (corner) {
    const [held, fixed] = corner;
    const cursor = held.x < fixed.x === held.y < fixed.y ? 'nwse-resize' : 'nesw-resize';
    return changing(selected, cursor, ({ part }, by) =>
      spanning(part, fixed, { x: held.x + by.x, y: held.y + by.y }, size),
    );
  }
  const index = boxAt(boxes, from, size);
  if (index !== undefined) return changing(index, 'move', moved);
  const part = newPartId();
  return {
    cursor: 'crosshair',
    boxesAt: to =>
      crossesPicture(from, to) ? [...boxes, spanning(part, from, to, size)] : undefined,
  };
}

/** A new box is not selected, as its handles would be in the way of the next label. */
export function listenForDrags({ viewport, stage }: Zooming, dragged: Dragged): void {
  let drag: { start: PointerEvent; grip: Grip; hasMoved: boolean } | undefined;

  const size = (): DOMRect => stage.getBoundingClientRect();

  function pointOf({ clientX, clientY }: PointerEvent): Point {
    const { left, top, width, height } = size();
    return { x: (clientX - left) / width, y: (clientY - top) / height };
  }

  const gripOf = (event: PointerEvent): Grip =>
    gripAt(pointOf(event), dragged.boxes(), dragged.selected(), size());

  function cancel(): void {
    drag = undefined;
    dragged.preview();
  }

  viewport.onpointerdown = event => {
    // A second finger makes a pinch of it.
    if (!event.isPrimary || event.button !== 0 || event.shiftKey) return cancel();
    drag = { start: event, grip: gripOf(event), hasMoved: false };
    viewport.setPointerCapture(event.pointerId);
  };

  viewport.onpointermove = event => {
    if (!drag) return void (viewport.style.cursor = gripOf(event).cursor);
    const { start, grip, hasMoved } = drag;
    if (!hasMoved && Math.hypot(event.x - start.x, event.y - start.y) < SLOP) return;
    if (!hasMoved) dragged.select(grip.index);
    drag.hasMoved = true;
    dragged.preview(grip.boxesAt(pointOf(event)));
  };

  viewport.onpointerup = event => {
    if (!drag) return;
    const { grip, hasMoved } = drag;
    const boxes = hasMoved && grip.boxesAt(pointOf(event));
    cancel();
    if (boxes) dragged.commit(boxes);
    if (!hasMoved) dragged.select(boxNear(dragged.boxes(), pointOf(event), size()));
  };

  viewport.onpointercancel = cancel;
  // Chromium would take a quick stroke for a fling, and the next tap for the one that stops it.
  viewport.addEventListener('touchmove', event => event.preventDefault(), { passive: false });
}
