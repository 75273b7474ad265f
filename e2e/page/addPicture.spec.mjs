import { imageMeta } from 'image-meta';
import { PLACE, png, wav, withExif } from '../../test/files.mjs';
import { drawnSizes, hashOf, picture, requestsDuring, sound } from './files.mjs';
import { expect, test } from './test.mjs';
import { A, compose, hidden } from './writing.mjs';

const [RED, BLUE] = [png(40, 30), png(20, 10, () => [0, 0, 255, 255])];
const dataUrl = bytes => `data:image/png;base64,${bytes.toString('base64')}`;

const count = async (editor, type) => (await editor.messages(type)).length;

/** Answers the page's next wish to store a file, and gives its bytes. */
async function store(editor, answer) {
  const take = () =>
    editor.evaluate(() => {
      const wish = window.phone.messages.find(each => each.type === 'storeFile' && !each.isTaken);
      if (wish) wish.isTaken = true;
      return wish?.base64 ?? '';
    });
  let base64;
  await expect.poll(async () => (base64 = await take())).not.toBe('');
  const bytes = Buffer.from(base64, 'base64');
  await editor.send({ type: 'stored', ...(answer ?? { file: hashOf(bytes) }) });
  return bytes;
}

const choose = (editor, bytes, follows = false) =>
  editor.send({ type: 'addPicture', name: 'a.jpg', base64: bytes.toString('base64'), follows });

async function add(editor, bytes) {
  await choose(editor, bytes);
  return store(editor);
}

async function problems(editor) {
  await expect.poll(() => count(editor, 'added')).toBe(1);
  return (await editor.messages('added'))[0].problems;
}

const selectPicture = editor =>
  editor.evaluate(() => void document.querySelector('.tiptap').editor.commands.setNodeSelection(1));

/** The body, with `[W×H]` for each picture. */
const outline = async editor =>
  (await editor.body()).replace(
    /<img data-file="\w{64}" width="(\d+)" height="(\d+)">/g,
    '[$1×$2]',
  );

/** Blue, but for a red quarter at its top left. */
async function jpeg(editor, size) {
  const url = await editor.evaluate(([width, height]) => {
    const canvas = Object.assign(document.createElement('canvas'), { width, height });
    const context = canvas.getContext('2d');
    context.fillStyle = '#00f';
    context.fillRect(0, 0, width, height);
    context.fillStyle = '#f00';
    context.fillRect(0, 0, width / 2, height / 2);
    return canvas.toDataURL('image/jpeg');
  }, size);
  return Buffer.from(url.split(',')[1], 'base64');
}

/** The last picture's colours at places that are given in fractions of its size. */
async function colorsAt(editor, ...places) {
  await drawnSizes(editor);
  return editor.evaluate(wanted => {
    const image = [...document.querySelectorAll('.picture > img')].at(-1);
    const { naturalWidth: width, naturalHeight: height } = image;
    const context = new OffscreenCanvas(width, height).getContext('2d');
    context.drawImage(image, 0, 0);
    return wanted.map(([x, y]) => [...context.getImageData(x * width, y * height, 1, 1).data]);
  }, places);
}

function transfer({ event = 'paste', types = {}, files = [], at = [] }) {
  const data = new DataTransfer();
  for (const [type, text] of Object.entries(types)) data.setData(`text/${type}`, text);
  for (const [name, type, base64] of files) {
    const bytes = Uint8Array.from(atob(base64), letter => letter.charCodeAt(0));
    data.items.add(new File([bytes], name, { type }));
  }
  const [clientX, clientY] = at;
  const init = { bubbles: true, cancelable: true, clientX, clientY };
  document
    .querySelector('.tiptap')
    .dispatchEvent(
      event === 'paste'
        ? new ClipboardEvent(event, { ...init, clipboardData: data })
        : new DragEvent(event, { ...init, dataTransfer: data }),
    );
}

const asFile = (bytes, name = 'image.png', type = 'image/png') => [
  name,
  type,
  bytes.toString('base64'),
];

