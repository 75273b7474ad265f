import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { StoredNotion } from '../../../api/hooks/journal';
import { useNotionCardsQuery, useStopCardMutation } from '../../../api/hooks/notions';
import { Button } from '../../../components/controls/Button';
import { Touchable } from '../../../components/controls/Touchable';
import { Notice } from '../../../components/feedback/Notice';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { themedStyles } from '../../../components/theme';
import { useAfterPaint } from '../../../components/useAfterPaint';
import { isQuizzed, strengthOf } from '../../../models/cards/strength';
import type { Day } from '../../../shared/days';
import { strings } from '../../../shared/strings';
import { space } from '../../../shared/theme';
import { QuizThese } from '../../QuizThese';
import type { TabProps } from '../../routes';
import { CardsSheet } from './CardsSheet';
import { strengthWords } from './strengthWords';

/** It holds a line's height. */
const BLANK = '\u00A0';

/** Below the body, and of one height before and after the cards are read, so that nothing jumps. */
export function StrengthBar({
  notion,
  today,
  navigation,
}: TabProps & { notion: StoredNotion; today: Day }): ReactNode {
  const styles = useStyles();
  const { data, error } = useNotionCardsQuery(notion.id, { skip: !useAfterPaint(true) });
  const [stop, resuming] = useStopCardMutation();
  const [isOpen, setOpen] = useState(false);

  const cards = data?.cards.map(card => strengthOf(card, data.schedule, today)) ?? [];
  const isRead = cards.length > 0;
  const [strength, review] = isRead ? strengthWords(cards) : [BLANK, BLANK];
  const [only] = cards.length === 1 ? cards : [];
  const isAllStopped = isRead && !cards.some(isQuizzed);
  const resumable = only && !isQuizzed(only) ? only : undefined;

  return (
    <View style={styles.bar}>
      <Notice message={(resuming.error ?? error)?.message} />
      <QuizThese of={isAllStopped ? undefined : { notionIds: [notion.id] }} navigation={navigation}>
        <View style={styles.row}>
          <Touchable
            label={isRead ? null : strings.memory.strength}
            accessibilityHint={strings.memory.strength}
            disabled={!isRead}
            onPress={() => setOpen(true)}
            style={[styles.row, styles.fill]}
          >
            <Text variant="aside" numberOfLines={2} style={styles.fill}>
              {strength}
              {'\n'}
              <Text variant="aside" tone="pencil">
                {review}
              </Text>
            </Text>
            {isRead && !resumable && <Icon glyph={ChevronUp} size={18} tone="pencil" />}
          </Touchable>
          {resumable && (
            <Button
              kind="quiet"
              label={strings.memory.resume}
              onPress={() => stop({ notionId: notion.id, part: resumable.part, isStopped: false })}
              style={styles.resume}
            />
          )}
        </View>
      </QuizThese>
      {isOpen && <CardsSheet notion={notion} cards={cards} onClose={() => setOpen(false)} />}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  bar: {
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    borderTopWidth: 1,
    borderColor: colors.rule,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  fill: { flex: 1 },
  resume: { maxWidth: '60%', marginEnd: -space.m },
}));
