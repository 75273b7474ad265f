import type { NavigationState, NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { Day } from '../shared/days';

// Params are only ids and dates, so that every screen can be rebuilt from its URL.

export type TabParams = {
  Calendar: undefined;
  Notions: undefined;
  QuizSetup: undefined;
  Statistics: undefined;
  Settings: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Day: { day: Day };
  /** `from` is the day that was being viewed, and `categoryId` the category to start in. */
  NewNotion: { from?: Day; categoryId?: string } | undefined;
  EditNotion: { id: string };
  /** `terms` are what found it. They are the learner's own words, and so stay out of the URL. */
  Notion: { id: string; terms?: string[] };
  Categories: undefined;
  Import: undefined;
  Quiz: { id: string };
  QuizResult: { id: string };
  SignIn: undefined;
  ResetPassword: undefined;
  NotFound: undefined;
};

export type StackProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

export interface TabProps {
  navigation: Pick<NativeStackNavigationProp<StackParams>, 'navigate'>;
}

/** The action that begins selecting in a tab. It stays in the tabs' history until Back ends it. */
export const SELECTING = { type: 'selecting' } as const;

export const isSelecting = ({ history }: Pick<NavigationState, 'history'>): boolean =>
  (history?.at(-1) as { type: string } | undefined)?.type === SELECTING.type;
