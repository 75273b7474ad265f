import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CategoryLook } from '../../models/category';
import { space } from '../../shared/theme';
import { Text } from '../Text';

export const ColorDot = ({ color }: { color: string }): ReactNode => (
  <View style={[styles.dot, { backgroundColor: color }]} />
);

export const CategoryChip = ({ category }: { category: CategoryLook }): ReactNode => (
  <View style={styles.chip}>
    <ColorDot color={category.color} />
    <Text variant="caption" tone="pencil" style={styles.name}>
      {category.name}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  chip: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: space.xs + 2 },
  dot: { width: 10, height: 10, borderRadius: 5 },
  name: { flexShrink: 1 },
});
