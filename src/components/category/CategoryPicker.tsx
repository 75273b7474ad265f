import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { UNCATEGORIZED, type Category } from '../../models/category';
import { strings } from '../../shared/strings';
import { space } from '../../shared/theme';
import { CategorySheet } from './CategorySheet';
import type { CreateCategory } from './NewCategoryForm';
import { categoryGlyph } from './categoryIcons';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../controls/Touchable';

interface Props {
  categories: Category[];
  value: string;
  create: CreateCategory;
  onChange(id: string): void;
}

export function CategoryPicker({ categories, value, create, onChange }: Props): ReactNode {
  const [isOpen, setOpen] = useState(false);
  const close = (): void => setOpen(false);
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
        onPress={() => setOpen(true)}
        style={styles.button}
      >
        <Icon glyph={categoryGlyph(current)} size={18} color={current.color} />
        <Text variant="small" style={styles.name}>
          {current.name}
        </Text>
        <Icon glyph={ChevronDown} size={16} tone="pencil" />
      </Touchable>
      {isOpen && (
        <CategorySheet
          title={strings.categories.one}
          categories={categories}
          chosenId={current.id}
          create={create}
          onChoose={choose}
          onClose={close}
        />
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
