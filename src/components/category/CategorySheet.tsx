import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import type { Category } from '../../models/category';
import { strings } from '../../shared/strings';
import { Button } from '../controls/Button';
import { Sheet } from '../layout/Sheet';
import { CategoryChoices } from './CategoryChoices';
import { NewCategoryForm, type CreateCategory } from './NewCategoryForm';

interface Props {
  title: string;
  categories: Category[];
  chosenId?: string;
  create: CreateCategory;
  onChoose(id: string): void;
  onClose(): void;
}

/** Asks for one category, which may be a new one. */
export function CategorySheet({
  title,
  categories,
  chosenId,
  create,
  onChoose,
  onClose,
}: Props): ReactNode {
  const [isCreating, setCreating] = useState(false);
  return (
    <Sheet
      closesAtTop
      title={isCreating ? strings.categories.create : title}
      holdsInput={isCreating}
      onClose={onClose}
    >
      {isCreating ? (
        <NewCategoryForm categories={categories} create={create} onCreated={onChoose} />
      ) : (
        <>
          <CategoryChoices
            categories={categories}
            chosenIds={chosenId ? [chosenId] : []}
            onChoose={onChoose}
          />
          <Button
            kind="secondary"
            label={strings.categories.create}
            glyph={Plus}
            onPress={() => setCreating(true)}
          />
        </>
      )}
    </Sheet>
  );
}
