import {useEffect} from 'react';
import {StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {PaperProvider} from 'react-native-paper';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';
import {QueryClientProvider} from '@tanstack/react-query';
import {SnackbarHost} from './components/SnackbarHost';
import {useAppTheme} from './features/me/useAppearance';
import './locales';
import {ServicesContext} from './services/ServicesContext';
import {useConnectivityStore} from './state/connectivityStore';

export function AppProviders({services, queryClient, children}) {
  const theme = useAppTheme();
  useEffect(() => services.network.subscribe((state) => useConnectivityStore.setState(state)), [services]);
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <GestureHandlerRootView style={[styles.root, {backgroundColor: theme.colors.background}]}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <PaperProvider theme={theme}>
              {children}
              <SnackbarHost />
            </PaperProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </QueryClientProvider>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({root: {flex: 1}});
