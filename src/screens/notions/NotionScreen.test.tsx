import { screen } from '@testing-library/react-native';
import { change, newDevice, query, save, seed, stored, theJournal } from '../../../test/journal';
import { launch, see, tap, wait } from '../../../test/phone';
import { inlineMath, notion, quizOn, TODAY } from '../../../test/records.mjs';
import { page } from '../../../test/standIns/webView';
import { keepDraft } from '../../api/journal/actions/drafts';
import { saveNotion, stopCard } from '../../api/journal/actions/notions';
import { getEditorStart } from '../../api/journal/queries/drafts';
import { getNotion } from '../../api/journal/queries/notions';

async function open(title) {
  await launch();
  await tap('Notions', 'tab');
  await tap(title);
}

test('the next review follows the chosen schedule, and the strength is the same under both', async () => {
  const pi = notion('Pi', { localDate: '2027-02-01' });
  const days = ['2027-02-01', '2027-02-03', '2027-02-14', '2027-03-08'];
  await seed({ notions: [pi], quizzes: days.map(day => quizOn(day, [pi, 'knew'])) });
  await open(/^Pi/);
  await see(/^Solid, about 99% likely to recall/);
  await see('Next review in 14 days');

  await tap('Back');
  await tap('Settings', 'tab');
  await tap('Adaptive', 'radio');
  await tap('Notions', 'tab');
  await tap(/^Pi/);
  await see(/^Next review in \d{3} days$/);
  await see(/^Solid, about 99% likely to recall/);
});

test('a card forgotten today is not called nearly sure', async () => {
  const pi = notion('Pi');
  await seed({ notions: [pi], quizzes: [quizOn(TODAY, [pi, 'forgot'])] });
  await open(/^Pi/);
  await see(/^Fading, forgotten last time/);
  await see('Next review tomorrow');
});

test('a stopped card goes back into quizzes', async () => {
  const notionId = await save({ title: 'Pi' });
  await change(stopCard, { notionId, part: 'whole', isStopped: true });
  await open(/^Pi/);
  await see(/^Not in quizzes/);
  await tap('Quiz this again');
  await see('Next review today');
  expect(stored('notions')[0].stopped).toEqual([]);
});

test('hidden parts are listed by their text, each with a switch', async () => {
  const formula = inlineMath('\\frac{a}{b}').replace('<span', '<span data-hidden="bbbbbbbb"');
  const bodyHtml = `<p>In <span data-hidden="aaaaaaaa">Ro<em>me</em></span>, ${formula}</p>`;
  const notionId = await save({ title: 'Parts', bodyHtml });
  await change(stopCard, { notionId, part: 'bbbbbbbb', isStopped: true });
  await open(/^Parts/);
  await tap(/^Estimated: 1 new, 1 stopped/);
  await tap('a/b', 'switch');
  await tap('Rome', 'switch');
  expect(stored('notions')[0].stopped).toEqual(['aaaaaaaa']);
});

describe('when a save has displaced another text', () => {
  const hasTitle = async name =>
    expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();

  beforeEach(async () => {
    const id = await save({ title: 'Pi' });
    const { base, saved } = await query(getEditorStart, id);
    await save({ id, title: 'Tau' }, `${TODAY}T12:01:00.000Z`);
    const content = { ...saved, title: 'Phi' };
    await change(saveNotion, { base, content }, `${TODAY}T12:02:00.000Z`);
  });

  test('the conflict copy leads to its original', async () => {
    await open(/^Tau \(conflict copy\)/);
    await tap('Open the original');
    await hasTitle('Phi');
  });

  test('the notion leads to its copy, until that is deleted', async () => {
    await open(/^Phi/);
    await tap('Open the copy');
    await hasTitle('Tau (conflict copy)');
    await tap('Delete');
    await tap('Delete notion');
    await hasTitle('Phi');
    expect(screen.queryByText('Open the copy')).toBeNull();
  });

  test('another device says so too, until the copy is renamed', async () => {
    const notions = stored('notions');
    const other = newDevice();
    await other.seed({ notions });
    const { id, copyOf } = notions.find(each => each.copyOf);
    expect(await other.query(getNotion, copyOf)).toMatchObject({ copyId: id });
    await other.save({ id, title: 'Tau' });
    expect(await other.query(getNotion, copyOf)).toMatchObject({ copyId: null });
  });
});

test('a body of a later format says why it has no cards', async () => {
  const bodyHtml = '<p>About <span data-hidden="aaaaaaaa">3.14</span></p>';
  await seed({ notions: [notion('Pi', { bodyHtml, bodyFormat: 99 })] });
  await open(/^Pi/);
  await see(/Update the app to edit it and to be quizzed on it/);
  expect(page.html).toBe(bodyHtml);
  expect(screen.queryByText(/1 card/)).toBeNull();
  expect(screen.queryByRole('button', { name: 'Strength' })).toBeNull();
});

test('a waiting draft is shown, and opens', async () => {
  const { base, saved } = await query(getEditorStart, await save({ title: 'Pi' }));
  await change(keepDraft, { base, content: { ...saved, title: 'Pie' } });
  await open(/^Pi/);
  await tap('Open draft');
  expect(await screen.findByDisplayValue('Pie')).toBeOnTheScreen();
});

test('an edit by a clock that was ahead is not dated after today', async () => {
  const id = await save({ title: 'Pi' });
  await save({ id, title: 'Pie' }, '2028-03-10T12:00:00.000Z');
  await open(/^Pie/);
  await see(/Edited Mar 10, 2027/);
});

test('a notion opens from its list while the journal is busy, and is then read afresh', async () => {
  const { base, saved } = await query(getEditorStart, await save({ title: 'Pi' }));
  await launch();
  await tap('Notions', 'tab');
  // No list is read again for a draft.
  await change(keepDraft, { base, content: { ...saved, title: 'Pie' } });
  let release;
  theJournal().write(() => new Promise(resolve => (release = resolve)));
  await tap(/^Pi/);
  await wait(100);
  expect(screen.getByRole('button', { name: 'Edit' })).toBeOnTheScreen();
  expect(screen.queryByText('Open draft')).toBeNull();

  release();
  await see('Open draft');
});
