// What the learners of one history did, kept apart from the app, and what must follow from it.
import { bodyWith } from '../storedFiles.mjs';
import { Pictures } from './pictures';

const sameValue = (a, b) => JSON.stringify(a) === JSON.stringify(b);

export class Ledger {
  /** Each text, with the later version's `layout` that was saved with it. */
  texts = new Map();
  givenUp = new Set();
  /** For each field of a record, its changes that have the highest stamp. */
  lastChanges = new Map();
  /** For each record that was deleted, its tombstones. */
  deletes = new Map();
  /** The answers that were not undone. */
  answers = new Map();
  pictures = new Pictures();

  /** Every text is written once, and must last until a learner who sees it replaces or deletes it. */
  newText(layout, hashes = []) {
    const text = `text${this.texts.size}${hashes.map(hash => bodyWith({ hash })).join('')}`;
    this.texts.set(text, layout);
    return text;
  }

  /** `seen` is the stamp that the device had for that field, which no clock may fall behind. */
  noteChange(id, field, value, stamp, seen) {
    expect(stamp > (seen ?? '')).toBe(true);
    const key = `${id} ${field}`;
    const last = this.lastChanges.get(key);
    if (last?.stamp === stamp) last.values.push(value);
    else if (!(last?.stamp > stamp))
      this.lastChanges.set(key, { id, field, stamp, values: [value] });
  }

  noteDelete(tombstone) {
    this.deletes.set(tombstone.id, [...(this.deletes.get(tombstone.id) ?? []), tombstone]);
  }

  /** Everything that a device with these live records has lost. */
  lossesIn(records) {
    const byId = new Map(records.map(record => [record.id, record]));
    return [
      ...this.lostTexts(records),
      ...this.lostChanges(byId),
      ...[...this.answers.values()].filter(
        ({ id, notionId, result }) => byId.has(notionId) && byId.get(id)?.result !== result,
      ),
    ];
  }

  lostTexts(records) {
    const isKept = (text, layout) =>
      records.some(record => record.bodyHtml === text && record.layout === layout);
    return [...this.texts].filter(
      ([text, layout]) => !this.givenUp.has(text) && !isKept(text, layout),
    );
  }

  lostChanges(byId) {
    return [...this.lastChanges.values()].filter(({ id, field, stamp, values }) => {
      const [record, deletes] = [byId.get(id), this.deletes.get(id) ?? []];
      const isMovedOut =
        field === 'categoryId' &&
        deletes.every(({ withCategory, movedAt }) => withCategory && stamp > (movedAt ?? ''));
      if (deletes.length > 0 && !isMovedOut) return false;
      const [name, part] = field.split('.');
      const value = part ? record?.[name].includes(part) : record?.[name];
      return !values.some(wanted => sameValue(wanted, value));
    });
  }
}
