import type { FlatList } from 'react-native';

/** Tells a list that has been laid out anew where it is scrolled to. On a phone it knows. */
export const recheckPlace: (list: FlatList | null) => void = () => undefined;
