import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {getMediaFileUrl} from '../../../api/media';
import {Badge} from '../../../components/Badge';
import {EmptyState} from '../../../components/EmptyState';
import {Screen} from '../../../components/Screen';
import {ScreenHeader} from '../../../components/ScreenHeader';
import {Skeleton, SkeletonBlock} from '../../../components/Skeleton';
import {StageLayout} from '../../../components/StageLayout';
import {Text} from '../../../components/Text';
import {useServices} from '../../../services/ServicesContext';
import {useIsOnline} from '../../../state/connectivityStore';
import {useFileUri} from '../../../state/useFileUri';
import {spacing} from '../../../theme';
import {DeleteDownloadDialog} from '../DeleteDownloadDialog';
import {DownloadButton, DownloadFailure} from '../DownloadButton';
import {useDownloads} from '../downloads/useDownloads';
import {formatMediaFacts} from '../mediaText';
import {useMediaItems} from '../useMediaItems';
import {PlayerControls} from './PlayerControls';
import {PlayerStage} from './PlayerStage';
import {Transcript} from './Transcript';
import {usePlayback} from './usePlayback';

const VIDEO_ASPECT_RATIO = 4 / 3;
const MAX_VIDEO_HEIGHT_FRACTION = 0.45;
const AUDIO_STAGE_HEIGHT = 150;

/** Plays the file at localPath, or streams item when there is none. */
function Player({item, localPath, onDelete}) {
  const {t} = useTranslation();
  const {apiBaseUrl} = useServices();
  const {width, height} = useWindowDimensions();
  const localUri = useFileUri(localPath);
  const uri = localPath ? localUri : getMediaFileUrl(apiBaseUrl, item.remoteKey);
  const playback = usePlayback({uri, durationSec: item.durationSec});
  const streamFailure = useIsOnline() ? 'stream' : 'offline';
  const failureMessage = t(`media.player.failures.${localPath ? 'file' : streamFailure}`);
  const videoHeight = Math.min(width / VIDEO_ASPECT_RATIO, MAX_VIDEO_HEIGHT_FRACTION * height);

  return (
    <StageLayout
      stage={<PlayerStage kind={item.kind} playback={playback} failureMessage={failureMessage} />}
      stageHeight={item.kind === 'video' ? videoHeight : AUDIO_STAGE_HEIGHT}
    >
      <Transcript cues={item.transcript} positionSec={playback.positionSec} onSeek={playback.seekTo}>
        <View style={styles.facts}>
          <Text variant="secondary" weight="medium" color="muted">
            {formatMediaFacts(item)}
          </Text>
          {localPath && <Badge tone="success" icon="check-circle" label={t('media.states.done')} />}
        </View>
        <Text>{item.summary}</Text>
      </Transcript>
      <DownloadFailure item={item} style={styles.failure} />
      <PlayerControls playback={playback}>
        <DownloadButton item={item} onDelete={onDelete} />
      </PlayerControls>
    </StageLayout>
  );
}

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
        </Skeleton>
      );
    }
    return item ? (
      <Player key={mediaId} item={item} localPath={localPath} onDelete={setDownloadToDelete} />
    ) : (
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

const styles = StyleSheet.create({
  facts: {
    minHeight: 24,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: spacing.xs,
  },
  failure: {margin: spacing.sm},
});
