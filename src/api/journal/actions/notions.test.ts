import { getTimeZone } from 'react-native-localize';
import {
  change,
  listAll,
  query,
  save,
  seed,
  stored,
  theJournal,
  titles,
} from '../../../../test/journal';
import { category, notion, TODAY } from '../../../../test/records.mjs';
import { disk } from '../../../../test/standIns/opSqlite';
import { getEditorStart, listDrafts } from '../queries/drafts';
import { getNotion } from '../queries/notions';
import { keepDraft } from './drafts';
import { deleteNotions, moveNotion, saveNotion } from './notions';

const [maths, art] = [category('Maths'), category('Art')];
const pi = notion('Pi', { bodyHtml: '<p>3.14</p>' });

async function leaveDraft(changes) {
  const { base, saved } = await query(getEditorStart, pi.id);
  await change(keepDraft, { base, content: { ...saved, ...changes } });
}

async function saveDraft() {
  const { base, draft } = await query(getEditorStart, pi.id);
  await change(saveNotion, { base, content: draft });
}

const texts = async () =>
  (await listAll()).map(({ title, preview }) => `${title}: ${preview}`).sort();

beforeEach(() => seed({ categories: [maths, art], notions: [pi] }));

test('saving an old draft keeps what a restore has brought since', async () => {
  await leaveDraft({ bodyHtml: '<p>draft</p>' });
  await seed({
    notions: [{ ...pi, bodyHtml: '<p>restored</p>', updatedAt: `${TODAY}T11:00:00.000Z` }],
  });
  await saveDraft();
  expect(await texts()).toEqual(
    expect.arrayContaining(['Pi: draft', 'Pi (conflict copy): restored']),
  );
  expect(await query(listDrafts)).toEqual([]);
});

test('a draft follows a later move, and the move is no edit', async () => {
  await leaveDraft({ title: 'Tau', categoryId: art.id });
  await change(moveNotion, { id: pi.id, to: maths.id });
  expect((await query(getNotion, pi.id)).updatedAt).toBe(pi.updatedAt);
  await saveDraft();
  expect(await listAll()).toMatchObject([{ title: 'Tau', categoryId: maths.id }]);
});

test('an editor that is open changes only what the learner changed in it', async () => {
  const { base, saved } = await query(getEditorStart, pi.id);
  await save({ id: pi.id, bodyHtml: '<p>elsewhere</p>', categoryId: maths.id });
  await change(saveNotion, { base, content: { ...saved, bothWays: true } });
  expect(stored('notions')).toMatchObject([
    { bodyHtml: '<p>elsewhere</p>', categoryId: maths.id, bothWays: true },
  ]);
});

test('Save brings back a notion that was deleted while its editor was open', async () => {
  const { base, saved } = await query(getEditorStart, pi.id);
  await change(deleteNotions, [pi.id]);
  await change(saveNotion, { base, content: saved });
  expect(await texts()).toEqual(['Pi: 3.14']);
});

test('a body of a later format can be moved, and not rewritten', async () => {
  const later = notion('Later', {
    bodyFormat: 99,
    bodyHtml: '<x-picture></x-picture>',
    tags: ['a'],
  });
  await seed({ notions: [later] });
  await expect(save({ id: later.id, bodyHtml: '' })).rejects.toMatchObject({ kind: 'newer' });
  await change(moveNotion, { id: later.id, to: 'art' });
  expect(stored('notions')[1]).toMatchObject({ ...later, categoryId: 'art' });
});

test('a traveller’s notion gets the date of the zone that the phone is in now', async () => {
  const dayOfNew = async zone => {
    getTimeZone.mockReturnValueOnce(zone);
    return (await query(getNotion, await save({ title: zone }))).localDate;
  };
  expect(await dayOfNew('Pacific/Kiritimati')).toBe('2027-03-11');
  expect(await dayOfNew('Pacific/Pago_Pago')).toBe('2027-03-10');
});

test('a commit reports what it changed, and a failed or idle one reports nothing', async () => {
  const reports = [];
  theJournal().onChange(changed => reports.push([...changed].sort()));
  await change(moveNotion, { id: 'missing', to: art.id });
  disk.failing = /^COMMIT/;
  await expect(change(moveNotion, { id: pi.id, to: art.id })).rejects.toThrow();
  disk.failing = null;
  await change(moveNotion, { id: pi.id, to: art.id });
  expect(reports).toEqual([['cards', 'notions', 'outbox']]);
  expect(await titles({ categoryId: art.id })).toEqual(['Pi']);
});
