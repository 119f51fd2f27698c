import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Card} from '../../components/Card';
import {EntryRow} from '../../components/EntryRow';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {SectionTitle} from '../../components/SectionTitle';
import {Text} from '../../components/Text';
import {useReferenceQuery} from '../../state/useReferenceQuery';
import {spacing} from '../../theme';
import {BookmarkButton} from '../bookmarks/BookmarkButton';
import {useRecordRecent} from '../recents/useRecents';
import {BuilderView} from './BuilderView';
import {CodeCard} from './CodeCard';
import {formatRange, isRange} from './codeFormat';
import {CodeList} from './CodeList';
import {CodeRow} from './CodeRow';
import {ConversionList} from './ConversionList';
import {loadCodeDetails} from './loadCodes';
import {NoMatchState} from './NoMatchState';

const renderRow = (row) => (row.targetId ? <EntryRow entry={row} /> : <CodeRow code={row} />);

function CodeSummary({code}) {
  const {t} = useTranslation();
  if (isRange(code.code)) {
    return (
      <Card style={styles.rangeCard}>
        <Text role="heading" variant="title">
          {formatRange(code.code)}
        </Text>
        <Text>{code.title}</Text>
      </Card>
    );
  }
  return (
    <CodeCard code={code}>
      {code.aliases.length > 0 && (
        <Text variant="secondary" color="muted">
          {t('codes.aliases', {aliases: code.aliases.join(', ')})}
        </Text>
      )}
      <Text variant="secondary" color="muted">
        {t(`codes.releases.${code.system}`, {release: code.release})}
      </Text>
    </CodeCard>
  );
}

function CodeDetails({details: {code, parent, children, candidates, conversion, articles, mayLackChildren}}) {
  const {t} = useTranslation();
  if (conversion) {
    const header = (
      <>
        <CodeSummary code={code} />
        <SectionTitle title={t('codes.inIcd10')} />
      </>
    );
    return <ConversionList conversion={conversion} header={header} />;
  }
  return (
    <CodeList
      sections={[
        {title: t('codes.children', {code: formatRange(code.code)}), items: children},
        {title: t('codes.articles'), items: articles},
        {title: t('codes.parent'), items: parent ? [parent] : []},
      ]}
      renderItem={renderRow}
      footnote={mayLackChildren && t('codes.partialSet')}
    >
      <CodeSummary code={code} />
      {candidates && (
        <BuilderView isResultPinned candidates={candidates} header={<SectionTitle title={t('codes.build')} />} />
      )}
    </CodeList>
  );
}

// The chapters and headings that are passed on the way to a code are neither bookmarked nor listed as recent.
function DestinationActions({targetId}) {
  useRecordRecent(targetId);
  return <BookmarkButton targetId={targetId} />;
}

export function CodeScreen({route, navigation}) {
  const {t} = useTranslation();
  const {system, code} = route.params;
  const query = useReferenceQuery(['code', system, code], (database) => loadCodeDetails(database, system, code));
  const isDestination = Boolean(query.data?.code.billable || query.data?.candidates);
  return (
    <Screen>
      <ScreenHeader title={query.data ? t(`taxonomy.codeSystems.${system}`) : t('codes.title')}>
        {isDestination && <DestinationActions targetId={query.data.code.id} />}
      </ScreenHeader>
      <QueryView query={query}>
        {(details) =>
          details ? (
            <CodeDetails key={details.code.id} details={details} />
          ) : (
            <NoMatchState actionLabel={t('codes.noMatch.browse')} onAction={() => navigation.replace('Codes')} />
          )
        }
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({rangeCard: {gap: spacing.xs}});
