import { Platform } from 'react-native';
import { speech } from '../../../../test/standIns/reactNativeSpeech';
import { speak, stopSpeaking } from './speech';

const said = () => speech().said.map(({ text }) => text);
const letTimePass = () => jest.advanceTimersByTimeAsync(1000);

beforeEach(() => {
  jest.useFakeTimers();
  speech().voices = [{ identifier: 'fr-fr-x-vlf-local', language: 'fr-FR' }];
});
afterEach(() => jest.useRealTimers());

test('a text waits for a busy engine, and is not said after the next one', async () => {
  speech().isBusy = true;
  const first = speak('un', 'fr-FR');
  await letTimePass();
  speech().isBusy = false;
  await letTimePass();
  expect([await first, said()]).toEqual([true, ['un']]);
  await speak('deux', 'fr-FR');
  expect(said()).toEqual(['un', 'deux']);
});

test('a text whose card has gone waits no longer', async () => {
  speech().isBusy = true;
  const waiting = speak('un', 'fr-FR');
  await letTimePass();
  await stopSpeaking();
  await letTimePass();
  await waiting;
  expect([said(), speech().shelved]).toEqual([Platform.OS === 'ios' ? ['un'] : [], []]);
});

test('a text is heard with the silent switch on, as a sound is', async () => {
  speech().isSilenced = true;
  await speak('un', 'fr-FR');
  expect(said()).toEqual(['un']);
});
