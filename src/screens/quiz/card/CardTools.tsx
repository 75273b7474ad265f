import CirclePause from 'lucide-react-native/icons/circle-pause';
import Pencil from 'lucide-react-native/icons/pencil';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { keepsFocus } from '../../../components/accessibility';
import { Touchable } from '../../../components/controls/Touchable';
import { Icon, type Glyph } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { themedStyles } from '../../../components/theme';
import { strings } from '../../../shared/strings';
import { space } from '../../../shared/theme';

interface ToolProps {
  label: string;
  glyph: Glyph;
  /** Leaves the label to screen readers, where there is no room for it. */
  isBare?: boolean;
  onPress(): void;
}

function Tool({ glyph, isBare, ...props }: ToolProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable once {...props} {...keepsFocus} style={styles.tool}>
      <View>
        <Icon glyph={glyph} size={16} tone="pencil" />
      </View>
      {!isBare && (
        <Text variant="aside" tone="pencil" style={styles.text}>
          {props.label}
        </Text>
      )}
    </Touchable>
  );
}

interface Props extends PropsWithChildren {
  onEdit(): void;
  onStop(): void;
}

/** At the head of the card, far from the answers, so that no slip of the thumb reaches them. */
export function CardTools({ onEdit, onStop, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.tools}>
      <Tool label={strings.edit} glyph={Pencil} isBare={Boolean(children)} onPress={onEdit} />
      {children}
      <View style={styles.text}>
        <Tool label={strings.quiz.stop} glyph={CirclePause} onPress={onStop} />
      </View>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  tools: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingStart: space.m,
    paddingEnd: space.s,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  tool: { flexDirection: 'row', alignItems: 'center', gap: space.s, paddingHorizontal: space.s },
  text: { flexShrink: 1 },
}));
