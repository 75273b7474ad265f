// What a learner does on one device. Each action takes the ledger, the device and a number to choose with.
import {
  deleteCategory,
  reorderCategories,
  saveCategory,
} from '../../src/api/journal/actions/categories';
import {
  deleteNotions,
  moveNotion,
  saveNotion,
  stopCard,
} from '../../src/api/journal/actions/notions';
import { answerCard, undoAnswer } from '../../src/api/journal/actions/quizzes';
import { chooseSchedule } from '../../src/api/journal/actions/settings';
import { applyEdits } from '../../src/api/journal/apply';
import { listCategories } from '../../src/api/journal/queries/categories';
import { getEditorStart } from '../../src/api/journal/queries/drafts';
import { allRecords, getRecord } from '../../src/api/journal/records';
import { filesIn } from '../../src/models/body/files';
import { editedNotion } from '../../src/models/changes/notions';
import { UserError } from '../../src/shared/errors';
import { withFiles } from '../deviceFiles';
import { shownOn } from './pictures';

export const pick = (list, at) => list[at % list.length];
const categoryOn = async ({ query }, at) => pick(await query(listCategories), at);
const ifAllowed = change =>
  change.catch(error => {
    if (!(error instanceof UserError)) throw error;
  });

const onNotion = act => async (ledger, device, n) => {
  const target = pick(await device.listAll(), n);
  if (target) await act(ledger, device, await device.query(getRecord, 'notions', target.id), n);
};

/** Runs an action, and gives each record of a kind that it changed, before and after. */
async function changedBy(device, kind, action) {
  const before = new Map((await device.query(allRecords, kind)).map(each => [each.id, each]));
  await action();
  return (await device.query(allRecords, kind))
    .map(after => [before.get(after.id), after])
    .filter(([old, after]) => JSON.stringify(old) !== JSON.stringify(after));
}

/** Notes that an action gave a field this value, in every record whose stamp it moved. */
async function setField(ledger, device, [kind, field, stamp], value, action) {
  for (const [old, record] of await changedBy(device, kind, action)) {
    if (record[stamp] === old?.[stamp]) continue;
    ledger.noteChange(record.id, field, value, record[stamp], old?.[stamp]);
  }
}

async function noteDeletes(ledger, device, kind, action) {
  for (const [old, tombstone] of await changedBy(device, kind, action)) {
    ledger.givenUp.add(old.bodyHtml);
    ledger.noteDelete(tombstone);
  }
}

async function openEditor(_, device, { id }) {
  const start = await device.query(getEditorStart, id);
  device.editor.hold?.release();
  Object.assign(device.editor, { start, hold: device.journal.files.hold() });
  device.editor.hold.keep(filesIn(start.base.bodyHtml));
}

/** One time in three, it removes the notion's pictures. */
async function saveEditor(ledger, device, n, added = []) {
  const { base, saved } = device.editor.start ?? {};
  if (!base) return;
  device.editor.start = undefined;
  ledger.givenUp.add(base.bodyHtml);
  const bodyHtml = ledger.newText(base.layout, [
    ...(n % 3 ? filesIn(base.bodyHtml) : []),
    ...added,
  ]);
  await device.change(saveNotion, { base, content: { ...saved, bodyHtml } });
  device.editor.hold.release();
}

async function answer(ledger, device, notionId, n, result) {
  const card = { sessionId: `q${n}`, notionId, part: 'whole', result };
  const given = await changedBy(device, 'quizAnswers', () => device.change(answerCard, card));
  for (const [, record] of given) ledger.answers.set(record.id, record);
}

const restyle = (field, valueOf) => async (ledger, device, n) => {
  const [{ id }, value] = [await categoryOn(device, n >> 2), valueOf(n)];
  await setField(ledger, device, ['categories', field, 'updatedAt'], value, () =>
    ifAllowed(device.change(saveCategory, { id, look: { [field]: value } })),
  );
};

const nameOf = n => pick(['Art', 'Law', 'art'], n);

const setSchedule = (ledger, device, schedule) =>
  setField(ledger, device, ['settings', 'value', 'updatedAt'], schedule, () =>
    device.change(chooseSchedule, { schedule }),
  );

