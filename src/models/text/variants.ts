/** What search compares, and the signs or letters that keyboards and readers take for it. */
const TYPED_AS: Record<string, string> = {
  "'": '′‹›׳',
  "''": '"“”„‟«»「」『』《》〝〞〟״',
  '-': '‐‒–—―−⁃־֊ー',
  '~': '〜∼',
  '/': '⁄∕÷',
  '*': '∗⋅∙',
  '·': '・‧•',
  '<=': '≤⩽≦',
  '>=': '≥⩾≧',
  '->': '→⟶',
  '<-': '←⟵',
  '=>': '⇒⟹',
  '+-': '±',
  '.': '。۔٫',
  ',': '、،٬',
  ';': '؛',
  ':': '։∶',
  '?': '؟',
  '%': '٪',
  '|': '।∣',
  '[': '【〔',
  ']': '】〕',
  // Latin letters that Unicode does not decompose.
  o: 'ø',
  l: 'ł',
  d: 'đð',
  h: 'ħ',
  t: 'ŧ',
  n: 'ŋ',
  ae: 'æ',
  oe: 'œ',
  th: 'þ',
  ə: 'ǝә',
  // Cyrillic letters that the Russian layout lacks.
  i: 'іӏ',
  г: 'ґ',
  // Greek letters and the operators that look the same.
  δ: '∆',
  σ: '∑',
  π: '∏',
  // The Arabic, Persian and Urdu layouts, and spellings that Arabic writers exchange.
  ا: 'ٱ',
  ي: 'ىی',
  ك: 'کڪ',
  ه: 'ةەہۃھ',
  // Yiddish ligatures.
  וו: 'װ',
  וי: 'ױ',
  יי: 'ײ',
  // Indic and Thai letters that can be typed as one key or as two.
  '\u0902': '\u0901',
  ত্: 'ৎ',
  ണ്: 'ൺ',
  ന്: 'ൻ',
  ര്: 'ർ',
  ല്: 'ൽ',
  ള്: 'ൾ',
  เเ: 'แ',
  ເເ: 'ແ',
};

const PLAIN_FORMS = new Map(
  Object.entries(TYPED_AS).flatMap(([plain, variants]) =>
    [...variants].map(variant => [variant, plain] as const),
  ),
);
const VARIANT = new RegExp(`[${[...PLAIN_FORMS.keys()].join('')}]`, 'g');

const KATAKANA = /[ァ-ヶヽヾ]/g;
const KATAKANA_TO_HIRAGANA = 'あ'.charCodeAt(0) - 'ア'.charCodeAt(0);

const OTHER_DIGIT = /[^\P{Nd}0-9]/gu;

/** Unicode gives each script's digits ten places in a row, starting with zero. */
function digitValue(digit: string): string {
  const code = digit.codePointAt(0) ?? 0;
  let zero = code;
  while (/\p{Nd}/u.test(String.fromCodePoint(zero - 1))) zero--;
  return String((code - zero) % 10);
}

/** Kana and all other digits lie beyond the Latin, Greek, Cyrillic and Hebrew scripts. */
const LATER_SCRIPT = /[\u0660-\uffff]/;

/** Decomposed, lower-case text with one form for all that is typed alike. */
export function withoutVariants(text: string): string {
  const plain = text.replace(VARIANT, variant => PLAIN_FORMS.get(variant) ?? variant);
  // This spares most texts a tenth of the time that folding takes.
  if (!LATER_SCRIPT.test(plain)) return plain;
  return plain
    .replace(KATAKANA, kana => String.fromCharCode(kana.charCodeAt(0) + KATAKANA_TO_HIRAGANA))
    .replace(OTHER_DIGIT, digitValue);
}
