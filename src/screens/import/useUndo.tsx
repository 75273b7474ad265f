import { useState, type ReactNode } from 'react';
import { useImporter, type Undone } from '../../api/hooks/import';
import { Button } from '../../components/controls/Button';
import { useToast } from '../../components/feedback/Toast';
import { Sheet } from '../../components/layout/Sheet';
import { strings } from '../../shared/strings';
import { useJob } from './useJob';

const words = strings.importing;

interface Options {
  /** Asks first even if none of the learner's own answers would go. */
  alwaysAsks?: boolean;
  onUndone?(): void;
}

interface Undo {
  undo(): void;
  dialog: ReactNode;
  problem?: string;
}

function outlookOf(undone: Undone): string {
  const { removed, importedAnswers, ownAnswers, kept, restoresSettings } = undone;
  return [
    words.willRemove(removed, importedAnswers),
    ownAnswers > 0 && words.ownAnswersGo(ownAnswers),
    kept > 0 && words.willKeep(kept),
    restoresSettings && words.settingsGoBack,
  ]
    .filter(Boolean)
    .join(' ');
}

export function useUndo({ alwaysAsks, onUndone }: Options): Undo {
  const importer = useImporter();
  const looking = useJob(words.reading);
  const undoing = useJob(words.undoing, { writes: true });
  const [outlook, setOutlook] = useState<Undone>();
  const toast = useToast();

  async function confirm(): Promise<void> {
    setOutlook(undefined);
    const undone = await undoing.run(importer.undo);
    if (!undone) return;
    toast(words.undone(undone.removed, undone.importedAnswers, undone.kept));
    onUndone?.();
  }

  async function undo(): Promise<void> {
    const foreseen = await looking.run(importer.foreseeUndo);
    if (!foreseen) return;
    if (alwaysAsks || foreseen.ownAnswers > 0) setOutlook(foreseen);
    else await confirm();
  }

  const question = outlook && (
    <Sheet
      title={words.undoTitle}
      message={outlookOf(outlook)}
      onClose={() => setOutlook(undefined)}
    >
      <Button kind="danger" label={words.undo} onPress={confirm} />
    </Sheet>
  );
  return {
    undo,
    dialog: question || looking.dialog || undoing.dialog,
    problem: looking.problem ?? undoing.problem,
  };
}
