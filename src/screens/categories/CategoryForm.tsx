import { useFormik } from 'formik';
import Check from 'lucide-react-native/icons/check';
import {
  useEffect,
  useRef,
  type ComponentRef,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { useSaveCategoryMutation } from '../../api/hooks/categories';
import { CATEGORY_ICONS } from '../../components/category/categoryIcons';
import { Button, IconButton } from '../../components/controls/Button';
import { Field } from '../../components/controls/Field';
import { Switch } from '../../components/controls/Switch';
import { Touchable } from '../../components/controls/Touchable';
import { Notice } from '../../components/feedback/Notice';
import { Icon } from '../../components/Icon';
import { Sheet } from '../../components/layout/Sheet';
import { Text } from '../../components/Text';
import {
  CATEGORY_COLORS,
  categoryNameProblem,
  newLook,
  type Category,
  type CategoryLook,
  type CategorySettings,
} from '../../models/category';
import { changesFrom } from '../../models/changes/changesFrom';
import type { Day } from '../../shared/days';
import { strings } from '../../shared/strings';
import { space, TOUCH_TARGET } from '../../shared/theme';
import { ExamDateField } from './exam/ExamDateField';
import { LanguageField } from './LanguageField';

const Choices = ({ label, children }: PropsWithChildren<{ label: string }>): ReactNode => (
  <View style={styles.group}>
    <Text variant="small" tone="pencil">
      {label}
    </Text>
    <View role="radiogroup" aria-label={label} style={styles.choices}>
      {children}
    </View>
  </View>
);

interface Values {
  look: CategoryLook;
  settings: { language: string | null; typesAnswer: boolean; examOn: Day | null };
}

function valuesOf(category: CategoryLook & CategorySettings): Values {
  const { name, color, icon, language = null, typesAnswer = false, examOn = null } = category;
  return { look: { name, color, icon }, settings: { language, typesAnswer, examOn } };
}

interface Props {
  /** Undefined for a new category. */
  category: Category | undefined;
  all: Category[];
  onClose(): void;
}

export function CategoryForm({ category, all, onClose }: Props): ReactNode {
  const [save, { error }] = useSaveCategoryMutation();
  const form = useFormik<Values>({
    initialValues: valuesOf(category ?? newLook(all)),
    validate({ look }) {
      const problem = categoryNameProblem(look.name, all, category?.id);
      return problem ? { look: { name: problem } } : {};
    },
    async onSubmit({ look, settings: chosen }) {
      const before: Values = form.initialValues;
      const settings = changesFrom(before.settings, chosen);
      const edit = category ? { id: category.id, look: changesFrom(before.look, look) } : { look };
      if (!(await save({ ...edit, settings })).error) onClose();
    },
  });
  const { look, settings } = form.values;

  // On a small phone, the name has scrolled away by the time that Save is in view.
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  const nameError = form.submitCount > 0 ? form.errors.look?.name : undefined;
  useEffect(() => {
    if (nameError) scroller.current?.scrollTo({ y: 0, animated: false });
  }, [nameError, form.submitCount]);

  return (
    <Sheet
      scrollRef={scroller}
      title={category ? strings.categories.edit : strings.categories.create}
      holdsInput={form.dirty}
      onClose={onClose}
    >
      <Field
        label={strings.categories.name}
        value={look.name}
        onChangeText={form.handleChange('look.name')}
        onSubmitEditing={form.submitForm}
        error={nameError}
        autoFocus={!category}
      />
      <Choices label={strings.categories.color}>
        {Object.entries(CATEGORY_COLORS).map(([label, hex]) => (
          <Touchable
            key={hex}
            label={label}
            choice={{ role: 'radio', chosen: hex === look.color }}
            onPress={() => form.setFieldValue('look.color', hex)}
            style={[styles.swatch, { backgroundColor: hex }]}
          >
            {hex === look.color && <Icon glyph={Check} color="white" />}
          </Touchable>
        ))}
      </Choices>
      <Choices label={strings.categories.icon}>
        {[...CATEGORY_ICONS].map(([label, glyph]) => (
          <IconButton
            key={label}
            label={label}
            glyph={glyph}
            choice={{ role: 'radio', chosen: label === look.icon }}
            onPress={() => form.setFieldValue('look.icon', label)}
          />
        ))}
      </Choices>
      <ExamDateField
        value={settings.examOn}
        onChange={day => form.setFieldValue('settings.examOn', day)}
      />
      <LanguageField
        value={settings.language}
        onChange={tag => form.setFieldValue('settings.language', tag)}
      />
      <Switch
        label={strings.cards.typesAnswer}
        hint={strings.cards.typesAnswerHint}
        value={settings.typesAnswer}
        onChange={isOn => form.setFieldValue('settings.typesAnswer', isOn)}
      />
      <Notice message={error?.message} />
      <Button label={strings.save} disabled={form.isSubmitting} onPress={form.submitForm} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.xs },
  choices: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.m + 4, rowGap: space.s },
  swatch: { alignItems: 'center', justifyContent: 'center', borderRadius: TOUCH_TARGET / 2 },
});
