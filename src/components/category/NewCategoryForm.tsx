import { useState, type ReactNode } from 'react';
import {
  categoryNameProblem,
  newLook,
  type Category,
  type CategoryLook,
} from '../../models/category';
import { strings } from '../../shared/strings';
import { Button } from '../controls/Button';
import { Field } from '../controls/Field';

/** Stores a category. A screen's mutation fits it as it is. */
export type CreateCategory = (category: {
  look: CategoryLook;
}) => Promise<{ data?: string; error?: { message?: string } }>;

interface Props {
  categories: Category[];
  create: CreateCategory;
  onCreated(id: string): void;
}

/** Asks only for a name. The colour and the icon can be changed later, in Categories. */
export function NewCategoryForm({ categories, create, onCreated }: Props): ReactNode {
  const [name, setName] = useState('');
  const [problem, setProblem] = useState<string>();
  const [busy, setBusy] = useState(false);

  async function submit(): Promise<void> {
    const nameProblem = categoryNameProblem(name, categories);
    setProblem(nameProblem);
    if (nameProblem || busy) return;
    setBusy(true);
    const { data: id, error } = await create({ look: { ...newLook(categories), name } });
    setBusy(false);
    if (id) onCreated(id);
    else setProblem(error?.message);
  }

  return (
    <>
      <Field
        label={strings.categories.name}
        value={name}
        onChangeText={setName}
        onSubmitEditing={submit}
        error={problem}
        autoFocus
      />
      <Button label={strings.editor.createCategory} disabled={busy} onPress={submit} />
    </>
  );
}
