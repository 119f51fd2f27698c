import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import {Image} from 'expo-image';
import {useServices} from '../../services/ServicesContext';
import {useTheme} from '../../theme';

const GUIDE_FRACTIONS = {width: 0.86, height: 0.56};
const FOCUS_RING_RADIUS = 30;

/** The live preview or the frozen frame, under a guide for the condensing lens. A tap locks the focus. */
export function Viewfinder({cameraRef, frozenUri, isUpright, ...cameraProps}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {CameraView} = useServices();
  const [{width, height}, setLayout] = useState({width: 0, height: 0});
  // In the coordinates of the CameraView.
  const [focusPoint, setFocusPoint] = useState(null);
  const guideRadius = Math.min(GUIDE_FRACTIONS.width * width, GUIDE_FRACTIONS.height * height) / 2;
  // A half turn is its own inverse, so this converts between the screen and the CameraView in both directions.
  const convertPoint = ({x, y}) => (isUpright ? {x: width - x, y: height - y} : {x, y});
  const ringCenter = focusPoint && convertPoint(focusPoint);

  function measureLayout({nativeEvent: {layout}}) {
    setLayout(layout);
    setFocusPoint(null);
  }

  function focusAtTouch({nativeEvent: {locationX, locationY}}) {
    const point = convertPoint({x: locationX, y: locationY});
    setFocusPoint(point);
    cameraRef.current.focusAt(point);
  }

  return (
    <View onLayout={measureLayout} style={styles.viewfinder}>
      <View style={[StyleSheet.absoluteFill, isUpright && styles.upright]}>
        <CameraView ref={cameraRef} style={StyleSheet.absoluteFill} {...cameraProps} />
        {frozenUri && (
          <Image
            source={{uri: frozenUri}}
            accessible
            accessibilityLabel={t('camera.frozenFrame')}
            cachePolicy="none"
            contentFit="cover"
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
      {!frozenUri && (
        <Svg aria-hidden width={width} height={height} style={StyleSheet.absoluteFill}>
          <Circle
            cx={width / 2}
            cy={height / 2}
            r={guideRadius}
            fill="none"
            stroke={colors.primary}
            strokeOpacity={0.6}
            strokeDasharray="4 4"
          />
          {ringCenter && (
            <Circle cx={ringCenter.x} cy={ringCenter.y} r={FOCUS_RING_RADIUS} fill="none" stroke={colors.onBrand} />
          )}
        </Svg>
      )}
      <View
        onStartShouldSetResponder={() => !frozenUri}
        onResponderRelease={focusAtTouch}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: {flex: 1, overflow: 'hidden'},
  upright: {transform: [{rotate: '180deg'}]},
});
