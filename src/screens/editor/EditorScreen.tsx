import { useId, useState, type ReactNode } from 'react';
import { useCategoriesQuery } from '../../api/hooks/journal';
import { useEditorStartQuery } from '../../api/hooks/notions';
import { Loaded } from '../../components/feedback/Loaded';
import { Missing } from '../../components/feedback/Missing';
import { Screen } from '../../components/layout/Screen';
import { hasLaterFormat } from '../../models/body/format';
import { strings } from '../../shared/strings';
import type { StackProps } from '../routes';
import { NewerNotion } from './NewerNotion';
import { NotionForm } from './NotionForm';

/** Loads the notion and its draft, and hands them to the form. */
export function EditorScreen({
  navigation,
  route,
}: StackProps<'NewNotion'> | StackProps<'EditNotion'>): ReactNode {
  const id = route.name === 'EditNotion' ? route.params.id : undefined;
  const { from, categoryId } = (route.name === 'NewNotion' && route.params) || {};
  const title = id === undefined ? strings.editor.newTitle : strings.editor.editTitle;
  const [losses, setLosses] = useState(0);
  const query = useEditorStartQuery({ id, visit: `${useId()} ${losses}` });
  const start = query.currentData;
  const categories = useCategoriesQuery();
  const awaitsCategories = categoryId !== undefined && categories.isLoading;
  const newer = start?.base && hasLaterFormat(start.base) ? start.base : undefined;

  if (start && (id === undefined || start.saved) && !newer) {
    // A link may name a category that is gone.
    const preset = categories.data?.find(category => category.id === categoryId);
    return (
      !awaitsCategories && (
        <NotionForm
          key={id}
          from={from}
          categoryId={preset?.id}
          title={title}
          start={start}
          onLost={() => setLosses(losses + 1)}
        />
      )
    );
  }
  return (
    <Screen title={title} back={{ onPress: navigation.goBack }}>
      <Loaded query={query}>
        {() =>
          newer ? <NewerNotion notion={newer} /> : <Missing title={strings.notions.missing} />
        }
      </Loaded>
    </Screen>
  );
}
