import type { ReactNode } from 'react';
import { View } from 'react-native';
import { space } from '../../shared/theme';
import { Icon, type Glyph } from '../Icon';
import { Text } from '../Text';
import { themedStyles } from '../theme';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'label'> {
  label: string;
  /** Stands at the end of the line, or below a label that needs the room. It is read out too. */
  detail?: string;
  glyph: Glyph;
  glyphColor?: string;
  danger?: boolean;
}

/** A ruled line in a list of actions or choices. Children stand at its end. */
export function Row({
  label,
  detail,
  glyph,
  glyphColor,
  danger,
  style,
  children,
  ...props
}: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable label={detail ? null : label} {...props} style={[styles.row, style]}>
      <Icon glyph={glyph} tone={danger ? 'danger' : 'accent'} color={glyphColor} />
      <View style={styles.words}>
        <Text variant="label" tone={danger ? 'danger' : 'ink'} style={styles.text}>
          {label}
        </Text>
        {detail && (
          <Text variant="small" tone="pencil">
            {detail}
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
    paddingVertical: space.m + 2,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.m,
  },
  text: { flexGrow: 1, flexShrink: 1 },
}));
