import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import clamp from 'lodash/clamp';
import {EyeSelector} from '../../components/EyeSelector';
import {IconButton} from '../../components/IconButton';
import {ContentColumn} from '../../components/Screen';
import {BackButton} from '../../components/ScreenHeader';
import {StageLayout} from '../../components/StageLayout';
import {useServices} from '../../services/ServicesContext';
import {useSetting} from '../../state/settingsStore';
import {useIsScreenActive} from '../../state/useIsScreenActive';
import {createThemedStyles, MIN_TOUCH_SIZE, radii, spacing} from '../../theme';
import {CameraControls} from './CameraControls';
import {CameraStatus} from './CameraStatus';
import {CameraUnavailable} from './CameraUnavailable';
import {useCapture} from './useCapture';
import {useTorch} from './useTorch';
import {Viewfinder} from './Viewfinder';

const INITIAL_ZOOM = 2;
// Phones report digital zoom factors of over 100, which would leave the useful range a few points of the slider.
const MAX_ZOOM = 6;

export function LiveCamera({capabilities}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {KeepAwake} = useServices();
  const {top} = useSafeAreaInsets();
  const [hasStopped, setHasStopped] = useState(false);
  const isCameraActive = useIsScreenActive() && !hasStopped;
  const zoomRange = {min: capabilities.minZoom, max: Math.min(capabilities.maxZoom, MAX_ZOOM)};
  const [zoom, setZoom] = useState(clamp(INITIAL_ZOOM, zoomRange.min, zoomRange.max));
  const [eye, setEye] = useState('OD');
  const [isUpright, setIsUpright] = useSetting('camera.isUpright', false);
  const cameraRef = useRef(null);
  const capture = useCapture(cameraRef);
  const torch = useTorch({kind: capabilities.torch, isCameraActive, isPaused: capture.frozenUri !== null});

  // A frozen frame needs no camera, so it stays until it is saved or discarded.
  if (hasStopped && !capture.frozenUri) {
    return <CameraUnavailable reason="stopped" onAction={() => setHasStopped(false)} />;
  }

  const stage = (
    <>
      <Viewfinder
        cameraRef={cameraRef}
        frozenUri={capture.frozenUri}
        isUpright={isUpright}
        isActive={isCameraActive}
        zoom={zoom}
        torchLevel={torch.outputLevel}
        onError={() => setHasStopped(true)}
      />
      <View style={[styles.header, {top}]}>
        <View style={styles.scrim}>
          <BackButton icon="close" />
        </View>
        <EyeSelector value={eye} onChange={setEye} style={styles.eyeSelector} />
        <IconButton
          role="switch"
          aria-checked={isUpright}
          icon="rotate-right"
          label={t('camera.turnUpright')}
          color={isUpright ? 'primary' : 'text'}
          onPress={() => setIsUpright(!isUpright)}
          style={styles.scrim}
        />
      </View>
      <View style={styles.status}>
        <ContentColumn style={styles.statusColumn}>
          <CameraStatus capture={capture} torch={torch} isUpright={isUpright} />
        </ContentColumn>
      </View>
    </>
  );

  return (
    <StageLayout stage={stage}>
      {torch.outputLevel > 0 && <KeepAwake />}
      <CameraControls
        torch={torch}
        zoom={{...zoomRange, value: zoom, onChange: setZoom}}
        capture={capture}
        onShutter={() => capture.takePhoto({eye, isUpright})}
      />
    </StageLayout>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    padding: 6,
  },
  scrim: {borderRadius: radii.round, backgroundColor: colors.backdrop},
  eyeSelector: {flex: 1, maxWidth: 196},
  status: {position: 'absolute', left: 0, right: 0, bottom: spacing.md, pointerEvents: 'box-none'},
  statusColumn: {minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', pointerEvents: 'box-none'},
}));
