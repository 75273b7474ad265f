import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { useServices } from '../../api/hooks/ServicesProvider';
import { useSyncStatus } from '../../api/hooks/useSyncStatus';
import { Button } from '../../components/controls/Button';
import { ProgressBar } from '../../components/feedback/ProgressBar';
import { Text } from '../../components/Text';
import { themedStyles } from '../../components/theme';
import { strings } from '../../shared/strings';
import { space } from '../../shared/theme';
import type { TabProps } from '../routes';

/**
 * Stands above the tabs while a long sync runs or the session has ended. An ended session also
 * leads to Sign-in, but never out of the editor or a quiz. Settings has its own account of both.
 */
export function SyncStrip({ isInSettings }: { isInSettings: boolean }): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation<TabProps['navigation']>();
  const { session } = useServices();
  const { phase, progress } = useSyncStatus();
  const isExpired = phase === 'expired';
  const mayAsk = useIsFocused() && isExpired && !isInSettings;

  useEffect(() => {
    if (mayAsk)
      void session.takeTurnToAsk().then(isTurn => isTurn && navigation.navigate('SignIn'));
  }, [mayAsk, session, navigation]);

  if (isInSettings || (!isExpired && progress === undefined)) return null;
  return (
    <View role="region" aria-label={strings.account.title} style={styles.strip}>
      <Text variant="small" style={styles.part}>
        {isExpired ? strings.sync.expired : strings.sync.progress}
      </Text>
      {progress === undefined ? (
        <Button
          kind="quiet"
          label={strings.account.signIn}
          onPress={() => navigation.navigate('SignIn')}
        />
      ) : (
        <View style={styles.part}>
          <ProgressBar label={strings.sync.progress} fraction={progress} />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingHorizontal: space.l,
    borderTopWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.surface,
  },
  part: { flex: 1, paddingVertical: space.s },
}));