export const LEARNER = {
  create: async (ledger, device, n) =>
    device.save({
      title: 'T',
      bodyHtml: ledger.newText(),
      categoryId: (await categoryOn(device, n)).id,
    }),
  edit: onNotion(async (ledger, device, target, n) => {
    await openEditor(ledger, device, target);
    await saveEditor(ledger, device, n);
  }),
  addPicture: onNotion(async (ledger, device, target, n) => {
    const file = ledger.pictures.add();
    await openEditor(ledger, device, target);
    await withFiles(device.journal, [file], () => saveEditor(ledger, device, n, [file.hash]));
  }),
  sharePicture: onNotion(async (ledger, device, target, n) => {
    const shown = await shownOn(device);
    await openEditor(ledger, device, target);
    await saveEditor(ledger, device, n, shown.slice(n % shown.length).slice(0, 1));
  }),
  openEditor: onNotion(openEditor),
  saveEditor,
  move: onNotion(async (ledger, device, { id }, n) => {
    const to = (await categoryOn(device, n >> 2)).id;
    const named = to === 'uncategorized' ? null : to;
    await setField(ledger, device, ['notions', 'categoryId', 'movedAt'], named, () =>
      device.change(moveNotion, { id, to }),
    );
  }),
  turn: onNotion((ledger, device, { id, bothWays }) =>
    setField(ledger, device, ['notions', 'bothWays', 'bothWaysAt'], !bothWays, () =>
      device.save({ id, bothWays: !bothWays }),
    ),
  ),
  stop: onNotion((ledger, device, { id }, n) => {
    const [part, isStopped] = [pick(['whole', 'reverse'], n >> 1), n > 40];
    return setField(ledger, device, ['notions', `stopped.${part}`, 'stoppedAt'], isStopped, () =>
      device.change(stopCard, { notionId: id, part, isStopped }),
    );
  }),
  delete: onNotion((ledger, device, { id }) =>
    noteDeletes(ledger, device, 'notions', () => device.change(deleteNotions, [id])),
  ),
  answer: onNotion((ledger, device, { id }, n) =>
    answer(ledger, device, id, n, pick(['knew', 'forgot'], n >> 1)),
  ),
  async undo(ledger, device, n) {
    const { id } = pick(await device.query(allRecords, 'quizAnswers'), n) ?? {};
    if (ledger.answers.delete(id)) await device.change(undoAnswer, id);
  },
  createCategory: (_, device, n) =>
    ifAllowed(
      device.change(saveCategory, { look: { name: nameOf(n), color: '#123', icon: 'book' } }),
    ),
  rename: restyle('name', nameOf),
  recolour: restyle('color', n => `#${n + 100}`),
  changeIcon: restyle('icon', n => `icon${n}`),
  async reorder(ledger, device) {
    const ids = (await device.query(listCategories)).map(({ id }) => id).reverse();
    const reorder = () => device.change(reorderCategories, ids);
    for (const [old, { id, position, movedAt }] of await changedBy(device, 'categories', reorder)) {
      ledger.noteChange(id, 'position', position, movedAt, old.movedAt);
    }
  },
  async deleteCategory(ledger, device, n) {
    const [{ id }, notions] = [await categoryOn(device, n), pick(['move', 'delete'], n >> 2)];
    await noteDeletes(ledger, device, 'categories', () =>
      noteDeletes(ledger, device, 'notions', () => device.change(deleteCategory, { id, notions })),
    );
  },
  schedule: (ledger, device, n) => setSchedule(ledger, device, pick(['leitner', 'adaptive'], n)),
};

const rewrite = (device, id, edit) =>
  device.change(tx => applyEdits(tx, 'notions', [id], notion => edit(notion, tx)));

/** What only a later version of the app can write. */
export const LATER_VERSION = {
  rate: onNotion((ledger, device, { id }, stars) =>
    setField(ledger, device, ['notions', 'stars', 'starsAt'], stars, () =>
      rewrite(device, id, (notion, { now }) => {
        const time = Math.max(Date.parse(now), Date.parse(notion.starsAt ?? now) + 1);
        return { ...notion, stars, starsAt: new Date(time).toISOString() };
      }),
    ),
  ),
  layOut: onNotion((ledger, device, { id, bodyHtml }, layout) => {
    ledger.givenUp.add(bodyHtml);
    return rewrite(device, id, (notion, tx) => ({
      ...editedNotion(notion, { bodyHtml: ledger.newText(layout) }, notion, tx),
      layout,
      examAt: '2040-01-01T00:00:00.000Z',
    }));
  }),
  answerHard: onNotion((ledger, device, { id }, n) => answer(ledger, device, id, n, 'hard')),
  scheduleAnew: (ledger, device) => setSchedule(ledger, device, { name: 'sm18' }),
};
