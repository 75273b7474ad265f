import { cornersOf, diagramHtml, LABELS, partOfLabel } from '../diagram.mjs';
import { fingersOn } from '../fingers.mjs';
import {
  isOpen,
  labelsSeen,
  loadDiagram,
  pressButton,
  rectangleOf,
  stageOf,
} from './fullScreen.mjs';
import { showSide } from './sides.mjs';
import { expect, test } from './test.mjs';

test.use({ takesScreenshots: true });

const notion = { bodyHtml: `<p>${diagramHtml(LABELS, ' alt="Nucleus"')}</p>` };

async function open(editor) {
  await editor.click('.tiptap .picture');
  return stageOf(editor);
}

async function expectOnlyLabel(editor, label, selector) {
  const [[left, top], [right, bottom]] = cornersOf(label, await rectangleOf(editor, selector));
  const [first, last] = await labelsSeen(editor);
  expect([first[0] > left, first[1] > top, last[0] < right, last[1] < bottom]).not.toContain(false);
}

test('a front shows no label: not in the dark, not zoomed, and not on a copy without boxes', async ({
  editor,
}) => {
  await editor.evaluate(() => {
    window.bare = 0;
    new MutationObserver(() => {
      for (const image of document.images)
        if (image.parentElement.querySelectorAll('.covers > .box').length < 10) window.bare++;
    }).observe(document.body, { subtree: true, childList: true, attributes: true });
  });
  const twice = { bodyHtml: `${notion.bodyHtml}<p>${diagramHtml([], ' alt="Nucleus"')}</p>` };
  await showSide(editor, twice, partOfLabel(1), 'front');
  await loadDiagram(editor);
  expect(await labelsSeen(editor)).toBeNull();

  await editor.send({ type: 'look', scheme: 'dark', ground: 'surface', textScale: 1 });
  await editor.click('p:last-child > .picture');
  await stageOf(editor);
  expect(await labelsSeen(editor)).toBeNull();
  await editor.press('+', '+', '+', ...Array(9).fill('ArrowLeft'));
  expect((await stageOf(editor)).x).toBeGreaterThan(0);
  expect(await labelsSeen(editor)).toBeNull();
  expect(await editor.evaluate(() => window.bare)).toBe(0);
  expect(await editor.evaluate(() => document.querySelectorAll('[alt*=Nucleus]').length)).toBe(0);
});

test('boxes stay opaque in forced colours', async ({ editor, engine }) => {
  test.skip(engine !== 'chromium', 'WebKit has no forced colours');
  await editor.browser.page.emulateMedia({ forcedColors: 'active' });
  await showSide(editor, notion, partOfLabel(1), 'front');
  await loadDiagram(editor);
  const seen = await labelsSeen(editor);
  await editor.browser.page.emulateMedia({ forcedColors: 'none' });
  expect(seen).toBeNull();
});

test('a back shows its own label, also where another box overlaps it', async ({ editor }) => {
  const overlapped = [...LABELS, { ...LABELS[1], part: 'overlaps', height: 0.2 }];
  await showSide(editor, { bodyHtml: diagramHtml(overlapped) }, partOfLabel(1), 'back');
  await loadDiagram(editor);
  await expectOnlyLabel(editor, LABELS[1], '.picture');
});

test('on a card, no tap, drag or key in the picture reaches the quiz, but Show answer does', async ({
  editor,
}) => {
  await showSide(editor, notion, partOfLabel(2), 'front');
  await loadDiagram(editor);
  await open(editor);
  await pressButton(editor, 'Zoom in');
  await editor.drag([100, 400], [350, 400]);
  await editor.clickAt(200, 200);
  await editor.press('Space', '1', 'u');
  expect([...(await editor.messages('tap')), ...(await editor.messages('key'))]).toEqual([]);

  const zoomed = await stageOf(editor);
  await editor.click('.full-screen .primary');
  expect(await editor.messages('showAnswer')).toHaveLength(1);
  await showSide(editor, notion, partOfLabel(2), 'back');
  expect(await stageOf(editor)).toEqual(zoomed);
  await expectOnlyLabel(editor, LABELS[2], '.stage');

  await editor.click('.full-screen .quiet');
  const [first, last] = await labelsSeen(editor);
  expect(last[1] - first[1]).toBeGreaterThan(zoomed.height / 2);
  await showSide(editor, notion, partOfLabel(3), 'front');
  expect(await labelsSeen(editor)).toBeNull();

  await editor.press('Escape');
  expect([await isOpen(editor), await editor.messages('key')]).toEqual([false, []]);
  await editor.press('Space');
  expect(await editor.messages('key')).toHaveLength(1);
});

test('keys and a double click zoom, and the picture cannot be lost from view', async ({
  editor,
}) => {
  await editor.show(notion.bodyHtml, { editable: false });
  await editor.evaluate(() => document.querySelector('.picture').focus());
  await editor.press('Enter');
  const whole = await stageOf(editor);
  expect([whole.x, whole.width]).toEqual([16, 358]);

  await editor.clickAt(100, 400, 2);
  const zoomed = await stageOf(editor);
  expect([zoomed.x, zoomed.width]).toEqual([390 / 2 - 3 * (100 - 16), 3 * 358]);
  await editor.drag([10, 400], [380, 400]);
  expect((await stageOf(editor)).x).toBe(3 * 16);
  await editor.press('0');
  expect(await stageOf(editor)).toEqual(whole);

  await editor.send({ type: 'leaveFullScreen' });
  expect(await isOpen(editor)).toBe(false);
  expect(await editor.evaluate(() => document.activeElement.className)).toContain('picture');
});

test('the zoom buttons keep the asked box in view', async ({ editor }) => {
  await showSide(editor, notion, partOfLabel(9), 'front');
  await open(editor);
  for (let step = 0; step < 3; step++) await pressButton(editor, 'Zoom in');
  const { left, right, width } = await rectangleOf(editor, '.stage .asked');
  expect([left > 0, right < 390, width > 200]).toEqual([true, true, true]);
});

test('a pinch and the wheel zoom', async ({ editor, engine }) => {
  test.skip(engine !== 'chromium', 'This WebKit has no touch');
  const { page } = editor.browser;
  await editor.show(notion.bodyHtml, { editable: false });
  const { width } = await open(editor);
  const fingers = await fingersOn(page);
  await fingers.drag(
    [
      [150, 400],
      [100, 400],
    ],
    [
      [250, 400],
      [300, 400],
    ],
  );
  expect((await stageOf(editor)).width).toBeCloseTo(2 * width, 0);
  await page.mouse.wheel(0, 2000);
  await expect.poll(async () => (await stageOf(editor)).width).toBe(width);
});

test('another body closes it', async ({ editor }) => {
  await editor.show(notion.bodyHtml, { editable: false });
  await open(editor);
  await editor.show('<p>Next</p>', { editable: false });
  expect(await editor.messages('fullScreen')).toEqual([{ type: 'fullScreen', isOpen: false }]);
  expect(await editor.texts('dialog')).toEqual([]);
});
