import { useNavigation } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCategoriesQuery } from '../../api/endpoints/journal';
import type { EditorStart } from '../../api/endpoints/notions';
import { useToday } from '../../api/useToday';
import { BodyHeader } from '../../components/layout/BodyHeader';
import { Button } from '../../components/controls/Button';
import { CategoryPicker } from '../../components/category/CategoryPicker';
import { Notice } from '../../components/feedback/Notice';
import type { Command, Cursor, Formula } from '../../components/RichText/protocol';
import {
  RichTextEditor,
  type RichTextEditorHandle,
} from '../../components/RichText/RichTextEditor';
import { Screen } from '../../components/layout/Screen';
import { Sheet } from '../../components/layout/Sheet';
import { useToast } from '../../components/feedback/Toast';
import type { Day } from '../../shared/days';
import { strings } from '../../shared/strings';
import { FormulaBar } from './FormulaBar';
import { TitleInput } from './TitleInput';
import { Toolbar } from './Toolbar';
import { useNotionForm } from './useNotionForm';

interface Props {
  id: string | undefined;
  from: Day | undefined;
  title: string;
  start: EditorStart;
}

export function NotionForm({ id, from, title, start }: Props): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const toast = useToast();
  const { data: categories = [] } = useCategoriesQuery();
  const form = useNotionForm(id, start);
  const editor = useRef<RichTextEditorHandle>(null);
  const [cursor, setCursor] = useState<Cursor>({
    formats: [],
    inTable: false,
    hideChoices: [],
    canUndo: false,
    canRedo: false,
  });
  const [formula, setFormula] = useState<Formula | null>(null);

  function send(command: Command): void {
    form.report(undefined);
    editor.current?.send(command);
  }

  async function save(): Promise<void> {
    const saved = await form.save(async () => editor.current?.snapshot() ?? null);
    if (saved && from && from !== today) toast(strings.editor.addedToToday);
  }

  return (
    <Screen
      title={title}
      back={{ onPress: navigation.goBack }}
      actions={<Button label={strings.save} onPress={save} />}
    >
      <View style={[styles.form, form.busy && styles.frozen]}>
        <BodyHeader>
          <TitleInput
            value={form.content.title}
            autoFocus={id === undefined}
            onChange={text => form.change({ title: text })}
            onNext={() => send({ type: 'focus' })}
          />
          <Notice message={form.titleError} />
          <CategoryPicker
            categories={categories}
            value={form.content.categoryId}
            onChange={categoryId => form.change({ categoryId })}
          />
          {form.content === start.draft && (
            <Notice kind="info" message={strings.editor.draftRestored} />
          )}
          <Notice message={form.problem} />
        </BodyHeader>
        <RichTextEditor
          ref={editor}
          html={form.content.bodyHtml}
          onContent={bodyHtml => form.change({ bodyHtml })}
          onCursor={setCursor}
          onFormula={setFormula}
          onNotice={form.report}
        />
        {formula ? (
          <FormulaBar formula={formula} onChange={setFormula} send={send} />
        ) : (
          <Toolbar cursor={cursor} send={send} />
        )}
      </View>
      {form.leaving.asking && (
        <Sheet
          title={strings.editor.discardTitle}
          message={strings.editor.discardMessage}
          closeLabel={strings.editor.keepEditing}
          onClose={form.leaving.stay}
        >
          <Button kind="danger" label={strings.editor.discard} onPress={form.discard} />
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ form: { flex: 1 }, frozen: { pointerEvents: 'none' } });
