import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {spacing} from '../theme';
import {Button} from './Button';
import {GroupedList} from './GroupedList';
import {useRefreshControl} from './useRefreshControl';

/** A GroupedList that refetches the infinite `query` on a pull, and fetches its next page at the end. */
export function PagedList({query, ...props}) {
  const {t} = useTranslation();
  const canLoadMore = query.hasNextPage && query.isEnabled;
  const loadNextPage = () => canLoadMore && query.fetchNextPage({cancelRefetch: false});
  return (
    <GroupedList
      refreshControl={useRefreshControl(query.refetch)}
      onEndReached={loadNextPage}
      ListFooterComponent={
        canLoadMore ? (
          <Button
            variant="text"
            label={t('community.showMore')}
            isLoading={query.isFetching}
            onPress={loadNextPage}
            style={styles.footer}
          />
        ) : null
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({footer: {marginTop: spacing.sm}});
