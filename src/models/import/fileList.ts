import { escapeText } from 'entities/escape';
import { strings } from '../../shared/strings';
import { filesIn, pictureHtml, soundHtml, type Picture } from '../body/files';
import { storedProblem } from '../files/limits';
import type { LeftOut, SourceFile } from './source';

// A body names a file by its hash and size, which only reading it can tell. So a source's bodies
// name stand-ins, and each file is read once it is shown or imported.

const HASH_LENGTH = 64;

export const isStandIn = (hash: string): boolean => /^0{50}\d+$/.test(hash);

const standInFor = (place: number): string => `${place}`.padStart(HASH_LENGTH, '0');

/** The places in a source's `files` of those that a body names. */
export const placesIn = (bodyHtml: string): number[] =>
  filesIn(bodyHtml).filter(isStandIn).map(Number);

/** Stands where a picture or a sound would have. */
export const missingMark = (name: string): string => escapeText(strings.importing.missing(name));

type Details = Partial<Pick<Picture, 'description' | 'boxes'>>;

/** Writes a source's pictures and sounds into its bodies. `file` is undefined if it is missing. */
export interface FileList {
  picture(name: string, file: SourceFile | undefined, details?: Details): string;
  sound(name: string, file: SourceFile | undefined): string;
  /** Those that the bodies name. */
  files: SourceFile[];
  /** Those that left a mark instead, each once. */
  leftOut: LeftOut[];
}

export function createFileList(): FileList {
  const files: SourceFile[] = [];
  const leftOut: LeftOut[] = [];
  const places = new Map<string, number>();
  const marked = new Set<string>();

  function write(
    name: string,
    file: SourceFile | undefined,
    html: (hash: string) => string,
  ): string {
    const cause = file ? storedProblem(file.size) : strings.importing.noFile;
    if (!file || cause) {
      if (!marked.has(name)) leftOut.push({ where: name, cause: cause! });
      marked.add(name);
      return missingMark(name);
    }
    if (!places.has(file.path)) places.set(file.path, files.push(file) - 1);
    return html(standInFor(places.get(file.path)!));
  }

  return {
    picture: (name, file, { description = '', boxes = [] } = {}) =>
      write(name, file, hash =>
        pictureHtml({ file: hash, width: 1, height: 1, description, boxes }),
      ),
    sound: (name, file) => write(name, file, soundHtml),
    files,
    leftOut,
  };
}
