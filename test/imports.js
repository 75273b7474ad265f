// Importing as the screen does it, for tests below the screen.
import { compareWithJournal } from '../src/api/transfer/import/compare';
import { runImport } from '../src/api/transfer/import/runImport';
import { undoImport } from '../src/api/transfer/import/undoImport';
import { FIRST_CHOICES } from '../src/models/import/choices';
import { derivedId } from '../src/models/import/ids';
import { defaultLayout } from '../src/models/import/layout';
import { readList } from '../src/models/import/list';
import { listSource } from '../src/models/import/listSource';

export const goOn = async () => {};

export function sourceOfList(text, layout = {}, separators = undefined) {
  const list = readList(text, separators);
  return listSource(list, { ...defaultLayout(list), ...layout }, goOn);
}

/** A source as a package gives it. A note is a title, and `answers` are [instant, result] pairs. */
export function deckOf(notes, more = {}) {
  const entries = notes.map(({ answers = [], ...note }) => ({
    id: derivedId('test', note.title),
    bodyHtml: `<p>about ${note.title}</p>`,
    bothWays: false,
    category: 'Deck',
    answers: answers.map(([instant, result = 'knew']) => {
      const answeredAt = Date.parse(instant);
      return { key: `${answeredAt}`, part: 'whole', result, answeredAt };
    }),
    ...note,
  }));
  const count = entries.flatMap(({ answers }) => answers).length;
  const history = { count, answersTo: some => some.map(({ answers }) => answers) };
  return { entries, history, leftOut: [], remarks: [], ...more };
}

export const compare = (device, source) => device.query(compareWithJournal, source, goOn);

/** Imports a source, or the text of a list, on a device of `newDevice`. */
export async function bringIn(device, given, choices = {}, checkpoint = goOn) {
  const source = typeof given === 'string' ? await sourceOfList(given) : given;
  const comparison = await compare(device, source);
  const job = { source, comparison, choices: { ...FIRST_CHOICES, ...choices } };
  return runImport(device.journal, job, checkpoint);
}

export const undo = device => device.change(undoImport, goOn);
