import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {EmptyState} from '../../components/EmptyState';
import {ScreenHeader} from '../../components/ScreenHeader';

const APPEARANCES = {
  undetermined: {icon: 'camera-iris'},
  denied: {icon: 'camera-lock-outline'},
  noCamera: {icon: 'camera-off-outline'},
  stopped: {icon: 'alert-circle-outline', tone: 'error'},
};

/** Explains why there is no preview. `reason` is a key of APPEARANCES; without one, only the header is shown. */
export function CameraUnavailable({reason, onAction}) {
  const {t} = useTranslation();
  const {top: paddingTop} = useSafeAreaInsets();
  return (
    <>
      <View style={{paddingTop}}>
        <ScreenHeader title={t('camera.title')} backIcon="close" />
      </View>
      {reason && (
        <EmptyState
          {...APPEARANCES[reason]}
          title={t(`camera.unavailable.${reason}.title`)}
          message={t(`camera.unavailable.${reason}.message`)}
          actionLabel={t(`camera.unavailable.${reason}.action`)}
          onAction={onAction}
        />
      )}
    </>
  );
}
