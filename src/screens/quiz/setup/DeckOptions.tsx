import type { ReactNode } from 'react';
import { Segmented } from '../../../components/controls/Segmented';
import { Section } from '../../../components/layout/Section';
import { Text } from '../../../components/Text';
import { deckSize, QUIZ_MODES, QUIZ_SIZES, type ChosenSetup } from '../../../models/quiz';
import { strings } from '../../../shared/strings';

interface Props {
  setup: ChosenSetup;
  /** How many cards there are to draw from. */
  available: number;
  onChange(changes: Partial<ChosenSetup>): void;
}

/** How many cards, and which. */
export function DeckOptions({ setup: { size, source }, available, onChange }: Props): ReactNode {
  const cards = Math.min(available, deckSize({ size }));
  const isFewerThanAsked = cards > 0 && cards < (size === 'allDue' ? available : size);
  return (
    <>
      <Section title={strings.quiz.size}>
        <Segmented
          label={strings.quiz.size}
          options={QUIZ_SIZES}
          value={size}
          nameOf={option => (option === 'allDue' ? strings.quiz.allDue : String(option))}
          onChange={option => onChange({ size: option })}
        />
        {isFewerThanAsked && (
          <Text variant="small" tone="pencil">
            {strings.quiz.willHave(cards)}
          </Text>
        )}
      </Section>
      {size !== 'allDue' && (
        <Section title={strings.quiz.source}>
          <Segmented
            label={strings.quiz.source}
            options={QUIZ_MODES}
            value={source}
            nameOf={option => strings.quiz.modes[option]}
            onChange={option => onChange({ source: option })}
          />
          <Text variant="small" tone="pencil">
            {strings.quiz.modeHints[source]}
          </Text>
        </Section>
      )}
    </>
  );
}
