import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Button';
import {Chip, ChipGroup} from '../../../components/Chip';
import {FieldError} from '../../../components/FieldError';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {Sheet} from '../../../components/Sheet';
import {Text} from '../../../components/Text';
import {useServices} from '../../../services/ServicesContext';
import {useSetting} from '../../../state/settingsStore';
import {MIN_TOUCH_SIZE} from '../../../theme';
import {formatNumber} from '../../calculators/formatNumbers';
import {hasEntry} from '../../calculators/formulas/activeFields';
import {meetsCutoff} from '../../calculators/formulas/dryEye/status';
import {roundTo} from '../../calculators/formulas/numbers';
import {BREAKUP_TEST_KEYS} from '../state/sections';
import {useWorkup} from '../state/WorkupContext';
import {findField, formatCutoff, getEyeLabel} from '../text/describeFields';
import {useElapsedMs} from './useElapsedMs';

const REFRESH_INTERVAL_MS = 100;

function TimeDisplay({seconds, caption, color}) {
  const {t} = useTranslation();
  return (
    <View>
      <Text role="timer" variant="result" color={color} align="center" maxFontSizeMultiplier={1.2} style={styles.time}>
        {t('dryEye.stopwatch.seconds', {seconds})}
      </Text>
      <Text variant="secondary" color="muted" align="center">
        {caption}
      </Text>
    </View>
  );
}

function ElapsedTime({startedAt}) {
  const {t} = useTranslation(undefined, {keyPrefix: 'dryEye.stopwatch'});
  const elapsedMs = useElapsedMs(startedAt, REFRESH_INTERVAL_MS);
  return (
    <TimeDisplay
      seconds={formatNumber(elapsedMs / 1000, 1)}
      caption={t(startedAt === null ? 'startHint' : 'stopHint')}
    />
  );
}

function MedianTime({seconds, readingCount, cutoff, unit}) {
  const {t} = useTranslation();
  const isAbnormal = meetsCutoff(seconds, cutoff);
  const caption = t('dryEye.stopwatch.median', {count: readingCount});
  return (
    <TimeDisplay
      seconds={seconds}
      color={isAbnormal ? 'warning' : 'text'}
      caption={isAbnormal ? `${caption} · ${formatCutoff(cutoff, unit)}` : caption}
    />
  );
}

/** Times up to three break-up readings for each eye, and writes each to the form as it is stopped. */
export function StopwatchSheet({onClose}) {
  const {t} = useTranslation(undefined, {keyPrefix: 'dryEye.stopwatch'});
  const {definition, inputs, measurements, eyes, cutoffs, changeInput} = useWorkup();
  const {KeepAwake} = useServices();
  const [testKey, setTestKey] = useSetting('dryEyeStopwatchTest', 'fbutSeconds');
  const [eye, setEye] = useState(eyes[0]);
  const [startedAt, setStartedAt] = useState(null);
  const [isOverLimit, setIsOverLimit] = useState(false);
  const {item, maxItems, unit} = findField(definition, testKey);
  const listReadings = (readingEye) => inputs[readingEye]?.[testKey]?.filter(hasEntry) ?? [];
  const readings = listReadings(eye);
  const median = measurements[eye][testKey];
  const changeReadings = (nextReadings) =>
    changeInput(`${eye}.${testKey}`, nextReadings.length > 0 ? nextReadings : undefined);

  function startReading() {
    setIsOverLimit(false);
    setStartedAt(Date.now());
  }

  function stopReading() {
    const seconds = roundTo((Date.now() - startedAt) / 1000, 1);
    setStartedAt(null);
    if (seconds > item.max) {
      setIsOverLimit(true);
    } else {
      changeReadings([...readings, formatNumber(seconds, 1)]);
    }
  }

  // A running reading belongs to the method and eye that it started with.
  const withReset = (setValue) => (value) => {
    setStartedAt(null);
    setValue(value);
  };

  function getMainAction() {
    if (startedAt !== null) {
      return {label: t('stop'), icon: 'stop', variant: 'destructive', onPress: stopReading};
    }
    if (readings.length < maxItems) {
      return {label: t('start', {number: readings.length + 1, total: maxItems}), icon: 'play', onPress: startReading};
    }
    const nextEye = eyes.find((candidate) => listReadings(candidate).length === 0);
    return nextEye
      ? {label: t('nextEye', {eye: getEyeLabel(nextEye)}), variant: 'tonal', onPress: () => setEye(nextEye)}
      : {label: t('done'), onPress: onClose};
  }

  return (
    <Sheet
      title={t('title')}
      isVisible
      onClose={onClose}
      footer={<Button {...getMainAction()} style={styles.mainAction} />}
    >
      <KeepAwake />
      <SegmentedControl
        label={t('method')}
        options={BREAKUP_TEST_KEYS.map((value) => ({value, label: t(`methods.${value}`)}))}
        value={testKey}
        onChange={withReset(setTestKey)}
      />
      <SegmentedControl
        label={t('eye')}
        options={eyes.map((value) => ({value, label: getEyeLabel(value)}))}
        value={eye}
        onChange={withReset(setEye)}
      />
      {startedAt === null && median !== undefined ? (
        <MedianTime seconds={median} readingCount={readings.length} cutoff={cutoffs[testKey]} unit={unit} />
      ) : (
        <ElapsedTime startedAt={startedAt} />
      )}
      <ChipGroup style={styles.readings}>
        {readings.map((seconds, index) => (
          <Chip
            key={index}
            label={t('seconds', {seconds})}
            aria-label={t('remove', {seconds})}
            trailingIcon="close"
            onPress={() => changeReadings(readings.filter((_, readingIndex) => readingIndex !== index))}
          />
        ))}
      </ChipGroup>
      {isOverLimit && <FieldError message={t('overLimit', {max: item.max})} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  time: {fontSize: 56, lineHeight: 68, fontVariant: ['tabular-nums']},
  readings: {minHeight: MIN_TOUCH_SIZE, justifyContent: 'center'},
  // Large enough to press without looking away from the slit lamp.
  mainAction: {minHeight: 76},
});
