import { useNavigation } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { EditorStart } from '../../api/hooks/notions';
import { useToday } from '../../api/hooks/useToday';
import { Button } from '../../components/controls/Button';
import { Touchable } from '../../components/controls/Touchable';
import { Notice } from '../../components/feedback/Notice';
import { useToast } from '../../components/feedback/Toast';
import { Screen } from '../../components/layout/Screen';
import { Sheet } from '../../components/layout/Sheet';
import type { Command, Cursor, OpenFormula } from '../../components/RichText/protocol';
import {
  RichTextEditor,
  type RichTextEditorHandle,
} from '../../components/RichText/RichTextEditor';
import { Text } from '../../components/Text';
import type { Day } from '../../shared/days';
import { strings } from '../../shared/strings';
import { space } from '../../shared/theme';
import { FormHeader } from './FormHeader';
import { FormulaBar } from './FormulaBar';
import type { TitleHandle } from './TitleInput';
import { Toolbar } from './Toolbar';
import { useNotionForm } from './useNotionForm';

const NO_CURSOR: Cursor = {
  formats: [],
  inTable: false,
  hideChoices: [],
  canUndo: false,
  canRedo: false,
};

interface Props {
  from: Day | undefined;
  /** The category that a new notion starts in. */
  categoryId: string | undefined;
  title: string;
  start: EditorStart;
}

export function NotionForm({ from, categoryId, title, start }: Props): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const toast = useToast();
  const form = useNotionForm(start, categoryId);
  const titleInput = useRef<TitleHandle>(null);
  const editor = useRef<RichTextEditorHandle>(null);
  const [cursor, setCursor] = useState(NO_CURSOR);
  const [formula, setFormula] = useState<OpenFormula | null>(null);
  const [added, setAdded] = useState(0);
  const isNew = !start.base;

  function send(command: Command): void {
    form.report(undefined);
    editor.current?.send(command);
  }

  const freshBody = async (): Promise<string | null> => editor.current?.snapshot() ?? null;

  /** "Save and add another" has left a form in which nothing is written yet. */
  const awaitsNext = added > 0 && !form.unsaved;

  async function save(): Promise<void> {
    if (awaitsNext && (await freshBody()) === '') return form.leaving.leave();
    const saved = await form.save(freshBody);
    if (saved && from && from !== today) toast(strings.editor.addedToToday);
  }

  async function saveAndAddAnother(): Promise<void> {
    // At once, so that the keyboard has no time to close.
    titleInput.current?.focus();
    if (awaitsNext || !(await form.saveAndStartAnother(freshBody))) return;
    editor.current?.clear();
    setFormula(null);
    setAdded(count => count + 1);
    titleInput.current?.focus();
  }

  return (
    <Screen
      title={title}
      back={{ onPress: navigation.goBack }}
      actions={
        <>
          {isNew && (
            <Touchable
              label={strings.editor.saveAndAddAnother}
              onPress={saveAndAddAnother}
              style={styles.another}
            >
              <Text variant="caption" tone="accent" centered style={styles.anotherText}>
                {strings.editor.saveAndAddAnotherInTwoLines}
              </Text>
            </Touchable>
          )}
          <Button label={strings.save} onPress={save} />
        </>
      }
    >
      <View style={[styles.form, form.busy && styles.frozen]}>
        <FormHeader
          content={form.content}
          titleRef={titleInput}
          titleError={form.titleError}
          autoFocus={isNew}
          folded={formula !== null}
          onChange={form.change}
          onNext={() => send({ type: 'focus' })}
        >
          {form.content === start.draft && (
            <Notice kind="info" message={strings.editor.draftRestored} />
          )}
          {awaitsNext && <Notice kind="info" message={strings.editor.added(added)} />}
          <Notice message={form.draftProblem} />
          <Notice message={form.problem} />
        </FormHeader>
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

const styles = StyleSheet.create({
  form: { flex: 1 },
  frozen: { pointerEvents: 'none' },
  another: { justifyContent: 'center', paddingHorizontal: space.xs },
  anotherText: { fontWeight: '600' },
});
