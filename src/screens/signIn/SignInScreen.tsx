import { useFocusEffect } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  ownServer,
  useBelongingQuery,
  useCheckServerMutation,
  useGoWithoutAccountMutation,
  type Handover,
} from '../../api/hooks/account';
import { useSyncStatus } from '../../api/hooks/useSyncStatus';
import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Loaded } from '../../components/feedback/Loaded';
import { Notice } from '../../components/feedback/Notice';
import { Screen } from '../../components/layout/Screen';
import { Text } from '../../components/Text';
import type { Failure } from '../../shared/failure';
import { strings } from '../../shared/strings';
import { space } from '../../shared/theme';
import type { StackProps } from '../routes';
import { CredentialsForm } from './CredentialsForm';
import { HandoverSheet } from './HandoverSheet';
import { useAttempts } from './useAttempts';
import type { Mode } from './useCredentialsForm';

const words = strings.account;

const TITLES: Record<Mode, string> = {
  signIn: words.signIn,
  create: words.create,
  reset: words.reset,
};

interface WithoutProps {
  isMain: boolean;
  onChosen(): void;
  onDone(): void;
}

function WithoutAccount({ isMain, onChosen, onDone }: WithoutProps): ReactNode {
  const [goWithout, { error }] = useGoWithoutAccountMutation();

  async function choose(): Promise<void> {
    onChosen();
    if (!(await goWithout()).error) onDone();
  }

  return (
    <View style={styles.without}>
      <Notice message={error?.message} />
      <Button kind={isMain ? 'primary' : 'secondary'} label={words.without} onPress={choose} />
      {!isMain && (
        <Text variant="small" tone="pencil" centered>
          {words.aboutWithout}
        </Text>
      )}
    </View>
  );
}

export function SignInScreen({
  navigation,
  route,
}: StackProps<'SignIn' | 'ResetPassword'>): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const [mode, setMode] = useState<Mode>(route.name === 'SignIn' ? 'signIn' : 'reset');
  const [handover, setHandover] = useState<Handover | null>(null);
  const attempts = useAttempts();
  useFocusEffect(useCallback(() => () => setHandover(null), []));
  const query = useBelongingQuery(undefined, { refetchOnMountOrArgChange: true });
  const belonging = query.data;
  const [checkServer, check] = useCheckServerMutation();
  useEffect(() => void (ownServer && checkServer(ownServer)), [checkServer]);
  const hasNoAccounts = (check.error as Failure | undefined)?.kind === 'noAccounts';

  const toCalendar = useCallback(
    () => navigation.reset({ routes: [{ name: 'Tabs' }] }),
    [navigation],
  );
  // A bookmark can lead here, as this is the first address that a learner sees.
  const { phase } = useSyncStatus();
  const isNeedless = route.name === 'SignIn' && Boolean(belonging?.owner) && phase === 'idle';
  useEffect(() => void (isNeedless && toCalendar()), [isNeedless, toCalendar]);

  // A reload of the first screen puts the tabs beneath it, though the learner never saw them.
  const isLinked = route.path !== undefined;
  const isWelcome =
    !navigation.canGoBack() || (isLinked && !belonging?.owner && !belonging?.hasData);

  return (
    <Screen
      scrolls
      title={isWelcome ? strings.appName : TITLES[mode]}
      back={isWelcome ? undefined : { onPress: navigation.goBack }}
    >
      <Loaded query={query}>
        {({ owner, hasData, wasDeleted }) => (
          <View style={[styles.page, isWelcome && { paddingBottom: bottom }]}>
            {isWelcome && <Text tone="pencil">{words.tagline}</Text>}
            <Notice kind="info" message={wasDeleted ? words.aboutDeleted : undefined} />
            {hasNoAccounts && !owner ? (
              <EmptyState glyph={CloudOff} title={words.filesOnly} hint={words.aboutFilesOnly} />
            ) : (
              <View style={styles.form}>
                {isWelcome && (
                  <Text variant="title" level={2}>
                    {TITLES[mode]}
                  </Text>
                )}
                {(mode === 'reset' || hasData || owner) && (
                  <Text variant="small" tone="pencil">
                    {mode === 'reset'
                      ? words.aboutReset
                      : owner
                        ? words.ownedBy(owner.email)
                        : words.adoption}
                  </Text>
                )}
                <CredentialsForm
                  mode={mode}
                  owner={owner}
                  beginAttempt={attempts.begin}
                  isClosed={check.data?.signUp === 'closed'}
                  onMode={setMode}
                  onSignedIn={waiting => (waiting ? setHandover(waiting) : toCalendar())}
                />
              </View>
            )}
            {!owner && (
              <WithoutAccount
                isMain={hasNoAccounts}
                onChosen={attempts.giveUp}
                onDone={toCalendar}
              />
            )}
          </View>
        )}
      </Loaded>
      {handover && (
        <HandoverSheet
          handover={handover}
          onAdded={toCalendar}
          onCancel={() => setHandover(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, gap: space.l },
  form: { flexGrow: 1, gap: space.m },
  without: { gap: space.s },
});
