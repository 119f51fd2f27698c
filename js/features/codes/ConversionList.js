import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {GroupLabel, SectionTitle} from '../../components/SectionTitle';
import {Text} from '../../components/Text';
import {useOpenTarget} from '../../components/useOpenTarget';
import {spacing} from '../../theme';
import {FlagBadge} from './CodeBadges';
import {CodeList} from './CodeList';
import {CodeRow} from './CodeRow';
import {FamilyChoice} from './FamilyChoice';

const GLAUCOMA_STAGE_HEADING = '365.7';
const GLAUCOMA_CATEGORY_ID = 'icd10:H40';

function NoMapCard({source}) {
  const {t} = useTranslation();
  const openTarget = useOpenTarget();
  const isGlaucomaStage = source.parentCode === GLAUCOMA_STAGE_HEADING;
  return (
    <Card>
      <FlagBadge flag="noMap" style={styles.flag} />
      <Text role="heading" variant="section">
        {t('codes.convert.noMap.title')}
      </Text>
      <Notice tone="warning" message={t(`codes.convert.noMap.${isGlaucomaStage ? 'glaucomaStage' : 'message'}`)} />
      {isGlaucomaStage && (
        <Button
          variant="tonal"
          label={t('codes.convert.noMap.openGlaucoma')}
          onPress={() => openTarget(GLAUCOMA_CATEGORY_ID)}
        />
      )}
    </Card>
  );
}

function Combination({scenarios, hasAlternatives}) {
  const {t} = useTranslation();
  return (
    <>
      <Notice
        tone="warning"
        title={t(hasAlternatives ? 'codes.convert.combination.alternativeTitle' : 'codes.convert.combination.title')}
        message={t('codes.convert.combination.message', {count: scenarios.length})}
      />
      {scenarios.map((choiceLists, scenarioIndex) => (
        <Fragment key={scenarioIndex}>
          {scenarios.length > 1 && (
            <SectionTitle title={t('codes.convert.combination.scenario', {number: scenarioIndex + 1})} />
          )}
          {choiceLists.map((families, listIndex) => (
            <Fragment key={listIndex}>
              <GroupLabel
                title={t('codes.convert.combination.choiceList', {number: listIndex + 1, total: choiceLists.length})}
              />
              <FamilyChoice families={families} />
            </Fragment>
          ))}
        </Fragment>
      ))}
    </>
  );
}

function TargetRow({target: {code, icd10, flag}}) {
  const {t} = useTranslation();
  const badge = <FlagBadge flag={flag} style={styles.flag} />;
  return code ? (
    <CodeRow code={code}>{badge}</CodeRow>
  ) : (
    <ListRow title={icd10} subtitle={t('codes.warnings.deleted', {code: icd10})}>
      {badge}
    </ListRow>
  );
}

/** The way from an ICD-9 code to billable ICD-10 codes, then every official target. `header` comes first. */
export function ConversionList({conversion: {source, targets, alternatives, scenarios}, header}) {
  const {t} = useTranslation();
  return (
    <CodeList
      // Selections and the scroll position belong to one source.
      key={source.id}
      sections={[{title: t('codes.convert.targets', {count: targets.length}), items: targets}]}
      renderItem={(target) => <TargetRow target={target} />}
      footnote={t('codes.convert.source')}
    >
      {header}
      {targets.length === 0 && <NoMapCard source={source} />}
      {alternatives && <FamilyChoice {...alternatives} isResultPinned={scenarios.length === 0} />}
      {scenarios.length > 0 && <Combination scenarios={scenarios} hasAlternatives={Boolean(alternatives)} />}
    </CodeList>
  );
}

const styles = StyleSheet.create({flag: {alignSelf: 'flex-start', marginTop: spacing.xs}});
