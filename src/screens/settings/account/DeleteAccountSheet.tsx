import { useState, type ReactNode } from 'react';
import { useDeleteAccountMutation } from '../../../api/hooks/account';
import { useSyncStatus } from '../../../api/hooks/useSyncStatus';
import type { Failure } from '../../../shared/failure';
import { strings } from '../../../shared/strings';
import { EraseSheet } from '../EraseSheet';

const words = strings.account;

function problemOf({ kind, message }: Failure, isSynced: boolean): string {
  if (kind === 'offline') return words.connectToDelete;
  // A sync follows a deletion that got no answer. It goes through only if the account is there.
  return kind === 'unconfirmed' && isSynced ? words.notDeleted : message;
}

export function DeleteAccountSheet({ onClose }: { onClose(): void }): ReactNode {
  const [deleteAccount, { isLoading }] = useDeleteAccountMutation();
  const { phase } = useSyncStatus();
  const [failure, setFailure] = useState<Failure>();

  async function erase(): Promise<void> {
    const next = (await deleteAccount()).error as Failure | undefined;
    // A try that could not be sent leaves the one before it as unsure as it was.
    if (failure?.kind !== 'unconfirmed' || next?.kind !== 'offline') setFailure(next);
  }

  return (
    <EraseSheet
      title={words.delete}
      message={words.aboutDelete}
      problem={failure && !isLoading ? problemOf(failure, phase === 'idle') : undefined}
      isErasing={isLoading}
      onErase={erase}
      onClose={onClose}
    />
  );
}
