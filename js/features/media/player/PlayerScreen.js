import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState, ErrorState} from '../../../components/EmptyState';
import {Screen} from '../../../components/Screen';
import {ScreenHeader} from '../../../components/ScreenHeader';
import {Skeleton, SkeletonBlock} from '../../../components/Skeleton';
import {DeleteDownloadDialog} from '../DeleteDownloadDialog';
import {useDownloads} from '../downloads/useDownloads';
import {useMediaItems} from '../useMediaItems';
import {Player} from './Player';

export function PlayerScreen({navigation, route}) {
  const {t} = useTranslation();
  const {mediaId} = route.params;
  const {items, serverQuery} = useMediaItems();
  const isLoading = items === undefined || serverQuery.isFetching;
  const downloadsQuery = useDownloads();
  const [downloadToDelete, setDownloadToDelete] = useState(null);
  const download = downloadsQuery.data?.find((candidate) => candidate.mediaId === mediaId);
  const localPath = download?.state === 'done' ? download.path : null;
  // A downloaded file keeps the transcript and the duration that it came with.
  const item = localPath ? download.item : (items?.find(({id}) => id === mediaId) ?? download?.item);

  function renderContent() {
    if (downloadsQuery.isPending || (!item && isLoading)) {
      return (
        <Skeleton>
          <SkeletonBlock height={220} />
          <SkeletonBlock width="45%" />
          <SkeletonBlock />
          <SkeletonBlock width="85%" />
        </Skeleton>
      );
    }
    if (item) {
      return <Player key={mediaId} item={item} localPath={localPath} onDelete={setDownloadToDelete} />;
    }
    if (serverQuery.isError) {
      return <ErrorState error={serverQuery.error} onRetry={serverQuery.refetch} />;
    }
    return (
      <EmptyState
        icon="play-box-multiple-outline"
        title={t('media.player.missing.title')}
        message={t('media.player.missing.message')}
        actionLabel={t('media.downloads.empty.action')}
        onAction={() => navigation.replace('Media')}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader title={item?.title} />
      {renderContent()}
      {downloadToDelete && (
        <DeleteDownloadDialog download={downloadToDelete} onClose={() => setDownloadToDelete(null)} />
      )}
    </Screen>
  );
}
