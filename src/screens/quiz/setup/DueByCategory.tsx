import Library from 'lucide-react-native/icons/library';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { useId, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { CategoryChoices, CHOICES_SHOWN } from '../../../components/category/CategoryChoices';
import { categoryGlyph } from '../../../components/category/categoryIcons';
import { Button } from '../../../components/controls/Button';
import { Row } from '../../../components/controls/Row';
import { Icon } from '../../../components/Icon';
import { Sheet } from '../../../components/layout/Sheet';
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
  const [finding, setFinding] = useState(false);
  const toggle = (id: string): void =>
    onChange(chosenIds.includes(id) ? chosenIds.filter(other => other !== id) : [...chosenIds, id]);
  const found = categories.slice(CHOICES_SHOWN).filter(({ id }) => chosenIds.includes(id));

  return (
    <>
      {categories.length > CHOICES_SHOWN && (
        <Button kind="quiet" label={strings.categories.more} onPress={() => setFinding(true)} />
      )}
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
      {finding && (
        <Sheet closesAtTop title={strings.categories.title} onClose={() => setFinding(false)}>
          <CategoryChoices
            multiple
            categories={categories}
            chosenIds={chosenIds}
            onChoose={id => {
              setFinding(false);
              toggle(id);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
