import { voiceFor } from './language';

const voices = ['fr-CA', 'fr_FR', 'fil-PH', 'ja-JP', 'pt-BR', 'zh-HK'].map(language => ({
  language,
}));

test.each([
  ['fr-FR', 'fr_FR'],
  ['ja', 'ja-JP'],
  ['pt-PT', 'pt-BR'],
  ['fi', undefined],
  ['zh-CN', undefined],
  ['zh-HK', 'zh-HK'],
])('%s is spoken by %s', (tag, language) => {
  expect(voiceFor(tag, voices)?.language).toBe(language);
});
