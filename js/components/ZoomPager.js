import {useMemo, useState} from 'react';
import {Animated, StyleSheet, View} from 'react-native';
import ImageViewer from 'react-native-image-zoom-viewer';
import times from 'lodash/times';

const MAX_SCALE = 6;
const DOUBLE_TAP_INTERVAL_MS = 280;
const PAGE_ANIMATION_MS = 180;

const renderNothing = () => null;

function SizedPager({frame, pageCount, index, onIndexChange, renderPage}) {
  // The library takes a list of images, and passes each one's `props` to renderImage.
  const pages = useMemo(
    () =>
      times(pageCount, (pageIndex) => ({url: '', ...frame, props: {pageIndex, inverseScale: new Animated.Value(1)}})),
    [pageCount, frame],
  );

  function changeIndex(nextIndex) {
    // Only the neighbors of a page stay mounted, and so keep their zoom.
    [nextIndex - 2, nextIndex + 2].forEach((pageIndex) => pages[pageIndex]?.props.inverseScale.setValue(1));
    onIndexChange(nextIndex);
  }

  return (
    <ImageViewer
      imageUrls={pages}
      index={index}
      onChange={changeIndex}
      onMove={({scale}) => pages[index].props.inverseScale.setValue(1 / scale)}
      renderImage={({pageIndex, inverseScale}) => (
        <View style={frame}>{renderPage({pageIndex, frame, inverseScale})}</View>
      )}
      renderIndicator={renderNothing}
      minScale={1}
      maxScale={MAX_SCALE}
      maxOverflow={pageCount > 1 ? frame.width : 0}
      doubleClickInterval={DOUBLE_TAP_INTERVAL_MS}
      pageAnimateTime={PAGE_ANIMATION_MS}
      saveToLocalByLongPress={false}
      backgroundColor="transparent"
    />
  );
}

/**
 * Fills its parent with pages that pinch, double-tap zoom and swipe. renderPage receives {pageIndex, frame,
 * inverseScale}: the page's size, and an animated scale that keeps an overlay at a constant size under zoom.
 */
export function ZoomPager({pageCount = 1, index = 0, ...props}) {
  const [frame, setFrame] = useState(null);

  function measureFrame({nativeEvent: {layout}}) {
    // A hidden screen reports an empty layout.
    if (layout.width > 0 && layout.height > 0) {
      setFrame({width: Math.floor(layout.width), height: Math.floor(layout.height)});
    }
  }

  return (
    <View onLayout={measureFrame} style={styles.container}>
      {/* The library reads its height and page count only when it mounts. */}
      {frame && (
        <SizedPager
          key={`${frame.width}:${frame.height}:${pageCount}`}
          frame={frame}
          pageCount={pageCount}
          index={index}
          {...props}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({container: {flex: 1, overflow: 'hidden', zIndex: 0}});
