import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import clamp from 'lodash/clamp';
import {EyeSelector} from '../../components/EyeSelector';
import {IconButton} from '../../components/IconButton';
import {BackButton} from '../../components/ScreenHeader';
import {StageLayout} from '../../components/StageLayout';
import {useServices} from '../../services/ServicesContext';
import {useSetting} from '../../state/settingsStore';
import {useIsScreenActive} from '../../state/useIsScreenActive';
import {createThemedStyles, radii, spacing} from '../../theme';
import {CameraControls} from './CameraControls';
import {CameraStatus} from './CameraStatus';
import {useCapture} from './useCapture';
import {useTorch} from './useTorch';
import {Viewfinder} from './Viewfinder';

const INITIAL_ZOOM = 2;
// Phones report digital zoom factors of over 100, which would leave the useful range a few points of the slider.
const MAX_ZOOM = 6;

export function LiveCamera({capabilities, onError}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {KeepAwake} = useServices();
  const {top} = useSafeAreaInsets();
  const isScreenActive = useIsScreenActive();
  const zoomRange = {min: capabilities.minZoom, max: Math.min(capabilities.maxZoom, MAX_ZOOM)};
  const [zoom, setZoom] = useState(clamp(INITIAL_ZOOM, zoomRange.min, zoomRange.max));
  const [eye, setEye] = useState('OD');
  const [isUpright, setIsUpright] = useSetting('camera.isUpright', false);
  const cameraRef = useRef(null);
  const capture = useCapture(cameraRef);
  const torch = useTorch({kind: capabilities.torch, isScreenActive, isPaused: capture.frozenUri !== null});

  const stage = (
    <>
      <Viewfinder
        cameraRef={cameraRef}
        frozenUri={capture.frozenUri}
        isUpright={isUpright}
        isActive={isScreenActive}
        zoom={zoom}
        torchLevel={torch.outputLevel}
        onError={onError}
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
        <CameraStatus capture={capture} torch={torch} isUpright={isUpright} />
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
  status: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    bottom: spacing.md,
    minHeight: 44,
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
}));
