import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconButton} from '../../../components/IconButton';
import {BottomBar} from '../../../components/Screen';
import {Slider} from '../../../components/Slider';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {createThemedStyles, MIN_TOUCH_SIZE, spacing} from '../../../theme';
import {formatDuration} from '../mediaText';

const SKIP_SEC = 10;

function Scrubber({playback: {positionSec, durationSec, seekTo}}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const [draggedSec, setDraggedSec] = useState(null);
  const shownSec = draggedSec ?? positionSec;
  const [position, duration] = [shownSec, durationSec].map(formatDuration);

  function finishDrag(targetSec) {
    seekTo(targetSec);
    setDraggedSec(null);
  }

  return (
    <View style={styles.scrubber}>
      <Text variant="secondary" color="muted" style={styles.time}>
        {position}
      </Text>
      <Slider
        label={t('media.player.position')}
        value={shownSec}
        valueText={t('media.player.positionValue', {position, duration})}
        max={durationSec}
        accessibilityStep={SKIP_SEC}
        onChange={setDraggedSec}
        onCommit={finishDrag}
        style={styles.slider}
      />
      <Text variant="secondary" color="muted" style={styles.time}>
        {duration}
      </Text>
    </View>
  );
}

/** The scrubber and the transport buttons. `children` is one more button, opposite the speed. */
export function PlayerControls({playback, children}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {isPlaying, hasEnded, positionSec, rate, seekTo} = playback;
  const pausedAction = hasEnded ? 'replay' : 'play';
  const mainAction = isPlaying ? 'pause' : pausedAction;
  return (
    <BottomBar>
      <Scrubber playback={playback} />
      <View style={styles.buttons}>
        <Touchable aria-label={t('media.player.speed', {rate})} onPress={playback.cycleRate} style={styles.side}>
          <Text weight="semibold" color="primary" maxFontSizeMultiplier={1.3}>
            {rate}×
          </Text>
        </Touchable>
        <IconButton
          icon="rewind-10"
          size={28}
          label={t('media.player.skipBack', {seconds: SKIP_SEC})}
          onPress={() => seekTo(positionSec - SKIP_SEC)}
        />
        <IconButton
          icon={mainAction}
          size={32}
          color="onPrimary"
          label={t(`media.player.${mainAction}`)}
          onPress={playback.togglePlaying}
          style={styles.mainButton}
        />
        <IconButton
          icon="fast-forward-10"
          size={28}
          label={t('media.player.skipForward', {seconds: SKIP_SEC})}
          onPress={() => seekTo(positionSec + SKIP_SEC)}
        />
        <View style={styles.side}>{children}</View>
      </View>
    </BottomBar>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrubber: {flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginVertical: -spacing.sm},
  slider: {flex: 1},
  time: {fontVariant: ['tabular-nums']},
  buttons: {flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between'},
  side: {width: 56, minHeight: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center'},
  mainButton: {width: 60, height: 60, backgroundColor: colors.primary},
}));
