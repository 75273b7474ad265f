import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../Icon';
import { themedStyles } from '../theme';

const SIZE = 22;

/** The drawing of a checkbox. Whatever holds it carries the state. */
export function Tick({ isTicked }: { isTicked: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.ring, isTicked && styles.ticked]}>
      {isTicked && <Icon glyph={Check} size={16} tone="onAccent" />}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  ring: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SIZE / 2,
    borderWidth: 1.5,
    borderColor: colors.pencil,
  },
  ticked: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
