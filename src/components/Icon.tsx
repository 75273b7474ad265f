import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import type { Tone } from './Text';
import { useColors } from './theme';

export type Glyph = LucideIcon;

interface Props {
  glyph: Glyph;
  size?: number;
  tone?: Tone;
  /** Takes the place of the tone. */
  color?: string;
}

/** Always decoration: whatever holds it carries the label. */
export const Icon = memo(function Icon({
  glyph: Drawing,
  size = 22,
  tone = 'ink',
  color,
}: Props): ReactNode {
  const colors = useColors();
  return <Drawing aria-hidden size={size} color={color ?? colors[tone]} strokeWidth={1.8} />;
});
