import fc from 'fast-check';
import { dayAround } from '../../../test/arbitraries';
import { seededRandom } from '../../../test/random.mjs';
import { TODAY } from '../../../test/records.mjs';
import { deckFrom, drawAtRandom, OLDEST_FIRST, sorted, WEAKEST_FIRST } from './choice';

const candidate = (notionId, fields) => ({
  ...{ notionId, part: 'whole', box: 1, dueDate: TODAY, isNew: 1 },
  ...{ datedOn: TODAY, lastAskedPart: null, ...fields },
});

const states = fc.array(
  fc.record({
    box: fc.integer({ min: 1, max: 5 }),
    dueDate: dayAround(TODAY, 3, 8),
    isNew: fc.nat(1),
  }),
  { maxLength: 20, size: 'max' },
);

test('due cards come oldest first and seen before new, then the lowest boxes', () => {
  const age = ({ dueDate, isNew }) => `${dueDate} ${isNew}`;
  const weakness = card => `${card.box} ${age(card)}`;
  fc.assert(
    fc.property(states, all => {
      const candidates = all.map((state, id) => candidate(id, state));
      const inOrder = order => sorted(candidates, order, seededRandom(3));
      expect(inOrder(OLDEST_FIRST).map(age)).toEqual(all.map(age).sort());
      expect(inOrder(WEAKEST_FIRST).map(weakness)).toEqual(all.map(weakness).sort());
    }),
  );
});

test('cards that are due on one day come in every order', () => {
  const random = seededRandom(5);
  const candidates = [...'abc'].map(id => candidate(id));
  const order = () =>
    sorted(candidates, OLDEST_FIRST, random)
      .map(({ notionId }) => notionId)
      .join();
  expect(new Set(Array.from({ length: 100 }, order)).size).toBe(6);
});

test('a deck has one direction of a notion: the one answered today, if any', () => {
  const asked = { datedOn: TODAY, lastAskedPart: 'whole' };
  const candidates = [
    candidate('a', { part: 'reverse' }),
    candidate('a'),
    candidate('b', { part: 'reverse', ...asked }),
    candidate('c', { part: 'aaaaaaaa' }),
    candidate('c', { part: 'bbbbbbbb' }),
    candidate('d'),
  ];
  expect(deckFrom(candidates, 4, TODAY).map(Object.values)).toEqual([
    ['a', 'reverse'],
    ['b', 'whole'],
    ['c', 'aaaaaaaa'],
    ['c', 'bbbbbbbb'],
  ]);
});

test('a random draw is capped, in range and without repeats', () => {
  fc.assert(
    fc.property(
      fc.array(fc.array(fc.nat(8)), { maxLength: 3 }),
      fc.constantFrom(5, 10, 20),
      fc.integer({ min: 1, max: 1e9 }),
      (sets, size, seed) => {
        const draws = drawAtRandom(sets, size, seededRandom(seed));
        const total = sets.flat().reduce((sum, count) => sum + count, 0);
        expect(new Set(draws.map(draw => JSON.stringify(draw))).size).toBe(Math.min(size, total));
        expect(draws.filter(({ set, group, place }) => !(place < sets[set][group]))).toEqual([]);
      },
    ),
  );
});

test('a card in a small group is drawn as often as one in a large group', () => {
  const random = seededRandom(7);
  const hits = {};
  for (let round = 0; round < 4000; round++) {
    for (const { set, group, place } of drawAtRandom([[1], [], [2, 0, 17]], 5, random)) {
      hits[[set, group, place]] = (hits[[set, group, place]] ?? 0) + 1;
    }
  }
  expect(Object.values(hits)).toHaveLength(20);
  expect(Object.values(hits).filter(count => Math.abs(count - 1000) > 100)).toEqual([]);
});
