import { createLending } from './lending';

function setUp(isShown) {
  const moves = [];
  const posted = [];
  const lending = createLending(slot => moves.push(slot), isShown);
  lending.attach({ post: ({ type }) => posted.push(type) });
  lending.receive({ type: 'ready' });
  return { lending, moves, posted };
}

test('the page goes to the newest screen, and comes back blank to the one beneath', () => {
  const { lending, moves, posted } = setUp();
  const view = jest.fn();
  lending.hold('view', view);
  const closeEditor = lending.hold('editor', jest.fn());
  lending.post('view', { type: 'focus' });
  closeEditor();
  expect(moves).toEqual(['view', 'editor', 'view']);
  expect(posted).toEqual(['show', 'show', 'show']);
  expect(view.mock.calls).toEqual([[{ type: 'ready' }], [{ type: 'ready' }]]);
});

test('a body that appears on a screen beneath waits for its turn', () => {
  const { lending, moves } = setUp(slot => slot === 'editor');
  const closeEditor = lending.hold('editor', jest.fn());
  lending.hold('view', jest.fn());
  expect(moves).toEqual(['editor']);
  closeEditor();
  expect(moves).toEqual(['editor', 'view']);
});
