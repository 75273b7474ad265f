import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { UNCATEGORIZED, type Category } from '../../models/category';
import { strings } from '../../shared/strings';
import { space } from '../../shared/theme';
import { CategoryChoices } from './CategoryChoices';
import { NewCategoryForm, type CreateCategory } from './NewCategoryForm';
import { categoryGlyph } from './categoryIcons';
import { Icon } from '../Icon';
import { Button } from '../controls/Button';
import { Sheet } from '../layout/Sheet';
import { Text } from '../Text';
import { Touchable } from '../controls/Touchable';

interface Props {
  categories: Category[];
  value: string;
  /** With it, the picker can also make a new category. */
  create?: CreateCategory;
  onChange(id: string): void;
}

export function CategoryPicker({ categories, value, create, onChange }: Props): ReactNode {
  const [step, setStep] = useState<'choosing' | 'creating'>();
  const creating = step === 'creating';
  const close = (): void => setStep(undefined);
  const withId = (id: string): Category | undefined => categories.find(each => each.id === id);
  const current = withId(value) ?? withId(UNCATEGORIZED);
  if (!current) return null;

  function choose(id: string): void {
    close();
    onChange(id);
  }

  return (
    <>
      <Touchable
        label={strings.categories.change(current.name)}
        onPress={() => setStep('choosing')}
        style={styles.button}
      >
        <Icon glyph={categoryGlyph(current)} size={18} color={current.color} />
        <Text variant="small" style={styles.name}>
          {current.name}
        </Text>
        <Icon glyph={ChevronDown} size={16} tone="pencil" />
      </Touchable>
      {step && (
        <Sheet
          closesAtTop
          title={creating ? strings.categories.create : strings.categories.one}
          holdsInput={creating}
          onClose={close}
        >
          {!creating && (
            <CategoryChoices categories={categories} chosenIds={[current.id]} onChoose={choose} />
          )}
          {create &&
            (creating ? (
              <NewCategoryForm categories={categories} create={create} onCreated={choose} />
            ) : (
              <Button
                kind="secondary"
                label={strings.categories.create}
                glyph={Plus}
                onPress={() => setStep('creating')}
              />
            ))}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: space.s,
    maxWidth: '100%',
  },
  name: { flexShrink: 1 },
});
