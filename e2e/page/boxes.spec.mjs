import { tableOf } from '../../test/records.mjs';
import { cornersOf, diagramHtml, LABELS, partOfLabel } from '../diagram.mjs';
import { fingersOn } from '../fingers.mjs';
import { isOpen, pressButton, stageOf } from './fullScreen.mjs';
import { expect, test } from './test.mjs';

const hide = editor => editor.send({ type: 'hideAtCursor', asks: true });

/** The boxes of each picture in a body. */
const boxesIn = html =>
  Array.from(html.matchAll(/data-boxes="(.*?)"/g), ([, boxes]) =>
    boxes.split(' ').map(box => {
      const [part, ...place] = box.split(/[:,]/);
      const [left, top, width, height] = place.map(Number);
      return { part, left, top, width, height };
    }),
  );
const boxesOf = async editor => boxesIn(await editor.body())[0] ?? [];

const near = ({ part = expect.any(String), ...place }) => ({
  part,
  ...Object.fromEntries(Object.entries(place).map(([side, at]) => [side, expect.closeTo(at, 2)])),
});
const TWO = LABELS.slice(0, 2).map((label, at) => ({ ...label, part: partOfLabel(at) }));

async function startDrawing(editor, boxes = []) {
  await editor.show(`<p>${diagramHtml(boxes)}</p>`);
  await hide(editor);
  return stageOf(editor);
}

const middleOf = (box, stage) => {
  const [[left, top], [right, bottom]] = cornersOf(box, stage);
  return [(left + right) / 2, (top + bottom) / 2];
};

test('each drag is a box in the body at once, in any direction, and right beside the last', async ({
  editor,
}) => {
  const stage = await startDrawing(editor);
  const below = { ...LABELS[0], top: LABELS[0].top + LABELS[0].height + 0.01 };
  await editor.drag(...cornersOf(LABELS[0], stage));
  await editor.drag(...cornersOf(below, stage));
  await editor.drag(...cornersOf(LABELS[7], stage).reverse());
  const boxes = await boxesOf(editor);
  expect(boxes).toEqual([LABELS[0], below, LABELS[7]].map(near));
  expect(new Set(boxes.map(({ part }) => part)).size).toBe(3);
  expect(await editor.texts('[role=status]')).toEqual(['3 cards']);

  await editor.press('Control+Enter');
  expect(await editor.messages('save')).toHaveLength(1);
  await editor.send({ type: 'snapshot', empties: false });
  expect(boxesIn((await editor.messages('snapshot'))[0].html)).toEqual([boxes]);
  expect(await isOpen(editor)).toBe(false);
});

test('a stroke is thick enough and ends at the edge, and a tap or a stroke outside draws nothing', async ({
  editor,
}) => {
  const stage = await startDrawing(editor);
  await editor.clickAt(200, 400);
  await editor.drag([100, stage.y - 60], [200, stage.y - 20]);
  await editor.drag([stage.x + stage.width / 2, 400], [388, 400]);
  const top = (400 - 6 - stage.y) / stage.height;
  expect(await boxesOf(editor)).toEqual([
    near({ left: 0.5, top, width: 0.5, height: 12 / stage.height }),
  ]);
});

test('a box that is moved, resized, deleted and brought back keeps its id', async ({ editor }) => {
  const stage = await startDrawing(editor, TWO);
  const from = middleOf(TWO[1], stage);
  await editor.drag(from, [from[0] + stage.width / 2, from[1]]);
  const moved = { ...TWO[1], left: TWO[1].left + 0.5 };
  expect(await boxesOf(editor)).toEqual([TWO[0], moved].map(near));

  // A thumb lands well off the corner.
  const [x, y] = cornersOf(moved, stage)[1].map(at => at + 20);
  await editor.drag([x, y], [x + stage.width / 10, y + stage.height / 10]);
  const resized = { ...moved, width: moved.width + 0.1, height: moved.height + 0.1 };
  expect(await boxesOf(editor)).toEqual([TWO[0], resized].map(near));

  await editor.clickAt(...middleOf(TWO[0], stage));
  await pressButton(editor, 'Delete box');
  expect(await boxesOf(editor)).toEqual([near(resized)]);
  for (let step = 0; step < 4; step++) await pressButton(editor, 'Undo');
  expect(await boxesOf(editor)).toEqual(TWO.map(near));
  await pressButton(editor, 'Redo');
  expect(await boxesOf(editor)).toEqual([TWO[0], moved].map(near));
});

