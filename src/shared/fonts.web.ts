import type * as Twin from './fonts';
import { CSS_SERIF } from './theme';

const REM = 16;

export const serif: typeof Twin.serif = CSS_SERIF;

// react-native-web accepts CSS lengths, which React Native's style types cannot express.
export const textLength: typeof Twin.textLength = (points, maxScale) => {
  const scaled = `${points / REM}rem`;
  return (maxScale ? `min(${scaled}, ${points * maxScale}px)` : scaled) as unknown as number;
};

export const textScale: typeof Twin.textScale = () =>
  parseFloat(getComputedStyle(document.documentElement).fontSize) / REM;
