import fc from 'fast-check';
import { category, notion, quizOn, TODAY } from '../../../test/records.mjs';
import { withLook, withPosition, withSettings } from '../changes/categories';
import { deletedWithCategory, deletedWithImport, tombstoneOf } from '../changes/deletion';
import { editedNotion, withCardStopped } from '../changes/notions';
import { endedQuiz } from '../changes/quizzes';
import { asRestored } from '../changes/restoring';
import { decode } from '../records/codec';
import { isAsImported, newImportId } from '../records/imported';
import { uniteCategories } from './categories';
import { asBase, merge } from './merge';

const YEAR_MS = 365 * 86_400_000;
let serial = 0;

/** A device's clock, some way from the time at which the base was written. */
const at = offset => ({
  now: new Date(Date.parse(`${TODAY}T08:00:00Z`) + offset).toISOString(),
  today: TODAY,
  newId: () => String(++serial).padStart(8, '0'),
});

const edit = (base, changes, offset = 1000) => editedNotion(base, changes, base, at(offset));
const BASES = {
  notions: decode('notions', notion('Rome', { bodyHtml: 'base' })).record,
  categories: decode('categories', category('History')).record,
  quizSessions: { ...decode('quizSessions', quizOn(TODAY).session).record, status: 'active' },
  quizAnswers: decode('quizAnswers', quizOn(TODAY, [{ id: 'n' }, 'knew']).answers[0]).record,
};
const rome = BASES.notions;

const word = fc.constantFrom('a', 'b', 'c', 'd');
const remove = kind => fc.constant((record, moment) => tombstoneOf(kind, record, moment));
const restore = kind =>
  fc.constant((record, moment) =>
    record.deletedAt
      ? merge(kind, record, asRestored(kind, BASES[kind], record, moment)).record
      : record,
  );
const ifLive = step => (record, moment) => (record.deletedAt ? record : step(record, moment));
const editing = changes =>
  changes.map(part => ifLive((n, moment) => editedNotion(n, part, n, moment)));

const STEPS = {
  notions: fc.oneof(
    editing(fc.record({ bodyHtml: word })),
    editing(fc.record({ title: word })),
    editing(fc.record({ categoryId: word })),
    editing(fc.record({ bothWays: fc.boolean() })),
    fc
      .tuple(word, fc.boolean())
      .map(stop => ifLive((record, moment) => withCardStopped(record, ...stop, moment))),
    remove('notions'),
    fc.constant(ifLive(deletedWithCategory)),
  ),
  categories: fc.oneof(
    word.map(name => ifLive((c, moment) => withLook([c], { name }, moment)[0])),
    word.map(icon => ifLive((c, moment) => withLook([c], { icon }, moment)[0])),
    fc.nat(3).map(place => ifLive((c, moment) => withPosition([c], place, moment)[0])),
    remove('categories'),
    restore('categories'),
  ),
  quizSessions: fc
    .constantFrom('abandoned', 'finished')
    .map(status => (quiz, moment) => endedQuiz(quiz, status, moment)),
  quizAnswers: remove('quizAnswers'),
};

// Few offsets, so that stamps often tie.
const offset = fc.constantFrom(-YEAR_MS, 0, 5, 5, 9, YEAR_MS);

/** What one device makes of the base, with no word from any other. */
const sideOf = (kind, steps = STEPS[kind]) =>
  fc
    .array(fc.tuple(steps, offset), { maxLength: 3 })
    .map(plan => plan.reduce((record, [step, time]) => step(record, at(time)), BASES[kind]));

function mergeAll(kind, sides, base) {
  const copies = new Set();
  const record = sides.reduce((local, incoming) => {
    const merged = merge(kind, local, incoming, base);
    if (merged.copy) copies.add([merged.copy.id, merged.copy.title, merged.copy.bodyHtml].join());
    return merged.record;
  });
  return { record, copies };
}

const textOf = ({ title, bodyHtml }) => `${title.replace(' (conflict copy)', '')},${bodyHtml}`;
const runs = { numRuns: 1500 };

