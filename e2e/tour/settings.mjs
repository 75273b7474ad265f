import { expect } from '@playwright/test';
import { chooseFiles, NOTES, PACKAGE } from '../sources.mjs';

const ROWS = 'Spanish,English\nel perro,the dog\nel gato,the cat\n,the bird\nla vaca,the cow';

export async function importing(app, stop) {
  await app.open('/import');
  await stop('import', app.button('Choose file'));
  await app.field('Rows').fill(ROWS);
  await app.press('Preview');
  await stop('import-review', app.article);
  await app.press(/^Title/);
  await stop('import-choice', app.page.getByRole('dialog'));
  await app.press('Cancel', /^Body/);
  await stop('import-columns', app.page.getByRole('dialog'));
  await app.press('Done', /^Separator/);
  await stop('import-separators', app.field('Between rows'));
  await app.press('Cancel', /^Import \d notions/);
  await expect(app.button('Done')).toBeEnabled();
  await stop('import-done', app.text(/^Imported/));
  await app.open('/import');
  await stop('import-last', app.button('Undo this import'));
  await app.press('Undo this import');
  await stop('import-undo', app.button('Undo'));
  await app.press('Cancel');

  await chooseFiles(app, NOTES);
  await stop('import-notes', app.article.locator('.picture > img'));
  await app.press('Back');
  await chooseFiles(app, PACKAGE);
  await stop('import-package', app.article.locator('.picture > img'));
  await app.press(/^Import \d notions/);
  await stop('import-history', app.text(/^Their history/));
  await app.open('/import');
  await chooseFiles(app, PACKAGE);
  await stop('import-nothing-new', app.text(/^Nothing new/));
}

export async function settings(app, stop) {
  await app.open('/settings');
  await stop('settings', app.button('Sign in'));
  await app.page.getByRole('switch', { name: 'Daily reminder' }).click();
  await stop('settings-reminder', app.text('Notifications are off'));
  await app.pickFile(Buffer.from('Not a backup'));
  await expect(app.page.getByRole('dialog')).toBeHidden();
  await app.button('Delete my data').scrollIntoViewIfNeeded();
  await stop('settings-refusal', app.text(/^Nothing was restored/));
  await app.press('Delete my data');
  await stop('erase', app.button('Delete everything'));
}
