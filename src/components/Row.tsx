import type { ReactNode } from 'react';
import { View } from 'react-native';
import { space } from '../shared/theme';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { themedStyles } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'label'> {
  label: string;
  hint?: string;
  glyph: Glyph;
  glyphColor?: string;
  danger?: boolean;
}

/** A ruled line in a list of actions or choices. Children stand at its end. */
export function Row({
  hint,
  glyph,
  glyphColor,
  danger,
  style,
  children,
  ...props
}: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable accessibilityHint={hint} {...props} style={[styles.row, style]}>
      <Icon glyph={glyph} tone={danger ? 'danger' : 'accent'} color={glyphColor} />
      <View style={styles.text}>
        <Text variant="label" tone={danger ? 'danger' : 'ink'}>
          {props.label}
        </Text>
        {hint && (
          <Text variant="small" tone="pencil">
            {hint}
          </Text>
        )}
      </View>
      {children}
    </Touchable>
  );
}

const useStyles = themedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingVertical: space.m,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  text: { flex: 1 },
}));
