import { partsOf } from '../cards/parts';
import { isBlank } from '../body/isBlank';
import { HIDDEN_ATTRIBUTE } from '../body/html';
import { BOXES_ATTRIBUTE } from '../body/files';
import { UNCATEGORIZED } from '../category';
import { placesIn } from './fileList';
import type { Entry, PastAnswer, Source } from './source';

/** The numbers of new cards a day that Import offers. */
export const PACES = [10, 20, 50, Infinity] as const;

/** What the learner chooses in the preview. */
export interface Choices {
  /** For entries without a category of their own, or for all if those are not used. */
  categoryId: string;
  usesCategories: boolean;
  bothWays: boolean;
  takesHistory: boolean;
  /** With a history, the journal switches to the adaptive schedule. */
  isAdaptive: boolean;
  /** Undefined leaves these two to what the source and the journal suggest. */
  quizzesUnmarked?: boolean;
  bringsBack?: boolean;
  /** New cards a day. Undefined leaves the setting as it is. */
  pace?: number;
}

export const FIRST_CHOICES: Choices = {
  categoryId: UNCATEGORIZED,
  usesCategories: true,
  bothWays: false,
  takesHistory: true,
  isAdaptive: true,
};

/** How a source's entries stand to the journal. */
export interface Comparison {
  /** The id of the notion that is here already, by the id of its entry. */
  held: Map<string, string>;
  /** The ids of those that the learner has deleted. Those of an undone import are not among them. */
  deleted: Set<string>;
  /** How many of its answers the journal has, by the id of an entry. */
  heldAnswers: Map<string, number>;
}

/** What was deleted stays so, unless the learner has deleted all and now asks for it again. */
export const bringsBack = ({ held }: Comparison, choices: Choices): boolean =>
  choices.bringsBack ?? held.size === 0;

export const quizzesUnmarked = (source: Source, choices: Choices): boolean =>
  choices.quizzesUnmarked ?? source.quizzesUnmarked ?? false;

export const isReversible = ({ bodyHtml }: Entry): boolean =>
  ![HIDDEN_ATTRIBUTE, BOXES_ATTRIBUTE].some(name => bodyHtml.includes(name)) && !isBlank(bodyHtml);

/** The entries that will become notions, as the choices make them. */
export function chosenEntries(source: Source, comparison: Comparison, choices: Choices): Entry[] {
  const { held, deleted } = comparison;
  const skipsDeleted = !bringsBack(comparison, choices);
  const stopsUnmarked = !quizzesUnmarked(source, choices);
  return source.entries
    .filter(({ id }) => !held.has(id) && !(skipsDeleted && deleted.has(id)))
    .map(entry => {
      const bothWays = entry.bothWays || (choices.bothWays && isReversible(entry));
      const isStopped = stopsUnmarked && entry.isUnmarked;
      const stopped = isStopped ? partsOf({ ...entry, bothWays }) : entry.stopped;
      return { ...entry, bothWays, stopped };
    });
}

/** What an import will add. */
export interface Tally {
  cards: number;
  stopped: number;
  /** Cards that are neither stopped nor answered. */
  waiting: number;
  files: number;
  /** Those of the history that the journal lacks, whether or not it is taken. */
  answers: number;
}

const answersTo = (entry: Entry, { history }: Source): PastAnswer[] =>
  history?.answersTo([entry])[0] ?? [];

/** The answers that the journal lacks, to the chosen entries and to those that it holds. */
export const countNewAnswers = (
  chosen: Entry[],
  source: Source,
  { held, heldAnswers }: Comparison,
): number =>
  [...chosen, ...source.entries.filter(({ id }) => held.has(id))].reduce(
    (sum, entry) => sum + answersTo(entry, source).length - (heldAnswers.get(entry.id) ?? 0),
    0,
  );

export function tallyOf(
  chosen: Entry[],
  source: Source,
  comparison: Comparison,
  { takesHistory }: Choices,
): Tally {
  const tally = {
    cards: 0,
    stopped: 0,
    waiting: 0,
    answers: countNewAnswers([], source, comparison),
  };
  for (const entry of chosen) {
    const answers = answersTo(entry, source);
    tally.answers += answers.length;
    for (const part of partsOf(entry)) {
      tally.cards++;
      if (entry.stopped?.includes(part)) tally.stopped++;
      else if (!takesHistory || answers.every(answer => answer.part !== part)) tally.waiting++;
    }
  }
  const files = new Set(chosen.flatMap(({ bodyHtml }) => placesIn(bodyHtml))).size;
  return { ...tally, files };
}
