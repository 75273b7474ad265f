import type { ComponentRef, ReactNode, Ref } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import { Input } from '../../components/controls/Field';
import { MAX_SCALES, typography } from '../../components/Text';
import { strings } from '../../shared/strings';
import { space } from '../../shared/theme';

export type TitleHandle = ComponentRef<typeof TextInput>;

interface Props {
  ref: Ref<TitleHandle>;
  value: string;
  autoFocus: boolean;
  onChange(title: string): void;
  onNext(): void;
}

export const TitleInput = ({ ref, value, autoFocus, onChange, onNext }: Props): ReactNode => (
  <Input
    ref={ref}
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
    // Three lines. A longer title scrolls.
    maxHeight: 110,
    // A browser's focus ring clears the text, which stays in line with the body.
    marginHorizontal: -space.s,
    paddingHorizontal: space.s,
    borderWidth: 0,
    backgroundColor: 'transparent',
  },
});
