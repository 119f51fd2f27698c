import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Button';
import {ButtonRow} from '../../../components/ButtonRow';
import {IconButton} from '../../../components/IconButton';
import {Text} from '../../../components/Text';
import {MIN_TOUCH_SIZE} from '../../../theme';
import {NOMINAL_UNITS_PER_MM} from '../calibration/cardScale';
import {AnswerKeys} from '../run/AnswerKeys';
import {TestLayout} from '../run/TestLayout';
import {ColorPlate} from './ColorPlate';
import {NOTHING_SEEN, PLATES} from './plates';

const PLATE_DIAMETER_MM = 50;
const MAX_DIGIT_COUNT = 2;
const DIGIT_KEYS = [...'1234567890'].map((digit) => ({value: digit, label: digit}));

// A leading zero is dropped, so that "04" answers a plate that shows 4.
const appendDigit = (digits, digit) => String(Number(digits + digit)).slice(0, MAX_DIGIT_COUNT);

export function ColorTest({settings: {plateCount}, display, onFinish, onClose}) {
  const {t} = useTranslation(undefined, {keyPrefix: 'visionTests.color'});
  const [answers, setAnswers] = useState([]);
  const [digits, setDigits] = useState('');
  const plate = PLATES[answers.length];
  const diameter = PLATE_DIAMETER_MM * (display.unitsPerMm ?? NOMINAL_UNITS_PER_MM);

  function changeAnswers(nextAnswers) {
    setDigits('');
    return nextAnswers.length === plateCount ? onFinish({answers: nextAnswers}) : setAnswers(nextAnswers);
  }

  return (
    <TestLayout
      title={t('progress', {number: plate.number, plateCount})}
      progress={answers.length / plateCount}
      onClose={onClose}
      action={
        <IconButton
          icon="undo"
          label={t('previous')}
          disabled={answers.length === 0}
          onPress={() => changeAnswers(answers.slice(0, -1))}
        />
      }
      renderStimulus={({width, height}) => (
        <View accessible role="img" aria-label={t('plate', {number: plate.number})}>
          <ColorPlate plate={plate} size={Math.floor(Math.min(diameter, width, height))} />
        </View>
      )}
    >
      <View style={styles.entry}>
        <Text
          aria-live="polite"
          variant={digits ? 'result' : 'article'}
          color={digits ? 'text' : 'muted'}
          align="center"
          maxFontSizeMultiplier={1}
          style={styles.digits}
        >
          {digits || t('prompt')}
        </Text>
        <IconButton
          icon="backspace-outline"
          label={t('deleteDigit')}
          disabled={!digits}
          onPress={() => setDigits(digits.slice(0, -1))}
        />
      </View>
      <AnswerKeys keys={DIGIT_KEYS} onPress={(digit) => setDigits(appendDigit(digits, digit))} />
      <ButtonRow>
        <Button variant="tonal" label={t('nothingSeen')} onPress={() => changeAnswers([...answers, NOTHING_SEEN])} />
        <Button
          label={t('next')}
          trailingIcon="arrow-right"
          disabled={!digits}
          onPress={() => changeAnswers([...answers, digits])}
        />
      </ButtonRow>
    </TestLayout>
  );
}

const styles = StyleSheet.create({
  entry: {flexDirection: 'row', alignItems: 'center', paddingLeft: MIN_TOUCH_SIZE},
  digits: {flex: 1},
});
