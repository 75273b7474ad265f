import { expect } from '@playwright/test';
import { picture } from './page/files.mjs';
import { choosePictures } from './pictures.mjs';

// A cell with ten labels. Nothing else in it, or in the app, has their colour.

const [WIDTH, HEIGHT] = [1000, 760];
const PARTS = [
  ['Membrane', 330, 200],
  ['Nucleus', 440, 310],
  ['Nucleolus', 485, 355],
  ['Lysosome', 380, 480],
  ['Vacuole', 440, 560],
  ['Centriole', 560, 190],
  ['Ribosome', 640, 280],
  ['Golgi body', 630, 400],
  ['Vesicle', 620, 490],
  ['Cytoplasm', 545, 590],
];

const placeOf = at => [at < 5 ? 30 : 790, 130 + (at % 5) * 110];

/** Where each label is, with some room around it, in fractions of the picture. */
export const LABELS = PARTS.map((_, at) => {
  const [x, y] = placeOf(at);
  return { left: (x - 15) / WIDTH, top: (y - 45) / HEIGHT, width: 0.21, height: 70 / HEIGHT };
});

const labels = PARTS.map(([name, toX, toY], at) => {
  const [x, y] = placeOf(at);
  return `<path d="M${at < 5 ? x + 200 : x - 20} ${y - 10}L${toX} ${toY}" stroke="#333"/>
    <text x="${x}" y="${y}" textLength="${name.length * 18}" lengthAdjust="spacingAndGlyphs"
      fill="#d0d" stroke="none" font-size="34" font-weight="bold" font-family="sans-serif">${name}</text>`;
});

export const DIAGRAM = Buffer.from(
  `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}" stroke="#764" stroke-width="3">
    <ellipse cx="500" cy="380" rx="225" ry="280" fill="#f6e7c8" stroke-width="8"/>
    <circle cx="470" cy="340" r="75" fill="#9cc"/><circle cx="485" cy="355" r="24" fill="#477"/>
    <circle cx="380" cy="480" r="24" fill="#e96"/><ellipse cx="440" cy="560" rx="45" ry="32" fill="#cef"/>
    <rect x="540" y="180" width="44" height="18" fill="#9b6"/><circle cx="640" cy="280" r="7"/>
    <path d="M600 370q30-20 60 0M595 395q35-20 70 0M600 420q30-20 60 0" fill="none" stroke-width="12"/>
    <circle cx="620" cy="490" r="15" fill="#fd7"/>${labels.join('')}
  </svg>`,
);

export const partOfLabel = at => `label00${at}`;

/** The diagram as a body holds it, with a box over each of `covered`. */
export function diagramHtml(covered = LABELS, more = '') {
  const boxes = covered.map(
    (box, at) => `${box.part ?? partOfLabel(at)}:${[box.left, box.top, box.width, box.height]}`,
  );
  return picture(
    DIAGRAM,
    WIDTH,
    HEIGHT,
    more + (boxes[0] ? ` data-boxes="${boxes.join(' ')}"` : ''),
  );
}

/** The corners of a label, on a picture that is drawn in `rectangle`. */
export const cornersOf = ({ left, top, width, height }, rectangle) =>
  [0, 1].map(far => [
    rectangle.x + (left + far * width) * rectangle.width,
    rectangle.y + (top + far * height) * rectangle.height,
  ]);

/** Runs in a page. Gives a screenshot's first pixel, and the corners around all of the labels' colour. */
export async function labelsInPage(base64) {
  const bytes = Uint8Array.from(atob(base64), char => char.charCodeAt(0));
  const image = await createImageBitmap(new Blob([bytes]));
  const { width, height } = image;
  const canvas = Object.assign(document.createElement('canvas'), { width, height }).getContext(
    '2d',
  );
  canvas.drawImage(image, 0, 0);
  const { data } = canvas.getImageData(0, 0, width, height);
  const [xs, ys] = [new Set(), new Set()];
  for (let at = 0; at < data.length; at += 4) {
    if (Math.min(data[at], data[at + 2]) - data[at + 1] < 24) continue;
    xs.add((at / 4) % width);
    ys.add(Math.floor(at / 4 / width));
  }
  const around = [Math.min, Math.max].map(end => [end(...xs), end(...ys)]);
  return { labels: xs.size > 0 ? around : null, corner: [...data.slice(0, 3)] };
}

/** From the editor of a new notion. It ends with the diagram in the body. */
export async function addDiagram(app, title) {
  await app.field('Title').fill(title);
  await choosePictures(app, ['cell.svg', DIAGRAM]);
  await app.body.locator('.picture[data-state=here]').waitFor();
}

/** Where the open picture is drawn, once its frame fills the window. */
export async function fullScreenStage({ page, frame }) {
  await expect
    .poll(() => frame.getByRole('dialog').boundingBox())
    .toEqual({ x: 0, y: 0, ...page.viewportSize() });
  // The picture is fitted in the frame that follows.
  const stage = frame.locator('.stage');
  await stage.evaluate(
    () => new Promise(drawn => requestAnimationFrame(() => requestAnimationFrame(drawn))),
  );
  return stage.boundingBox();
}
