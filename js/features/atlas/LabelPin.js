import {Animated, View} from 'react-native';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {createThemedStyles, MIN_TOUCH_SIZE} from '../../theme';
import {MAX_PIN_DISTANCE, PIN_RADIUS} from './placePins';

// The leader stops short of the finding, so that it hides nothing.
const LEADER_GAP = 4;
const LEADER_WIDTH = 1.5;
// Android delivers touches only inside a parent's bounds, so the box around a finding contains any pin position.
const BOX_RADIUS = MAX_PIN_DISTANCE + MIN_TOUCH_SIZE / 2;

export function LabelNumber({number, isSelected, isOnPicture}) {
  const styles = useStyles();
  const textColor = isOnPicture ? 'onBrand' : 'text';
  return (
    <View style={[styles.number, isOnPicture && styles.pictureNumber, isSelected && styles.selected]}>
      <Text
        variant="caption"
        weight="bold"
        color={isSelected ? 'onAccent' : textColor}
        allowFontScaling={false}
        selectable={false}
      >
        {number}
      </Text>
    </View>
  );
}

/** A numbered pin and its leader. It scales about the finding, so it keeps its size and target under zoom. */
export function LabelPin({pin: {finding, angle, distance}, number, label, isSelected, inverseScale, onPress}) {
  const styles = useStyles();
  const leaderLength = distance - PIN_RADIUS - LEADER_GAP;
  const boxStyle = {left: finding.x - BOX_RADIUS, top: finding.y - BOX_RADIUS, transform: [{scale: inverseScale}]};
  const leaderStyle = {
    width: leaderLength,
    transform: [{rotate: `${angle}rad`}, {translateX: LEADER_GAP + leaderLength / 2}],
  };
  const pinStyle = {left: BOX_RADIUS + distance * Math.cos(angle), top: BOX_RADIUS + distance * Math.sin(angle)};
  return (
    <Animated.View pointerEvents="box-none" style={[styles.box, boxStyle]}>
      <View style={[styles.leader, isSelected && styles.selected, leaderStyle]} />
      <Touchable aria-label={label} onPress={onPress} style={[styles.touchArea, pinStyle]}>
        <LabelNumber number={number} isSelected={isSelected} isOnPicture />
      </Touchable>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    position: 'absolute',
    width: 2 * BOX_RADIUS,
    height: 2 * BOX_RADIUS,
    alignItems: 'center',
    justifyContent: 'center',
  },
  leader: {
    height: LEADER_WIDTH,
    backgroundColor: colors.onBrand,
    boxShadow: `0 0 0 0.75px ${colors.backdrop}`,
    pointerEvents: 'none',
  },
  touchArea: {
    position: 'absolute',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    margin: -MIN_TOUCH_SIZE / 2,
    borderRadius: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  number: {
    width: 2 * PIN_RADIUS,
    height: 2 * PIN_RADIUS,
    borderRadius: PIN_RADIUS,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceVariant,
  },
  pictureNumber: {borderWidth: 1.5, borderColor: colors.onBrand, backgroundColor: colors.onAccent},
  selected: {backgroundColor: colors.accent},
}));
