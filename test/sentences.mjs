// Random lines of plain prose, whose signs Markdown also uses.
import fc from 'fast-check';

const oneOf = list => fc.constantFrom(...list.split(' '));
const joined = (...parts) => fc.tuple(...parts).map(texts => texts.join(''));

const number = oneOf('2 3 10 0.5 1,000');
const operand = fc.oneof(number, oneOf('x n π r width (a+b) f(x) a[i] x_1 -1 5% 3!'));
const operator = fc
  .tuple(oneOf('* * ** ** + - / ^ = == < > <= ~'), fc.constantFrom('', ' '))
  .map(([sign, space]) => space + sign + space);

// Three bare words around `**`, such as `un**believ**able`, are a word with a bold part.
const arithmetic = joined(
  operand,
  fc.array(joined(operator, operand), { minLength: 1, maxLength: 3 }).map(rest => rest.join('')),
).filter(text => !/\p{L}\*\*\p{L}+\*\*\p{L}/u.test(text));

const price = fc
  .tuple(
    fc.constantFrom('$N', '$ N', 'US$N', '~$N', '€N', 'N$', 'N $', 'N$/kg', 'N €'),
    fc.array(number, { minLength: 1, maxLength: 2 }),
    fc.constantFrom('-', ' - ', ' + ', '/'),
  )
  .map(([form, amounts, sign]) => amounts.map(amount => form.split('N').join(amount)).join(sign));
const date = fc.constantFrom(
  '9. November',
  '9.11.1989',
  '1989-11-09',
  '11/9/89',
  '*1879',
  '1914–18',
);
const name = oneOf('snake_case __init__ _private MAX_ROW_COUNT a_b_c.txt ____ x__y *args');
const word = oneOf('is and or while costs the a über');

const phrase = joined(
  fc.oneof(word, arithmetic, price, date, name),
  fc.constantFrom(' ', ' ', ', ', '. ', '; '),
  word,
  fc.constant(' '),
);

export const sentences = fc
  .array(phrase, { minLength: 1, maxLength: 6 })
  .map(phrases => `So ${phrases.join('')}it is.`);
