import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { notifier, type Permission } from '../../../api/hooks/reminder';
import { Button } from '../../../components/controls/Button';
import { Notice } from '../../../components/feedback/Notice';
import { Text } from '../../../components/Text';
import { toFailure } from '../../../shared/failure';
import { strings } from '../../../shared/strings';
import { space } from '../../../shared/theme';

const words = strings.reminder;

interface Props {
  permission: Exclude<Permission, 'granted'>;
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

export const NotificationsOff = (props: Props): ReactNode => (
  <View style={styles.box}>
    <Notice message={words.off} />
    <Remedy {...props} />
  </View>
);

const styles = StyleSheet.create({ box: { gap: space.xs } });
