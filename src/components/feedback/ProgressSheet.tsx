import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../shared/theme';
import { Sheet } from '../layout/Sheet';
import { ProgressBar } from './ProgressBar';

/** For a long job. It is a dialog, since every other screen would have to wait for the journal. */
export const ProgressSheet = (progress: { label: string; fraction: number }): ReactNode => (
  <Sheet title={progress.label}>
    <View style={styles.bar}>
      <ProgressBar {...progress} />
    </View>
  </Sheet>
);

const styles = StyleSheet.create({ bar: { paddingBottom: space.l } });
