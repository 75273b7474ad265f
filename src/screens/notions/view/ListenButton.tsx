import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactNode } from 'react';
import { useCategoriesQuery, type StoredNotion } from '../../../api/hooks/journal';
import { useSpeech } from '../../../api/hooks/speech';
import { IconButton } from '../../../components/controls/Button';
import { useNoVoiceToast } from '../../../components/notion/useNoVoiceToast';
import { strings } from '../../../shared/strings';

/** Speaks a notion's title, if its category has a language. */
export function ListenButton({ notion }: { notion: StoredNotion }): ReactNode {
  const { data: categories } = useCategoriesQuery();
  const language = categories?.find(({ id }) => id === notion.categoryId)?.language;
  const listen = useSpeech({ text: notion.title, language, onNoVoice: useNoVoiceToast() });
  return language && <IconButton label={strings.cards.listen} glyph={Volume2} onPress={listen} />;
}
