import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { hiddenParts } from '../../models/body/hiddenParts';
import { isBlank } from '../../models/body/isBlank';
import { strings } from '../../shared/strings';
import { space } from '../../shared/theme';
import { RichTextView, type RichTextViewProps } from '../RichText/RichTextView';
import { Text } from '../Text';

interface Props extends Omit<RichTextViewProps, 'html'> {
  /** Without it, the page waits blank and ready. */
  bodyHtml: string | undefined;
}

function captionOf(bodyHtml: string, isCard: boolean): string | undefined {
  const { length } = isCard ? [] : hiddenParts(bodyHtml);
  if (length > 0) return strings.editor.makesCards(length);
  if (!/<table/i.test(bodyHtml) && isBlank(bodyHtml)) return strings.notions.noBody;
}

/** A notion's body, under word of how many cards it makes or that it is empty. */
export function NotionBody({ bodyHtml, ...props }: Props): ReactNode {
  const isCard = props.card !== undefined;
  const caption = useMemo(
    () => (bodyHtml === undefined ? undefined : captionOf(bodyHtml, isCard)),
    [bodyHtml, isCard],
  );
  return (
    <View style={styles.body}>
      {caption && (
        <Text variant="aside" tone="pencil" centered={isCard} style={styles.caption}>
          {caption}
        </Text>
      )}
      <RichTextView html={bodyHtml ?? ''} {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  caption: { paddingHorizontal: space.l, paddingTop: space.m },
});
