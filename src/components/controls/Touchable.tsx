import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { TOUCH_TARGET } from '../../shared/theme';
import { choiceProps, type ChoiceRole } from '../accessibility';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  /** What a screen reader says. With null, it reads the text inside. */
  label: string | null;
  onPress(): void;
  /** Makes it one of several choices, or a toggle. */
  choice?: { role: ChoiceRole; chosen: boolean };
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of everything that is tapped: labelled, big enough, and dimmed while pressed. */
export function Touchable({ label, choice, style, onPress, ...props }: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label ?? undefined}
      onPress={() => onPress()}
      {...(choice && choiceProps(choice.role, choice.chosen, onPress))}
      {...props}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
