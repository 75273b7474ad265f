import { hexToBytes } from '@noble/hashes/utils.js';
import * as v from 'valibot';
import type { Setup } from '../../../../models/import/anki/collection';
import type { NoteTypeSource } from '../../../../models/import/anki/noteType';
import type { Foreign } from '../../../database/foreign';
import { messageOf } from './protobuf';

const CLOZE_KIND = 1;

export const asText = (column: string): string => `coalesce(CAST(${column} AS TEXT), '')`;
export const asInteger = (column: string): string => `coalesce(CAST(${column} AS INTEGER), 0)`;

/** Those of the items that `read` does not fail on. */
function readable<Item, Value>(items: Item[], read: (item: Item) => Value): Value[] {
  return items.flatMap(item => {
    try {
      return [read(item)];
    } catch {
      return [];
    }
  });
}

const text = v.fallback(v.string(), '');
const named = v.object({ name: text });
const model = v.object({
  name: text,
  type: v.fallback(v.number(), 0),
  css: text,
  flds: v.array(named),
  tmpls: v.array(v.object({ name: text, qfmt: text, afmt: text })),
});

function noteTypeFromJson(json: string): NoteTypeSource {
  const { name, type, css, flds, tmpls } = v.parse(model, JSON.parse(json));
  return {
    name,
    css,
    isCloze: type === CLOZE_KIND,
    fields: flds.map(field => field.name),
    templates: tmpls.map(({ name, qfmt, afmt }, ord) => ({ ord, name, front: qfmt, back: afmt })),
  };
}

/** Schema 11 keeps both as JSON in its one row of `col`. */
export async function readSchema11(db: Foreign): Promise<Setup> {
  async function mapOf<Value>(
    column: string,
    read: (json: string) => Value,
  ): Promise<Map<number, Value>> {
    const rows = await db.rows<[number, string]>(
      `${asInteger('key')}, value || ''`,
      `json_each((SELECT ${asText(column)} FROM col))`,
    );
    return new Map(readable(rows, ([id, json]) => [id, read(json)]));
  }
  return {
    noteTypes: await mapOf('models', noteTypeFromJson),
    decks: await mapOf('decks', json => v.parse(named, JSON.parse(json)).name.split('::')),
  };
}

/** Schema 18 has tables, in which `config` is a protobuf message. */
export async function readSchema18(db: Foreign): Promise<Setup> {
  const [ID, NAME] = [asInteger('id'), asText('name')];
  const types = await db.rows<[number, string, string]>(`${ID}, ${NAME}, hex(config)`, 'notetypes');
  const noteTypes = new Map<number, NoteTypeSource>(
    readable(types, ([id, name, hex]) => {
      const config = messageOf(hexToBytes(hex));
      const isCloze = config.number(1) === CLOZE_KIND;
      return [id, { name, isCloze, css: config.text(3), fields: [], templates: [] }];
    }),
  );

  const piecesIn = (table: string): Promise<[number, number, string, string][]> =>
    db.rows(
      `${asInteger('ntid')}, ${asInteger('ord')}, ${NAME}, hex(config)`,
      `(SELECT * FROM ${table} ORDER BY ntid, ord)`,
    );
  for (const [id, , name] of await piecesIn('fields')) noteTypes.get(id)?.fields.push(name);
  const templates = readable(await piecesIn('templates'), ([id, ord, name, hex]) => {
    const config = messageOf(hexToBytes(hex));
    return { id, ord, name, front: config.text(1), back: config.text(2) };
  });
  for (const { id, ...template } of templates) noteTypes.get(id)?.templates.push(template);

  const decks = await db.rows<[number, string]>(`${ID}, ${NAME}`, 'decks');
  return { noteTypes, decks: new Map(decks.map(([id, name]) => [id, name.split('\x1f')])) };
}
