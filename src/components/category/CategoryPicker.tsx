import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { UNCATEGORIZED, type Category } from '../../models/category';
import { strings } from '../../shared/strings';
import { space } from '../../shared/theme';
import { categoryGlyph } from './categoryIcons';
import { Icon } from '../Icon';
import { Row } from '../controls/Row';
import { Sheet } from '../layout/Sheet';
import { Text } from '../Text';
import { Touchable } from '../controls/Touchable';

interface Props {
  categories: Category[];
  value: string;
  onChange(id: string): void;
}

export function CategoryPicker({ categories, value, onChange }: Props): ReactNode {
  const [open, setOpen] = useState(false);
  const withId = (id: string): Category | undefined => categories.find(each => each.id === id);
  const current = withId(value) ?? withId(UNCATEGORIZED);
  if (!current) return null;

  return (
    <>
      <Touchable
        label={strings.categories.change(current.name)}
        onPress={() => setOpen(true)}
        style={styles.button}
      >
        <Icon glyph={categoryGlyph(current)} size={18} color={current.color} />
        <Text variant="small" style={styles.name}>
          {current.name}
        </Text>
        <Icon glyph={ChevronDown} size={16} tone="pencil" />
      </Touchable>
      {open && (
        <Sheet
          title={strings.categories.one}
          message={categories.length === 1 ? strings.categories.pickerHint : undefined}
          onClose={() => setOpen(false)}
        >
          <View role="radiogroup" aria-label={strings.categories.one}>
            {categories.map(category => (
              <Row
                key={category.id}
                label={category.name}
                glyph={categoryGlyph(category)}
                glyphColor={category.color}
                choice={{ role: 'radio', chosen: category === current }}
                onPress={() => {
                  setOpen(false);
                  onChange(category.id);
                }}
              >
                {category === current && <Icon glyph={Check} tone="accent" />}
              </Row>
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: space.s,
    maxWidth: '100%',
  },
  name: { flexShrink: 1 },
});
