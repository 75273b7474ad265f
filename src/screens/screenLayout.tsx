import type { NavigationProp, ParamListBase } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScreenCache } from '../api/hooks/ScreenCache';

interface Props {
  navigation: Pick<NavigationProp<ParamListBase>, 'isFocused' | 'addListener'>;
  children: ReactElement;
}

/** What a navigator puts around each screen. */
export const screenLayout = ({ navigation, children }: Props): ReactElement => (
  <ScreenCache screen={navigation}>{children}</ScreenCache>
);
