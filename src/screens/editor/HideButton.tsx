import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/controls/Button';
import { strings } from '../../shared/strings';
import { space } from '../../shared/theme';

export const HideButton = ({
  hidden,
  onPress,
}: {
  hidden: boolean;
  onPress(): void;
}): ReactNode => (
  <Button
    kind={hidden ? 'primary' : 'quiet'}
    label={strings.editor.hide}
    glyph={EyeOff}
    choice={{ role: 'toggle', chosen: hidden }}
    // A second tap would undo the first, and a part that is hidden anew has lost its history.
    once
    onPress={onPress}
    style={styles.button}
  />
);

const styles = StyleSheet.create({ button: { gap: space.xs, paddingHorizontal: space.s } });
