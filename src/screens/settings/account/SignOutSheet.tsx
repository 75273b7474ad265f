import type { ReactNode } from 'react';
import { useSignOutMutation, type Unsent } from '../../../api/hooks/account';
import { useSafetyBackup } from '../../../api/hooks/useSafetyBackup';
import { Button } from '../../../components/controls/Button';
import { Notice } from '../../../components/feedback/Notice';
import { Sheet } from '../../../components/layout/Sheet';
import { Text } from '../../../components/Text';
import { strings } from '../../../shared/strings';

const words = strings.account;

interface Props {
  /** What signing out would lose. It is missing while the last sync runs. */
  unsent: Unsent | null | undefined;
  onClose(): void;
}

/** A dialog from the start, so that nothing is written between the last sync and the removal. */
export function SignOutSheet({ unsent, onClose }: Props): ReactNode {
  const [signOut, { error, isLoading }] = useSignOutMutation();
  const { backUp, isBackingUp, outcome } = useSafetyBackup();
  if (!unsent) return <Sheet title={words.signingOut} message={words.aboutSigningOut} />;
  const isBusy = isLoading || isBackingUp;
  const atRisk = words.unsent(unsent);

  return (
    <Sheet
      title={words.confirmSignOut}
      message={atRisk ? words.signOutRisk(atRisk) : words.signOutUnconfirmed}
      closeLabel={words.stay}
      onClose={isBusy ? undefined : onClose}
    >
      {unsent.drafts > 0 && <Text tone="pencil">{words.draftsNotBackedUp}</Text>}
      <Notice {...outcome} />
      <Notice message={error?.message} />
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
    </Sheet>
  );
}
