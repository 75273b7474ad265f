import { useFocusEffect } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import Upload from 'lucide-react-native/icons/upload';
import { useCallback, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { kindOf, useBackUpMutation, useRestoreMutation } from '../../api/hooks/backup';
import { Row } from '../../components/controls/Row';
import { Notice } from '../../components/feedback/Notice';
import { ProgressSheet } from '../../components/feedback/ProgressSheet';
import { Section } from '../../components/layout/Section';
import { strings } from '../../shared/strings';

const words = strings.settings;

export function BackupSection({ hasAccount }: { hasAccount: boolean }): ReactNode {
  const [backUp, backingUp] = useBackUpMutation();
  const [restore, restoring] = useRestoreMutation();
  const [progress, setProgress] = useState<{ label: string; fraction: number }>();
  const [outcome, setOutcome] = useState<{ message?: string; kind: 'problem' | 'info' }>();
  const busy = backingUp.isLoading || restoring.isLoading;

  useFocusEffect(useCallback(() => () => setOutcome(undefined), []));

  const reportAs = (label: string) => (fraction: number) => setProgress({ label, fraction });

  async function runBackUp(): Promise<void> {
    const { data, error } = await backUp(reportAs(words.backingUp));
    if (error) setOutcome({ kind: 'problem', message: error.message });
    else if (data) setOutcome({ kind: kindOf(data), message: strings.backup.backedUp(data) });
  }

  async function runRestore(): Promise<void> {
    const { data, error } = await restore(reportAs(words.restoring));
    if (error) setOutcome({ kind: 'problem', message: strings.backup.notRestored(error.message) });
    else if (data) setOutcome({ kind: kindOf(data), message: strings.backup.restored(data) });
  }

  async function run(job: () => Promise<void>): Promise<void> {
    setOutcome(undefined);
    await job();
    setProgress(undefined);
  }

  return (
    <Section title={words.backup} about={hasAccount ? words.aboutSyncedBackup : words.aboutBackup}>
      <View>
        <Row
          once
          label={words.backUp}
          glyph={Download}
          disabled={busy}
          onPress={() => run(runBackUp)}
        />
        <Row label={words.restore} glyph={Upload} disabled={busy} onPress={() => run(runRestore)} />
      </View>
      {progress && <ProgressSheet {...progress} />}
      <Notice message={outcome?.message} kind={outcome?.kind} />
    </Section>
  );
}
