import type { Tone } from '../../components/Text';
import { themedStyles } from '../../components/theme';
import type { InkLevel } from '../../models/activity';

/** What can be read on each ink. */
export const INK_TONES: Record<InkLevel, Tone> = {
  0: 'ink',
  1: 'ink',
  2: 'onAccent',
  3: 'onAccent',
};

/** The ground of a day on the map of memory. */
export const useInkStyles = themedStyles(colors => ({
  unquizzed: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.pencil },
  0: { backgroundColor: colors.wash },
  1: { backgroundColor: colors.faded },
  2: { backgroundColor: colors.fading },
  3: { backgroundColor: colors.accent },
}));
