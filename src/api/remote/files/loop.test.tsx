import {
  appears,
  holdBack,
  otherDevice,
  signIn,
  statusIs,
  syncs,
  until,
} from '../../../../test/signedIn';
import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { filesOn, hashesOf, saveShowing } from '../../../../test/deviceFiles';
import { save, theJournal } from '../../../../test/journal';
import { start, tap, wait } from '../../../../test/phone';
import { newEmail, startServer } from '../../../../test/server.mjs';
import { device } from '../../../../test/standIns/files';
import { setConnected, setMetered } from '../../../../test/standIns/netinfo';
import { network } from '../../../../test/standIns/networking';
import { newFile } from '../../../../test/storedFiles.mjs';
import { fetchMissingFiles } from '../../hooks/files';
import { answerCard } from '../../journal/actions/quizzes';
import { createSession } from '../account/session';

// The phone is B. A is the learner's other device.

let server, a, email, heart;
beforeAll(
  async () =>
    (server = await startServer({ limits: { accountBytes: 1_000_000, signInsPerHour: 1e9 } })),
);
afterAll(() => server.dispose());

beforeEach(async () => {
  AppState.currentState = 'active';
  [email, heart] = [newEmail(), newFile()];
  a = await otherDevice(server, email, { isNew: true });
});

async function enterSettings() {
  await start();
  await signIn(server, email);
  await syncs();
}

const saveOnB = files => act(() => saveShowing({ journal: theJournal(), save }, files));
const hasFiles = (...files) =>
  until(async () => expect(await filesOn(theJournal())).toEqual(hashesOf(files)));

/** Their card is answered, and so not due. */
async function shareFromA(...files) {
  const notionId = await saveShowing(a, files);
  await a.change(answerCard, { sessionId: 'q', notionId, part: 'whole', result: 'knew' });
  await a.sync();
  await a.sendFiles();
}

test('records pass a file that is on its way, and until it is up there is no “Synced” and no silent Sign out', async () => {
  await enterSettings();
  const uploads = holdBack('/sync/files/upload');
  await saveOnB([heart]);
  await until(() => expect(uploads.held).toHaveLength(1));
  await act(() => save({ title: 'Rome' }));
  await statusIs('Syncing… · 1 file waiting');
  await act(a.sync);
  expect((await a.titles()).sort()).toEqual(['Heart', 'Rome']);

  await tap('Sign out');
  await wait(5000);
  await appears(/Only this device has 1 unsent picture or sound,/);
  await tap('Stay signed in');
  await act(uploads.release);
  await statusIs('Synced');
  await tap('Sign out');
  await appears('Use without an account');
  await until(() => expect(device.files.size).toBe(0));
});

test('a picture that A sends later arrives by itself, and nothing is asked meanwhile', async () => {
  await saveShowing(a, [heart]);
  await a.sync();
  await enterSettings();
  await appears('1 file not on this device yet.');
  await act(a.sendFiles);
  await hasFiles(heart);
  await until(() => expect(screen.queryByText(/not on this device/)).toBeNull());
  expect(network().requests.filter(({ path }) => path.endsWith('download')).length).toBeLessThan(3);
});

test('on mobile data only what is on screen comes, and the rest on Wi-Fi', async () => {
  const lung = newFile();
  await shareFromA(heart, lung);
  setMetered(true);
  await enterSettings();
  await appears(/2 files not on this device yet. On mobile data/);
  await act(async () => theJournal().files.hold().want(lung.hash));
  await hasFiles(lung);
  await act(async () => setMetered(false));
  await hasFiles(heart, lung);
});

test('Back up can fetch all that is missing, also on mobile data, and hears how many it could not', async () => {
  await shareFromA(heart);
  await saveShowing(a, [newFile()]);
  await a.sync();
  setMetered(true);
  await enterSettings();
  await screen.unmount();

  const services = { journal: theJournal(), session: createSession(theJournal()) };
  const onProgress = jest.fn();
  setConnected(false);
  expect(await fetchMissingFiles(services, onProgress)).toBe(2);
  setConnected(true);
  expect(await fetchMissingFiles(services, onProgress)).toBe(1);
  expect(onProgress).toHaveBeenCalled();
  services.session.stop();
});

test('a failed upload is told and tried again, and a full account is told', async () => {
  await enterSettings();
  network().intercept = async ({ path }, forward) =>
    path.endsWith('upload') ? { status: 502, text: '' } : forward();
  await saveOnB([heart]);
  await statusIs('Not everything is synced · 1 file waiting');
  network().intercept = undefined;
  await wait(2000);
  await statusIs('Synced');

  await saveOnB([newFile(950_000)]);
  await appears(/Your account has no room for more pictures/);
  await statusIs('Not everything is synced · 1 file waiting');
});
