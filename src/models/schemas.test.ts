import { categorySchema, notionSchema } from './schemas';

const validate = fields => () =>
  notionSchema.validateSync({ title: 'A', bodyHtml: '', categoryId: 'c', ...fields });

test.each(['', '   ', '\u200b\u00a0', '\u3164', '\u2800', '\u0301'])(
  'the title %j is blank',
  title => {
    expect(validate({ title })).toThrow('Title required');
  },
);

test('a title has at most 200 code points, after NFC and trimming', () => {
  expect(validate({ title: ` ${'😀'.repeat(200)} ` })().title).toBe('😀'.repeat(200));
  expect(validate({ title: 'e\u0301'.repeat(200) })).not.toThrow();
  expect(validate({ title: 'a'.repeat(201) })).toThrow('at most 200');
});

test('a body has at most 102,400 bytes', () => {
  expect(validate({ bodyHtml: 'é'.repeat(51_200) })).not.toThrow();
  expect(validate({ bodyHtml: `${'é'.repeat(51_200)}a` })).toThrow('at most 100 KB');
});

describe('a category name', () => {
  const live = [
    { id: '1', name: 'Économie' },
    { id: '2', name: '${path}' },
  ];
  const named = (name, id) => () =>
    categorySchema(live, id).validateSync({ name, color: '#123', icon: 'book' });

  test.each([
    [' ', 'Name required'],
    ['a'.repeat(41), 'at most 40'],
    [' E\u0301CONOMIE ', 'already a category named “Économie”'],
    ['${path}', 'already a category named “${path}”'],
  ])('%j is refused', (name, message) => {
    expect(named(name)).toThrow(message);
  });

  test('may change its own case', () => {
    expect(named('économie', '1')().name).toBe('économie');
  });
});
