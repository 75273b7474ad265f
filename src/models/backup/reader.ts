import { UserError } from '../../shared/errors';
import { strings } from '../../shared/strings';
import { UNCATEGORIZED } from '../category';
import { isKind, isTombstone, KINDS, type AnyRecord, type Kind } from '../records';
import { decode } from '../records/codec';
import { BACKUP_FORMAT, BACKUP_VERSION, REQUIRED_LISTS } from './format';
import { createSplitter, type Run } from './splitter';

interface RecordBatch {
  kind: string;
  records: AnyRecord[];
}

export interface BackupReader {
  /** Takes the file's next bytes, and gives the records that they complete. */
  push(bytes: Uint8Array): RecordBatch[];
  /** Throws a UserError that names what is wrong with the file, if anything is. */
  end(): void;
}

const causes = strings.backup;

/** The field of a kind that must name a record of the file, and that record's kind. */
const REFERENCES: Partial<Record<string, [field: string, kind: Kind]>> = {
  notions: ['categoryId', 'categories'],
  quizAnswers: ['notionId', 'notions'],
};

function outlineProblem(outline: Record<string, unknown>): string | undefined {
  const { format, version } = outline;
  if (format !== BACKUP_FORMAT) return causes.foreign;
  if (typeof version === 'number' && version > BACKUP_VERSION) return causes.newer;
  if (version !== 1 && version !== BACKUP_VERSION) return causes.invalid('version');

  const holdsRecords = (list: unknown): boolean =>
    Array.isArray(list) && list.every(run => run !== null && typeof run === 'object');
  const broken = [...REQUIRED_LISTS, ...KINDS.filter(kind => kind in outline)].find(
    kind => !holdsRecords(outline[kind]),
  );
  return broken && causes.invalid(broken);
}

/** Reads a backup piece by piece. What it gave must be discarded if `end` throws. */
export function createBackupReader(): BackupReader {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const splitter = createSplitter();
  const idsByKind = new Map<string, Set<string>>();
  /** The first place that names each record which the file has not shown so far. */
  const awaited = new Map<string, { kind: Kind; id: string; place: string }>();
  // Held back until the end, as the version may come last and is the better explanation.
  let problem: string | undefined;

  function textOf(bytes?: Uint8Array): string {
    try {
      return decoder.decode(bytes, { stream: bytes !== undefined });
    } catch {
      throw new UserError(bytes ? causes.notText : causes.notJson);
    }
  }

  function noteReference(list: string, record: AnyRecord, index: number): void {
    const [field, kind] = REFERENCES[list] ?? [];
    const id = field && (record as unknown as Record<string, string | null>)[field];
    if (!kind || !id || id === UNCATEGORIZED || idsByKind.get(kind)?.has(id)) return;
    const key = `${kind} ${id}`;
    if (!awaited.has(key)) awaited.set(key, { kind, id, place: `${list}[${index}].${field}` });
  }

  function check({ list, values }: Run): RecordBatch {
    const ids = idsByKind.get(list) ?? new Set();
    idsByKind.set(list, ids);
    const records: AnyRecord[] = [];
    for (const value of values) {
      const index = ids.size;
      const { record, problem: fault } = decode(list, value);
      // Another program's list is no kind of record.
      if (!record && !isKind(list)) continue;
      if (!record)
        problem ??= causes.invalid(`${list}[${index}]${fault.field && '.'}${fault.field}`);
      else if (ids.has(record.id)) problem ??= causes.repeated(`${list}[${index}].id`);
      if (!record || problem) break;
      ids.add(record.id);
      // Restore only adds.
      if (isTombstone(record)) continue;
      noteReference(list, record, index);
      records.push(record);
    }
    return { kind: list, records };
  }

  return {
    push(bytes) {
      const batches = splitter.push(textOf(bytes)).map(check);
      return problem ? [] : batches;
    },
    end() {
      textOf();
      const dangling = [...awaited.values()].find(({ kind, id }) => !idsByKind.get(kind)?.has(id));
      const cause =
        outlineProblem(splitter.end()) ?? problem ?? (dangling && causes.dangling(dangling.place));
      if (cause) throw new UserError(cause);
    },
  };
}
