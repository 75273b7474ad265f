import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SyncState } from '../../models/notion';
import { strings } from '../../shared/strings';
import { space } from '../../shared/theme';
import { Icon } from '../Icon';
import { Text } from '../Text';

const GLYPHS = { synced: CloudCheck, pending: CloudUpload, conflict: Copy };

/** The usual state is an icon alone. The others add their word, as a small icon is easy to misread. */
export function SyncMark({ state }: { state: NonNullable<SyncState> }): ReactNode {
  const word = strings.notions.syncState[state];
  const tone = state === 'conflict' ? 'danger' : 'pencil';
  return (
    <View role="img" aria-label={word} style={styles.mark}>
      <Icon glyph={GLYPHS[state]} size={16} tone={tone} />
      {state !== 'synced' && (
        <Text variant="caption" tone={tone}>
          {word}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
