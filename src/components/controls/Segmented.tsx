import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, space } from '../../shared/theme';
import { Text } from '../Text';
import { themedStyles } from '../theme';
import { Touchable } from './Touchable';

interface Props<T> {
  label: string;
  options: readonly T[];
  value: T;
  nameOf(option: T): string;
  onChange(option: NoInfer<T>): void;
}

export function Segmented<T>({ label, options, value, nameOf, onChange }: Props<T>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(option => {
        const chosen = option === value;
        return (
          <Touchable
            key={nameOf(option)}
            label={nameOf(option)}
            choice={{ role: 'radio', chosen }}
            onPress={() => onChange(option)}
            style={[styles.option, chosen && styles.chosen]}
          >
            <Text variant={chosen ? 'label' : 'body'} tone={chosen ? 'accent' : 'pencil'}>
              {nameOf(option)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderWidth: 1,
    borderColor: colors.rule,
    borderRadius: RADIUS + 1,
    backgroundColor: colors.surface,
  },
  option: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.m,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: RADIUS,
  },
  chosen: { borderColor: colors.accent, backgroundColor: colors.wash },
}));
