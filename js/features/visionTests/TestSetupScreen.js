import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {ButtonRow} from '../../components/ButtonRow';
import {CardList} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {BottomBar, Screen, ScrollContent} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {useOpenTarget} from '../../components/useOpenTarget';
import {KIND_APPEARANCES} from '../../theme';
import {ShowToPatientButton} from '../patient/mode/ShowToPatientButton';
import {CalibrationCard} from './calibration/CalibrationCard';
import {RecentResults} from './RecentResults';
import {TestCard} from './TestCard';
import {TestSettingsFields} from './TestSettingsFields';
import {getDefaultSettings, VISION_TESTS} from './visionTests';

export function TestSetupScreen({route, navigation}) {
  const {t} = useTranslation(undefined, {keyPrefix: 'visionTests'});
  const {testName} = route.params;
  const {itemId, needsCalibration} = VISION_TESTS[testName];
  const openTarget = useOpenTarget();
  const [settings, setSettings] = useState(() => getDefaultSettings(testName));
  return (
    <Screen>
      <ScreenHeader title={t(`${testName}.title`)} />
      <ScrollContent>
        <TestCard testName={testName} />
        <TestSettingsFields testName={testName} settings={settings} onChange={setSettings} />
        <RecentResults testNames={[testName]} />
        {needsCalibration && <CalibrationCard />}
        <CardList>
          <ListRow
            {...KIND_APPEARANCES.education}
            title={t('patientPage.title')}
            subtitle={t('patientPage.hint')}
            onPress={() => openTarget(itemId)}
          />
        </CardList>
      </ScrollContent>
      <BottomBar>
        <ButtonRow>
          <ShowToPatientButton variant="tonal" session={{itemId, test: {testName, settings}}} />
          <Button label={t('start')} onPress={() => navigation.navigate('VisionTestRun', {testName, settings})} />
        </ButtonRow>
      </BottomBar>
    </Screen>
  );
}
