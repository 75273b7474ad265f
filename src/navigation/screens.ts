import { lazyScreen } from './lazyScreen';

export { CalendarScreen } from '../screens/calendar/CalendarScreen';
export { DayScreen } from '../screens/calendar/DayScreen';

// In the order in which they are preloaded.
export const NotionScreen = lazyScreen(
  async () => (await import('../screens/notions/NotionScreen')).NotionScreen,
);
export const EditorScreen = lazyScreen(
  async () => (await import('../screens/editor/EditorScreen')).EditorScreen,
);
export const NotionsScreen = lazyScreen(
  async () => (await import('../screens/notions/NotionsScreen')).NotionsScreen,
);
export const QuizSetupScreen = lazyScreen(
  async () => (await import('../screens/quiz/QuizSetupScreen')).QuizSetupScreen,
);
export const QuizScreen = lazyScreen(
  async () => (await import('../screens/quiz/QuizScreen')).QuizScreen,
);
export const QuizResultScreen = lazyScreen(
  async () => (await import('../screens/quiz/QuizResultScreen')).QuizResultScreen,
);
export const SettingsScreen = lazyScreen(
  async () => (await import('../screens/settings/SettingsScreen')).SettingsScreen,
);
export const CategoriesScreen = lazyScreen(
  async () => (await import('../screens/categories/CategoriesScreen')).CategoriesScreen,
);
export const StatisticsScreen = lazyScreen(
  async () => (await import('../screens/statistics/StatisticsScreen')).StatisticsScreen,
);
export const ImportScreen = lazyScreen(
  async () => (await import('../screens/import/ImportScreen')).ImportScreen,
  { isPreloaded: false },
);
export const SignInScreen = lazyScreen(
  async () => (await import('../screens/signIn/SignInScreen')).SignInScreen,
);
