import type { Node } from '@tiptap/pm/model';
import { rubyText } from '../paste/ruby';
import { latexText } from './latexText';
import { formulaOf } from './mathNodes';

const SHIFTS: Record<string, string> = { superscript: '^', subscript: '_' };

/**
 * A line's selected content as LaTeX. Text alone is taken for source that the learner typed, while
 * words beside a formula are prose.
 */
export function sourceOf(selected: readonly Node[]): string {
  const hasFormula = selected.some(formulaOf);
  return selected
    .map(node => {
      const { text, marks } = node;
      if (node.type.name === 'ruby') return latexText(rubyText(node));
      if (text === undefined) return formulaOf(node)?.latex.concat(' ') ?? ' ';
      const source = hasFormula && /\p{L}{2}|[%#$&]/u.test(text) ? latexText(text) : text;
      const shift = marks.map(({ type }) => SHIFTS[type.name]).find(Boolean);
      return shift ? `${shift}{${source}}` : source;
    })
    .join('')
    .trim();
}
