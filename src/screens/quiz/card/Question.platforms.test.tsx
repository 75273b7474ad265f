import { act, fireEvent, screen } from '@testing-library/react-native';
import { seed, stored } from '../../../../test/journal';
import { launch, see, tap, type, wait } from '../../../../test/phone';
import { category, notion } from '../../../../test/records.mjs';
import { speech } from '../../../../test/standIns/reactNativeSpeech';
import { page } from '../../../../test/standIns/webView';
import { Platform } from 'react-native';

const FRENCH = { identifier: 'fr-fr-x-vlf-local', language: 'fr-FR' };
const ENGLISH = { identifier: 'en-us-x-sfg-local', language: 'en-US' };
const said = () => speech().said.map(({ text }) => text);

async function review(settings, ...notions) {
  const words = category('Words', settings);
  const inOrder = notions.map(([title, bodyHtml, fields], at) =>
    notion(title, { bodyHtml, categoryId: words.id, localDate: `2027-03-0${at + 1}`, ...fields }),
  );
  await seed({ categories: [words], notions: inOrder });
  await launch();
  await tap(/^Review/);
  await see('Show answer');
  await wait(0);
}

test('a title is spoken as it appears, once, at an ordinary pace, and never while covered', async () => {
  const online = { identifier: 'fr-fr-x-vlf-network', language: 'fr-FR' };
  speech().voices = [ENGLISH, ...(Platform.OS === 'android' ? [online] : []), FRENCH];
  await review(
    { language: 'fr-FR' },
    ['chien', '<p>dog</p>'],
    ['chat', '<p>cat</p>', { bothWays: true, stopped: ['whole'] }],
    ['le loup', '<p>Un <span data-hidden="aaaaaaaa">loup</span></p>'],
  );
  await tap('Show answer');
  expect(speech().said).toEqual([{ text: 'chien', voice: FRENCH.identifier, pace: 1 }]);
  await tap('Listen');
  expect([said(), speech().queue]).toEqual([['chien', 'chien'], ['chien']]);

  for (const title of ['chat', 'le loup']) {
    await tap('Knew it');
    await see('Show answer');
    expect(screen.getByRole('button', { name: 'Listen' })).toBeDisabled();
    expect(speech().queue).toEqual([]);
    await tap('Show answer');
    expect(speech().queue).toEqual([title]);
  }
});

test('a muted card speaks only when asked, and so does the next', async () => {
  speech().voices = [FRENCH];
  await review({ language: 'fr-FR' }, ['un', '<p>1</p>'], ['deux', '<p>2</p>']);
  await tap('Mute');
  await tap('Show answer');
  await tap('Knew it');
  await see('deux');
  expect(said()).toEqual(['un']);
  await tap('Listen');
  expect(said()).toEqual(['un', 'deux']);
});

test.each([
  ['ja', 'Japanese', true],
  ['ko', 'Korean', false],
])('with no voice for %s it says so once, and stays silent', async (language, name, hasEngine) => {
  Object.assign(speech(), { voices: [ENGLISH], hasEngine });
  await review({ language }, ['一', '<p>1</p>'], ['二', '<p>2</p>']);
  await see(new RegExp(`no offline voice for ${name}`));
  await wait(5000);
  await tap('Show answer');
  await tap('Knew it');
  await see('二');
  await wait(0);
  expect([screen.queryByText(/no offline voice/), said()]).toEqual([null, []]);
});

test('a typed answer is checked, puts the fitting button first, and is not stored', async () => {
  await review(
    { typesAnswer: true },
    ['coffee', '<p>café</p>'],
    ['tea', '<p>thé</p>'],
    ['Long', '<p>One</p><p>Two</p>'],
  );
  const buttons = () =>
    screen
      .getAllByRole('button', { name: /^(Knew it|Forgot)$/ })
      .map(each => each.props.accessibilityLabel);
  const field = screen.getByLabelText('Your answer');
  expect(field.props).toMatchObject({ autoCorrect: false, spellCheck: false, autoComplete: 'off' });
  await type('Your answer', 'cafe');
  await fireEvent(field, 'submitEditing');
  await screen.findByLabelText('Almost. You typed cafe, and it is café');
  expect(buttons()).toEqual(['Knew it', 'Forgot']);
  await tap('Forgot');

  await see('tea');
  await type('Your answer', 'lait');
  await tap('Show answer');
  await see('Not quite');
  expect(buttons()).toEqual(['Forgot', 'Knew it']);
  await tap('Knew it');

  await see('Long');
  expect(screen.queryByLabelText('Your answer')).toBeNull();
  expect(stored('quizAnswers').map(({ result }) => result)).toEqual(['forgot', 'knew']);
  expect(JSON.stringify(stored('quizAnswers'))).not.toMatch(/lait|"cafe"/);
});

test('a reverse card keeps its title back, and a tap on its page waits out a double tap', async () => {
  const fields = { bothWays: true, stopped: ['whole'] };
  await review({}, ['Osmosis', '<p>Osmosis moves water</p>', fields]);
  await act(() => page.send({ type: 'tap' }));
  expect(screen.queryByText('Osmosis')).toBeNull();
  expect(page.html).toBe('<p><span data-hidden="theasked">?</span> moves water</p>');
  expect(screen.queryByRole('button', { name: 'Listen' })).toBeNull();

  await wait(500);
  await act(() => page.send({ type: 'tap' }));
  await see('Osmosis');
  expect(page.html).toContain('Osmosis');
});
