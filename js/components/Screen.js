import {useContext} from 'react';
import {KeyboardAvoidingView, ScrollView, StatusBar, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useIsFocused} from '@react-navigation/native';
import {contentColumn, createThemedStyles, getBarShadow, radii, spacing, useTheme} from '../theme';

/** The space that a screen leaves for the home indicator. It is 0 above the tab bar, which leaves its own. */
export function useBottomInset() {
  const {bottom} = useSafeAreaInsets();
  return useContext(BottomTabBarHeightContext) === undefined ? bottom : 0;
}

/**
 * The root of every screen. It keeps its children clear of the status bar, side cutouts and the keyboard.
 * With hasDarkHeader, the first child draws under the status bar and adds the top inset itself.
 */
export function Screen({hasDarkHeader, children}) {
  const {dark} = useTheme();
  const styles = useStyles();
  const {top, left, right} = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const insetPadding = {paddingTop: hasDarkHeader ? 0 : top, paddingLeft: left, paddingRight: right};
  return (
    // Android draws edge to edge, so like iOS it does not resize the window for the keyboard.
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, insetPadding]}>
      {isFocused && <StatusBar barStyle={dark || hasDarkHeader ? 'light-content' : 'dark-content'} />}
      {children}
    </KeyboardAvoidingView>
  );
}

/** The scrolling body of a screen: a column with the gutter, and a gap between its children. */
export function ScrollContent({contentStyle, ...props}) {
  const styles = useStyles();
  const paddingBottom = useBottomInset() + spacing.xl;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.column, styles.scrollContent, {paddingBottom}, contentStyle]}
      {...props}
    />
  );
}

/** A fixed block with the same width, gutter and gap as ScrollContent. */
export function ContentColumn({hasGutter = true, style, ...props}) {
  const styles = useStyles();
  return <View style={[styles.column, !hasGutter && styles.noGutter, style]} {...props} />;
}

/** A raised surface pinned to the bottom of a screen, for its main actions. */
export function BottomBar({children}) {
  const styles = useStyles();
  const paddingBottom = Math.max(useBottomInset(), spacing.md);
  return (
    <View style={[styles.bottomBar, {paddingBottom}]}>
      <ContentColumn>{children}</ContentColumn>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: {flex: 1, backgroundColor: colors.background},
  column: {...contentColumn, paddingHorizontal: spacing.lg, gap: spacing.md},
  noGutter: {paddingHorizontal: 0},
  scrollContent: {flexGrow: 1, paddingTop: spacing.xs},
  bottomBar: {
    paddingTop: spacing.lg,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: getBarShadow(colors),
  },
}));
