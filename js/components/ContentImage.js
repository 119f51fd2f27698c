import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Image} from 'expo-image';
import {getBundledImageUri, getImageUrl, resolveImageUri} from '../services/images';
import {useServices} from '../services/ServicesContext';
import {useReferenceQuery} from '../state/useReferenceQuery';
import {createThemedStyles} from '../theme';
import {Icon} from './Icon';

/** Returns the URI of a content image: at once for a bundled one, and undefined until a synced one is located. */
export function useImageUri(mediaKey) {
  const services = useServices();
  const bundledUri = getBundledImageUri(services, mediaKey);
  const query = useReferenceQuery(['imageUri', mediaKey], () => resolveImageUri(services, mediaKey), {
    enabled: Boolean(mediaKey) && !bundledUri,
  });
  return bundledUri ?? query.data;
}

/**
 * A content image that fills `style`. Without a label it is decorative. With editorToken, the server also supplies an
 * image that no published item uses.
 */
export function ContentImage({mediaKey, label = '', contentFit = 'cover', editorToken, style}) {
  const styles = useStyles();
  const uri = useImageUri(mediaKey);
  const isOnServer = uri === getImageUrl(useServices(), mediaKey);
  const headers = editorToken && isOnServer ? {Authorization: `Bearer ${editorToken}`} : undefined;
  const [failedUri, setFailedUri] = useState(null);
  return (
    <View aria-hidden={label === ''} style={[styles.frame, style]}>
      {uri === failedUri ? (
        <Icon name="image-off-outline" color="muted" />
      ) : (
        <Image
          source={uri && {uri, headers}}
          accessible={label !== ''}
          accessibilityLabel={label}
          contentFit={contentFit}
          recyclingKey={mediaKey}
          onError={() => setFailedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {alignItems: 'center', justifyContent: 'center', overflow: 'hidden', backgroundColor: colors.surfaceVariant},
}));
