import {useTranslation} from 'react-i18next';
import {ThemeProvider} from 'react-native-paper';
import {useNavigation} from '@react-navigation/native';
import {Screen} from '../../components/Screen';
import {useServices} from '../../services/ServicesContext';
import {showSnackbar} from '../../state/snackbarStore';
import {viewerTheme} from '../../theme';
import {CameraUnavailable} from './CameraUnavailable';
import {LiveCamera} from './LiveCamera';
import {useCameraAccess} from './useCameraAccess';

function CameraContent() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {cameraPermission} = useServices();
  const {query, wasRefused, requestAccess} = useCameraAccess();
  const openSettings = () => cameraPermission.openSettings().catch(() => showSnackbar(t('camera.settingsFailed')));

  if (!query.data) {
    return <CameraUnavailable reason={query.isError ? 'stopped' : undefined} onAction={query.refetch} />;
  }
  const {permission, capabilities} = query.data;
  if (!capabilities) {
    return <CameraUnavailable reason="noCamera" onAction={() => navigation.replace('Photos')} />;
  }
  if (permission === 'granted') {
    return <LiveCamera capabilities={capabilities} />;
  }
  if (permission === 'denied' || wasRefused) {
    return <CameraUnavailable reason="denied" onAction={openSettings} />;
  }
  return <CameraUnavailable reason="undetermined" onAction={requestAccess} />;
}

export function CameraScreen() {
  return (
    <ThemeProvider theme={viewerTheme}>
      <Screen hasDarkHeader>
        <CameraContent />
      </Screen>
    </ThemeProvider>
  );
}
