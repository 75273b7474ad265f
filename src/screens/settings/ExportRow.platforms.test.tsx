import { screen } from '@testing-library/react-native';
import { strFromU8, unzipSync } from 'fflate';
import { seed } from '../../../test/journal';
import { launch, see, tap } from '../../../test/phone';
import { category, inlineMath, notion } from '../../../test/records.mjs';
import { device } from '../../../test/standIns/files';
import { soundHtml } from '../../models/body/files';

beforeEach(async () => {
  const physics = category('Physics');
  const bodyHtml = `<p>${inlineMath('V=IR')}</p>`;
  await seed({
    categories: [physics],
    notions: [notion('Ohm', { categoryId: physics.id, bodyHtml }), notion('心脏')],
  });
  await launch();
  await tap('Settings', 'tab');
});

test('Export saves a zip of Markdown files', async () => {
  await tap(/^Export/);
  await see('Exported 2 notions as Markdown files.');
  expect(device.saved).toMatchObject({
    name: 'notes-quiz-export-2027-03-10.zip',
    mimeType: 'application/zip',
  });
  const files = unzipSync(device.saved.bytes);
  expect(Object.keys(files).sort()).toEqual(['Physics/Ohm.md', 'Uncategorized/心脏.md']);
  expect(strFromU8(files['Physics/Ohm.md'])).toMatch(/\n\$V=IR\$\n$/);
});

test('a file that this device lacks is counted', async () => {
  const bodyHtml = `<p>${soundHtml('a'.repeat(64))}</p>`;
  await seed({ notions: [notion('Bell', { bodyHtml })] });
  await tap(/^Export/);
  await see(/^Exported 3 notions as Markdown files. 1 picture or sound is left out/);
});

test('a cancelled dialog claims nothing', async () => {
  device.cancelsSave = true;
  await tap(/^Export/);
  expect(screen.queryByText(/xported/)).toBeNull();
});

test('a full phone is said, and nothing is saved', async () => {
  device.capacity = 100;
  await tap(/^Export/);
  await see(/^Nothing was exported/);
  expect(device.saved).toBeNull();
});
