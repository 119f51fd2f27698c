import {useCallback, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {LayoutAnimation, PanResponder, ScrollView, useWindowDimensions, View} from 'react-native';
import {Badge} from '../../../components/Badge';
import {Icon} from '../../../components/Icon';
import {Notice} from '../../../components/Notice';
import {Touchable} from '../../../components/Touchable';
import {useAnnouncement} from '../../../components/useAnnouncement';
import {useHardwareBack} from '../../../components/useHardwareBack';
import {createThemedStyles, radii, spacing} from '../../../theme';
import {useKeypad} from '../keypad/KeypadContext';
import {Disclaimer} from './Disclaimer';
import {ResultDetails} from './ResultDetails';
import {ResultFigure} from './ResultFigure';
import {ResultHeadline} from './ResultHeadline';
import {SheetSurface} from './SheetSurface';

const MIN_HEIGHT_FOR_FIGURE = 720;
const MIN_SWIPE_DISTANCE = 12;

function useExpansion() {
  const {isOpen: isKeypadOpen, closeKeypad} = useKeypad();
  const [isExpanded, setIsExpanded] = useState(false);
  if (isKeypadOpen && isExpanded) {
    setIsExpanded(false);
  }
  const changeExpansion = useCallback(
    (shouldExpand) => {
      LayoutAnimation.easeInEaseOut();
      closeKeypad();
      setIsExpanded(shouldExpand);
    },
    [closeKeypad],
  );
  const collapseSheet = useCallback(() => changeExpansion(false), [changeExpansion]);
  useHardwareBack(isExpanded, collapseSheet);
  const {panHandlers} = useMemo(
    () =>
      PanResponder.create({
        onMoveShouldSetPanResponderCapture: (event, {dy}) => Math.abs(dy) > MIN_SWIPE_DISTANCE,
        onPanResponderRelease: (event, {dy}) => changeExpansion(dy < 0),
      }),
    [changeExpansion],
  );
  return {isExpanded, toggleExpansion: () => changeExpansion(!isExpanded), panHandlers};
}

function FirstWarning({warnings: [firstWarning, ...otherWarnings], onShowAll}) {
  const {t} = useTranslation();
  if (!firstWarning) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      message={firstWarning}
      actionLabel={t('calculators.result.moreCautions', {amount: otherWarnings.length})}
      onAction={otherWarnings.length > 0 ? onShowAll : undefined}
    />
  );
}

/** The pinned live result: its headline, its figure where there is room, and every detail once expanded. */
export function ResultSheet({presentation, sourceBadge, actions}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {height, fontScale} = useWindowDimensions();
  const {isOpen: isKeypadOpen} = useKeypad();
  const {isExpanded, toggleExpansion, panHandlers} = useExpansion();
  const isCollapsed = !isExpanded && (isKeypadOpen || height / fontScale < MIN_HEIGHT_FOR_FIGURE);
  const {headline, warnings} = presentation;
  useAnnouncement(headline);
  return (
    <SheetSurface>
      <View {...panHandlers}>
        <Touchable
          aria-expanded={isExpanded}
          accessibilityHint={t('calculators.result.toggleHint')}
          onPress={toggleExpansion}
          style={styles.header}
        >
          <View style={styles.handle} />
          <View style={styles.headerRow}>
            <View style={styles.headline}>
              <ResultHeadline presentation={presentation} isCompact={isCollapsed} />
            </View>
            {isCollapsed && warnings.length > 0 && (
              <View role="img" aria-label={t('calculators.result.cautionCount', {count: warnings.length})}>
                <Badge tone="warning" icon="alert-outline" label={warnings.length} />
              </View>
            )}
            <View style={styles.chevron}>
              <Icon name={isExpanded ? 'chevron-down' : 'chevron-up'} size={22} color="primary" />
            </View>
          </View>
        </Touchable>
      </View>
      {!isCollapsed && (
        <ScrollView tabIndex={0} style={styles.body} contentContainerStyle={styles.bodyContent}>
          <ResultFigure presentation={presentation} sourceBadge={sourceBadge} />
          {isExpanded ? (
            <ResultDetails presentation={presentation} />
          ) : (
            <FirstWarning warnings={warnings} onShowAll={toggleExpansion} />
          )}
        </ScrollView>
      )}
      <View style={[styles.footer, isExpanded && styles.dividedFooter]}>{isKeypadOpen ? <Disclaimer /> : actions}</View>
    </SheetSurface>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {gap: 6, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm},
  handle: {width: 36, height: 4, alignSelf: 'center', borderRadius: radii.round, backgroundColor: colors.outline},
  headerRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  headline: {flex: 1},
  chevron: {padding: 5, borderRadius: radii.round, backgroundColor: colors.primaryContainer},
  body: {flexGrow: 0},
  bodyContent: {gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: 2, paddingBottom: 14},
  footer: {paddingHorizontal: spacing.lg},
  dividedFooter: {paddingTop: spacing.md, borderTopWidth: 1, borderColor: colors.outline},
}));
