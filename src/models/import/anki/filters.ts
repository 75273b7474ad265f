import { MARK_EDGES, withoutTags } from './marks';

/** `漢字[かんじ]`. A space before it only says where the word begins. */
const READING = new RegExp(` ?([^ >\\]\\\\${MARK_EDGES}]{1,60}?)\\[(?!sound:)([^[\\]]+)\\]`, 'g');

const withReadings = (html: string, replacement: string): string =>
  html.includes('[') ? html.replaceAll('&nbsp;', ' ').replace(READING, replacement) : html;

type Filter = (html: string, isBack: boolean) => string;

const onBack: Filter = (html, isBack) => (isBack ? `<div>${html}</div>` : '');

const FILTERS = new Map<string, Filter>([
  ['text', withoutTags],
  ['furigana', html => withReadings(html, '<ruby>$1<rt>$2</rt></ruby>')],
  ['kana', html => withReadings(html, '$2')],
  ['kanji', html => withReadings(html, '$1')],
  // A card here has nothing to tap for a hint, and what is to be typed is its answer.
  ['hint', onBack],
  ['type', onBack],
]);

/** They repeat in another form what the card shows anyway. */
const isSilent = (filters: string[]): boolean =>
  filters.some(name => name === 'cloze-only' || name.startsWith('tts')) ||
  (filters.includes('type') && filters.includes('cloze'));

/** A field after its filters, less `cloze`. Those of add-ons are passed over, as in Anki. */
export const filtered = (html: string, filters: string[], isBack: boolean): string =>
  isSilent(filters)
    ? ''
    : filters.reduce((text, name) => FILTERS.get(name)?.(text, isBack) ?? text, html);

/** Whether a front that has these filters keeps their field from sight. */
export const waitsForBack = (filters: string[]): boolean =>
  filters.some(name => FILTERS.get(name) === onBack);
