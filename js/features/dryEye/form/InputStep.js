import intersection from 'lodash/intersection';
import uniq from 'lodash/uniq';
import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Notice} from '../../../components/Notice';
import {listInputIds} from '../../calculators/form/formInputs';
import {expandFields} from '../../calculators/formulas/dryEye/fields';
import {useKeypad} from '../../calculators/keypad/KeypadContext';
import {KeypadLayout} from '../../calculators/keypad/KeypadLayout';
import {getInputTarget} from '../state/fieldTargets';
import {listTestKeys, SECTIONS_BY_STEP} from '../state/sections';
import {useWorkup} from '../state/WorkupContext';
import {AddTestButton} from './AddTestButton';
import {ExaminedEyesControl} from './ExaminedEyesControl';
import {EyeTestCard} from './EyeTestCard';
import {LiveOutcome} from './LiveOutcome';
import {PicturePickerCard} from './PicturePickerCard';
import {PreviousScoreCard} from './PreviousScoreCard';
import {QuestionnaireCard} from './QuestionnaireCard';
import {RatingCard} from './RatingCard';
import {TriageCard} from './TriageCard';

const TEST_CARDS_BY_KIND = {
  questionnaire: QuestionnaireCard,
  previousScore: PreviousScoreCard,
  pictures: PicturePickerCard,
  rating: RatingCard,
};

function ScrollTarget({testKey, children}) {
  const {scrollIntoView} = useKeypad();
  const viewRef = useRef(null);
  const isTarget = useWorkup().fieldTarget?.testKeys[0] === testKey;
  useEffect(() => {
    if (isTarget) {
      scrollIntoView(viewRef.current);
    }
  }, [isTarget, scrollIntoView]);
  return (
    <View ref={viewRef} collapsable={false}>
      {children}
    </View>
  );
}

function Section({section}) {
  const testKeys = intersection(section.testKeys, useWorkup().draft.testKeys);
  if (section.kind === 'eyeTests') {
    return testKeys.length > 0 && <EyeTestCard section={section} testKeys={testKeys} />;
  }
  const Card = TEST_CARDS_BY_KIND[section.kind];
  return testKeys.map((testKey) => (
    <ScrollTarget key={testKey} testKey={testKey}>
      <Card section={section} testKey={testKey} />
    </ScrollTarget>
  ));
}

function StepContent({step}) {
  const {t} = useTranslation();
  const {fieldTarget} = useWorkup();
  const {focusInput} = useKeypad();
  useEffect(() => {
    focusInput(fieldTarget?.inputId);
  }, [fieldTarget, focusInput]);

  return (
    <>
      {step === 'symptoms' && <TriageCard />}
      {step !== 'symptoms' && <Notice message={t(`dryEye.form.reminders.${step}`)} />}
      {SECTIONS_BY_STEP[step].map((section) => (
        <Section key={section.id} section={section} />
      ))}
      <AddTestButton step={step} />
      {step === 'signs' && <ExaminedEyesControl />}
    </>
  );
}

function listStepInputIds(step, fields) {
  // `previous.total` has a field for each questionnaire.
  const inputIds = uniq(fields.flatMap(listInputIds));
  return listTestKeys(step).flatMap((testKey) =>
    inputIds.filter((inputId) => getInputTarget(inputId).testKeys.includes(testKey)),
  );
}

/** The Symptoms, Signs or Subtype step. */
export function InputStep({step}) {
  const {definition, inputs} = useWorkup();
  return (
    <KeypadLayout
      inputIds={listStepInputIds(step, expandFields(definition.inputsSchema, inputs))}
      footer={<LiveOutcome step={step} />}
    >
      <StepContent step={step} />
    </KeypadLayout>
  );
}
