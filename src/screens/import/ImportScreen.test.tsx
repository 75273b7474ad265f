import { act } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { stored } from '../../../test/journal';
import { launch, see, tap, type } from '../../../test/phone';
import { device } from '../../../test/standIns/files';
import { page } from '../../../test/standIns/webView';

const live = () => stored('notions').filter(({ deletedAt }) => !deletedAt);

test('a file is previewed, imported both ways and undone', async () => {
  device.picked = { name: 'words.csv', text: 'Word,Meaning\nniño,child\ngato,cat\n,nothing' };
  await launch();
  await tap('Notions', 'tab');
  await tap('Import');
  await tap('Choose file');
  await see('niño');
  await see('Line 4: it has no title.');
  expect(page.html).toBe('<p>child</p>');
  expect([...device.files.keys()].filter(path => !path.startsWith('content:'))).toEqual([]);

  await tap('Both ways', 'switch');
  await tap('Import 2 notions');
  await see('Imported 2 notions.');
  expect(live()).toMatchObject([{ bothWays: true }, { bothWays: true }]);

  await tap('Undo');
  await see('Import 2 notions');
  expect(live()).toEqual([]);
});

test('pasted rows can be split another way, and are kept on going back', async () => {
  await launch();
  await tap('Settings', 'tab');
  await tap('Import');
  await type('Rows', 'a;b,c');
  await tap('Preview');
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
  await launch();
  await tap('Settings', 'tab');
  await tap('Import');
  await type('Rows', 'a,b');
  await tap('Preview');
  await see('1 of 1');
  await back();
  await see('Or paste rows');
  await back();
  await tap('Import');
});
