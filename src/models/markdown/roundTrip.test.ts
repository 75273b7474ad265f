import fc from 'fast-check';
import { Parser } from 'htmlparser2';
import { bodies } from '../../../test/bodies.mjs';
import { ANSWER_LINE } from '../body/answerLine';
import { notionFile } from './notionFile';
import { readMarkdown } from './readMarkdown';

const STRUCTURE = /^(h\d|[uo]l|li|blockquote|pre|hr|table|tr|t[dh])$/;
const FORMAT = /^(strong|em|s|u|su[bp]|code|a|ruby|rt)$/;

/** A body's structure, formulas and text with its formats, whatever its lines are made of. */
function meaningOf(html) {
  const found = [];
  const open = [];
  const separate = () =>
    void (found.at(-1) !== ' ' && !found.at(-1)?.startsWith('/') && found.push(' '));
  const mark = name => {
    if (found.at(-1) === ' ') found.pop();
    found.push(`/${name}`);
  };
  new Parser({
    onopentag(tag, { href = '', start = '1', 'data-type': type, 'data-latex': latex }) {
      open.push(type ? 'formula' : tag + href);
      const source = latex?.replace(/(?<!%.*)\s+/g, ' ');
      if (type === 'block-math') mark(`$$${source}`);
      else if (type === 'answer-line') mark(type);
      else if (type) found.push(`$${source}`);
      else if (STRUCTURE.test(tag)) mark(tag === 'ol' ? tag + start : tag);
      else if (tag === 'p' || tag === 'br') separate();
    },
    ontext(text) {
      if (open.includes('formula')) return;
      if (open.includes('pre')) return void found.push(...text);
      const formats = open.filter(tag => FORMAT.test(tag) || tag.includes(':')).sort();
      for (const char of text) {
        if (/\s/.test(char)) separate();
        else found.push(`"${char}${formats}`);
      }
    },
    onclosetag(tag) {
      open.pop();
      if (STRUCTURE.test(tag)) mark('end');
    },
  }).end(`<blockquote>${html}</blockquote>`);
  return found;
}

test('an exported notion, pasted back, has the same text, formats, tables, formulas and answer line', () => {
  const stamp = '2027-03-10T08:00:00.000Z';
  const notion = {
    id: 'ohm',
    stopped: ['whole'],
    title: 'a: "b"\n---',
    localDate: '2027-03-10',
    createdAt: stamp,
    updatedAt: stamp,
  };
  fc.assert(
    fc.property(fc.array(bodies, { minLength: 1, maxLength: 2 }), halves => {
      const bodyHtml = halves.join(ANSWER_LINE);
      const file = notionFile({ ...notion, bodyHtml }, 'Physics', () => undefined);
      const { html, hadProperties } = readMarkdown(file);
      expect(hadProperties).toBe(true);
      expect(meaningOf(html)).toEqual(meaningOf(bodyHtml));
    }),
    { numRuns: 200 },
  );
});
