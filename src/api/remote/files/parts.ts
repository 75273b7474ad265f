import type { FileRefusal } from '../../../models/protocol/files';
import type { JournalFiles } from '../../journal/files/files';
import type { OwnedJournal } from '../sync/owned';
import type { FileRemote } from './remote';

export interface Refused {
  code: FileRefusal | 'tooLarge';
  size: number;
}

/** What the server has said since the app started, which saves asking it again. */
export interface Knowledge {
  /** From the latest pull. Undefined before the first. */
  filesRevision?: string | null;
  /** What it lacked at that revision. Each revision has a new set, so a late reply adds to an old one. */
  lacked: Set<string>;
  /** Files that it would not take. */
  refused: Map<string, Refused>;
}

/** What sending and fetching work with. */
export interface Parts {
  journal: OwnedJournal;
  files: JournalFiles;
  remote: FileRemote;
  known: Knowledge;
}
