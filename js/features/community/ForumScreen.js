import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {ThreadList} from './ThreadList';
import {useForum} from './useForumQueries';

export function ForumScreen({route, navigation}) {
  const {t} = useTranslation();
  const {forumId} = route.params;
  const forum = useForum(forumId);
  const startThread = () => navigation.navigate('NewThread', {forumId});
  return (
    <Screen>
      <ScreenHeader title={forum?.title}>
        {forum && (
          <Button
            isCompact
            variant="tonal"
            icon="plus"
            label={t('community.compose.new')}
            aria-label={t('community.compose.newThread')}
            onPress={startThread}
            style={styles.action}
          />
        )}
      </ScreenHeader>
      <ThreadList
        forumId={forumId}
        emptyState={
          <EmptyState
            icon="forum-outline"
            title={t('community.forums.emptyTitle')}
            message={t('community.forums.emptyMessage')}
            actionLabel={t('community.forums.startFirst')}
            onAction={startThread}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({action: {marginRight: 10}});
