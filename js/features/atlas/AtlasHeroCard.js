import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useNavigation} from '@react-navigation/native';
import {Card} from '../../components/Card';
import {ContentImage} from '../../components/ContentImage';
import {Text} from '../../components/Text';
import {radii, spacing, viewerTheme} from '../../theme';

export function AtlasHeroCard() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate('Atlas')} style={styles.card}>
      <ContentImage mediaKey="plate-circinate-exudates.webp" style={styles.picture} />
      <View style={styles.texts}>
        <Text variant="title" color="onBrand">
          {t('atlas.titles.atlas')}
        </Text>
        <Text variant="secondary" color="onBrandMuted">
          {t('atlas.tagline')}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {minHeight: 124, justifyContent: 'center', backgroundColor: viewerTheme.colors.background},
  picture: {position: 'absolute', left: '48%', width: '58%', aspectRatio: 1, borderRadius: radii.round},
  texts: {width: '46%', gap: spacing.xs},
});
