import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useMutedQuery } from '../../../api/hooks/speech';
import type { Sides } from '../../../models/cards/sides';
import { soundsOf } from '../../../models/cards/sounds';

interface CardSounds {
  /** On either side. */
  hasSounds: boolean;
  /** A new list whenever sounds are to start or stop. */
  plays: string[] | undefined;
  /** If the side in view has a sound. */
  replay: (() => void) | undefined;
}

/** The sounds of the side that appears play by themselves, unless muted. */
export function useCardSounds(cardKey: string, sides: Sides, revealed: boolean): CardSounds {
  const { front, back } = useMemo(() => soundsOf(sides), [sides]);
  const hasSounds = front.length + back.length > 0;
  const { data: isMuted, isSuccess } = useMutedQuery(undefined, { skip: !hasSounds });
  const playsUnasked = useIsFocused() && isSuccess && !isMuted;

  const brought = revealed ? back : front;
  const occasion = `${cardKey} ${revealed} ${playsUnasked}`;
  const [playing, setPlaying] = useState<{ occasion: string; files: string[] }>();
  if (hasSounds ? playing?.occasion !== occasion : playing) {
    setPlaying(hasSounds ? { occasion, files: playsUnasked ? [...brought] : [] } : undefined);
  }

  const again = brought.length > 0 ? brought : front;
  return {
    hasSounds,
    plays: playing?.files,
    replay: again.length > 0 ? () => setPlaying({ occasion, files: [...again] }) : undefined,
  };
}
