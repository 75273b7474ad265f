import type { Box } from '../../body/files';
import { partFor, shapeOf, type Cloze } from './clozes';

const ANGLES_PER_TURN = 10_000;
const LABEL = 'text';

type Place = Omit<Box, 'part'>;
type Properties = Map<string, string>;

/** `rect:left=.1:top=.2`, in which a backslash keeps a colon for the value. */
function read(cloze: Cloze): [kind: string, Properties] {
  const [kind = '', ...pairs] = (shapeOf(cloze) ?? '').split(/(?<!\\):/);
  const entries = pairs.map(pair => {
    const at = pair.indexOf('=');
    return [pair.slice(0, at), pair.slice(at + 1).replaceAll('\\:', ':')] as const;
  });
  return [kind, new Map(entries)];
}

const least = (values: number[]): number => values.reduce((a, b) => Math.min(a, b), Infinity);
const most = (values: number[]): number => values.reduce((a, b) => Math.max(a, b), -Infinity);

function sizeOf(kind: string, properties: Properties): [width: number, height: number] {
  const value = (name: string): number => Number(properties.get(name));
  if (kind === 'rect') return [value('width'), value('height')];
  if (kind === 'ellipse') return [2 * value('rx'), 2 * value('ry')];
  const points = (properties.get('points') ?? '').trim().split(' ');
  const extent = (axis: number): number => {
    const values = points.map(point => Number(point.split(',')[axis]));
    return most(values) - least(values);
  };
  return [extent(0), extent(1)];
}

/** The start and the length of what the values span within the picture. */
function spanOf(values: number[]): [number, number] {
  const start = Math.max(0, least(values));
  return [start, Math.min(1, most(values)) - start];
}

/** The box around a shape, which turns about its top left corner. */
function placeOf(kind: string, properties: Properties, aspect: number): Place {
  const [x, y] = [Number(properties.get('left')), Number(properties.get('top'))];
  const [across, down] = sizeOf(kind, properties);
  const angle = (2 * Math.PI * Number(properties.get('angle') ?? 0)) / ANGLES_PER_TURN;
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const corners = [0, across].flatMap(dx => [0, down].map(dy => ({ dx, dy })));
  const [left, width] = spanOf(corners.map(({ dx, dy }) => x + dx * cos - (dy * sin) / aspect));
  const [top, height] = spanOf(corners.map(({ dx, dy }) => y + dx * sin * aspect + dy * cos));
  return { left, top, width, height };
}

/** A body keeps four digits, so a thinner box would be none. */
const LEAST_SIDE = 0.0001;

/** The boxes for the clozes that are asked, on a picture whose width is `aspect` times its height. */
export const boxesOf = (clozes: Cloze[], asked: ReadonlySet<number>, aspect: number): Box[] =>
  clozes.flatMap(cloze => {
    const [kind, properties] = read(cloze);
    const place = placeOf(kind, properties, aspect);
    const covers = kind !== LABEL && place.width >= LEAST_SIDE && place.height >= LEAST_SIDE;
    const numbers = cloze.numbers.filter(number => covers && asked.has(number));
    return numbers.map(number => ({ part: partFor(number), ...place }));
  });

/** The HTML of what is written on the picture. */
export const labelsOf = (clozes: Cloze[]): string[] =>
  clozes
    .map(read)
    .flatMap(([kind, properties]) => (kind === LABEL && properties.get('text')) || []);

/** Only then does the box around a mask depend on the shape of its picture. */
export const hasTurnedMask = (field: string): boolean =>
  field.includes('image-occlusion:') && field.includes(':angle=');
