import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../shared/theme';
import { Sheet } from '../layout/Sheet';
import { ProgressBar } from './ProgressBar';

interface Props {
  label: string;
  fraction: number;
  onCancel?(): void;
}

/** For a long job. It is a dialog, since every other screen would have to wait for the journal. */
export const ProgressSheet = ({ onCancel, ...progress }: Props): ReactNode => (
  <Sheet holdsInput title={progress.label} onClose={onCancel}>
    <View style={styles.bar}>
      <ProgressBar {...progress} />
    </View>
  </Sheet>
);

const styles = StyleSheet.create({ bar: { paddingBottom: space.l } });
