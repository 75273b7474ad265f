import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFiles } from '../../api/hooks/files';
import type { EditorStart } from '../../api/hooks/notions';
import { useToday } from '../../api/hooks/useToday';
import { Button } from '../../components/controls/Button';
import { KeyHint } from '../../components/controls/KeyHint';
import { hasCommandKey, hasKeyboard, useKeys } from '../../components/controls/keys';
import { Touchable } from '../../components/controls/Touchable';
import { Notice } from '../../components/feedback/Notice';
import { useToast } from '../../components/feedback/Toast';
import { Screen } from '../../components/layout/Screen';
import { Sheet } from '../../components/layout/Sheet';
import {
  isPlainChoice,
  KEYS,
  type Command,
  type Cursor,
  type OpenFormula,
} from '../../components/RichText/protocol';
import {
  RichTextEditor,
  type RichTextEditorHandle,
} from '../../components/RichText/RichTextEditor';
import { Text } from '../../components/Text';
import { titleProblem } from '../../models/limits';
import type { Day } from '../../shared/days';
import { strings } from '../../shared/strings';
import { space } from '../../shared/theme';
import { FormHeader } from './FormHeader';
import { FormulaBar } from './FormulaBar';
import type { TitleHandle } from './TitleInput';
import { Toolbar } from './Toolbar';
import { useNotionForm } from './useNotionForm';
import { usePictures } from './usePictures';

const NO_CURSOR: Cursor = {
  formats: [],
  inTable: false,
  hasAnswerLine: false,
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
  /** The notion can no longer be edited, and nothing had been typed. */
  onLost(): void;
}

export function NotionForm({ from, categoryId, title, start, onLost }: Props): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const toast = useToast();
  const titleInput = useRef<TitleHandle>(null);
  const editor = useRef<RichTextEditorHandle>(null);
  const [cursor, setCursor] = useState(NO_CURSOR);
  const [offering, setOffering] = useState(false);
  const [formula, setFormula] = useState<OpenFormula | null>(null);
  /** Where in its source the typing began, while a formula is open. */
  const formulaStart = useRef<number>(undefined);
  const files = useFiles();
  const pictures = usePictures(editor);
  const form = useNotionForm({
    start,
    categoryId,
    editor,
    pictures,
    inFormula: formula !== null,
    onLost,
  });
  const isNew = !start.base;

  function send(command: Command): void {
    form.report(undefined);
    setOffering(false);
    editor.current?.send(command);
  }

  function moveCursor(moved: Cursor): void {
    setCursor(moved);
    if (isPlainChoice(moved.hideChoices)) setOffering(false);
  }

  function openFormula(opened: OpenFormula | null): void {
    formulaStart.current = opened?.latex.length;
    setFormula(opened);
    setOffering(false);
  }

  function changeFormula(changed: OpenFormula): void {
    setFormula(changed);
    send({ type: 'setFormula', formula: changed });
  }

  /** It was typed before anything that has reached the field itself. */
  function typeAhead(text: string): void {
    const at = formulaStart.current;
    if (at === undefined) return form.change({ title: text + form.latest().title });
    if (formula)
      changeFormula({
        ...formula,
        latex: formula.latex.slice(0, at) + text + formula.latex.slice(at),
      });
  }

  // At once, and again after the render in which a title that a formula had folded away is back.
  const [titleVisits, setTitleVisits] = useState(0);
  useLayoutEffect(() => {
    if (titleVisits > 0) titleInput.current?.focus();
  }, [titleVisits]);

  function goToTitle(): void {
    titleInput.current?.focus();
    setTitleVisits(count => count + 1);
  }

  async function save(): Promise<void> {
    const outcome = await form.save();
    if (outcome === 'committed' && from && from !== today) toast(strings.editor.addedToToday);
    if (outcome === 'stays' && titleProblem(form.latest().title)) goToTitle();
  }

  function saveAndAddAnother(): void {
    if (!isNew) {
      // No next title follows, for which the page would hold back what is typed.
      send({ type: 'focus' });
      return void save();
    }
    const allAdded = pictures.allAdded();
    if (allAdded) {
      send({ type: 'focus' });
      return void allAdded.then(areIn => areIn && saveAndAddAnother());
    }
    if (form.saveAndStartAnother()) {
      // Not through a render, as the next key may come before one.
      titleInput.current?.clear();
      openFormula(null);
    }
    goToTitle();
  }

  useKeys({ [KEYS.save]: save, [KEYS.saveAndAddAnother]: saveAndAddAnother });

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
          {form.added > 0 && !form.unsaved && (
            <Notice kind="info" message={strings.editor.added(form.added)} />
          )}
          <Notice message={form.draftProblem} />
          <Notice message={form.problem} />
        </FormHeader>
        <RichTextEditor
          ref={editor}
          html={form.content.bodyHtml}
          files={files}
          onAdding={pictures.track}
          onContent={bodyHtml => form.change({ bodyHtml })}
          onCursor={moveCursor}
          onFormula={openFormula}
          onNotice={form.report}
          onAskWhatToHide={() => setOffering(true)}
          onSave={another => (another ? saveAndAddAnother() : save())}
          onTypedAhead={typeAhead}
        />
        {formula ? (
          <FormulaBar formula={formula} onChange={changeFormula} send={send} />
        ) : (
          <Toolbar
            cursor={cursor}
            offering={offering}
            isAddingPicture={pictures.isAdding}
            send={send}
            onChoosePicture={source => pictures.choose(source, form.report)}
          />
        )}
        <View style={hasKeyboard() && styles.keys}>
          <KeyHint>{strings.editor.keys(hasCommandKey() ? '⌘' : 'Ctrl', isNew)}</KeyHint>
        </View>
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
  keys: { paddingVertical: space.xs },
  another: { justifyContent: 'center', paddingHorizontal: space.xs },
  anotherText: { fontWeight: '600' },
});
