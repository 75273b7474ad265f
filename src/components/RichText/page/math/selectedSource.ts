import type { Node } from '@tiptap/pm/model';
import { formulaOf } from './mathNodes';

const SHIFTS: Record<string, string> = { superscript: '^', subscript: '_' };
const SPELLED_OUT: Record<string, string> = {
  '\\': '\\textbackslash{}',
  '^': '\\textasciicircum{}',
  '~': '\\textasciitilde{}',
};

const asProse = (text: string): string =>
  `\\text{${text.replace(/[\\^~#$%&_{}]/g, sign => SPELLED_OUT[sign] ?? `\\${sign}`)}}`;

/**
 * A line's selected content as LaTeX. Text alone is taken for source that the learner typed, while
 * words beside a formula are prose.
 */
export function sourceOf(selected: readonly Node[]): string {
  const hasFormula = selected.some(formulaOf);
  return selected
    .map(node => {
      const { text, marks } = node;
      if (text === undefined) return formulaOf(node)?.latex.concat(' ') ?? ' ';
      const source = hasFormula && /\p{L}{2}|[%#$&]/u.test(text) ? asProse(text) : text;
      const shift = marks.map(({ type }) => SHIFTS[type.name]).find(Boolean);
      return shift ? `${shift}{${source}}` : source;
    })
    .join('')
    .trim();
}
