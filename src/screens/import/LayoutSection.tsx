import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useReadListMutation } from '../../api/hooks/import';
import { Switch } from '../../components/controls/Switch';
import { Notice } from '../../components/feedback/Notice';
import { Section } from '../../components/layout/Section';
import { defaultLayout, withColumn, type Layout } from '../../models/import/plan';
import { excerptOf } from '../../models/import/rows';
import { strings } from '../../shared/strings';
import { Choice } from './Choice';
import { useLineStyles } from './lineStyles';
import type { Choices } from './useReview';

const words = strings.importing;
const SAMPLE_ROWS = 4;

interface Props {
  choices: Choices;
  onChange(choices: Choices): void;
}

export function LayoutSection({ choices, onChange }: Props): ReactNode {
  const styles = useLineStyles();
  const [readList, { error }] = useReadListMutation();
  const { source, layout } = choices;
  const { rows, columns, names, separator, separators, directives } = source.list;
  const header = rows[0]?.cells ?? [];
  const samples = rows.slice(Number(layout.hasHeader), SAMPLE_ROWS);

  const lay = (changed: Layout): void => onChange({ ...choices, layout: changed });
  const naming = {
    nameOf: (column: number | null) =>
      column === null
        ? words.noColumn
        : excerptOf([(layout.hasHeader ? header : names)[column]]) || words.column(column + 1),
    hintOf: (column: number | null) => excerptOf(samples.map(({ cells }) => cells[column ?? -1])),
  };

  async function split(by: string): Promise<void> {
    const { data } = await readList({ name: source.name, rows: source.text, separator: by });
    if (data) onChange({ ...choices, source: data, layout: defaultLayout(data.list) });
  }

  return (
    <Section title={words.columns}>
      <View>
        <Choice<number>
          {...naming}
          label={words.titleColumn}
          options={columns}
          value={layout.titleColumn}
          onChange={column => lay(withColumn(layout, 'titleColumn', column))}
        />
        <Choice
          {...naming}
          label={words.bodyColumn}
          options={[...columns, null]}
          value={layout.bodyColumn}
          onChange={column => lay(withColumn(layout, 'bodyColumn', column))}
        />
        {!directives.isAnki && (
          <Switch
            label={words.header}
            hint={excerptOf(header)}
            value={layout.hasHeader}
            onChange={hasHeader => lay({ ...layout, hasHeader })}
            style={styles.line}
          />
        )}
        {separators.length > 1 && (
          <Choice
            label={words.separator}
            options={separators}
            value={separator}
            nameOf={words.separatorName}
            onChange={split}
          />
        )}
      </View>
      <Notice message={error?.message} />
    </Section>
  );
}
