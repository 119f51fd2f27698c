import groupBy from 'lodash/groupBy';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Button';
import {CardList} from '../../../components/Card';
import {GroupLabel} from '../../../components/SectionTitle';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {useIsLargeText} from '../../../components/useIsLargeText';
import {spacing} from '../../../theme';
import {hasEntry, listActiveFields, listVariants} from '../formulas/activeFields';
import {useKeypad} from '../keypad/KeypadContext';
import {EyePairHeader} from './EyePairInput';
import {classifyErrors} from './fieldErrors';
import {FormField} from './FormField';
import {canCopyOdToOs, changeInput, copyOdToOs, listInputIds, switchVariant} from './formInputs';

function SectionHeading({title, field, variants, onSelectVariant}) {
  const isLargeText = useIsLargeText();
  if (variants.length === 1) {
    return <GroupLabel title={title} />;
  }
  return (
    <View style={styles.heading}>
      <GroupLabel title={title} style={styles.title} />
      <SegmentedControl
        label={title}
        options={variants.map(({key, variantLabel}) => ({value: key, label: variantLabel}))}
        value={field.key}
        onChange={(variantKey) => onSelectVariant(variants.find(({key}) => key === variantKey))}
        style={isLargeText ? styles.wideVariants : styles.variants}
      />
    </View>
  );
}

// The first field of a section decides its variant switch and whether it starts collapsed.
function FormSection({title, fields, sectionFields, inputs, onChange, children}) {
  const [firstField] = sectionFields;
  const {closeKeypad} = useKeypad();
  const [isExpanded, setIsExpanded] = useState(!firstField.startsCollapsed);
  if (!isExpanded && sectionFields.some(({key}) => hasEntry(inputs[key]))) {
    setIsExpanded(true);
  }

  function expandSection() {
    closeKeypad();
    setIsExpanded(true);
  }

  if (!isExpanded) {
    return <Button variant="text" icon="plus" label={title} isCompact onPress={expandSection} />;
  }
  return (
    <>
      <SectionHeading
        title={title}
        field={firstField}
        variants={listVariants(fields, firstField)}
        onSelectVariant={(variant) => onChange(switchVariant(inputs, firstField, variant))}
      />
      {firstField.section ? (
        <CardList>
          {firstField.type === 'eyeMean' && (
            <EyePairHeader
              canCopy={sectionFields.some(({key}) => canCopyOdToOs(inputs[key]))}
              onCopy={() => onChange(copyOdToOs(sectionFields, inputs))}
            />
          )}
          {children}
        </CardList>
      ) : (
        children
      )}
    </>
  );
}

/** Renders any `inputsSchema` inside a KeypadLayout. `inputs` holds the typed text; `errors` come from its result. */
export function CalculatorForm({definition, inputs, errors, onChange}) {
  const {inputsSchema: fields, ruleTable} = definition;
  const {activeId, closeKeypad} = useKeypad();
  const {fieldErrors} = classifyErrors({fields, inputs, errors, activeId});
  const fieldsBySection = groupBy(listActiveFields(fields, inputs), (field) => field.section ?? field.label);

  function changeField(field, value) {
    if (listInputIds(field).length === 0) {
      closeKeypad();
    }
    onChange(changeInput(fields, inputs, field.key, value));
  }

  return Object.entries(fieldsBySection).map(([title, sectionFields]) => (
    <FormSection
      key={title}
      title={title}
      fields={fields}
      sectionFields={sectionFields}
      inputs={inputs}
      onChange={onChange}
    >
      {sectionFields.map((field) => (
        <FormField
          key={field.key}
          field={field}
          ruleTable={ruleTable}
          value={inputs[field.key]}
          error={fieldErrors.find((error) => error.field === field)}
          onChange={(value) => changeField(field, value)}
        />
      ))}
    </FormSection>
  ));
}

const styles = StyleSheet.create({
  heading: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm, marginBottom: -spacing.xs},
  title: {flex: 1, minWidth: 110},
  variants: {flex: 1, maxWidth: 200},
  wideVariants: {width: 220},
});
