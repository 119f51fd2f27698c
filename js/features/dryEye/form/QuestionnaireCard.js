import upperFirst from 'lodash/upperFirst';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import {Badge} from '../../../components/Badge';
import {ListRow} from '../../../components/ListRow';
import {OptionGrid} from '../../../components/OptionGrid';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {Text} from '../../../components/Text';
import {InputRow} from '../../calculators/form/InputRow';
import {listItemAnswers, NOT_APPLICABLE} from '../../calculators/formulas/dryEye/fields';
import {scoreQuestionnaires} from '../../calculators/formulas/dryEye/questionnaires';
import {assessTest, POSITIVE} from '../../calculators/formulas/dryEye/status';
import {useWorkup} from '../state/WorkupContext';
import {STATUS_TONES} from '../statusTones';
import {findField, formatCutoff, getInstrumentLabel} from '../text/describeFields';
import {TestCard} from './TestCard';
import {TotalField} from './TotalField';
import {useSelectValue} from './useSelectValue';

const ENTRY_MODES = ['total', 'items'];
// A tile with its share of the gaps and margins.
const WINDOW_WIDTH_PER_TILE = 60;

function ItemRow({label, item, value, onChange}) {
  const {t} = useTranslation();
  const options = listItemAnswers(item).map((answer) => ({
    value: answer,
    label: answer === NOT_APPLICABLE ? t('dryEye.questionnaire.notApplicable') : String(answer),
  }));
  const rowCount = Math.ceil((options.length * WINDOW_WIDTH_PER_TILE) / useWindowDimensions().width);
  return (
    <InputRow label={label} isStacked>
      <OptionGrid
        label={label}
        options={options}
        value={value}
        columnCount={Math.ceil(options.length / rowCount)}
        onChange={onChange}
      />
    </InputRow>
  );
}

export function QuestionnaireCard({testKey: instrument}) {
  const {t} = useTranslation(undefined, {keyPrefix: 'dryEye'});
  const {definition, draft, inputs, values, cutoffs, editDraft} = useWorkup();
  const selectValue = useSelectValue();
  const title = getInstrumentLabel(definition, instrument);
  const totalField = findField(definition, `${instrument}.total`);
  const itemsField = findField(definition, `${instrument}.items`);
  const entryMode = draft.entryModes[instrument];
  const answers = inputs[instrument]?.items ?? itemsField.items.map(() => null);
  const score = scoreQuestionnaires(values, definition.ruleTable)[instrument];
  const cutoff = cutoffs[instrument];
  const status = assessTest(score?.total, cutoff);
  const hint = cutoff ? t('questionnaire.cutoff', {cutoff: formatCutoff(cutoff)}) : t('questionnaire.monitoringOnly');

  function changeAnswer(changedIndex, value = null) {
    selectValue(
      itemsField.key,
      answers.map((answer, index) => (index === changedIndex ? value : answer)),
    );
  }

  const body = (
    <>
      <SegmentedControl
        label={t('questionnaire.entryMode', {title})}
        options={ENTRY_MODES.map((mode) => ({value: mode, label: t(`questionnaire.entryModes.${mode}`)}))}
        value={entryMode}
        onChange={(mode) => editDraft({entryModes: {...draft.entryModes, [instrument]: mode}})}
      />
      <Text variant="secondary" color="muted">
        {t('questionnaire.instruction')}
      </Text>
    </>
  );
  const badge = score && <Badge tone={STATUS_TONES[status]} label={upperFirst(t(`bands.${score.band ?? status}`))} />;
  const unansweredCount = answers.filter((answer) => answer === null).length;
  return (
    <TestCard
      title={title}
      trailing={badge}
      body={body}
      fields={[totalField]}
      instructionsLabel={t('questionnaire.howToScore')}
    >
      {entryMode === 'total' && (
        <TotalField field={totalField} hint={hint} tone={status === POSITIVE ? 'warning' : undefined} />
      )}
      {entryMode === 'items' &&
        itemsField.itemLabels.map((label, index) => (
          <ItemRow
            key={label}
            label={`${index + 1}. ${label}`}
            item={itemsField.items[index]}
            value={answers[index]}
            onChange={(value) => changeAnswer(index, value)}
          />
        ))}
      {entryMode === 'items' && (
        <ListRow
          title={totalField.label}
          subtitle={hint}
          trailing={
            score ? (
              <Text variant="section">{`${score.total} / ${totalField.max}`}</Text>
            ) : (
              <Badge label={t('questionnaire.unanswered', {count: unansweredCount})} />
            )
          }
        />
      )}
    </TestCard>
  );
}
