import { ankiPackage, CLOZE, REVERSED } from '../../../../../test/ankiPackage.mjs';
import { png } from '../../../../../test/files.mjs';
import { bringIn, goOn } from '../../../../../test/imports';
import { newDevice } from '../../../../../test/journal';
import { pickedFile } from '../../../../../test/zips';
import { openSource } from '../openSource';

const sourceOf = async bytes => (await openSource([pickedFile(bytes, 'deck.apkg')], goOn)).source;
const log = (...days) => days.map(day => ({ at: Date.UTC(2026, 0, day, 12) }));
const media = { 'dog.png': png(4, 3) };

test('a newer export, of another version, adds only its new notes and answers', async () => {
  const device = newDevice();
  const dog = { guid: 'dog', type: REVERSED, fields: ['dog', 'Hund <img src=dog.png>'] };
  const cloze = { guid: 'cloze', type: CLOZE, fields: ['{{c1::a}} {{c2::b}}', ''] };
  const older = [
    { ...dog, cards: [{ log: log(1) }, { suspended: true }] },
    { ...cloze, cards: [{}, { log: log(2) }] },
  ];
  const newer = [
    { guid: 'cat', fields: ['cat', 'Katze'] },
    {
      ...cloze,
      fields: ['{{c2::b}} or {{c1::a}}', ''],
      cards: [{ log: log(3) }, { log: log(2, 4) }],
    },
    { ...dog, cards: [{ log: log(1) }, { log: log(5) }] },
  ];
  const bring = async options =>
    bringIn(device, await sourceOf(ankiPackage({ ...options, media })));
  expect(await bring({ notes: older, version: 2 })).toMatchObject({ notions: 2, answers: 2 });
  expect(await bring({ notes: newer })).toMatchObject({ notions: 1, answers: 3 });
  expect(await bring({ notes: newer })).toMatchObject({ notions: 0, answers: 0 });

  const { notions, quizAnswers } = await device.exportFile();
  const titled = title => notions.find(notion => notion.title === title);
  expect(titled('dog')).toMatchObject({
    stopped: ['reverse'],
    localDate: '2026-01-01',
    bodyHtml: expect.stringContaining('width="4" height="3"'),
  });
  const answered = title =>
    quizAnswers.flatMap(({ notionId, part }) => (notionId === titled(title).id ? part : [])).sort();
  expect(answered('dog')).toEqual(['reverse', 'whole']);
  expect(answered('a b')).toEqual(['c0000001', 'c0000002', 'c0000002']);
});

describe('a package', () => {
  const whole = () => ankiPackage({ notes: [{ fields: ['q', 'a'] }], version: 2 });

  test('that is cut off says so', () =>
    expect(sourceOf(whole().subarray(0, 900))).rejects.toThrow('cut off'));

  test('that is encrypted says so', () => {
    const bytes = whole();
    bytes[bytes.indexOf('PK\x01\x02') + 8] |= 1;
    return expect(sourceOf(bytes)).rejects.toThrow('encrypted');
  });

  test('whose database was changed on its way says that it is damaged', () => {
    const bytes = whole();
    bytes[bytes.indexOf('collection.anki21') + 200] ^= 0xff;
    return expect(sourceOf(bytes)).rejects.toThrow('damaged');
  });
});
