import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { space } from '../../shared/theme';
import { Icon, type Glyph } from '../Icon';
import { Text } from '../Text';
import { themedStyles } from '../theme';

interface Props extends PropsWithChildren {
  glyph: Glyph;
  title: string;
  hint?: string;
  level?: 1;
}

/** Stands where content would be, and says why there is none and what to do. */
export function EmptyState({ glyph, title, hint, level, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.box}>
      <View style={styles.badge}>
        <Icon glyph={glyph} size={26} tone="accent" />
      </View>
      <Text variant="heading" level={level} centered>
        {title}
      </Text>
      {hint && (
        <Text variant="small" tone="pencil" centered style={styles.hint}>
          {hint}
        </Text>
      )}
      {children}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  box: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    padding: space.l,
  },
  badge: { padding: space.m, borderRadius: 999, backgroundColor: colors.wash },
  hint: { maxWidth: 290, marginBottom: space.s },
}));
