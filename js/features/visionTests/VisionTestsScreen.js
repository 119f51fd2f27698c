import {useTranslation} from 'react-i18next';
import {Screen, ScrollContent} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {Text} from '../../components/Text';
import {CalibrationCard} from './calibration/CalibrationCard';
import {RecentResults} from './RecentResults';
import {TestCard} from './TestCard';
import {TEST_NAMES} from './visionTests';

export function VisionTestsScreen({navigation}) {
  const {t} = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('visionTests.title')} />
      <ScrollContent>
        {TEST_NAMES.map((testName) => (
          <TestCard
            key={testName}
            testName={testName}
            onPress={() => navigation.navigate('VisionTestSetup', {testName})}
          />
        ))}
        <CalibrationCard />
        <RecentResults testNames={TEST_NAMES} />
        <Text variant="caption" color="muted" align="center">
          {t('visionTests.notValidated')}
        </Text>
      </ScrollContent>
    </Screen>
  );
}
