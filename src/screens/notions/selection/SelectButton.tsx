import ListChecks from 'lucide-react-native/icons/list-checks';
import { useEffect, useRef, type ComponentRef, type ReactNode } from 'react';
import { StyleSheet, type Pressable } from 'react-native';
import { Touchable } from '../../../components/controls/Touchable';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { strings } from '../../../shared/strings';
import { space } from '../../../shared/theme';
import type { Selection } from './useSelection';

/** Select and Done are one control. It keeps the focus, and gets it when the other controls go. */
export function SelectButton({
  selection: { ids, begin, end },
}: {
  selection: Selection;
}): ReactNode {
  const button = useRef<ComponentRef<typeof Pressable>>(null);
  const isOn = ids !== undefined;
  useEffect(() => {
    const { current } = button;
    if (isOn) return () => current?.focus();
  }, [isOn]);

  return (
    <Touchable
      ref={button}
      label={isOn ? strings.done : strings.selecting.select}
      onPress={isOn ? end : begin}
      style={styles.button}
    >
      {isOn ? (
        <Text variant="label" tone="accent">
          {strings.done}
        </Text>
      ) : (
        <Icon glyph={ListChecks} tone="accent" />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: space.s },
});
