import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useCategoriesQuery, useNotionQuery, type StoredNotion } from '../../api/endpoints/journal';
import { useDeleteNotionMutation, useMoveNotionMutation } from '../../api/endpoints/notions';
import { BodyHeader } from '../../components/layout/BodyHeader';
import { Button, IconButton } from '../../components/controls/Button';
import { CategoryPicker } from '../../components/category/CategoryPicker';
import { Loaded } from '../../components/feedback/Loaded';
import { Missing } from '../../components/feedback/Missing';
import { Notice } from '../../components/feedback/Notice';
import { NotionBody } from '../../components/notion/NotionBody';
import { Screen } from '../../components/layout/Screen';
import { Sheet } from '../../components/layout/Sheet';
import { Text } from '../../components/Text';
import { dayLabels } from '../../shared/dayLabels';
import { localDay } from '../../shared/localDay';
import { strings } from '../../shared/strings';
import { space } from '../../shared/theme';
import type { StackProps } from '../routes';

function historyOf({ localDate, createdAt, updatedAt, timesReviewed }: StoredNotion): string {
  const { created, edited, reviewed } = strings.notions;
  const edit =
    updatedAt === createdAt ? [] : [edited(dayLabels.date(localDay(new Date(updatedAt))))];
  return [created(dayLabels.date(localDate)), ...edit, reviewed(timesReviewed)].join(' · ');
}

function Details({ notion }: { notion: StoredNotion }): ReactNode {
  const { data: categories = [] } = useCategoriesQuery();
  const [move, { error }] = useMoveNotionMutation();
  return (
    <BodyHeader>
      <Text variant="title" level={2} selectable>
        {notion.title}
      </Text>
      <Text variant="caption" tone="pencil" style={styles.history}>
        {historyOf(notion)}
      </Text>
      <CategoryPicker
        categories={categories}
        value={notion.categoryId}
        onChange={to => move({ id: notion.id, to })}
      />
      <Notice message={error?.message} />
    </BodyHeader>
  );
}

export function NotionScreen({ navigation, route }: StackProps<'Notion'>): ReactNode {
  const { id } = route.params;
  const query = useNotionQuery(id);
  const [remove, removal] = useDeleteNotionMutation();
  const [confirming, setConfirming] = useState(false);

  async function deleteAndLeave(): Promise<void> {
    const { error } = await remove(id);
    if (error) return;
    setConfirming(false);
    navigation.goBack();
  }

  return (
    <Screen
      title={strings.notions.one}
      back={{ onPress: navigation.goBack }}
      actions={
        query.data && (
          <>
            <IconButton label={strings.delete} glyph={Trash} onPress={() => setConfirming(true)} />
            <Button
              label={strings.edit}
              onPress={() => navigation.navigate('EditNotion', { id })}
            />
          </>
        )
      }
    >
      <Loaded query={query}>
        {notion =>
          notion ? (
            <>
              <Details notion={notion} />
              <NotionBody bodyHtml={notion.bodyHtml} />
            </>
          ) : (
            !removal.isSuccess && <Missing title={strings.notions.missing} />
          )
        }
      </Loaded>
      {confirming && (
        <Sheet
          title={strings.notions.deleteTitle}
          message={strings.notions.deleteMessage}
          onClose={() => setConfirming(false)}
        >
          <Notice message={removal.error?.message} />
          <Button
            kind="danger"
            label={strings.notions.deleteNotion}
            disabled={removal.isLoading}
            onPress={deleteAndLeave}
          />
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ history: { marginTop: space.s } });
