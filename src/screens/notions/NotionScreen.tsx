import { useIsFocused } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFiles } from '../../api/hooks/files';
import { useListedNotion, useNotionQuery } from '../../api/hooks/journal';
import { useDeleteNotionMutation } from '../../api/hooks/notions';
import { useToday } from '../../api/hooks/useToday';
import { Button, IconButton } from '../../components/controls/Button';
import { Loaded } from '../../components/feedback/Loaded';
import { Missing } from '../../components/feedback/Missing';
import { Notice } from '../../components/feedback/Notice';
import { BodyHeader } from '../../components/layout/BodyHeader';
import { Screen } from '../../components/layout/Screen';
import { Sheet } from '../../components/layout/Sheet';
import { NotionBody } from '../../components/notion/NotionBody';
import { RichTextView } from '../../components/RichText/RichTextView';
import { useAfterPaint } from '../../components/useAfterPaint';
import { hasLaterFormat } from '../../models/body/format';
import { termsBeyond } from '../../models/text/search';
import { strings } from '../../shared/strings';
import type { StackProps } from '../routes';
import { Details } from './view/Details';
import { ListenButton } from './view/ListenButton';
import { Remarks } from './view/Remarks';
import { StrengthBar } from './view/StrengthBar';

const SILENCE: string[] = [];

export function NotionScreen({ navigation, route }: StackProps<'Notion'>): ReactNode {
  const { id, terms } = route.params;
  // From a list, the first frame is drawn with no read at all.
  const listed = useListedNotion(id);
  const isPainted = useAfterPaint(true);
  const { data = listed, ...reading } = useNotionQuery(id, { skip: listed && !isPainted });
  const today = useToday();
  const [remove, removal] = useDeleteNotionMutation();
  const [confirming, setConfirming] = useState(false);

  const title = data?.title ?? '';
  const bodyTerms = useMemo(() => terms && termsBeyond(title, terms), [title, terms]);
  // On a phone the editor has a page of its own, so this one would play on beneath it.
  const page = { files: useFiles(), terms: bodyTerms, plays: useIsFocused() ? undefined : SILENCE };

  const edit = (): void => navigation.navigate('EditNotion', { id });
  const open = (other: string): void => navigation.push('Notion', { id: other });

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
        data && (
          <>
            <ListenButton notion={data} />
            <IconButton label={strings.delete} glyph={Trash} onPress={() => setConfirming(true)} />
            <Button label={strings.edit} onPress={edit} />
          </>
        )
      }
    >
      <Loaded query={{ ...reading, data }}>
        {notion =>
          notion ? (
            <>
              {/* The header's share is of what the bar leaves, or large text would leave no body. */}
              <View style={styles.text}>
                <BodyHeader>
                  <Details notion={notion} today={today} />
                  <Remarks notion={notion} onOpen={open} onEdit={edit} />
                </BodyHeader>
                {hasLaterFormat(notion) ? (
                  <RichTextView html={notion.bodyHtml} {...page} />
                ) : (
                  <NotionBody bodyHtml={notion.bodyHtml} {...page} />
                )}
              </View>
              {!hasLaterFormat(notion) && (
                <StrengthBar notion={notion} today={today} navigation={navigation} />
              )}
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

const styles = StyleSheet.create({ text: { flex: 1 } });
