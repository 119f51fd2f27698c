import intersection from 'lodash/intersection';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {CardList} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {ListRow} from '../../../components/ListRow';
import {Notice} from '../../../components/Notice';
import {SectionTitle} from '../../../components/SectionTitle';
import {Text} from '../../../components/Text';
import {LAST_STEP} from '../../calculators/formulas/dryEye/plan';
import {PlanOptionRow} from './PlanOptionRow';

function PlanOptions({run, onToggle}) {
  const {t} = useTranslation(undefined, {keyPrefix: 'dryEye.plan'});
  const {step, currentOptions, deferredOptions} = run.result.plan;
  const [isExpanded, setIsExpanded] = useState(intersection(deferredOptions, run.inputs.selectedOptions).length > 0);
  const renderOption = (option) => <PlanOptionRow key={option} run={run} option={option} onToggle={onToggle} />;
  return (
    <>
      <Text variant="secondary" color="muted" style={styles.step}>
        {t(onToggle ? 'instruction' : 'step', {step, lastStep: LAST_STEP})}
      </Text>
      <CardList>{currentOptions.map(renderOption)}</CardList>
      {deferredOptions.length > 0 && (
        <CardList>
          <ListRow
            title={t('deferred')}
            subtitle={t('deferredCount', {count: deferredOptions.length})}
            aria-expanded={isExpanded}
            hasChevron={false}
            trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={22} color="muted" />}
            onPress={() => setIsExpanded(!isExpanded)}
          />
          {isExpanded && deferredOptions.map(renderOption)}
        </CardList>
      )}
    </>
  );
}

export function PlanSection({run, onToggle}) {
  const {t} = useTranslation(undefined, {keyPrefix: 'dryEye.plan'});
  if (run.result.outcome !== 'dryEye') {
    return null;
  }
  return (
    <>
      <SectionTitle title={t('title')} />
      {run.result.plan ? (
        <PlanOptions run={run} onToggle={onToggle} />
      ) : (
        <Notice tone="error" message={t('withheld')} />
      )}
    </>
  );
}

const styles = StyleSheet.create({step: {marginTop: -8, paddingHorizontal: 2}});
