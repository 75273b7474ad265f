import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { bodyText } from '../../models/body/bodyText';
import { hiddenParts } from '../../models/body/hiddenParts';
import { strings } from '../../shared/strings';
import { space } from '../../shared/theme';
import { RichTextView, type RichTextViewProps } from '../RichText/RichTextView';
import { Text } from '../Text';

interface Props extends Omit<RichTextViewProps, 'html'> {
  /** Without it, the page waits blank and ready. */
  bodyHtml: string | undefined;
}

function captionOf(bodyHtml: string): string | undefined {
  const { length } = hiddenParts(bodyHtml);
  if (length > 0) return strings.editor.makesCards(length);
  if (!/<table/i.test(bodyHtml) && bodyText(bodyHtml) === '') return strings.notions.noBody;
}

/** A notion's body, under word of how many cards it makes or that it is empty. */
export function NotionBody({ bodyHtml, ...props }: Props): ReactNode {
  const isAsked = props.asked !== undefined;
  const caption = useMemo(
    () => (bodyHtml === undefined || isAsked ? undefined : captionOf(bodyHtml)),
    [bodyHtml, isAsked],
  );
  return (
    <View style={styles.body}>
      {caption && (
        <Text variant="small" tone="pencil" centered={props.centered} style={styles.caption}>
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
