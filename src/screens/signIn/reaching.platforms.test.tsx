import { appears, beginWithNotion, signIn, statusIs, syncs, until } from '../../../test/signedIn';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { act } from '@testing-library/react-native';
import { PermissionsAndroid, Platform } from 'react-native';
import { certificateIn } from '../../../test/certificate.mjs';
import { start, tap, wait } from '../../../test/phone';
import { newEmail, startServer } from '../../../test/server.mjs';
import { setConnected } from '../../../test/standIns/netinfo';
import { network } from '../../../test/standIns/networking';
import { SILENCE_MS } from '../../api/remote/http/request';

const isAndroid = Platform.OS === 'android';

let server, folder, ca;
beforeAll(async () => {
  folder = mkdtempSync(join(tmpdir(), 'notes-certificate-'));
  const { cert, key } = certificateIn(folder);
  ca = readFileSync(cert);
  const env = { TLS_CERT: cert, TLS_KEY: key };
  const { port } = (server = await startServer({ env }));
  server.origin = `https://127.0.0.1:${port}`;
});
afterAll(() => server.dispose().then(() => rmSync(folder, { recursive: true })));

test('a bad certificate is named, at Sign-in and in Settings', async () => {
  await start();
  await signIn(server, newEmail(), { isNew: true });
  await appears(/^The server’s certificate is not trusted/);

  network().ca = ca;
  await tap('Create account');
  await syncs();
  network().ca = undefined;
  await tap('Sync now');
  await appears(/^The server’s certificate is not trusted/);
});

describe('a server at home', () => {
  let isGranted, answer, version;
  const ask = jest.spyOn(PermissionsAndroid, 'request');
  jest.spyOn(PermissionsAndroid, 'check').mockImplementation(async () => isGranted);

  beforeEach(() => {
    [isGranted, answer] = [false, 'granted'];
    version = jest.spyOn(Platform, 'Version', 'get').mockReturnValue(37);
    ask.mockReset().mockImplementation(async () => ((isGranted = answer === 'granted'), answer));
    network().ca = ca;
  });
  afterEach(() => version.mockRestore());

  /** Every address leads to the test's server. Android drops what it bars, and says nothing. */
  function moveHome() {
    network().intercept = (request, forward) => {
      request.url.host = new URL(server.origin).host;
      return isAndroid && !isGranted ? new Promise(() => {}) : forward();
    };
  }

  async function enter(origin) {
    await start();
    await signIn({ origin }, newEmail(), { isNew: true });
  }

  const ASKED = isAndroid ? [['android.permission.ACCESS_LOCAL_NETWORK']] : [];

  test.each(['192.168.1.20:4827', 'nas.local'])('%s: Android asks at once', async address => {
    moveHome();
    await enter(address);
    await syncs();
    expect(ask.mock.calls).toEqual(ASKED);
  });

  test('under a public name: Android asks when it does not answer', async () => {
    moveHome();
    await enter('notes.example.com');
    if (isAndroid) await wait(SILENCE_MS);
    await syncs();
    expect(ask.mock.calls).toEqual(ASKED);
  });

  test('a server that answers, and a phone that is offline, need no question', async () => {
    await beginWithNotion(server, newEmail());
    await act(async () => setConnected(false));
    await statusIs(/^Offline/);
    await tap('Sync now');
    await statusIs(/^Offline/);
    expect(ask).not.toHaveBeenCalled();
  });

  if (!isAndroid) return;

  test('a refusal says where to allow it', async () => {
    answer = 'never_ask_again';
    moveHome();
    await enter('10.0.0.2');
    await appears(/allow “Nearby devices”/);
  });

  test('"Sync now" asks again once the permission is taken back', async () => {
    moveHome();
    await enter('10.0.0.2');
    await syncs();
    isGranted = false;
    await tap('Sync now');
    await until(() => expect(ask).toHaveBeenCalledTimes(2));
    await statusIs(/^Synced/);
  });

  test('before Android 17 there is nothing to ask for', async () => {
    version.mockReturnValue(36);
    await start();
    network().intercept = () => Promise.reject(new Error('Refused'));
    await signIn({ origin: '10.0.0.2' }, newEmail());
    await appears('Connect to sign in');
    expect(ask).not.toHaveBeenCalled();
  });
});
