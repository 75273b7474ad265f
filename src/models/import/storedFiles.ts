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

export const refusedAmong = (stored: StoredFiles): LeftOut[] =>
  [...stored.values()].flatMap<LeftOut>(({ name, identity }) =>
    identity.kind === 'refused' ? { where: name, cause: identity.problem } : [],
  );

/** The entry with its real files, or why it cannot come in with them. */
export function entryWithFiles(entry: Entry, stored: StoredFiles): Entry | string {
  if (!entry.bodyHtml.includes(FILE_ATTRIBUTE)) return entry;
  const causes = strings.importing.unusable;
  const real = { ...entry, bodyHtml: withStoredFiles(entry.bodyHtml, stored) };
  if (bodyProblem(real.bodyHtml)) return causes.largeBody(MAX_BODY_KILOBYTES);
  const parts = partsOf(real);
  return partsOf(entry).some(part => parts.includes(part)) ? real : causes.lostPicture;
}
