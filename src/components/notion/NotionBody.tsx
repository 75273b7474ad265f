import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { hasBody } from '../../models/notion';
import { strings } from '../../shared/strings';
import { space } from '../../shared/theme';
import type { Ground } from '../RichText/protocol';
import { RichTextView } from '../RichText/RichTextView';
import { Text } from '../Text';

interface Props {
  notion?: { preview: string; bodyHtml: string } | null;
  ground?: Ground;
}

/** A notion's body, or word that it has none. Without a notion, it waits blank and ready. */
export function NotionBody({ notion, ground }: Props): ReactNode {
  return (
    <View style={styles.body}>
      {notion && !hasBody(notion) && (
        <Text tone="pencil" style={styles.none}>
          {strings.notions.noBody}
        </Text>
      )}
      <RichTextView html={notion?.bodyHtml ?? ''} ground={ground} />
    </View>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  none: { paddingHorizontal: space.l, paddingTop: space.m },
});
