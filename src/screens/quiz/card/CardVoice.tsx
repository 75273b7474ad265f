import { useIsFocused } from '@react-navigation/native';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeOff from 'lucide-react-native/icons/volume-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMutedQuery, useMuteMutation, useSpeech } from '../../../api/hooks/speech';
import { keepsFocus } from '../../../components/accessibility';
import { IconButton } from '../../../components/controls/Button';
import { useKeys } from '../../../components/controls/keys';
import { useNoVoiceToast } from '../../../components/notion/useNoVoiceToast';
import { strings } from '../../../shared/strings';

interface Props {
  cardKey: string;
  /** Undefined while the card keeps it back. */
  title: string | undefined;
  language: string | null | undefined;
  /** Plays the side's sounds again, if it has any. They then stand in for the system's voice. */
  onReplay: (() => void) | undefined;
}

/** Speaks a card's title as it appears, and again on request. */
export function CardVoice({ cardKey, title, language, onReplay }: Props): ReactNode {
  const { data: isMuted, isSuccess } = useMutedQuery();
  const [mute] = useMuteMutation();
  const isFocused = useIsFocused();
  const text = isFocused && !onReplay ? title : undefined;
  const occasion = isSuccess && !isMuted ? cardKey : undefined;
  const speak = useSpeech({ text, language, occasion, onNoVoice: useNoVoiceToast() });
  const listen = onReplay ?? speak;
  const canListen = Boolean(onReplay || (title && language));
  useKeys(isFocused && canListen ? { l: listen } : {});

  return (
    <View style={styles.buttons}>
      <IconButton
        label={strings.cards.listen}
        glyph={Volume2}
        disabled={!canListen}
        onPress={listen}
        {...keepsFocus}
      />
      <IconButton
        label={strings.cards.mute}
        glyph={VolumeOff}
        choice={{ role: 'toggle', chosen: Boolean(isMuted) }}
        onPress={() => mute(!isMuted)}
        {...keepsFocus}
      />
    </View>
  );
}

const styles = StyleSheet.create({ buttons: { flexDirection: 'row' } });
