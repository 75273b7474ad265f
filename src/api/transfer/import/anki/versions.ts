import * as v from 'valibot';
import type { Setup } from '../../../../models/import/anki/collection';
import type { SourceFile } from '../../../../models/import/source';
import { UserError } from '../../../../shared/errors';
import { strings } from '../../../../shared/strings';
import type { Foreign } from '../../../database/foreign';
import { messageOf } from './protobuf';
import { readSchema11, readSchema18 } from './schemas';

const causes = strings.anki.refused;

const MAX_META_BYTES = 1024;

/** A picture or a sound: its name in notes, its entry in the zip, and its size if that is packed. */
export interface Listed {
  name: string;
  entry: string;
  size?: number;
}

export interface Version {
  database: string;
  /** The database, the list of files and each file are packed with zstd. */
  isPacked: boolean;
  readSetup(db: Foreign): Promise<Setup>;
  readList(bytes: Uint8Array): Listed[];
}

const listFromJson = (bytes: Uint8Array): Listed[] =>
  Object.entries(
    v.parse(v.record(v.string(), v.string()), JSON.parse(new TextDecoder().decode(bytes))),
  ).map(([entry, name]) => ({ name, entry }));

const listFromProtobuf = (bytes: Uint8Array): Listed[] =>
  messageOf(bytes)
    .all(1)
    .map(messageOf)
    .map((file, place) => ({ name: file.text(1), entry: `${place}`, size: file.number(2) }));

/** All that differs between the versions of a package, from 1 on. */
const VERSIONS: Version[] = [
  {
    database: 'collection.anki2',
    isPacked: false,
    readSetup: readSchema11,
    readList: listFromJson,
  },
  {
    database: 'collection.anki21',
    isPacked: false,
    readSetup: readSchema11,
    readList: listFromJson,
  },
  {
    database: 'collection.anki21b',
    isPacked: true,
    readSetup: readSchema18,
    readList: listFromProtobuf,
  },
];

function numberIn(meta: Uint8Array): number {
  try {
    return messageOf(meta).number(1);
  } catch (cause) {
    throw new UserError(causes.damaged, { cause });
  }
}

/** Without `meta` it is the latest whose database is there, as an older one is then a dummy. */
export async function versionOf(entries: Map<string, SourceFile>): Promise<Version> {
  const meta = entries.get('meta');
  const number = meta && meta.size <= MAX_META_BYTES ? numberIn(await meta.read()) : 0;
  if (number > VERSIONS.length) throw new UserError(causes.newer);
  const version =
    VERSIONS[number - 1] ?? VERSIONS.findLast(({ database }) => entries.has(database));
  if (!version || !entries.has(version.database)) throw new UserError(causes.noCollection);
  return version;
}
