import {View} from 'react-native';
import chunk from 'lodash/chunk';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {createThemedStyles, MIN_TOUCH_SIZE, radii, spacing} from '../../../theme';
import {useIsTallWindow} from './useIsTallWindow';

const KEYS_PER_ROW = 5;
const TALL_KEY_HEIGHT = 64;

/** Large keys for a patient: {value, label, icon?}[]. onPress receives the value. */
export function AnswerKeys({keys, onPress}) {
  const styles = useStyles();
  const height = useIsTallWindow() ? TALL_KEY_HEIGHT : MIN_TOUCH_SIZE;
  return chunk(keys, KEYS_PER_ROW).map((rowKeys) => (
    <View key={rowKeys[0].value} style={styles.row}>
      {rowKeys.map(({value, label, icon}) => (
        <Touchable key={value} aria-label={label} onPress={() => onPress(value)} style={[styles.key, {height}]}>
          {icon ? (
            <Icon name={icon} size={34} />
          ) : (
            <Text variant="largeTitle" weight="semibold" maxFontSizeMultiplier={1}>
              {label}
            </Text>
          )}
        </Touchable>
      ))}
    </View>
  ));
}

const useStyles = createThemedStyles((colors) => ({
  row: {flexDirection: 'row', gap: spacing.sm},
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    backgroundColor: colors.surfaceVariant,
  },
}));
