import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { I18nManager, StyleSheet, View } from 'react-native';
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

const POINTS_SIDEWAYS = /^(Chevron|Arrow)(Left|Right)$/;

/** Always decoration: whatever holds it carries the label. */
export const Icon = memo(function Icon({
  glyph: Drawing,
  size = 22,
  tone = 'ink',
  color,
}: Props): ReactNode {
  const colors = useColors();
  const icon = <Drawing aria-hidden size={size} color={color ?? colors[tone]} strokeWidth={1.8} />;
  // In a right-to-left layout, back is to the right.
  const mirrored = I18nManager.isRTL && POINTS_SIDEWAYS.test(Drawing.displayName ?? '');
  return mirrored ? <View style={styles.mirrored}>{icon}</View> : icon;
});

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
