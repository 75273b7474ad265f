import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactNode } from 'react';
import { Missing } from '../components/feedback/Missing';
import { Screen } from '../components/layout/Screen';
import { useColors, useScheme } from '../components/theme';
import { Reminders } from '../screens/reminder/Reminders';
import { isSelecting, type StackParams, type StackProps, type TabParams } from '../screens/routes';
import { screenLayout } from '../screens/screenLayout';
import { FirstScreen } from '../screens/startup/FirstScreen';
import { SyncStrip } from '../screens/startup/SyncStrip';
import { strings } from '../shared/strings';
import { linking } from './linking';
import * as screens from './screens';
import { withSelecting } from './selecting';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParams>();
const Stack = createNativeStackNavigator<StackParams>();

const NO_HEADER = { headerShown: false };
const DOCUMENT_TITLE = { formatter: () => strings.appName };

/** A selection's actions take the place of the tabs. */
const tabBar = (props: BottomTabBarProps): ReactNode =>
  !isSelecting(props.state) && (
    <>
      <SyncStrip isInSettings={props.state.routes[props.state.index]?.name === 'Settings'} />
      <TabBar {...props} />
    </>
  );

const Tabs = (props: StackProps<'Tabs'>): ReactNode => (
  <FirstScreen {...props}>
    <Tab.Navigator
      screenOptions={NO_HEADER}
      screenLayout={screenLayout}
      detachInactiveScreens
      tabBar={tabBar}
      UNSTABLE_router={withSelecting}
    >
      <Tab.Screen name="Calendar" component={screens.CalendarScreen} />
      <Tab.Screen name="Notions" component={screens.NotionsScreen} />
      <Tab.Screen name="QuizSetup" component={screens.QuizSetupScreen} />
      <Tab.Screen name="Statistics" component={screens.StatisticsScreen} />
      <Tab.Screen name="Settings" component={screens.SettingsScreen} />
    </Tab.Navigator>
  </FirstScreen>
);

const NotFound = ({ navigation }: StackProps<'NotFound'>): ReactNode => (
  <Screen title={strings.appName} back={{ onPress: navigation.goBack }}>
    <Missing title={strings.failure.missingPage} />
  </Screen>
);

export function Navigator(): ReactNode {
  const { paper } = useColors();
  const dark = useScheme() === 'dark';
  const theme = useMemo(
    () => ({ ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, background: paper } }),
    [dark, paper],
  );

  return (
    <NavigationContainer theme={theme} linking={linking} documentTitle={DOCUMENT_TITLE}>
      <Stack.Navigator screenOptions={NO_HEADER}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Day" component={screens.DayScreen} />
        <Stack.Screen name="NewNotion" component={screens.EditorScreen} />
        <Stack.Screen name="EditNotion" component={screens.EditorScreen} />
        <Stack.Screen name="Notion" component={screens.NotionScreen} />
        <Stack.Screen name="Categories" component={screens.CategoriesScreen} />
        <Stack.Screen name="Import" component={screens.ImportScreen} />
        {/* Without the back swipe, dragging a wide table cannot end the quiz. */}
        <Stack.Screen
          name="Quiz"
          component={screens.QuizScreen}
          options={{ gestureEnabled: false }}
        />
        <Stack.Screen name="QuizResult" component={screens.QuizResultScreen} />
        <Stack.Screen
          name="SignIn"
          component={screens.SignInScreen}
          options={{ animation: 'fade' }}
        />
        <Stack.Screen name="ResetPassword" component={screens.SignInScreen} />
        <Stack.Screen name="NotFound" component={NotFound} />
      </Stack.Navigator>
      <Reminders />
    </NavigationContainer>
  );
}
