import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Input } from '../../components/controls/Field';
import { MAX_SCALES, typography } from '../../components/Text';
import { strings } from '../../shared/strings';

interface Props {
  value: string;
  autoFocus: boolean;
  onChange(title: string): void;
  onNext(): void;
}

export const TitleInput = ({ value, autoFocus, onChange, onNext }: Props): ReactNode => (
  <Input
    label={strings.editor.title}
    placeholder={strings.editor.title}
    value={value}
    onChangeText={text => onChange(text.replace(/[\r\n]+/g, ' '))}
    multiline
    maxFontSizeMultiplier={MAX_SCALES.title}
    autoFocus={autoFocus}
    enterKeyHint="next"
    submitBehavior="submit"
    onSubmitEditing={onNext}
    style={[typography.title, styles.title]}
  />
);

const styles = StyleSheet.create({
  title: {
    paddingHorizontal: 0,
    borderWidth: 0,
    backgroundColor: 'transparent',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
