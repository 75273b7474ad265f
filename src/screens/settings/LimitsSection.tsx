import { useState, type ReactNode } from 'react';
import { useChooseLimitMutation, useLimitsQuery } from '../../api/hooks/settings';
import { Field } from '../../components/controls/Field';
import { Loaded } from '../../components/feedback/Loaded';
import { Section } from '../../components/layout/Section';
import { Text } from '../../components/Text';
import { MOST_A_DAY, readLimit, type DailyLimits } from '../../models/settings';
import { strings } from '../../shared/strings';

const words = strings.settings.limits;

const limitIn = (text: string): number | undefined =>
  text.trim() === '' ? Infinity : readLimit(text.trim());

/** Saves as it is typed, since a number pad has no key that ends the typing. */
function LimitField({ name, limit }: { name: keyof DailyLimits; limit: number }): ReactNode {
  const [choose, { error }] = useChooseLimitMutation();
  const [typed, setTyped] = useState<{ text: string; from: number }>();
  const isWrong = typed !== undefined && limitIn(typed.text) === undefined;

  function type(text: string): void {
    const from = typed?.from ?? limit;
    setTyped({ text, from });
    // What cannot be read takes back what the keys before it saved.
    choose({ name, limit: limitIn(text) ?? from });
  }

  return (
    <Field
      label={words.names[name]}
      inputMode="numeric"
      selectTextOnFocus
      placeholder={words.none}
      value={typed?.text ?? (limit === Infinity ? '' : `${limit}`)}
      onChangeText={type}
      onBlur={() => !isWrong && setTyped(undefined)}
      error={isWrong ? words.wrong(MOST_A_DAY) : error?.message}
    />
  );
}

export function LimitsSection(): ReactNode {
  return (
    <Section title={words.title} about={words.about}>
      <Loaded query={useLimitsQuery()}>
        {limits => (
          <>
            <LimitField name="cards" limit={limits.cards} />
            <LimitField name="newCards" limit={limits.newCards} />
          </>
        )}
      </Loaded>
      <Text variant="small" tone="pencil">
        {words.aboutNew}
      </Text>
    </Section>
  );
}
