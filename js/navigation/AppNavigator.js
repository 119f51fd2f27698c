import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {NavigationContainer} from '@react-navigation/native';
import {createStackNavigator} from '@react-navigation/stack';
import {ErrorState} from '../components/EmptyState';
import {ErrorBoundary} from '../components/ErrorBoundary';
import {Screen} from '../components/Screen';
import {ScreenHeader} from '../components/ScreenHeader';
import {useIsPatientMode} from '../features/patient/mode/patientMode';
import {useServices} from '../services/ServicesContext';
import {createNavigationTheme, useTheme} from '../theme';
import {linkingOptions} from './linking';
import {ROUTES, TABS} from './routes';
import {TabBar} from './TabBar';

const Stack = createStackNavigator();
const Tab = createBottomTabNavigator();

const STACK_OPTIONS = {
  headerShown: false,
  // A card without a bounded height, or a detached one, makes FlashList mount every row.
  cardStyle: {flex: 1},
  detachPreviousScreen: false,
  // With the default of 50, the iOS back swipe takes a drag on a slider's thumb or a zoomed picture near the left edge.
  gestureResponseDistance: 20,
};
const TAB_OPTIONS = {headerShown: false};
const DOCUMENT_TITLE_OPTIONS = {enabled: false};

function ScreenFailure({canGoBack, onRetry}) {
  const {t} = useTranslation();
  return (
    <Screen>
      {canGoBack && <ScreenHeader />}
      <ErrorState message={t('common.error.screenMessage')} onRetry={onRetry} />
    </Screen>
  );
}

function renderScreenLayout({children, navigation}) {
  return (
    <ErrorBoundary renderFallback={(retry) => <ScreenFailure canGoBack={navigation.canGoBack()} onRetry={retry} />}>
      {children}
    </ErrorBoundary>
  );
}

function ScreenStack({routes}) {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS} screenLayout={renderScreenLayout}>
      {routes.map(({name, component, options, getId}) => (
        <Stack.Screen key={name} name={name} component={component} options={options} getId={getId} />
      ))}
    </Stack.Navigator>
  );
}

function Tabs() {
  return (
    <Tab.Navigator screenOptions={TAB_OPTIONS} tabBar={(props) => <TabBar {...props} />}>
      {TABS.map((firstRoute) => (
        <Tab.Screen key={firstRoute.name} name={`${firstRoute.name}Tab`}>
          {() => <ScreenStack routes={[firstRoute, ...ROUTES.filter(({tab}) => tab)]} />}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
}

export function AppNavigator({navigationRef}) {
  const theme = useTheme();
  const {linking} = useServices();
  const isPatientMode = useIsPatientMode();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      linking={{...linkingOptions, ...linking, enabled: !isPatientMode}}
      documentTitle={DOCUMENT_TITLE_OPTIONS}
    >
      <ScreenStack routes={[{name: 'Tabs', component: Tabs}, ...ROUTES]} />
    </NavigationContainer>
  );
}
