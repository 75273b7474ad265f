import { appears, holdBack, otherDevice, reachesTabs, signIn, until } from '../../test/signedIn';
import { act, screen } from '@testing-library/react-native';
import { see, start, tap } from '../../test/phone';
import { newEmail, startServer } from '../../test/server.mjs';
import { setConnected } from '../../test/standIns/netinfo';
import { network } from '../../test/standIns/networking';
import { strings } from '../shared/strings';

const NOT_ARRIVED = 'Your journal has not arrived yet';
const EMPTY_TABS = {
  Calendar: strings.firstNotion,
  Notions: strings.notions.empty,
  Quiz: strings.quiz.empty,
  Statistics: strings.statistics.empty,
};

let server, email, other;
beforeAll(async () => (server = await startServer()));
afterAll(() => server.dispose());
beforeEach(async () => {
  email = newEmail();
  other = await otherDevice(server, email, { isNew: true });
});

async function enter() {
  await start();
  await signIn(server, email);
  await reachesTabs();
}

test('after a first sync fails, no tab says that there is nothing, and Retry fetches it', async () => {
  await other.save({ title: 'Nephron' });
  await other.sync();
  network().intercept = async ({ path }, forward) =>
    path === '/sync/pull' ? { status: 502, text: 'Bad gateway' } : forward();
  await enter();
  await screen.unmount();
  await start();
  for (const [tab, empty] of Object.entries(EMPTY_TABS)) {
    await tap(tab, 'tab');
    await appears(/^The server has a problem/);
    await see(NOT_ARRIVED);
    expect(screen.queryByText(empty)).toBeNull();
  }

  network().intercept = undefined;
  await tap('Calendar', 'tab');
  await tap('Retry');
  await until(() => screen.getByText('1 notion added today'));
});

test('an account is called empty once its first sync has said so, and then offline too', async () => {
  const pull = holdBack('/sync/pull');
  await enter();
  await appears(NOT_ARRIVED);
  await act(async () => void pull.release());
  await appears(strings.firstNotion);

  await screen.unmount();
  setConnected(false);
  await start();
  await appears(strings.firstNotion);
});
