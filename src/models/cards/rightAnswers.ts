import { bodyText } from '../body/bodyText';
import type { Notion } from '../records';
import type { Sides } from './sides';

/** A longer answer is recalled for its sense, not its letters. */
const LONGEST_ANSWER = 60;
const MOST_HTML = 4000;

const HAN = '\\u3005\\u3400-\\u9fff';
const HAN_RUN = new RegExp(`[${HAN}]+`, 'g');
const KANA = /^[\u3041-\u30ff\s]+$/;
/** As Anki writes a reading: 会[あ]う. */
const MARKED_READING = new RegExp(` ?([${HAN}]+)[[(（]([\\u3041-\\u30ff]+)[\\])）]`, 'g');
const BRACKETS = /\s*[[(（【]([^[\]()（）【】]*)[\])）】]/g;
/** A comma in "1,000" and a stroke in "km/h" part nothing, and nor does any within brackets. */
const BETWEEN_ANSWERS = /(?:[,;] |[、，；]| \/ )(?![^(]*\))/;
const RUBY = /<ruby>(.*?)<rt>(.*?)<\/rt><\/ruby>/gs;

export const alternativesIn = (text: string): string[] =>
  text.split(BETWEEN_ANSWERS).map(each => each.trim());

/** "会う (あう)" has the word's reading, and "会う (あ)" that of each run of characters. */
function readingOf(word: string, note: string): string[] {
  const runs = word.match(HAN_RUN) ?? [];
  if (runs.length === 0) return [];
  const readings = note.split(' ');
  const isWhole = new RegExp(`^${word.replace(/[^\p{L}]/gu, '').replace(HAN_RUN, '.+')}$`).test(
    note,
  );
  if (isWhole || !KANA.test(note) || readings.length !== runs.length) return [note];
  return [word.replace(HAN_RUN, () => readings.shift() ?? '')];
}

/** An answer as it stands, without what it has in brackets, with that spelt out, and as it is read. */
function formsOf(answer: string): string[] {
  const bare = answer.replace(BRACKETS, '').trim();
  const note = [...answer.matchAll(BRACKETS)].map(([, inside]) => inside).join(' ');
  if (!note) return [answer];
  const isMarked = answer.replace(MARKED_READING, '$1') === bare && !answer.startsWith(bare);
  const readings = isMarked ? [answer.replace(MARKED_READING, '$2')] : readingOf(bare, note);
  return [bare, answer, answer.replace(/[()]/g, ''), ...readings];
}

const written = (html: string): string => bodyText(html.replace(RUBY, '$1'));
const read = (html: string): string => bodyText(html.replace(RUBY, '$2'));

/** A body can give its title's reading above the same word, or as a line of kana. */
function readingsOfTitle({ title, bodyHtml }: Pick<Notion, 'title' | 'bodyHtml'>): string[] {
  if (!title.match(HAN_RUN) || bodyHtml.length > MOST_HTML) return [];
  const lines = written(bodyHtml).split('\n');
  const spelt = [...bodyHtml.matchAll(RUBY)].reduce(
    (word, [, base = '', reading = '']) => word.replace(bodyText(base), () => bodyText(reading)),
    title,
  );
  return [spelt, ...lines.filter(line => KANA.test(line))];
}

/** All that is right to type for a card. None if its answer is not one short line of text. */
export function rightAnswers(
  notion: Pick<Notion, 'title' | 'bodyHtml'>,
  { answer }: Sides,
): string[] {
  if (
    answer.of !== 'title' &&
    (answer.html.length > MOST_HTML || /data-latex|<table/.test(answer.html))
  )
    return [];
  const [line = '', ...readings] =
    answer.of === 'title'
      ? [notion.title, ...readingsOfTitle(notion)]
      : [written(answer.html), read(answer.html)];
  if (line === '' || line.includes('\n') || line.length > LONGEST_ANSWER) return [];
  const answers = [line, ...readings].flatMap(each => [each, ...alternativesIn(each)]);
  return [...new Set(answers.flatMap(formsOf))].filter(Boolean);
}
