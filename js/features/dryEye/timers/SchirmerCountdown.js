import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, Vibration, View} from 'react-native';
import {Icon} from '../../../components/Icon';
import {IconButton} from '../../../components/IconButton';
import {Notice} from '../../../components/Notice';
import {ProgressBar} from '../../../components/ProgressBar';
import {ContentColumn} from '../../../components/Screen';
import {formatTime} from '../../../format/dates';
import {useServices} from '../../../services/ServicesContext';
import {radii, spacing, useTheme} from '../../../theme';
import {PinnedText} from '../../calculators/result/PinnedText';
import {useElapsedMs} from './useElapsedMs';

const DURATION_MS = 5 * 60 * 1000;
const REFRESH_INTERVAL_MS = 250;
const VIBRATION_PATTERN_MS = [0, 400, 200, 400];

function formatCountdown(remainingMs) {
  const totalSeconds = Math.ceil(remainingMs / 1000);
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}

function useVibrationAt(timestamp) {
  useEffect(() => {
    const delayMs = timestamp - Date.now();
    const timeoutId = delayMs > 0 ? setTimeout(() => Vibration.vibrate(VIBRATION_PATTERN_MS), delayMs) : undefined;
    return () => clearTimeout(timeoutId);
  }, [timestamp]);
}

/** The five minutes of a Schirmer test. It stays above every step, so other tests can be entered meanwhile. */
export function SchirmerCountdown({startedAt, onDismiss}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {KeepAwake} = useServices();
  const endsAt = startedAt + DURATION_MS;
  const elapsedMs = useElapsedMs(startedAt, REFRESH_INTERVAL_MS);
  useVibrationAt(endsAt);
  return (
    <ContentColumn style={styles.column}>
      {elapsedMs >= DURATION_MS ? (
        <Notice
          tone="warning"
          icon="timer-sand-complete"
          message={t('dryEye.schirmer.finished', {time: formatTime(endsAt)})}
          actionLabel={t('common.done')}
          onAction={onDismiss}
        />
      ) : (
        <View style={[styles.banner, {backgroundColor: colors.primaryContainer}]}>
          {/* Timers stop when the screen locks, and the vibration would come late. */}
          <KeepAwake />
          <Icon name="timer-sand" size={18} color="primary" />
          <PinnedText role="timer" weight="semibold" color="primary" style={styles.time}>
            {t('dryEye.schirmer.remaining', {time: formatCountdown(DURATION_MS - elapsedMs)})}
          </PinnedText>
          <ProgressBar
            fraction={elapsedMs / DURATION_MS}
            style={[styles.progress, {backgroundColor: colors.surface}]}
          />
          <IconButton icon="close" size={20} color="primary" label={t('dryEye.schirmer.cancel')} onPress={onDismiss} />
        </View>
      )}
    </ContentColumn>
  );
}

const styles = StyleSheet.create({
  column: {paddingBottom: spacing.sm},
  banner: {flexDirection: 'row', alignItems: 'center', gap: 10, paddingLeft: spacing.md, borderRadius: radii.tile},
  time: {flexShrink: 1, fontVariant: ['tabular-nums']},
  progress: {flex: 1},
});
