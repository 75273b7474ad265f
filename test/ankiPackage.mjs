// Anki packages of all three versions, made in code.
import Database from './sqlite/index.mjs';
import { zipSync } from 'fflate';
import { PbfWriter } from 'pbf';

const withAnswer = field => `{{FrontSide}}\n\n<hr id=answer>\n\n{{${field}}}`;
const forward = ['{{Front}}', withAnswer('Back')];

/** A note type's templates are pairs of a front and a back. */
export const BASIC = { fields: ['Front', 'Back'], templates: [forward] };
export const REVERSED = { ...BASIC, templates: [forward, ['{{Back}}', withAnswer('Front')]] };
export const CLOZE = {
  isCloze: true,
  fields: ['Text', 'Extra'],
  templates: [['{{cloze:Text}}', '{{cloze:Text}}<br>\n{{Extra}}']],
};
const masked = '{{Header}}<div style="display: none">{{cloze:Masks}}</div><div>{{Picture}}</div>';
export const OCCLUSION = {
  isCloze: true,
  fields: ['Masks', 'Picture', 'Header', 'Extra'],
  templates: [[masked, `${masked}<button>Toggle masks</button>{{Extra}}`]],
};

const BLOCK_BYTES = 1 << 17;
const blockHeader = (size, kind, isLast) => {
  const header = (size << 3) | (kind << 1) | isLast;
  return Buffer.from([header, header >> 8, header >> 16]);
};
const frameHeader = windowLog => Buffer.from([0x28, 0xb5, 0x2f, 0xfd, 0, (windowLog - 10) << 3]);

/** A zstd frame with no declared size, as Anki writes it. Its blocks are stored. */
export function zstd(bytes, { windowLog = 21, blockBytes = BLOCK_BYTES } = {}) {
  const pieces = [frameHeader(windowLog)];
  for (let at = 0; at === 0 || at < bytes.length; at += blockBytes) {
    const block = bytes.subarray(at, at + blockBytes);
    pieces.push(blockHeader(block.length, 0, at + blockBytes >= bytes.length), block);
  }
  return Buffer.concat(pieces);
}

/** A small frame that unpacks to this many zeros, or a few more. */
export function zstdOfZeros(length) {
  const count = Math.ceil(length / BLOCK_BYTES);
  const block = (_, at) => [blockHeader(BLOCK_BYTES, 1, at === count - 1), Buffer.alloc(1)];
  return Buffer.concat([frameHeader(17), ...Array.from({ length: count }, block).flat()]);
}

/** Pairs of a field's number and its value. */
export function protobuf(...fields) {
  const writer = new PbfWriter();
  for (const [field, value] of fields) {
    if (typeof value === 'number') writer.writeVarintField(field, value);
    else writer.writeBytesField(field, Buffer.from(value));
  }
  return Buffer.from(writer.finish());
}

const TABLES = `
  CREATE TABLE col (models text, decks text);
  CREATE TABLE notes (id integer PRIMARY KEY, guid text, mid integer, tags text, flds text);
  CREATE TABLE cards (id integer PRIMARY KEY, nid integer, did integer, ord integer, type integer,
    queue integer, due integer, odue integer, odid integer);
  CREATE TABLE revlog (id integer PRIMARY KEY, cid integer, ease integer, factor integer, type integer);
  CREATE INDEX ix_revlog_cid ON revlog (cid);`;

const pieces = table => `
  CREATE TABLE ${table} (ntid integer, ord integer, name text COLLATE nocase, config blob,
    PRIMARY KEY (ntid, ord)) without rowid;
  CREATE UNIQUE INDEX idx_${table} ON ${table} (name, ntid);`;

const insert = (db, table, rows) => {
  const statement =
    rows[0] && db.prepare(`INSERT INTO ${table} VALUES (${rows[0].map(() => '?')})`);
  for (const row of rows) statement.run(row);
};

function writeSchema11(db, types, decks) {
  const byId = (items, write) =>
    JSON.stringify(Object.fromEntries(items.map((item, at) => [at + 1, write(item)])));
  const models = byId(types, ({ name = 'Typ', isCloze, fields, templates, css = '' }) => ({
    name,
    css,
    type: isCloze ? 1 : 0,
    flds: fields?.map((name, ord) => ({ name, ord })),
    tmpls: templates.map(([qfmt, afmt], ord) => ({ name: `Card ${ord + 1}`, ord, qfmt, afmt })),
  }));
  insert(db, 'col', [[models, byId(decks, name => ({ name }))]]);
}

