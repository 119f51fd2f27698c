import xor from 'lodash/xor';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Chip, ChipGroup} from '../../../components/Chip';
import {useWorkup} from '../state/WorkupContext';
import {findField} from '../text/describeFields';
import {TestCard} from './TestCard';
import {useSelectValue} from './useSelectValue';

function CheckboxChip({isSelected, ...props}) {
  return <Chip role="checkbox" aria-checked={isSelected} isSelected={isSelected} {...props} />;
}

/** An empty list of findings means "None of these"; no list means that triage was skipped. */
export function TriageCard() {
  const {t} = useTranslation(undefined, {keyPrefix: 'dryEye.triage'});
  const {definition, inputs} = useWorkup();
  const selectValue = useSelectValue();
  const field = findField(definition, 'triageFindings');
  const findings = inputs.triageFindings;
  const hasNoFindings = findings?.length === 0;

  function toggleFinding(finding) {
    const nextFindings = xor(findings, [finding]);
    selectValue(field.key, nextFindings.length > 0 ? nextFindings : undefined);
  }

  const chips = (
    <ChipGroup style={styles.chips}>
      <CheckboxChip
        icon={hasNoFindings ? 'check-circle' : 'circle-outline'}
        label={t('none')}
        isSelected={hasNoFindings}
        onPress={() => selectValue(field.key, hasNoFindings ? undefined : [])}
      />
      {field.options.map(({value, label}) => (
        <CheckboxChip
          key={value}
          label={label}
          isSelected={Boolean(findings?.includes(value))}
          onPress={() => toggleFinding(value)}
        />
      ))}
    </ChipGroup>
  );
  return <TestCard title={field.label} subtitle={t('subtitle')} body={chips} />;
}

const styles = StyleSheet.create({chips: {columnGap: 6, marginVertical: -4}});
