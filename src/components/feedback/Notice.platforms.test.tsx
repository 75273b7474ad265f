import { render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { Notice } from './Notice';

const rect = (top, height) => () => ({ top, bottom: top + height });
const scrollTo = jest.fn();

/** Puts the notice where a phone would have laid it out, in a scroller from 100 to 700. */
function place(top, height = 40) {
  const scroller = { scrollTo, scrollTop: 500, getBoundingClientRect: rect(100, 600) };
  Object.assign(View.prototype, {
    parentElement: { parentElement: scroller },
    getBoundingClientRect: rect(top, height),
  });
  scrollTo.mockClear();
}

test.each([
  ['below the foot', [{ y: 552 }], 700],
  ['above the head', [{ y: 388 }], 0],
  ['higher than the screen', [{ y: 1088 }], 700, 900],
  ['in view', [], 300],
])('a message that appears %s scrolls to %j', async (_, scrolls, top, height = 40) => {
  place(top, height);
  await render(<Notice message={undefined} />);
  await screen.rerender(<Notice message="Not a backup" />);
  expect(scrollTo.mock.calls.flat()).toEqual(scrolls);
});

test('a note that the screen came with moves nothing, nor does its update', async () => {
  place(900);
  await render(<Notice kind="info" message="2 rows are here already" />);
  await screen.rerender(<Notice kind="info" message="3 rows are here already" />);
  expect(scrollTo).not.toHaveBeenCalled();

  await screen.rerender(<Notice message="Not imported" />);
  expect(scrollTo).toHaveBeenCalledTimes(1);
});
