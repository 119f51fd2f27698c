import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {BottomBar, ScrollContent} from '../../../components/Screen';
import {LargeType} from '../../visionTests/LargeType';
import {TestHeader} from '../../visionTests/run/TestHeader';
import {TestRunner} from '../../visionTests/run/TestRunner';
import {TestSettingsFields} from '../../visionTests/TestSettingsFields';
import {getDefaultSettings, getNextSettings} from '../../visionTests/visionTests';

/** A vision test in patient mode. Without initialSettings the patient chooses them. The result goes to history. */
export function PatientTest({testName, initialSettings, onClose}) {
  const {t} = useTranslation();
  const [settings, setSettings] = useState(initialSettings ?? getDefaultSettings(testName));
  const [step, setStep] = useState(initialSettings ? 'running' : 'settings');
  const nextSettings = getNextSettings(testName, settings);

  function startTest(testSettings) {
    setSettings(testSettings);
    setStep('running');
  }

  if (step === 'running') {
    return <TestRunner testName={testName} settings={settings} onSaved={() => setStep('saved')} onClose={onClose} />;
  }
  return (
    <>
      <TestHeader title={t(`visionTests.${testName}.title`)} onClose={onClose} />
      {step === 'saved' ? (
        <EmptyState
          icon="check"
          tone="success"
          title={t('patient.mode.testDone')}
          message={<LargeType>{t('patient.mode.testSaved')}</LargeType>}
          actionLabel={t(`visionTests.testNext.${nextSettings.eye}`)}
          onAction={() => startTest(nextSettings)}
        />
      ) : (
        <>
          <ScrollContent>
            <TestSettingsFields isForPatient testName={testName} settings={settings} onChange={setSettings} />
          </ScrollContent>
          <BottomBar>
            <Button label={t('patient.mode.continue')} onPress={() => startTest(settings)} />
          </BottomBar>
        </>
      )}
    </>
  );
}
