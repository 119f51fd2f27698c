import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useNavigation} from '@react-navigation/native';
import {contentColumn, spacing} from '../theme';
import {IconButton} from './IconButton';
import {Text} from './Text';

// The header does not scroll, so it leaves the height to the content.
const MAX_TITLE_FONT_SCALE = 1.3;

export function BackButton({icon = 'arrow-left'}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return <IconButton icon={icon} label={t('common.back')} onPress={() => navigation.goBack()} />;
}

/** The header of a pushed screen. Its children are IconButton actions. */
export function ScreenHeader({title, backIcon, children}) {
  return (
    <View style={styles.header}>
      <BackButton icon={backIcon} />
      <View style={styles.title}>
        {Boolean(title) && (
          <Text role="heading" variant="section" numberOfLines={2} maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}>
            {title}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

/** The large header of a tab's first screen. */
export function TabHeader({title, children}) {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="largeTitle" numberOfLines={1} style={styles.largeTitle}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {...contentColumn, minHeight: 58, flexDirection: 'row', alignItems: 'center', paddingHorizontal: 6},
  title: {flex: 1, paddingHorizontal: spacing.sm},
  largeTitle: {flex: 1, paddingLeft: 10},
});