function writeSchema18(db, types, decks) {
  db.exec(`${pieces('fields')} ${pieces('templates')}
    CREATE TABLE notetypes (id integer PRIMARY KEY, name text COLLATE nocase, config blob);
    CREATE TABLE decks (id integer PRIMARY KEY, name text COLLATE nocase);`);
  insert(
    db,
    'decks',
    decks.map((name, at) => [at + 1, name.replaceAll('::', '\x1f')]),
  );
  types.forEach(({ name = 'Typ', isCloze, fields, templates, css = '' }, at) => {
    const id = at + 1;
    insert(db, 'notetypes', [[id, name, protobuf([1, isCloze ? 1 : 0], [3, css])]]);
    insert(
      db,
      'fields',
      fields.map((field, ord) => [id, ord, field, protobuf()]),
    );
    const config = ([front, back]) => protobuf([1, front], [2, back]);
    insert(
      db,
      'templates',
      templates.map((each, ord) => [id, ord, `Card ${ord + 1}`, config(each)]),
    );
  });
}

/** One for each template, or for each number of a cloze. */
export function cardsFor(type, fields) {
  const lists = Array.from(fields.join().matchAll(/\{\{c([\d,]+)::/g), ([, list]) =>
    list.split(','),
  );
  const numbers = [...new Set(lists.flat().map(Number))].filter(Boolean).sort((a, b) => a - b);
  if (!type.isCloze) return type.templates.map((_, ord) => ({ ord }));
  return numbers.length > 0 ? numbers.map(number => ({ ord: number - 1 })) : [{ ord: 0 }];
}

function collection({ notes, version, alter = '' }) {
  const db = new Database(':memory:').unsafeMode();
  const [types, decks] = [[], []];
  const idIn = (list, item) => list.indexOf(item) + 1 || list.push(item);
  const rows = { notes: [], cards: [], revlog: [] };
  notes.forEach((note, at) => {
    const { fields, type = BASIC, guid = `guid ${at}`, deck = 'Default', tags = '' } = note;
    rows.notes.push([at + 1, guid, idIn(types, type), tags, fields.join('\x1f')]);
    (note.cards ?? cardsFor(type, fields)).forEach((card, place) => {
      const { ord = place, suspended, due = at, log = [], filteredInto } = card;
      const [id, home] = [rows.cards.length + 1, idIn(decks, card.deck ?? deck)];
      const state = [log.length > 0 ? 2 : 0, suspended ? -1 : 0];
      const [did, ...rest] = filteredInto
        ? [idIn(decks, filteredInto), -9, due, home]
        : [home, due, 0, 0];
      rows.cards.push([id, at + 1, did, ord, ...state, ...rest]);
      for (const { at, ease = 3, factor = 2500, type = 1 } of log)
        rows.revlog.push([new Date(at).getTime(), id, ease, factor, type]);
    });
  });
  db.transaction(() => {
    db.exec(TABLES);
    for (const table in rows) insert(db, table, rows[table]);
    (version === 3 ? writeSchema18 : writeSchema11)(db, types, decks);
  })();
  db.exec(`${alter}; PRAGMA writable_schema = ON;
    UPDATE sqlite_schema SET sql = replace(sql, 'nocase', 'unicase')`);
  const bytes = db.serialize();
  db.close();
  // Anki leaves its database marked as having a write-ahead log.
  return version === 3 ? bytes.fill(2, 18, 20) : bytes;
}

/**
 * A package's entries by name. A note is `{ fields, type, guid, deck, tags, cards }`, and a card
 * `{ ord, deck, filteredInto, suspended, due, log: [{ at, ease, factor, type }] }`. Only `fields`
 * and `at` are needed. `media` has bytes by name, and `alter` is SQL to run last.
 */
export function ankiEntries({ notes, media = {}, version = 3, alter }) {
  const database = collection({ notes, version, alter });
  const files = Object.entries(media);
  const dummy = () => collection({ notes: [{ fields: ['Please update Anki', ''] }], version: 1 });
  const numbered = write => Object.fromEntries(files.map((file, at) => [at, write(file)]));
  if (version === 3) {
    const list = files.map(([name, bytes]) =>
      protobuf([1, protobuf([1, name], [2, bytes.length])]),
    );
    return {
      meta: protobuf([1, 3]),
      'collection.anki21b': zstd(database),
      'collection.anki2': dummy(),
      media: zstd(Buffer.concat(list)),
      ...numbered(([, bytes]) => zstd(bytes)),
    };
  }
  return {
    'collection.anki2': version === 1 ? database : dummy(),
    ...(version === 2 && { 'collection.anki21': database }),
    media: Buffer.from(JSON.stringify(numbered(([name]) => name))),
    ...numbered(([, bytes]) => bytes),
  };
}

export const zipped = (entries, level = 0) => Buffer.from(zipSync(entries, { level }));

/** The bytes of an `.apkg`. */
export const ankiPackage = options => zipped(ankiEntries(options), options.version < 3 ? 1 : 0);
