import fc from 'fast-check';
import { category, notion, quizOn, TODAY } from './records.mjs';

const DAY_MS = 86_400_000;

/** The tests' own day arithmetic, independent of the app's. */
export const plusDays = (day, days) =>
  new Date(Date.parse(day) + days * DAY_MS).toISOString().slice(0, 10);

export const dayAround = (day, before, after) =>
  fc.integer({ min: -before, max: after }).map(days => plusDays(day, days));

export const result = fc.constantFrom('knew', 'forgot');

/** Few characters, so that searches hit, with every kind that SQL, FTS5 or folding treats apart. */
export const trickyText = (minLength, maxLength) =>
  fc.string({
    unit: fc.constantFrom(...'aabBeéÉß  "\'’*%_[]?(^-+\\:,血液한😀', 'e\u0301', 'OR', '\ue022'),
    minLength,
    maxLength,
  });

export const journal = fc
  .record({
    notions: fc.array(
      fc.record({
        title: trickyText(0, 6),
        body: trickyText(0, 20),
        localDate: fc.oneof(dayAround(TODAY, 8, 2), dayAround(TODAY, 90, 0)),
        group: fc.nat(3),
      }),
      { minLength: 1, maxLength: 45, size: 'max' },
    ),
    quizzes: fc.array(fc.tuple(dayAround(TODAY, 15, 1), fc.array(fc.tuple(fc.nat(44), result))), {
      maxLength: 15,
      size: 'max',
    }),
  })
  .map(plan => {
    const categories = ['Art', 'Law', 'Maths'].map(name => category(name));
    const notions = plan.notions.map(({ title, body, localDate, group }) =>
      notion(`${title}x`, {
        localDate,
        bodyHtml: `<p>${body}</p>`,
        categoryId: categories[group]?.id ?? null,
      }),
    );
    const quizzes = plan.quizzes.map(([day, answers]) =>
      quizOn(
        day,
        ...new Map(answers.map(([at, outcome]) => [notions[at % notions.length], outcome])),
      ),
    );
    return { categories, notions, quizzes };
  });
