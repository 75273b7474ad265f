import { screen } from '@testing-library/react-native';
import { seed } from '../../../test/journal';
import { launch, see, tap, type } from '../../../test/phone';
import { category, notion } from '../../../test/records.mjs';
import { page } from '../../../test/standIns/webView';
import * as catchUp from '../../api/journal/catchUp';
import * as backlog from '../../api/journal/search/backlog';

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

test('a search right after a restore says that it goes on, and ends with every match', async () => {
  const titles = ['Rôme', ...Array.from({ length: 300 }, (_, at) => `Paris ${at}`)];
  await seed({ notions: titles.map(title => notion(title)) });
  // The rest of the backlog waits until the first results have been seen.
  const { foldBacklog } = backlog;
  let goOn;
  const seen = new Promise(resolve => (goOn = resolve));
  jest
    .spyOn(backlog, 'foldBacklog')
    .mockImplementationOnce((...args) => seen.then(() => foldBacklog(...args)));
  jest.spyOn(catchUp, 'startCatchingUp').mockReturnValue(() => {});
  await launch();
  await tap('Notions', 'tab');
  await type('Search', 'rome');
  await see('Still searching…');
  goOn();
  await see('1 notion');
});
