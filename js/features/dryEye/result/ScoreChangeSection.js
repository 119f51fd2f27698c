import {t} from 'i18next';
import {CardList} from '../../../components/Card';
import {ListRow} from '../../../components/ListRow';
import {SectionTitle} from '../../../components/SectionTitle';
import {Text} from '../../../components/Text';
import {formatSigned} from '../../calculators/formatNumbers';
import {getInstrumentLabel} from '../text/describeFields';

const APPEARANCES_BY_DIRECTION = {
  better: {icon: 'trending-down', tone: 'success'},
  worse: {icon: 'trending-up', tone: 'warning'},
  unchanged: {icon: 'trending-neutral', tone: 'neutral'},
};

function describeChange({definition, inputs: {previous}, result: {scores, scoreChange}}) {
  const label = previous && getInstrumentLabel(definition, previous.instrument);
  if (!scoreChange) {
    const isNotRepeated = previous && !scores[previous.instrument];
    return {
      icon: 'history',
      tone: 'neutral',
      title: t('dryEye.change.compare'),
      subtitle: isNotRepeated && t('dryEye.change.notRepeated', {label}),
    };
  }
  const {delta, direction, importance} = scoreChange;
  return {
    ...APPEARANCES_BY_DIRECTION[direction],
    title: t(`dryEye.change.directions.${direction}`, {
      label,
      previous: previous.total,
      total: scores[previous.instrument].total,
    }),
    subtitle: importance !== 'notEstablished' && t(`dryEye.change.importance.${importance}`),
    trailing: <Text variant="section">{formatSigned(delta)}</Text>,
  };
}

export function ScoreChangeSection({run, onOpen}) {
  const {scores, scoreChange} = run.result;
  const canCompare = Boolean(onOpen) && Object.keys(scores).length > 0;
  if (!scoreChange && !canCompare) {
    return null;
  }
  return (
    <>
      <SectionTitle title={t('dryEye.change.title')} />
      <CardList>
        <ListRow {...describeChange(run)} onPress={onOpen} />
      </CardList>
    </>
  );
}
