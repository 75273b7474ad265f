import Flame from 'lucide-react-native/icons/flame';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { themedStyles } from '../../components/theme';
import { strings } from '../../shared/strings';
import { space } from '../../shared/theme';

export function Streak({ days }: { days: number }): ReactNode {
  const styles = useStyles();
  const tone = days > 0 ? 'accent' : 'pencil';
  return (
    <View style={styles.pill}>
      <Icon glyph={Flame} size={18} tone={tone} />
      <Text testID="streak" variant="small" tone={tone}>
        <Text variant="label" tone={tone}>
          {days}
        </Text>{' '}
        {strings.calendar.streak}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    marginEnd: space.s,
    paddingHorizontal: space.m,
    paddingVertical: space.xs + 2,
    borderRadius: 999,
    backgroundColor: colors.wash,
  },
}));
