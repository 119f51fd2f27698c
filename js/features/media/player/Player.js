import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {getMediaFileUrl} from '../../../api/media';
import {Badge} from '../../../components/Badge';
import {ContentColumn} from '../../../components/Screen';
import {StageLayout} from '../../../components/StageLayout';
import {Text} from '../../../components/Text';
import {useServices} from '../../../services/ServicesContext';
import {useIsOnline} from '../../../state/connectivityStore';
import {useFileUri} from '../../../state/useFileUri';
import {spacing} from '../../../theme';
import {DownloadButton} from '../DownloadButton';
import {DownloadFailure} from '../DownloadFailure';
import {formatMediaFacts} from '../mediaText';
import {PlayerControls} from './PlayerControls';
import {PlayerStage} from './PlayerStage';
import {Transcript} from './Transcript';
import {usePlayback} from './usePlayback';

const VIDEO_ASPECT_RATIO = 4 / 3;
const MAX_VIDEO_HEIGHT_FRACTION = 0.45;
const AUDIO_STAGE_HEIGHT = 150;
const FAILURE_MESSAGE_HEIGHT = 140;

/** Plays the file at localPath, or streams item when there is none. */
export function Player({item, localPath, onDelete}) {
  const {t} = useTranslation();
  const {apiBaseUrl, KeepAwake} = useServices();
  const {width, height, fontScale} = useWindowDimensions();
  const localUri = useFileUri(localPath);
  const uri = localPath ? localUri : getMediaFileUrl(apiBaseUrl, item.remoteKey);
  const playback = usePlayback({uri, durationSec: item.durationSec});
  const streamFailure = useIsOnline() ? 'stream' : 'offline';
  const failureMessage = t(`media.player.failures.${localPath ? 'file' : streamFailure}`);
  const videoHeight = Math.min(width / VIDEO_ASPECT_RATIO, MAX_VIDEO_HEIGHT_FRACTION * height);
  const mediaHeight = item.kind === 'video' ? videoHeight : AUDIO_STAGE_HEIGHT;
  const messageHeight = playback.hasFailed ? FAILURE_MESSAGE_HEIGHT * Math.min(fontScale, 2) : 0;

  return (
    <StageLayout
      stage={<PlayerStage kind={item.kind} playback={playback} failureMessage={failureMessage} />}
      stageHeight={Math.max(mediaHeight, messageHeight)}
    >
      {/* Playback pauses when the phone locks, and audio alone does not prevent that. */}
      {playback.isPlaying && <KeepAwake />}
      <Transcript cues={item.transcript} positionSec={playback.positionSec} onSeek={playback.seekTo}>
        <View style={styles.facts}>
          <Text variant="secondary" weight="medium" color="muted">
            {formatMediaFacts(item)}
          </Text>
          {localPath && <Badge tone="success" icon="check-circle" label={t('media.states.done')} />}
        </View>
        <Text>{item.summary}</Text>
      </Transcript>
      <ContentColumn>
        <DownloadFailure item={item} style={styles.failure} />
      </ContentColumn>
      <PlayerControls playback={playback}>
        <DownloadButton item={item} onDelete={onDelete} />
      </PlayerControls>
    </StageLayout>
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
  failure: {marginVertical: spacing.sm},
});
