import compact from 'lodash/compact';
import upperFirst from 'lodash/upperFirst';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Icon} from '../../../components/Icon';
import {OptionGrid} from '../../../components/OptionGrid';
import {spacing} from '../../../theme';
import {EyeHeading} from '../../calculators/form/EyePairInput';
import {InputRow} from '../../calculators/form/InputRow';
import {useStackedLayout} from '../../calculators/form/useStackedLayout';
import {assessTest, POSITIVE} from '../../calculators/formulas/dryEye/status';
import {useWorkup} from '../state/WorkupContext';
import {formatCutoff, formatFieldLabel, listOptions} from '../text/describeFields';
import {CardActions} from './CardAction';
import {CopyEyeAction} from './CopyEyeAction';
import {useSelectValue} from './useSelectValue';

// Below this window width, a single row of tiles would break their words.
const MIN_SINGLE_ROW_WIDTH = 360;

/** A boolean, a choice or a grade, as tiles for each examined eye. No selection means not tested. */
export function TileTestRow({field}) {
  const {t} = useTranslation();
  const {measurements, eyes, cutoffs} = useWorkup();
  const selectValue = useSelectValue();
  const isStacked = useStackedLayout();
  const {width, fontScale} = useWindowDimensions();
  const {key, label} = field;
  const options = listOptions(field);
  const cutoff = formatCutoff(cutoffs[key]);
  const hint = upperFirst(compact([field.hint, cutoff && t('dryEye.form.gradeCutoff', {cutoff})]).join(' · '));
  const isWrapped = width / fontScale < MIN_SINGLE_ROW_WIDTH;
  const isSideBySide = field.type === 'boolean' && !isStacked;
  return (
    <View>
      <InputRow label={label} hint={hint} isStacked>
        <View style={[styles.eyes, isWrapped && styles.wrappedEyes, isSideBySide && styles.sideBySide]}>
          {eyes.map((eye) => (
            <View key={eye} style={[styles.eye, isSideBySide && styles.fill]}>
              <View style={styles.heading}>
                <EyeHeading eye={eye} />
                {assessTest(measurements[eye][key], cutoffs[key]) === POSITIVE && (
                  <Icon name="alert-outline" size={16} color="warning" />
                )}
              </View>
              <View style={styles.fill}>
                <OptionGrid
                  label={formatFieldLabel({label, eye})}
                  options={options}
                  value={measurements[eye][key]}
                  columnCount={isWrapped ? 2 : options.length}
                  onChange={(value) => selectValue(`${eye}.${key}`, value)}
                />
              </View>
            </View>
          ))}
        </View>
      </InputRow>
      <CardActions>
        <CopyEyeAction field={field} />
      </CardActions>
    </View>
  );
}

const styles = StyleSheet.create({
  eyes: {gap: spacing.sm},
  wrappedEyes: {gap: spacing.xl},
  sideBySide: {flexDirection: 'row', gap: spacing.md},
  eye: {flexDirection: 'row', alignItems: 'center', gap: 6},
  heading: {minWidth: 21, alignItems: 'center'},
  fill: {flex: 1},
});
