import {t} from 'i18next';
import compact from 'lodash/compact';
import upperFirst from 'lodash/upperFirst';
import {Card, CardList} from '../../../components/Card';
import {ListRow} from '../../../components/ListRow';
import {SectionTitle} from '../../../components/SectionTitle';
import {Text} from '../../../components/Text';
import {SeverityLadder} from '../../calculators/figures/SeverityLadder';
import {ValueRows} from '../../calculators/result/ValueRows';
import {formatByEye, listScores} from '../text/describeResult';

const LEVEL_COLORS = ['chartNormal', 'chartWarning', 'chartSevere', 'chartSevere'];

function listRows(run) {
  const {mgdStage, sjogrenOcularPoints} = run.result;
  const stages = formatByEye(mgdStage);
  return compact([
    ...listScores(run).map(
      ({label, band}) =>
        band && {label: t('dryEye.severity.band', {label}), value: upperFirst(t(`dryEye.bands.${band}`))},
    ),
    stages && {label: t('dryEye.note.mgdStage'), value: stages},
    sjogrenOcularPoints !== null && {
      label: t('dryEye.severity.sjogren'),
      value: t('dryEye.severity.sjogrenPoints', {points: sjogrenOcularPoints}),
    },
  ]);
}

function LevelCard({result: {severityLevel, severityRows}}) {
  const steps = LEVEL_COLORS.map((color, index) => ({color, label: t('dryEye.severity.level', {level: index + 1})}));
  const rowTexts = Object.entries(severityRows).map(([row, level]) => `${t(`dryEye.severity.rows.${row}`)} ${level}`);
  return (
    <Card>
      <Text weight="semibold">{t('dryEye.note.severityLevel')}</Text>
      <SeverityLadder steps={steps} activeIndex={severityLevel - 1} />
      {rowTexts.length > 0 && (
        <Text variant="secondary" color="muted">
          {t('dryEye.severity.rowLevels', {rows: rowTexts.join(', ')})}
        </Text>
      )}
    </Card>
  );
}

/** The questionnaire bands, the DEWS 2007 level and the MGD stage, which no validated rule combines. */
export function SeveritySection({run, onOpenRatings}) {
  const {outcome, severityLevel} = run.result;
  const rows = listRows(run);
  if (rows.length === 0 && outcome !== 'dryEye') {
    return null;
  }
  return (
    <>
      <SectionTitle title={t('dryEye.severity.title')} />
      {rows.length > 0 && <ValueRows rows={rows} />}
      {severityLevel !== null && <LevelCard result={run.result} />}
      {severityLevel === null && outcome === 'dryEye' && (
        <CardList>
          <ListRow
            title={t('dryEye.severity.notGraded')}
            subtitle={t('dryEye.severity.requirements')}
            subtitleLineCount={0}
            onPress={onOpenRatings}
          />
        </CardList>
      )}
    </>
  );
}
