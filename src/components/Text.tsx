import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps, type TextStyle } from 'react-native';
import { serif, textLength } from '../shared/fonts';
import { themedStyles } from './theme';

/** Large type grows less than the rest, or one word would be wider than the screen. */
export const MAX_SCALES: Record<string, number> = {
  display: 1.3,
  title: 1.4,
  heading: 1.7,
  aside: 1.3,
};

const size = (font: number, line: number, maxScale?: number): TextStyle => ({
  fontSize: textLength(font, maxScale),
  lineHeight: textLength(line, maxScale),
});

export const typography = StyleSheet.create({
  display: { ...size(32, 40, MAX_SCALES.display), fontFamily: serif, fontWeight: '700' },
  title: { ...size(24, 31, MAX_SCALES.title), fontFamily: serif, fontWeight: '700' },
  heading: { ...size(18, 25, MAX_SCALES.heading), fontFamily: serif, fontWeight: '700' },
  body: size(16, 22),
  label: { ...size(16, 22), fontWeight: '600' },
  small: size(14, 20),
  caption: size(12, 16),
  /** For what stands around a card or a body. It grows little, so that those keep their room. */
  aside: size(14, 20, MAX_SCALES.aside),
  /** For labels in columns that cannot widen, such as tabs. It ignores the system's text size. */
  fixed: { fontSize: 12, lineHeight: 16 },
  centered: { textAlign: 'center' },
});

export type Tone = 'ink' | 'pencil' | 'accent' | 'onAccent' | 'danger' | 'paper';

interface Props extends TextProps {
  variant?: Exclude<keyof typeof typography, 'centered'>;
  tone?: Tone;
  centered?: boolean;
  /** Makes the text a heading for screen readers. */
  level?: 1 | 2;
}

export function Text({
  variant = 'body',
  tone = 'ink',
  centered,
  level,
  style,
  ...props
}: Props): ReactNode {
  const tones = useTones();
  return (
    <NativeText
      {...(level && { role: 'heading', 'aria-level': level })}
      allowFontScaling={variant !== 'fixed'}
      maxFontSizeMultiplier={MAX_SCALES[variant]}
      {...props}
      style={[typography[variant], tones[tone], centered && typography.centered, style]}
    />
  );
}

const useTones = themedStyles(colors => ({
  ink: { color: colors.ink },
  pencil: { color: colors.pencil },
  accent: { color: colors.accent },
  onAccent: { color: colors.onAccent },
  danger: { color: colors.danger },
  paper: { color: colors.paper },
}));
