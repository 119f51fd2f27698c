import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {PanResponder, useWindowDimensions, View} from 'react-native';
import {useBottomInset} from '../../components/Screen';
import {StageLayout} from '../../components/StageLayout';
import {Touchable} from '../../components/Touchable';
import {contentColumn, createThemedStyles, radii, spacing} from '../../theme';

const DEFAULT_HEIGHT_FRACTION = 0.43;
// In a taller window, the picture gets all of the further height.
const MAX_SHARED_HEIGHT = 930;
const EXPANDED_HEIGHT_FRACTION = 0.66;
const HANDLE_HIT_SLOP = {top: 12, bottom: 10};
const MIN_SWIPE_DISTANCE = 8;

function PanelHandle({isExpanded, onChange}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {panHandlers} = useMemo(
    () =>
      PanResponder.create({
        onMoveShouldSetPanResponderCapture: (_, {dy}) => Math.abs(dy) > MIN_SWIPE_DISTANCE,
        onPanResponderRelease: (_, {dy}) => onChange(dy < 0),
      }),
    [onChange],
  );
  return (
    <View hitSlop={HANDLE_HIT_SLOP} {...panHandlers}>
      <Touchable
        aria-label={t('atlas.viewer.details')}
        aria-expanded={isExpanded}
        hitSlop={HANDLE_HIT_SLOP}
        onPress={() => onChange(!isExpanded)}
        style={styles.handleArea}
      >
        <View style={styles.handle} />
      </Touchable>
    </View>
  );
}

/**
 * Shows `picture` with a panel of children. In portrait the panel takes heightFraction of the window, and a tap or a
 * swipe on its handle expands it. In landscape it is beside the picture.
 */
export function PlateLayout({picture, heightFraction = DEFAULT_HEIGHT_FRACTION, children}) {
  const styles = useStyles();
  const {width, height} = useWindowDimensions();
  const [isExpanded, setIsExpanded] = useState(false);
  const isLandscape = width > height;
  const portraitStyle = {
    height: isExpanded ? height * EXPANDED_HEIGHT_FRACTION : Math.min(height, MAX_SHARED_HEIGHT) * heightFraction,
  };
  const paddingBottom = Math.max(useBottomInset(), spacing.sm);
  return (
    <StageLayout stage={picture}>
      <View style={[styles.panel, isLandscape ? styles.sidePanel : portraitStyle, {paddingBottom}]}>
        {!isLandscape && <PanelHandle isExpanded={isExpanded} onChange={setIsExpanded} />}
        <View style={styles.content}>{children}</View>
      </View>
    </StageLayout>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    ...contentColumn,
    marginTop: spacing.xs,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  sidePanel: {flex: 1, paddingTop: spacing.lg},
  handleArea: {height: 22, alignItems: 'center', justifyContent: 'center'},
  handle: {width: 38, height: 4, borderRadius: radii.round, backgroundColor: colors.control},
  content: {flex: 1, gap: spacing.sm},
}));
