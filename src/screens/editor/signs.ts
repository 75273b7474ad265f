import type { strings } from '../../shared/strings';

export interface Sign {
  name: keyof typeof strings.editor.signs;
  face: string;
  /** The LaTeX before the cursor and, where the sign holds something, after it. */
  before: string;
  after?: string;
}

export const SIGNS: readonly Sign[] = [
  { name: 'fraction', face: 'a⁄b', before: '\\frac{', after: '}{}' },
  { name: 'power', face: 'x²', before: '^{', after: '}' },
  { name: 'index', face: 'x₂', before: '_{', after: '}' },
  { name: 'root', face: '√x', before: '\\sqrt{', after: '}' },
  { name: 'chemistry', face: 'H₂O', before: '\\ce{', after: '}' },
  { name: 'alpha', face: 'α', before: '\\alpha ' },
  { name: 'beta', face: 'β', before: '\\beta ' },
  { name: 'gamma', face: 'γ', before: '\\gamma ' },
  { name: 'delta', face: 'Δ', before: '\\Delta ' },
  { name: 'theta', face: 'θ', before: '\\theta ' },
  { name: 'lambda', face: 'λ', before: '\\lambda ' },
  { name: 'mu', face: 'μ', before: '\\mu ' },
  { name: 'pi', face: 'π', before: '\\pi ' },
  { name: 'sigma', face: 'σ', before: '\\sigma ' },
  { name: 'omega', face: 'ω', before: '\\omega ' },
  { name: 'times', face: '×', before: '\\times ' },
  { name: 'arrow', face: '→', before: '\\to ' },
  { name: 'sum', face: '∑', before: '\\sum ' },
  { name: 'integral', face: '∫', before: '\\int ' },
  { name: 'infinity', face: '∞', before: '\\infty ' },
];

export interface Selection {
  start: number;
  end: number;
}

/** A sign that holds something wraps the selection. The cursor goes to its first empty place. */
export function withSign(
  latex: string,
  { start, end }: Selection,
  { before, after }: Sign,
): { latex: string; cursor: number } {
  const sign = after ? before + latex.slice(start, end) + after : before;
  const gap = sign.indexOf('{}');
  return {
    latex: latex.slice(0, start) + sign + latex.slice(end),
    cursor: start + (gap < 0 ? sign.length : gap + 1),
  };
}
