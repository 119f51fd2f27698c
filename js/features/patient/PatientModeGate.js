import {useLayoutEffect, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {NavigationContainer} from '@react-navigation/native';
import {createStackNavigator} from '@react-navigation/stack';
import {useSnackbarStore} from '../../state/snackbarStore';
import {createNavigationTheme, useTheme} from '../../theme';
import {usePatientSession} from './mode/patientMode';
import {PatientScreen} from './mode/PatientScreen';

const Stack = createStackNavigator();
const STACK_OPTIONS = {headerShown: false, cardStyle: {flex: 1}};
const DOCUMENT_TITLE_OPTIONS = {enabled: false};

// A snackbar is drawn above the gate, and its text and action are the clinician's.
function suppressSnackbars() {
  const removeSnackbar = ({snackbar}) => snackbar && useSnackbarStore.setState({snackbar: null});
  removeSnackbar(useSnackbarStore.getState());
  return useSnackbarStore.subscribe(removeSnackbar);
}

// With one route and no linking, this navigator gives the shared components their context and leads nowhere.
function PatientNavigator({session}) {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  useLayoutEffect(suppressSnackbars, []);
  return (
    <NavigationContainer theme={navigationTheme} documentTitle={DOCUMENT_TITLE_OPTIONS}>
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="Patient">{() => <PatientScreen session={session} />}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>
  );
}

/** In patient mode, shows the locked view instead of its children, which stay mounted and keep their state. */
export function PatientModeGate({children}) {
  const session = usePatientSession();
  return (
    <>
      <View aria-hidden={session !== null} collapsable={false} style={session ? styles.hidden : styles.visible}>
        {children}
      </View>
      {session && <PatientNavigator session={session} />}
    </>
  );
}

const styles = StyleSheet.create({visible: {flex: 1}, hidden: {display: 'none'}});
