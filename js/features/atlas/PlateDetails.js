import {useImperativeHandle, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import upperFirst from 'lodash/upperFirst';
import {Badge} from '../../components/Badge';
import {CardList} from '../../components/Card';
import {EntryRow} from '../../components/EntryRow';
import {Icon} from '../../components/Icon';
import {GroupLabel} from '../../components/SectionTitle';
import {Text} from '../../components/Text';
import {useListEntries} from '../../state/useListEntries';
import {MIN_TOUCH_SIZE, spacing} from '../../theme';
import {SuggestEditButton} from '../contributions/SuggestEditButton';
import {useContentItem} from '../reference/useContentItems';
import {LabelList} from './LabelList';
import {formatPlateView, listTeachingPoints} from './plateText';

function LinkedEntries({title, targetIds = []}) {
  const entries = useListEntries(targetIds).data ?? [];
  return (
    entries.length > 0 && (
      <>
        <GroupLabel title={title} />
        <CardList>
          {entries.map((entry) => (
            <EntryRow key={entry.targetId} entry={entry} />
          ))}
        </CardList>
      </>
    )
  );
}

function TeachingPoints({plateId}) {
  const {t} = useTranslation();
  const points = listTeachingPoints(useContentItem(plateId).data?.bodyMd ?? '');
  return (
    <>
      {points.length > 0 && <GroupLabel title={t('atlas.viewer.teachingPoints')} />}
      {points.map((point) => (
        <View key={point} style={styles.point}>
          <Icon name="lightbulb-outline" size={20} color="primary" />
          <Text style={styles.texts}>{point}</Text>
        </View>
      ))}
    </>
  );
}

/** The scrolling text of a plate. Its ref has scrollToLabel(index). */
export function PlateDetails({ref, plate, showsLabels, selectedIndex, onSelect}) {
  const {t} = useTranslation();
  const scrollRef = useRef(null);
  const listOffsetRef = useRef(0);
  useImperativeHandle(ref, () => ({
    scrollToLabel: (index) =>
      scrollRef.current.scrollTo({y: index === 0 ? 0 : listOffsetRef.current + index * MIN_TOUCH_SIZE}),
  }));
  return (
    <ScrollView ref={scrollRef} tabIndex={0} contentContainerStyle={styles.content}>
      <View>
        <View style={styles.heading}>
          <View style={styles.texts}>
            <Text role="heading" variant="title" weight="semibold" style={styles.title}>
              {plate.title}
            </Text>
            <Text variant="secondary" color="muted">
              {formatPlateView(plate.details)}
            </Text>
          </View>
          <SuggestEditButton item={plate} />
        </View>
        {showsLabels && (
          <LabelList
            labels={plate.details.labels}
            selectedIndex={selectedIndex}
            onSelect={onSelect}
            onLayout={({nativeEvent}) => {
              listOffsetRef.current = nativeEvent.layout.y;
            }}
          />
        )}
      </View>
      <Text>{plate.summary}</Text>
      <View style={styles.tags}>
        {plate.tags.map((tag) => (
          <Badge key={tag} label={upperFirst(tag)} />
        ))}
      </View>
      <TeachingPoints plateId={plate.id} />
      <LinkedEntries title={t('atlas.viewer.lookAlikes')} targetIds={plate.details.lookAlikeIds} />
      <LinkedEntries title={t('atlas.viewer.articles')} targetIds={plate.details.conditionIds} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md},
  heading: {flexDirection: 'row', marginRight: -10},
  title: {fontSize: 20},
  tags: {flexDirection: 'row', flexWrap: 'wrap', gap: 6},
  point: {flexDirection: 'row', gap: spacing.md},
  texts: {flex: 1},
});
