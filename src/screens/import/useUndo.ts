import type { ReactNode } from 'react';
import { useUndoImportMutation } from '../../api/hooks/import';
import { useToast } from '../../components/feedback/Toast';
import { strings } from '../../shared/strings';
import { useProgress } from './useProgress';

const words = strings.importing;

interface Undo {
  /** Says whether it worked. */
  undo(): Promise<boolean>;
  dialog: ReactNode;
  problem?: string;
}

export function useUndo(): Undo {
  const [undoImport, { error }] = useUndoImportMutation();
  const { dialog, run } = useProgress(words.undoing);
  const toast = useToast();

  async function undo(): Promise<boolean> {
    const { data } = await run(onProgress => undoImport(onProgress));
    if (data) toast(words.undone(data.removed, data.kept));
    return data !== undefined;
  }
  return { undo, dialog, problem: error?.message };
}
