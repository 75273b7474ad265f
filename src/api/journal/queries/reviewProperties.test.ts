import fc from 'fast-check';
import { dayAround, plusDays, result } from '../../../../test/arbitraries';
import { newDevice, reinstall } from '../../../../test/journal';
import { seededRandom } from '../../../../test/random.mjs';
import { category, notion, quizOn, TODAY } from '../../../../test/records.mjs';
import { learnerOn, noonOf } from '../../../../test/studying';
import { shuffled } from '../../../models/cards/choice';
import { cardKey, partsOf } from '../../../models/cards/parts';
import { undoLastCard } from '../actions/quizzes';
import { chooseSchedule } from '../actions/settings';
import { getPlan } from './review';

const SHAPES = [
  { bodyHtml: '<p>x</p>' },
  { bodyHtml: '<p>x</p>', bothWays: true },
  { bodyHtml: '<p><span data-hidden="aaaaaaaa">a</span><span data-hidden="bbbbbbbb">b</span></p>' },
];

const limit = fc.constantFrom(1, 2, 3, 7, Infinity);

/** Written and imported notions of every shape, exams, wrong clocks, and any settings. */
const journals = fc
  .record({
    exams: fc.tuple(...Array(2).fill(fc.option(dayAround(TODAY, 3, 35), { freq: 2 }))),
    notions: fc.array(
      fc.record({
        shape: fc.constantFrom(...SHAPES),
        localDate: dayAround(TODAY, 20, 3),
        firstDue: fc.option(dayAround(TODAY, 3, 3), { freq: 2 }),
        group: fc.nat(2),
      }),
      { minLength: 1, maxLength: 12, size: 'max' },
    ),
    answers: fc.array(fc.tuple(dayAround(TODAY, 9, 3), fc.nat(), fc.nat(), result), {
      maxLength: 20,
      size: 'max',
    }),
    limits: fc.record({ cards: limit, newCards: limit }),
    schedule: fc.constantFrom('leitner', 'adaptive'),
  })
  .map(({ exams, answers, ...plan }) => {
    const categories = exams.map((examOn, at) => category(`Exam ${at}`, { examOn }));
    const notions = plan.notions.map(({ shape, group, ...dates }) =>
      notion('n', { ...shape, ...dates, categoryId: categories[group]?.id ?? null }),
    );
    const quizzes = answers.map(([day, which, part, outcome]) => {
      const asked = notions[which % notions.length];
      const quiz = quizOn(day, [asked, outcome]);
      quiz.answers[0].part = partsOf(asked)[part % partsOf(asked).length];
      return quiz;
    });
    return { ...plan, categories, notions, quizzes };
  });

async function deviceWith(journal, arrive = device => device.seed(journal)) {
  const device = newDevice(':memory:');
  await arrive(device);
  await learnerOn(device).limit(journal.limits);
  await device.change(chooseSchedule, { schedule: journal.schedule });
  return { ...device, ...learnerOn(device) };
}

const holds = (numRuns, ...property) =>
  fc.assert(fc.asyncProperty(...property).afterEach(reinstall), { numRuns });

test('the home screen’s count is the length of the quiz that Review starts, within the day’s number', async () => {
  const sitting = fc.record({
    days: fc.nat(2),
    results: fc.array(result, { maxLength: 6 }),
    undoes: fc.boolean(),
  });
  await holds(40, journals, fc.array(sitting, { maxLength: 6 }), async (journal, sittings) => {
    const device = await deviceWith(journal);
    let day = 0;
    for (const { days, results, undoes } of sittings) {
      day += days;
      const { due, done, canKeepGoing } = await device.home(day);
      const answered = (await device.exportFile()).quizAnswers.filter(
        ({ localDate, deletedAt }) => localDate === plusDays(TODAY, day) && !deletedAt,
      );
      expect(done).toBe(new Set(answered.map(cardKey)).size);
      expect(due).toBeLessThanOrEqual(Math.max(0, journal.limits.cards - done));

      const quiz = device.review(day, (_, place) => results[place]);
      if (due === 0 && !canKeepGoing) {
        await expect(quiz).rejects.toThrow('no cards to ask');
        continue;
      }
      const deck = await quiz;
      if (due > 0) expect(deck).toHaveLength(due);
      if (undoes) await device.change(undoLastCard, deck.sessionId, noonOf(day));
    }
  });
});

test('no card is lost from the plan for good', async () => {
  await holds(20, journals, async journal => {
    const device = await deviceWith(journal);
    const unasked = new Set(
      journal.notions.flatMap(each =>
        partsOf(each).map(part => cardKey({ notionId: each.id, part })),
      ),
    );
    for (let day = 0; unasked.size > 0 && day < 150; day++) {
      // Review, and then Keep going: due cards alone can fill a small number every day.
      for (let home; (home = await device.home(day)).due > 0 || home.canKeepGoing;) {
        for (const card of await device.review(day)) unasked.delete(cardKey(card));
      }
    }
    expect([...unasked]).toEqual([]);
  });
});

test('two devices with the same records have the same plan, however those arrived', async () => {
  await holds(25, journals, fc.integer({ min: 1, max: 1e9 }), async (journal, seed) => {
    const { categories, notions, quizzes } = journal;
    const random = seededRandom(seed);
    const one = await deviceWith(journal);
    const other = await deviceWith(journal, async device => {
      const plain = categories.map(each => ({ ...each, examOn: undefined }));
      for (const each of shuffled(notions, random))
        await device.seed({ categories: plain, notions: [each] });
      for (const quiz of shuffled(quizzes, random))
        await device.seed({ notions, categories: plain, quizzes: [quiz] });
      await device.seed({ categories });
    });
    for (const day of [0, 1, 9]) {
      const planOn = device =>
        Promise.all([device.query(getPlan, plusDays(TODAY, day)), device.home(day)]);
      expect(await planOn(other)).toEqual(await planOn(one));
    }
  });
});
