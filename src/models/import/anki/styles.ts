// As much of CSS as says what a card shows. Rules for a state, such as `:hover`, or for a kind of
// screen are passed over.

const MAX_RULES = 500;
/** No template is this deep, and matching takes longer with each level. */
const MAX_DEPTH = 40;
const COMMENT = /\/\*[^]*?(?:\*\/|$)/g;
const PLAIN_SELECTOR = /^[\w\s.#>*\u0080-\uffff-]+$/;
const IMPORTANT = /\s*!important$/;

const HIDING = new Map([
  ['display', /^none$/],
  ['visibility', /^(hidden|collapse)$/],
  ['opacity', /^0(\.0*)?%?$/],
  ['color', /^transparent$/],
]);
/** Nothing else in a style sheet is read. */
const PROPERTIES = [...HIDING.keys(), 'animation', 'position', 'white-space'];

export type Style = ReadonlyMap<string, string>;

/** An element, or what a selector asks of one. */
export interface Named {
  tag: string;
  /** Its `#id` and each `.class`. */
  names: string[];
}

export interface Rule {
  /** The element, then those that it must lie in, from the inside out. */
  path: Named[];
  weight: number;
  /** How many tags and names it has. */
  size: number;
  style: Style;
}

const NO_STYLE: Style = new Map();

function parseStyle(text: string): Map<string, string> {
  const declarations = text.toLowerCase().split(';');
  return new Map(
    declarations.map(declaration => {
      const [name = '', value = ''] = declaration.split(':');
      return [name.trim(), value.trim().replace(/\s+/g, ' ')];
    }),
  );
}

function ruleOf(selector: string, style: Style): Rule {
  const path = selector
    .trim()
    .split(/[\s>]+/)
    .reverse()
    .map(compound => {
      const [tag = '', ...names] = `*${compound}`.split(/(?=[.#])/);
      return { tag: tag.replaceAll('*', '').toLowerCase(), names };
    });
  const weights = path.flatMap(({ tag, names }) => [
    tag ? 1 : 0,
    ...names.map(name => (name.startsWith('#') ? 1e6 : 1e3)),
  ]);
  return {
    path,
    style,
    size: weights.length,
    weight: weights.reduce((sum, weight) => sum + weight),
  };
}

export function parseRules(css: string): Rule[] {
  const rules: Rule[] = [];
  const heads: string[] = [];
  let text = '';
  for (const piece of css.replace(COMMENT, '').split(/([{}])/)) {
    if (piece === '{') heads.push(text.slice(text.lastIndexOf(';') + 1));
    else if (piece !== '}') text = piece;
    else {
      const selectors = heads.pop()?.split(',') ?? [];
      const style = new Map([...parseStyle(text)].filter(([name]) => PROPERTIES.includes(name)));
      if (heads.length > 0 || style.size === 0) continue;
      for (const selector of selectors) {
        if (rules.length < MAX_RULES && PLAIN_SELECTOR.test(selector) && selector.trim())
          rules.push(ruleOf(selector, style));
      }
    }
  }
  return rules;
}

const fits = (wanted: Named | undefined, { tag, names }: Named): boolean =>
  wanted !== undefined &&
  (wanted.tag === '' || wanted.tag === tag) &&
  wanted.names.every(name => names.includes(name));

function applies({ path }: Rule, element: Named, around: Named[]): boolean {
  if (!fits(path[0], element)) return false;
  const found = around.reduceRight((count, outer) => count + Number(fits(path[count], outer)), 1);
  return found === path.length;
}

/** The most work that an element's style can be at a depth. A character is as much as 20 names. */
export function workOfMatching(rules: Rule[]): (depth: number) => number {
  const size = rules.reduce((sum, rule) => sum + rule.size, 0);
  return depth => (depth > MAX_DEPTH ? 0 : (depth * size) / 20);
}

/** An element's style, by the rules and its own attribute. `around` starts with the outermost. */
export function styleOf(element: Named, around: Named[], rules: Rule[], own = ''): Style {
  const matching =
    around.length > MAX_DEPTH ? [] : rules.filter(rule => applies(rule, element, around));
  if (matching.length === 0 && own === '') return NO_STYLE;
  const styles = matching.sort((a, b) => a.weight - b.weight).map(({ style }) => style);
  const all = [...styles, parseStyle(own)].flatMap(style => [...style]);
  const important = all.filter(([, value]) => IMPORTANT.test(value));
  return new Map(
    [...all, ...important].map(([name, value]) => [name, value.replace(IMPORTANT, '')]),
  );
}

/** What is animated fades in. */
export const isHidden = (style: Style): boolean =>
  style.size > 0 &&
  [...HIDING].some(
    ([name, hiding]) =>
      hiding.test(style.get(name) ?? '') && !(name === 'opacity' && style.has('animation')),
  );
