import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useNavigation} from '@react-navigation/native';
import {CardList} from '../../components/Card';
import {ChipRow} from '../../components/Chip';
import {EmptyState} from '../../components/EmptyState';
import {IconBadge} from '../../components/IconBadge';
import {ListRow} from '../../components/ListRow';
import {PagedList} from '../../components/PagedList';
import {ContentColumn, Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {SearchField} from '../../components/SearchField';
import {ConnectionBanner, ServerDataView} from '../../components/ServerDataView';
import {Text} from '../../components/Text';
import {useSystemActions} from '../../components/useSystemActions';
import {spacing} from '../../theme';
import {SignInRequired} from '../account/SignInRequired';
import {parseContactUrl} from './contacts';
import {ENTRY_STATE_APPEARANCES, SPECIALTIES} from './directoryEntry';
import {useDirectoryEntries, useOwnEntry} from './useDirectory';

const MAX_REGION_LENGTH = 100;
const NO_FILTERS = {specialty: null, regionText: ''};

function DirectoryRow({entry}) {
  const {t} = useTranslation();
  const {openExternalUrl} = useSystemActions();
  const contact = parseContactUrl(entry.contactUrl);
  const subtitle = `${t(`community.directory.specialties.${entry.specialty}`)} · ${entry.region}`;
  if (!contact) {
    return <ListRow title={entry.name} subtitle={subtitle} />;
  }
  return (
    <ListRow
      role="link"
      title={entry.name}
      subtitle={subtitle}
      trailing={<IconBadge icon={contact.icon} />}
      hasChevron={false}
      onPress={() => openExternalUrl(entry.contactUrl)}
    >
      <Text variant="secondary" weight="medium" color="primary" numberOfLines={1}>
        {contact.address}
      </Text>
    </ListRow>
  );
}

function OwnEntryCard() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const entry = useOwnEntry().data?.entry;
  const rowProps = entry
    ? {
        ...ENTRY_STATE_APPEARANCES[entry.state],
        title: t('community.directory.entry.title'),
        subtitle: t(`community.directory.entry.states.${entry.state}`),
      }
    : {
        icon: 'account-plus-outline',
        tone: 'info',
        title: t('community.directory.entry.add'),
        subtitle: t('community.directory.entry.addHint'),
      };
  return (
    <CardList style={styles.headerItem}>
      <ListRow {...rowProps} onPress={() => navigation.navigate('DirectoryEntry')} />
    </CardList>
  );
}

function EmptyDirectory({isFiltered, onClearFilters}) {
  const {t} = useTranslation();
  return isFiltered ? (
    <EmptyState
      icon="account-search-outline"
      title={t('community.directory.noMatchTitle')}
      message={t('community.directory.noMatchMessage')}
      actionLabel={t('community.directory.clearFilters')}
      onAction={onClearFilters}
    />
  ) : (
    <>
      <ContentColumn>
        <OwnEntryCard />
      </ContentColumn>
      <EmptyState
        icon="card-account-details-outline"
        title={t('community.directory.emptyTitle')}
        message={t('community.directory.emptyMessage')}
      />
    </>
  );
}

function Directory() {
  const {t} = useTranslation();
  const [filters, setFilters] = useState(NO_FILTERS);
  const query = useDirectoryEntries(filters);
  const isFiltered = filters.specialty !== null || filters.regionText !== '';
  const specialtyOptions = SPECIALTIES.map((value) => ({value, label: t(`community.directory.specialties.${value}`)}));
  return (
    <>
      <ContentColumn>
        <SearchField
          placeholder={t('community.directory.regionFilter')}
          value={filters.regionText}
          onChangeText={(regionText) => setFilters({...filters, regionText})}
          maxLength={MAX_REGION_LENGTH}
        />
      </ContentColumn>
      <ContentColumn hasGutter={false} style={styles.chips}>
        <ChipRow
          label={t('community.directory.fields.specialty')}
          options={[{value: null, label: t('common.all')}, ...specialtyOptions]}
          value={filters.specialty}
          onChange={(specialty) => setFilters({...filters, specialty})}
        />
      </ContentColumn>
      <ServerDataView data={query.data ?? null} serverQuery={query}>
        {(entries) =>
          entries.length === 0 ? (
            <EmptyDirectory isFiltered={isFiltered} onClearFilters={() => setFilters(NO_FILTERS)} />
          ) : (
            <PagedList
              query={query}
              sections={[{items: entries}]}
              getItemKey={({id}) => id}
              renderItem={(entry) => <DirectoryRow entry={entry} />}
              ListHeaderComponent={
                <>
                  <ConnectionBanner serverQuery={query} style={styles.headerItem} />
                  {!isFiltered && <OwnEntryCard />}
                </>
              }
            />
          )
        }
      </ServerDataView>
    </>
  );
}

export function DirectoryScreen() {
  const {t} = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('community.directory.title')} />
      <SignInRequired message={t('community.directory.signInReason')}>
        <Directory />
      </SignInRequired>
    </Screen>
  );
}

const styles = StyleSheet.create({chips: {paddingVertical: 6}, headerItem: {marginBottom: spacing.md}});
