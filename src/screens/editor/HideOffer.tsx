import type { ReactNode } from 'react';
import { View } from 'react-native';
import { keepsFocus } from '../../components/accessibility';
import { Button } from '../../components/controls/Button';
import { Notice } from '../../components/feedback/Notice';
import type { HideChoice, HideScope } from '../../components/RichText/protocol';
import { themedStyles } from '../../components/theme';
import { strings } from '../../shared/strings';
import { space } from '../../shared/theme';

interface Props {
  choices: HideChoice[];
  onChoose(scope: HideScope): void;
}

const labelOf = ({ scope, hidden }: HideChoice): string =>
  scope === 'picture'
    ? strings.boxes.onPicture
    : (hidden ? strings.editor.unhideScopes : strings.editor.hideScopes)[scope];

/** Asks what Hide is to take. It is no dialog, so that the keyboard and the cursor stay. */
export function HideOffer({ choices, onChoose }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View role="group" aria-label={strings.editor.whatToHide} {...keepsFocus} style={styles.offer}>
      {choices.length === 0 && (
        <View style={styles.hint}>
          <Notice kind="info" message={strings.editor.nothingToHide} />
        </View>
      )}
      {choices.map(({ scope, hidden }, index) => (
        <Button
          key={scope}
          kind={index === choices.length - 1 && !hidden ? 'primary' : 'quiet'}
          label={labelOf({ scope, hidden })}
          onPress={() => onChoose(scope)}
          style={styles.choice}
        />
      ))}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  offer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    padding: space.xs,
    borderTopWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.surface,
  },
  hint: { flex: 1, paddingHorizontal: space.m },
  choice: { paddingHorizontal: space.m },
}));
