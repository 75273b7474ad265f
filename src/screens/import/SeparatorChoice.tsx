import { useState, type ReactNode } from 'react';
import { Button } from '../../components/controls/Button';
import { Field } from '../../components/controls/Field';
import { AS_TYPED } from '../../components/controls/typing';
import { Text } from '../../components/Text';
import type { List } from '../../models/import/list';
import { LINE_BREAK, TAB, type Separators } from '../../models/import/rows';
import { strings } from '../../shared/strings';
import { Choice } from './Choice';

const words = strings.importing;

// A field cannot hold a tab or a line break, so they are spelled as Quizlet spells them.
const spelled = (signs: string): string =>
  signs.replaceAll(TAB, '\\t').replaceAll(LINE_BREAK, '\\n');
const meant = (typed: string): string => typed.replaceAll('\\t', TAB).replaceAll('\\n', LINE_BREAK);

const nameOf = (separator: string): string => spelled(words.separatorName(separator));

const SEPARATOR = { ...AS_TYPED, maxLength: 20 };

interface Props {
  list: List;
  onChange(separators: Separators): void;
}

function OwnSeparators({ list: { separators }, onChange }: Props): ReactNode {
  const [cells, setCells] = useState(spelled(separators.cells));
  const [rows, setRows] = useState(spelled(separators.rows));
  const use = (): void => onChange({ cells: meant(cells), rows: meant(rows) || LINE_BREAK });
  return (
    <>
      <Text variant="small">{words.ownSeparators}</Text>
      <Field {...SEPARATOR} label={words.betweenCells} value={cells} onChangeText={setCells} />
      <Field {...SEPARATOR} label={words.betweenRows} value={rows} onChangeText={setRows} />
      <Button kind="secondary" label={words.useSeparators} onPress={use} />
    </>
  );
}

/** One of the likely separators of cells, with a row on each line, or any two that the learner types. */
export function SeparatorChoice({ list, onChange }: Props): ReactNode {
  const { cells, rows } = list.separators;
  const isByLines = rows === LINE_BREAK;
  return (
    <Choice
      label={words.separator}
      options={list.likely}
      value={isByLines ? cells : cells + rows}
      nameOf={nameOf}
      summary={isByLines ? nameOf(cells) : words.withRowSeparator(nameOf(cells), spelled(rows))}
      onChange={separator => onChange({ cells: separator, rows: LINE_BREAK })}
      more={close => (
        <OwnSeparators
          list={list}
          onChange={separators => {
            close();
            onChange(separators);
          }}
        />
      )}
    />
  );
}
