import { useRef, useState, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { Field } from '../../components/controls/Field';
import { useKeys } from '../../components/controls/keys';
import { AS_TYPED } from '../../components/controls/typing';
import { KEYS, type Command, type OpenFormula } from '../../components/RichText/protocol';
import { Segmented } from '../../components/controls/Segmented';
import { Touchable } from '../../components/controls/Touchable';
import { Text } from '../../components/Text';
import { themedStyles } from '../../components/theme';
import { MAX_FORMULA_LENGTH } from '../../models/limits';
import { strings } from '../../shared/strings';
import { serif } from '../../shared/fonts';
import { space } from '../../shared/theme';
import { HideButton } from './HideButton';
import { SIGNS, withSign, type Selection, type Sign } from './signs';
import { Strip } from './Strip';

interface Props {
  formula: OpenFormula;
  onChange(formula: OpenFormula): void;
  send(command: Command): void;
}

const cursorAt = (offset: number): Selection => ({ start: offset, end: offset });

/** Edits a formula's source, while the page above draws the formula in its place. */
export function FormulaBar({ formula, onChange, send }: Props): ReactNode {
  const styles = useStyles();
  const tooLong = formula.latex.length > MAX_FORMULA_LENGTH;
  const selection = useRef(cursorAt(formula.latex.length));
  // The field owns its cursor, but for the moment in which it is put somewhere.
  const [placed, setPlaced] = useState<Selection | undefined>(cursorAt(formula.latex.length));

  const update = (changes: Partial<OpenFormula>): void => onChange({ ...formula, ...changes });
  const toggleHidden = (): void => update({ hidden: !formula.hidden });

  function finish(): void {
    if (tooLong) return;
    // Text that was selected becomes the formula, even if it was not edited.
    update({});
    send({ type: 'closeFormula', keep: true });
  }

  useKeys({ [KEYS.hide]: toggleHidden, [KEYS.math]: finish });

  function insert(sign: Sign): void {
    const { latex, cursor } = withSign(formula.latex, selection.current, sign);
    setPlaced((selection.current = cursorAt(cursor)));
    update({ latex });
  }

  return (
    <View role="group" aria-label={strings.editor.math}>
      <Strip
        label={strings.editor.signsLabel}
        end={<HideButton hidden={formula.hidden} onPress={toggleHidden} />}
      >
        {SIGNS.map(sign => (
          <Touchable
            key={sign.name}
            label={`${strings.editor.signs[sign.name]}, ${sign.face}`}
            onPress={() => insert(sign)}
            style={styles.sign}
          >
            <Text style={styles.face}>{sign.face}</Text>
          </Touchable>
        ))}
      </Strip>
      <View style={styles.bar}>
        <Field
          label={strings.editor.latex}
          placeholder={strings.editor.latexExample}
          value={formula.latex}
          onChangeText={latex => {
            setPlaced(undefined);
            update({ latex });
          }}
          selection={placed}
          onSelectionChange={({ nativeEvent }) => {
            selection.current = nativeEvent.selection;
            setPlaced(undefined);
          }}
          error={tooLong ? strings.editor.formulaTooLong(MAX_FORMULA_LENGTH) : undefined}
          multiline
          autoFocus
          {...AS_TYPED}
          spellCheck={false}
          // On iOS this keyboard types a plain ' where the others curl it.
          keyboardType={Platform.OS === 'ios' ? 'ascii-capable' : 'default'}
          style={styles.source}
        />
        <View style={styles.controls}>
          <Segmented
            label={strings.editor.mathLayout}
            options={[false, true]}
            value={formula.block}
            nameOf={block => (block ? strings.editor.block : strings.editor.inline)}
            onChange={block => update({ block })}
          />
          <View style={styles.buttons}>
            <Button
              kind="quiet"
              label={strings.cancel}
              onPress={() => send({ type: 'closeFormula', keep: false })}
            />
            <Button label={strings.done} disabled={tooLong} onPress={finish} />
          </View>
        </View>
      </View>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  bar: {
    gap: space.s,
    paddingHorizontal: space.l,
    paddingBottom: space.s,
    backgroundColor: colors.surface,
  },
  sign: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: space.s },
  face: { fontFamily: serif },
  source: { maxHeight: 110, fontFamily: Platform.OS === 'ios' ? 'Menlo' : 'monospace' },
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: space.s,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
}));
