import {StyleSheet, View} from 'react-native';
import {PagedList} from '../../components/PagedList';
import {ConnectionBanner, ServerDataView} from '../../components/ServerDataView';
import {spacing} from '../../theme';
import {useOutboxEntries} from '../outbox/useOutbox';
import {UnsentPostCard} from './thread/UnsentPostCard';
import {ThreadRow} from './ThreadRow';
import {useThreadList} from './useForumQueries';

const getThreadKey = ({id}) => id;

/** The threads of forumId, below those of the user that wait in the outbox. If it is null, the followed threads. */
export function ThreadList({forumId, emptyState}) {
  const {data, serverQuery} = useThreadList(forumId);
  const unsentEntries = (useOutboxEntries(['thread']).data ?? []).filter(
    (entry) => entry.payload.forumId === forumId && !data?.some(({id}) => id === entry.id),
  );
  const hasUnsentEntries = unsentEntries.length > 0;
  const header = (
    <>
      <ConnectionBanner serverQuery={serverQuery} style={styles.headerItem} />
      {unsentEntries.map((entry) => (
        <View key={entry.id} style={styles.headerItem}>
          <UnsentPostCard entry={entry} />
        </View>
      ))}
    </>
  );
  return (
    <ServerDataView data={hasUnsentEntries ? (data ?? []) : data} serverQuery={serverQuery}>
      {(threads) =>
        threads.length === 0 && !hasUnsentEntries ? (
          emptyState
        ) : (
          <PagedList
            query={serverQuery}
            sections={[{items: threads}]}
            getItemKey={getThreadKey}
            renderItem={(thread) => <ThreadRow thread={thread} />}
            ListHeaderComponent={header}
          />
        )
      }
    </ServerDataView>
  );
}

const styles = StyleSheet.create({headerItem: {marginBottom: spacing.md}});
