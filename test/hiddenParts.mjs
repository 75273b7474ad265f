// Random notions with hidden parts, in which every word is there only once.
import fc from 'fast-check';

const FORMATS = [word => word, word => `<strong>${word}</strong>`, word => `<em>${word}</em>`];

const slot = fc.record({
  kind: fc.constantFrom('plain', 'word', 'word', 'formula'),
  format: fc.nat(FORMATS.length - 1),
  isInTitle: fc.boolean(),
});
const few = (item, maxLength) => fc.array(item, { minLength: 1, maxLength });
const line = few(slot, 2);
const block = fc.oneof(
  fc.record({ prose: few(slot, 4) }),
  fc.record({ list: few(line, 3) }),
  fc.record({ table: few(fc.tuple(line, line), 3) }),
);

/** `parts` has each card's word, and the column or list that it is a whole cell or item of. */
function build({ blocks, hasAnswerLine }) {
  const [parts, inTitle] = [[], []];
  let serial = 0;
  function lineOf(slots, group) {
    const html = slots.map(({ kind, format, isInTitle }) => {
      const word = `w${++serial}é`;
      if (kind === 'plain') return word;
      const part = `part${String(serial).padStart(4, '0')}`;
      parts.push({ part, word, group: slots.length === 1 ? group : undefined });
      if (isInTitle) inTitle.push(word.toUpperCase());
      const formula = `<span data-type="inline-math" data-latex="${word}"></span>`;
      return `<span data-hidden="${part}">${kind === 'word' ? FORMATS[format](word) : formula}</span>`;
    });
    return `<p>${html.join(' ')}</p>`;
  }
  const html = blocks.map(({ prose, list, table }, at) => {
    if (prose) return lineOf(prose);
    if (list) return `<ul>${list.map(item => `<li>${lineOf(item, `${at}`)}</li>`).join('')}</ul>`;
    const cell = (slots, column) => `<td>${lineOf(slots, `${at} ${column}`)}</td>`;
    const rows = table.map(row => `<tr>${row.map(cell).join('')}</tr>`);
    return `<table><tbody>${rows.join('')}</tbody></table>`;
  });
  const extra = hasAnswerLine ? '<hr data-type="answer-line"><p>Remark</p>' : '';
  const title = ['On', ...inTitle.slice(0, 20)].join(' ');
  return { title, bodyHtml: html.join('') + extra, parts, hasAnswerLine };
}

export const notionsWithParts = fc
  .record({ blocks: few(block, 3), hasAnswerLine: fc.boolean() })
  .map(build)
  .filter(({ parts }) => parts.length > 0);

/** The words that both sides of a part's card must cover, and those that both must show. */
export function expectedOf({ parts }, asked) {
  const others = parts.filter(other => other !== asked);
  const isPeer = ({ group }) => group !== undefined && group === asked.group;
  return {
    covered: others.filter(isPeer).map(({ word }) => word),
    shown: others.filter(other => !isPeer(other)).map(({ word }) => word),
  };
}