test('a photo is stored upright and smaller, without the place where it was taken', async ({
  editor,
}) => {
  const photo = withExif(await jpeg(editor, [3000, 1500]), 6);
  expect(photo.includes(PLACE)).toBe(true);
  const stored = await add(editor, photo);

  expect(imageMeta(stored)).toMatchObject({ type: 'jpg', width: 1024, height: 2048 });
  expect([stored.includes(PLACE), stored.includes('Exif')]).toEqual([false, false]);
  expect(await editor.body()).toBe(`<p>${picture(stored, 1024, 2048)}</p>`);
  const [left, right] = await colorsAt(editor, [0.25, 0.25], [0.75, 0.25]);
  expect([left[0] < 50, right[0] > 200]).toEqual([true, true]);
  expect([await problems(editor), await count(editor, 'needFile')]).toEqual([[], 0]);
});

test('a slide keeps every pixel, and a drawing its transparency', async ({ editor }) => {
  const [clear, black] = [
    [0, 0, 0, 0],
    [0, 0, 0, 255],
  ];
  const stored = await add(
    editor,
    png(8, 8, x => (x % 2 ? black : clear)),
  );
  expect(imageMeta(stored).type).toBe('png');
  expect(await colorsAt(editor, [0, 0], [1 / 8, 0], [2 / 8, 0])).toEqual([clear, black, clear]);
  const ground = () => getComputedStyle(document.querySelector('.picture > img')).backgroundColor;
  expect(await editor.evaluate(ground)).toBe('rgb(255, 255, 255)');
});

test('a photo that comes as a PNG becomes a JPEG, unless it is transparent', async ({ editor }) => {
  let seed = 1;
  const noise = () => (seed = (seed * 48_271) % 2_147_483_647) % 256;
  for (const [alpha, type] of [
    [255, 'jpg'],
    [128, 'png'],
  ]) {
    const photo = png(700, 700, (x, y) => [
      noise(),
      noise(),
      noise(),
      x + y === 1398 ? alpha : 255,
    ]);
    expect(imageMeta(await add(editor, photo)).type).toBe(type);
  }
});

