import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../../components/accessibility';
import { Tick } from '../../../components/controls/Tick';
import { Touchable } from '../../../components/controls/Touchable';
import { Icon, type Glyph } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { themedStyles } from '../../../components/theme';
import { strings } from '../../../shared/strings';
import { space } from '../../../shared/theme';
import type { Selection } from './useSelection';

const words = strings.selecting;

export interface BarAction {
  label: string;
  glyph: Glyph;
  danger?: boolean;
  onPress(): void;
}

interface Props extends PropsWithChildren {
  selection: Selection;
  actions: BarAction[];
  disabled: boolean;
}

export function SelectionBar({ selection, actions, disabled, children }: Props): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { ids, isAll, isFinding, toggleAll } = selection;
  const status = isFinding ? words.finding : words.selected(ids?.size ?? 0);
  useAnnouncement(status);

  return (
    <View role="region" aria-label={words.actions} style={[styles.bar, { paddingBottom: bottom }]}>
      <View style={styles.about}>
        {children}
        <View style={styles.line}>
          <Touchable
            label={words.selectAll}
            choice={{ role: 'checkbox', chosen: isAll }}
            onPress={toggleAll}
            style={styles.all}
          >
            <Tick isTicked={isAll} />
            <Text variant="aside">{words.selectAll}</Text>
          </Touchable>
          <Text variant="aside" tone="pencil" aria-live="polite">
            {status}
          </Text>
        </View>
      </View>
      <View style={styles.actions}>
        {actions.map(({ glyph, danger, ...action }) => (
          <Touchable key={action.label} {...action} once disabled={disabled} style={styles.action}>
            <Icon glyph={glyph} tone={danger ? 'danger' : 'accent'} />
            <Text variant="fixed" tone={danger ? 'danger' : 'accent'}>
              {action.label}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  bar: { borderTopWidth: 1, borderColor: colors.rule, backgroundColor: colors.surface },
  about: { paddingHorizontal: space.l, paddingTop: space.xs },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.m,
  },
  all: { flexDirection: 'row', alignItems: 'center', gap: space.m },
  actions: { flexDirection: 'row' },
  action: { flex: 1, alignItems: 'center', gap: space.xs, paddingVertical: space.s },
}));
