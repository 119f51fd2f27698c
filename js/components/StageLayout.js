import {StyleSheet, useWindowDimensions, View} from 'react-native';

const SIDE_PANEL_WIDTH = 340;

/**
 * Puts `stage` (a picture or a video) above its children, or beside them in landscape. In portrait the stage takes the
 * space that the children leave, unless it has a stageHeight.
 */
export function StageLayout({stage, stageHeight, children}) {
  const {width, height} = useWindowDimensions();
  const portraitStyles = stageHeight ? {stage: {height: stageHeight}, panel: styles.fill} : {stage: styles.fill};
  const layoutStyles = width > height ? {root: styles.row, stage: styles.fill, panel: styles.side} : portraitStyles;
  return (
    <View style={[styles.fill, layoutStyles.root]}>
      <View style={layoutStyles.stage}>{stage}</View>
      <View style={layoutStyles.panel}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  row: {flexDirection: 'row'},
  side: {width: SIDE_PANEL_WIDTH, justifyContent: 'flex-end'},
});
