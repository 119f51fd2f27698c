import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {CardList} from '../../../components/Card';
import {useColumnCount} from '../../../components/Grid';
import {ListRow} from '../../../components/ListRow';
import {Notice} from '../../../components/Notice';
import {OptionGrid} from '../../../components/OptionGrid';
import {QueryView} from '../../../components/QueryView';
import {Sheet} from '../../../components/Sheet';
import {formatDateTime} from '../../../format/dates';
import {useHistoryEntries} from '../../history/useHistory';
import {useWorkup} from '../state/WorkupContext';
import {findField} from '../text/describeFields';
import {listScores} from '../text/describeResult';
import {CardAction} from './CardAction';
import {TestCard} from './TestCard';
import {TotalField} from './TotalField';
import {useSelectValue} from './useSelectValue';

const MIN_TILE_WIDTH = 76;
const MAX_LISTED_RUN_COUNT = 100;

function SavedScoreList({entries, onSelect}) {
  const {t} = useTranslation(undefined, {keyPrefix: 'dryEye.previous'});
  const {definition} = useWorkup();
  const savedScores = entries
    .filter(({toolId}) => toolId === definition.id)
    .slice(0, MAX_LISTED_RUN_COUNT)
    .flatMap((entry) => listScores({definition, result: entry.result}).map((score) => ({...score, entry})));
  if (savedScores.length === 0) {
    return <Notice message={t('noSavedRuns')} />;
  }
  return (
    <>
      <Notice message={t('checkDate')} />
      <CardList>
        {savedScores.map(({entry, instrument, label, total}) => (
          <ListRow
            key={`${entry.id}.${instrument}`}
            title={formatDateTime(entry.createdAt)}
            subtitle={`${label}: ${total}`}
            onPress={() => onSelect({instrument, total})}
          />
        ))}
      </CardList>
    </>
  );
}

function SavedRunAction({onSelect}) {
  const {t} = useTranslation(undefined, {keyPrefix: 'dryEye.previous'});
  const [isVisible, setIsVisible] = useState(false);
  const query = useHistoryEntries();

  function selectScore(previous) {
    setIsVisible(false);
    onSelect(previous);
  }

  return (
    <>
      <CardAction icon="history" label={t('pickSavedRun')} onPress={() => setIsVisible(true)} />
      <Sheet title={t('pickSavedRun')} isVisible={isVisible} onClose={() => setIsVisible(false)}>
        <QueryView query={query}>{(entries) => <SavedScoreList entries={entries} onSelect={selectScore} />}</QueryView>
      </Sheet>
    </>
  );
}

export function PreviousScoreCard() {
  const {t} = useTranslation(undefined, {keyPrefix: 'dryEye.previous'});
  const {definition, inputs} = useWorkup();
  const selectValue = useSelectValue();
  const {key, label, options} = findField(definition, 'previous.instrument');
  const instrument = inputs.previous?.instrument;
  const totalField = definition.inputsSchema.find(({when}) => when && when.equals === instrument);
  const columnCount = useColumnCount(MIN_TILE_WIDTH) >= options.length ? options.length : 2;
  return (
    <TestCard
      title={t('title')}
      subtitle={t('subtitle')}
      body={
        <OptionGrid
          label={label}
          options={options}
          value={instrument}
          columnCount={columnCount}
          onChange={(value) => selectValue(key, value)}
        />
      }
      actions={<SavedRunAction onSelect={(previous) => selectValue('previous', previous)} />}
    >
      {totalField && <TotalField field={totalField} />}
    </TestCard>
  );
}
