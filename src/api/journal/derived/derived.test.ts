import fc from 'fast-check';
import { journal, plusDays, result } from '../../../../test/arbitraries';
import { change, query, reinstall, save, seed, stored } from '../../../../test/journal';
import { seededRandom } from '../../../../test/random.mjs';
import { backupOf, TODAY } from '../../../../test/records.mjs';
import { disk } from '../../../../test/standIns/opSqlite';
import { dueDateOf } from '../../../models/cards/due';
import { planOf, replay } from '../../../models/cards/replay';
import { uniteCategories } from '../../../models/merge/categories';
import { KINDS } from '../../../models/records';
import { deleteCategory } from '../actions/categories';
import { deleteNotions, moveNotion, stopCard } from '../actions/notions';
import { answerCard, undoAnswer } from '../actions/quizzes';
import { chooseSchedule } from '../actions/settings';
import { applyOwn } from '../apply';
import { makePutOffCards, puttingOffCards } from '../bulk';
import { getActivity } from '../queries/activity';
import { listCategories } from '../queries/categories';
import { buildDeck, countDue } from '../queries/decks';

const hidden = id => `<span data-hidden="${id.repeat(8)}">${id}</span>`;
const part = fc.constantFrom('whole', 'whole', 'reverse', 'aaaaaaaa', 'bbbbbbbb');
const pick = (list, at) => list[at % list.length];
const liveNotions = () => stored('notions').filter(({ deletedAt }) => !deletedAt);

/** Each takes a live notion, a number to choose with, and the backup that the journal came from. */
const step = fc.oneof(
  fc.tuple(part, result, fc.integer({ min: -9, max: 3 })).map(
    ([asked, outcome, days]) =>
      ({ id }, n) =>
        change(
          answerCard,
          { sessionId: `q${n}`, notionId: id, part: asked, result: outcome },
          `${plusDays(TODAY, days)}T12:00:00.000Z`,
        ),
  ),
  fc.subarray(['a', 'b']).map(
    ids =>
      ({ id }) =>
        save({ id, bodyHtml: `<p>x${ids.map(hidden)}</p>` }),
  ),
  fc.boolean().map(
    bothWays =>
      ({ id }) =>
        save({ id, bothWays }),
  ),
  fc.tuple(part, fc.boolean()).map(
    ([asked, isStopped]) =>
      ({ id }) =>
        change(stopCard, { notionId: id, part: asked, isStopped }),
  ),
  fc
    .constantFrom('leitner', 'adaptive')
    .map(schedule => () => change(chooseSchedule, { schedule })),
  fc.constantFrom(
    ({ id }) => change(deleteNotions, [id]),
    ({ id }, n, { categories }) => change(moveNotion, { id, to: pick(categories, n).id }),
    (_, n, { categories }) =>
      change(deleteCategory, {
        id: pick(categories, n).id,
        notions: pick(['move', 'delete'], n >> 2),
      }),
    (_, n) => change(undoAnswer, pick(stored('quizAnswers'), n)?.id ?? 'none'),
    (_, __, records) => seed(records),
  ),
);

const tally = (items, keyOf) =>
  items.reduce(
    (counts, item) => ({ ...counts, [keyOf(item)]: (counts[keyOf(item)] ?? 0) + 1 }),
    {},
  );

/** Everything that the derived tables should hold, from the records alone. */
function recount() {
  const schedule = stored('settings')[0]?.value ?? 'leitner';
  const { shownId } = uniteCategories(stored('categories'));
  const notions = liveNotions().map(each => ({ ...each, categoryId: shownId(each.categoryId) }));
  const answers = stored('quizAnswers').filter(
    ({ deletedAt, notionId }) => !deletedAt && notions.some(({ id }) => id === notionId),
  );
  const cards = notions.flatMap(notion =>
    replay(
      planOf(notion),
      answers.filter(({ notionId }) => notionId === notion.id),
    )
      .filter(({ isStopped }) => !isStopped)
      .map(card => ({ ...card, notionId: notion.id, categoryId: notion.categoryId })),
  );
  const queued = cards.filter(({ isQueued }) => isQueued[schedule]);
  const due = queued.filter(card => dueDateOf(card, schedule, TODAY) <= TODAY);
  return { schedule, notions, answers, cards, queued, due };
}

