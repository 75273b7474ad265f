import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { View, type Pressable } from 'react-native';
import { Touchable } from '../../components/controls/Touchable';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { themedStyles } from '../../components/theme';
import { languageName, LANGUAGES } from '../../models/language';
import { strings } from '../../shared/strings';
import { RADIUS, space } from '../../shared/theme';

const words = strings.cards;

const nameOf = (tag: string | null): string =>
  tag === null ? words.noLanguage : languageName(tag);

interface Props {
  value: string | null;
  onChange(tag: string | null): void;
}

/** A row that unfolds into the languages, as a sheet cannot lie over the form's. */
export function LanguageField({ value, onChange }: Props): ReactNode {
  const styles = useStyles();
  const [isOpen, setOpen] = useState(false);
  const row = useRef<ComponentRef<typeof Pressable>>(null);

  function choose(tag: string | null): void {
    onChange(tag);
    setOpen(false);
    // The choice that had the focus is gone, and the row may have scrolled away.
    row.current?.focus();
  }

  return (
    <View style={styles.field}>
      <View>
        <Touchable
          ref={row}
          label={null}
          aria-expanded={isOpen}
          onPress={() => setOpen(!isOpen)}
          style={styles.row}
        >
          <Text variant="label" style={styles.words}>
            {words.language}
          </Text>
          <View style={styles.choiceMade}>
            <Text variant="label" tone="accent" style={styles.value}>
              {nameOf(value)}
            </Text>
            <Icon glyph={isOpen ? ChevronUp : ChevronDown} size={16} tone="pencil" />
          </View>
        </Touchable>
        <Text variant="small" tone="pencil">
          {words.languageHint}
        </Text>
      </View>
      {isOpen && (
        <View role="radiogroup" aria-label={words.language} style={styles.choices}>
          {[null, ...Object.keys(LANGUAGES)].map(tag => (
            <Touchable
              key={tag}
              label={nameOf(tag)}
              choice={{ role: 'radio', chosen: tag === value }}
              onPress={() => choose(tag)}
              style={[styles.choice, tag === value && styles.chosen]}
            >
              <Text tone={tag === value ? 'onAccent' : 'ink'}>{nameOf(tag)}</Text>
            </Touchable>
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  field: { gap: space.s },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: space.s,
  },
  words: { flexGrow: 1 },
  choiceMade: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: space.s },
  value: { flexShrink: 1 },
  choices: { flexDirection: 'row', flexWrap: 'wrap' },
  choice: {
    flexGrow: 1,
    justifyContent: 'center',
    minWidth: '50%',
    maxWidth: '100%',
    paddingHorizontal: space.s,
    borderRadius: RADIUS,
  },
  chosen: { backgroundColor: colors.accent },
}));
