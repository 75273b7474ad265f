import { newEmail } from '../test/server.mjs';
import { addDiagram, cornersOf, fullScreenStage, LABELS, labelsInPage } from './diagram.mjs';
import { fingersOn } from './fingers.mjs';
import { expect, test } from './test.mjs';

const inPicture = (app, name) => app.frame.getByRole('button', { name, exact: true });
const dialogOf = app => app.frame.getByRole('dialog');

/** Gives the function that ends the filming, and counts the frames that show a label. */
async function film({ page }) {
  const session = await page.context().newCDPSession(page);
  const frames = [];
  session.on('Page.screencastFrame', ({ data, sessionId }) => {
    frames.push(data);
    // The last one can come after the filming has ended.
    session.send('Page.screencastFrameAck', { sessionId }).catch(() => undefined);
  });
  await session.send('Page.startScreencast', { format: 'png' });
  return async () => {
    frames.push((await page.screenshot()).toString('base64'));
    await session.send('Page.stopScreencast');
    let withLabels = 0;
    for (const frame of new Set(frames))
      if ((await page.evaluate(labelsInPage, frame)).labels) withLabels++;
    return { frames: frames.length, withLabels };
  };
}

const leftAndTop = box => box.evaluate(({ style }) => [style.left, style.top].map(parseFloat));

/** The place of the asked box among the labels. */
async function askedLabel(app) {
  const [left, top] = await leftAndTop(app.article.locator('.asked'));
  return LABELS.findIndex(label => Math.hypot(label.left * 100 - left, label.top * 100 - top) < 1);
}

const FORGOTTEN = 2;

async function expectHistories(app) {
  await app.openNotion('The cell');
  await expect(app.article.locator('[data-state=here] .box')).toHaveCount(10);
  const [left] = await leftAndTop(app.article.locator('.box').nth(FORGOTTEN));
  expect(left).toBeCloseTo(LABELS[FORGOTTEN].left * 100 + 10, 0);
  await app.press(/^Estimated/);
  await expect(app.page.getByRole('dialog').getByRole('switch')).toHaveCount(10);
  await expect(app.page.getByRole('dialog')).toHaveText(
    new RegExp(
      LABELS.map((_, at) => `Box ${at + 1}\\s*${at === FORGOTTEN ? 'Fading' : 'Solid'}`).join('.*'),
      's',
    ),
  );
  await app.press('Done');
}

test('ten drags and three taps make ten cards, which keep their histories everywhere', async ({
  newDevice,
}) => {
  test.slow();
  const email = newEmail();
  const app = await newDevice();
  const fingers = await fingersOn(app.page);
  async function tap(button) {
    await expect(button).toBeEnabled();
    await fingers.tap(await app.centerOf(button));
  }
  await app.goTo('/');
  await app.signIn(email, { isNew: true });
  await app.press('Add notion');
  await addDiagram(app, 'The cell');

  await tap(app.button('Hide'));
  const stage = await fullScreenStage(app);
  for (const label of LABELS) await fingers.drag(cornersOf(label, stage));
  await tap(inPicture(app, 'Done'));
  await expect(app.page.locator('iframe:popover-open')).toHaveCount(0);
  await tap(app.button('Save'));
  await expect(app.button(/^Review.*10/)).toBeVisible();

  const endFilm = await film(app);
  await app.press(/^Review/);
  await tap(app.article.locator('[data-state=here]'));
  await fullScreenStage(app);
  await fingers.drag(
    [
      [30, 400],
      [30, 400],
    ],
    [
      [100, 400],
      [300, 400],
    ],
  );
  await fingers.drag([
    [300, 400],
    [20, 400],
  ]);
  await tap(inPicture(app, 'Close'));
  await expect(dialogOf(app)).toBeHidden();
  await expect(app.button('Show answer')).toBeEnabled();
  const { frames, withLabels } = await endFilm();
  expect([frames > 1, withLabels]).toEqual([true, 0]);

  const asked = [];
  for (const at of LABELS.keys()) {
    await expect(app.text(`Card ${at + 1} of 10`)).toBeVisible();
    asked.push(await askedLabel(app));
    await app.page.keyboard.press('Space');
    await expect(app.article.locator('.marked')).toBeVisible();
    if (at === 0) expect((await (await film(app))()).withLabels).toBeGreaterThan(0);
    await app.page.keyboard.press(asked[at] === FORGOTTEN ? '1' : '2');
  }
  expect(asked.sort()).toEqual([...LABELS.keys()]);
  await expect(app.button('Done')).toBeEnabled();

  await app.openNotion('The cell');
  await app.press('Edit');
  await tap(app.body.locator('.picture'));
  await fullScreenStage(app);
  await tap(inPicture(app, 'Hide'));
  await expect(app.frame.getByText('10 cards')).toBeVisible();
  const { width } = await fullScreenStage(app);
  const [x, y] = await app.centerOf(inPicture(app, `Box ${FORGOTTEN + 1}`));
  await fingers.drag([
    [x, y],
    [x + width / 10, y],
  ]);
  await tap(inPicture(app, 'Done'));
  await app.save();
  await expectHistories(app);

  await app.open('/settings');
  await expect(app.syncStatus).toHaveText(/^Synced/);
  const download = app.page.waitForEvent('download');
  await app.press('Back up');

  const second = await newDevice();
  await second.goTo('/');
  await second.signIn(email);
  await second.tab('Settings');
  await expect(second.syncStatus).toHaveText(/^Synced/);
  await expectHistories(second);

  const third = await newDevice();
  await third.open('/settings');
  await third.pickFile(await (await download).path());
  await expect(third.text(/^Restored/)).toBeVisible();
  await expectHistories(third);
});

test('Back closes only the picture, and Save while it is open keeps what is drawn', async ({
  app,
  page,
}) => {
  await app.open('/');
  await app.press('Add notion');
  await addDiagram(app, 'The cell');
  await app.press('Hide');
  const fingers = await fingersOn(page);
  await fingers.drag(cornersOf(LABELS[0], await fullScreenStage(app)));
  await page.evaluate(() => history.back());
  await expect(dialogOf(app)).toBeHidden();
  await expect(page).toHaveURL(/\/new/);
  await expect(app.body.locator('.box')).toHaveCount(1);

  await app.press('Hide');
  await fingers.drag(cornersOf(LABELS[1], await fullScreenStage(app)));
  await expect(app.text('2 cards')).toBeVisible();
  await page.keyboard.press('Control+Enter');
  await expect(app.button(/^Review.*2/)).toBeEnabled();
});
