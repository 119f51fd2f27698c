import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import clamp from 'lodash/clamp';
import times from 'lodash/times';
import {Card} from '../../components/Card';
import {ContentImage} from '../../components/ContentImage';
import {Icon} from '../../components/Icon';
import {SkeletonBlock} from '../../components/Skeleton';
import {Text} from '../../components/Text';
import {useOpenTarget} from '../../components/useOpenTarget';
import {getEntryAppearance, spacing, useTheme} from '../../theme';

// Fits "Hydroxychloroquine" on one line.
const CARD_WIDTH = 164;

const useCardWidth = () => CARD_WIDTH * clamp(useWindowDimensions().fontScale, 1, 2);

function EntryCard({entry, width}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const openTarget = useOpenTarget();
  const {icon, tone} = getEntryAppearance(entry);
  const {thumbnailKey} = entry.details;
  return (
    <Card isPadded={false} onPress={() => openTarget(entry.targetId)} style={{width}}>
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
  const scrollRef = useRef(null);
  const cardWidth = useCardWidth();
  const firstTargetId = entries[0]?.targetId;

  // An opened entry moves to the start.
  useEffect(() => {
    scrollRef.current.scrollTo({x: 0, animated: false});
  }, [firstTargetId]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.carousel}
      contentContainerStyle={styles.cards}
    >
      {entries.map((entry) => (
        <EntryCard key={entry.targetId} entry={entry} width={cardWidth} />
      ))}
    </ScrollView>
  );
}

export function CarouselSkeleton() {
  const cardWidth = useCardWidth();
  return (
    <View style={[styles.carousel, styles.cards, styles.skeleton]}>
      {times(5, (index) => (
        <SkeletonBlock key={index} width={cardWidth} height={171} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  carousel: {flexGrow: 0, marginHorizontal: -spacing.lg},
  cards: {gap: 10, paddingHorizontal: spacing.lg},
  skeleton: {flexDirection: 'row', overflow: 'hidden'},
  picture: {aspectRatio: 16 / 9, alignItems: 'center', justifyContent: 'center'},
  texts: {gap: 2, padding: 10},
  title: {fontSize: 14, lineHeight: 19},
});
