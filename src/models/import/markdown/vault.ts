import { compare, foldCase, normalized } from '../../text/characters';
import { NOTE_NAME } from '../fileKinds';
import { categoryNameOf } from '../rowContent';
import type { SourceFile } from '../source';

const OTHER_SOURCE = /\.(csv|tsv|apkg|colpkg)$/i;
/** Such as `.obsidian` and `.trash`, and what macOS adds to a zip. */
const PASSED_OVER = /(^|\/)(\.|__MACOSX\/)/i;
/** Only so many folders of a path are searched, as a hostile one has thousands. */
const MAX_FOLDERS = 20;

/** The files that were chosen together, or those of a zip. */
export interface Vault {
  /** In the order of their paths, with "2" before "10". */
  notes: SourceFile[];
  /** Lists and packages, which may be what the learner meant to import. */
  otherSources: SourceFile[];
  categoryOf(note: SourceFile): string | undefined;
  /** The file that a note links to. */
  find(link: string, note: SourceFile): SourceFile | undefined;
}

const keyOf = (path: string): string => normalized(foldCase(path));
const foldersOf = (path: string): string[] => path.split('/').slice(0, -1);
export const nameOf = (path: string): string => path.slice(path.lastIndexOf('/') + 1);

/** The folder of a file and those around it, nearest first. Each ends in a slash, but the root. */
function foldersAround(path: string): string[] {
  const around = [''];
  for (const folder of foldersOf(path).slice(0, MAX_FOLDERS))
    around.unshift(`${around[0]}${folder}/`);
  return around;
}

const endAlike = (a: string, b: string): boolean => a.endsWith(b) || b.endsWith(a);

function resolved(path: string): string {
  const kept: string[] = [];
  for (const step of path.split('/')) {
    if (step === '..') kept.pop();
    else if (step !== '.' && step !== '') kept.push(step);
  }
  return kept.join('/');
}

export function unescaped(link: string): string {
  try {
    return decodeURIComponent(link);
  } catch {
    return link;
  }
}

function inOrder(files: SourceFile[]): SourceFile[] {
  return files
    .map(file => ({
      file,
      key: keyOf(file.path).replace(/\d+/g, number => number.padStart(12, '0')),
    }))
    .sort((a, b) => compare(a.key, b.key))
    .map(({ file }) => file);
}

/** The folders that hold all notes are the vault's own. If no note is deeper, the last is kept. */
function countOwnFolders(notes: SourceFile[]): number {
  const all = notes.map(({ path }) => foldersOf(path));
  const [first = []] = all;
  const differs = first.findIndex((folder, at) => all.some(folders => folders[at] !== folder));
  const shared = differs < 0 ? first.length : differs;
  return all.some(folders => folders.length > shared) ? shared : Math.max(0, shared - 1);
}

export function openVault(chosen: SourceFile[]): Vault {
  // A file that was chosen alone is here for its content, whatever its name.
  const isAlone = chosen.length === 1;
  const files = inOrder(chosen.filter(({ path }) => isAlone || !PASSED_OVER.test(path)));
  const notes = files.filter(({ path }) => isAlone || NOTE_NAME.test(path));
  const ownFolders = countOwnFolders(notes);

  const byPath = new Map(files.map(file => [keyOf(file.path), file]));
  /** By a folder and a name: the file of that name that is least deep in that folder. */
  const byName = new Map<string, SourceFile>();
  const deepestFirst = [...byPath].sort(([a], [b]) => foldersOf(b).length - foldersOf(a).length);
  for (const [path, file] of deepestFirst) {
    for (const folder of foldersAround(path)) byName.set(folder + nameOf(path), file);
  }

  function find(link: string, from: string): SourceFile | undefined {
    const around = foldersAround(from);
    const exact = (link.startsWith('/') ? [...around].reverse() : around).map(folder =>
      byPath.get(resolved(folder + link)),
    );
    // `ch1/fig.png` is not `ch2/fig.png`, but files that were chosen one by one have no folders.
    const named = around
      .map(folder => byName.get(folder + nameOf(link)))
      .filter(file => file && endAlike(`/${keyOf(file.path)}`, `/${resolved(link)}`));
    return [...exact, ...named].find(Boolean);
  }

  return {
    notes,
    otherSources: files.filter(({ path }) => !isAlone && OTHER_SOURCE.test(path)),
    categoryOf: ({ path }) => categoryNameOf(foldersOf(path).slice(ownFolders).join('::')),
    find: (link, note) =>
      [link, unescaped(link), unescaped(link.replace(/[?#].*/, ''))]
        .map(form => find(keyOf(form.replaceAll('\\', '/')), keyOf(note.path)))
        .find(Boolean),
  };
}
