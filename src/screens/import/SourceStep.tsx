import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useReadListMutation, type Source } from '../../api/hooks/import';
import { Button } from '../../components/controls/Button';
import { Input } from '../../components/controls/Field';
import { Notice } from '../../components/feedback/Notice';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { strings } from '../../shared/strings';
import { LastImport } from './LastImport';

const words = strings.importing;

interface Props {
  rows: string;
  onType(rows: string): void;
  onRead(source: Source): void;
  onBack(): void;
}

export function SourceStep({ rows, onType, onRead, onBack }: Props): ReactNode {
  const [readList, { isLoading, error, originalArgs }] = useReadListMutation();
  const wasPasted = originalArgs?.rows !== undefined;

  async function read(from: { rows?: string }): Promise<void> {
    const { data } = await readList(from);
    if (data) onRead(data);
  }

  return (
    <Screen
      scrolls
      title={words.title}
      back={{ onPress: onBack }}
      footer={
        rows !== '' && (
          <>
            <Notice message={wasPasted ? error?.message : undefined} />
            <Button label={words.preview} disabled={isLoading} onPress={() => read({ rows })} />
          </>
        )
      }
    >
      <Section title={words.fromFile} about={words.aboutFile}>
        <Button
          kind={rows === '' ? 'primary' : 'secondary'}
          glyph={FileUp}
          label={words.chooseFile}
          onPress={() => read({})}
        />
        <Notice message={wasPasted ? undefined : error?.message} />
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
