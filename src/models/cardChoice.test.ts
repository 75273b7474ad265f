import fc from 'fast-check';
import { dayAround } from '../../test/arbitraries';
import { seededRandom } from '../../test/random.mjs';
import { TODAY } from '../../test/records.mjs';
import { dayIn, mapInZone, ZONES } from '../../test/zones';
import { drawAtRandom } from './cardChoice';

const candidates = fc
  .array(fc.record({ box: fc.integer({ min: 1, max: 5 }), dueDate: dayAround(TODAY, 5, 8) }), {
    maxLength: 20,
    size: 'max',
  })
  .map(states => states.map((state, key) => ({ ...state, key, id: String(key) })));

test.each(ZONES)('in %s, due cards come oldest first, then the lowest boxes', zone => {
  const now = fc.nat(7 * 24).map(hours => Date.parse(TODAY) + hours * 3_600_000);
  const setups = fc.sample(fc.tuple(candidates, fc.constantFrom(5, 10, 20), now), 100);

  const decks = mapInZone(
    zone,
    ['shared/days', 'models/cardChoice'],
    '([all, size, at]) => dueFirst(all, size, localDay(new Date(at)))',
    setups,
  );

  setups.forEach(([all, size, at], index) => {
    const urgency = ({ box, dueDate }) => (dueDate <= dayIn(zone, at) ? dueDate : `box ${box}`);
    const deck = decks[index];
    expect(new Set(deck).size).toBe(Math.min(size, all.length));
    expect(deck.map(id => urgency(all[id]))).toEqual(all.map(urgency).sort().slice(0, size));
  });
});

const categoriesOf = counts => counts.map((notionCount, id) => ({ id, notionCount }));

test('a random draw is capped, in range and without repeats', () => {
  fc.assert(
    fc.property(
      fc.array(fc.nat(8)),
      fc.constantFrom(5, 10, 20),
      fc.integer({ min: 1, max: 1e9 }),
      (counts, size, seed) => {
        const draws = drawAtRandom(categoriesOf(counts), size, seededRandom(seed));
        const total = counts.reduce((sum, count) => sum + count, 0);
        expect(new Set(draws.map(draw => JSON.stringify(draw))).size).toBe(Math.min(size, total));
        expect(draws.filter(({ categoryId, place }) => place >= counts[categoryId])).toEqual([]);
      },
    ),
  );
});

test('a notion in a small category is drawn as often as one in a large category', () => {
  const random = seededRandom(7);
  const hits = {};
  for (let round = 0; round < 4000; round++) {
    for (const { categoryId, place } of drawAtRandom(categoriesOf([1, 0, 19]), 5, random)) {
      hits[[categoryId, place]] = (hits[[categoryId, place]] ?? 0) + 1;
    }
  }
  expect(Object.values(hits)).toHaveLength(20);
  expect(Object.values(hits).filter(count => Math.abs(count - 1000) > 100)).toEqual([]);
});
