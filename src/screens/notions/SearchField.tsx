import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/controls/Button';
import { Input } from '../../components/controls/Field';
import { AS_TYPED } from '../../components/controls/typing';
import { Icon } from '../../components/Icon';
import { strings } from '../../shared/strings';
import { space, TOUCH_TARGET } from '../../shared/theme';

interface Props {
  value: string;
  onChange(value: string): void;
}

export const SearchField = ({ value, onChange }: Props): ReactNode => (
  <View style={styles.field}>
    <Input
      label={strings.notions.search}
      placeholder={strings.notions.search}
      value={value}
      onChangeText={onChange}
      enterKeyHint="search"
      {...AS_TYPED}
      style={styles.input}
    />
    <View style={styles.glass}>
      <Icon glyph={Search} size={20} tone="pencil" />
    </View>
    {value !== '' && (
      <IconButton
        label={strings.notions.clearSearch}
        glyph={X}
        onPress={() => onChange('')}
        style={styles.clear}
      />
    )}
  </View>
);

const styles = StyleSheet.create({
  field: { justifyContent: 'center', marginHorizontal: space.l, marginBottom: space.m },
  input: { paddingHorizontal: TOUCH_TARGET },
  glass: { position: 'absolute', start: space.m, pointerEvents: 'none' },
  clear: { position: 'absolute', end: 0 },
});
