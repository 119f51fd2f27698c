import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import {IconButton} from '../../components/IconButton';
import {ScreenHeader} from '../../components/ScreenHeader';
import {createCalculatorTargetId} from '../../database/targetIds';
import {BookmarkButton} from '../bookmarks/BookmarkButton';
import {CalculatorInfoSheet} from '../calculators/CalculatorInfoSheet';
import {InputStep} from './form/InputStep';
import {NewPatientDialog} from './NewPatientDialog';
import {ResultStep} from './result/ResultStep';
import {useWorkup} from './state/WorkupContext';
import {StepTabs} from './StepTabs';
import {SchirmerCountdown} from './timers/SchirmerCountdown';

const MIN_FULL_TITLE_WIDTH = 350;

export function Workup({onNewPatient}) {
  const {t} = useTranslation();
  const {definition, draft, editDraft, openStep} = useWorkup();
  const [isInfoVisible, setIsInfoVisible] = useState(false);
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const {width, fontScale} = useWindowDimensions();
  const {step, editedAt, schirmerStartedAt} = draft;
  return (
    <>
      <ScreenHeader title={width / fontScale < MIN_FULL_TITLE_WIDTH ? t('dryEye.shortTitle') : definition.name}>
        <IconButton
          icon="refresh"
          label={t('dryEye.newPatient.action')}
          onPress={editedAt === null ? onNewPatient : () => setIsDialogVisible(true)}
        />
        <BookmarkButton targetId={createCalculatorTargetId(definition.id)} />
        <IconButton
          icon="information-outline"
          label={t('calculators.info.open')}
          onPress={() => setIsInfoVisible(true)}
        />
      </ScreenHeader>
      <StepTabs activeStep={step} onChange={openStep} />
      {schirmerStartedAt !== null && (
        <SchirmerCountdown startedAt={schirmerStartedAt} onDismiss={() => editDraft({schirmerStartedAt: null})} />
      )}
      {step === 'result' ? <ResultStep /> : <InputStep key={step} step={step} />}
      <CalculatorInfoSheet definition={definition} isVisible={isInfoVisible} onClose={() => setIsInfoVisible(false)} />
      <NewPatientDialog
        isVisible={isDialogVisible}
        onConfirm={onNewPatient}
        onClose={() => setIsDialogVisible(false)}
      />
    </>
  );
}
