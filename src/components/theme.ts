import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { palettes, type Colors, type Scheme } from '../shared/theme';

export const SchemeContext = createContext<Scheme>('light');

export const useScheme = (): Scheme => use(SchemeContext);

export const useColors = (): Colors => palettes[useScheme()];

type Styles = Parameters<typeof StyleSheet.create>[0];

/** Makes a hook that gives the styles for the current scheme, each set built once. */
export function themedStyles<T extends Styles>(build: (colors: Colors) => T): () => Readonly<T> {
  const built: Partial<Record<Scheme, Readonly<T>>> = {};
  return function useStyles() {
    const scheme = useScheme();
    return (built[scheme] ??= StyleSheet.create(build(palettes[scheme])));
  };
}
