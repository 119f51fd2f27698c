import {useTranslation} from 'react-i18next';
import {useNavigation} from '@react-navigation/native';
import sum from 'lodash/sum';
import {getQueueCounts} from '../../api/moderation';
import {Badge} from '../../components/Badge';
import {CardList} from '../../components/Card';
import {HeroCard} from '../../components/HeroCard';
import {ListRow} from '../../components/ListRow';
import {ScrollContent} from '../../components/Screen';
import {GroupLabel} from '../../components/SectionTitle';
import {ConnectionBanner} from '../../components/ServerDataView';
import {Text} from '../../components/Text';
import {useRefreshControl} from '../../components/useRefreshControl';
import {useAccount} from '../account/accountStore';
import {createEditorScreen} from './EditorScreen';
import {useEditorQuery} from './useEditorRequests';

// `name` is the group of a link's strings, and countKey its key in QueueCounts.
const LINKS_BY_SECTION = {
  queues: [
    {name: 'reports', route: 'ReportQueue', icon: 'flag-outline', tone: 'error', countKey: 'reportedPosts'},
    {name: 'review', route: 'ReviewQueue', icon: 'file-compare', tone: 'primary', countKey: 'contributions'},
    {
      name: 'feedback',
      route: 'FeedbackInbox',
      icon: 'message-text-outline',
      tone: 'violet',
      countKey: 'unreadFeedback',
    },
    {
      name: 'directory',
      route: 'DirectoryApprovals',
      icon: 'card-account-details-outline',
      tone: 'info',
      countKey: 'directoryEntries',
    },
  ],
  publish: [
    {name: 'items', route: 'EditorItems', icon: 'book-edit-outline', tone: 'primary'},
    {name: 'ruleTables', route: 'RuleTables', icon: 'table-edit', tone: 'success'},
    {name: 'media', route: 'EditorMedia', icon: 'play-circle-outline', tone: 'violet'},
    {name: 'feeds', route: 'EditorFeeds', icon: 'rss', tone: 'warning', countKey: 'staleFeeds'},
  ],
  records: [
    {name: 'suspensions', route: 'Suspensions', icon: 'account-cancel-outline', tone: 'neutral'},
    {name: 'activity', route: 'EditorActivity', icon: 'history', tone: 'neutral'},
  ],
};

function LinkSection({section, counts}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <GroupLabel title={t(`editor.console.sections.${section}`)} />
      <CardList>
        {LINKS_BY_SECTION[section].map(({name, route, icon, tone, countKey}) => (
          <ListRow
            key={name}
            icon={icon}
            tone={tone}
            title={t(`editor.${name}.title`)}
            subtitle={t(`editor.${name}.hint`)}
            trailing={counts?.[countKey] > 0 && <Badge tone={tone} label={String(counts[countKey])} />}
            onPress={() => navigation.navigate(route)}
          />
        ))}
      </CardList>
    </>
  );
}

function Console() {
  const {t} = useTranslation();
  const {user} = useAccount();
  const query = useEditorQuery(['queues'], getQueueCounts);
  const counts = query.data;
  return (
    <ScrollContent refreshControl={useRefreshControl(query.refetch)}>
      <ConnectionBanner serverQuery={query} offlineMessage={t('editor.console.offline')} />
      <HeroCard>
        <Text variant="title" color="onBrand">
          {counts ? t('editor.console.waiting', {count: sum(Object.values(counts))}) : t('editor.console.welcome')}
        </Text>
        <Text variant="secondary" color="onBrandMuted">
          {t('editor.console.signedInAs', {name: user.displayName})}
        </Text>
      </HeroCard>
      {Object.keys(LINKS_BY_SECTION).map((section) => (
        <LinkSection key={section} section={section} counts={counts} />
      ))}
    </ScrollContent>
  );
}

export const ConsoleScreen = createEditorScreen('editor.console.title', Console);
