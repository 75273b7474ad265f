import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Touchable } from '../../components/controls/Touchable';
import { Section } from '../../components/layout/Section';
import { Text } from '../../components/Text';
import { themedStyles } from '../../components/theme';
import type { ForgottenNotion } from '../../models/cards/strength';
import { strings } from '../../shared/strings';
import { space } from '../../shared/theme';

interface Props {
  notions: ForgottenNotion[];
  onOpen(id: string): void;
}

export function MostForgotten({ notions, onOpen }: Props): ReactNode {
  const styles = useStyles();
  if (notions.length === 0) return null;
  return (
    <Section title={strings.memory.mostForgotten}>
      <View>
        {notions.map(({ id, title, timesForgotten }) => (
          <Touchable key={id} label={null} onPress={() => onOpen(id)} style={styles.row}>
            <Text variant="label" numberOfLines={2}>
              {title}
            </Text>
            <Text variant="small" tone="pencil">
              {strings.memory.timesForgotten(timesForgotten)}
            </Text>
          </Touchable>
        ))}
      </View>
    </Section>
  );
}

const useStyles = themedStyles(colors => ({
  row: { paddingVertical: space.s, borderBottomWidth: 1, borderColor: colors.rule },
}));
