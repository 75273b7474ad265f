import { fold } from '../text/search';
import { commonest, filledCells, type Row } from './rows';

const words = (list: string): Set<string> => new Set(fold(list).split(/\s+/));

// A header pairs a name of the first kind with one of the second, or names two languages. So
// "question, pregunta" and "English, inglés" are rows of a word list, and "question, answer" is not.
const ASKED = words(`front word term title question prompt name concept phrase expression vocabulary
  vocab kanji hanzi country topic notion q wort begriff frage vorderseite mot terme recto palabra
  término pregunta parola domanda palavra pergunta слово термин вопрос 単語 问题 单词 단어`);
const ANSWERED = words(`back meaning definition translation answer body description explanation note
  example reading pinyin capital a bedeutung übersetzung antwort rückseite traduction réponse verso
  significado traducción definición respuesta traduzione risposta tradução resposta перевод значение
  ответ 意味 答案 释义 뜻`);
const LANGUAGES =
  `english inglés anglais englisch английский 英語, spanish español, french français,
  german deutsch, italian italiano, portuguese português, russian русский, japanese 日本語,
  chinese mandarin 中文, korean 한국어, dutch, swedish, polish, ukrainian, greek, latin, turkish, arabic,
  hebrew, hindi, vietnamese, thai`
    .split(/,\s+/)
    .map(words);

/** How far down a table may begin. */
const MAX_PREAMBLE = 10;

export function isHeader({ cells }: Row): boolean {
  const names = cells.filter(Boolean).map(cell => fold(cell).replace(/:$/, ''));
  const has = (kind: Set<string>): boolean =>
    names.some(name => kind.has(name) || kind.has(name.replace(/s$| (side|text)$/, '')));
  return [ASKED, ANSWERED, ...LANGUAGES].filter(has).length > 1;
}

/** How many rows stand above the table: a title, or the details of an export. */
export function preambleLength(rows: Row[]): number {
  const top = rows.slice(0, MAX_PREAMBLE);
  const isApart = (at: number): boolean =>
    (rows[at]?.line ?? 0) > (rows[at - 1]?.lastLine ?? 0) + 1;
  const isBelowTitles = (at: number): boolean =>
    top.slice(0, at).every(row => filledCells(row) < filledCells(rows[at] ?? row));

  const header = top.findIndex((row, at) => isHeader(row) && (isApart(at) || isBelowTitles(at)));
  if (header >= 0) return header;
  const usual = commonest(rows.map(filledCells).reverse());
  return usual > 1
    ? Math.max(
        0,
        top.findIndex(row => filledCells(row) > 1),
      )
    : 0;
}
