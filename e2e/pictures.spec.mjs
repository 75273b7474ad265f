import { picture, png, sound, wav } from '../test/files.mjs';
import { notion } from '../test/records.mjs';
import { choosePictures, seedWithFiles } from './pictures.mjs';
import { expect, test } from './test.mjs';

const [HEART, LUNG] = [png(600, 300), png(300, 200, () => [0, 0, 255, 255])];

const widthsShown = app =>
  app.frame
    .locator('.tiptap .picture > img')
    .evaluateAll(all => all.map(each => each.naturalWidth));

test('chosen and pasted pictures are saved, described, found and asked', async ({ app }) => {
  const texts = Array.from({ length: 20 }, (_, at) => [`${at}.png`, Buffer.from('Some text')]);
  await app.startNotion('Organs');
  await choosePictures(app, ['heart.png', HEART], ...texts);
  // Their long message leaves the body in view.
  await expect(app.alert).toHaveText(/“19.png” was not added. It is not a picture/);
  await app.page.keyboard.type('Below');
  await app.paste({ html: `<img src="data:image/png;base64,${LUNG.toString('base64')}">` });
  await expect.poll(() => widthsShown(app)).toEqual([600, 300]);

  await app.frame.locator('.picture').first().click();
  await app.frame.getByRole('button', { name: 'Close' }).click();
  await app.press('Description');
  await app.field('Description').fill('Left ventricle');
  await app.page.keyboard.press('Enter');
  await expect(app.body).toBeFocused();
  await app.save();

  await app.open('/notions');
  await app.field('Search').fill('ventricle');
  await app.rows.filter({ hasText: 'Left ventricle · Below' }).click();
  await expect(app.frame.getByAltText('Left ventricle')).toBeVisible();
  await expect.poll(() => widthsShown(app)).toEqual([600, 300]);

  await app.open('/');
  await app.press(/^Review/, 'Show answer');
  await expect.poll(() => widthsShown(app)).toEqual([600, 300]);
});

test('a card plays its sound by itself, and one that lacks its picture is skipped', async ({
  app,
}) => {
  const long = wav(120);
  const notions = [sound(long), picture(HEART, 600, 300)].map((html, at) =>
    notion(`Card ${at}`, {
      ...{ bodyHtml: `<p>${html}</p>`, bodyFormat: 3 },
      localDate: `2027-03-0${at + 1}`,
    }),
  );
  await seedWithFiles(app, { notions }, [long]);
  await app.press(/^Review/, 'Show answer');
  await expect(app.frame.getByRole('button', { name: 'Stop sound' })).toBeVisible();
  await app.press('Mute');
  await expect(app.frame.getByRole('button', { name: 'Play sound' })).toBeVisible();

  await app.press('Knew it', 'Show answer');
  await expect(app.article).toHaveText('This picture is not on this device yet.');
  await app.press('Skip');
  await expect(app.text('1 of 1')).toBeVisible();
  await expect(app.text(/still due/)).toBeVisible();
});
