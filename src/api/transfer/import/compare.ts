import type { Comparison } from '../../../models/import/choices';
import { answerIdOf } from '../../../models/import/records';
import type { Entry, History, Source } from '../../../models/import/source';
import { FORMER_GAP, titlesOfTwins, twinsAmong, type Namesake } from '../../../models/import/twins';
import { inStages, type Checkpoint } from '../../../shared/progress';
import { IN_LIST, type Sql } from '../../database/sql';
import { inSteps } from './steps';

type Standing = [id: string, isLive: number];

/** Of some notions, those that are here or that the learner deleted. */
const standingsOf = (sql: Sql, ids: string[]): Promise<Standing[]> =>
  sql.json(
    `SELECT json_group_array(json_array(id, json ->> 'deletedAt' IS NULL)) FROM records
     WHERE kind = 'notions' AND id ${IN_LIST}
       AND (json ->> 'deletedAt' IS NULL OR json ->> 'withImport' IS NULL)`,
    [JSON.stringify(ids)],
  );

const listNamesakes = (sql: Sql, titles: string[]): Promise<Namesake[]> =>
  sql.json(
    `SELECT json_group_array(json_object(
       'id', notions.id, 'title', json -> 'title', 'bodyHtml', json -> 'bodyHtml',
       'firstDue', json -> 'firstDue'))
     FROM notions CROSS JOIN records ON records.key = recordKey
     WHERE json ->> 'title' ${IN_LIST} OR instr(json ->> 'title', ?)`,
    [JSON.stringify(titles), FORMER_GAP],
  );

/** How many answers of each held entry are here. */
async function countHeldAnswers(
  sql: Sql,
  history: History,
  entries: Entry[],
  held: Comparison['held'],
): Promise<number[]> {
  const ids = history
    .answersTo(entries)
    .map((answers, at) => answers.map(answer => answerIdOf(held.get(entries[at]!.id)!, answer)));
  const here = await sql.json<string[]>(
    `SELECT json_group_array(id) FROM records
     WHERE kind = 'quizAnswers' AND id ${IN_LIST} AND json ->> 'deletedAt' IS NULL`,
    [JSON.stringify(ids.flat())],
  );
  const isHere = new Set(here);
  return ids.map(some => some.filter(id => isHere.has(id)).length);
}

/** Finds what the journal has of a source already. */
export async function compareWithJournal(
  sql: Sql,
  { entries, history }: Source,
  checkpoint: Checkpoint,
): Promise<Comparison> {
  const [ofIds, ofTwins, ofAnswers] = inStages(checkpoint, 1, 1, history ? 2 : 0);
  const held = new Map<string, string>();
  const deleted = new Set<string>();
  const heldAnswers = new Map<string, number>();

  const ids = entries.map(({ id }) => id);
  await inSteps(ids, ofIds, async some => {
    for (const [id, isLive] of await standingsOf(sql, some)) {
      if (isLive) held.set(id, id);
      else deleted.add(id);
    }
  });

  const others = entries.filter(({ id }) => !held.has(id));
  const namesakes = others.length > 0 ? await listNamesakes(sql, titlesOfTwins(others)) : [];
  const twinOf = twinsAmong(namesakes.filter(({ id }) => !held.has(id)));
  await inSteps(others, ofTwins, some => {
    for (const entry of some) {
      const twin = twinOf(entry);
      if (twin === undefined) continue;
      held.set(entry.id, twin);
      deleted.delete(entry.id);
    }
  });

  if (history) {
    const known = entries.filter(({ id }) => held.has(id));
    await inSteps(known, ofAnswers, async some => {
      const counts = await countHeldAnswers(sql, history, some, held);
      some.forEach(({ id }, at) => heldAnswers.set(id, counts[at]!));
    });
  }
  return { held, deleted, heldAnswers };
}
