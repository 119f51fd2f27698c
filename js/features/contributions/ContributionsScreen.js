import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {EmptyState} from '../../components/EmptyState';
import {IconButton} from '../../components/IconButton';
import {ListRow} from '../../components/ListRow';
import {PagedList} from '../../components/PagedList';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {ConnectionBanner, ServerDataView} from '../../components/ServerDataView';
import {formatRelativeTime} from '../../format/dates';
import {KIND_APPEARANCES, spacing} from '../../theme';
import {SignInRequired} from '../account/SignInRequired';
import {DraftRow} from '../editor/DraftRow';
import {useStoredDrafts} from '../editor/useStoredDrafts';
import {CONTRIBUTION_DRAFT_PREFIX, getContributionTypeKey} from './contribution';
import {ContributionSheet} from './ContributionSheet';
import {ContributionBadge, ContributionNotice} from './ContributionStatus';
import {useContributions} from './useContributions';

const getRowId = ({id}) => id;

function ContributionRow({contribution, onPress}) {
  const {t} = useTranslation();
  const {kind, title, state, createdAt} = contribution;
  return (
    <View>
      <ListRow
        {...KIND_APPEARANCES[kind]}
        title={title}
        subtitle={`${t(getContributionTypeKey(contribution))} · ${formatRelativeTime(createdAt)}`}
        onPress={onPress}
      >
        <ContributionBadge state={state} />
      </ListRow>
      <ContributionNotice contribution={contribution} style={styles.notice} />
    </View>
  );
}

function ContributionList({openForm}) {
  const {t} = useTranslation();
  const {query, contributions} = useContributions();
  const drafts = useStoredDrafts(CONTRIBUTION_DRAFT_PREFIX);
  const [selectedId, setSelectedId] = useState(null);
  const selectedContribution = contributions?.find(({id}) => id === selectedId);
  const sections = [
    {title: t('editor.drafts.title'), items: drafts},
    {title: t('editor.contributions.suggestions'), items: contributions ?? []},
  ].filter(({items}) => items.length > 0);

  const renderRow = (row) =>
    row.values ? (
      <DraftRow draft={row} onPress={() => openForm(row.values.params)} />
    ) : (
      <ContributionRow contribution={row} onPress={() => setSelectedId(row.id)} />
    );

  if (sections.length === 0) {
    return (
      <ServerDataView data={contributions} serverQuery={query}>
        {() => (
          <EmptyState
            icon="file-edit-outline"
            title={t('editor.contributions.emptyTitle')}
            message={t('editor.contributions.emptyMessage')}
            actionLabel={t('editor.contributions.suggestItem')}
            onAction={openForm}
          />
        )}
      </ServerDataView>
    );
  }
  return (
    <>
      <PagedList
        query={query}
        sections={sections}
        getItemKey={getRowId}
        renderItem={renderRow}
        ListHeaderComponent={<ConnectionBanner serverQuery={query} />}
      />
      {selectedContribution && (
        <ContributionSheet contribution={selectedContribution} onClose={() => setSelectedId(null)} />
      )}
    </>
  );
}

export function ContributionsScreen({navigation}) {
  const {t} = useTranslation();
  const openForm = (params) => navigation.navigate('ContributionForm', params);
  return (
    <Screen>
      <ScreenHeader title={t('editor.contributions.title')}>
        <IconButton icon="plus" label={t('editor.items.create')} onPress={() => openForm()} />
      </ScreenHeader>
      <SignInRequired message={t('editor.contributions.signIn')}>
        <ContributionList openForm={openForm} />
      </SignInRequired>
    </Screen>
  );
}

const styles = StyleSheet.create({notice: {marginHorizontal: 14, marginBottom: spacing.md}});
