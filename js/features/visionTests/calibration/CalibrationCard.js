import {useTranslation} from 'react-i18next';
import {useNavigation} from '@react-navigation/native';
import {CardList} from '../../../components/Card';
import {ListRow} from '../../../components/ListRow';
import {useCalibration} from './useCalibration';

export function CalibrationCard() {
  const {t} = useTranslation(undefined, {keyPrefix: 'visionTests.calibration'});
  const navigation = useNavigation();
  const [unitsPerMm] = useCalibration();
  const status = unitsPerMm
    ? {icon: 'credit-card-check-outline', tone: 'success', title: t('saved'), subtitle: t('savedHint')}
    : {icon: 'credit-card-outline', tone: 'warning', title: t('title'), subtitle: t('missingHint')};
  return (
    <CardList>
      <ListRow {...status} onPress={() => navigation.navigate('ScreenCalibration')} />
    </CardList>
  );
}
