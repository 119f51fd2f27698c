import {useRef, useState} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import clamp from 'lodash/clamp';
import round from 'lodash/round';
import {useImageUri} from '../../../components/ContentImage';
import {getImageUrl} from '../../../services/images';
import {useServices} from '../../../services/ServicesContext';
import {createThemedStyles, radii} from '../../../theme';
import {PlatePicture} from '../../atlas/PlatePicture';
import {useAuthorizationHeaders} from '../useAuthorizationHeaders';

const FRACTION_DECIMAL_COUNT = 4;
const CENTER = 0.5;

// A press from a keyboard or a screen reader has no position.
const convertToFraction = (offset, length) =>
  Number.isFinite(offset) ? round(clamp(offset / length, 0, 1), FRACTION_DECIMAL_COUNT) : CENTER;

/** A picture with the pins of the atlas viewer. onPressPoint receives {x, y}, as fractions of its width and height. */
export function LabeledPicture({picture, labels, description, pressLabel, onPressPoint, children, ...pinProps}) {
  const styles = useStyles();
  const headers = useAuthorizationHeaders();
  const isOnServer = useImageUri(picture.imageKey) === getImageUrl(useServices(), picture.imageKey);
  const frameRef = useRef(null);
  const [frame, setFrame] = useState(null);

  function reportPoint({nativeEvent: {pageX, pageY}}) {
    frameRef.current.measure((x, y, width, height, left, top) =>
      onPressPoint({x: convertToFraction(pageX - left, width), y: convertToFraction(pageY - top, height)}),
    );
  }

  return (
    <View
      ref={frameRef}
      onLayout={({nativeEvent}) => setFrame(nativeEvent.layout)}
      style={[styles.frame, {aspectRatio: picture.width / picture.height}]}
    >
      {onPressPoint && (
        <Pressable role="button" aria-label={pressLabel} onPress={reportPoint} style={StyleSheet.absoluteFill} />
      )}
      <PlatePicture
        plate={{details: {...picture, labels}}}
        description={description}
        imageHeaders={isOnServer ? headers : undefined}
        showsLabels={frame?.width > 0}
        frame={frame}
        inverseScale={1}
        {...pinProps}
      />
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {width: '100%', overflow: 'hidden', borderRadius: radii.card, backgroundColor: colors.surfaceVariant},
}));
