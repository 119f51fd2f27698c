import upperFirst from 'lodash/upperFirst';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Notice} from '../../../components/Notice';
import {EyePairRow} from '../../calculators/form/EyePairInput';
import {hasEntry} from '../../calculators/formulas/activeFields';
import {calculateOsmolarityDifference} from '../../calculators/formulas/dryEye/measurements';
import {meetsCutoff} from '../../calculators/formulas/dryEye/status';
import {useFieldErrors} from '../state/useFieldErrors';
import {useWorkup} from '../state/WorkupContext';
import {formatCutoff} from '../text/describeFields';
import {CardAction, CardActions} from './CardAction';
import {CopyEyeAction} from './CopyEyeAction';
import {EyeInputCell, EyeValueCell} from './EyeCell';

function useCutoffHint({key, unit}) {
  const {t} = useTranslation();
  return upperFirst(formatCutoff(useWorkup().cutoffs[key], unit) ?? t('dryEye.form.noteOnly'));
}

function InputPair({field, path = field.key, label = field.label, inputLabel, hint, isMarked}) {
  const {fieldErrors} = useFieldErrors();
  const findError = (eye) => fieldErrors.find(({inputIds}) => inputIds.includes(`${eye}.${path}`));
  return (
    <EyePairRow
      label={label}
      hint={hint}
      error={(findError('od') ?? findError('os'))?.message}
      renderEye={(eye) => (
        <EyeInputCell
          field={field}
          eye={eye}
          inputId={`${eye}.${path}`}
          label={inputLabel}
          isMarked={isMarked}
          isInvalid={Boolean(findError(eye))}
        />
      )}
    />
  );
}

function OsmolarityDifferenceNotice({unit}) {
  const {t} = useTranslation();
  const {measurements, cutoffs} = useWorkup();
  const difference = calculateOsmolarityDifference(measurements);
  if (!meetsCutoff(difference, cutoffs.osmolarityDifference)) {
    return null;
  }
  const cutoff = formatCutoff(cutoffs.osmolarityDifference, unit);
  return (
    <Notice
      tone="warning"
      message={t('dryEye.form.osmolarityDifference', {difference, cutoff})}
      style={styles.notice}
    />
  );
}

export function NumericTestRow({field}) {
  return (
    <View>
      <InputPair field={field} hint={useCutoffHint(field)} />
      {field.key === 'osmolarity' && <OsmolarityDifferenceNotice unit={field.unit} />}
      <CardActions>
        <CopyEyeAction field={field} />
      </CardActions>
    </View>
  );
}

/** A break-up time: one reading for each eye, or the medians above a row for each reading. */
export function ReadingsTestRow({field}) {
  const {t} = useTranslation(undefined, {keyPrefix: 'dryEye.form'});
  const {inputs, eyes, changeInput, openField} = useWorkup();
  const {key, label, itemLabels} = field;
  const hint = useCutoffHint(field);
  const isExpanded = eyes.some((eye) => inputs[eye]?.[key]?.length > 1);
  const measuredEye = eyes.find((eye) => hasEntry(inputs[eye]?.[key]));

  function addReading() {
    const inputId = `${measuredEye}.${key}.1`;
    changeInput(inputId, '');
    openField({testKeys: [key], inputId});
  }

  return (
    <View>
      {isExpanded ? (
        <>
          <EyePairRow
            label={label}
            hint={t('medianHint', {hint})}
            renderEye={(eye) => <EyeValueCell field={field} eye={eye} />}
          />
          {itemLabels.map((itemLabel, index) => (
            <View key={itemLabel} style={styles.reading}>
              <InputPair
                field={field}
                path={`${key}.${index}`}
                label={itemLabel}
                inputLabel={`${label}, ${itemLabel}`}
                isMarked={false}
              />
            </View>
          ))}
        </>
      ) : (
        <InputPair field={field} path={`${key}.0`} hint={hint} />
      )}
      <CardActions>
        {measuredEye && !isExpanded && (
          <CardAction
            icon="plus"
            label={t('addReading')}
            aria-label={`${t('addReading')}: ${label}`}
            onPress={addReading}
            style={styles.addReading}
          />
        )}
        <CopyEyeAction field={field} />
      </CardActions>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {marginHorizontal: 14, marginBottom: 10},
  reading: {marginTop: -12, paddingLeft: 12},
  addReading: {marginTop: -8},
});
