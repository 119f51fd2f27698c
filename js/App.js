import {useState} from 'react';
import {t} from 'i18next';
import {AppProviders} from './AppProviders';
import {ErrorState} from './components/EmptyState';
import {ErrorBoundary} from './components/ErrorBoundary';
import {StartupGate} from './features/startup/StartupGate';
import {AppNavigator} from './navigation/AppNavigator';
import {createQueryClient} from './state/createQueryClient';

const renderAppFailure = (retry) => <ErrorState message={t('common.error.appMessage')} onRetry={retry} />;

/** @param {{services: import('./services/ServicesContext').Services}} props */
export function App({services}) {
  const [queryClient] = useState(createQueryClient);
  return (
    <AppProviders services={services} queryClient={queryClient}>
      <ErrorBoundary renderFallback={renderAppFailure}>
        <StartupGate>
          <AppNavigator />
        </StartupGate>
      </ErrorBoundary>
    </AppProviders>
  );
}
