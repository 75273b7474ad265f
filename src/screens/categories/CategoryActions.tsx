import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useDeleteCategoryMutation } from '../../api/hooks/categories';
import { Button } from '../../components/controls/Button';
import { Row } from '../../components/controls/Row';
import { Notice } from '../../components/feedback/Notice';
import { Sheet } from '../../components/layout/Sheet';
import type { CountedCategory } from '../../models/category';
import { strings } from '../../shared/strings';

interface Props {
  category: CountedCategory;
  order: string[];
  onMove(place: number): void;
  onClose(): void;
}

/** Moving without a drag, for screen readers and keyboards, and deleting. */
export function CategoryActions({ category, order, onMove, onClose }: Props): ReactNode {
  const { id, name, notionCount } = category;
  const [deleting, setDeleting] = useState(false);
  const [remove, { error, isLoading }] = useDeleteCategoryMutation();
  const place = order.indexOf(id);

  async function deleteWith(notions: 'move' | 'delete'): Promise<void> {
    if (!(await remove({ id, notions })).error) onClose();
  }

  if (!deleting) {
    // Delete is the lowest row, so what comes up under the finger is the next sheet's Cancel.
    return (
      <Sheet closesAtTop title={name} onClose={onClose}>
        <View>
          {place > 1 && (
            <Row
              label={strings.categories.moveToTop}
              glyph={ArrowUpToLine}
              onPress={() => onMove(0)}
            />
          )}
          <Row
            label={strings.categories.moveUp}
            glyph={ArrowUp}
            disabled={place === 0}
            onPress={() => onMove(place - 1)}
          />
          <Row
            label={strings.categories.moveDown}
            glyph={ArrowDown}
            disabled={place === order.length - 1}
            onPress={() => onMove(place + 1)}
          />
          <Row danger label={strings.delete} glyph={Trash} onPress={() => setDeleting(true)} />
        </View>
      </Sheet>
    );
  }

  const holdsNotions = notionCount > 0;
  return (
    <Sheet
      title={strings.categories.deleteTitle(name)}
      message={strings.categories.deleteMessage(notionCount)}
      onClose={onClose}
    >
      <Notice message={error?.message} />
      {holdsNotions && (
        <Button
          kind="danger"
          label={strings.categories.deleteNotions}
          disabled={isLoading}
          onPress={() => deleteWith('delete')}
        />
      )}
      <Button
        label={holdsNotions ? strings.categories.moveNotions : strings.categories.deleteEmpty}
        disabled={isLoading}
        onPress={() => deleteWith('move')}
      />
    </Sheet>
  );
}
