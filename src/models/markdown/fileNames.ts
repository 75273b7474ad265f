import { strings } from '../../shared/strings';
import type { Identity } from '../files/identify';
import { foldCase, hasVisibleCharacter } from '../text/characters';

/** Short enough for Windows' 260 characters in a path, and for the 255 bytes of a name elsewhere. */
const MAX_CHARACTERS = 80;
const MAX_BYTES = 200;
const HASH_DIGITS = 16;

const SEPARATORS = /[/\\|]|:(?! )/g;
/** What Windows forbids, what breaks an Obsidian link, and what cannot be seen, except joiners. */
const DROPPED = /[<>:"?*#^[\]]|(?![\u200c\u200d])\p{C}/gu;
/** Windows' devices, and the folder that is dropped from a zip. */
const RESERVED = /^(__macosx|con|prn|aux|nul|conin\$|conout\$|(com|lpt)[\d¹²³])(?= *(\.|$))/i;

function shortened(name: string): string {
  const characters = [...name].slice(0, MAX_CHARACTERS);
  // macOS may store each accent apart from its letter.
  const bytes = (): number => new TextEncoder().encode(characters.join('').normalize('NFD')).length;
  while (bytes() > MAX_BYTES) characters.pop();
  return characters.join('');
}

function safeName(title: string): string {
  const spaced = title.replace(/\s/g, ' ').replace(SEPARATORS, '-').replace(DROPPED, '');
  // A leading dot hides a file, and Windows drops dots and spaces at the end.
  const name = shortened(
    spaced
      .normalize('NFC')
      .replace(/ +/g, ' ')
      .replace(/^[. ]+/, ''),
  )
    .replace(/[. ]+$/, '')
    .replace(RESERVED, '$&_');
  return hasVisibleCharacter(name) ? name : strings.exporting.untitled;
}

/** Names that are equal here are one file on Windows or macOS. */
const keyOf = (name: string): string =>
  foldCase(name.normalize('NFD'))
    .normalize('NFD')
    .replace(/[\u200c\u200d]/g, '');

/** Gives a function that turns titles into safe names for one folder, each unlike those before. */
export function createNamer(): (title: string) => string {
  const lastNumbers = new Map<string, number>();
  return title => {
    const base = safeName(title);
    let name = base;
    let number = lastNumbers.get(keyOf(base)) ?? 1;
    while (lastNumbers.has(keyOf(name))) name = `${base} (${++number})`;
    lastNumbers.set(keyOf(name), 1).set(keyOf(base), number);
    return name;
  };
}

/** The folder of all pictures and sounds. A category of this name shares it, as no note can clash. */
export const ATTACHMENTS = 'Attachments';

/** The same in every export. Obsidian shows a file by its extension. */
export const attachmentName = (hash: string, identity?: Identity): string =>
  hash.slice(0, HASH_DIGITS) +
  (identity && identity.kind !== 'refused' ? `.${identity.extension}` : '');

const ATTACHMENT_NAME = new RegExp(`(^|/)[\\da-f]{${HASH_DIGITS}}(\\.\\w+)?$`);

export const isAttachment = (path: string): boolean => ATTACHMENT_NAME.test(path);
