import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';
import {useNavigation} from '@react-navigation/native';
import times from 'lodash/times';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {PagedList} from '../../components/PagedList';
import {useBottomInset} from '../../components/Screen';
import {Skeleton, SkeletonBlock} from '../../components/Skeleton';
import {useRefreshControl} from '../../components/useRefreshControl';
import {contentColumn, MIN_TOUCH_SIZE, spacing} from '../../theme';
import {EditorQueryView} from './EditorQueryView';

const SKELETON_CARD_COUNT = 3;

const getId = ({id}) => id;
const createSingleSection = (items) => [{items}];

function CardsSkeleton() {
  return (
    <Skeleton>
      {times(SKELETON_CARD_COUNT, (index) => (
        <Card key={index}>
          <SkeletonBlock width="55%" height={38} />
          <SkeletonBlock />
          <SkeletonBlock width="80%" />
          <SkeletonBlock height={MIN_TOUCH_SIZE} />
        </Card>
      ))}
    </Skeleton>
  );
}

function QueueView({query, name, icon, skeleton, children}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <EditorQueryView query={query} skeleton={skeleton}>
      {({items}) =>
        items.length > 0 ? (
          children(items)
        ) : (
          <EmptyState
            icon={icon}
            title={t(`editor.${name}.emptyTitle`)}
            message={t(`editor.${name}.emptyMessage`)}
            actionLabel={t('editor.console.back')}
            onAction={navigation.goBack}
          />
        )
      }
    </EditorQueryView>
  );
}

/** The {items} of query as rows. `name` is the group of the empty state's strings, and `icon` its icon. */
export function QueueRows({renderItem, createSections = createSingleSection, ...props}) {
  return (
    <QueueView {...props}>
      {(items) => (
        <PagedList query={props.query} sections={createSections(items)} getItemKey={getId} renderItem={renderItem} />
      )}
    </QueueView>
  );
}

/** Like QueueRows, for cards. A card has state of its own, which FlashList would recycle into another item. */
export function QueueCards({renderItem, getItemKey = getId, ...props}) {
  const {refetch, hasNextPage, fetchNextPage} = props.query;
  const refreshControl = useRefreshControl(refetch);
  const paddingBottom = useBottomInset() + spacing.xl;
  return (
    <QueueView skeleton={<CardsSkeleton />} {...props}>
      {(items) => (
        <FlatList
          data={items}
          keyExtractor={getItemKey}
          renderItem={({item}) => renderItem(item)}
          refreshControl={refreshControl}
          onEndReached={() => hasNextPage && fetchNextPage({cancelRefetch: false})}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.cards, {paddingBottom}]}
        />
      )}
    </QueueView>
  );
}

const styles = StyleSheet.create({
  cards: {...contentColumn, gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xs},
});
