import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {CardList} from '../../components/Card';
import {SectionTitle} from '../../components/SectionTitle';
import {Text} from '../../components/Text';
import {MatchRow} from './MatchRow';
import {shortenMatches} from './rankConditions';

export function MatchList({matches, findingCount}) {
  const {t} = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const {leadingMatches, otherEmergencies} = isExpanded
    ? {leadingMatches: matches, otherEmergencies: []}
    : shortenMatches(matches);

  const renderMatch = (match) => (
    <MatchRow key={match.condition.id} match={match} findingCount={findingCount} topScore={matches[0].score} />
  );

  return (
    <>
      <SectionTitle title={t('ddx.matchCount', {count: matches.length})} />
      <Text variant="secondary" color="muted">
        {t('ddx.disclaimer')}
      </Text>
      <CardList>{leadingMatches.map(renderMatch)}</CardList>
      {leadingMatches.length + otherEmergencies.length < matches.length && (
        <Button variant="tonal" label={t('ddx.showAll', {total: matches.length})} onPress={() => setIsExpanded(true)} />
      )}
      {otherEmergencies.length > 0 && (
        <>
          <SectionTitle title={t('ddx.otherEmergencies')} />
          <CardList>{otherEmergencies.map(renderMatch)}</CardList>
        </>
      )}
    </>
  );
}
