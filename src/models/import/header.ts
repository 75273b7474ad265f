import { fold } from '../text/search';
import { commonest, filledCells, type Row } from './rows';

const words = (list: string): Set<string> => new Set(fold(list).split(/\s+/));

// A header pairs a name of the first kind with one of the second, or names two languages. So
// "question, pregunta" and "English, inglés" are rows of a word list, and "question, answer" is not.
// Of several names of the first kind the earliest here asks, and a body has the second in this order.
const ASKED = words(`front vorderseite recto question frage pregunta domanda pergunta вопрос 问题 q
  prompt word wort mot palabra parola palavra слово 単語 单词 단어 term begriff terme término термин
  expression phrase vocabulary vocab kanji hanzi notion concept title country name topic`);
const ANSWERED =
  words(`reading kana pinyin back meaning definition translation answer body capital a
  bedeutung übersetzung antwort rückseite traduction réponse verso significado traducción definición
  respuesta traduzione risposta tradução resposta перевод значение ответ 意味 答案 释义 뜻 description
  explanation example note`);
const LANGUAGES =
  `english inglés anglais englisch английский 英語, spanish español, french français,
  german deutsch, italian italiano, portuguese português, russian русский, japanese 日本語,
  chinese mandarin 中文, korean 한국어, dutch, swedish, polish, ukrainian, greek, latin, turkish, arabic,
  hebrew, hindi, vietnamese, thai`
    .split(/,\s+/)
    .map(words);

/** How far down a table may begin. */
const MAX_PREAMBLE = 10;

/** What a column's name may stand for: "Words:" and "Front side" are "word" and "front". */
function readingsOf(cell: string): string[] {
  const name = fold(cell).replace(/:$/, '');
  return [name, name.replace(/s$| (side|text)$/, '')];
}

const isOf = (kind: Set<string>, cell: string): boolean =>
  readingsOf(cell).some(name => kind.has(name));

export const isHeader = ({ cells }: Row): boolean =>
  [ASKED, ANSWERED, ...LANGUAGES].filter(kind => cells.some(cell => isOf(kind, cell))).length > 1;

export interface Sides {
  titleColumn: number;
  /** None gives notions without a body. */
  bodyColumns: number[];
}

/** Which of the columns ask and answer, by their names as far as those tell, or else by their order. */
export function sidesByNames(columns: number[], names: string[]): Sides {
  const readings = names.map(readingsOf);
  const named = (kind: Set<string>): number[] => [
    ...new Set(
      [...kind].flatMap(name => columns.filter(column => readings[column]?.includes(name))),
    ),
  ];
  const languages = LANGUAGES.flatMap(named).sort((a, b) => a - b);
  const answers = named(ANSWERED);
  const unanswering = columns.filter(column => !answers.includes(column));
  const [titleColumn = 0] = [...named(ASKED), ...languages, ...unanswering, ...columns];

  const others = (some: number[]): number[] => some.filter(column => column !== titleColumn);
  const body = [...others(languages).slice(0, 1), ...others(answers)];
  return { titleColumn, bodyColumns: body.length > 0 ? body : others(columns).slice(0, 1) };
}

/** Whether a blank row stands above a row. */
const isApart = (rows: Row[], at: number): boolean =>
  (rows[at]?.line ?? 0) > (rows[at - 1]?.lastLine ?? 0) + 1;

/** Whether each of the first rows has fewer cells filled than any of the many below them. */
function areNarrower(rows: Row[], count: number): boolean {
  const widest = Math.max(...rows.slice(0, count).map(filledCells));
  return rows.length > 2 * count && rows.slice(count).every(row => filledCells(row) > widest);
}

/** Whether the first row is unlike the rest, though it could well be a notion. */
export const mayBeHeading = (rows: Row[]): boolean =>
  areNarrower(rows, 1) ||
  (rows.length > 2 && rows.findLastIndex((_, at) => isApart(rows, at)) === 1);

/** How many rows stand above the table: a title, or the details of an export. */
export function preambleLength(rows: Row[]): number {
  const top = rows.slice(0, MAX_PREAMBLE);
  const isBelowTitles = (at: number): boolean =>
    top.slice(0, at).every(row => filledCells(row) < filledCells(rows[at] ?? row));

  const gap = top.findIndex((_, at) => at > 0 && isApart(rows, at) && areNarrower(rows, at));
  const header = top.findIndex(
    (row, at) => at >= gap && isHeader(row) && (isApart(rows, at) || isBelowTitles(at)),
  );
  if (header >= 0) return header;
  if (gap >= 0) return gap;
  const usual = commonest(rows.map(filledCells).reverse());
  const first = usual > 1 ? top.findIndex(row => filledCells(row) > 1) : 0;
  // A row that only lacks its body has its separator, and no gap below it.
  const isTitle = (row: Row): boolean => row.cells.length === 1 || isApart(rows, first);
  return top.slice(0, Math.max(0, first)).findLastIndex(isTitle) + 1;
}
