import { getPathFromState, getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import type { StackParams } from '../screens/routes';
import { isDay } from '../shared/days';

const withoutTerms = (path: string): string => path.replace(/[?&]terms=[^&]*/g, '');

export const linking: LinkingOptions<StackParams> = {
  prefixes: [],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Calendar: '',
          Notions: 'notions',
          QuizSetup: 'quiz',
          Statistics: 'statistics',
          Settings: 'settings',
        },
      },
      Day: 'day/:day',
      NewNotion: 'new',
      Notion: 'notions/:id',
      EditNotion: 'notions/:id/edit',
      Categories: 'categories',
      Import: 'import',
      Quiz: 'quiz/:id',
      QuizResult: 'quiz/:id/result',
      SignIn: 'sign-in',
      ResetPassword: 'reset-password',
      NotFound: '*',
    },
  },
  getPathFromState: (state, options) => withoutTerms(getPathFromState(state, options)),
  getStateFromPath(path, options) {
    const state = getStateFromPath(withoutTerms(path), options);
    const { name, params } = state?.routes.at(-1) ?? {};
    const isNoDay = name === 'Day' && !isDay((params as StackParams['Day']).day);
    return isNoDay ? getStateFromPath('/not-found', options) : state;
  },
};
