import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {Card} from '../../components/Card';
import {ContentImage} from '../../components/ContentImage';
import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import {useOpenTarget} from '../../components/useOpenTarget';
import {getEntryAppearance, spacing, useTheme} from '../../theme';

function EntryCard({entry}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const openTarget = useOpenTarget();
  const {icon, tone} = getEntryAppearance(entry);
  const {thumbnailKey} = entry.details;
  return (
    <Card isPadded={false} onPress={() => openTarget(entry.targetId)} style={styles.card}>
      {thumbnailKey ? (
        <ContentImage mediaKey={thumbnailKey} style={styles.picture} />
      ) : (
        <View style={[styles.picture, {backgroundColor: colors[`${tone}Container`]}]}>
          <Icon name={icon} size={34} color={tone} />
        </View>
      )}
      <View style={styles.texts}>
        <Text weight="semibold" numberOfLines={2} style={styles.title}>
          {entry.title}
        </Text>
        <Text variant="secondary" color="muted">
          {t(`taxonomy.kinds.${entry.kind}.singular`)}
        </Text>
      </View>
    </Card>
  );
}

export function EntryCarousel({entries}) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.carousel}
      contentContainerStyle={styles.cards}
    >
      {entries.map((entry) => (
        <EntryCard key={entry.targetId} entry={entry} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  carousel: {flexGrow: 0, marginHorizontal: -spacing.lg},
  cards: {gap: 10, paddingHorizontal: spacing.lg},
  card: {width: 168},
  picture: {height: 88, alignItems: 'center', justifyContent: 'center'},
  texts: {gap: 2, padding: 10},
  title: {fontSize: 14, lineHeight: 19},
});
