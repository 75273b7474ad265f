import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudSync from 'lucide-react-native/icons/cloud-sync';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMissingFileCount } from '../../../api/hooks/files';
import { useSetAsideQuery, useUnsentQuery, type SetAside } from '../../../api/hooks/sync';
import type { SyncStatus } from '../../../api/hooks/useSyncStatus';
import { ProgressBar } from '../../../components/feedback/ProgressBar';
import { Icon, type Glyph } from '../../../components/Icon';
import { Text, type Tone } from '../../../components/Text';
import { strings } from '../../../shared/strings';
import { space } from '../../../shared/theme';
import { whenOf } from './whenOf';

const words = strings.sync;
const SHOWN_SET_ASIDE = 10;

type State = SyncStatus['phase'] | 'incomplete';

const LOOKS: Record<State, [label: string, Glyph, Tone]> = {
  idle: [words.synced, CloudCheck, 'accent'],
  syncing: [words.syncing, CloudSync, 'accent'],
  offline: [words.offline, CloudOff, 'pencil'],
  incomplete: [words.notSynced, CloudAlert, 'danger'],
  failed: [words.failed, CloudAlert, 'danger'],
  expired: [words.expired, CloudAlert, 'danger'],
};

const Detail = ({ children }: { children: string }): ReactNode => (
  <Text variant="small" tone="pencil">
    {children}
  </Text>
);

const SetAsideList = ({ records }: { records: SetAside[] }): ReactNode => (
  <View style={styles.setAside}>
    <Text variant="label">{words.setAside(records.length)}</Text>
    {records.slice(0, SHOWN_SET_ASIDE).map(({ kind, id, name, reason }) => (
      <Text key={`${kind} ${id}`} variant="small">
        {name ?? words.unnamed(kind)}: {reason}
      </Text>
    ))}
    {records.length > SHOWN_SET_ASIDE && (
      <Detail>{words.more(records.length - SHOWN_SET_ASIDE)}</Detail>
    )}
    <Detail>{words.aboutSetAside}</Detail>
  </View>
);

export function SyncState(status: SyncStatus): ReactNode {
  const { phase, reason, progress, lastSyncAt, fileProblem, isMetered } = status;
  const { data: unsent } = useUnsentQuery();
  const waiting = unsent && unsent.changes + unsent.files;
  const missing = useMissingFileCount();
  const { data: setAside } = useSetAsideQuery();
  const unfinished = setAside?.length || fileProblem ? 'incomplete' : 'syncing';
  const isWhole = waiting === 0 && setAside?.length === 0 && !fileProblem;
  const [label, glyph, tone] = LOOKS[phase === 'idle' && !isWhole ? unfinished : phase];

  return (
    <View style={styles.state}>
      <Icon glyph={glyph} tone={tone} />
      <View style={styles.lines}>
        <Text testID="sync-status" aria-live="polite">
          {waiting ? `${label} · ${words.waiting(unsent.changes, unsent.files)}` : label}
        </Text>
        {progress !== undefined && <ProgressBar label={words.progress} fraction={progress} />}
        {phase === 'failed' && reason && <Detail>{reason}</Detail>}
        {phase === 'idle' && fileProblem && <Detail>{fileProblem}</Detail>}
        {missing > 0 && <Detail>{words.missing(missing, isMetered)}</Detail>}
        <Detail>{words.last(lastSyncAt ? whenOf(lastSyncAt) : words.never)}</Detail>
        {setAside && setAside.length > 0 && <SetAsideList records={setAside} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  state: { flexDirection: 'row', gap: space.m, paddingTop: space.xs },
  lines: { flex: 1, gap: space.xs },
  setAside: { gap: space.xs, paddingTop: space.s },
});
