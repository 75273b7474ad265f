import { type ReactNode } from 'react';
import { View } from 'react-native';
import { useWaitingLineQuery } from '../../api/hooks/import';
import { useLimitsQuery } from '../../api/hooks/settings';
import { useToday } from '../../api/hooks/useToday';
import { Segmented } from '../../components/controls/Segmented';
import { Text } from '../../components/Text';
import { PACES } from '../../models/import/choices';
import { dayOfPlace } from '../../models/import/records';
import { dayLabels } from '../../shared/dayLabels';
import { strings } from '../../shared/strings';
import { useLineStyles } from './lineStyles';

const words = strings.importing;

interface Props {
  /** Those that will wait. */
  cards: number;
  chosen?: number;
  onChange(pace: number): void;
}

/** The setting "New cards a day", and what it means for this import. */
export function Pace({ cards, chosen, onChange }: Props): ReactNode {
  const styles = useLineStyles();
  const today = useToday();
  const { data: limits } = useLimitsQuery();
  const { data: line } = useWaitingLineQuery();
  if (!limits || !line) return null;

  const paces = [...new Set([...PACES, limits.newCards])].sort((a, b) => a - b);
  const pace = chosen ?? limits.newCards;
  if (line.count + cards <= paces[0]!) return null;
  const lastDay = dayOfPlace(line.count + cards - 1, pace, today);
  return (
    <View style={styles.pace}>
      <Text variant="label">{words.pace}</Text>
      <Segmented
        label={words.pace}
        options={paces}
        value={pace}
        nameOf={words.paceName}
        onChange={onChange}
      />
      <Text variant="small" tone="pencil">
        {line.count > 0 && `${words.behind(line.count)} `}
        {lastDay === today ? words.allDue : words.lastDue(dayLabels.date(lastDay))}
      </Text>
    </View>
  );
}
