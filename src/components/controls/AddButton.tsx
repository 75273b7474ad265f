import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { strings } from '../../shared/strings';
import { space } from '../../shared/theme';
import { Icon } from '../Icon';
import { themedStyles } from '../theme';
import { Touchable } from './Touchable';

const SIZE = 56;

/** The room that scrolling content leaves at its end, so that the button covers none of it. */
export const ADD_BUTTON_CLEARANCE: number = SIZE + 2 * space.l;

export function AddButton({ onPress }: { onPress(): void }): ReactNode {
  const styles = useStyles();
  return (
    <Touchable label={strings.addNotion} onPress={onPress} style={styles.button}>
      <Icon glyph={Plus} size={28} tone="onAccent" />
    </Touchable>
  );
}

const useStyles = themedStyles(colors => ({
  button: {
    position: 'absolute',
    end: space.l,
    bottom: space.l,
    zIndex: 1,
    width: SIZE,
    height: SIZE,
    borderRadius: SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accent,
    boxShadow: '0 3px 10px rgba(0, 0, 0, 0.25)',
  },
}));
