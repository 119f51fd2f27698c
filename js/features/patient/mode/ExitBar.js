import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Animated, Easing, Pressable, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useMutation} from '@tanstack/react-query';
import {Icon} from '../../../components/Icon';
import {ContentColumn} from '../../../components/Screen';
import {Text} from '../../../components/Text';
import {useAnnouncement} from '../../../components/useAnnouncement';
import {useServices} from '../../../services/ServicesContext';
import {createThemedStyles, MIN_TOUCH_SIZE, radii, spacing} from '../../../theme';
import {exitPatientMode} from './patientMode';

const LONG_PRESS_MS = 1000;
const RELEASE_MS = 150;

function LongPressButton({onPress, onLongPress}) {
  const {t} = useTranslation(undefined, {keyPrefix: 'patient.mode'});
  const styles = useStyles();
  const [progress] = useState(() => new Animated.Value(0));
  const width = progress.interpolate({inputRange: [0, 1], outputRange: ['0%', '100%']});
  const animateProgress = (toValue, duration) =>
    Animated.timing(progress, {toValue, duration, easing: Easing.linear, useNativeDriver: false}).start();
  return (
    <Pressable
      role="button"
      accessibilityHint={t('exitHint')}
      // Without a label, VoiceOver lists the action as "longpress".
      accessibilityActions={[{name: 'longpress', label: t('exit')}]}
      onAccessibilityAction={({nativeEvent}) => nativeEvent.actionName === 'longpress' && onLongPress()}
      delayLongPress={LONG_PRESS_MS}
      onPressIn={() => animateProgress(1, LONG_PRESS_MS)}
      onPressOut={() => animateProgress(0, RELEASE_MS)}
      onPress={onPress}
      onLongPress={onLongPress}
      style={styles.touchArea}
    >
      <View style={styles.button}>
        <Animated.View style={[styles.progress, {width}]} />
        <Icon name="lock-outline" size={16} color="accent" style={styles.icon} />
        <Text variant="secondary" weight="semibold" color="onBrand" maxFontSizeMultiplier={1.3} style={styles.label}>
          {t('exit')}
        </Text>
      </View>
    </Pressable>
  );
}

export function ExitBar() {
  const {t} = useTranslation(undefined, {keyPrefix: 'patient.mode'});
  const services = useServices();
  const styles = useStyles();
  const {top} = useSafeAreaInsets();
  const [statusKey, setStatusKey] = useState('title');
  useAnnouncement(t(statusKey));
  const exit = useMutation({
    mutationFn: () => exitPatientMode(services),
    // The bar is still mounted only if the prompt was canceled or failed.
    onSettled: () => setStatusKey('stillLocked'),
  });
  return (
    <View style={[styles.bar, {paddingTop: top}]}>
      <ContentColumn style={styles.row}>
        <Text
          aria-live="polite"
          weight="semibold"
          color="onBrand"
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
          style={styles.status}
        >
          {t(statusKey)}
        </Text>
        <LongPressButton onPress={() => setStatusKey('holdLonger')} onLongPress={() => exit.mutate()} />
      </ContentColumn>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {paddingBottom: 2, backgroundColor: colors.brand},
  row: {flexDirection: 'row', alignItems: 'center', gap: 0},
  status: {flex: 1},
  touchArea: {minHeight: MIN_TOUCH_SIZE, justifyContent: 'center'},
  button: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.brandContainer,
    overflow: 'hidden',
  },
  progress: {position: 'absolute', top: 0, bottom: 0, left: 0, backgroundColor: colors.accent, opacity: 0.35},
  icon: {marginLeft: spacing.md},
  label: {marginLeft: 6, marginRight: 14},
}));
