import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { seed } from '../../../../test/journal';
import { launch, see, tap, wait } from '../../../../test/phone';
import { notion } from '../../../../test/records.mjs';
import { page, pages } from '../../../../test/standIns/webView';

const find = testID => screen.getAllByTestId(testID, { includeHiddenElements: true })[0];

async function open(title) {
  await fireEvent.press(await screen.findByText(title));
  await screen.findByRole('button', { name: 'Edit' });
  await wait(0);
}

beforeEach(async () => {
  await seed({
    notions: [
      notion('Osmosis', { bodyHtml: '<p>Water</p>' }),
      notion('Diffusion', { bodyHtml: '<p>Gas</p>' }),
    ],
  });
  await launch();
  await tap('Notions', 'tab');
});

test('one WebView starts early, and moves from view to view', async () => {
  await wait(1000);
  const [warm] = pages;
  await open('Osmosis');
  expect(warm.html).toBe('<p>Water</p>');
  expect(find('portal').props.hostName).toBe(find('portal-host').props.name);

  await tap('Back');
  expect(warm.html).toBe('');
  expect(find('portal').props.hostName).toBeUndefined();
  await open('Diffusion');
  expect(pages).toEqual([warm]);
  expect(warm.html).toBe('<p>Gas</p>');
});

test('a shared WebView that dies comes back with the same notion', async () => {
  await open('Osmosis');
  const [dead] = pages;
  await fireEvent(find('web-view'), 'renderProcessGone');
  await wait(0);
  expect(pages[0]).not.toBe(dead);
  expect(page.html).toBe('<p>Water</p>');
});

test('only web and mail links leave the app, and a failure is told', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  const follow = url => act(async () => page.send({ type: 'link', url }));
  await open('Osmosis');
  await follow('tel:1');
  await follow('https://example.org/');
  expect(openURL.mock.calls).toEqual([['https://example.org/']]);

  openURL.mockRejectedValue(new Error('No handler'));
  await follow('mailto:a@example.org');
  await see('No app on this device opens that link.');
});

test('a command gives the editor the keyboard, but a formula being typed keeps it', async () => {
  await open('Osmosis');
  await tap('Edit');
  await tap('Math');
  await act(() => page.send({ type: 'formula', formula: { latex: '', block: false } }));
  await tap(/^Fraction/);
  expect(page.received.at(-1).formula.latex).toBe('\\frac{}{}');
  expect(page.focused).toBe(false);

  await act(() => page.send({ type: 'formula', formula: null }));
  await tap('Bold');
  expect(page.focused).toBe(true);
  expect(screen.getByTestId('web-view').props.removeIosKeyboardObserver).toBe(true);
});
