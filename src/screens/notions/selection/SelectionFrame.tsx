import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TabProps } from '../../routes';
import { SelectionActions } from './SelectionActions';
import type { Selection } from './useSelection';

interface Props extends PropsWithChildren, TabProps {
  selection: Selection;
}

/** Puts the actions below a list, and before it for keyboards, which would never get past its rows. */
export const SelectionFrame = ({ selection, navigation, children }: Props): ReactNode => (
  <View style={styles.frame}>
    {selection.ids && (
      <SelectionActions selection={selection} ids={selection.ids} navigation={navigation} />
    )}
    <View style={styles.list}>{children}</View>
  </View>
);

const styles = StyleSheet.create({
  frame: { flex: 1, flexDirection: 'column-reverse' },
  list: { flex: 1 },
});
