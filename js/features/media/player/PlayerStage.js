import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Button';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {useServices} from '../../../services/ServicesContext';
import {createThemedStyles, radii, spacing, viewerTheme} from '../../../theme';

/** The video, or the emblem of an audio item, or failureMessage with Retry. */
export function PlayerStage({kind, playback, failureMessage}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {VideoView} = useServices();

  if (playback.hasFailed) {
    return (
      <View role="alert" style={styles.stage}>
        <Text color="onBrand" align="center">
          {failureMessage}
        </Text>
        <Button isCompact variant="accent" label={t('common.retry')} onPress={playback.togglePlaying} />
      </View>
    );
  }
  return (
    <View style={[styles.stage, kind === 'video' && styles.video]}>
      {playback.viewProps.uri && (
        <VideoView {...playback.viewProps} style={kind === 'video' ? StyleSheet.absoluteFill : styles.audio} />
      )}
      {playback.isWaiting && (
        <ActivityIndicator aria-label={t('common.loading')} size="large" color={viewerTheme.colors.accent} />
      )}
      {kind === 'audio' && !playback.isWaiting && (
        <View style={styles.emblem}>
          <Icon name="headphones" size={48} color="accent" />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  stage: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    backgroundColor: colors.brand,
  },
  video: {backgroundColor: viewerTheme.colors.background},
  audio: {position: 'absolute', width: 0, height: 0},
  emblem: {padding: spacing.xl, borderRadius: radii.round, backgroundColor: colors.brandContainer},
}));