test('an SVG is stored as its pixels', async ({ editor }) => {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 60 20">
    <script>top.phone.errors.push('ran')</script><rect x="30" width="30" height="20"/></svg>`;
  const stored = await add(editor, Buffer.from(svg));
  expect(imageMeta(stored)).toMatchObject({ type: 'png', width: 180, height: 60 });
  const colors = await colorsAt(editor, [0.45, 0.5], [0.55, 0.05], [0.95, 0.95]);
  expect(colors.map(color => color[3])).toEqual([0, 255, 255]);
});

test('an animation is stored as its first frame, with a message', async ({ editor }) => {
  const gif = (...frames) =>
    Buffer.from(`47494638396101000100800000ff00000000ff${frames.join('')}3b`, 'hex');
  const [red, blue] = ['44', '4c'].map(pixel => `2c0000000001000100000202${pixel}0100`);
  await add(editor, gif(blue));
  expect(await problems(editor)).toEqual([]);
  expect(await count(editor, 'notice')).toBe(0);

  await add(editor, gif(red, blue));
  await expect.poll(() => count(editor, 'added')).toBe(2);
  expect(await editor.messages('notice')).toMatchObject([
    { message: 'Only the first frame of an animation is kept.' },
  ]);
  expect(await colorsAt(editor, [0, 0])).toEqual([[255, 0, 0, 255]]);
});

test('a file that is no whole picture is refused with its cause, and nothing changes', async ({
  editor,
}) => {
  const photo = await jpeg(editor, [400, 300]);
  const garbled = Buffer.concat([RED.subarray(0, 41), Buffer.alloc(8, 7), RED.subarray(49)]);
  for (const [bytes, cause] of [
    [photo.subarray(0, -200), 'It is cut off or damaged.'],
    [Buffer.from('%PDF-1.7'), 'It is not a picture or a sound in a format that the app knows.'],
    [png(1, 1, undefined, [20_000, 20_000]), 'It has more than 100 megapixels.'],
    [garbled, 'It is cut off or damaged.'],
    [
      Buffer.from('<svg viewBox="0 0 9 9"><a'),
      'It is damaged, or this device cannot read it as SVG.',
    ],
    [wav(0.1), 'It is a sound, and sounds come only with an import.'],
  ]) {
    await editor.show('<p>Mine</p>');
    await editor.select('Mine');
    await choose(editor, bytes);
    expect(await problems(editor)).toEqual([`“a.jpg” was not added. ${cause}`]);
    expect([await editor.body(), await count(editor, 'storeFile')]).toEqual(['<p>Mine</p>', 0]);
  }
});

test('a picture enters the body only once it is stored', async ({ editor }) => {
  await choose(editor, RED);
  await store(editor, { problem: 'The disk is full.' });
  expect(await problems(editor)).toEqual(['“a.jpg” was not added. The disk is full.']);
  expect(await count(editor, 'content')).toBe(0);
});

const PLACES = {
  'at the end of a line': ['<p>ab</p>', 'end', '<p>ab</p><p>[40×30]</p><p>x</p>'],
  'at the start of a line': ['<p>ab</p>', 'start', '<p>[40×30]</p><p>xab</p>'],
  'over a selection': ['<p>ab cd</p>', undefined, '<p>ab</p><p>[40×30]</p><p>x cd</p>'],
  'in an item': [
    '<ul><li><p>ab</p></li></ul>',
    'end',
    '<ul><li><p>ab</p><p>[40×30]</p><p>x</p></li></ul>',
  ],
  'in code': [
    '<pre><code>ab</code></pre>',
    'end',
    '<pre><code>ab</code></pre><p>[40×30]</p><p>x</p>',
  ],
  'after a hidden part': [
    `<p>${hidden(A, 'ab')}</p>`,
    'end',
    `<p>${hidden(A, 'ab')}</p><p>[40×30]</p><p>x</p>`,
  ],
};

for (const [where, [html, edge, expected]] of Object.entries(PLACES)) {
  test(`after a picture ${where}, typing goes on below it`, async ({ editor }) => {
    await editor.show(html);
    await editor.select('ab', edge);
    await add(editor, RED);
    await editor.type('x');
    expect(await outline(editor)).toBe(expected);
  });
}

test('pictures go where they were asked for, ahead of what is typed meanwhile', async ({
  editor,
}) => {
  await editor.type('Cell');
  await choose(editor, RED);
  await editor.type('wa');
  await store(editor);
  await editor.type('l');
  await choose(editor, BLUE, true);
  await store(editor);
  await editor.type('l');
  expect(await outline(editor)).toBe('<p>Cell</p><p>[40×30]</p><p>[20×10]</p><p>wall</p>');
});

test('a picture outlasts a formula that was opened meanwhile', async ({ editor }) => {
  await choose(editor, RED);
  await editor.send({ type: 'openFormula' });
  await store(editor);
  await editor.send({ type: 'closeFormula', keep: false });
  expect(await outline(editor)).toBe('<p>[40×30]</p>');
});

test('a picture that is under way does not reach the next document', async ({ editor }) => {
  await choose(editor, RED);
  await expect.poll(() => count(editor, 'storeFile')).toBe(1);
  await editor.show('<p>Next</p>');
  await editor.send({ type: 'stored', file: hashOf(RED) });
  await add(editor, BLUE);
  expect(await outline(editor)).toBe('<p>[20×10]</p><p>Next</p>');
});

test('a picture is described, removed and brought back, each by a step of its own', async ({
  editor,
}) => {
  const stored = await add(editor, RED);
  await selectPicture(editor);
  expect((await editor.cursor()).description).toBe('');
  await editor.send({ type: 'describePicture', description: 'A <cell>' });
  await editor.type('x');
  const described = `<p>${picture(stored, 40, 30, ' alt="A &lt;cell&gt;"')}x</p>`;
  expect(await editor.body()).toBe(described);

  await selectPicture(editor);
  await editor.send({ type: 'removePicture' });
  expect(await editor.body()).toBe('<p>x</p>');
  await editor.send({ type: 'undo' });
  expect([await editor.body(), await drawnSizes(editor)]).toEqual([described, [[40, 30]]]);
});

test('a letter goes after a selected picture, and does not replace it', async ({
  editor,
  engine,
}) => {
  const html = picture(RED, 40, 30);
  const typings = [() => editor.type('x'), () => compose(editor, 'か', 'が')];
  for (const type of engine === 'chromium' ? typings : typings.slice(0, 1)) {
    await editor.show(`<p>${html}</p>`);
    await selectPicture(editor);
    await type();
    expect(await editor.body()).toMatch(new RegExp(`^<p>${html}.</p>$`));
  }
});

const BESIDE_A_FILE = {
  'by itself': {},
  'with its name': { plain: 'image.png' },
  'from a web page': { html: '<img src="a.png">' },
};

for (const [how, types] of Object.entries(BESIDE_A_FILE)) {
  test(`a picture that is pasted ${how} is stored`, async ({ editor }) => {
    await editor.evaluate(transfer, { types, files: [asFile(RED)] });
    await store(editor);
    expect([await outline(editor), await editor.notice()]).toEqual(['<p>[40×30]</p>', undefined]);
    expect([await count(editor, 'adding'), await problems(editor)]).toEqual([1, []]);
  });
}

test('text that comes with a picture of itself is pasted as text', async ({ editor }) => {
  await editor.evaluate(transfer, { types: { html: '<p>Cells</p>' }, files: [asFile(RED)] });
  expect([await editor.body(), await count(editor, 'adding')]).toEqual(['<p>Cells</p>', 0]);
});

test('dropped files go where they are dropped, and one that is no picture is named', async ({
  editor,
}) => {
  await editor.show('<p>One</p><p>Two</p>');
  const files = [asFile(RED), asFile(Buffer.from('%PDF'), 'b.pdf', 'image/png'), asFile(BLUE)];
  await editor.evaluate(transfer, { event: 'drop', files, at: [300, 62] });
  await store(editor);
  await store(editor);
  expect(await outline(editor)).toBe('<p>One</p><p>Two</p><p>[40×30]</p><p>[20×10]</p>');
  expect(await editor.notice()).toMatch(/^“b.pdf” was not added. It is not a picture/);
});

test('pasted text keeps the pictures that it holds', async ({ editor }) => {
  const [whole, cut] = [RED, RED.subarray(0, 50)].map(bytes => `<img src="${dataUrl(bytes)}">`);
  await editor.paste({ html: `<p>See ${whole} here</p><p>${whole}</p><p>And${cut}</p>` });
  await store(editor);
  expect(await problems(editor)).toEqual(['It is cut off or damaged.']);
  expect(await outline(editor)).toBe('<p>See [40×30] here</p><p>[40×30]</p><p>And</p>');
  expect(await editor.notice()).toBe('A picture was not added. It is cut off or damaged.');
});

test('a pasted picture that is only a web address becomes a link, and is not fetched', async ({
  editor,
}) => {
  const requests = await requestsDuring(async origin => {
    await editor.paste({ html: `<p>See<img src="${origin}/a.png" alt="a cell" width="300"></p>` });
    expect(await editor.body()).toBe(`<p>See <a href="${origin}/a.png">a cell</a></p>`);
    expect(await editor.notice()).toMatch(/never fetched, and became links/);
  });
  expect(requests).toEqual([]);
});

test('a picture and a sound are copied within a notion and to another', async ({ editor }) => {
  const html = `<p>${picture(RED, 40, 30, ' alt="A cell"')}${sound(BLUE)}</p>`;
  await editor.show(html);
  await editor.press('Control+a', 'Control+x', 'Control+v');
  expect(await editor.body()).toBe(html);
  expect(await editor.messages('copied')).toEqual([
    { type: 'copied', files: [RED, BLUE].map(hashOf) },
  ]);

  await editor.open();
  await editor.press('Control+v');
  expect([await editor.body(), await editor.notice()]).toEqual([html, undefined]);
  expect(await count(editor, 'needFile')).toBe(2);

  await selectPicture(editor);
  await editor.press('Control+c');
  await editor.open();
  await editor.press('Control+v');
  expect(await editor.body()).toBe(`<p>${picture(RED, 40, 30, ' alt="A cell"')}</p>`);
});
