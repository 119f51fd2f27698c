import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useQuery} from '@tanstack/react-query';
import {Image} from 'expo-image';
import clamp from 'lodash/clamp';
import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import {useServices} from '../../services/ServicesContext';
import {useIsOnline} from '../../state/connectivityStore';
import {createThemedStyles, radii, spacing} from '../../theme';
import {downloadPostImage} from './cache/postImageFiles';

const MIN_ASPECT_RATIO = 1.2;
const MAX_ASPECT_RATIO = 2.4;

function useImageUri(image) {
  const services = useServices();
  const isOnline = useIsOnline();
  return useQuery({
    queryKey: ['postImage', image.path ?? image.key],
    queryFn: async () => services.files.getUri(image.path ?? (await downloadPostImage(services, image))),
    // A failed download is repeated when the connection returns.
    enabled: ({state}) => isOnline || state.status !== 'error',
    staleTime: Infinity,
    gcTime: 0,
  });
}

/** Shows a post's {key} image or a local {path} image. Without `style`, it fills the width of a post. */
export function PostImage({image, contentFit = 'cover', style}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {data: uri, isError} = useImageUri(image);
  const layout = style ?? {aspectRatio: clamp(image.width / image.height, MIN_ASPECT_RATIO, MAX_ASPECT_RATIO)};
  return (
    <View style={[styles.frame, layout]}>
      {isError && (
        <>
          <Icon name="image-off-outline" color="muted" />
          <Text variant="caption" color="muted" align="center">
            {t('community.image.unavailable')}
          </Text>
        </>
      )}
      {uri && (
        <Image
          source={{uri}}
          accessibilityLabel={t('community.image.label')}
          contentFit={contentFit}
          recyclingKey={uri}
          // The library's own cache would keep a copy after the post is hidden.
          cachePolicy="none"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    overflow: 'hidden',
    borderRadius: radii.tile,
    backgroundColor: colors.surfaceVariant,
  },
}));
