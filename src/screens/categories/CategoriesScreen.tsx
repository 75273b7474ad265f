import Tags from 'lucide-react-native/icons/tags';
import { useState, type ReactNode } from 'react';
import { useReorderCategoriesMutation } from '../../api/hooks/categories';
import { useCategoriesQuery } from '../../api/hooks/journal';
import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Loaded } from '../../components/feedback/Loaded';
import { Notice } from '../../components/feedback/Notice';
import { useToast } from '../../components/feedback/Toast';
import { Screen } from '../../components/layout/Screen';
import { UNCATEGORIZED, type CountedCategory } from '../../models/category';
import { strings } from '../../shared/strings';
import { OnceArrived } from '../OnceArrived';
import type { StackProps } from '../routes';
import { CategoryActions } from './CategoryActions';
import { CategoryForm } from './CategoryForm';
import { CategoryList } from './CategoryList';

type OpenSheet = { kind: 'form'; category?: CountedCategory } | { kind: 'actions'; id: string };

export function CategoriesScreen({ navigation }: StackProps<'Categories'>): ReactNode {
  const query = useCategoriesQuery();
  const [reorder, { error }] = useReorderCategoriesMutation();
  const toast = useToast();
  const [sheet, setSheet] = useState<OpenSheet>();
  const close = (): void => setSheet(undefined);
  const all = query.data ?? [];
  const ids = all.map(({ id }) => id).filter(id => id !== UNCATEGORIZED);
  // As it is now: a sync may add to the notions that a delete would take.
  const actedOn = sheet?.kind === 'actions' && all.find(({ id }) => id === sheet.id);

  async function move({ id, name }: CountedCategory, place: number): Promise<void> {
    close();
    const order = ids.filter(other => other !== id);
    order.splice(place, 0, id);
    if (!(await reorder(order)).error) toast(strings.categories.moved(name, place + 1));
  }

  return (
    <Screen
      title={strings.categories.title}
      back={{ onPress: navigation.goBack }}
      footer={
        <>
          <Notice message={error?.message} />
          <Button label={strings.categories.create} onPress={() => setSheet({ kind: 'form' })} />
        </>
      }
    >
      <Loaded query={query}>
        {categories => (
          <CategoryList
            // After a failed reorder, the rows must go back to the stored order.
            key={String(Boolean(error))}
            categories={categories}
            onReorder={reorder}
            onEdit={category => setSheet({ kind: 'form', category })}
            onActions={category => setSheet({ kind: 'actions', id: category.id })}
          >
            {ids.length === 0 && (
              <OnceArrived>
                <EmptyState
                  glyph={Tags}
                  title={strings.categories.empty}
                  hint={strings.categories.emptyHint}
                />
              </OnceArrived>
            )}
          </CategoryList>
        )}
      </Loaded>
      {sheet?.kind === 'form' && (
        <CategoryForm category={sheet.category} all={all} onClose={close} />
      )}
      {actedOn && (
        <CategoryActions
          category={actedOn}
          order={ids}
          onMove={place => move(actedOn, place)}
          onClose={close}
        />
      )}
    </Screen>
  );
}
