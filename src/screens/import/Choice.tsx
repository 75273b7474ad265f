import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Touchable } from '../../components/controls/Touchable';
import { Icon } from '../../components/Icon';
import { Sheet } from '../../components/layout/Sheet';
import { Text } from '../../components/Text';
import { useLineStyles } from './lineStyles';

interface Props<T> {
  label: string;
  options: readonly T[];
  value: T;
  nameOf(option: T): string;
  /** A line below an option's name. */
  hintOf?(option: T): string | undefined;
  onChange(option: NoInfer<T>): void;
}

/** A row that shows one of several options, and opens a sheet with the rest. */
export function Choice<T>({
  label,
  options,
  value,
  nameOf,
  hintOf,
  onChange,
}: Props<T>): ReactNode {
  const styles = useLineStyles();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Touchable label={null} onPress={() => setOpen(true)} style={styles.line}>
        <Text variant="label">{label}</Text>
        <Text variant="small" numberOfLines={2} style={styles.value}>
          {nameOf(value)}
        </Text>
        <Icon glyph={ChevronDown} size={16} tone="pencil" />
      </Touchable>
      {open && (
        <Sheet closesAtTop title={label} onClose={() => setOpen(false)}>
          <View role="radiogroup" aria-label={label}>
            {options.map(option => (
              <Touchable
                key={String(option)}
                label={null}
                choice={{ role: 'radio', chosen: option === value }}
                onPress={() => {
                  setOpen(false);
                  onChange(option);
                }}
                style={styles.line}
              >
                <View style={styles.words}>
                  <Text variant="label" numberOfLines={2}>
                    {nameOf(option)}
                  </Text>
                  {Boolean(hintOf?.(option)) && (
                    <Text variant="small" tone="pencil" numberOfLines={2}>
                      {hintOf?.(option)}
                    </Text>
                  )}
                </View>
                {option === value && <Icon glyph={Check} tone="accent" />}
              </Touchable>
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}
