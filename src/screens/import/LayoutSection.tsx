import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Switch } from '../../components/controls/Switch';
import { Notice } from '../../components/feedback/Notice';
import { Section } from '../../components/layout/Section';
import { looseRowsIn, mayBeHtml, withTitleColumn } from '../../models/import/layout';
import { noteTypesIn } from '../../models/import/noteTypes';
import { excerptOf } from '../../models/import/rows';
import { strings } from '../../shared/strings';
import { Choice, SeveralChoice } from './Choice';
import { useLineStyles } from './lineStyles';
import { SeparatorChoice } from './SeparatorChoice';
import type { Previewing, Table } from './usePreview';

const words = strings.importing;
const SAMPLE_ROWS = 4;

interface Props {
  table: Table;
  previewing: Previewing;
}

export function LayoutSection({ table: { list, layout }, previewing }: Props): ReactNode {
  const styles = useLineStyles();
  const { lay, split, problem } = previewing;
  const { rows, columns, names, directives } = list;
  const header = rows[0]?.cells ?? [];
  const samples = rows.slice(Number(layout.hasHeader), SAMPLE_ROWS);
  const [noteTypes, loose] = useMemo(
    () => [noteTypesIn(list), looseRowsIn(list).length] as const,
    [list],
  );

  const naming = {
    nameOf: (column: number) =>
      excerptOf([(layout.hasHeader ? header : names)[column]]) || words.column(column + 1),
    hintOf: (column: number) => excerptOf(samples.map(({ cells }) => cells[column])),
  };
  const switchFor = (
    flag: 'hasHeader' | 'joinsLooseRows' | 'isHtml',
    label: string,
    hint: string,
  ): ReactNode => (
    <Switch
      label={label}
      hint={hint}
      value={layout[flag]}
      onChange={value => lay({ ...layout, [flag]: value })}
      style={styles.line}
    />
  );

  return (
    <Section title={words.columns}>
      <View>
        <Choice
          {...naming}
          label={words.titleColumn}
          options={columns}
          value={layout.titleColumn}
          onChange={column => lay(withTitleColumn(layout, column))}
        />
        {columns.length > 1 && (
          <SeveralChoice
            {...naming}
            label={words.bodyColumn}
            options={columns.filter(column => column !== layout.titleColumn)}
            values={layout.bodyColumns}
            onChange={bodyColumns => lay({ ...layout, bodyColumns })}
          />
        )}
        {noteTypes.length > 0 && (
          <SeveralChoice
            label={words.reversedTypes}
            options={noteTypes}
            values={layout.reversedTypes}
            nameOf={String}
            onChange={reversedTypes => lay({ ...layout, reversedTypes })}
          />
        )}
        {!directives.isAnki && switchFor('hasHeader', words.header, excerptOf(header))}
        {loose > 0 && switchFor('joinsLooseRows', words.joinsRows, words.aboutJoining(loose))}
        {mayBeHtml(list, layout) && switchFor('isHtml', words.html, words.aboutHtml)}
        {(!directives.separator || list.likely.length > 1) && (
          <SeparatorChoice list={list} onChange={split} />
        )}
      </View>
      <Notice message={problem} />
    </Section>
  );
}
