import Check from 'lucide-react-native/icons/check';
import Flame from 'lucide-react-native/icons/flame';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type Glyph } from '../../components/Icon';
import { Text } from '../../components/Text';
import { themedStyles } from '../../components/theme';
import { strings } from '../../shared/strings';
import { space } from '../../shared/theme';

/** A single day of study is not yet a run. */
const SHORTEST_RUN = 2;

interface LineProps {
  testID: string;
  glyph: Glyph;
  days: number;
  text: string;
}

function Line({ testID, glyph, days, text }: LineProps): ReactNode {
  const styles = useStyles();
  const tone = days > 0 ? 'accent' : 'pencil';
  return (
    <View style={styles.line}>
      <Icon glyph={glyph} size={16} tone={tone} />
      <Text testID={testID} variant="small" tone={tone}>
        <Text variant="small" tone={tone} style={styles.days}>
          {days}
        </Text>{' '}
        {text}
      </Text>
    </View>
  );
}

/** The runs of days with notions and with answers. Both fit the title's height, so nothing moves. */
export function Streak({ days, daysStudied }: { days: number; daysStudied: number }): ReactNode {
  const styles = useStyles();
  const hasRun = daysStudied >= SHORTEST_RUN;
  const { streak, studyRun } = strings.calendar;
  return (
    <View style={[styles.runs, !hasRun && styles.pill]}>
      <Line testID="streak" glyph={Flame} days={days} text={streak} />
      {hasRun && <Line testID="study-run" glyph={Check} days={daysStudied} text={studyRun} />}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  runs: { marginEnd: space.s },
  pill: {
    paddingHorizontal: space.m,
    paddingVertical: space.xs + 3,
    borderRadius: 999,
    backgroundColor: colors.wash,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  days: { fontWeight: '700' },
}));
