import { png } from '../../test/files.mjs';
import { drawnSizes, hashOf, picture, requestsDuring, supply } from './files.mjs';
import { expect, test } from './test.mjs';

const [WIDE, SMALL] = [png(800, 400), png(40, 30)];
const READ = { editable: false };

const needed = async editor => (await editor.messages('needFile')).map(({ file }) => file);

const rectangles = editor =>
  editor.evaluate(() =>
    Array.from(document.querySelectorAll('.picture, p'), element => {
      const { top, width, height } = element.getBoundingClientRect();
      return [top, width, height].map(Math.round);
    }),
  );

const addressShown = editor => editor.evaluate(() => document.querySelector('.picture > img').src);

const isAlive = (editor, address) =>
  editor.evaluate(
    src =>
      new Promise(resolve => {
        const [onload, onerror] = [() => resolve(true), () => resolve(false)];
        Object.assign(new Image(), { onload, onerror, src: `${src}#again` });
      }),
    address,
  );

test('a picture fits the width, and nothing moves while it is missing or when it comes', async ({
  editor,
}) => {
  await editor.show(`<p>${picture(WIDE, 800, 400)}</p><p>Below</p>`, READ);
  const before = await rectangles(editor);
  expect(before[1].slice(1)).toEqual([350, 175]);
  expect(await needed(editor)).toEqual([hashOf(WIDE)]);

  await editor.send({ type: 'file', file: hashOf(WIDE), base64: null });
  expect(await editor.texts('.picture')).toEqual(['This picture is not on this device yet.']);
  expect(await rectangles(editor)).toEqual(before);

  await supply(editor, WIDE);
  expect(await drawnSizes(editor)).toEqual([[800, 400]]);
  expect(await editor.texts('.picture')).toEqual(['']);
  expect(await rectangles(editor)).toEqual(before);
});

test('a small picture keeps its size under the word that it is missing', async ({ editor }) => {
  await editor.show(`<p>${picture(SMALL, 40, 30)}</p>`, READ);
  await editor.send({ type: 'file', file: hashOf(SMALL), base64: null });
  expect((await rectangles(editor))[1].slice(1)).toEqual([40, 30]);
});

test('a file that is no picture, or one of too many pixels, says so in its place', async ({
  editor,
}) => {
  const files = [Buffer.from('text'), png(1, 1, undefined, [20_000, 20_000]), WIDE.subarray(0, 34)];
  await editor.show(`<p>${files.map(file => picture(file, 300, 100)).join('')}</p>`, READ);
  await supply(editor, ...files);
  await expect
    .poll(() => editor.texts('.picture'))
    .toEqual(files.map(() => 'This device cannot show this picture.'));
});

test('a file is asked for once, kept while it is shown or ahead, and then let go', async ({
  editor,
}) => {
  const small = picture(SMALL, 40, 30);
  await editor.show('<p>First</p>', { ...READ, ahead: [hashOf(SMALL)] });
  expect(await needed(editor)).toEqual([hashOf(SMALL)]);
  await supply(editor, SMALL);

  await editor.show(`<p>${small}</p>`, READ);
  const address = await addressShown(editor);
  await editor.show(`<h1>Back</h1><p>${small}${small}</p>`, READ);
  expect([await needed(editor), await addressShown(editor)]).toEqual([[], address]);
  expect(await isAlive(editor, address)).toBe(true);

  await editor.show('', READ);
  expect(await isAlive(editor, `${address}#gone`)).toBe(false);
});

test('an SVG is drawn, and its script and its web addresses do nothing', async ({ editor }) => {
  const requests = await requestsDuring(async origin => {
    const svg = Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="60" height="20"
      onload="fetch('${origin}/onload')">
    <style>@import url(${origin}/style);</style>
    <script>top.phone.errors.push('ran'); fetch('${origin}/script')</script>
    <image href="${origin}/image" width="9" height="9"/><rect width="60" height="20"/></svg>`);
    await editor.show(`<p>${picture(svg, 60, 20)}<img src="${origin}/plain"></p>`, READ);
    await supply(editor, svg);
    expect(await drawnSizes(editor)).toEqual([[60, 20]]);
    await editor.evaluate(() => document.querySelector('.picture > img').decode());
  });
  expect(requests).toEqual([]);
});

test('typing beside a picture keeps all that it has', async ({ editor }) => {
  const more = ' alt="A &quot;cell&quot;" data-boxes="aaaaaaaa:0,0,0.5,0.5"';
  await editor.show(`<p>a${picture(SMALL, 40, 30, more)}</p>`);
  await editor.type('b');
  expect(await editor.body()).toBe(`<p>ba${picture(SMALL, 40, 30, more)}</p>`);
  expect(await editor.evaluate(() => document.querySelector('.picture > img').alt)).toBe(
    'A "cell"',
  );
});
