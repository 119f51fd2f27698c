import {useTranslation} from 'react-i18next';
import {OptionGrid} from '../../../components/OptionGrid';
import {GroupLabel} from '../../../components/SectionTitle';
import {useStackedLayout} from '../../calculators/form/useStackedLayout';
import {ValueRows} from '../../calculators/result/ValueRows';
import {findField} from '../text/describeFields';
import {formatOutcome} from '../text/describeResult';

/** The outcome under each set of criteria. Selecting one makes it the headline. */
export function CriteriaSection({run, onSelect}) {
  const {t} = useTranslation();
  const isStacked = useStackedLayout();
  const title = t('dryEye.result.criteria');
  const options = findField(run.definition, 'criteria').options.map((option) => ({
    ...option,
    description: formatOutcome(run, option.value),
  }));
  return (
    <>
      <GroupLabel title={title} />
      {onSelect ? (
        <OptionGrid
          label={title}
          options={options}
          value={run.inputs.criteria}
          columnCount={isStacked ? 1 : options.length}
          isRequired
          onChange={onSelect}
        />
      ) : (
        <ValueRows rows={options.map(({label, description}) => ({label, value: description}))} />
      )}
    </>
  );
}
