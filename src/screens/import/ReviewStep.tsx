import ListX from 'lucide-react-native/icons/list-x';
import { useMemo, type ReactNode } from 'react';
import { useImporter, type Imported } from '../../api/hooks/import';
import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Notice } from '../../components/feedback/Notice';
import { Screen } from '../../components/layout/Screen';
import { bringsBack, chosenEntries, tallyOf, type Choices } from '../../models/import/choices';
import { strings } from '../../shared/strings';
import { CardPreview } from './CardPreview';
import { ChoicesSection } from './ChoicesSection';
import { LayoutSection } from './LayoutSection';
import { LeftOutList } from './LeftOutList';
import { useJob } from './useJob';
import type { Preview, Previewing } from './usePreview';

const words = strings.importing;

interface Props {
  preview: Preview;
  previewing: Previewing;
  choices: Choices;
  onChange(choices: Choices): void;
  onBack(): void;
  onImported(imported: Imported): void;
}

function remarksOn({ source, comparison }: Preview, choices: Choices): string {
  const duplicates = comparison.held.size + (source.repeats ?? 0);
  const deleted = bringsBack(comparison, choices) ? 0 : comparison.deleted.size;
  return [
    duplicates > 0 && words.duplicates(duplicates),
    deleted > 0 && words.staysDeleted(deleted),
    ...source.remarks,
  ]
    .filter(Boolean)
    .join(' ');
}

export function ReviewStep({ preview, previewing, choices, ...on }: Props): ReactNode {
  const { name, source, comparison, table } = preview;
  const importer = useImporter();
  const job = useJob(words.importing, { writes: true });
  const [entries, tally] = useMemo(() => {
    const chosen = chosenEntries(source, comparison, choices);
    return [chosen, tallyOf(chosen, source, comparison, choices)] as const;
  }, [source, comparison, choices]);
  const answers = choices.takesHistory ? tally.answers : 0;

  async function start(): Promise<void> {
    const imported = await job.run(checkpoint =>
      importer.run({ source, comparison, choices }, checkpoint),
    );
    if (imported) on.onImported(imported);
  }

  return (
    <Screen
      scrolls
      title={words.title}
      back={{ onPress: on.onBack }}
      footer={
        entries.length + answers > 0 && (
          <>
            <Notice message={job.problem && words.notImported(job.problem)} />
            <Button
              label={words.start(entries.length, answers)}
              disabled={previewing.isRunning || job.isRunning}
              onPress={start}
            />
          </>
        )
      }
    >
      {entries.length > 0 && (
        <CardPreview
          name={name}
          summary={words.summary(tally.cards, tally.stopped, tally.files)}
          entries={entries}
          source={source}
        />
      )}
      {entries.length + tally.answers === 0 && (
        <EmptyState
          glyph={ListX}
          title={words.nothingNew}
          hint={table ? words.nothingNewHint : words.allHere}
        />
      )}
      <LeftOutList
        remarks={remarksOn(preview, choices)}
        heading={table ? words.rowsLeftOut : words.leftOut}
        leftOut={source.leftOut}
      />
      <ChoicesSection
        preview={preview}
        entries={entries}
        tally={tally}
        choices={choices}
        onChange={on.onChange}
      />
      {table && <LayoutSection table={table} previewing={previewing} />}
      {job.dialog}
    </Screen>
  );
}
