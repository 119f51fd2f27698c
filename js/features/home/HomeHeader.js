import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useNavigation} from '@react-navigation/native';
import {HeroCard} from '../../components/HeroCard';
import {Icon} from '../../components/Icon';
import {Logo} from '../../components/Logo';
import {ContentColumn} from '../../components/Screen';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {createThemedStyles, radii, spacing} from '../../theme';

// A phone in landscape has room only for the search field.
const SHORT_WINDOW_HEIGHT = 480;

function BrandRow() {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.brandRow}>
      <Logo />
      <Text role="heading" variant="largeTitle" color="onBrand" maxFontSizeMultiplier={1} style={styles.name}>
        {t('common.appName')}
      </Text>
      <View style={styles.status}>
        <Icon name="check-circle" size={14} color="onBrand" />
        <Text variant="caption" weight="semibold" color="onBrand" maxFontSizeMultiplier={1.2}>
          {t('home.readyOffline')}
        </Text>
      </View>
    </View>
  );
}

export function HomeHeader() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const isShortWindow = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
  const paddingTop = useSafeAreaInsets().top + spacing.md;
  return (
    <HeroCard style={[styles.header, {paddingTop}]}>
      <ContentColumn style={styles.column}>
        {!isShortWindow && <BrandRow />}
        <Touchable aria-label={t('search.title')} onPress={() => navigation.navigate('Search')} style={styles.search}>
          <Icon name="magnify" size={22} color="muted" />
          <Text color="muted" numberOfLines={1} maxFontSizeMultiplier={1.3} style={styles.placeholder}>
            {t('search.placeholder')}
          </Text>
        </Touchable>
      </ContentColumn>
    </HeroCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    paddingHorizontal: 0,
    borderRadius: 0,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
  },
  column: {gap: spacing.lg},
  brandRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  name: {flex: 1, fontSize: 26},
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.brandContainer,
  },
  search: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: 14,
    paddingRight: spacing.sm,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.surfaceRaised,
    backgroundColor: colors.surface,
  },
  placeholder: {flex: 1},
}));
