import { expect } from '@playwright/test';
import { journal } from './journal.mjs';

export async function writing(app, stop) {
  await app.seed(journal);
  await app.rows.filter({ hasText: 'Photosynthesis' }).click();
  await app.press('Edit');
  await app.body.getByText('Stroma').click();
  await stop('editor', app.button('Add row'));
  await app.press('Hide');
  await stop('hide-offer', app.button('Whole column'));
  await app.press('Whole column');
  await stop('editor-hidden', app.text('2 cards'));
  await app.frame.locator('.formula').click();
  await stop('formula', app.field('LaTeX'));
  await app.press('Cancel');
  await app.frame.getByText('light', { exact: true }).click();
  await app.press('Table');
  await stop('table-size', app.button('Insert table'));
  await app.press('Cancel', 'Back');
  await stop('discard', app.button('Discard'));
  await app.press('Discard', 'Back', 'Add notion');

  await app.field('Title').fill('Entropy');
  await app.press('Save and add another');
  await stop('editor-next', app.text('Write the next one.'));
  await app.field('Title').fill('Enthalpy');
  await app.body.click();
  await app.paste({ html: '<p>Heat at constant pressure.</p><img alt="A graph">' });
  await stop('paste-notice', app.alert);
  // Long enough for the draft to be kept.
  await app.page.waitForTimeout(1000);
  app.page.on('dialog', dialog => dialog.accept());
  await app.open('/');
  await stop('calendar-draft', app.text('Draft: Enthalpy'));
  await app.text('Draft: Enthalpy').click();
  await expect(app.body).toBeVisible();
  await stop('editor-draft', app.text('Your unsaved draft is back.'));
}
