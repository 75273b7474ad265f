import type { ReactNode } from 'react';
import { RADIUS, space } from '../../shared/theme';
import { Icon, type Glyph } from '../Icon';
import { Text, type Tone } from '../Text';
import { themedStyles } from '../theme';
import { Touchable, type TouchableProps } from './Touchable';

type Kind = 'primary' | 'secondary' | 'quiet' | 'danger';

const TONES: Record<Kind, Tone> = {
  primary: 'onAccent',
  secondary: 'ink',
  quiet: 'accent',
  danger: 'danger',
};

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  kind?: Kind;
  glyph?: Glyph;
}

export function Button({ kind = 'primary', glyph, style, ...props }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable {...props} style={[styles.button, styles[kind], style]}>
      {glyph && <Icon glyph={glyph} size={20} tone={TONES[kind]} />}
      <Text variant="label" tone={TONES[kind]} centered style={styles.text}>
        {props.label}
      </Text>
    </Touchable>
  );
}

export function IconButton({
  glyph,
  style,
  ...props
}: Omit<Props, 'kind'> & { glyph: Glyph }): ReactNode {
  const styles = useStyles();
  const chosen = props.choice?.chosen;
  return (
    <Touchable {...props} style={[styles.icon, chosen && styles.primary, style]}>
      <Icon glyph={glyph} tone={chosen ? 'onAccent' : 'ink'} />
    </Touchable>
  );
}

const useStyles = themedStyles(colors => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    borderRadius: RADIUS,
  },
  text: { flexShrink: 1 },
  primary: { backgroundColor: colors.accent },
  secondary: { borderWidth: 1, borderColor: colors.pencil },
  quiet: { paddingHorizontal: space.m },
  danger: { borderWidth: 1, borderColor: colors.danger },
  icon: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS },
}));
