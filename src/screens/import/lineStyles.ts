import { themedStyles } from '../../components/theme';
import { space, TOUCH_TARGET } from '../../shared/theme';

/** The ruled lines on which the import's choices stand. */
export const useLineStyles = themedStyles(colors => ({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    minHeight: TOUCH_TARGET + space.s,
    paddingVertical: space.s,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  wrapping: { flexWrap: 'wrap', justifyContent: 'space-between', paddingVertical: space.xs },
  label: { flexShrink: 1 },
  value: { flex: 1, minWidth: '30%', textAlign: 'right' },
  words: { flex: 1 },
  pace: { gap: space.s, paddingTop: space.m },
}));
