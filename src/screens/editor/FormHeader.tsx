import Layers from 'lucide-react-native/icons/layers';
import { useMemo, type PropsWithChildren, type ReactNode, type Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSaveCategoryMutation } from '../../api/hooks/categories';
import { useCategoriesQuery } from '../../api/hooks/journal';
import { useAnnouncement } from '../../components/accessibility';
import { CategoryPicker } from '../../components/category/CategoryPicker';
import { Switch } from '../../components/controls/Switch';
import { Notice } from '../../components/feedback/Notice';
import { Icon } from '../../components/Icon';
import { BodyHeader } from '../../components/layout/BodyHeader';
import { Text } from '../../components/Text';
import { isDirection, partsOf } from '../../models/cards/parts';
import type { NotionContent } from '../../models/notion';
import { strings } from '../../shared/strings';
import { space, TOUCH_TARGET } from '../../shared/theme';
import { TitleInput, type TitleHandle } from './TitleInput';

interface Props extends PropsWithChildren {
  content: NotionContent;
  titleRef: Ref<TitleHandle>;
  titleError: string | undefined;
  autoFocus: boolean;
  /** Leaves only the notices, so that a formula's preview has room above the keyboard. */
  folded: boolean;
  onChange(changes: Partial<NotionContent>): void;
  onNext(): void;
}

function Cards({ content, onChange }: Pick<Props, 'content' | 'onChange'>): ReactNode {
  const { bodyHtml, bothWays } = content;
  const parts = useMemo(() => partsOf({ bodyHtml, bothWays }), [bodyHtml, bothWays]);
  const isPlain = parts.every(isDirection);
  const count = isPlain && parts.length === 1 ? undefined : strings.editor.cards(parts.length);
  useAnnouncement(count);

  return (
    <View style={styles.cards}>
      <View
        aria-live="polite"
        style={[styles.count, Boolean(count) && isPlain && styles.beforeSwitch]}
      >
        {!isPlain && <Icon glyph={Layers} size={18} tone="accent" />}
        {count && (
          <Text variant={isPlain ? 'small' : 'label'} tone="accent">
            {count}
          </Text>
        )}
      </View>
      {isPlain && (
        <Switch
          label={strings.editor.bothWays}
          value={bothWays}
          onChange={value => onChange({ bothWays: value })}
        />
      )}
    </View>
  );
}

/** What stands above the body. The notices, its children, scroll apart and never crowd it out. */
export function FormHeader({ content, titleRef, onChange, children, ...props }: Props): ReactNode {
  const { data: categories = [] } = useCategoriesQuery();
  const [createCategory] = useSaveCategoryMutation();

  return (
    <>
      <BodyHeader>
        <View style={props.folded && !props.titleError && styles.folded}>
          <TitleInput
            ref={titleRef}
            value={content.title}
            autoFocus={props.autoFocus}
            onChange={title => onChange({ title })}
            onNext={props.onNext}
          />
          <Notice message={props.titleError} />
          <View style={styles.choices}>
            <CategoryPicker
              categories={categories}
              value={content.categoryId}
              create={createCategory}
              onChange={categoryId => onChange({ categoryId })}
            />
            <Cards content={content} onChange={onChange} />
          </View>
        </View>
      </BodyHeader>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        style={styles.notices}
      >
        {children}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  notices: { flexGrow: 0, flexShrink: 0, maxHeight: '25%', paddingHorizontal: space.l },
  folded: { display: 'none' },
  choices: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.s,
  },
  cards: { flexDirection: 'row', flexShrink: 1, minHeight: TOUCH_TARGET },
  beforeSwitch: { marginEnd: space.s },
  count: { flexDirection: 'row', alignItems: 'center', gap: space.s },
});
