import { counted, number } from './counting';

const noteCount = counted('note');

export const markdown = {
  noNotes: 'There is no note among the files. A note’s name ends in .md.',
  picture: 'picture',
  piece: (place: number, count: number): string => ` (${place}/${count})`,
  otherFile: 'it is neither a picture nor a sound.',
  otherSource: 'it is a list or a package. Choose it by itself to import it.',
  /** Why a note is left out. */
  causes: {
    tooLarge: (megabytes: number): string => `it is larger than ${megabytes} MB.`,
    tooLong: (lines: number): string => `it has more than ${number(lines)} lines.`,
    largeBlock: (kilobytes: number): string =>
      `one of its lists, quotes, paragraphs or blocks of code is larger than a notion’s ${kilobytes} KB.`,
    tooDeep: 'its lists, quotes or tags are nested too deeply.',
    notUtf8: 'it is not text in UTF-8. Save it again in that encoding.',
    hasNul: 'it holds NUL characters, so it is damaged or is not text in UTF-8.',
    drawing: 'it is an Excalidraw drawing.',
    longAddresses: 'the addresses of its links are too long.',
    unreadable: 'it cannot be read as Markdown.',
    damaged: 'it is damaged in the archive.',
  },
  remarks: {
    webPictures: (count: number): string =>
      `${counted('picture on the web becomes a link', 'pictures on the web become links')(count)}.`,
    tags: (count: number): string => `The tags of ${noteCount(count)} are left out.`,
    badFrontMatter: (count: number): string =>
      `The front matter of ${noteCount(count)} cannot be read, and is kept as text.`,
    unclearDates: (count: number): string =>
      `The date of ${noteCount(count)} is unclear, so today is used. Write it as 2027-03-10.`,
    cut: (count: number): string =>
      `${counted('long note is', 'long notes are')(count)} cut into several notions.`,
  },
} as const;
