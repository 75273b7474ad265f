import { device } from '../../../../test/standIns/files';
import { picker } from '../../../../test/standIns/imagePicker';
import { photos } from './photos';

function choose(...chosen) {
  picker.photos = chosen;
  return new Promise(resolve => photos.choose('library', resolve));
}

test('the copies that a kill left are removed, and no other file is', async () => {
  const others = ['/tmp/other.jpg', '/cache/other.jpg'];
  for (const path of others) device.files.set(path, Buffer.from('other'));
  await choose({ bytes: Buffer.from('photo') });
  await photos.discardCopies();
  expect([...device.files.keys()]).toEqual(others);
});

test('a photo that could not be fetched is not blamed on the storage', async () => {
  const [photo] = await choose({});
  await expect(photo.read()).rejects.toThrow('The system did not hand the picture over.');
});
