import FileUp from 'lucide-react-native/icons/file-up';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/controls/Button';
import { Input } from '../../components/controls/Field';
import { Notice } from '../../components/feedback/Notice';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { strings } from '../../shared/strings';
import { LastImport } from './LastImport';
import type { Previewing } from './usePreview';

const words = strings.importing;

interface Props {
  rows: string;
  onType(rows: string): void;
  previewing: Previewing;
  onBack(): void;
}

export function SourceStep({ rows, onType, previewing, onBack }: Props): ReactNode {
  const { openFiles, openRows, isRunning, problem } = previewing;
  const [wasPasted, setPasted] = useState(false);

  function read(isPasted: boolean): void {
    setPasted(isPasted);
    if (isPasted) openRows(rows);
    else openFiles();
  }

  return (
    <Screen
      scrolls
      title={words.title}
      back={{ onPress: onBack }}
      footer={
        rows !== '' && (
          <>
            <Notice message={wasPasted ? problem : undefined} />
            <Button label={words.preview} disabled={isRunning} onPress={() => read(true)} />
          </>
        )
      }
    >
      <Section title={words.fromFile} about={words.aboutFile}>
        <Button
          kind={rows === '' ? 'primary' : 'secondary'}
          glyph={FileUp}
          label={words.chooseFile}
          onPress={() => read(false)}
        />
        <Notice message={wasPasted ? undefined : problem} />
      </Section>
      <Section title={words.fromRows} about={words.aboutRows}>
        <Input
          multiline
          label={words.rows}
          placeholder={words.rowsExample}
          value={rows}
          onChangeText={onType}
          autoCapitalize="none"
          autoCorrect={false}
          style={styles.rows}
        />
      </Section>
      <LastImport />
    </Screen>
  );
}

const styles = StyleSheet.create({ rows: { height: 150, textAlignVertical: 'top' } });
