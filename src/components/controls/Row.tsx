import type { ReactNode } from 'react';
import { space } from '../../shared/theme';
import { Icon, type Glyph } from '../Icon';
import { Text } from '../Text';
import { themedStyles } from '../theme';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'label'> {
  label: string;
  glyph: Glyph;
  glyphColor?: string;
  danger?: boolean;
}

/** A ruled line in a list of actions or choices. Children stand at its end. */
export function Row({ glyph, glyphColor, danger, style, children, ...props }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable {...props} style={[styles.row, style]}>
      <Icon glyph={glyph} tone={danger ? 'danger' : 'accent'} color={glyphColor} />
      <Text variant="label" tone={danger ? 'danger' : 'ink'} style={styles.text}>
        {props.label}
      </Text>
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
  text: { flex: 1 },
}));
