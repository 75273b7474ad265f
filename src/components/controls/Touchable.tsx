import type { ComponentRef, ReactNode, Ref } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { TOUCH_TARGET } from '../../shared/theme';
import { choiceProps, type ChoiceRole } from '../accessibility';
import { useWaitProps } from './tapGuard/pointer';
import { useTapGuard } from './tapGuard/useTapGuard';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  /** What a screen reader says. With null, it reads the text inside. */
  label: string | null;
  onPress(): void;
  /** Makes it one of several choices, or a toggle. */
  choice?: { role: ChoiceRole; chosen: boolean };
  /** A double tap acts once. For what is over before the second tap, and should not repeat. */
  once?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  ref?: Ref<ComponentRef<typeof Pressable>>;
}

/** The base of everything that is tapped: labelled, big enough, and safe from double taps. */
export function Touchable({
  label,
  choice,
  once,
  style,
  onPress,
  disabled,
  ...props
}: TouchableProps): ReactNode {
  const guard = useTapGuard(label, onPress, once);
  const waitProps = useWaitProps(guard.id);
  return (
    <Pressable
      role="button"
      aria-label={label ?? undefined}
      onPress={guard.onPress}
      // False would override the wait's aria-disabled.
      disabled={disabled || undefined}
      {...waitProps}
      {...(choice && choiceProps(choice.role, choice.chosen))}
      {...props}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
