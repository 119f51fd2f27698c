export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24};

export const radii = {tile: 12, card: 16, sheet: 24, round: 999};

export const MIN_TOUCH_SIZE = 44;
export const MAX_CONTENT_WIDTH = 720;

/** Centers a block and limits it to the content width on tablets. */
export const contentColumn = {width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center'};

// Each weight of Inter is its own family, so text sets fontFamily and never fontWeight.
export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

export const typography = {
  result: {fontFamily: fontFamilies.bold, fontSize: 34, lineHeight: 40, letterSpacing: -0.8},
  largeTitle: {fontFamily: fontFamilies.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6},
  title: {fontFamily: fontFamilies.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4},
  section: {fontFamily: fontFamilies.semibold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2},
  article: {fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 24},
  body: {fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 21},
  secondary: {fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18},
  caption: {fontFamily: fontFamilies.regular, fontSize: 12, lineHeight: 16},
  patient: {fontFamily: fontFamilies.regular, fontSize: 20, lineHeight: 30},
};

/** The upper edge of a bar pinned over scrolling cards. The line separates them where a shadow does not show. */
export const getBarShadow = (colors) => `0 -1px 0 ${colors.outline}, 0 -4px 20px ${colors.shadow}`;
