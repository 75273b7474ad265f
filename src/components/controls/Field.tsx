import type { ComponentRef, ReactNode, Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { RADIUS, space, TOUCH_TARGET } from '../../shared/theme';
import { Notice } from '../feedback/Notice';
import { Text, typography } from '../Text';
import { themedStyles, useColors } from '../theme';

interface InputProps extends TextInputProps {
  label: string;
  ref?: Ref<ComponentRef<typeof TextInput>>;
}

/** A text box whose label only screen readers get. */
export function Input({ label, style, ...props }: InputProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={colors.pencil}
      autoComplete="off"
      {...props}
      style={[typography.body, styles.input, style]}
    />
  );
}

interface FieldProps extends InputProps {
  error?: string;
  /** Lies over the box. */
  children?: ReactNode;
}

/** A text box with its label above and its error below. */
export function Field({ error, children, ...props }: FieldProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Text variant="small" tone="pencil">
        {props.label}
      </Text>
      <View>
        <Input {...props} />
        {children}
      </View>
      <Notice message={error} />
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  field: { gap: space.xs },
  input: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    borderWidth: 1,
    borderColor: colors.pencil,
    borderRadius: RADIUS,
    backgroundColor: colors.surface,
    color: colors.ink,
    outlineColor: colors.accent,
  },
}));