async function expectTablesToMatch({ schedule, notions, answers, cards, due }) {
  const rowsOf = statement =>
    disk
      .rows(statement)
      .map(row => Object.values(row).join())
      .sort();
  expect(
    rowsOf('SELECT id, part, box, dueDate, fadesOn FROM cards JOIN notions ON key = notionKey'),
  ).toEqual(
    cards
      .map(card =>
        [
          card.notionId,
          card.part,
          card.box,
          card.isQueued[schedule] ? card.due[schedule] : '',
          card.fadesOn,
        ].join(),
      )
      .sort(),
  );
  const countsOf = statement => Object.fromEntries(disk.rows(statement).map(Object.values));
  expect(countsOf(`SELECT categoryId || fadesOn, count FROM fadingCounts`)).toEqual(
    tally(cards, card => card.categoryId + (card.fadesOn ?? '')),
  );
  expect(countsOf('SELECT localDate, answers FROM studyDays WHERE answers')).toEqual(
    tally(answers, ({ localDate }) => localDate),
  );
  expect(countsOf('SELECT id, timesForgotten FROM notions WHERE timesForgotten')).toEqual(
    tally(
      answers.filter(answer => answer.result === 'forgot'),
      ({ notionId }) => notionId,
    ),
  );
  expect(await query(countDue, TODAY)).toEqual(tally(due, ({ categoryId }) => categoryId));
  expect(await query(getActivity)).toEqual(tally(notions, ({ localDate }) => localDate));
  for (const { id, notionCount } of await query(listCategories)) {
    expect(notionCount).toBe(notions.filter(({ categoryId }) => categoryId === id).length);
  }
}

async function expectDecksToMatch({ schedule, queued, due }, categoryIds, size) {
  const chosen = list =>
    list.filter(card => categoryIds.length === 0 || categoryIds.includes(card.categoryId));
  const deck = async setup => {
    const asked = await query(
      buildDeck,
      { categoryIds, size, ...setup },
      TODAY,
      seededRandom(size),
    );
    const cards = asked.map(({ notionId, part: name }) =>
      chosen(queued).find(
        card => card.notionId === notionId && (card.part === name || /^(whole|rev)/.test(name)),
      ),
    );
    expect(new Set(cards).size).toBe(asked.length);
    return cards;
  };
  const urgency = card =>
    due.includes(card) ? `${card.due[schedule]} ${card.timesReviewed === 0}` : `box ${card.box}`;

  expect((await deck({ source: 'due' })).map(urgency)).toEqual(
    chosen(queued).map(urgency).sort().slice(0, size),
  );
  expect(new Set(await deck({ size: 'allDue' }))).toEqual(new Set(chosen(due)));
  expect((await deck({ source: 'random' })).filter(Boolean)).toHaveLength(
    Math.min(size, chosen(queued).length),
  );
}

/** As a first download that was cut off leaves them. */
const seedWithoutCards = records =>
  change(async tx => {
    for (const kind of KINDS)
      await applyOwn(puttingOffCards(tx), kind, backupOf(records)[kind] ?? []);
  });

test('after any changes, what is stored equals a replay, and counts and decks equal a recount', async () => {
  const steps = fc.array(fc.tuple(step, fc.nat(99)), { maxLength: 25, size: 'max' });
  const choice = fc.subarray(['uncategorized', 0, 1, 2]);
  await fc.assert(
    fc.asyncProperty(
      journal,
      steps,
      choice,
      fc.constantFrom(5, 20),
      fc.constantFrom(seed, seedWithoutCards),
      async (records, plan, chosen, size, fill) => {
        reinstall();
        await fill(records);
        for (const [act, n] of plan) {
          const target = pick(liveNotions().slice(0, 4), n);
          if (target) await act(target, n, records);
        }
        await change(tx => makePutOffCards(tx, () => true));
        const expected = recount();
        await expectTablesToMatch(expected);
        await expectDecksToMatch(
          expected,
          chosen.map(at => records.categories[at]?.id ?? at),
          size,
        );
      },
    ),
    { numRuns: 60 },
  );
});
