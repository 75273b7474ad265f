import type { Source, SourceFile } from '../../../models/import/source';
import type { Checkpoint } from '../../../shared/progress';

/**
 * Reads the files that were chosen together, or those of one zip, for the preview. It reads no
 * picture or sound, holds nothing open, and rejects with a `UserError` if nothing can come in.
 */
export type Reader = (files: SourceFile[], checkpoint: Checkpoint) => Promise<Source>;
