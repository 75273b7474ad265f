import { fireEvent, render, screen } from '@testing-library/react-native';
import { Touchable } from './Touchable';

let now = 0;
const press = (name, nativeEvent) =>
  fireEvent.press(screen.getByRole('button', { name }), { nativeEvent });
const finger = (pageX, after) => ({ pageX, pageY: 700, timestamp: (now += after) });

test.each([
  ['150 ms later on what came up', 'Delete', 100, 150, false],
  ['420 ms later and a little aside', 'Delete', 120, 420, false],
  ['after a look', 'Delete', 100, 600, true],
  ['on a neighbour', 'Delete', 144, 50, true],
  ['on the same control', 'Next', 100, 50, true],
])('a second tap %s', async (_, name, x, after, lands) => {
  const onPress = jest.fn();
  await render(
    <>
      <Touchable label="Next" onPress={onPress} />
      <Touchable label="Delete" onPress={onPress} />
    </>,
  );
  await press('Next', finger(100, 10_000));
  await press(name, finger(x, after));
  expect(onPress).toHaveBeenCalledTimes(lands ? 2 : 1);
});

test('a control that changes its label is guarded, but not from a screen reader', async () => {
  const remove = jest.fn();
  await render(<Touchable label="Edit" onPress={jest.fn()} />);
  await press('Edit', finger(100, 10_000));
  await screen.rerender(<Touchable label="Delete" onPress={remove} />);
  await press('Delete', finger(100, 150));
  expect(remove).not.toHaveBeenCalled();
  await press('Delete', {});
  expect(remove).toHaveBeenCalledTimes(1);
});
