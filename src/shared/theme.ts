export interface Colors {
  paper: string;
  surface: string;
  rule: string;
  ink: string;
  pencil: string;
  accent: string;
  onAccent: string;
  /** Between `accent` and `wash`: the ink of a day that is being forgotten. */
  fading: string;
  faded: string;
  wash: string;
  danger: string;
  scrim: string;
}

export type Scheme = 'light' | 'dark';

export const palettes: Record<Scheme, Colors> = {
  light: {
    paper: '#F8F4EB',
    surface: '#FFFDF8',
    rule: '#E2DACA',
    ink: '#24211C',
    pencil: '#675F52',
    accent: '#27488F',
    onAccent: '#FFFDF8',
    fading: '#5872AC',
    faded: '#AFBCD8',
    wash: '#E3E6EE',
    danger: '#AB2B20',
    scrim: 'rgba(36, 33, 28, 0.45)',
  },
  dark: {
    paper: '#191816',
    surface: '#242320',
    rule: '#393631',
    ink: '#EFE9DD',
    pencil: '#ABA394',
    accent: '#9FB8F2',
    onAccent: '#14203B',
    fading: '#7389BB',
    faded: '#414F72',
    wash: '#272E3F',
    danger: '#F59A8E',
    scrim: 'rgba(0, 0, 0, 0.65)',
  },
};

export const space = { xs: 4, s: 8, m: 12, l: 20, xl: 32 } as const;
export const RADIUS = 8;
export const TOUCH_TARGET = 44;
export const COLUMN_WIDTH = 640;
export const CSS_SERIF = "'Iowan Old Style', Georgia, 'Noto Serif', serif";
