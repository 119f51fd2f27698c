import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useBottomInset} from '../../../components/Screen';
import {contentColumn, createThemedStyles, getBarShadow, radii, spacing} from '../../../theme';
import {useKeypad} from '../keypad/KeypadContext';

/** The raised result surface in the footer of a KeypadLayout. The keypad leaves the bottom inset while it is open. */
export function SheetSurface({children}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const bottomInset = Math.max(useBottomInset(), spacing.md);
  const paddingBottom = useKeypad().isOpen ? spacing.xs : bottomInset;
  return (
    <View role="region" aria-label={t('calculators.result.title')} style={[styles.surface, {paddingBottom}]}>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  surface: {
    ...contentColumn,
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: getBarShadow(colors),
  },
}));
