import {useTranslation} from 'react-i18next';
import {useNavigation} from '@react-navigation/native';
import {Button} from '../../components/Button';
import {ButtonRow} from '../../components/ButtonRow';
import {BottomBar} from '../../components/Screen';
import {findItemTestName} from '../visionTests/visionTests';
import {ShowToPatientButton} from './mode/ShowToPatientButton';
import {ShareLinkButton} from './share/ShareLinkButton';

/** The bottom bar of a patient-facing item. Renders nothing for any other item. */
export function PatientActions({item}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const testName = findItemTestName(item);
  if (!item.patientFacing) {
    return null;
  }
  return (
    <BottomBar>
      <ButtonRow>
        <ShareLinkButton itemId={item.id} />
        <ShowToPatientButton session={{itemId: item.id}} variant={testName ? 'tonal' : 'filled'} />
        {testName && (
          <Button label={t('visionTests.start')} onPress={() => navigation.navigate('VisionTestSetup', {testName})} />
        )}
      </ButtonRow>
    </BottomBar>
  );
}
