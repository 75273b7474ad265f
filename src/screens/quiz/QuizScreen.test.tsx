import { act } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { reviewStates, seed, stored } from '../../../test/journal';
import { launch, see, tap, wait } from '../../../test/phone';
import { notion } from '../../../test/records.mjs';
import { disk } from '../../../test/standIns/opSqlite';
import { page } from '../../../test/standIns/webView';

async function startQuiz() {
  await seed({
    notions: [
      notion('Osmosis', { localDate: '2027-03-09', bodyHtml: '<p>Water</p>' }),
      notion('Bare'),
    ],
  });
  await launch();
  await tap('Quiz', 'tab');
  await see('2 cards due');
  await tap('Start');
}

test('each answer is committed as it is given, and the forgotten can be retried', async () => {
  await startQuiz();
  await see('Osmosis');
  expect(page.html).toBe('');
  await tap('Show answer');
  expect(page.html).toBe('<p>Water</p>');
  await tap('Knew it');
  await see('Card 2 of 2');
  expect(page.html).toBe('');
  expect(reviewStates()[0]).toMatchObject({ box: 2, dueDate: '2027-03-12' });

  await tap('Show answer');
  await see('This notion has no body.');
  await tap('Forgot');
  await see('1 of 2');
  await wait(400);
  await tap('Retry forgotten');
  await see('Card 1 of 1');
});

test('an answer that cannot be stored keeps its card', async () => {
  await startQuiz();
  await tap('Show answer');
  disk.failing = /^COMMIT/;
  await tap('Knew it');
  await see(/storage is full/);
  disk.failing = null;
  await tap('Knew it');
  await see('Card 2 of 2');
});

test('quitting keeps the answers so far', async () => {
  await startQuiz();
  await tap('Show answer');
  await tap('Knew it');
  await see('Card 2 of 2');
  await tap('Quit quiz');
  await see('1 of 1, 1 not asked');
  expect(stored('quizSessions')).toMatchObject([{ status: 'abandoned' }]);
});

test('the system’s Back shows the result, from where Undo restores the schedule', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await startQuiz();
  const before = reviewStates();
  await tap('Show answer');
  await tap('Knew it');
  await see('Card 2 of 2');
  await act(() => listen.mock.calls.at(-1)[1]());
  await see('1 of 1, 1 not asked');
  await tap('Undo');
  await see('Card 1 of 2');
  expect(reviewStates()).toEqual(before);
});
