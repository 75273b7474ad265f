import { useId, type ReactNode } from 'react';
import { useEditorStartQuery } from '../../api/endpoints/notions';
import { Loaded } from '../../components/feedback/Loaded';
import { Missing } from '../../components/feedback/Missing';
import { Screen } from '../../components/layout/Screen';
import { strings } from '../../shared/strings';
import type { StackProps } from '../routes';
import { NotionForm } from './NotionForm';

/** Loads the notion and its draft, once, and hands them to the form. */
export function EditorScreen({
  navigation,
  route,
}: StackProps<'NewNotion'> | StackProps<'EditNotion'>): ReactNode {
  const id = route.name === 'EditNotion' ? route.params.id : undefined;
  const from = route.name === 'NewNotion' ? route.params?.from : undefined;
  const title = id === undefined ? strings.editor.newTitle : strings.editor.editTitle;
  const query = useEditorStartQuery({ id, visit: useId() });
  const start = query.currentData;

  if (start && (id === undefined || start.saved)) {
    return <NotionForm key={id} id={id} from={from} title={title} start={start} />;
  }
  return (
    <Screen title={title} back={{ onPress: navigation.goBack }}>
      <Loaded query={query}>{() => <Missing title={strings.notions.missing} />}</Loaded>
    </Screen>
  );
}
