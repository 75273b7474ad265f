import { useIsFocused } from '@react-navigation/native';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Layers from 'lucide-react-native/icons/layers';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useSaveCategoryMutation } from '../../../api/hooks/categories';
import { useCategoriesQuery } from '../../../api/hooks/journal';
import { useActOnNotionsMutation, type NotionsAction } from '../../../api/hooks/selection';
import { useQuizStart } from '../../../api/hooks/useQuizStart';
import { CategorySheet } from '../../../components/category/CategorySheet';
import { Button } from '../../../components/controls/Button';
import { useKeys } from '../../../components/controls/keys';
import { Notice } from '../../../components/feedback/Notice';
import { ProgressSheet } from '../../../components/feedback/ProgressSheet';
import { useToast } from '../../../components/feedback/Toast';
import { Sheet } from '../../../components/layout/Sheet';
import { strings } from '../../../shared/strings';
import type { TabProps } from '../../routes';
import { SelectionBar, type BarAction } from './SelectionBar';
import type { Selection } from './useSelection';

const words = strings.selecting;

/** For fewer, a sheet with progress would only flash. */
const MANY = 500;
/** Drawing the bar at every step would slow the work. */
const PROGRESS_STEPS = 10;

interface Props extends TabProps {
  selection: Selection;
  ids: ReadonlySet<string>;
}

/** A change ends the selection. A quiz or a failure keeps it. */
export function SelectionActions({ selection, ids, navigation }: Props): ReactNode {
  const toast = useToast();
  const { data: categories = [] } = useCategoriesQuery();
  const [createCategory] = useSaveCategoryMutation();
  const [actOn, { error, isLoading, originalArgs: running }] = useActOnNotionsMutation();
  const quiz = useQuizStart(id => navigation.navigate('Quiz', { id }));
  const [asking, setAsking] = useState<'move' | 'delete'>();
  const [fraction, setFraction] = useState(0);
  const close = (): void => setAsking(undefined);
  useKeys(useIsFocused() ? { escape: selection.end } : {});

  async function act(action: NotionsAction): Promise<void> {
    close();
    setFraction(0);
    const { data: changed } = await actOn({
      action,
      ids: [...ids],
      onProgress: done => setFraction(Math.floor(done * PROGRESS_STEPS) / PROGRESS_STEPS),
    });
    if (changed === undefined) return;
    toast(words.done[action.type](changed));
    selection.end();
  }

  const actions: BarAction[] = [
    { label: words.move, glyph: FolderInput, onPress: () => setAsking('move') },
    { label: words.stop, glyph: CirclePause, onPress: () => act({ type: 'stop' }) },
    { label: words.resume, glyph: CirclePlay, onPress: () => act({ type: 'resume' }) },
    { label: words.quiz, glyph: Layers, onPress: () => quiz.start({ notionIds: [...ids] }) },
    { label: strings.delete, glyph: Trash, danger: true, onPress: () => setAsking('delete') },
  ];

  return (
    <>
      <SelectionBar
        selection={selection}
        actions={actions}
        disabled={ids.size === 0 || selection.isFinding || isLoading}
      >
        <Notice message={error?.message ?? selection.problem ?? quiz.problem} />
      </SelectionBar>
      {asking === 'move' && (
        <CategorySheet
          title={words.moveTitle(ids.size)}
          categories={categories}
          create={createCategory}
          onChoose={to => act({ type: 'move', to })}
          onClose={close}
        />
      )}
      {asking === 'delete' && (
        <Sheet
          title={words.deleteTitle(ids.size)}
          message={strings.notions.deleteMessage}
          onClose={close}
        >
          <Button
            kind="danger"
            label={words.deleteNotions(ids.size)}
            onPress={() => act({ type: 'delete' })}
          />
        </Sheet>
      )}
      {isLoading && running && running.ids.length > MANY && (
        <ProgressSheet label={words.doing[running.action.type]} fraction={fraction} />
      )}
    </>
  );
}
