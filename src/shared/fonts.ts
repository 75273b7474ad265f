import { PixelRatio, Platform } from 'react-native';

export const serif: string = Platform.OS === 'ios' ? 'Iowan Old Style' : 'serif';

/** A length that follows the system's text size. React Native scales text by itself. */
export const textLength: (points: number, maxScale?: number) => number = points => points;

export const textScale = (): number => PixelRatio.getFontScale();
