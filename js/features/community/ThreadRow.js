import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useNavigation} from '@react-navigation/native';
import {Badge} from '../../components/Badge';
import {ListRow} from '../../components/ListRow';
import {Text} from '../../components/Text';
import {useIsLargeText} from '../../components/useIsLargeText';
import {formatRelativeTime} from '../../format/dates';
import {spacing} from '../../theme';
import {MemberAvatar} from './MemberAvatar';

export function ThreadRow({thread, hasExcerpt = true}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const authorStyle = useIsLargeText() ? styles.fullWidthAuthor : styles.author;
  const {author, unreadCount} = thread;
  const time = formatRelativeTime(thread.lastPostAt);
  const hasBadge = unreadCount > 0 || thread.locked;
  return (
    <ListRow
      leading={
        <View style={styles.avatar}>
          <MemberAvatar member={author} />
        </View>
      }
      title={thread.title}
      subtitle={hasExcerpt && thread.excerpt.replace(/\s+/g, ' ')}
      hasChevron={false}
      onPress={() => navigation.navigate('Thread', {threadId: thread.id, unreadCount})}
    >
      <View style={styles.details}>
        <Text variant="caption" weight="medium" color="muted" numberOfLines={1} style={authorStyle}>
          {author.displayName}
        </Text>
        {unreadCount > 0 && <Badge tone="primary" label={t('community.thread.unreadCount', {count: unreadCount})} />}
        {thread.locked && <Badge icon="lock-outline" label={t('community.thread.locked')} />}
        <Text variant="caption" color="muted">
          {hasBadge ? time : `${t('community.thread.replyCount', {count: thread.replyCount})} · ${time}`}
        </Text>
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  avatar: {alignSelf: 'flex-start', paddingTop: 2},
  details: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6, marginTop: spacing.xs},
  author: {flexGrow: 1, flexBasis: 60},
  fullWidthAuthor: {width: '100%'},
});
