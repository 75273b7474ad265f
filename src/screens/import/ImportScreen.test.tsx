import { act } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { bringIn } from '../../../test/imports';
import { change, query, stored, theJournal } from '../../../test/journal';
import { launch, see, tap, type } from '../../../test/phone';
import { backupOf } from '../../../test/records.mjs';
import { device } from '../../../test/standIns/files';
import { page } from '../../../test/standIns/webView';
import { deleteNotions } from '../../api/journal/actions/notions';

const live = () => stored('notions').filter(({ deletedAt }) => !deletedAt);

async function openImport() {
  await launch();
  await tap('Settings', 'tab');
  await tap('Import');
}

async function preview(rows) {
  await openImport();
  await type('Rows', rows);
  await tap('Preview');
}

test('a file is previewed, imported both ways and undone', async () => {
  device.picked = { name: 'words.csv', text: 'Word,Meaning\nniño,child\ngato,cat\n,nothing' };
  await launch();
  await tap('Notions', 'tab');
  await tap('Import');
  await tap('Choose file');
  await see('niño');
  await see('Line 4: it has no title.');
  expect(page.html).toBe('<p>child</p>');

  await tap('Both ways', 'switch');
  await tap('Import 2 notions');
  await see('Imported 2 notions.');
  expect(live()).toMatchObject([{ bothWays: true }, { bothWays: true }]);

  await tap('Undo');
  await see('Import 2 notions');
  expect(live()).toEqual([]);

  await tap('Import 2 notions');
  await tap('Done');
  expect([...device.files.keys()].filter(path => path.includes('picked'))).toEqual([]);
});

test('Cancel leaves nothing, and the import can be started again', async () => {
  await preview('a,1\nb,2');
  let resume;
  const busy = theJournal().write(() => new Promise(resolve => (resume = resolve)));
  await tap('Import 2 notions');
  await tap('Cancel');
  await act(() => (resume(), busy));
  await see('Cancelled. Nothing was changed.');
  expect(stored('notions')).toEqual([]);
  await tap('Import 2 notions');
  await see('Imported 2 notions.');
});

test('Review follows an import, and Undo then says how many answers go with it', async () => {
  await preview('{{c1::a}} and {{c2::b}}\t\nc\td');
  await see('3 cards');
  await tap('Import 2 notions');
  await see('3 cards are due today.');
  await tap(/^Review/);
  await tap('Show answer');
  await tap('Knew it');

  await openImport();
  await tap('Undo this import');
  await see('2 notions will be deleted. 1 answer that you gave here will go with them.');
  await tap('Undo');
  await see('Removed 2 notions.');
});

test('the preview says that a deleted notion stays so, and offers to bring it back', async () => {
  const here = { journal: theJournal(), query };
  await bringIn(here, 'a,1\nb,2');
  await change(deleteNotions, [live()[0].id]);
  await preview('a,1\nb,2');
  await see('1 duplicate skipped. 1 notion that you deleted stays deleted.');
  await tap('Bring back deleted notions', 'switch');
  await tap('Import 1 notion');
  await see('Imported 1 notion.');
});

test('both separators can be typed, and the body can take several columns', async () => {
  await preview('a~1~x\nb~2~y');
  await tap(/^Separator/);
  await type('Between cells', '~');
  await tap('Use these');
  await tap(/^Body/);
  await tap(/^Column 3/, 'checkbox');
  expect(page.html).toBe('<p>1</p><p>x</p>');
  await tap('Done');

  await tap(/^Separator/);
  await type('Between rows', '\\n\\n');
  await tap('Use these');
  await see('1 of 1');
});

test('a backup is sent to Restore', async () => {
  device.picked = { text: JSON.stringify(backupOf({})) };
  await openImport();
  await tap('Choose file');
  await see('This is a backup. Bring it in with Restore, in Settings.');
});

test('pasted rows can be split another way, and are kept on going back', async () => {
  await preview('a;b,c');
  await tap(/^Separator/);
  await tap('Comma', 'radio');
  await see('1 of 1');
  expect(page.html).toBe('<p>c</p>');

  await tap('Back');
  await tap('Preview');
  await see('Semicolon');
});

test('the system’s Back goes back one step at a time', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  const back = () => act(() => listen.mock.calls.at(-1)[1]());
  await preview('a,b');
  await see('1 of 1');
  await back();
  await see('Or paste rows');
  await back();
  await tap('Import');
});
