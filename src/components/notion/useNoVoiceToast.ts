import { languageName } from '../../models/language';
import { strings } from '../../shared/strings';
import { useToast } from '../feedback/Toast';

export function useNoVoiceToast(): (language: string) => void {
  const toast = useToast();
  return language => toast(strings.cards.noVoice(languageName(language)));
}
