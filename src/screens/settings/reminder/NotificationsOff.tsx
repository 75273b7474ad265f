import type { ReactNode } from 'react';
import { notifier, type Permission } from '../../../api/hooks/reminder';
import { Button } from '../../../components/controls/Button';
import { Notice } from '../../../components/feedback/Notice';
import { Text } from '../../../components/Text';
import { toFailure } from '../../../shared/failure';
import { strings } from '../../../shared/strings';

const words = strings.reminder;

interface Props {
  permission: Permission;
  onAllow(): void;
}

function Remedy({ permission, onAllow }: Props): ReactNode {
  const { openSettings } = notifier;
  if (permission === 'notAsked') {
    return <Button kind="secondary" label={words.allow} onPress={onAllow} />;
  }
  if (openSettings) {
    const open = (): void => void openSettings().catch(toFailure);
    return <Button kind="secondary" role="link" label={words.openSettings} onPress={open} />;
  }
  return (
    <Text variant="small" tone="pencil">
      {permission === 'denied' ? words.allowInBrowser : words.unavailable}
    </Text>
  );
}

export function NotificationsOff({ isWanted, ...props }: Props & { isWanted: boolean }): ReactNode {
  const isOff = isWanted && props.permission !== 'granted';
  return (
    <>
      <Notice message={isOff ? words.off : undefined} />
      {isOff && <Remedy {...props} />}
    </>
  );
}
