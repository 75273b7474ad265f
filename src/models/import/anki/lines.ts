import { escapeText } from 'entities/escape';
import { editorBody } from '../../body/editorBody/editorBody';
import { HIDDEN_ATTRIBUTE } from '../../body/html';
import { hasVisibleCharacter, storable } from '../../text/characters';
import type { Element } from './elements';
import type { Spend } from './filling';

export const RULE = '<hr>';
const BREAK = '<br>';

/** A line of a card or, whole, a list, a table, a quote or a block of code. */
export interface Line {
  html: string;
  /** `p` or a heading's tag. What brings its own tags has none. */
  tag: string;
  /** Only a line break parts it from the line before. */
  continues: boolean;
  /** Its text for a title, without hints. */
  words: string;
  /** Equal for lines that say the same, whatever they hide. */
  key: string;
  /** The places of the fields that it shows. */
  fields: number[];
  /** It names the deck, the tags or the note's type. */
  hasLabel: boolean;
  /** Nothing is lost if it becomes a title. */
  isPlain: boolean;
}

/** Where a bit of content stands. */
export interface Setting {
  element: Element;
  /** The place of its field, or what else it comes from. */
  source: number | 'label' | 'template';
  /** The hidden parts that it lies in, outermost first. */
  parts: string[];
  isAside: boolean;
}

/** Something that is not text, or that stands for it. */
export interface Thing {
  html: string;
  words?: string;
  key?: string;
}

export interface LineWriter {
  text(text: string, setting: Setting): void;
  thing(thing: Thing, setting: Setting): void;
  lineBreak(): void;
  /** The edge of a block. What follows goes into `tag`. */
  edge(tag?: string): void;
  /** A rule, or a formula on a line of its own. */
  block(thing: Thing, setting: Setting): void;
  /** A tag of a list, a table, a quote or code, which `step` says to lead in or out of one. */
  structure(html: string, step: number): void;
  end(): Line[];
}

const LAYOUT = /[ \t\r\n\f]{2,}|[\t\r\n\f]/g;
/** Anki's editor strews these between words. Several in a row, or before a line, are an indent. */
const LONE_HARD_SPACE = /\u00a0(?<![ \u00a0]\u00a0)(?![ \u00a0])/g;

const newLine = (tag: string, continues: boolean): Line => ({
  html: '',
  tag,
  continues,
  words: '',
  key: '',
  fields: [],
  hasLabel: false,
  isPlain: true,
});

/** A word is in one part only. A note whose clozes overlap is read again, with those apart. */
function within(html: string, { element, parts: [part] }: Setting): string {
  const formatted = element.opening + html + element.closing;
  return part ? `<span ${HIDDEN_ATTRIBUTE}="${part}">${formatted}</span>` : formatted;
}

export function createLineWriter(spend: Spend): LineWriter {
  const lines: Line[] = [];
  let line = newLine('p', false);
  let formats: string | undefined;
  let depth = 0;
  let codeDepth = 0;
  /** A space is written only once more follows on its line. Null at a line's start. */
  let gap: string | null = null;

  function endLine(tag: string, byBreak: boolean): void {
    const { html, key } = line;
    const isKept = hasVisibleCharacter(key) || html === RULE || html.includes(HIDDEN_ATTRIBUTE);
    if (isKept) {
      line.key = key.replace(/\s+/g, '');
      lines.push(line);
    }
    line = newLine(tag, byBreak && isKept);
    formats = undefined;
    gap = null;
  }

  function part(html: string): void {
    line.html += html;
    line.words += ' ';
    gap = null;
  }

  function add({ html, words = '', key = words }: Thing, setting: Setting): void {
    const { source, element, isAside } = setting;
    // Each piece repeats the link around it, however long that is.
    spend(html.length + (gap?.length ?? 0));
    line.html += (gap ?? '') + html;
    // An aside alone makes a line too, and the front of a cloze may have one that its back has not.
    line.key += isAside ? (line.key ? '' : '?') : key;
    if (!isAside) line.words += (gap ? ' ' : '') + (element.shift?.(words) ?? words);
    if (typeof source === 'number' && !line.fields.includes(source)) line.fields.push(source);
    line.hasLabel ||= source === 'label';
    gap = '';
  }

  function addWords(words: string, setting: Setting): void {
    const { isProse, opening } = setting.element;
    // Stress on a part of a line may say which word is asked.
    line.isPlain &&= isProse && opening === (formats ??= opening);
    add({ html: within(escapeText(words), setting), words }, setting);
  }

  /** A block of code holds only text, so it is cut around anything else. */
  const outsideCode = (html: string): string =>
    '</pre>'.repeat(codeDepth) + html + '<pre>'.repeat(codeDepth);

  function lineBreak(): void {
    if (depth > 0) part(gap === BREAK ? BREAK + BREAK : BREAK);
    else endLine(line.tag, true);
  }

  return {
    text(text, setting) {
      if (setting.element.keepsSpace) {
        text.split(/\r?\n/).forEach((words, at) => {
          if (at > 0) lineBreak();
          if (words) addWords(words, setting);
        });
        return;
      }
      const spaced = text.replace(LAYOUT, ' ').replace(LONE_HARD_SPACE, ' ');
      const words = spaced.slice(
        Number(spaced.startsWith(' ')),
        spaced.endsWith(' ') ? -1 : undefined,
      );
      if (spaced.startsWith(' ') && gap === '') gap = within(' ', setting);
      if (words === '') return;
      addWords(words, setting);
      if (spaced.endsWith(' ')) gap = within(' ', setting);
    },
    thing(thing, setting) {
      line.isPlain = false;
      add({ ...thing, html: thing.html && outsideCode(within(thing.html, setting)) }, setting);
    },
    lineBreak,
    edge(tag = 'p') {
      if (depth === 0) endLine(tag, false);
      else if (gap === null) return;
      // Code has no blocks. Elsewhere an empty one parts what stands on its two sides.
      else if (codeDepth > 0) gap = BREAK;
      else part('<div></div>');
    },
    block(thing, setting) {
      if (depth === 0) endLine('', false);
      line.isPlain = false;
      gap = null;
      add(
        { ...thing, html: outsideCode(thing.html === RULE ? RULE : within(thing.html, setting)) },
        setting,
      );
      if (depth === 0) endLine('p', false);
      gap = null;
    },
    structure(html, step) {
      if (depth === 0) endLine('', false);
      line.isPlain = false;
      part(html);
      depth += step;
      if (html.endsWith('pre>')) codeDepth += step;
      if (depth === 0) endLine('p', false);
    },
    end() {
      endLine('p', false);
      return lines;
    },
  };
}

/** Paragraphs with formats that do not meet are as the editor would write them, and most fields are. */
const SIMPLE_MARKUP = /<\/?p>|<br>|<(strong|em|u|span)\b[^<>]*>[^<]+<\/\1>(?!<\1)/g;

/** Lines as a body, or as one half of one. */
export function bodyOf(all: Line[]): string {
  // A line may have only words for the title.
  const lines = all.filter(({ html }) => html !== '');
  const joins = (at: number): boolean => Boolean(lines[at]?.continues && lines[at - 1]?.tag);
  const html = lines.map(({ html, tag }, at) =>
    tag ? `${joins(at) ? BREAK : `<${tag}>`}${html}${joins(at + 1) ? '' : `</${tag}>`}` : html,
  );
  const joined = storable(html.join('').replaceAll('<pre></pre>', ''));
  return joined.replace(SIMPLE_MARKUP, '').includes('<') ? editorBody(joined) : joined;
}