test('a box is drawn where the finger is after a pinch, which itself draws none', async ({
  editor,
  engine,
}) => {
  test.skip(engine !== 'chromium', 'This WebKit has no touch');
  const { width } = await startDrawing(editor);
  const fingers = await fingersOn(editor.browser.page);
  await fingers.drag(
    [
      [40, 400],
      [40, 400],
    ],
    [
      [140, 400],
      [240, 400],
    ],
  );
  const zoomed = await stageOf(editor);
  expect(zoomed.width).toBeCloseTo(2 * width, 0);
  await fingers.drag(cornersOf(LABELS[2], zoomed));
  expect(await boxesOf(editor)).toEqual([near(LABELS[2])]);
  expect(await stageOf(editor)).toEqual(zoomed);
});

test('keys and sliders add, move, resize and delete a box', async ({ editor }) => {
  await editor.show(`<p>${diagramHtml([])}</p>`);
  await editor.press('Control+Shift+1');
  const stage = await stageOf(editor);
  await editor.press('Tab', 'Tab', 'Tab', 'Enter');
  expect(await editor.evaluate(() => document.activeElement.ariaLabel)).toBe('Box 1');
  const [added] = await boxesOf(editor);
  await editor.press('ArrowRight', 'ArrowRight', 'Shift+ArrowDown');
  const [left, height] = [added.left + 8 / stage.width, added.height + 4 / stage.height];
  expect(await boxesOf(editor)).toEqual([near({ ...added, left, height })]);

  await editor.press('Tab', 'Home');
  expect(await boxesOf(editor)).toEqual([near({ ...added, left: 0, height })]);
  await editor.press('Control+z');
  expect(await boxesOf(editor)).toEqual([added]);
  await editor.press('Delete');
  expect(await editor.body()).toBe(`<p>${diagramHtml([])}</p>`);
});

test('after a tap on the picture, Hide and Done, typing goes on behind it', async ({ editor }) => {
  await editor.show(`<p>${diagramHtml([])}</p>`);
  await editor.click('.picture');
  await editor.click('.full-screen .quiet');
  await editor.drag(...cornersOf(LABELS[0], await stageOf(editor)));
  await editor.click('.full-screen .primary');
  await editor.type('Cell');
  expect(await editor.body()).toMatch(/^<p><img [^>]*data-boxes[^>]*>Cell<\/p>$/);
});

test('Hide means the picture on the empty line below it, and offers it in a cell', async ({
  editor,
}) => {
  const choices = async () => (await editor.cursor()).hideChoices.map(({ scope }) => scope);
  await editor.show(`<p>${diagramHtml([])}</p>`);
  await editor.press('End', 'Enter');
  expect(await choices()).toEqual(['picture']);
  await editor.type('word');
  expect(await choices()).toEqual(['here']);
  await editor.show(tableOf([['Kind'], [`A ${diagramHtml([])}`]]));
  await editor.select('A ', 'end');
  expect(await choices()).toEqual(expect.arrayContaining(['picture', 'cell', 'column']));
});

test('a picture that is cut keeps its cards, and a copy has new ones', async ({ editor }) => {
  await editor.show(`<p>${diagramHtml(TWO)}</p>`);
  await editor.press('Control+a', 'Control+x', 'Control+v');
  expect(await boxesOf(editor)).toEqual(TWO.map(near));
  await editor.press('Control+v');
  const [moved, copy] = boxesIn(await editor.body());
  expect(moved).toEqual(TWO.map(near));
  expect(copy).toEqual(LABELS.slice(0, 2).map(near));
  expect(new Set([...moved, ...copy].map(({ part }) => part)).size).toBe(4);
});
