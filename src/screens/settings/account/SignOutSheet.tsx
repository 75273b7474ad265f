import type { ReactNode } from 'react';
import { useSignOutMutation } from '../../../api/hooks/account';
import { useUnsentQuery } from '../../../api/hooks/sync';
import { useSafetyBackup } from '../../../api/hooks/useSafetyBackup';
import { useSyncStatus } from '../../../api/hooks/useSyncStatus';
import { Button } from '../../../components/controls/Button';
import { Notice } from '../../../components/feedback/Notice';
import { Sheet } from '../../../components/layout/Sheet';
import { Text } from '../../../components/Text';
import { strings } from '../../../shared/strings';

const words = strings.account;

interface Props {
  /** The last sync is running. */
  isChecking: boolean;
  /** Syncs once more, and signs out if nothing would be lost. */
  onCheck(): void;
  onClose(): void;
}

/** A dialog from the start, so that nothing is written between the last sync and the removal. */
export function SignOutSheet({ isChecking, onCheck, onClose }: Props): ReactNode {
  const [signOut, { error, isLoading }] = useSignOutMutation();
  const { backUp, isBackingUp, outcome } = useSafetyBackup();
  const { data: unsent } = useUnsentQuery();
  const { phase } = useSyncStatus();
  if (isChecking || !unsent)
    return <Sheet title={words.signingOut} message={words.aboutSigningOut} />;
  const isBusy = isLoading || isBackingUp;
  const atRisk = words.unsent(unsent);
  const isSafe = atRisk === '' && phase === 'idle';
  const withoutRisk = isSafe ? words.signOutSafe : words.signOutUnconfirmed;

  return (
    <Sheet
      title={words.confirmSignOut}
      message={atRisk ? words.signOutRisk(atRisk) : withoutRisk}
      closeLabel={words.stay}
      onClose={isBusy ? undefined : onClose}
    >
      {unsent.drafts > 0 && <Text tone="pencil">{words.draftsNotBackedUp}</Text>}
      <Notice {...outcome} />
      <Notice message={error?.message} />
      {isSafe ? (
        <Button label={words.signOutNow} disabled={isBusy} onPress={onCheck} />
      ) : (
        <>
          <Button
            label={isBackingUp ? strings.settings.backingUp : strings.settings.backUp}
            disabled={isBusy}
            onPress={backUp}
          />
          <Button
            kind="danger"
            label={isLoading ? words.signingOut : words.discard}
            disabled={isBusy}
            onPress={() => signOut()}
          />
        </>
      )}
    </Sheet>
  );
}
