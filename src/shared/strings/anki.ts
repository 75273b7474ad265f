import { counted, number } from './counting';

const noteCount = counted('note');

export const anki = {
  /** The title of a notion whose note has no words. */
  untitled: 'Card without words',
  onWeb: {
    picture: (host: string): string => `[picture at ${host}]`,
    sound: (host: string): string => `[sound at ${host}]`,
  },
  refused: {
    noCollection: 'The package holds no collection of notes. Export it from Anki again.',
    newer:
      'The package is of a newer kind than this app knows. In Anki, export it again with “Support older Anki versions” on.',
    damaged: 'The package is damaged: its notes cannot be read. Export or download it again.',
    damagedList: 'The package is damaged: its list of pictures and sounds cannot be read.',
    empty: 'The package holds no cards.',
    tooManyCards: (limit: number): string =>
      `The package has more than ${number(limit)} cards. Export it a few decks at a time.`,
    unpacksPast: (megabytes: number): string =>
      `The package’s notes and history unpack to more than ${megabytes} MB. Export it a few decks at a time.`,
  },
  leftOut: {
    note: 'A note without words',
    noNoteType: 'its note type is not in the package.',
    noTemplate: 'one of its cards has no template.',
    openSection: (name: string): string => `its template never closes the section “${name}”.`,
    strayEnd: (name: string): string => `its template closes a section “${name}” that is not open.`,
    deepTemplate: 'its template is nested too deeply.',
    deepCloze: 'its clozes are nested too deeply.',
    deepMarkup: 'its formats are nested too deeply.',
    openCloze: 'a cloze is never closed.',
    emptyCloze: (cloze: number): string => `its card for cloze ${cloze} hides nothing.`,
    tooLarge: (kilobytes: number): string => `it is larger than a notion’s ${kilobytes} KB.`,
    tooManyCards: (limit: number): string => `it has more than ${limit} cards.`,
    emptyFront: 'the front of a card is empty.',
    onlyMissing: 'a card asks by a picture or a sound that is not in the file.',
    onlyAnswer: 'a card has its question only in speech or in a script.',
    overlaid: 'a card lays one picture over another, as the add-on Image Occlusion Enhanced does.',
  },
  remarks: {
    webPictures: (count: number): string =>
      `${counted('picture is', 'pictures are')(count)} only on the web, and will be ${count === 1 ? 'a link' : 'links'}.`,
    unshownFields: (count: number): string =>
      `Fields that no card shows are left out of ${noteCount(count)}.`,
  },
} as const;
