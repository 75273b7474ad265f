import { expect } from '@playwright/test';
import { category, notion, tableOf } from '../../test/records.mjs';
import { addVoices } from '../voices.mjs';

const LINE = '<hr data-type="answer-line">';
const hidden = text => `<span data-hidden="aaaaaaaa">${text}</span>`;

const TABLE = tableOf([
  ['Planet', 'Mass', 'Diameter', 'Atmosphere', 'Largest moon'],
  ...['Mercury', 'Venus', 'Earth', 'Mars', 'Jupiter'].map(name => [name, '…', '…', '…', '…']),
  ['Saturn', '95 Earths', '116,000 km', 'Hydrogen', hidden('Titan')],
]);

const french = category('French', { language: 'fr-FR', typesAnswer: true });
const CARDS = [
  ['Canberra as a capital', `<p>${hidden('Canberra')} is the capital of Australia</p>`],
  ['Planets', TABLE],
  ['Heart valves', `<p>Which valve has two cusps?</p>${LINE}<p>The mitral valve</p>`],
  ['café', '<p>coffee</p>', { categoryId: french.id, bothWays: true, stopped: ['whole'] }],
];

/** A gap in a title, a wide table, the answer line, and hearing and typing. */
export async function cards(app, stop) {
  await addVoices(app.page, [['fr-FR', true]]);
  await app.seed({
    categories: [french],
    notions: CARDS.map(([title, bodyHtml, fields], at) =>
      notion(title, { bodyHtml, localDate: `2027-03-0${at + 1}`, ...fields }),
    ),
  });
  await app.press(/^Review/);
  for (const [at, name] of ['gap', 'table', 'line', 'typed'].entries()) {
    await expect(app.text(`Card ${at + 1} of 4`)).toBeVisible();
    await expect(app.button('Show answer')).toBeEnabled();
    await stop(`card-${name}-front`, app.article);
    if (name === 'typed') await app.field('Your answer').fill('cafe');
    await app.press('Show answer');
    await expect(app.button('Knew it')).toBeEnabled();
    await stop(`card-${name}-back`, app.article);
    await app.press('Knew it');
  }
  await expect(app.button('Done')).toBeEnabled();

  await app.openNotion('café');
  await stop('notion-listen', app.article.getByText('coffee'));
  await app.openNotion('Heart valves');
  await app.press('Edit');
  await stop('editor-answer-line', app.body.getByRole('separator', { name: 'Answer line' }));

  await app.open('/categories');
  await app.press(/^French/);
  await app.button('Save').scrollIntoViewIfNeeded();
  await expect(app.button('Save')).toBeEnabled();
  await stop('category-settings', app.button('Language French'));
  await app.press('Language French');
  await stop('category-languages', app.page.getByRole('radio', { name: 'Arabic' }));

  await app.open('/import');
  await app.field('Rows').fill('{{c1::Canberra}} is the capital of {{c2::Australia}}\t');
  await app.press('Preview');
  await stop('import-cloze', app.article.getByRole('img', { name: 'The part to recall' }));
}
