import fc from 'fast-check';
import { trickyText } from '../../../test/arbitraries';
import { inlineMath, tableOf } from '../../../test/records.mjs';
import { ANSWER_LINE } from '../body/answerLine';
import { rightAnswers } from './rightAnswers';
import { sidesOf } from './sides';
import { compareTyped } from './typedAnswer';

const answersTo = (title, bodyHtml, part) =>
  rightAnswers({ title, bodyHtml }, sidesOf({ title, bodyHtml }, part));
const compared = (typed, answer) =>
  compareTyped(typed, answersTo('x', `<p>${answer}</p>`, 'whole'));
const marks = letters =>
  letters.map(({ text, differs }) => (differs ? `[${text}]` : text)).join('');

test.each([
  ['café', 'café', 'right'],
  ['cafe\u0301', 'café', 'right'],
  ['cafe', 'café', 'almost'],
  ['cafè', 'café', 'almost'],
  ['cafés', 'café', 'wrong'],
  ['To see.', 'to meet, to see', 'right'],
  ['to see, to meet', 'to meet, to see', 'right'],
  ['to see, to eat', 'to meet, to see', 'wrong'],
  ['to', 'to meet, to see', 'wrong'],
  ['oh', 'Ah!, Oh!', 'right'],
  ['  icecream ', 'Ice cream', 'right'],
  ['que tal', '¿Qué tal?', 'almost'],
  ["l'eau", 'l’eau', 'right'],
  ['h2o', 'H<sub>2</sub>O', 'right'],
  ['1', '1,000', 'wrong'],
  ['h', 'km/h', 'wrong'],
  ['c', 'C++', 'wrong'],
  ['5', '-5', 'wrong'],
  ['bank', 'bank (of a river, or a lake)', 'right'],
  ['or a lake', 'bank (of a river, or a lake)', 'wrong'],
  ['to run', '(to) run', 'right'],
  ['あう', '<ruby>会<rt>あ</rt></ruby>う', 'right'],
  ['会う', '<ruby>会<rt>あ</rt></ruby>う', 'right'],
  ['あ', '<ruby>会<rt>あ</rt></ruby>う', 'wrong'],
  ['かき', 'かぎ', 'wrong'],
  ['!', '?', 'wrong'],
])('%s for %s is %s', (typed, answer, verdict) => {
  expect(compared(typed, answer).verdict).toBe(verdict);
});

test.each([
  ['会う (あう)', '<p>to meet</p>'],
  ['会う（あう）', '<p>to meet</p>'],
  ['会う (あ)', '<p>to meet</p>'],
  ['会[あ]う', '<p>to meet</p>'],
  ['会う', '<p><ruby>会<rt>あ</rt></ruby>う: to meet</p>'],
  ['会う', '<p>あう</p><p>to meet</p>'],
])('the title %s over %s can be typed as it is written or read', (title, bodyHtml) => {
  const answers = answersTo(title, bodyHtml, 'reverse');
  const verdicts = ['会う', 'あう', 'あ'].map(typed => compareTyped(typed, answers).verdict);
  expect(verdicts).toEqual(['right', 'right', 'wrong']);
});

test.each([
  ['cafe', 'café', 'caf[e]', 'caf[é]'],
  ['To sea!', 'to meet, to see', 'To se[a]', 'to se[e]'],
  ['adress', 'address', 'adress', 'ad[d]ress'],
])('%s for %s is marked letter by letter', (typed, answer, mine, right) => {
  const comparison = compared(typed, answer);
  expect([marks(comparison.typed), marks(comparison.expected)]).toEqual([mine, right]);
});

test('only one short line of text is typed', () => {
  const hidden = '<p>In <span data-hidden="aaaaaaaa">1789</span> it fell.</p><p>So.</p>';
  expect(answersTo('x', hidden, 'aaaaaaaa')).toEqual(['1789']);
  expect(answersTo('x', `<p>Q</p>${ANSWER_LINE}<p>A</p>`, 'whole')).toEqual(['A']);
  expect(answersTo('x', `<p>Q</p>${ANSWER_LINE}<p>A</p>`, 'reverse')).toEqual(['Q']);
  const others = ['', '<p>a</p><p>b</p>', 'a '.repeat(40), inlineMath('x'), tableOf([['a']])];
  expect(others.flatMap(body => answersTo('x', body, 'whole'))).toEqual([]);
});

test('any title is right for itself, and what was typed is shown as it was', () => {
  const text = trickyText(1, 12).map(each => `a${each}a`);
  fc.assert(
    fc.property(text, text, (title, typed) => {
      const answers = answersTo(title, '<p>b</p>', 'reverse');
      expect(compareTyped(title, answers).verdict).toBe('right');
      const shown = compareTyped(typed, answers).typed.map(letters => letters.text);
      expect(shown.join('')).toBe(typed);
    }),
  );
});
