import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useNavigation} from '@react-navigation/native';
import {Icon} from '../../components/Icon';
import {IconBadge} from '../../components/IconBadge';
import {BottomBar} from '../../components/Screen';
import {SegmentedControl} from '../../components/SegmentedControl';
import {Slider} from '../../components/Slider';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {createThemedStyles, MIN_TOUCH_SIZE, radii, spacing} from '../../theme';
import {PhotoThumbnail} from './PhotoThumbnail';
import {usePhotos} from './usePhotos';

const SIDE_BUTTON_SIZE = 50;

// The controls do not scroll, so their text leaves the height to the preview.
function ControlText(props) {
  return <Text variant="secondary" color="muted" maxFontSizeMultiplier={1.3} {...props} />;
}

function ControlRow({icon, label, children}) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Icon name={icon} size={22} />
      <ControlText style={styles.rowText}>{label}</ControlText>
      {children}
    </View>
  );
}

function SliderRow({icon, ...props}) {
  const styles = useStyles();
  return (
    <ControlRow icon={icon} label={props.label}>
      <Slider style={styles.fill} {...props} />
      <ControlText aria-hidden align="right" style={styles.rowText}>
        {props.valueText}
      </ControlText>
    </ControlRow>
  );
}

function TorchRow({torch: {kind, level, setLevel}}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const rowProps = {icon: level > 0 ? 'flashlight' : 'flashlight-off', label: t('camera.light.label')};
  if (kind === 'dimmable') {
    const valueText = level > 0 ? `${Math.round(100 * level)}%` : t('camera.light.off');
    return <SliderRow {...rowProps} value={level} valueText={valueText} step={0.05} onChange={setLevel} />;
  }
  const options = [
    {value: 0, label: t('camera.light.off')},
    {value: 1, label: t('camera.light.on')},
  ];
  return (
    <ControlRow {...rowProps}>
      {kind === 'onOff' ? (
        <SegmentedControl
          label={rowProps.label}
          options={options}
          value={level}
          onChange={setLevel}
          style={styles.fill}
        />
      ) : (
        <ControlText color="text" style={styles.fill}>
          {t('camera.light.none')}
        </ControlText>
      )}
    </ControlRow>
  );
}

function GalleryButton() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const latestPhoto = usePhotos().data?.[0];
  return (
    <Touchable aria-label={t('camera.photos.title')} onPress={() => navigation.navigate('Photos')}>
      {latestPhoto ? (
        <PhotoThumbnail photo={latestPhoto} size={SIDE_BUTTON_SIZE} />
      ) : (
        <IconBadge icon="image-multiple-outline" tone="neutral" size={SIDE_BUTTON_SIZE} />
      )}
    </Touchable>
  );
}

/** `zoom` holds the props of its Slider. */
export function CameraControls({torch, zoom, capture: {frozenUri, isBusy, toggleFreeze}, onShutter}) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <BottomBar>
      <View style={styles.rows}>
        <TorchRow torch={torch} />
        {zoom.max > zoom.min && (
          <SliderRow
            icon="magnify-plus-outline"
            label={t('camera.zoom')}
            valueText={`${zoom.value.toFixed(1)}×`}
            step={0.1}
            accessibilityStep={0.5}
            {...zoom}
          />
        )}
      </View>
      <View style={styles.row}>
        <View style={styles.leadingSide}>
          <GalleryButton />
        </View>
        <Touchable
          aria-label={t(frozenUri ? 'camera.saveFrame' : 'camera.takePhoto')}
          disabled={isBusy}
          onPress={onShutter}
          style={styles.shutter}
        >
          <View style={styles.shutterCenter}>{frozenUri && <Icon name="check" size={30} color="onAccent" />}</View>
        </Touchable>
        <View style={styles.trailingSide}>
          <Touchable disabled={isBusy} onPress={toggleFreeze} style={styles.freeze}>
            <View style={styles.freezeIcon}>
              <Icon name={frozenUri ? 'play' : 'pause'} color="primary" />
            </View>
            <ControlText>{t(frozenUri ? 'camera.resume' : 'camera.freeze')}</ControlText>
          </Touchable>
        </View>
      </View>
    </BottomBar>
  );
}

const circle = {alignItems: 'center', justifyContent: 'center', borderRadius: radii.round};

const useStyles = createThemedStyles((colors) => ({
  fill: {flex: 1},
  rows: {marginVertical: -6},
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  rowText: {minWidth: 46},
  leadingSide: {flex: 1, alignItems: 'flex-start'},
  trailingSide: {flex: 1, alignItems: 'flex-end'},
  shutter: {...circle, width: 76, height: 76, borderWidth: 4, borderColor: colors.onBrand},
  shutterCenter: {...circle, width: 60, height: 60, backgroundColor: colors.onBrand},
  freeze: {minWidth: 56, alignItems: 'center'},
  freezeIcon: {...circle, width: SIDE_BUTTON_SIZE, height: SIDE_BUTTON_SIZE, backgroundColor: colors.primaryContainer},
}));
