import { screen } from '@testing-library/react-native';
import { seed } from '../../../test/journal';
import { launch, see, tap, type } from '../../../test/phone';
import { category, notion } from '../../../test/records.mjs';
import { page } from '../../../test/standIns/webView';

test('the page is told what to mark in a notion that a search found', async () => {
  await seed({ notions: [notion('Ménière', { bodyHtml: '<p>Inner ear</p>' })] });
  await launch();
  await tap('Notions', 'tab');
  await type('Search', 'meniere EAR');
  await tap(/Ménière/);
  await see(/Reviewed 0 times/);
  expect(page.received).toContainEqual(
    expect.objectContaining({ html: '<p>Inner ear</p>', terms: ['ear'] }),
  );
});

test('a notion is found, read, moved and deleted', async () => {
  await seed({
    categories: [category('Medicine')],
    notions: [notion('Ménière', { bodyHtml: '<p>Inner ear</p>' }), notion('Other')],
  });
  await launch();
  await tap('Notions', 'tab');
  await type('Search', 'MENIERE');
  expect(screen.getAllByTestId('notion-row')).toHaveLength(1);

  await tap(/Ménière/);
  await see(/Reviewed 0 times/);
  expect(page.html).toBe('<p>Inner ear</p>');
  await tap(/^Change category/);
  await tap('Medicine', 'radio');
  await tap('Back');
  await tap('Medicine', 'radio');

  await tap(/Ménière/);
  await tap('Delete');
  await tap('Delete notion');
  await see('No notions match.');
});
