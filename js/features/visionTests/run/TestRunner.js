import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, useWindowDimensions, View} from 'react-native';
import {ThemeProvider} from 'react-native-paper';
import {ErrorState} from '../../../components/EmptyState';
import {ConfirmDialog} from '../../../components/Sheet';
import {useHardwareBack} from '../../../components/useHardwareBack';
import {useServices} from '../../../services/ServicesContext';
import {useSaveHistoryEntry} from '../../history/useHistory';
import {CalibrationView} from '../calibration/CalibrationView';
import {useCalibration} from '../calibration/useCalibration';
import {createHistoryFields} from '../presentRun';
import {TEST_VIEWS} from '../testViews';
import {VISION_TESTS} from '../visionTests';
import {BrightnessPrompt} from './BrightnessPrompt';
import {TestHeader} from './TestHeader';
import {TestInstructions} from './TestInstructions';
import {testTheme} from './testTheme';
import {useBrightness} from './useBrightness';

/** Fills its parent with one run of a test, from calibration to the saved history entry, which onSaved receives. */
export function TestRunner({testName, settings, onSaved, onClose}) {
  const {t} = useTranslation(undefined, {keyPrefix: 'visionTests'});
  const {KeepAwake} = useServices();
  const {distanceMm, needsCalibration, minBrightnessPercent = 0} = VISION_TESTS[testName];
  const {Test} = TEST_VIEWS[testName];
  const [unitsPerMm] = useCalibration();
  const brightness = useBrightness();
  const display = {unitsPerMm, pixelRatio: useWindowDimensions().scale, brightnessPercent: brightness.percent};
  const save = useSaveHistoryEntry({meta: {showsOwnError: true}});
  const [hasBegun, setHasBegun] = useState(false);
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  const requestClose = () => (hasBegun ? setIsConfirmingClose(true) : onClose());
  const saveRun = (fields) => save.mutate(fields, {onSuccess: (entry) => onSaved(entry)});
  const finishTest = (responses) =>
    saveRun(createHistoryFields(testName, {...settings, distanceMm, ...display, ...responses}));
  useHardwareBack(hasBegun, requestClose);

  function renderMessage() {
    if (save.isError) {
      return (
        <ErrorState
          title={t('saveFailed.title')}
          message={t('saveFailed.message')}
          onRetry={() => saveRun(save.variables)}
        />
      );
    }
    if (!save.isIdle || brightness.percent === undefined) {
      return <ActivityIndicator aria-label={t('wait')} color={testTheme.colors.primary} style={styles.page} />;
    }
    if ((brightness.percent ?? 0) < minBrightnessPercent) {
      return <BrightnessPrompt brightness={brightness} minPercent={minBrightnessPercent} />;
    }
    return hasBegun ? null : (
      <TestInstructions testName={testName} settings={settings} onBegin={() => setHasBegun(true)} />
    );
  }

  function renderStep() {
    // A change of display during a test, as when a phone unfolds, restarts it on a new calibration.
    if (needsCalibration && !unitsPerMm) {
      return <CalibrationView onClose={requestClose} />;
    }
    const message = renderMessage();
    return (
      <>
        {message && <TestHeader title={t(`${testName}.title`)} onClose={requestClose} />}
        {message}
        {/* The test stays mounted behind a message, so that it keeps its answers. */}
        {hasBegun && (
          <View key={needsCalibration && unitsPerMm} style={message ? styles.hidden : styles.page}>
            <Test settings={settings} display={display} onFinish={finishTest} onClose={requestClose} />
          </View>
        )}
      </>
    );
  }

  return (
    <ThemeProvider theme={testTheme}>
      <KeepAwake />
      <View style={styles.page}>{renderStep()}</View>
      <ConfirmDialog
        isDestructive
        isVisible={isConfirmingClose}
        title={t('stop.title')}
        message={t('stop.message')}
        confirmLabel={t('stop.confirm')}
        cancelLabel={t('stop.cancel')}
        onConfirm={() => {
          setIsConfirmingClose(false);
          onClose();
        }}
        onCancel={() => setIsConfirmingClose(false)}
      />
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  page: {flex: 1, backgroundColor: testTheme.colors.background},
  hidden: {display: 'none'},
});
