import { screen } from '@testing-library/react-native';
import { seed, titles } from '../../../test/journal';
import { launch, see, tap, type } from '../../../test/phone';
import { notion } from '../../../test/records.mjs';
import { device } from '../../../test/standIns/files';

const cached = () => [...device.files.keys()].filter(path => !path.startsWith('content://'));

beforeEach(async () => {
  await seed({ notions: [notion('Ménière'), notion('心脏')] });
  await launch();
  await tap('Settings', 'tab');
});

test('back up, delete everything, restore; no working copy stays', async () => {
  await tap('Back up');
  await see('Backed up 2 notions');
  expect(device.saved.name).toBe('notes-quiz-backup-2027-03-10.json');

  await tap('Delete my data');
  await type('Type DELETE to confirm', 'delete');
  expect(screen.getByRole('button', { name: 'Delete everything' })).toBeDisabled();
  await type('Type DELETE to confirm', 'DELETE');
  await tap('Delete everything');
  await see('Your data was deleted');
  expect(await titles()).toEqual([]);

  device.picked = { text: `\ufeff${device.saved.text}` };
  await tap('Settings', 'tab');
  await tap('Restore');
  await see('Restored 2 notions');
  expect(await titles()).toEqual(['心脏', 'Ménière']);
  expect(cached()).toEqual([]);
});

test('a cancelled dialog claims nothing', async () => {
  device.cancelsSave = true;
  await tap('Back up');
  await tap('Restore');
  expect(screen.queryByText(/Back(ed|ing) up|Restored|Nothing was/)).toBeNull();
  expect(cached()).toEqual([]);
});

test('a file over the limit is refused by its size', async () => {
  device.picked = { text: '', size: 400_000_001 };
  await tap('Restore');
  await see(/limit is 400 MB/);
});
