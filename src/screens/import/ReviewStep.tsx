import ListX from 'lucide-react-native/icons/list-x';
import type { ReactNode } from 'react';
import { useImportMutation, type Imported } from '../../api/hooks/import';
import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Loaded } from '../../components/feedback/Loaded';
import { Notice } from '../../components/feedback/Notice';
import { Screen } from '../../components/layout/Screen';
import { strings } from '../../shared/strings';
import { CardPreview } from './CardPreview';
import { LayoutSection } from './LayoutSection';
import { LeftOut } from './LeftOut';
import { PlacementSection } from './PlacementSection';
import { useProgress } from './useProgress';
import { useReview, type Choices } from './useReview';

const words = strings.importing;

interface Props {
  choices: Choices;
  onChange(choices: Choices): void;
  onBack(): void;
  onImported(imported: Imported): void;
}

export function ReviewStep({ choices, onChange, onBack, onImported }: Props): ReactNode {
  const review = useReview(choices);
  const [importEntries, { error }] = useImportMutation();
  const { dialog, run } = useProgress(words.importing);
  const { source, layout, placement } = choices;
  const entries = review.data?.entries ?? [];

  async function start(): Promise<void> {
    const { data } = await run(onProgress => importEntries({ entries, placement, onProgress }));
    if (data) onImported(data);
  }

  return (
    <Screen
      scrolls
      title={words.title}
      back={{ onPress: onBack }}
      footer={
        entries.length > 0 && (
          <>
            <Notice message={error && words.notImported(error.message)} />
            <Button
              label={words.start(entries.length)}
              disabled={!review.isCurrent}
              onPress={start}
            />
          </>
        )
      }
    >
      <Loaded query={review}>
        {data => (
          <>
            {entries.length > 0 ? (
              <CardPreview
                name={source.name ?? words.pastedRows}
                entries={entries}
                bothWays={placement.bothWays}
              />
            ) : (
              <EmptyState glyph={ListX} title={words.nothingNew} hint={words.nothingNewHint} />
            )}
            <LeftOut review={data} list={source.list} layout={layout} />
            {entries.length > 0 && (
              <PlacementSection
                entries={entries}
                placement={placement}
                onChange={changed => onChange({ ...choices, placement: changed })}
              />
            )}
            <LayoutSection choices={choices} onChange={onChange} />
          </>
        )}
      </Loaded>
      {dialog}
    </Screen>
  );
}
