import type { ComponentProps, ReactNode } from 'react';
import type { ShownTitle } from '../../models/cards/coveredTitle';
import { strings } from '../../shared/strings';
import { Text } from '../Text';
import { themedStyles } from '../theme';

/** Spaces that keep the mark on one line, within its ground. */
const GAP = '\u00a0\u00a0?\u00a0\u00a0';

/** A title on a side of a card, with a mark for each gap in it. */
export function CardTitle({
  title,
  ...props
}: ComponentProps<typeof Text> & { title: ShownTitle }): ReactNode {
  const styles = useStyles();
  if (!title.includes(null)) {
    return (
      <Text level={2} {...props}>
        {title.join('')}
      </Text>
    );
  }
  return (
    <Text level={2} aria-label={title.map(text => text ?? strings.cards.gap).join('')} {...props}>
      {title.map(
        (text, at) =>
          text ?? (
            <Text key={at} variant={props.variant} tone="onAccent" style={styles.gap}>
              {GAP}
            </Text>
          ),
      )}
    </Text>
  );
}

const useStyles = themedStyles(colors => ({
  gap: { borderRadius: 6, backgroundColor: colors.accent },
}));
