import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Touchable } from '../../components/controls/Touchable';
import { Icon } from '../../components/Icon';
import { Sheet } from '../../components/layout/Sheet';
import { Text } from '../../components/Text';
import { strings } from '../../shared/strings';
import { useLineStyles } from './lineStyles';

interface Options<T> {
  label: string;
  options: readonly T[];
  nameOf(option: T): string;
  /** A line below an option's name. */
  hintOf?(option: T): string | undefined;
}

interface SheetProps<T> extends Options<T> {
  role: 'radio' | 'checkbox';
  chosen: T[];
  /** What the row says. */
  summary: string;
  onPress(option: T): void;
  /** Stands below the options. */
  more?(close: () => void): ReactNode;
}

/** A row that opens a sheet of options. */
function OptionsRow<T>(props: SheetProps<T>): ReactNode {
  const { label, options, nameOf, hintOf, role, chosen, summary, onPress, more } = props;
  const styles = useLineStyles();
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  return (
    <>
      <Touchable label={null} onPress={() => setOpen(true)} style={styles.line}>
        <Text variant="label" style={styles.label}>
          {label}
        </Text>
        <Text variant="small" numberOfLines={2} style={styles.value}>
          {summary}
        </Text>
        <Icon glyph={ChevronDown} size={16} tone="pencil" />
      </Touchable>
      {open && (
        <Sheet
          closesAtTop={role === 'radio'}
          closeLabel={role === 'radio' ? undefined : strings.done}
          title={label}
          onClose={close}
        >
          <View role={role === 'radio' ? 'radiogroup' : 'group'} aria-label={label}>
            {options.map(option => (
              <Touchable
                key={String(option)}
                label={null}
                choice={{ role, chosen: chosen.includes(option) }}
                onPress={() => {
                  if (role === 'radio') close();
                  onPress(option);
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
                {chosen.includes(option) && <Icon glyph={Check} tone="accent" />}
              </Touchable>
            ))}
          </View>
          {more?.(close)}
        </Sheet>
      )}
    </>
  );
}

interface OneProps<T> extends Options<T>, Partial<Pick<SheetProps<T>, 'summary' | 'more'>> {
  value: T;
  onChange(option: NoInfer<T>): void;
}

/** Chooses one of some options. */
export const Choice = <T,>({ value, onChange, summary, ...props }: OneProps<T>): ReactNode => (
  <OptionsRow
    {...props}
    role="radio"
    chosen={[value]}
    summary={summary ?? props.nameOf(value)}
    onPress={onChange}
  />
);

interface SeveralProps<T> extends Options<T> {
  values: T[];
  onChange(values: T[]): void;
}

/** Chooses any number of them. */
export const SeveralChoice = <T,>({ values, onChange, ...props }: SeveralProps<T>): ReactNode => (
  <OptionsRow
    {...props}
    role="checkbox"
    chosen={values}
    summary={values.map(props.nameOf).join(', ') || strings.importing.noColumn}
    onPress={option =>
      onChange(
        values.includes(option) ? values.filter(each => each !== option) : [...values, option],
      )
    }
  />
);
