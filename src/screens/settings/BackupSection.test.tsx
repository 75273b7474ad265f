import { seed } from '../../../test/journal';
import { launch, see, tap } from '../../../test/phone';
import { backupOf, category } from '../../../test/records.mjs';
import { device } from '../../../test/standIns/files';

test('a restore names the categories that it united', async () => {
  const named = (...names) => ({ categories: names.map(name => category(name)) });
  await seed(named('Law', 'Art', 'Maths'));
  device.picked = { text: JSON.stringify(backupOf(named('Law', 'Art', 'Music'))) };
  await launch();
  await tap('Settings', 'tab');
  await tap('Restore');
  await see(/^Restored 0 notions\. .*Categories of the same name were united: “Law”, “Art”\.$/);
});
