import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSaveCategoryMutation } from '../../api/hooks/categories';
import { useCategoriesQuery } from '../../api/hooks/journal';
import { useScheduleQuery } from '../../api/hooks/settings';
import { CategoryPicker } from '../../components/category/CategoryPicker';
import { Switch } from '../../components/controls/Switch';
import { Text } from '../../components/Text';
import {
  bringsBack,
  isReversible,
  quizzesUnmarked,
  type Choices,
  type Tally,
} from '../../models/import/choices';
import { excerptOf } from '../../models/import/rows';
import type { Entry } from '../../models/import/source';
import { strings } from '../../shared/strings';
import { useLineStyles } from './lineStyles';
import { Pace } from './Pace';
import type { Preview } from './usePreview';

const words = strings.importing;

interface Props {
  preview: Preview;
  entries: Entry[];
  tally: Tally;
  choices: Choices;
  onChange(choices: Choices): void;
}

type Flag = Exclude<keyof Choices, 'categoryId' | 'pace'>;

/** The choices that this source needs, and no others. */
export function ChoicesSection({ preview, entries, tally, choices, onChange }: Props): ReactNode {
  const styles = useLineStyles();
  const { data: categories } = useCategoriesQuery();
  const { data: schedule } = useScheduleQuery();
  const [createCategory] = useSaveCategoryMutation();
  const { kind, source, comparison } = preview;
  const named = useMemo(() => [...new Set(entries.map(({ category }) => category))], [entries]);
  const unmarked = entries.filter(({ isUnmarked }) => isUnmarked).length;
  const deleted = comparison.deleted.size;
  const needsCategory = named.some(name => name === undefined || !choices.usesCategories);

  const values = {
    ...choices,
    bringsBack: bringsBack(comparison, choices),
    quizzesUnmarked: quizzesUnmarked(source, choices),
  };
  const switchFor = (flag: Flag, label: string, hint: string): ReactNode => (
    <Switch
      label={label}
      hint={hint}
      value={values[flag]}
      onChange={value => onChange({ ...choices, [flag]: value })}
      style={styles.line}
    />
  );

  return (
    <View>
      {deleted > 0 && switchFor('bringsBack', words.bringBack, words.aboutBringBack(deleted))}
      {tally.answers > 0 &&
        switchFor('takesHistory', words.history, words.aboutHistory(tally.answers))}
      {tally.answers > 0 &&
        choices.takesHistory &&
        schedule === 'leitner' &&
        switchFor('isAdaptive', words.adaptive, words.aboutAdaptive)}
      {unmarked > 0 && switchFor('quizzesUnmarked', words.unmarked, words.aboutUnmarked(unmarked))}
      {named.some(Boolean) &&
        switchFor(
          'usesCategories',
          kind === 'notes' ? words.folders : words.decks,
          excerptOf(named),
        )}
      {categories && needsCategory && (
        <View style={[styles.line, styles.wrapping]}>
          <Text variant="label">{strings.categories.one}</Text>
          <CategoryPicker
            categories={categories}
            value={choices.categoryId}
            create={createCategory}
            onChange={categoryId => onChange({ ...choices, categoryId })}
          />
        </View>
      )}
      {kind === 'list' &&
        entries.some(isReversible) &&
        switchFor('bothWays', words.bothWays, words.aboutBothWays)}
      {tally.waiting > 0 && (
        <Pace
          cards={tally.waiting}
          chosen={choices.pace}
          onChange={pace => onChange({ ...choices, pace })}
        />
      )}
    </View>
  );
}
