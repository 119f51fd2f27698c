import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useNavigation} from '@react-navigation/native';
import {Badge} from '../../components/Badge';
import {Notice} from '../../components/Notice';
import {StorageFullError} from './saveFrame';
import {TORCH_TIMEOUT_MS} from './useTorch';

/** The one message over the preview that matters most at the moment. */
export function CameraStatus({capture: {error, frozenUri, savedPhoto}, torch, isUpright}) {
  const {t} = useTranslation();
  const navigation = useNavigation();

  if (error instanceof StorageFullError) {
    return (
      <Notice
        tone="error"
        message={t('camera.status.storageFull')}
        actionLabel={t('camera.status.manageStorage')}
        onAction={() => navigation.navigate('Storage')}
      />
    );
  }
  if (error) {
    return <Notice tone="error" message={t('camera.status.captureFailed')} />;
  }
  if (frozenUri) {
    return <Badge tone="primary" icon="pause" label={t('camera.status.frozen')} style={styles.badge} />;
  }
  if (savedPhoto) {
    return (
      <Notice
        tone="success"
        message={t('camera.status.saved', {eye: t(`taxonomy.eyes.${savedPhoto.eye}`)})}
        actionLabel={t('camera.status.addNote')}
        onAction={() => navigation.navigate('Photo', {photoId: savedPhoto.id, isEditing: true})}
      />
    );
  }
  if (torch.kind !== 'none' && torch.level === 0) {
    return (
      <Notice
        tone={torch.hasTimedOut ? 'warning' : 'neutral'}
        icon="flashlight-off"
        message={t(`camera.status.${torch.hasTimedOut ? 'lightTimedOut' : `lightOff.${torch.kind}`}`, {
          seconds: TORCH_TIMEOUT_MS / 1000,
        })}
        actionLabel={t('camera.status.turnOn')}
        onAction={torch.turnOn}
      />
    );
  }
  return (
    <Badge icon="rotate-right" label={t(`camera.status.${isUpright ? 'upright' : 'inverted'}`)} style={styles.badge} />
  );
}

const styles = StyleSheet.create({badge: {alignSelf: 'center', maxWidth: '100%'}});
