import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useNavigation} from '@react-navigation/native';
import {fetchFeed, listFeedStatuses, updateFeed} from '../../../api/moderation';
import {Badge} from '../../../components/Badge';
import {Button} from '../../../components/Button';
import {CardList} from '../../../components/Card';
import {ListRow} from '../../../components/ListRow';
import {Notice} from '../../../components/Notice';
import {BottomBar} from '../../../components/Screen';
import {SwitchRow} from '../../../components/SwitchRow';
import {formatRelativeTime} from '../../../format/dates';
import {spacing} from '../../../theme';
import {createEditorScreen} from '../EditorScreen';
import {QueueCards} from '../QueueList';
import {useEditorMutation, useEditorQuery} from '../useEditorRequests';
import {reportFetch} from './reportFetch';

function FetchStatus({feed: {id, lastError, lastSuccessAt}}) {
  const {t} = useTranslation();
  const check = useEditorMutation((api) => fetchFeed(api, id), {onSuccess: reportFetch});
  const status =
    (check.isPending && {icon: 'sync', message: t('editor.feeds.checking')}) ||
    (lastError && {tone: 'error', message: lastError}) ||
    (lastSuccessAt && {
      tone: 'success',
      message: t('editor.feeds.lastFetched', {time: formatRelativeTime(lastSuccessAt)}),
    });
  return (
    <Notice
      message={t('editor.feeds.neverFetched')}
      actionLabel={t('editor.feeds.check')}
      onAction={() => !check.isPending && check.mutate()}
      style={styles.status}
      {...status}
    />
  );
}

function FeedCard({feed}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {id, title, url, category} = feed;
  const activation = useEditorMutation((api, active) => updateFeed(api, id, {title, url, category, active}));
  return (
    <CardList role="article">
      <View>
        <ListRow
          icon={category === 'journal' ? 'book-open-outline' : 'newspaper-variant-outline'}
          tone={feed.active ? 'warning' : 'neutral'}
          title={title}
          subtitle={url}
          subtitleLineCount={1}
          trailing={feed.isStale && <Badge tone="error" label={t('editor.feeds.stale')} />}
          onPress={() => navigation.navigate('FeedForm', {feed})}
        />
        <FetchStatus feed={feed} />
      </View>
      <SwitchRow
        label={t('editor.feeds.active')}
        value={activation.isPending ? activation.variables : feed.active}
        onChange={(active) => !activation.isPending && activation.mutate(active)}
      />
    </CardList>
  );
}

function FeedList() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <QueueCards
        name="feeds"
        icon="rss"
        query={useEditorQuery(['feeds'], listFeedStatuses)}
        renderItem={(feed) => <FeedCard feed={feed} />}
      />
      <BottomBar>
        <Button icon="plus" label={t('editor.feeds.add')} onPress={() => navigation.navigate('FeedForm')} />
      </BottomBar>
    </>
  );
}

export const FeedListScreen = createEditorScreen('editor.feeds.title', FeedList);

const styles = StyleSheet.create({status: {marginHorizontal: 14, marginBottom: spacing.md}});
