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
  shows: 'both' | 'glyph' | 'label';
  onPress(): void;
}

function Tool({ glyph, shows, ...props }: ToolProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      once
      {...props}
      {...keepsFocus}
      style={[styles.tool, shows === 'label' && styles.tight]}
    >
      {shows !== 'label' && (
        <View>
          <Icon glyph={glyph} size={16} tone="pencil" />
        </View>
      )}
      {shows !== 'glyph' && (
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

/**
 * At the head of the card, far from the answers, so that no slip of the thumb reaches them. Beside
 * the voice's buttons there is little room, and a sign for pause would seem to be one of those.
 */
export function CardTools({ onEdit, onStop, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.tools}>
      <Tool
        label={strings.edit}
        glyph={Pencil}
        shows={children ? 'glyph' : 'both'}
        onPress={onEdit}
      />
      {children}
      <View style={styles.text}>
        <Tool
          label={strings.quiz.stop}
          glyph={CirclePause}
          shows={children ? 'label' : 'both'}
          onPress={onStop}
        />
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
  tight: { paddingStart: 0 },
  text: { flexShrink: 1 },
}));
