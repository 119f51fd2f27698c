import clamp from 'lodash/clamp';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text} from '../../components/Text';
import {createThemedStyles, MIN_TOUCH_SIZE, radii, spacing} from '../../theme';

const MIN_LETTER_HEIGHT = 12;
const BUBBLE_SIZE = 64;
const ACCESSIBILITY_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

/** A slider of letters along the right edge. A tap or a drag selects one, which a bubble shows clear of the thumb. */
export function AlphabetIndex({letters, onSelect}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const topRef = useRef(0);
  const [height, setHeight] = useState(0);
  const [selectedIndex, setSelectedIndex] = useState(0);
  const [isDragging, setIsDragging] = useState(false);
  const letterHeight = height / letters.length;
  // On a short screen only some letters are drawn, and a drag still reaches all of them.
  const labelInterval = Math.ceil(MIN_LETTER_HEIGHT / letterHeight);
  const clampIndex = (index) => clamp(index, 0, letters.length - 1);
  const getIndexAt = (pageY) => clampIndex(Math.floor((pageY - topRef.current) / letterHeight));

  function selectIndex(index) {
    setSelectedIndex(index);
    onSelect(letters[index]);
  }

  function startDrag({nativeEvent: {pageY, locationY}}) {
    topRef.current = pageY - locationY;
    setIsDragging(true);
    selectIndex(getIndexAt(pageY));
  }

  function continueDrag({nativeEvent: {pageY}}) {
    if (getIndexAt(pageY) !== selectedIndex) {
      selectIndex(getIndexAt(pageY));
    }
  }

  function stepSelection({nativeEvent: {actionName}}) {
    selectIndex(clampIndex(selectedIndex + (actionName === 'increment' ? 1 : -1)));
  }

  return (
    <View
      accessible
      // iOS derives no trait from role="slider", so VoiceOver could not adjust it.
      accessibilityRole="adjustable"
      aria-label={t('library.alphabetIndex')}
      aria-valuemin={0}
      aria-valuemax={letters.length - 1}
      aria-valuenow={selectedIndex}
      aria-valuetext={letters[selectedIndex]}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={stepSelection}
      onLayout={({nativeEvent}) => setHeight(nativeEvent.layout.height)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={startDrag}
      onResponderMove={continueDrag}
      onResponderRelease={() => setIsDragging(false)}
      onResponderTerminate={() => setIsDragging(false)}
      style={styles.slider}
    >
      {letters.map((letter, index) => (
        <View key={letter} style={styles.cell}>
          {index % labelInterval === 0 && (
            <Text variant="caption" weight="semibold" color="primary" allowFontScaling={false} style={styles.letter}>
              {letter}
            </Text>
          )}
        </View>
      ))}
      {isDragging && (
        <View
          style={[styles.bubble, {top: clamp(selectedIndex * letterHeight - BUBBLE_SIZE / 2, 0, height - BUBBLE_SIZE)}]}
        >
          <Text variant="largeTitle" color="onPrimary" allowFontScaling={false}>
            {letters[selectedIndex]}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  slider: {
    position: 'absolute',
    top: spacing.sm,
    bottom: spacing.sm,
    right: 0,
    width: MIN_TOUCH_SIZE,
    paddingLeft: spacing.md,
    // Makes the slider the target of every touch, so that locationY is relative to it.
    pointerEvents: 'box-only',
    userSelect: 'none',
  },
  cell: {flex: 1, alignItems: 'center', justifyContent: 'center'},
  letter: {lineHeight: MIN_LETTER_HEIGHT + 2},
  bubble: {
    position: 'absolute',
    right: MIN_TOUCH_SIZE + spacing.xl,
    width: BUBBLE_SIZE,
    height: BUBBLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.primary,
    boxShadow: `0 4px 12px ${colors.shadow}`,
  },
}));
