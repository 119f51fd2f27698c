import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon} from '../../../components/Icon';
import {useBottomInset} from '../../../components/Screen';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {createThemedStyles, MIN_TOUCH_SIZE, radii, spacing} from '../../../theme';

const KEY_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['sign', '0', '.'],
];
const KEY_GAP = 6;
const MAX_FONT_SCALE = 1.3;

/** The number pad. Phone keypads lack a minus sign or a decimal separator, so the calculators have their own. */
export function NumericKeypad({hasNext, onKeyPress, onNext, onClose}) {
  const {t} = useTranslation(undefined, {keyPrefix: 'calculators.keypad'});
  const styles = useStyles();
  const paddingBottom = Math.max(useBottomInset(), spacing.sm);
  const labelsByKey = {sign: t('sign'), '.': t('decimalPoint')};
  return (
    <View role="group" aria-label={t('title')} style={[styles.keypad, {paddingBottom}]}>
      <View style={styles.columns}>
        <View style={styles.digits}>
          {KEY_ROWS.map((keys) => (
            <View key={keys[0]} style={styles.row}>
              {keys.map((key) => (
                <Touchable key={key} aria-label={labelsByKey[key]} onPress={() => onKeyPress(key)} style={styles.key}>
                  <Text variant="title" weight="medium" maxFontSizeMultiplier={MAX_FONT_SCALE}>
                    {key === 'sign' ? '+/−' : key}
                  </Text>
                </Touchable>
              ))}
            </View>
          ))}
        </View>
        <View style={styles.commands}>
          <Touchable aria-label={t('backspace')} onPress={() => onKeyPress('backspace')} style={styles.command}>
            <Icon name="backspace-outline" size={22} />
          </Touchable>
          <Touchable aria-label={t('close')} onPress={onClose} style={styles.command}>
            <Icon name="keyboard-close-outline" size={22} />
          </Touchable>
          <Touchable onPress={onNext} style={[styles.key, styles.next]}>
            <Text weight="semibold" color="onPrimary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {t(hasNext ? 'next' : 'done')}
            </Text>
          </Touchable>
        </View>
      </View>
    </View>
  );
}

const keyShape = {minHeight: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center', borderRadius: radii.tile};

const useStyles = createThemedStyles((colors) => ({
  keypad: {padding: spacing.sm, borderTopWidth: 1, borderColor: colors.outline, backgroundColor: colors.background},
  columns: {width: '100%', maxWidth: 480, alignSelf: 'center', flexDirection: 'row', gap: KEY_GAP},
  digits: {flex: 3, gap: KEY_GAP},
  commands: {flex: 1, gap: KEY_GAP},
  row: {flexDirection: 'row', gap: KEY_GAP},
  key: {...keyShape, flex: 1, borderWidth: 1, borderColor: colors.outline, backgroundColor: colors.surface},
  command: {...keyShape, backgroundColor: colors.outline},
  next: {borderColor: colors.primary, backgroundColor: colors.primary},
}));
