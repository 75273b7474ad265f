import { picture, png, sound, wav } from '../../test/files.mjs';
import { notion } from '../../test/records.mjs';
import { choosePictures, seedWithFiles } from '../pictures.mjs';

/** Dark rings on nothing. */
const RINGS = png(700, 400, (x, y) =>
  Math.hypot(x - 350, y - 200) % 60 < 4 ? [30, 30, 30, 255] : [0, 0, 0, 0],
);
const [SOUND, LOST] = [wav(0.1), png(2, 1)];

export async function pictures(app, stop) {
  const bodyHtml = `<p>Two waves ${sound(SOUND)}</p><p>${picture(LOST, 700, 300)}</p>`;
  await seedWithFiles(app, { notions: [notion('Interference', { bodyHtml, bodyFormat: 3 })] }, [
    SOUND,
  ]);
  await app.press(/^Review/, 'Show answer');
  await stop('card-lacks-picture', app.button('Skip'));

  await app.startNotion('Ripples');
  await choosePictures(app, ['rings.png', RINGS]);
  await stop('editor-picture', app.frame.locator('.picture'));
  await app.frame.locator('.picture').click();
  await app.frame.getByRole('button', { name: 'Close' }).click();
  await stop('picture-selected', app.button('Remove picture'));
  await app.press('Description');
  await stop('picture-description', app.field('Description'));
  await app.press('Cancel');
  await choosePictures(app, ['notes.pdf', Buffer.from('%PDF')]);
  await stop('picture-refused', app.alert);
}
