import fc from 'fast-check';
import { spread, withCardsFrom } from './spread';

const deckOf = letters => [...letters].map((notionId, at) => ({ notionId, part: `${at}` }));
const lettersOf = deck => deck.map(({ notionId }) => notionId).join('');

test.each([
  ['abcde', 'abcde'],
  ['aabcd', 'abcda'],
  ['aaabcde', 'abcadea'],
  ['aaabbb', 'ababab'],
  ['aaaaabbcc', 'abacabaca'],
])('%s is asked as %s', (letters, asked) => {
  expect(lettersOf(spread(deckOf(letters)))).toBe(asked);
});

test('no order of a deck keeps its two closest cards of one notion further apart', () => {
  const letters = fc.array(fc.constantFrom(...'aaabbbccdefg'), {
    minLength: 1,
    maxLength: 24,
    size: 'max',
  });
  fc.assert(
    fc.property(letters.map(deckOf), deck => {
      const asked = spread(deck);
      expect([...asked].sort((a, b) => a.part - b.part)).toEqual(deck);

      const order = lettersOf(asked);
      const counts = [...new Set(order)].map(letter => order.split(letter).length - 1);
      const most = Math.max(...counts);
      const best = Math.floor((deck.length - counts.filter(n => n === most).length) / (most - 1));
      const gaps = [...order].map((letter, at) => order.indexOf(letter, at + 1) - at);
      for (const gap of gaps.filter(each => each > 0)) expect(gap).toBeGreaterThanOrEqual(best);
    }),
    { numRuns: 500 },
  );
});

test('cards that join a deck begin at their place, and end it', () => {
  expect(lettersOf(withCardsFrom(deckOf('abcde'), 1, deckOf('xxx')))).toBe('axbcxdex');
  expect(lettersOf(withCardsFrom(deckOf('ab'), 1, deckOf('x')))).toBe('axb');
});
