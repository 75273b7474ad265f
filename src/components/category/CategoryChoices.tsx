import Check from 'lucide-react-native/icons/check';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Category } from '../../models/category';
import { searchable, searchTerms } from '../../models/text/search';
import { strings } from '../../shared/strings';
import { Input } from '../controls/Field';
import { Row } from '../controls/Row';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { categoryGlyph } from './categoryIcons';

/** No list of choices draws more categories than this. The others are found by name. */
export const CHOICES_SHOWN = 40;

interface Props {
  categories: Category[];
  chosenIds: string[];
  multiple?: boolean;
  onChoose(id: string): void;
}

/** Categories as rows to choose from in a sheet, with a search once they are many. */
export function CategoryChoices({ categories, chosenIds, multiple, onChoose }: Props): ReactNode {
  const [search, setSearch] = useState('');
  const names = useMemo(() => categories.map(({ name }) => searchable(name)), [categories]);
  const terms = searchTerms(search);
  const matches = categories.filter((_, at) => terms.every(term => names[at]?.includes(term)));
  const hidden = matches.length - CHOICES_SHOWN;

  return (
    <>
      {categories.length > CHOICES_SHOWN && (
        <Input
          label={strings.categories.find}
          placeholder={strings.categories.find}
          value={search}
          onChangeText={setSearch}
          enterKeyHint="search"
          autoCorrect={false}
        />
      )}
      <View role={multiple ? 'group' : 'radiogroup'} aria-label={strings.categories.one}>
        {matches.slice(0, CHOICES_SHOWN).map(category => {
          const chosen = chosenIds.includes(category.id);
          return (
            <Row
              key={category.id}
              label={category.name}
              glyph={categoryGlyph(category)}
              glyphColor={category.color}
              choice={{ role: multiple ? 'checkbox' : 'radio', chosen }}
              onPress={() => onChoose(category.id)}
            >
              {chosen && <Icon glyph={Check} tone="accent" />}
            </Row>
          );
        })}
      </View>
      {hidden > 0 && <Text tone="pencil">{strings.categories.notShown(hidden)}</Text>}
      {matches.length === 0 && <Text tone="pencil">{strings.categories.noMatch}</Text>}
    </>
  );
}
