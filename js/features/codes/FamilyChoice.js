import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../components/Card';
import {Notice} from '../../components/Notice';
import {QueryView} from '../../components/QueryView';
import {SkeletonBlock} from '../../components/Skeleton';
import {Text} from '../../components/Text';
import {useReferenceQuery} from '../../state/useReferenceQuery';
import {spacing} from '../../theme';
import {BuilderView} from './BuilderView';
import {FlagBadge} from './CodeBadges';
import {loadCandidates} from './codeBuilder';
import {FamilyTiles} from './FamilyTiles';

function Headline({title, variant, flag}) {
  return (
    <View style={styles.headline}>
      <Text role="heading" variant={variant}>
        {title}
      </Text>
      {flag && <FlagBadge flag={flag} />}
    </View>
  );
}

function MappingNotice({flag, warnings = [], hasTiles}) {
  const {t} = useTranslation();
  const sentences = [
    ...(flag === 'approximate' ? [t('codes.warnings.approximate')] : []),
    ...warnings.map(({reason, code}) => t(`codes.warnings.${reason}`, {code})),
  ];
  if (sentences.length === 0) {
    return flag === 'exact' && !hasTiles ? <Notice tone="success" message={t('codes.convert.exact')} /> : null;
  }
  const advice = t(hasTiles ? 'codes.convert.chooseBelow' : 'codes.convert.checkRecord');
  return <Notice tone="warning" message={[...sentences, advice].join(' ')} />;
}

function FamilyBuilder({family: {codes, label, title, warnings}, flag, isResultPinned}) {
  const query = useReferenceQuery(['codeCandidates', codes], (database) => loadCandidates(database, codes));

  function renderBuilder(candidates) {
    if (candidates.length <= 1) {
      return (
        <>
          <MappingNotice flag={flag} warnings={warnings} />
          <BuilderView candidates={candidates} />
        </>
      );
    }
    const header = (
      <>
        <View>
          <Headline title={label} variant="title" flag={flag} />
          <Text>{title}</Text>
        </View>
        <MappingNotice flag={flag} warnings={warnings} hasTiles />
      </>
    );
    return <BuilderView candidates={candidates} header={header} isResultPinned={isResultPinned} />;
  }

  return (
    <QueryView query={query} skeleton={<SkeletonBlock height={160} />}>
      {renderBuilder}
    </QueryView>
  );
}

/** Leads from alternative families to one billable code. A choice list of a combination has no flag of its own. */
export function FamilyChoice({families, flag, isResultPinned}) {
  const {t} = useTranslation();
  const [selectedKey, setSelectedKey] = useState();
  if (families.length === 0) {
    return <Notice tone="warning" message={t('codes.convert.noSuccessor')} />;
  }
  if (families.length === 1) {
    return <FamilyBuilder family={families[0]} flag={flag} isResultPinned={isResultPinned} />;
  }
  const selectedFamily = families.find(({key}) => key === selectedKey);
  return (
    <>
      <Card>
        <Headline title={t('codes.convert.chooseOne')} variant="section" flag={flag} />
        <MappingNotice flag={flag} hasTiles />
        <FamilyTiles families={families} selectedFamily={selectedFamily} onSelect={setSelectedKey} />
      </Card>
      {selectedFamily && <FamilyBuilder key={selectedKey} family={selectedFamily} isResultPinned={isResultPinned} />}
    </>
  );
}

const styles = StyleSheet.create({
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