describe.each(Object.keys(BASES))('%s', kind => {
  const base = fc.constantFrom(undefined, BASES[kind], asBase(kind, BASES[kind]));
  const side =
    kind === 'notions' ? sideOf(kind, fc.oneof(STEPS[kind], restore(kind))) : sideOf(kind);

  test('merge to one valid record on either side, and repeating it changes nothing', () => {
    fc.assert(
      fc.property(side, side, base, (a, b, from) => {
        const merged = merge(kind, a, b, from);
        expect(merge(kind, b, a, from)).toEqual(merged);
        expect(decode(kind, merged.record).record).toEqual(merged.record);
        for (const again of [a, b]) {
          const { record, copy = merged.copy } = merge(kind, merged.record, again);
          expect([record, copy?.id]).toEqual([merged.record, merged.copy?.id]);
        }
      }),
      runs,
    );
  });

  test('merge to one record in any order', () => {
    const orders = fc
      .array(sideOf(kind), { minLength: 3, maxLength: 4 })
      .chain(sides =>
        fc.tuple(fc.constant(sides), fc.shuffledSubarray(sides, { minLength: sides.length })),
      );
    // What a delete took before a later change brought the record back depends on what it met.
    const deletable = {
      notions: ({ deletedAt }) =>
        deletedAt && { deletedAt: true, updatedAt: '', editId: '', bodyFormat: 0 },
      categories: () => ({ name: '', icon: '', lookStamps: undefined }),
    };
    const shown = ({ record, copies }, hasDelete) => ({
      record: { ...record, replaced: undefined, ...(hasDelete && deletable[kind]?.(record)) },
      // A copy of the very text that stays is harmless, and depends on what it met first.
      copies: [...copies]
        .filter(copy => !copy.replace(' (conflict copy)', '').endsWith(`,${textOf(record)}`))
        .sort(),
    });
    fc.assert(
      fc.property(orders, ([sides, shuffled]) => {
        const hasDelete = sides.some(({ deletedAt }) => deletedAt);
        expect(shown(mergeAll(kind, shuffled), hasDelete)).toEqual(
          shown(mergeAll(kind, sides), hasDelete),
        );
      }),
      runs,
    );
  });
});

test('two imports of a notion merge alike on either side, and only two edits make a copy', () => {
  const undo = fc.constant(
    ifLive((record, moment) => deletedWithImport('notions', record, moment)),
  );
  const steps = fc.array(fc.tuple(fc.oneof(STEPS.notions, undo), offset), { maxLength: 3 });
  const side = fc.tuple(word, word, offset, steps).map(([bodyHtml, categoryId, time, plan]) => {
    const { now, newId } = at(time);
    const editId = newImportId(newId());
    const imported = { ...rome, bodyHtml, categoryId, editId, createdAt: now, updatedAt: now };
    return plan.reduce((record, [step, later]) => step(record, at(later)), imported);
  });
  fc.assert(
    fc.property(side, side, (a, b) => {
      const merged = merge('notions', a, b);
      expect(merge('notions', b, a)).toEqual(merged);
      expect(decode('notions', merged.record).record).toEqual(merged.record);
      const edits = [a, b].filter(each => !each.deletedAt && !isAsImported(each)).map(textOf);
      const kept = [merged.record, merged.copy].filter(Boolean).map(textOf);
      expect(kept).toEqual(expect.arrayContaining(edits));
      if (edits.length < 2) expect(merged.copy).toBeUndefined();
    }),
    runs,
  );
});

test('no text is lost unless its writer replaced or deleted it', () => {
  const sides = fc.array(sideOf('notions'), { minLength: 2, maxLength: 4 });
  fc.assert(
    fc.property(sides, fc.constantFrom(undefined, rome), (all, base) => {
      const { record, copies } = mergeAll('notions', all, base);
      const kept = [
        textOf(record),
        ...[...copies].map(copy => copy.slice(33).replace(' (conflict copy)', '')),
      ];
      const written = all.filter(side => !side.deletedAt && side.editId !== null);
      expect(kept).toEqual(expect.arrayContaining(written.map(textOf)));
    }),
    runs,
  );
});

test('the one side that changed wins, whatever the clocks say, with no copy', () => {
  const behind = edit(rome, { bodyHtml: 'new' }, -YEAR_MS);
  expect(merge('notions', rome, behind)).toEqual({ record: behind });

  // Past what a notion remembers, the base still tells.
  const often = Array.from({ length: 30 }).reduce((n, _, i) => edit(n, { bodyHtml: `${i}` }), rome);
  const moved = edit(rome, { categoryId: 'art' });
  const { record, copy } = merge('notions', moved, often, asBase('notions', rome));
  expect([record.bodyHtml, record.categoryId, copy]).toEqual(['29', 'art', undefined]);
  const deleted = tombstoneOf('notions', often, at(0));
  expect(merge('notions', moved, deleted, asBase('notions', rome)).record.title).toBe('');
});

