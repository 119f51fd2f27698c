import {useTranslation} from 'react-i18next';
import {CardList} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {ListRow} from '../../../components/ListRow';
import {SectionTitle} from '../../../components/SectionTitle';
import {findField} from '../text/describeFields';
import {formatOutcome} from '../text/describeResult';

/** The outcome under each set of criteria. Selecting one makes it the headline. */
export function CriteriaSection({run, onSelect}) {
  const {t} = useTranslation();

  function renderRow({value: criteria, label}) {
    const isSelected = criteria === run.inputs.criteria;
    const radioProps = onSelect && {
      role: 'radio',
      'aria-checked': isSelected,
      trailing: (
        <Icon name={isSelected ? 'radiobox-marked' : 'radiobox-blank'} color={isSelected ? 'primary' : 'control'} />
      ),
      onPress: () => onSelect(criteria),
    };
    return (
      <ListRow
        key={criteria}
        title={label}
        subtitle={formatOutcome(run, criteria)}
        hasChevron={false}
        {...radioProps}
      />
    );
  }

  return (
    <>
      <SectionTitle title={t('dryEye.result.criteria')} />
      <CardList role={onSelect ? 'radiogroup' : 'group'} aria-label={t('dryEye.result.criteria')}>
        {findField(run.definition, 'criteria').options.map(renderRow)}
      </CardList>
    </>
  );
}
