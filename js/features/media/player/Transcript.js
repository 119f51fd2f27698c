import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollContent} from '../../../components/Screen';
import {GroupLabel} from '../../../components/SectionTitle';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {createThemedStyles, MIN_TOUCH_SIZE, radii, spacing} from '../../../theme';
import {formatDuration} from '../mediaText';

// A player can report a position just before the one that it was asked to seek to.
const SEEK_TOLERANCE_SEC = 0.1;
const FOLLOW_DELAY_MS = 5000;

/** Scrolls `children` and the cues. It follows the spoken cue, except for FOLLOW_DELAY_MS after the user has scrolled. */
export function Transcript({cues, positionSec, onSeek, children}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const scrollRef = useRef(null);
  const cueOffsets = useRef([]);
  const lastDragTime = useRef(0);
  const currentIndex = cues.findLastIndex(({startSec}) => startSec <= positionSec + SEEK_TOLERANCE_SEC);

  useEffect(() => {
    if (Date.now() - lastDragTime.current > FOLLOW_DELAY_MS) {
      const cueOffset = currentIndex > 0 ? (cueOffsets.current[currentIndex] ?? 0) : 0;
      scrollRef.current.scrollTo({y: Math.max(0, cueOffset - spacing.sm)});
    }
  }, [currentIndex]);

  return (
    <ScrollContent
      ref={scrollRef}
      onScrollBeginDrag={() => (lastDragTime.current = Date.now())}
      contentStyle={styles.content}
    >
      {children}
      {cues.length > 0 && <GroupLabel title={t('media.player.transcript')} style={styles.title} />}
      {cues.map(({startSec, text}, index) => (
        <Touchable
          key={index}
          onLayout={({nativeEvent}) => (cueOffsets.current[index] = nativeEvent.layout.y)}
          onPress={() => onSeek(startSec)}
          style={[styles.cue, index === currentIndex && styles.currentCue]}
        >
          <Text variant="secondary" weight="semibold" color="primary" style={styles.time}>
            {formatDuration(startSec)}
          </Text>
          <Text color={index === currentIndex ? 'text' : 'muted'} style={styles.text}>
            {text}
          </Text>
        </Touchable>
      ))}
    </ScrollContent>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: {gap: 0, paddingTop: spacing.md},
  title: {marginTop: spacing.lg, marginBottom: spacing.sm, paddingHorizontal: 0},
  cue: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: spacing.md,
    marginHorizontal: -spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: 10,
    borderRadius: radii.tile,
  },
  currentCue: {backgroundColor: colors.primaryContainer},
  time: {fontVariant: ['tabular-nums']},
  text: {flex: 1},
}));