test.each([
  ['the later edit', ['a', 2000], ['b', 1000]],
  ['in a tie, the later in code order', ['b', 1000], ['a', 1000]],
])('of two texts %s stays, and the other is a copy', (_, [stays, time], [lost, otherTime]) => {
  const sides = [edit(rome, { bodyHtml: stays }, time), edit(rome, { bodyHtml: lost }, otherTime)];
  expect(merge('notions', ...sides, rome)).toMatchObject({
    record: { title: 'Rome', bodyHtml: stays },
    copy: { title: 'Rome (conflict copy)', bodyHtml: lost, copyOf: rome.id },
  });
});

test('an edit and a move both hold, and the move is no edit', () => {
  const [corrected, moved] = [
    edit(rome, { bodyHtml: 'right' }),
    edit(rome, { categoryId: 'art' }, 5000),
  ];
  expect(moved.updatedAt).toBe(rome.updatedAt);
  expect(merge('notions', corrected, moved)).toEqual({
    record: { ...corrected, categoryId: 'art', movedAt: moved.movedAt },
  });
  const movedLater = edit(rome, { categoryId: 'aaa' }, 6000);
  expect(merge('notions', moved, movedLater).record.categoryId).toBe('aaa');
});

test('"Both ways" and stopped cards go to the later change, also when that turns them off', () => {
  const on = withCardStopped(edit(rome, { bothWays: true }), 'whole', true, at(2000));
  const off = withCardStopped(
    edit(on, { bothWays: false }, -YEAR_MS),
    'whole',
    false,
    at(-YEAR_MS),
  );
  expect(merge('notions', on, off).record).toMatchObject({ bothWays: false, stopped: [] });
});

test('an edit survives a later delete, and a move does not', () => {
  const deleted = tombstoneOf('notions', rome, at(9000));
  expect(merge('notions', deleted, edit(rome, { bodyHtml: 'new' }), rome).record).toMatchObject({
    bodyHtml: 'new',
    deletedAt: null,
  });
  expect(merge('notions', deleted, edit(rome, { categoryId: 'art' }), rome).record.title).toBe('');
});

test('a restore survives a delete that its device never heard of, and not one after it', () => {
  for (const kind of ['notions', 'categories']) {
    const restored = asRestored(kind, BASES[kind], undefined, at(1000));
    const deleted = from => tombstoneOf(kind, from, at(2000));
    expect(merge(kind, restored, deleted(BASES[kind])).record.deletedAt).toBeNull();
    expect(merge(kind, restored, deleted(restored)).record.deletedAt).not.toBeNull();
  }
});

test('a category’s look and order each go to the later change', () => {
  const history = BASES.categories;
  const change = (name, position, lookTime, orderTime) =>
    withPosition([history], position, at(orderTime)).map(placed => ({
      ...withLook([history], { name }, at(lookTime))[0],
      position: placed.position,
      movedAt: placed.movedAt,
    }))[0];
  expect(
    merge('categories', change('A', 9, 4000, 1000), change('B', 0, 3000, 2000)).record,
  ).toMatchObject({
    name: 'A',
    position: 0,
  });
});

test('finished beats abandoned, which beats active', () => {
  const active = BASES.quizSessions;
  const [abandoned, finished] = [
    endedQuiz(active, 'abandoned', at(YEAR_MS)),
    endedQuiz(active, 'finished', at(0)),
  ];
  expect(merge('quizSessions', active, abandoned).record).toEqual(abandoned);
  expect(merge('quizSessions', abandoned, finished).record).toEqual(finished);
});

test('an undone answer stays undone, and the later setting wins', () => {
  const undone = tombstoneOf('quizAnswers', BASES.quizAnswers, at(0));
  expect(merge('quizAnswers', undone, BASES.quizAnswers).record).toEqual(undone);
  const setting = (value, time) => ({ id: 'schedule', value, updatedAt: at(time).now });
  expect(merge('settings', setting('leitner', 1), setting('adaptive', 2)).record.value).toBe(
    'adaptive',
  );
});

test('what a later version changed survives an edit made here', () => {
  const base = { ...rome, tags: ['z'], gone: 1 };
  const theirs = { ...rome, tags: ['a'], stars: 3 };
  const { record } = merge('notions', edit(base, { bodyHtml: 'mine' }), theirs, base);
  expect(record).toMatchObject({ bodyHtml: 'mine', tags: ['a'], stars: 3 });
  expect(record).not.toHaveProperty('gone');

  const deleted = tombstoneOf('notions', base, at(0));
  expect(merge('notions', deleted, theirs, base).record).not.toHaveProperty('tags');
});

test('a later version’s field goes to its own stamp, also when that removed it', () => {
  const rated = (stars, time) => ({ ...(stars && { stars }), starsAt: at(time).now });
  const edited = { ...edit(rome, { bodyHtml: 'new' }), ...rated(5, 1) };
  expect(merge('notions', edited, { ...rome, ...rated(2, 2) }).record).toEqual({
    ...edited,
    ...rated(2, 2),
  });
  const { record } = merge('notions', edited, { ...rome, ...rated(null, 2) });
  expect(record).not.toHaveProperty('stars');
});

