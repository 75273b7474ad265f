import { toByteArray } from 'base64-js';
import { derivedId } from '../../../../models/import/ids';
import type { SourceFile } from '../../../../models/import/source';
import { normalized } from '../../../../models/text/characters';
import { UserError } from '../../../../shared/errors';
import { strings } from '../../../../shared/strings';
import { unpackWhole } from './unpacking';
import type { Listed, Version } from './versions';

const causes = strings.anki.refused;

const MAX_LIST_BYTES = 50e6;
const MAX_UNPACKED_BYTES = 4e9;
const CLIMBING = /(^|[\\/])\.\.([\\/]|$)|^([a-z]:)?[\\/]/i;
const PASTED = /^data:[^,]*;base64,((?:[a-z\d+/]+)={0,2})$/i;

async function listOf(entry: SourceFile | undefined, version: Version): Promise<Listed[]> {
  if (!entry) return [];
  const cap = { bytes: MAX_LIST_BYTES, cause: causes.damagedList };
  const bytes = await unpackWhole(entry, version.isPacked, cap);
  try {
    return version.readList(bytes);
  } catch (cause) {
    throw new UserError(causes.damagedList, { cause });
  }
}

/** A picture that was pasted from a web page can lie in its field. */
function pastedFile(address: string): SourceFile | undefined {
  const [, base64] = PASTED.exec(address) ?? [];
  if (!base64 || base64.length % 4 !== 0) return;
  const path = `pasted-${derivedId(base64)}`;
  return { path, size: (base64.length / 4) * 3, read: async () => toByteArray(base64) };
}

function unescaped(name: string): string {
  try {
    return decodeURIComponent(name);
  } catch {
    return name;
  }
}

/** Gives the way to find a file by what a note calls it. It reads none of them. */
export async function packageFiles(
  entries: Map<string, SourceFile>,
  version: Version,
): Promise<(name: string) => SourceFile | undefined> {
  const files = new Map<string, SourceFile>();
  let total = 0;
  for (const listed of await listOf(entries.get('media'), version)) {
    const [path, entry] = [normalized(listed.name), entries.get(listed.entry)];
    if (CLIMBING.test(path)) throw new UserError(strings.zip.climbs(path));
    if (!entry) continue;
    const size = listed.size || entry.size;
    const cap = { bytes: size, cause: strings.zip.wrongSize(path) };
    files.set(path, {
      path,
      size,
      read: () => unpackWhole({ ...entry, path }, version.isPacked, cap),
    });
    total += size;
  }
  if (total > MAX_UNPACKED_BYTES) throw new UserError(strings.zip.unpacksPast(MAX_UNPACKED_BYTES));
  return name =>
    files.get(normalized(name)) ?? files.get(normalized(unescaped(name))) ?? pastedFile(name);
}
