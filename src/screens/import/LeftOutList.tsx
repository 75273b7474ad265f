import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { Notice } from '../../components/feedback/Notice';
import { Text } from '../../components/Text';
import type { LeftOut } from '../../models/import/source';
import { strings } from '../../shared/strings';
import { space } from '../../shared/theme';

const words = strings.importing;
const FIRST_ROWS = 3;
const MORE_ROWS = 50;

interface Props {
  remarks?: string;
  heading(count: number): string;
  leftOut: LeftOut[];
}

/** All that a source holds and its import does not bring. */
export function LeftOutList({ remarks, heading, leftOut }: Props): ReactNode {
  const [shown, setShown] = useState(FIRST_ROWS);
  if (!remarks && leftOut.length === 0) return null;

  return (
    <View style={styles.notes}>
      <Notice kind="info" message={remarks} />
      {leftOut.length > 0 && <Notice message={heading(leftOut.length)} />}
      {leftOut.slice(0, shown).map(({ where, cause, text }, at) => (
        <View key={at}>
          <Text variant="small">{words.cause(where, cause)}</Text>
          {Boolean(text) && (
            <Text variant="small" tone="pencil" numberOfLines={2}>
              {text}
            </Text>
          )}
        </View>
      ))}
      {leftOut.length > shown && (
        <Button kind="quiet" label={words.showMore} onPress={() => setShown(shown + MORE_ROWS)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ notes: { gap: space.s } });
