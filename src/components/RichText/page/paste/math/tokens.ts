import katex from 'katex';
import { MathMLToLaTeX } from 'mathml-to-latex';
import { latexText } from '../../math/latexText';

const FONTS: Record<string, string | undefined> = {
  bold: 'mathbf',
  'bold-italic': 'boldsymbol',
  'double-struck': 'mathbb',
  fraktur: 'mathfrak',
  monospace: 'mathtt',
  'sans-serif': 'mathsf',
  script: 'mathcal',
};

const SIGNS: Record<string, string | undefined> = {
  '\\': '\\backslash ',
  '^': '\\wedge ',
  '~': '\\sim ',
  '−': '-',
  '∗': '*',
  '′': '\\prime ',
  '″': '\\prime\\prime ',
  '‴': '\\prime\\prime\\prime ',
  '∉': '\\notin ',
  '‖': '\\|',
  '∥': '\\|',
  '∣': '|',
  µ: '\\mu ',
};

const FUNCTIONS =
  /^((arc)?(sin|cos|tan)|(sin|cos|tan|cot)h|cot|sec|csc|ln|lg|log|exp|lim|max|min|sup|inf|det|gcd|dim|ker|arg|deg)$/;
const STRUCK_OUT = '\u0338';
const RESERVED = /[#$%&_{}]/;
const INVISIBLE = /[\u2061-\u2064\u200b]/g;

const names = new Map<string, string>();

/** The library's name for a sign is often only similar (∓ is "+-"), so KaTeX must draw it alike. */
function nameOf(sign: string): string {
  if (!names.has(sign)) {
    const name = MathMLToLaTeX.convert(`<math><mo>${sign}</mo></math>`);
    const drawn = katex.renderToString(name, {
      output: 'mathml',
      throwOnError: false,
      strict: false,
    });
    names.set(sign, /^\\[a-z]+$/i.test(name) && drawn.includes(`>${sign}</m`) ? `${name} ` : sign);
  }
  return names.get(sign) ?? sign;
}

export const signsAsLatex = (text: string): string =>
  text
    .replace(/[^a-z\d]/giu, sign => {
      if (RESERVED.test(sign)) return `\\${sign}`;
      return SIGNS[sign] ?? (sign <= '\x7f' ? sign : nameOf(sign));
    })
    .trim();

/** The LaTeX of one of MathML's leaves: a name, a number, an operator or text. */
export function tokenAsLatex(token: Element): string {
  const text = token.textContent.replace(INVISIBLE, '').replace(/\s+/g, ' ');
  if (token.matches('mtext, ms')) {
    if (!text.trim()) return text && '\\,';
    return latexText(text);
  }
  const name = text.trim();
  if (name.endsWith(STRUCK_OUT)) return `\\not ${signsAsLatex(name.slice(0, -1))}`;
  if (FUNCTIONS.test(name)) return `\\${name}`;
  const variant = token.getAttribute('mathvariant') ?? '';
  const upright = /^[a-z]{2,}$/i.test(name) || (variant === 'normal' && /^[a-z]$/i.test(name));
  const font = FONTS[variant] ?? (upright && 'mathrm');
  return font ? `\\${font}{${signsAsLatex(name)}}` : signsAsLatex(name);
}

/** LaTeX ignores spaces, so without this `x = 1 \quad 2x` would read as "x = 12x". */
export function spaceAsLatex(space: Element): string {
  const ems = Number(/^([\d.]+)em$/.exec(space.getAttribute('width') ?? '')?.[1]);
  return ems >= 1 ? '\\quad' : ems > 0 ? '\\;' : '';
}
