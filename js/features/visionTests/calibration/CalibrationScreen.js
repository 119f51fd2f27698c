import {useTranslation} from 'react-i18next';
import {Screen} from '../../../components/Screen';
import {showSnackbar} from '../../../state/snackbarStore';
import {CalibrationView} from './CalibrationView';

export function CalibrationScreen({navigation}) {
  const {t} = useTranslation();

  function confirmCalibration() {
    navigation.goBack();
    showSnackbar(t('visionTests.calibration.saved'));
  }

  return (
    <Screen>
      <CalibrationView onSaved={confirmCalibration} onClose={() => navigation.goBack()} />
    </Screen>
  );
}
