import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Layers from 'lucide-react-native/icons/layers';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type Glyph } from '../components/Icon';
import { Text } from '../components/Text';
import { themedStyles } from '../components/theme';
import { Touchable } from '../components/controls/Touchable';
import type { TabParams } from '../screens/routes';
import { strings } from '../shared/strings';
import { space } from '../shared/theme';

const TABS: { name: keyof TabParams; label: string; glyph: Glyph }[] = [
  { name: 'Calendar', label: strings.calendar.title, glyph: CalendarDays },
  { name: 'Notions', label: strings.notions.title, glyph: NotebookPen },
  { name: 'QuizSetup', label: strings.quiz.title, glyph: Layers },
  { name: 'Statistics', label: strings.statistics.title, glyph: ChartColumn },
  { name: 'Settings', label: strings.settings.title, glyph: Settings },
];

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  return (
    <View
      role="navigation"
      aria-label={strings.tabs}
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ name, label, glyph }) => {
          const chosen = state.routes[state.index]?.name === name;
          const tone = chosen ? 'accent' : 'pencil';
          return (
            <Touchable
              key={name}
              label={label}
              choice={{ role: 'tab', chosen }}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <View style={[styles.badge, chosen && styles.chosen]}>
                <Icon glyph={glyph} tone={tone} />
              </View>
              <Text variant="fixed" tone={tone}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  bar: { borderTopWidth: 1, borderColor: colors.rule, backgroundColor: colors.paper },
  tabs: { flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: space.s },
  badge: { paddingHorizontal: space.m + 2, paddingVertical: space.xs, borderRadius: 15 },
  chosen: { backgroundColor: colors.wash },
}));
