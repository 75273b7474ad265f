import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { hashOf, picture, png } from '../../../test/files.mjs';
import { stored } from '../../../test/journal';
import { launch, see, tap, type, wait } from '../../../test/phone';
import { device } from '../../../test/standIns/files';
import { picker } from '../../../test/standIns/imagePicker';
import { disk } from '../../../test/standIns/opSqlite';
import { page, starting } from '../../../test/standIns/webView';

const [RED, BLUE] = [png(4, 3), png(4, 3, () => [0, 0, 255, 255])];
const lineOf = bytes => `<p>${picture(bytes, 4, 3)}</p>`;
const bodies = () => stored('notions').map(({ bodyHtml }) => bodyHtml);
const namesOnDisk = () => [...device.files.keys()].map(path => path.split('/').at(-1));

beforeEach(() => Object.assign(picker, { errorCode: undefined, launches: [], slow: undefined }));

async function choose(photos, source = 'Choose photos') {
  picker.photos = photos.map(photo => (photo.bytes ? photo : { bytes: photo }));
  await launch();
  await tap('Add notion');
  await type('Title', 'Heart');
  await tap('Picture');
  await tap(source);
}

/** Keeps the photos on their way from a cloud, until the function that it gives is called. */
function holdBack() {
  let arrive;
  picker.slow = new Promise(resolve => (arrive = resolve));
  return async () => {
    arrive();
    await wait(0);
  };
}

test.each([
  ['Take photo', 'camera', [RED]],
  ['Choose photos', 'library', [RED, BLUE]],
])('%s stores each picture, and leaves no original behind', async (label, source, photos) => {
  await choose(photos, label);
  expect(picker.launches).toMatchObject([{ source, assetRepresentationMode: 'compatible' }]);
  expect(page.focused).toBe(true);
  await tap('Save');
  expect(bodies()).toEqual([photos.map(lineOf).join('')]);
  expect(namesOnDisk()).toEqual(photos.map(hashOf));
});

test('a draft has its picture after a kill, and so has a page that is restarted', async () => {
  await choose([RED]);
  await screen.unmount();
  device.files.set('/cache/rn_image_picker_lib_temp_left.jpg', BLUE);
  await launch();
  expect(namesOnDisk().includes('rn_image_picker_lib_temp_left.jpg')).toBe(Platform.OS === 'ios');

  await tap('Add notion');
  await see('Your unsaved draft is back.');
  const sent = { [hashOf(RED)]: RED.toString('base64') };
  await wait(0);
  expect(page.files).toEqual(sent);
  await fireEvent(screen.getByTestId('web-view'), 'renderProcessGone');
  await see(/editor stopped/);
  await wait(0);
  expect(page.files).toEqual(sent);
});

test.each(['Save', 'Save and add another'])('%s waits for a picture on its way', async button => {
  const arrive = holdBack();
  await choose([RED]);
  expect(screen.getByLabelText('Adding a picture')).toBeOnTheScreen();
  await tap(button);
  await tap(button);
  expect(bodies()).toEqual([]);
  await arrive();
  expect(bodies()).toEqual([lineOf(RED)]);
});

test('a picture that is chosen before the page has started waits for it', async () => {
  let start;
  starting.until = new Promise(resolve => (start = resolve));
  await choose([RED]);
  starting.until = undefined;
  await act(() => start());
  await wait(0);
  expect([page.html, page.focused]).toEqual([lineOf(RED), true]);
});

test('a picture that was cut outlasts its notion’s Save and a restart, for a paste', async () => {
  await choose([RED]);
  await act(() => page.send({ type: 'copied', files: [hashOf(RED)] }));
  await act(() => page.type(''));
  await tap('Save');
  await wait(5000);
  await screen.unmount();
  await launch();
  await wait(5000);
  expect([bodies(), namesOnDisk()]).toEqual([[''], [hashOf(RED)]]);
});

test('Save waits for a pasted picture, and stays if that is refused', async () => {
  await choose([]);
  await act(() => page.send({ type: 'adding' }));
  await tap('Save');
  await act(() => page.send({ type: 'added', problems: ['It is cut off or damaged.'] }));
  await wait(0);
  expect(bodies()).toEqual([]);
  await tap('Save');
  expect(bodies()).toEqual(['']);
});

test('leaving asks first while a picture is on its way, and Discard leaves no copy', async () => {
  const arrive = holdBack();
  await choose([RED]);
  await type('Title', '');
  await tap('Back');
  await tap('Discard');
  await see('Add your first notion.');
  await arrive();
  expect(namesOnDisk()).toEqual([]);
});

test('a photo that is too large is not even read, and the others are added', async () => {
  await choose([{ bytes: BLUE, size: 51 * 2 ** 20 }, RED]);
  await see('A picture was not added. It is larger than 50 MB.');
  expect(page.received.filter(({ type }) => type === 'addPicture')).toHaveLength(1);
  expect([page.html, namesOnDisk()]).toEqual([lineOf(RED), [hashOf(RED)]]);
});

test('a full disk is named, and the draft stays as it was', async () => {
  const arrive = holdBack();
  await choose([RED]);
  const drafts = disk.rows('SELECT * FROM drafts');
  device.capacity = 10;
  await arrive();
  await see(/^A picture was not added. The device’s storage is full/);
  expect([page.html, disk.rows('SELECT * FROM drafts'), namesOnDisk()]).toEqual(['', drafts, []]);
});

test('a device without a camera says so', async () => {
  picker.errorCode = 'camera_unavailable';
  await choose([], 'Take photo');
  await see('This device has no camera that the app can use.');
});

test('an editor keeps a deleted picture for its Undo, until it closes', async () => {
  await choose([RED]);
  await screen.unmount();
  await launch();
  await tap('Add notion');
  await see('Your unsaved draft is back.');
  await act(() => page.type(''));
  await wait(5000);
  expect(namesOnDisk()).toEqual([hashOf(RED)]);

  await tap('Save');
  await see('1 notion added today');
  await wait(5000);
  expect(namesOnDisk()).toEqual([]);
});

test('the selected picture gets a description', async () => {
  await choose([]);
  const cursor = { formats: [], hideChoices: [], description: 'Old' };
  await act(() => page.send({ type: 'cursor', cursor }));
  await tap('Description');
  await fireEvent.changeText(screen.getByDisplayValue('Old'), ' Valves ');
  await tap('Done');
  expect(page.received.at(-1)).toEqual({ type: 'describePicture', description: 'Valves' });
});
