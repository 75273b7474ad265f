import { Parser } from 'htmlparser2';
import { strings } from '../../shared/strings';
import { FILE_ATTRIBUTE, fileOf, pictureHtml, pictureOf, soundHtml } from '../body/files';
import { partsOf } from '../cards/parts';
import type { Identity } from '../files/identify';
import { bodyProblem, MAX_BODY_KILOBYTES } from '../limits';
import { isStandIn, missingMark } from './fileList';
import type { Entry, LeftOut } from './source';

/** What reading a source's file has shown. One that was refused has no hash. */
export interface StoredFile {
  name: string;
  identity: Identity;
  hash?: string;
}

/** By their places in the source. */
type StoredFiles = Map<number, StoredFile>;

/** Neither text nor an attribute can spell a picture or a sound: one has no `<`, the other no `"`. */
const ELEMENT = /<img(?: [\w-]+="[^"]*")+>|<span(?: [\w-]+="[^"]*")+><\/span>/g;

function attributesOf(element: string): Record<string, string> {
  let all = {};
  new Parser({ onopentag: (_, attributes) => (all = attributes) }).end(element);
  return all;
}

/** Puts the real files in place of a body's stand-ins. Their content says which are pictures. */
export const withStoredFiles = (bodyHtml: string, stored: StoredFiles): string =>
  bodyHtml.replace(ELEMENT, element => {
    const attributes = attributesOf(element);
    const standIn = fileOf(attributes);
    const file = standIn && isStandIn(standIn) && stored.get(Number(standIn));
    if (!file) return element;
    const { name, identity, hash } = file;
    if (hash === undefined) return missingMark(name);
    if (identity.kind !== 'picture') return soundHtml(hash);
    const { width, height } = identity;
    return pictureHtml({ ...pictureOf(attributes)!, file: hash, width, height });
  });

/** The entries with their real files, and what could be found out only by reading those. */
export function entriesWithFiles(all: Entry[], stored: StoredFiles): [Entry[], LeftOut[]] {
  const causes = strings.importing.unusable;
  const leftOut = [...stored.values()].flatMap<LeftOut>(({ name, identity }) =>
    identity.kind === 'refused' ? { where: name, cause: identity.problem } : [],
  );
  const entries = all.flatMap(entry => {
    if (!entry.bodyHtml.includes(FILE_ATTRIBUTE)) return entry;
    const real = { ...entry, bodyHtml: withStoredFiles(entry.bodyHtml, stored) };
    const parts = partsOf(real);
    const cause = bodyProblem(real.bodyHtml)
      ? causes.largeBody(MAX_BODY_KILOBYTES)
      : !partsOf(entry).some(part => parts.includes(part)) && causes.lostPicture;
    if (cause) leftOut.push({ where: entry.title, cause });
    return cause ? [] : real;
  });
  return [entries, leftOut];
}
