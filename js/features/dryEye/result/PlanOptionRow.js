import upperFirst from 'lodash/upperFirst';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {CheckboxRow} from '../../../components/CheckboxRow';
import {Icon} from '../../../components/Icon';
import {IconBadge} from '../../../components/IconBadge';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {MIN_TOUCH_SIZE} from '../../../theme';
import {collectMeasurements} from '../../calculators/formulas/dryEye/measurements';
import {hasIndication} from '../../calculators/formulas/dryEye/plan';
import {describePlanOption} from '../text/describeResult';
import {PlanLinksSheet} from './PlanLinksSheet';

// The tone groups the options: home care, drops, prescriptions and procedures.
const APPEARANCES_BY_OPTION = {
  education: {icon: 'school-outline', tone: 'warning'},
  lubricants: {icon: 'eyedropper', tone: 'primary'},
  lipidTears: {icon: 'water-outline', tone: 'primary'},
  warmCompresses: {icon: 'heat-wave', tone: 'warning'},
  blinkTraining: {icon: 'eye-closed', tone: 'warning'},
  lidHygiene: {icon: 'hand-wash-outline', tone: 'warning'},
  demodexTreatment: {icon: 'bug-outline', tone: 'success'},
  omega3: {icon: 'fish', tone: 'warning'},
  antiInflammatory: {icon: 'prescription', tone: 'success'},
  moistureRetention: {icon: 'weather-night', tone: 'primary'},
  inOfficeLidTreatment: {icon: 'lightbulb-outline', tone: 'violet'},
  antibiotics: {icon: 'pill', tone: 'success'},
  tearStimulation: {icon: 'water-plus-outline', tone: 'success'},
  punctalPlugs: {icon: 'water-check-outline', tone: 'violet'},
  oralSecretagogue: {icon: 'pill', tone: 'success'},
  serumDrops: {icon: 'test-tube', tone: 'success'},
  therapeuticLens: {icon: 'circle-double', tone: 'violet'},
  amnioticMembrane: {icon: 'bandage', tone: 'violet'},
  surgicalOpinion: {icon: 'hospital-building', tone: 'violet'},
};

function listIndications({definition, inputs, result}, option) {
  const assessment = {drivers: result.drivers, measurements: collectMeasurements(inputs)};
  const {indications} = definition.ruleTable.plan.options.find((row) => row.option === option);
  return indications.filter((indication) => hasIndication(assessment, indication));
}

/** A plan option with its checkbox, the findings that indicate it, and a button for its articles. */
export function PlanOptionRow({run, option, onToggle}) {
  const {t} = useTranslation(undefined, {keyPrefix: 'dryEye'});
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const {title, detail} = describePlanOption(option, run.result.plan);
  const indicationLabels = listIndications(run, option).map((indication) =>
    t(`indications.${indication}`, {context: 'short'}),
  );
  const linksButton = (
    <Touchable
      aria-label={t('plan.readAbout', {title})}
      onPress={() => setIsSheetVisible(true)}
      style={styles.linksButton}
    >
      <IconBadge {...APPEARANCES_BY_OPTION[option]} />
      <Icon name="chevron-right" size={18} color="muted" />
    </Touchable>
  );
  return (
    <>
      <CheckboxRow
        accessible
        title={title}
        subtitle={upperFirst(detail)}
        subtitleLineCount={0}
        value={run.inputs.selectedOptions.includes(option)}
        onPress={onToggle && (() => onToggle(option))}
        action={linksButton}
      >
        {indicationLabels.length > 0 && (
          <Text variant="secondary" color="muted">
            {t('plan.indications', {indications: indicationLabels.join(', ')})}
          </Text>
        )}
      </CheckboxRow>
      {isSheetVisible && (
        <PlanLinksSheet
          title={title}
          itemIds={run.definition.details.itemIdsByPlanOption[option]}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  linksButton: {minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center'},
});
