import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/Text';
import { strings } from '../../../shared/strings';
import { space, TOUCH_TARGET } from '../../../shared/theme';

export const TimeRow = ({ children }: PropsWithChildren): ReactNode => (
  <View style={styles.row}>
    <Text variant="label">{strings.reminder.time}</Text>
    {children}
  </View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.m,
    minHeight: TOUCH_TARGET,
  },
});
