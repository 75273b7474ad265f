import { act, screen } from '@testing-library/react-native';
import { launch, see, tap } from '../../../test/phone';
import { page } from '../../../test/standIns/webView';

const report = (...scopes) =>
  act(() =>
    page.send({
      type: 'cursor',
      cursor: { formats: [], hideChoices: scopes.map(scope => ({ scope, hidden: false })) },
    }),
  );

const ask = () => act(() => page.send({ type: 'askWhatToHide' }));

test('Hide’s offer follows the cursor, until there is nothing to ask or another tool is used', async () => {
  await launch();
  await tap('Add notion');
  await tap('Hide');
  expect(page.received.at(-1)).toEqual({ type: 'hideAtCursor', asks: true });
  await ask();
  await report('cell', 'column');
  await see('Whole column');

  await report('here');
  await report('cell', 'column');
  expect(screen.queryByText('Whole column')).toBeNull();

  await ask();
  await see('Whole column');
  await tap('Bold');
  expect(screen.queryByText('Whole column')).toBeNull();
});
