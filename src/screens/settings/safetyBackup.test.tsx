import { appears, keepHalfWritten, otherDevice, signIn, syncs } from '../../../test/signedIn';
import { fireEvent, screen } from '@testing-library/react-native';
import { unzipSync } from 'fflate';
import { start, tap } from '../../../test/phone';
import { notion } from '../../../test/records.mjs';
import { newEmail, startServer } from '../../../test/server.mjs';
import { device } from '../../../test/standIns/files';
import { setMetered } from '../../../test/standIns/netinfo';
import { newFile, showing } from '../../../test/storedFiles.mjs';

let server;
beforeAll(async () => (server = await startServer()));
afterAll(() => server.dispose());

test('the backup before signing out fetches what it can, and says what it lacks', async () => {
  const { email } = (await server.register(newEmail())).user;
  const [onServer, nowhere] = [newFile(), newFile()];
  const other = await otherDevice(server, email);
  await other.journal.files.hold().put([onServer.bytes]);
  // A stopped card is never due, so on mobile data nothing else fetches its picture.
  const fields = { ...showing(onServer, nowhere), stopped: ['whole'] };
  await other.seed({ notions: [notion('Heart', fields)] });
  await other.sync();
  await other.sendFiles();

  setMetered(true);
  await start();
  await signIn(server, email);
  await syncs();
  await keepHalfWritten();
  await tap('Sign out');
  await appears(/Only this device has 1 draft/);
  await fireEvent.press(screen.getAllByRole('button', { name: 'Back up' }).at(-1));
  await appears(/^Backed up 1 notion with 1 picture or sound\. It lacks 1 picture or sound/);
  expect(onServer.bytes.equals(unzipSync(device.saved.bytes)[`files/${onServer.hash}`])).toBe(true);
});
