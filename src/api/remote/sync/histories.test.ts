// HISTORIES=10000 is the long run.
import fc from 'fast-check';
import { filesOn, withFiles } from '../../../../test/deviceFiles';
import { signedIn, stateOf, syncAll } from '../../../../test/devices';
import { LATER_VERSION, LEARNER, pick } from '../../../../test/histories/learner';
import { Ledger } from '../../../../test/histories/ledger';
import { cleanUp } from '../../../../test/histories/pictures';
import { newDevice } from '../../../../test/journal';
import { NOW } from '../../../../test/records.mjs';
import { DAY, startServer } from '../../../../test/server.mjs';
import { device as phone } from '../../../../test/standIns/files';
import { disk } from '../../../../test/standIns/opSqlite';
import { keepDraft } from '../../journal/actions/drafts';
import { eraseJournal } from '../../journal/erase';

const HISTORIES = Number(process.env.HISTORIES ?? 100);

let server, usual;

/** With a session for each device, and a snapshot of it while it is empty. */
async function newAccount() {
  const first = await server.register();
  const { id, email } = first.user;
  const sessions = [first, await server.signIn(email), await server.signIn(email)];
  return { id, sessions, empty: await server.snapshotAccount(id) };
}

beforeAll(async () => {
  server = await startServer();
  await server.setClock(NOW);
  usual = await newAccount();
});
afterAll(() => server.dispose());

async function join(world, { id, sessions }) {
  const devices = world.devices.map((each, at) => signedIn(server, sessions[at], each));
  Object.assign(world, { accountId: id, snapshots: [], devices: await Promise.all(devices) });
}

const joinNewAccount = async world => join(world, await newAccount());

/** Each device learns of it and empties, and nothing that was open on it can write afterwards. */
async function deleteAccount(world, device) {
  await device.deleteAccount();
  for (const each of world.devices) {
    const opened = each.journal.untilErased();
    await expect(each.sync()).rejects.toMatchObject({ kind: 'accountDeleted' });
    await eraseJournal(each.journal);
    await expect(opened.write(tx => keepDraft(tx, { base: null }))).rejects.toThrow();
    expect(await filesOn(each.journal)).toEqual([]);
    each.editor.start = undefined;
  }
  Object.assign(world, { ledger: new Ledger(), backups: [] });
  await joinNewAccount(world);
}

const EVENTS = {
  backUp: async (world, device) =>
    world.backups.push([await device.exportFile(), await world.ledger.pictures.backUp(device)]),
  restore(world, device, n) {
    const [file, pictures] = pick(world.backups, n) ?? [];
    return file && withFiles(device.journal, pictures, () => device.restoreFile(file));
  },
  sync: (_, device) => device.sync(),
  pull: (_, device) => device.pull(),
  push: (_, device) => device.push(),
  loseReply: (_, device) => device.pushAndLoseReply(),
  sendFiles: (_, device) => device.sendFiles(),
  loseUploadReply: (_, device) => device.sendFilesAndLoseReply(),
  fetchFiles: (_, device) => device.fetchFiles(),
  cleanUp: (_, device) => cleanUp(device),
  // Stopped, so that it gives the same instants again. A day ahead and 35 later, it purges.
  setServerClock: (_, __, n) =>
    server.setClock(Date.parse(NOW) + pick([0, 1, -30, 35], n) * DAY, { isFrozen: true }),
  snapshotServer: async world =>
    world.snapshots.push(await server.snapshotAccount(world.accountId)),
  restoreServer: (world, _, n) =>
    world.snapshots.length > 0 && server.restoreAccount(pick(world.snapshots, n)),
  // To the devices, an empty account is a server that has lost everything.
  loseServer: joinNewAccount,
  deleteAccount,
};

const MAY_LOSE_FILES = ['setServerClock', 'restoreServer', 'loseServer'];

const WEIGHTS = {
  ...{ addPicture: 6, sendFiles: 4, fetchFiles: 4, cleanUp: 8 },
  ...{ sync: 12, edit: 6, push: 4, loseReply: 4, move: 4, stop: 4 },
  ...{ create: 3, answer: 3, snapshotServer: 3, loseServer: 0.3, deleteAccount: 0.2 },
};
const action = fc.oneof(
  ...Object.keys({ ...LEARNER, ...LATER_VERSION, ...EVENTS }).map(name => ({
    arbitrary: fc.constant(name),
    weight: 10 * (WEIGHTS[name] ?? 2),
  })),
);
const steps = fc.array(fc.tuple(fc.nat(2), action, fc.nat(99)), {
  minLength: 5,
  maxLength: 60,
  size: 'max',
});
const skew = fc.constantFrom(0, 0, 0, 3, -365 * DAY, 365 * DAY);

async function runHistory(history, skews) {
  disk.wipe();
  phone.wipe();
  await server.setClock(NOW);
  const devices = [0, 1, 2].map(() => ({ ...newDevice(':memory:'), editor: {} }));
  const world = { ledger: new Ledger(), backups: [], devices };
  // Quicker than hashing three passwords.
  await server.restoreAccount(usual.empty);
  await join(world, usual);
  await LEARNER.createCategory(world.ledger, world.devices[0], 0);
  await LEARNER.create(world.ledger, world.devices[0], 0);
  await syncAll(...world.devices);

  for (const [turn, [chosen, name, n]] of history.entries()) {
    const at = name in LATER_VERSION ? 2 : chosen;
    const device = world.devices[at];
    // In steps of three turns, so that stamps sometimes tie.
    device.clock.usual = Date.parse(NOW) + skews[at] + Math.floor(turn / 3) * 60_000;
    if (MAY_LOSE_FILES.includes(name)) world.ledger.pictures.noteRisk();
    if (name in EVENTS) await EVENTS[name](world, device, n);
    else await (LEARNER[name] ?? LATER_VERSION[name])(world.ledger, device, n);
  }
  for (const device of world.devices) await cleanUp(device);
  const expectPictures = await world.ledger.pictures.expectedOf(world.devices);
  await syncAll(...world.devices);
  for (const device of world.devices) await expectPictures(device);

  const [first, ...others] = await Promise.all(world.devices.map(stateOf));
  for (const other of others) expect(other).toEqual(first);
  expect(world.ledger.lossesIn(first.records.map(([, record]) => record))).toEqual([]);
}

test(
  'after any history on three devices, all are equal, and no text, picture, answer or last change is lost',
  () =>
    fc.assert(fc.asyncProperty(steps, fc.tuple(skew, skew, skew), runHistory), {
      numRuns: HISTORIES,
    }),
  HISTORIES * 3000,
);
