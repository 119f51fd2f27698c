import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {useBottomInset} from '../../components/Screen';
import {Touchable} from '../../components/Touchable';
import {contentColumn, createThemedStyles, radii, spacing} from '../../theme';

const EXPANDED_HEIGHT_FRACTION = 0.66;
const HANDLE_HIT_SLOP = {top: 12, bottom: 10};

/** The sheet under a picture. It takes heightFraction of the window, and its handle expands it. */
export function PlatePanel({heightFraction, children}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const height = useWindowDimensions().height * (isExpanded ? EXPANDED_HEIGHT_FRACTION : heightFraction);
  const paddingBottom = Math.max(useBottomInset(), spacing.sm);
  return (
    <View style={[styles.panel, {height, paddingBottom}]}>
      <Touchable
        aria-label={t('atlas.viewer.details')}
        aria-expanded={isExpanded}
        hitSlop={HANDLE_HIT_SLOP}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.handleArea}
      >
        <View style={styles.handle} />
      </Touchable>
      <View style={styles.content}>{children}</View>
    </View>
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
  handleArea: {height: 22, alignItems: 'center', justifyContent: 'center'},
  handle: {width: 38, height: 4, borderRadius: radii.round, backgroundColor: colors.control},
  content: {flex: 1, gap: spacing.sm},
}));