test('a tombstone takes no field away from the edit that survives it', () => {
  const base = { ...rome, tags: ['a'], stars: 3, starsAt: rome.updatedAt };
  const edited = edit(base, { bodyHtml: 'new' });
  expect(merge('notions', tombstoneOf('notions', base, at(9000)), edited, base)).toEqual({
    record: edited,
  });
});

test('a restored text leaves none of its fields on the edit that outlived its delete', () => {
  const laidOut = { ...edit(rome, { bodyHtml: 'wide' }), layout: 'wide' };
  const deleted = tombstoneOf('notions', laidOut, at(2000));
  const { record: edited } = merge('notions', deleted, edit(rome, { bodyHtml: 'new' }, 3000));
  const restored = asRestored('notions', laidOut, deleted, at(4000));
  expect(merge('notions', restored, edited, deleted).record).not.toHaveProperty('layout');
});

test('a later version’s date to come does not stamp an edit', () => {
  const withExam = { ...rome, examAt: at(YEAR_MS).now };
  expect(edit(withExam, { bodyHtml: 'new' }, 1000).updatedAt).toBe(at(1000).now);
});

test('a kind of a later version merges field by field, whichever side is local', () => {
  const base = { id: 'finals', on: 'May', room: 'B' };
  const [moved, rebooked] = [
    { ...base, on: 'June' },
    { ...base, room: 'A' },
  ];
  for (const sides of [
    [moved, rebooked],
    [rebooked, moved],
  ]) {
    expect(merge('exams', ...sides, base).record).toEqual({ ...base, on: 'June', room: 'A' });
  }
  const saved = (on, time) => ({ id: 'finals', on, updatedAt: at(time).now });
  expect(merge('exams', saved('May', 1), saved('June', 2)).record.on).toBe('June');
});

test('what 0.2.0 changes under a shared stamp wins over the pieces before it', () => {
  const [renamed] = withLook([BASES.categories], { name: 'Past' }, at(1000));
  const [recoloured] = withLook([BASES.categories], { color: '#456' }, at(2000));
  const byOldApp = { ...renamed, color: '#789', updatedAt: at(3000).now };
  expect(merge('categories', recoloured, byOldApp).record).toMatchObject({
    name: 'Past',
    color: '#789',
  });

  const stopped = withCardStopped(rome, 'whole', true, at(1000));
  const resumedByOldApp = { ...stopped, stopped: [], stoppedAt: at(2000).now };
  const next = withCardStopped(resumedByOldApp, 'reverse', true, at(3000));
  expect(merge('notions', stopped, next).record.stopped).toEqual(['reverse']);
});

test('categories of one name are one, in any order, and a dead one is Uncategorized', () => {
  const live = name => decode('categories', category(name)).record;
  const [first, second, gone] = [
    live('History'),
    live(' history'),
    tombstoneOf('categories', live('Art'), at(0)),
  ];
  for (const records of [
    [first, second, gone],
    [gone, second, first],
  ]) {
    const { shown, shownId } = uniteCategories(records);
    expect(shown.map(({ id }) => id)).toEqual([first.id, 'uncategorized']);
    expect([second.id, gone.id, 'unknown', null].map(shownId)).toEqual([
      first.id,
      ...Array(3).fill('uncategorized'),
    ]);
  }
});

test('a category’s settings come back after 0.2.0 has dropped them with a delete that lost', () => {
  const [french] = withSettings([BASES.categories], { language: 'fr-FR' }, at(1000));
  const [renamed] = withLook([french], { name: 'Français' }, at(3000));
  const fromOldApp = { ...renamed };
  for (const name of ['language', 'languageAt']) delete fromOldApp[name];
  expect(merge('categories', renamed, fromOldApp, renamed).record).toEqual(renamed);
});

test('any stamped field stays where its stamp was dropped too, and a tombstone takes none', () => {
  const stamp = at(1000).now;
  const base = {
    ...BASES.notions,
    directionStoppedOn: TODAY,
    directionStoppedOnAt: stamp,
    pin: 1,
    pinAt: stamp,
  };
  const merged = incoming => merge('notions', base, incoming, base).record;
  expect(merged(BASES.notions)).toEqual(base);
  expect(merged({ ...BASES.notions, pinAt: at(2000).now })).not.toHaveProperty('pin');
  expect(merged(tombstoneOf('notions', base, at(2000)))).not.toHaveProperty('pin');
});
