import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ThemeProvider} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {EmptyState, ErrorState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {useServices} from '../../services/ServicesContext';
import {showSnackbar} from '../../state/snackbarStore';
import {viewerTheme} from '../../theme';
import {LiveCamera} from './LiveCamera';
import {useCameraAccess} from './useCameraAccess';

/** Explains why there is no preview. `reason` is a key of camera.access in the translations. */
function AccessState({reason, icon, onAction}) {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon={icon}
      title={t(`camera.access.${reason}.title`)}
      message={t(`camera.access.${reason}.message`)}
      actionLabel={t(`camera.access.${reason}.action`)}
      onAction={onAction}
    />
  );
}

export function CameraScreen({navigation}) {
  const {t} = useTranslation();
  const {cameraPermission} = useServices();
  const {top: paddingTop} = useSafeAreaInsets();
  const {query, wasRefused, requestAccess} = useCameraAccess();
  const [hasFailed, setHasFailed] = useState(false);
  const {permission, capabilities} = query.data ?? {};

  function restartCamera() {
    setHasFailed(false);
    query.refetch();
  }

  function renderUnavailableState() {
    if (hasFailed || query.isError) {
      return (
        <ErrorState title={t('camera.failed.title')} message={t('camera.failed.message')} onRetry={restartCamera} />
      );
    }
    if (query.isPending) {
      return null;
    }
    if (!capabilities) {
      return <AccessState reason="noCamera" icon="camera-off-outline" onAction={() => navigation.replace('Photos')} />;
    }
    if (permission === 'denied' || wasRefused) {
      const openSettings = () => cameraPermission.openSettings().catch(() => showSnackbar(t('camera.settingsFailed')));
      return <AccessState reason="denied" icon="camera-lock-outline" onAction={openSettings} />;
    }
    return <AccessState reason="undetermined" icon="camera-iris" onAction={requestAccess} />;
  }

  return (
    <ThemeProvider theme={viewerTheme}>
      <Screen hasDarkHeader>
        {permission === 'granted' && capabilities && !hasFailed ? (
          <LiveCamera capabilities={capabilities} onError={() => setHasFailed(true)} />
        ) : (
          <>
            <View style={{paddingTop}}>
              <ScreenHeader title={t('camera.title')} backIcon="close" />
            </View>
            {renderUnavailableState()}
          </>
        )}
      </Screen>
    </ThemeProvider>
  );
}
