import { useState, type ReactNode } from 'react';
import { useChooseScheduleMutation, useScheduleQuery } from '../../api/hooks/settings';
import { Segmented } from '../../components/controls/Segmented';
import { Notice } from '../../components/feedback/Notice';
import { ProgressSheet } from '../../components/feedback/ProgressSheet';
import { Section } from '../../components/layout/Section';
import { Text } from '../../components/Text';
import { SCHEDULES, type Schedule } from '../../models/cards/replay';
import { DEFAULT_SCHEDULE } from '../../models/settings';
import { strings } from '../../shared/strings';

const words = strings.settings.schedule;

export function ScheduleSection(): ReactNode {
  const { data: schedule = DEFAULT_SCHEDULE, error } = useScheduleQuery();
  const [choose, choosing] = useChooseScheduleMutation();
  const [progress, setProgress] = useState<number>();

  async function switchTo(chosen: Schedule): Promise<void> {
    if (chosen === schedule) return;
    await choose({
      schedule: chosen,
      // A small journal is done in one step, and a dialog would only flash.
      onProgress: fraction => fraction < 1 && setProgress(fraction),
    });
    setProgress(undefined);
  }

  return (
    <Section title={words.title} about={words.about}>
      <Segmented
        label={words.title}
        options={SCHEDULES}
        value={schedule}
        nameOf={option => words.names[option]}
        onChange={switchTo}
      />
      <Text variant="small" tone="pencil">
        {words.hints[schedule]}
      </Text>
      {progress !== undefined && <ProgressSheet label={words.switching} fraction={progress} />}
      <Notice message={(choosing.error ?? error)?.message} />
    </Section>
  );
}
