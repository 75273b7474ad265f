import { unzipSync } from 'fflate';
import { png } from '../../../test/files.mjs';
import { seed } from '../../../test/journal';
import { launch, see, tap } from '../../../test/phone';
import { backupOf, category, notion } from '../../../test/records.mjs';
import { device } from '../../../test/standIns/files';
import { hashOf } from '../../../test/storedFiles.mjs';
import { zipOf } from '../../../test/zips';

test('a restore names the categories that it united', async () => {
  const named = (...names) => ({ categories: names.map(name => category(name)) });
  await seed(named('Law', 'Art', 'Maths'));
  device.picked = { text: JSON.stringify(backupOf(named('Law', 'Art', 'Music'))) };
  await launch();
  await tap('Settings', 'tab');
  await tap('Restore');
  await see(/^Restored 0 notions\. .*Categories of the same name were united: “Law”, “Art”\.$/);
});

test('pictures go through Restore and Back up, and each says what is missing', async () => {
  const picture = png(3, 2);
  const [here, lost] = [hashOf(picture), 'a'.repeat(64)];
  const notions = [here, lost].map(hash => notion('A', { bodyHtml: `<img data-file="${hash}">` }));
  const bytes = await zipOf([
    ['backup.json', JSON.stringify(backupOf({ notions }))],
    [`files/${here}.png`, picture],
  ]);
  device.picked = { bytes, name: 'renamed' };
  await launch();
  await tap('Settings', 'tab');
  await tap('Restore');
  await see(/^Restored 2 notions\. Also 1 picture or sound\. 1 picture or sound could not be/);

  await tap('Back up');
  await see(/^Backed up 2 notions with 1 picture or sound\. It lacks 1 picture or sound/);
  expect(device.saved.name).toBe('notes-quiz-backup-2027-03-10.zip');
  expect(picture.equals(unzipSync(device.saved.bytes)[`files/${here}.png`])).toBe(true);
});
