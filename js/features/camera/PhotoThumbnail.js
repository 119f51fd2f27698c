import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Image} from 'expo-image';
import {Icon} from '../../components/Icon';
import {useFileUri} from '../../state/useFileUri';
import {createThemedStyles, radii} from '../../theme';

/** A gallery photo that fills `style`. Without a label it is decorative. */
export function PhotoImage({photo, label = '', contentFit, style}) {
  const styles = useStyles();
  const uri = useFileUri(photo.path);
  const [unreadablePath, setUnreadablePath] = useState(null);
  return (
    <View aria-hidden={label === ''} style={[styles.frame, style]}>
      {photo.path === unreadablePath && <Icon name="image-off-outline" color="muted" />}
      <Image
        source={uri && {uri}}
        // A copy in the disk cache would outlive the photo's deletion.
        cachePolicy="memory"
        accessible={Boolean(label)}
        accessibilityLabel={label}
        contentFit={contentFit}
        recyclingKey={photo.path}
        onError={() => setUnreadablePath(photo.path)}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

/** A square crop of a gallery photo, as wide as `size` or else its parent. */
export function PhotoThumbnail({size = '100%', style, ...props}) {
  return <PhotoImage contentFit="cover" style={[useStyles().thumbnail, {width: size}, style]} {...props} />;
}

const useStyles = createThemedStyles((colors) => ({
  frame: {alignItems: 'center', justifyContent: 'center', overflow: 'hidden'},
  thumbnail: {aspectRatio: 1, borderRadius: radii.tile, backgroundColor: colors.surfaceVariant},
}));
