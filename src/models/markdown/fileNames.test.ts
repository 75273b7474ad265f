import fc from 'fast-check';
import { createNamer } from './fileNames';

test.each([
  ['Ohm’s law', 'Ohm’s law'],
  ['What is 1/2?', 'What is 1-2'],
  ['Rome: the "fall" [476]', 'Rome the fall 476'],
  ['../../secret', '-..-secret'],
  ['.obsidian', 'obsidian'],
  ['etc. ', 'etc'],
  ['NUL', 'NUL_'],
  ['con.txt', 'con_.txt'],
  ['console', 'console'],
  ['???', 'Untitled'],
  ['two\nlines\u202e', 'two lines'],
  ['肩'.repeat(200), '肩'.repeat(66)],
])('%j is named %j', (title, name) => {
  expect(createNamer()(title)).toBe(name);
});

test('names that a disk would confuse get a number', () => {
  const titles = ['Café', 'CAFE\u0301', 'café (2)', 'Café?'];
  expect(titles.map(createNamer())).toEqual(['Café', 'CAFÉ (2)', 'café (2) (2)', 'Café (3)']);
});

test('any titles give safe, distinct names', () => {
  const part = fc.constantFrom(...'aA. /:?#é', 'e\u0301', ' (2)', 'aux', '한'.repeat(70));
  const title = fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: part, maxLength: 3 }));
  fc.assert(
    fc.property(fc.array(title, { maxLength: 60, size: 'max' }), titles => {
      const names = titles.map(createNamer()).map(name => name.normalize('NFD'));
      expect(new Set(names.map(name => name.toLowerCase())).size).toBe(titles.length);
      for (const name of names) {
        expect(name).not.toMatch(/[<>:"/\\|?*#^[\]\p{Cc}]|^[. ]|[. ]$|^$|^aux(\.|$)/iu);
        expect(Buffer.byteLength(`${name}.md`)).toBeLessThanOrEqual(255);
      }
    }),
  );
});
