// HISTORIES=10000 is the long run.
import fc from 'fast-check';
import { signedIn, stateOf, syncAll } from '../../../../test/devices';
import { newDevice } from '../../../../test/journal';
import { NOW } from '../../../../test/records.mjs';
import { DAY, startServer } from '../../../../test/server.mjs';
import { disk } from '../../../../test/standIns/opSqlite';
import { UserError } from '../../../shared/errors';
import { deleteCategory, reorderCategories, saveCategory } from '../../journal/actions/categories';
import { deleteNotions, moveNotion, saveNotion, stopCard } from '../../journal/actions/notions';
import { answerCard, undoAnswer } from '../../journal/actions/quizzes';
import { chooseSchedule } from '../../journal/actions/schedule';
import { listCategories } from '../../journal/queries/categories';
import { getEditorStart } from '../../journal/queries/drafts';

const HISTORIES = Number(process.env.HISTORIES ?? 200);

let server;
beforeAll(async () => {
  server = await startServer();
});
afterAll(() => server.dispose());

const pick = (list, at) => list[at % list.length];
const notionOn = async ({ listAll }, at) => pick(await listAll(), at);
const categoryOn = async ({ query }, at) => pick(await query(listCategories), at);
const ifAllowed = change =>
  change.catch(error => {
    if (!(error instanceof UserError)) throw error;
  });

/** Every text is written once, and must last until a learner who sees it replaces or deletes it. */
function newText(world) {
  const text = `text${world.written.size}`;
  world.written.add(text);
  return text;
}

const onNotion = act => async (world, device, n) => {
  const target = await notionOn(device, n);
  if (target) await act(world, device, target, n);
};

async function openEditor(world, device, { id }) {
  device.editor.start = await device.query(getEditorStart, id);
}

async function saveEditor(world, device) {
  const { base, saved } = device.editor.start ?? {};
  if (!base) return;
  device.editor.start = undefined;
  world.givenUp.add(base.bodyHtml);
  await device.change(saveNotion, { base, content: { ...saved, bodyHtml: newText(world) } });
}

const ACTIONS = {
  create: async (world, device, n) =>
    device.save({
      title: 'T',
      bodyHtml: newText(world),
      categoryId: (await categoryOn(device, n)).id,
    }),
  edit: onNotion(async (world, device, target) => {
    await openEditor(world, device, target);
    await saveEditor(world, device);
  }),
  openEditor: onNotion(openEditor),
  saveEditor,
  move: onNotion(async (_, device, { id }, n) =>
    device.change(moveNotion, { id, to: (await categoryOn(device, n >> 2)).id }),
  ),
  turn: onNotion((_, device, { id }, n) => device.save({ id, bothWays: n > 40 })),
  stop: onNotion((_, device, { id }, n) =>
    device.change(stopCard, { notionId: id, part: 'whole', isStopped: n > 40 }),
  ),
  delete: onNotion((world, device, { id, preview }) => {
    world.givenUp.add(preview);
    return device.change(deleteNotions, [id]);
  }),
  answer: onNotion((world, device, { id }, n) =>
    device.change(answerCard, {
      sessionId: `q${n}`,
      notionId: id,
      part: 'whole',
      result: pick(['knew', 'forgot'], n >> 1),
    }),
  ),
  async undo(_, device, n) {
    const answers = await device.rows(`SELECT id FROM records WHERE kind = 'quizAnswers'`);
    if (answers.length > 0) await device.change(undoAnswer, pick(answers, n).id);
  },
  async nameCategory(_, device, n) {
    const look = { name: pick(['Art', 'Law', 'art'], n), color: '#123', icon: 'book' };
    await ifAllowed(
      device.change(saveCategory, { id: (await categoryOn(device, n >> 2)).id, look }),
    );
  },
  async reorder(_, device) {
    const ids = (await device.query(listCategories)).map(({ id }) => id);
    await device.change(reorderCategories, ids.reverse());
  },
  async deleteCategory(world, device, n) {
    const { id } = await categoryOn(device, n);
    const notions = pick(['move', 'delete'], n >> 2);
    if (id === 'uncategorized') return;
    const doomed = notions === 'delete' ? await device.listAll({ categoryId: id }) : [];
    for (const { preview } of doomed) world.givenUp.add(preview);
    await device.change(deleteCategory, { id, notions });
  },
  schedule: (_, device, n) =>
    device.change(chooseSchedule, { schedule: pick(['leitner', 'adaptive'], n) }),
  backUp: async (world, device) => world.backups.push(await device.exportFile()),
  restore: (world, device, n) =>
    world.backups.length > 0 && device.restoreFile(pick(world.backups, n)),
  sync: (_, device) => device.sync(),
  pull: (_, device) => device.pull(),
  push: (_, device) => device.push(),
  loseReply: (_, device) => device.pushAndLoseReply(),
  // To the devices, an empty account is a server that has lost everything.
  async loseServer(world) {
    const session = await server.register();
    world.devices = await Promise.all(
      world.devices.map(device => signedIn(server, session, device)),
    );
  },
};

const weights = {
  edit: 8,
  sync: 10,
  push: 4,
  loseReply: 4,
  create: 3,
  delete: 3,
  move: 3,
  answer: 3,
  loseServer: 0.3,
};
const action = fc.oneof(
  ...Object.keys(ACTIONS).map(name => ({
    arbitrary: fc.constant(name),
    weight: 10 * (weights[name] ?? 2),
  })),
);
const steps = fc.array(fc.tuple(fc.nat(2), action, fc.nat(99)), {
  minLength: 5,
  maxLength: 45,
  size: 'max',
});
const skew = fc.constantFrom(0, 0, 0, 3, -365 * DAY, 365 * DAY);

async function runHistory(history, skews) {
  disk.wipe();
  const session = await server.register();
  const devices = [0, 1, 2].map(() => ({ ...newDevice(':memory:'), editor: {} }));
  const world = { written: new Set(), givenUp: new Set(), backups: [], devices: [] };
  for (const device of devices) world.devices.push(await signedIn(server, session, device));
  await ACTIONS.create(world, world.devices[0], 0);
  await syncAll(...world.devices);

  for (const [turn, [at, name, n]] of history.entries()) {
    const device = world.devices[at];
    // In steps of three turns, so that stamps sometimes tie.
    device.clock.usual = Date.parse(NOW) + skews[at] + Math.floor(turn / 3) * 60_000;
    await ACTIONS[name](world, device, n);
  }
  await syncAll(...world.devices);

  const [first, ...others] = await Promise.all(world.devices.map(stateOf));
  for (const other of others) expect(other).toEqual(first);
  const kept = (await world.devices[0].listAll()).map(({ preview }) => preview);
  expect(
    [...world.written].filter(text => !world.givenUp.has(text) && !kept.includes(text)),
  ).toEqual([]);
}

test(
  'after any history on three devices, all are equal and no text is lost',
  () =>
    fc.assert(fc.asyncProperty(steps, fc.tuple(skew, skew, skew), runHistory), {
      numRuns: HISTORIES,
    }),
  HISTORIES * 3000,
);
