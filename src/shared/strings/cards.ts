export const cards = {
  answerLine: 'Answer line',
  answerBelow: 'Answer',
  oneAnswerLine: 'A notion has one answer line, so the pasted one became a plain line.',
  gap: 'blank',
  listen: 'Listen',
  mute: 'Mute',
  noVoice: (language: string): string =>
    `This device has no offline voice for ${language}. Its system settings can add one.`,
  yourAnswer: 'Your answer',
  verdicts: { right: 'Right', almost: 'Almost', wrong: 'Not quite' },
  compared: (verdict: string, typed: string, expected: string): string =>
    typed === expected
      ? `${verdict}: ${typed}`
      : `${verdict}. You typed ${typed}, and it is ${expected}`,
  keysToType: 'Enter shows the answer',
  keysAfterTyping: (first: string): string => `Enter is “${first}” · 1 and 2 answer · U undoes`,
  keyToListen: ' · L listens',
  language: 'Language',
  noLanguage: 'None',
  languageHint: 'The language of its titles, which cards then speak.',
  typesAnswer: 'Type the answer',
  typesAnswerHint: 'A card with a short answer checks its spelling.',
  nextCard: (place: number, count: number): string => `Show its card ${place} of ${count}`,
} as const;
