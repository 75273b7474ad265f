import { escapeText } from 'entities/escape';
import { Parser } from 'htmlparser2';
import { UserError } from '../../../shared/errors';
import { strings } from '../../../shared/strings';
import { attribute } from '../../body/editorBody/line';
import type { Box } from '../../body/files';
import { MATH_TYPES } from '../../body/html';
import { hasVisibleCharacter } from '../../text/characters';
import { readableFormula } from '../../text/readableFormula';
import { partFor } from './clozes';
import { cardElement, elementOf, type Attributes } from './elements';
import { tooLarge, type Spend } from './filling';
import { withFormulaMarks } from './formulas';
import { createLineWriter, RULE, type Line, type Setting, type Thing } from './lines';
import { hasMark, mark, SIGN, tokensOf, withoutMarks, type Token } from './marks';
import { fileThing, type Media } from './media';
import { workOfMatching, type Rule } from './styles';

/** Years of editing leave a field some hundreds deep. */
const MAX_DEPTH = 1000;
/** More than a notion's body can hold. */
const MAX_ELEMENTS = 20_000;
const SOUND = /\[sound:([^\]<>]{1,500})\]/g;
const SPEECH = /\[anki:tts[^]*?(?:\[\/anki:tts\]|$)/g;
const STRUCTURE = /^([uo]l|li|table|caption|t[rdh]|blockquote|pre)$/;
const HEADING = /^h[1-6]$/;
const PLAYER = /^(audio|video|source|embed)$/;
const SPANS = ['colspan', 'rowspan'];
const KEPT_ATTRIBUTES: Partial<Record<string, string[]>> = { td: SPANS, th: SPANS, ol: ['start'] };

/** What one side of a card shows. */
export interface Side {
  lines: Line[];
  /** The hidden parts that have something in them. */
  parts: Set<string>;
  /** Those that have another part within them. */
  outerParts: Set<string>;
  /** It has something of the note's, besides the marks of missing files. */
  showsNote: boolean;
  lacksFile: boolean;
  /** One of the note's pictures is meant to cover another. */
  isOverlaid: boolean;
  /** It has something that it does not show. */
  hides: boolean;
}

export interface SideOptions {
  isBack: boolean;
  ord: number;
  rules: Rule[];
  media: Media;
  spend: Spend;
  /** Those of Image Occlusion, for the first picture. */
  boxesOn?: (name: string) => Box[];
}

function formulaThing(source: string, isBlock: boolean): Thing {
  const [tag, type] = isBlock ? ['div', MATH_TYPES.block] : ['span', MATH_TYPES.inline];
  const html = `<${tag} data-type="${type}"${attribute('data-latex', source)}></${tag}>`;
  return { html, words: readableFormula(source), key: source };
}

const withParts = (around: string[] = [], numbers: string): string[] => [
  ...new Set([...around, ...numbers.split(',').map(Number).map(partFor)]),
];

function openingTag(tag: string, attributes: Attributes): string {
  const kept = (KEPT_ATTRIBUTES[tag] ?? []).filter(name => /^\d+$/.test(attributes[name] ?? ''));
  return `<${tag}${kept.map(name => ` ${name}="${attributes[name]}"`).join('')}>`;
}

const withAllMarks = (html: string): string =>
  withFormulaMarks(
    html.replace(SPEECH, '').replace(SOUND, (_, name: string) => {
      // A template may write `[sound:{{Name}}]`, which is then that field's sound.
      const [, source] = tokensOf(name);
      const sound = mark(SIGN.sound, withoutMarks(name));
      return source?.sign ? mark(source.sign, source.value) + sound + mark(SIGN.template) : sound;
    }),
  );

/** Reads a filled-in template as a browser would show it, without running anything. */
export function readSide(html: string, options: SideOptions): Side {
  const { isBack, rules, media, spend } = options;
  const writer = createLineWriter(spend);
  const matching = workOfMatching(rules);
  const side: Side = {
    lines: [],
    parts: new Set(),
    outerParts: new Set(),
    showsNote: false,
    lacksFile: false,
    isOverlaid: false,
    hides: false,
  };
  const open = [cardElement(options.ord)];
  /** For each open cloze, its parts and those around it. */
  const clozes: string[][] = [[]];
  let source: Setting['source'] = 'template';
  let { boxesOn } = options;
  let [asides, elements, pictures, overlays] = [0, 0, 0, 0];
  let ruby:
    { base: string; reading: string; parts: string[]; from?: Setting['source'] } | undefined;
  let pending = '';

  const setting = (): Setting => ({
    element: open.at(-1)!,
    source,
    parts: clozes.at(-1) ?? [],
    isAside: asides > 0,
  });

  const isShown = ({ element: { shows }, source }: Setting): boolean =>
    shows === 'all' || (shows === 'note' && typeof source === 'number');

  function count({ source, parts }: Setting): void {
    side.showsNote ||= typeof source === 'number';
    for (const part of parts) side.parts.add(part);
    for (const part of parts.slice(0, -1)) side.outerParts.add(part);
  }

  function addText(text: string, at: Setting): void {
    if (ruby) {
      ruby[open.some(({ tag }) => tag === 'rt') ? 'reading' : 'base'] += text;
      if (at.parts.length > ruby.parts.length) ruby.parts = at.parts;
      ruby.from ??= at.source;
      return;
    }
    writer.text(text, at);
    if (hasVisibleCharacter(text) || (at.parts.length > 0 && text.trim())) count(at);
  }

  /** Each reading ends a word, though one element may hold several. */
  function endRuby(): void {
    if (!ruby) return;
    const { base, reading, parts, from = source } = ruby;
    const at = { ...setting(), parts, source: from };
    ruby = undefined;
    if (!hasVisibleCharacter(reading)) return addText(base, at);
    const html = `<ruby>${escapeText(base)}<rt>${escapeText(reading)}</rt></ruby>`;
    writer.thing({ html, words: base.trim(), key: base + reading }, at);
    count(at);
  }

  /** A template's own pictures and sounds are its decoration. */
  function addFile(kind: 'picture' | 'sound', name: string, at: Setting, description = ''): void {
    if (typeof at.source !== 'number' || name.trim() === '') return;
    const masks = (kind === 'picture' && boxesOn?.(name)) || [];
    const file = fileThing(media, kind, name.trim(), { description, masks, parts: at.parts });
    if (kind === 'picture') boxesOn = undefined;
    const space = file.is === kind ? '' : ' ';
    writer.text(space, at);
    // A picture is hidden by its boxes.
    writer.thing(file, file.is === 'picture' ? { ...at, parts: [] } : at);
    writer.text(space, at);
    side.lacksFile ||= file.is === 'missing';
    if (file.is !== 'missing' || at.parts.length > 0) count(at);
    if (file.is === 'picture') for (const { part } of masks) count({ ...at, parts: [part] });
  }

  function addFormula({ sign, value }: Token, at: Setting): void {
    if (!hasVisibleCharacter(value)) return;
    const isBlock = sign === SIGN.blockFormula;
    const thing = formulaThing(value, isBlock);
    if (sign === SIGN.plainFormula) return writer.thing({ ...thing, html: '' }, at);
    writer[isBlock ? 'block' : 'thing'](thing, at);
    count(at);
  }

  function follow(token: Token): void {
    const { sign, value } = token;
    if (sign === SIGN.field) source = Number(value);
    else if (sign === SIGN.label) source = 'label';
    else if (sign === SIGN.template) source = 'template';
    else if (sign === SIGN.cloze) clozes.push(withParts(clozes.at(-1), value));
    else if (sign === SIGN.clozeEnd) clozes.pop();
    else if (sign === SIGN.aside) asides++;
    else if (sign === SIGN.asideEnd) asides--;
    else if (value !== '') {
      const at = setting();
      if (!isShown(at)) return;
      if (!sign) addText(value, at);
      else if (sign === SIGN.sound) addFile('sound', value, at);
      else addFormula(token, at);
    }
  }

  function flush(): void {
    if (pending !== '') tokensOf(pending).forEach(follow);
    pending = '';
  }

  function addSource(tag: string, { src = '', alt = '' }: Attributes): void {
    // A template may write `<img src="{{Name}}">`. A player's own content is never shown.
    const named = hasMark(src, SIGN.field) ? Number(tokensOf(src)[1]?.value) : source;
    const element = open.findLast(each => !PLAYER.test(each.tag))!;
    const at = { ...setting(), element, source: named };
    if (tag === 'img' && typeof named === 'number') {
      pictures++;
      if (element.isOverlay) overlays++;
    }
    const kind = tag === 'img' ? 'picture' : 'sound';
    if (isShown(at)) addFile(kind, withoutMarks(src), at, withoutMarks(alt));
  }

  new Parser({
    ontext: text => void (pending += text),
    onopentag(tag, attributes) {
      flush();
      spend(matching(open.length));
      const element = elementOf(tag, attributes, { open, rules, isBack });
      if (open.push(element) > MAX_DEPTH) throw new UserError(strings.anki.leftOut.deepMarkup);
      if (++elements > MAX_ELEMENTS) throw tooLarge();
      side.hides ||= element.shows !== 'all';
      if (tag === 'img' || PLAYER.test(tag)) return addSource(tag, attributes);
      if (element.shows === 'none') return;
      if (tag === 'br') writer.lineBreak();
      else if (tag === 'hr') writer.block({ html: RULE }, setting());
      else if (tag === 'ruby') ruby ??= { base: '', reading: '', parts: [] };
      else if (STRUCTURE.test(tag)) writer.structure(openingTag(tag, attributes), 1);
      else if (element.isBlock) writer.edge(HEADING.test(tag) ? tag : 'p');
    },
    onclosetag() {
      flush();
      const { tag, shows, isBlock } = open.pop()!;
      if (shows === 'none') return;
      if (tag === 'ruby' || (tag === 'rt' && ruby)) {
        endRuby();
        if (tag === 'rt') ruby = { base: '', reading: '', parts: [] };
      } else if (STRUCTURE.test(tag)) writer.structure(`</${tag}>`, -1);
      else if (isBlock) writer.edge();
    },
    onend: flush,
  }).end(withAllMarks(html));

  side.lines = writer.end();
  side.isOverlaid = overlays > 0 && pictures > 1;
  return side;
}
