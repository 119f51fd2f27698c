import {useState} from 'react';
import {useNavigationContainerRef} from '@react-navigation/native';
import {t} from 'i18next';
import {AppProviders} from './AppProviders';
import {ErrorState} from './components/EmptyState';
import {ErrorBoundary} from './components/ErrorBoundary';
import {useSessionEffects} from './features/account/useSessionEffects';
import {ForumUpdates} from './features/community/ForumUpdates';
import {useResumeDownloads} from './features/media/downloads/useDownloads';
import {PatientModeGate} from './features/patient/PatientModeGate';
import {StartupGate} from './features/startup/StartupGate';
import {useBackgroundSync} from './features/sync/useBackgroundSync';
import {AppNavigator} from './navigation/AppNavigator';
import {createQueryClient} from './state/createQueryClient';

const renderAppFailure = (retry) => <ErrorState message={t('common.error.appMessage')} onRetry={retry} />;

function AppContent() {
  const navigationRef = useNavigationContainerRef();
  useSessionEffects(navigationRef);
  useBackgroundSync();
  useResumeDownloads();
  return (
    <PatientModeGate>
      <AppNavigator navigationRef={navigationRef} />
    </PatientModeGate>
  );
}

/** @param {{services: import('./services/ServicesContext').Services}} props */
export function App({services}) {
  const [queryClient] = useState(createQueryClient);
  return (
    <AppProviders services={services} queryClient={queryClient}>
      <ErrorBoundary renderFallback={renderAppFailure}>
        <StartupGate>
          <AppContent />
          <ForumUpdates />
        </StartupGate>
      </ErrorBoundary>
    </AppProviders>
  );
}
