import { useFocusEffect } from '@react-navigation/native';
import FolderOutput from 'lucide-react-native/icons/folder-output';
import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useExportNotionsMutation } from '../../api/hooks/export';
import { Row } from '../../components/controls/Row';
import { Notice } from '../../components/feedback/Notice';
import { ProgressSheet } from '../../components/feedback/ProgressSheet';
import { strings } from '../../shared/strings';
import { space } from '../../shared/theme';

const words = strings.exporting;

export function ExportRow(): ReactNode {
  const [exportNotions, { isLoading }] = useExportNotionsMutation();
  const [fraction, setFraction] = useState(0);
  const [outcome, setOutcome] = useState<{ message: string; kind: 'problem' | 'info' }>();

  useFocusEffect(useCallback(() => () => setOutcome(undefined), []));

  async function run(): Promise<void> {
    setOutcome(undefined);
    const { data, error } = await exportNotions(setFraction);
    if (error) {
      setOutcome({ kind: 'problem', message: words.notExported(error.message) });
    } else if (data) {
      const say = data.confirmed ? words.exported : words.handedToBrowser;
      const lack = data.missingFiles > 0 ? ` ${words.lacks(data.missingFiles)}` : '';
      setOutcome({ kind: lack ? 'problem' : 'info', message: say(data.notions) + lack });
    }
  }

  return (
    <View style={styles.box}>
      <Row
        once
        label={words.row}
        detail={words.format}
        glyph={FolderOutput}
        disabled={isLoading}
        onPress={run}
      />
      {isLoading && <ProgressSheet label={words.exporting} fraction={fraction} />}
      <Notice message={outcome?.message} kind={outcome?.kind} />
    </View>
  );
}

const styles = StyleSheet.create({ box: { gap: space.s } });
