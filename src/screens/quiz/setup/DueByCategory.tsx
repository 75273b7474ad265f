import Library from 'lucide-react-native/icons/library';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { useId, type ReactNode } from 'react';
import { View } from 'react-native';
import { CHOICES_SHOWN } from '../../../components/category/CategoryChoices';
import { categoryGlyph } from '../../../components/category/categoryIcons';
import { FindCategory } from '../../../components/category/FindCategory';
import { Row } from '../../../components/controls/Row';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import type { Category } from '../../../models/category';
import { cardsIn, type CardCounts } from '../../../models/quiz';
import { strings } from '../../../shared/strings';

interface ChoiceProps {
  /** Without one, it stands for all. */
  category?: Category;
  due: number;
  chosen: boolean;
  onPress(): void;
}

function Choice({ category, due, chosen, onPress }: ChoiceProps): ReactNode {
  const countId = useId();
  const count = strings.quiz.dueInCategory(due);
  return (
    <Row
      label={category?.name ?? strings.all}
      glyph={category ? categoryGlyph(category) : Library}
      glyphColor={category?.color}
      choice={{ role: 'checkbox', chosen }}
      accessibilityHint={count}
      aria-describedby={countId}
      onPress={onPress}
    >
      <Text id={countId} variant="small" tone={due > 0 ? 'ink' : 'pencil'}>
        {count}
      </Text>
      <Icon glyph={chosen ? SquareCheck : Square} tone={chosen ? 'accent' : 'pencil'} />
    </Row>
  );
}

interface Props {
  categories: Category[];
  due: CardCounts;
  /** Empty means all. */
  chosenIds: string[];
  onChange(ids: string[]): void;
}

/** The categories to tick, each with its due cards. Past the first ones, they are found by name. */
export function DueByCategory({ categories, due, chosenIds, onChange }: Props): ReactNode {
  const toggle = (id: string): void =>
    onChange(chosenIds.includes(id) ? chosenIds.filter(other => other !== id) : [...chosenIds, id]);
  const found = categories.slice(CHOICES_SHOWN).filter(({ id }) => chosenIds.includes(id));

  return (
    <>
      <FindCategory multiple categories={categories} chosenIds={chosenIds} onChoose={toggle} />
      <View role="group" aria-label={strings.categories.title}>
        <Choice due={cardsIn(due)} chosen={chosenIds.length === 0} onPress={() => onChange([])} />
        {[...found, ...categories.slice(0, CHOICES_SHOWN)].map(category => (
          <Choice
            key={category.id}
            category={category}
            due={due[category.id] ?? 0}
            chosen={chosenIds.includes(category.id)}
            onPress={() => toggle(category.id)}
          />
        ))}
      </View>
    </>
  );
}
