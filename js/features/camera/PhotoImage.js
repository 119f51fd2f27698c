import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Image} from 'expo-image';
import {Icon} from '../../components/Icon';
import {useFileUri} from '../../state/useFileUri';

/** A gallery photo that fills `style`. Without a label it is decorative. */
export function PhotoImage({photo, label = '', contentFit, style}) {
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

const styles = StyleSheet.create({frame: {alignItems: 'center', justifyContent: 'center', overflow: 'hidden'}});
