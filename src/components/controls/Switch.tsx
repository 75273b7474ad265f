import type { ReactNode } from 'react';
import { Switch as NativeSwitch, StyleSheet, View } from 'react-native';
import { palettes, space } from '../../shared/theme';
import { Text } from '../Text';
import { useColors } from '../theme';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Pick<TouchableProps, 'disabled' | 'style'> {
  label: string;
  /** A line below the label that says what the switch does. */
  hint?: string;
  value: boolean;
  onChange(value: boolean): void;
}

/** The row is the control, so the switch in it is kept from fingers, keyboards and readers. */
const DRAWN_ONLY = { 'aria-hidden': true, inert: true };

/** A row that a tap anywhere turns on or off. */
export function Switch({ hint, value, onChange, style, ...props }: Props): ReactNode {
  const colors = useColors();
  return (
    <Touchable
      {...props}
      role="switch"
      accessibilityHint={hint}
      choice={{ role: 'checkbox', chosen: value }}
      onPress={() => onChange(!value)}
      style={[styles.row, style]}
    >
      <View style={styles.words}>
        <Text variant="label">{props.label}</Text>
        {hint && (
          <Text variant="small" tone="pencil">
            {hint}
          </Text>
        )}
      </View>
      <View {...DRAWN_ONLY} style={styles.drawing}>
        <NativeSwitch
          value={value}
          trackColor={{ true: colors.accent, false: colors.pencil }}
          ios_backgroundColor={colors.pencil}
          thumbColor={palettes.light.surface}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.m },
  words: { flexGrow: 1, flexShrink: 1 },
  drawing: { pointerEvents: 'none' },
});
