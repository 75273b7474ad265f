import { useState, type ReactNode } from 'react';
import { useSettleHandoverMutation, type Handover } from '../../api/hooks/account';
import { useSafetyBackup } from '../../api/hooks/useSafetyBackup';
import { Button } from '../../components/controls/Button';
import { Notice } from '../../components/feedback/Notice';
import { Sheet } from '../../components/layout/Sheet';
import { Text } from '../../components/Text';
import { strings } from '../../shared/strings';

const words = strings.account;

interface Props {
  handover: Handover;
  onAdded(): void;
  onCancel(): void;
}

/** Asks what becomes of a journal when someone signs in to an account that is not its owner. */
export function HandoverSheet({ handover, onAdded, onCancel }: Props): ReactNode {
  const { from, to } = handover;
  const [settle, { error, isLoading }] = useSettleHandoverMutation();
  const { backUp, isBackingUp, outcome } = useSafetyBackup();
  const [isRemoving, setIsRemoving] = useState(false);
  const isBusy = isLoading || isBackingUp;
  const unsent = words.unsent(handover.unsent);

  function cancel(): void {
    void settle('cancel');
    onCancel();
  }

  return (
    <Sheet
      title={isRemoving ? words.confirmReplace : words.handover}
      message={isRemoving ? words.aboutReplace : words.aboutHandover(from.email, to.email)}
      holdsInput
      onClose={isBusy ? undefined : cancel}
    >
      {unsent !== '' && <Text>{words.handoverRisk(unsent)}</Text>}
      {isRemoving && handover.unsent.drafts > 0 && (
        <Text tone="pencil">{words.draftsNotBackedUp}</Text>
      )}
      <Notice {...outcome} />
      <Notice message={error?.message} />
      {isRemoving ? (
        <>
          <Button
            kind="danger"
            label={words.replace}
            disabled={isBusy}
            onPress={() => settle('replace')}
          />
          <Button
            label={isBackingUp ? strings.settings.backingUp : strings.settings.backUp}
            disabled={isBusy}
            onPress={backUp}
          />
        </>
      ) : (
        <>
          <Button
            kind={from.email === to.email ? 'primary' : 'secondary'}
            label={words.addJournal}
            disabled={isBusy}
            onPress={async () => (await settle('add')).error || onAdded()}
          />
          <Button
            kind="secondary"
            label={words.replaceJournal}
            disabled={isBusy}
            onPress={() => setIsRemoving(true)}
          />
        </>
      )}
    </Sheet>
  );
}
