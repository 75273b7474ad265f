import { number } from './counting';

const MAX_NAME_LENGTH = 80;
const METHOD_NAMES: Partial<Record<number, string>> = {
  9: 'Deflate64',
  12: 'BZip2',
  14: 'LZMA',
  93: 'Zstandard',
  95: 'XZ',
  98: 'PPMd',
};

const named = (path: string): string =>
  `“${path.length > MAX_NAME_LENGTH ? `${path.slice(0, MAX_NAME_LENGTH)}…` : path}”`;

const size = (bytes: number): string =>
  bytes >= 1e9 ? `${number(bytes / 1e9)} GB` : `${number(bytes / 1e6)} MB`;

export const zip = {
  cutOff: 'The archive is cut off, or is one part of several. Download or copy it again, whole.',
  badDirectory: 'The archive is damaged: its list of files cannot be read.',
  wrongSizes: 'The archive is damaged: its files are not of the sizes that it states.',
  encrypted: 'The archive is encrypted. Unpack it, and zip it again without a password.',
  unknownMethod: (method: number): string =>
    `The archive is compressed with ${METHOD_NAMES[method] ?? `method ${method}`}, which the app cannot read. Unpack it, and zip it again with the usual method, Deflate.`,
  climbs: (path: string): string =>
    `The archive is not safe: the name ${named(path)} leads out of its folder.`,
  tooManyFiles: (most: number): string =>
    `The archive holds too many files: the limit is ${number(most)}.`,
  unpacksPast: (bytes: number): string =>
    `The archive is too large: it unpacks to more than ${size(bytes)}.`,
  damaged: (path: string): string => `${named(path)} in the archive is damaged.`,
  wrongSize: (path: string): string =>
    `${named(path)} in the archive is damaged: it is not of its stated size.`,
  fileTooLarge: (path: string, bytes: number): string =>
    `${named(path)} in the archive is too large: the limit is ${size(bytes)}.`,
  fileOver4GB: 'One file in a zip can hold at most 4 GB.',
} as const;
