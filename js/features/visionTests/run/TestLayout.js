import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {ProgressBar} from '../../../components/ProgressBar';
import {ContentColumn, useBottomInset} from '../../../components/Screen';
import {spacing} from '../../../theme';
import {useIsLandscape} from '../useIsLandscape';
import {TestHeader} from './TestHeader';

/**
 * A running test. renderStimulus({width, height}) draws in the free area, and the children are the answer controls,
 * below it or, in landscape, beside it.
 */
export function TestLayout({progress, sidePanelWidth = 320, onAreaChange, renderStimulus, children, ...headerProps}) {
  const isLandscape = useIsLandscape();
  const paddingBottom = Math.max(useBottomInset(), spacing.sm);
  const [area, setArea] = useState(null);

  function measureArea({nativeEvent: {layout}}) {
    const nextArea = {width: layout.width, height: layout.height};
    setArea(nextArea);
    onAreaChange?.(nextArea);
  }

  return (
    <>
      <TestHeader {...headerProps} />
      {progress !== undefined && (
        <ContentColumn>
          <ProgressBar fraction={progress} />
        </ContentColumn>
      )}
      <View style={[styles.body, isLandscape && styles.sideBySide, {paddingBottom}]}>
        <View onLayout={measureArea} style={styles.area}>
          <View style={styles.stimulus}>{area && renderStimulus(area)}</View>
        </View>
        <View style={[styles.controls, isLandscape && {width: sidePanelWidth}]}>{children}</View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  body: {flex: 1},
  sideBySide: {flexDirection: 'row'},
  area: {flex: 1, margin: spacing.xs},
  // Out of the flow, so that the stimulus cannot change the area that sizes it.
  stimulus: {position: 'absolute', width: '100%', height: '100%', alignItems: 'center', justifyContent: 'center'},
  controls: {width: '100%', maxWidth: 480, alignSelf: 'center', gap: spacing.sm, paddingHorizontal: spacing.lg},
});
