import LogIn from 'lucide-react-native/icons/log-in';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSyncNowMutation, type Owner } from '../../../api/hooks/account';
import { useKeepStorageMutation } from '../../../api/hooks/backup';
import { useSyncStatus } from '../../../api/hooks/useSyncStatus';
import { Row } from '../../../components/controls/Row';
import { Notice } from '../../../components/feedback/Notice';
import { Section } from '../../../components/layout/Section';
import { Text } from '../../../components/Text';
import { strings } from '../../../shared/strings';
import { ProfileRows } from './ProfileRows';
import { SyncState } from './SyncState';

const words = strings.account;

interface Props {
  onSignIn(): void;
}

function WithoutAccount({ onSignIn }: Props): ReactNode {
  const [keepStorage, { data: isKept }] = useKeepStorageMutation();
  useEffect(() => void keepStorage(), [keepStorage]);
  return (
    <Section title={words.title} about={words.aboutNoAccount}>
      {isKept === false && <Text variant="small">{words.notKept}</Text>}
      <Row label={words.signIn} glyph={LogIn} onPress={onSignIn} />
    </Section>
  );
}

function WithAccount({ owner, onSignIn }: Props & { owner: Owner }): ReactNode {
  const status = useSyncStatus();
  const [syncNow, { error, isLoading }] = useSyncNowMutation();
  return (
    <Section title={words.title} about={owner.email}>
      <SyncState {...status} phase={isLoading ? 'syncing' : status.phase} />
      {status.phase === 'expired' ? (
        <Row label={words.signIn} glyph={LogIn} onPress={onSignIn} />
      ) : (
        <View>
          <Row label={strings.sync.now} glyph={RefreshCw} onPress={() => syncNow()} />
          <Notice message={error?.message} />
          <ProfileRows email={owner.email} />
        </View>
      )}
    </Section>
  );
}

export const AccountSection = ({ owner, ...props }: Props & { owner: Owner | null }): ReactNode =>
  owner ? <WithAccount owner={owner} {...props} /> : <WithoutAccount {...props} />;
