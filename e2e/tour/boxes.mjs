import { expect } from '@playwright/test';
import { addDiagram, cornersOf, fullScreenStage, LABELS } from '../diagram.mjs';
import { fingersOn } from '../fingers.mjs';

/** A picture full screen: drawing boxes, in the view, and on both sides of a card. */
export async function boxes(app, stop) {
  const button = name => app.frame.getByRole('button', { name, exact: true });
  const fingers = await fingersOn(app.page);
  async function openPicture() {
    await app.article.getByRole('button').click();
    await fullScreenStage(app);
  }

  await app.open('/new');
  await addDiagram(app, 'The cell');
  await app.press('Hide');
  const stage = await fullScreenStage(app);
  await stop('boxes-none', app.frame.getByText('Drag over each label'));
  for (const label of LABELS) await fingers.drag(cornersOf(label, stage));
  await button('Box 7').focus();
  await stop('boxes-drawn', app.frame.getByText('10 cards'));
  await button('Done').click();
  await stop('boxes-editor', app.body.locator('.box'));
  await app.save();

  await app.openNotion('The cell');
  await stop('boxes-view', app.article.locator('[data-state=here]'));
  await openPicture();
  await stop('boxes-view-full-screen', button('Close'));
  await button('Close').click();

  await app.press('Quiz these');
  await expect(app.button('Show answer')).toBeEnabled();
  await stop('boxes-front', app.article.locator('[data-state=here] .asked'));
  await openPicture();
  await stop('boxes-front-full-screen', button('Show answer'));
  await button('Show answer').click();
  await stop('boxes-back-full-screen', button('Uncover all'));
  await button('Close').click();
  await expect(app.button('Knew it')).toBeEnabled();
  await stop('boxes-back', app.article.locator('.marked'));
}
