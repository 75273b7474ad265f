import { act, screen } from '@testing-library/react-native';
import { hashOf, picture, png, sound, wav } from '../../../../test/files.mjs';
import { seed, stored, theJournal } from '../../../../test/journal';
import { launch, see, tap, wait } from '../../../../test/phone';
import { category, notion } from '../../../../test/records.mjs';
import { speech } from '../../../../test/standIns/reactNativeSpeech';
import { page, pages } from '../../../../test/standIns/webView';
import { ANSWER_LINE } from '../../../models/body/answerLine';

const [WORD, SENTENCE] = [wav(0.01), wav(0.02)];
const [HEART, LUNG] = [png(4, 3), png(3, 4)];

const storeFiles = files => theJournal().files.hold().put(files);

async function review(files, bodies, settings) {
  const words = category('Words', settings);
  const notions = bodies.map((bodyHtml, at) =>
    notion(`Card ${at}`, { bodyHtml, categoryId: words.id, localDate: `2027-03-0${at + 1}` }),
  );
  await seed({ categories: [words], notions });
  await storeFiles(files);
  await launch();
  await tap(/^Review/);
  await see('Show answer');
  await wait(0);
}

async function knewIt() {
  await tap('Show answer');
  await tap('Knew it');
  await wait(0);
}

test('each side plays the sounds that it brings, and Listen plays them again', async () => {
  const [front, back] = [[WORD], [SENTENCE, WORD]];
  const body = [front, back]
    .map(sounds => `<p>${sounds.map(sound).join('')}</p>`)
    .join(ANSWER_LINE);
  await review([WORD, SENTENCE], [body, '<p>Plain</p>']);
  expect(page.playing).toEqual(front.map(hashOf));
  await tap('Show answer');
  expect(page.playing).toEqual(back.map(hashOf));
  page.playing = [];
  await tap('Listen');
  expect(page.playing).toEqual(back.map(hashOf));

  await tap('Knew it');
  await see('Card 1');
  expect(page.playing).toEqual([]);
  expect(screen.queryByRole('button', { name: 'Mute' })).toBeNull();
});

test('Mute stops a sound, and the next card plays only when asked', async () => {
  const listening = file => `<p>${sound(file)}</p>${ANSWER_LINE}<p>Word</p>`;
  await review([WORD, SENTENCE], [listening(WORD), listening(SENTENCE)]);
  await tap('Mute');
  expect(page.playing).toEqual([]);
  await knewIt();
  expect(page.playing).toEqual([]);
  await tap('Listen');
  expect(page.playing).toEqual([hashOf(SENTENCE)]);
});

test('a recording ends the system’s voice, and the editor ends the recording', async () => {
  speech().voices = [{ identifier: 'fr', language: 'fr-FR' }];
  await review([WORD], [`<p>dog ${sound(WORD)}</p>`], { language: 'fr-FR' });
  expect([speech().queue, page.playing]).toEqual([['Card 0'], []]);
  await tap('Show answer');
  expect([speech().queue, page.playing]).toEqual([[], [hashOf(WORD)]]);

  const card = pages.at(-1);
  await tap('Edit');
  expect(card.playing).toEqual([]);
});

test('the page has the pictures of a card’s back and of the next card before they show', async () => {
  const [heart, lung] = [HEART, LUNG].map(file => `<p>${picture(file, 4, 3)}</p>`);
  await review([HEART, LUNG], [heart, lung, '<p>Plain</p>']);
  const sent = (...files) => Object.fromEntries(files.map(f => [hashOf(f), f.toString('base64')]));
  expect([page.html, page.files]).toEqual(['', sent(HEART, LUNG)]);
  await knewIt();
  expect(page.files).toEqual(sent(LUNG));
  expect(page.received.filter(({ type }) => type === 'file')).toHaveLength(2);
});

test('a card whose picture is not here can be skipped but not forgotten, and stays due', async () => {
  await review([], [`<p>${picture(HEART, 4, 3)}</p>`, '<p>Plain</p>']);
  await tap('Skip');
  await see('Card 1');
  expect(screen.queryByText('Skip')).toBeNull();
  await tap('Undo');
  await see('Card 0');

  await tap('Show answer');
  await see('Knew it');
  expect(screen.queryByText('Forgot')).toBeNull();
  await tap('Skip');
  await see('Card 1');
  await knewIt();
  await see(/^1 .*still due/);
  expect(stored('quizAnswers').map(({ result }) => result)).toEqual(['knew']);
  expect(stored('notions').map(({ stopped }) => stopped)).toEqual([[], []]);
});

test('a picture that arrives is shown, and its card is then like any other', async () => {
  await review([], [`<p>${picture(HEART, 4, 3)}</p>`]);
  await see('Skip');
  expect(page.files).toEqual({ [hashOf(HEART)]: null });
  await act(() => storeFiles([HEART]));
  await wait(0);
  expect(page.files).toEqual({ [hashOf(HEART)]: HEART.toString('base64') });
  expect(screen.queryByText('Skip')).toBeNull();
});
