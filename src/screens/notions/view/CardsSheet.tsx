import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import type { StoredNotion } from '../../../api/hooks/journal';
import { useStopCardMutation } from '../../../api/hooks/notions';
import { Switch } from '../../../components/controls/Switch';
import { Notice } from '../../../components/feedback/Notice';
import { Sheet } from '../../../components/layout/Sheet';
import { themedStyles } from '../../../components/theme';
import { boxNumbers } from '../../../models/cards/boxNumbers';
import { hiddenTexts } from '../../../models/cards/hiddenTexts';
import { REVERSE } from '../../../models/cards/parts';
import { picturesIn } from '../../../models/cards/pictures';
import { isQuizzed, type Strength } from '../../../models/cards/strength';
import { WHOLE } from '../../../models/records';
import { strings } from '../../../shared/strings';
import { space } from '../../../shared/theme';
import { strengthWords } from './strengthWords';

const words = strings.memory;

/** Enough of a hidden part to know it by. */
const NAME = /^(.{60}).+/su;

interface Props {
  notion: StoredNotion;
  cards: Strength[];
  onClose(): void;
}

export function CardsSheet({ notion, cards, onClose }: Props): ReactNode {
  const styles = useStyles();
  const [stop, { error, originalArgs }] = useStopCardMutation();
  const texts = useMemo(() => hiddenTexts(notion.bodyHtml), [notion.bodyHtml]);
  const boxes = useMemo(() => boxNumbers(picturesIn(notion.bodyHtml)), [notion.bodyHtml]);

  function nameOf(part: string, index: number): string {
    if (part === WHOLE) return words.directions.whole;
    if (part === REVERSE) return words.directions.reverse;
    const box = boxes.get(part);
    const unworded = box ? strings.boxes.box(box) : words.hiddenPart(index + 1);
    return texts.get(part)?.trim().replace(NAME, '$1…') || unworded;
  }

  return (
    <Sheet
      title={words.strength}
      message={words.aboutStrength}
      closesAtTop
      closeLabel={strings.done}
      onClose={onClose}
    >
      <View>
        {cards.map((card, index) => (
          <View key={card.part} style={styles.row}>
            <Switch
              label={nameOf(card.part, index)}
              hint={strengthWords([card]).join('\n')}
              value={isQuizzed(card)}
              onChange={on => stop({ notionId: notion.id, part: card.part, isStopped: !on })}
            />
            {originalArgs?.part === card.part && <Notice message={error?.message} />}
          </View>
        ))}
      </View>
    </Sheet>
  );
}

const useStyles = themedStyles(colors => ({
  row: { paddingVertical: space.s, borderTopWidth: 1, borderColor: colors.rule },
}));
