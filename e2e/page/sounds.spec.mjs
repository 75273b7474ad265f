import { wav } from '../../test/files.mjs';
import { hashOf, sound, supply } from './files.mjs';
import { expect, test } from './test.mjs';

const [FIRST, SECOND, LONG] = [wav(0.05), wav(0.06), wav(120)];
const CARD = { editable: false, card: { isShort: false, isBack: false } };

const labels = editor =>
  editor.evaluate(() => Array.from(document.querySelectorAll('.sound'), each => each.ariaLabel));

/** Notes each sound that is started, by its length in seconds. */
const listen = editor =>
  editor.evaluate(() => {
    const { play } = HTMLMediaElement.prototype;
    window.heard = [];
    HTMLMediaElement.prototype.play = function () {
      window.audio = this;
      this.onplaying = () => window.heard.push(Math.round(this.duration * 100) / 100);
      return play.call(this);
    };
  });

const heard = editor => editor.evaluate(() => window.heard);

test.beforeEach(({ editor }) => listen(editor));

test('sounds play in order, past one that is missing and one that cannot be played', async ({
  editor,
}) => {
  const [missing, broken] = [wav(1), Buffer.from('ID3 and nothing more')];
  const files = [FIRST, missing, broken, SECOND];
  await editor.show(`<p>Word ${files.map(sound).join('')}</p>`, CARD);
  await editor.clickAt(300, 600);
  await editor.send({ type: 'play', files: files.map(hashOf) });
  await editor.send({ type: 'file', file: hashOf(missing), base64: null });
  await supply(editor, SECOND, broken, FIRST);

  await expect.poll(() => heard(editor)).toEqual([0.05, 0.06]);
  await expect
    .poll(() => labels(editor))
    .toEqual([
      'Play sound',
      'Sound not on this device yet',
      'This device cannot play this sound',
      'Play sound',
    ]);
});

test('its button plays and stops a sound, also by key, and does not turn the card', async ({
  editor,
}) => {
  await editor.show(`<p>${sound(LONG)}</p>`, CARD);
  await supply(editor, LONG);
  await editor.click('.sound');
  await expect.poll(() => heard(editor)).toEqual([120]);
  expect(await labels(editor)).toEqual(['Stop sound']);

  await editor.evaluate(() => document.querySelector('.sound').focus());
  await editor.press('Space');
  expect(await labels(editor)).toEqual(['Play sound']);
  expect(await editor.evaluate(() => window.audio.paused)).toBe(true);
  expect([await editor.messages('tap'), await editor.messages('key')]).toEqual([[], []]);
});

test('a sound stops when the page shows something else', async ({ editor }) => {
  await editor.show(`<p>${sound(LONG)}</p>`, CARD);
  await supply(editor, LONG);
  await editor.click('.sound');
  await expect.poll(() => heard(editor)).toEqual([120]);
  await editor.show('', { editable: false });
  expect(await editor.evaluate(() => window.audio.paused)).toBe(true);
});
