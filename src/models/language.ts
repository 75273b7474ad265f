/** What a category can choose, by BCP 47 tag. A region only says which voice is preferred. */
export const LANGUAGES: Record<string, string> = {
  ar: 'Arabic',
  bn: 'Bengali',
  bg: 'Bulgarian',
  'zh-HK': 'Cantonese',
  ca: 'Catalan',
  'zh-CN': 'Chinese (Mandarin)',
  'zh-TW': 'Chinese (Taiwan)',
  hr: 'Croatian',
  cs: 'Czech',
  da: 'Danish',
  'nl-NL': 'Dutch',
  'en-GB': 'English (UK)',
  'en-US': 'English (US)',
  fi: 'Finnish',
  'fr-FR': 'French',
  'de-DE': 'German',
  el: 'Greek',
  he: 'Hebrew',
  hi: 'Hindi',
  hu: 'Hungarian',
  id: 'Indonesian',
  it: 'Italian',
  ja: 'Japanese',
  ko: 'Korean',
  ms: 'Malay',
  nb: 'Norwegian',
  fa: 'Persian',
  pl: 'Polish',
  'pt-BR': 'Portuguese (Brazil)',
  'pt-PT': 'Portuguese (Portugal)',
  ro: 'Romanian',
  ru: 'Russian',
  sk: 'Slovak',
  'es-ES': 'Spanish',
  'es-MX': 'Spanish (Latin America)',
  sv: 'Swedish',
  ta: 'Tamil',
  th: 'Thai',
  tr: 'Turkish',
  uk: 'Ukrainian',
  vi: 'Vietnamese',
};

/** A tag that only a later version offers stands for itself. */
export const languageName = (tag: string): string =>
  Object.hasOwn(LANGUAGES, tag) ? LANGUAGES[tag]! : tag;

/** Some systems write `fr_FR`. */
const tidy = (tag: string): string => tag.toLowerCase().replace(/_/g, '-');

/** Cantonese shares a tag with Mandarin, and a voice for one would misread the other. */
const spokenIn = (tag: string): string =>
  /^zh-(.*-)?hk/.test(tidy(tag)) ? 'yue' : tidy(tag).replace(/-.*/, '');

/** The first voice of a language's own region or, failing that, of any. */
export const voiceFor = <Voice extends { language: string }>(
  tag: string,
  voices: Voice[],
): Voice | undefined =>
  voices.find(({ language }) => tidy(language) === tidy(tag)) ??
  voices.find(({ language }) => spokenIn(language) === spokenIn(tag));
