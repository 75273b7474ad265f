import { normalized } from '../../../models/text/characters';
import { UserError } from '../../../shared/errors';
import { strings } from '../../../shared/strings';

/** The upper half of code page 437, in which the format has names that are not UTF-8. */
const CP437 =
  'ÇüéâäàåçêëèïîìÄÅÉæÆôöòûùÿÖÜ¢£¥₧ƒáíóúñÑªº¿⌐¬½¼¡«»░▒▓│┤╡╢╖╕╣║╗╝╜╛┐' +
  '└┴┬├─┼╞╟╚╔╩╦╠═╬╧╨╤╥╙╘╒╓╫╪┘┌█▄▌▐▀αßΓπΣσµτΦΘΩδ∞φε∩≡±≥≤⌠⌡÷≈°∙·√ⁿ²■\u00a0';

/** A folder, or what macOS and Windows put into one by themselves. */
const NO_FILE = /(^|\/)(__MACOSX\/.*|\._[^/]*|\.DS_Store|Thumbs\.db|desktop\.ini|\.?)$/s;
const PARENT = /(^|\/)\.\.(\/|$)/;
const ROOT = /^([a-z]:)?\//i;

let utf8: TextDecoder | undefined;

/** The flag for UTF-8 is no help, as macOS and Linux write UTF-8 without it. */
function decoded(name: Uint8Array): string {
  try {
    return (utf8 ??= new TextDecoder('utf-8', { fatal: true })).decode(name);
  } catch {
    return Array.from(name, byte => CP437[byte - 128] ?? String.fromCharCode(byte)).join('');
  }
}

/** A stored name as a path, or null if it is not one of the learner's files. */
export function pathOf(name: Uint8Array): string | null {
  const path = normalized(decoded(name))
    .replace(/[\\/]+/g, '/')
    .replace(/(^|\/)(\.\/)+/g, '$1');
  if (PARENT.test(path)) throw new UserError(strings.zip.climbs(path));
  return NO_FILE.test(path) ? null : path;
}

/** Takes the folder that holds all the files off their paths, and gives it. */
export function takeEnclosingFolder(files: { path: string }[]): string {
  const folderOf = (path: string): string => path.slice(0, path.lastIndexOf('/') + 1);
  let shared = folderOf(files[0]?.path ?? '');
  for (const { path } of files) {
    while (!path.startsWith(shared)) shared = folderOf(shared.slice(0, -1));
  }
  for (const file of files) {
    file.path = file.path.slice(shared.length);
    if (ROOT.test(file.path)) throw new UserError(strings.zip.climbs(file.path));
  }
  return shared.replace(ROOT, '').slice(0, -1);
}
