import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import upperFirst from 'lodash/upperFirst';
import {Badge} from '../../components/Badge';
import {CardList} from '../../components/Card';
import {EntryRow} from '../../components/EntryRow';
import {Icon} from '../../components/Icon';
import {GroupLabel} from '../../components/SectionTitle';
import {Text} from '../../components/Text';
import {useListEntries} from '../../state/useListEntries';
import {spacing} from '../../theme';
import {formatReviewStatus} from '../article/reviewStatus';
import {SuggestEditButton} from '../contributions/SuggestEditButton';
import {useContentItem} from '../reference/useContentItems';
import {LabelScrollView} from './LabelScrollView';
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

function TeachingPoints({bodyMd}) {
  const {t} = useTranslation();
  const points = listTeachingPoints(bodyMd);
  return (
    <>
      {points.length > 0 && <GroupLabel title={t('atlas.viewer.teachingPoints')} />}
      {points.map((point, index) => (
        <View key={index} style={styles.point}>
          <Icon name="lightbulb-outline" size={20} color="primary" />
          <Text style={styles.texts}>{point}</Text>
        </View>
      ))}
    </>
  );
}

function PlateHeading({plate}) {
  return (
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
  );
}

/** The scrolling text of a plate. */
export function PlateDetails({plate, showsLabels, selection, onSelect}) {
  const {t} = useTranslation();
  const completeItem = useContentItem(plate.id).data;
  return (
    <LabelScrollView
      header={<PlateHeading plate={plate} />}
      labels={showsLabels ? plate.details.labels : []}
      selection={selection}
      onSelect={onSelect}
    >
      <Text>{plate.summary}</Text>
      <View style={styles.tags}>
        {plate.tags.map((tag) => (
          <Badge key={tag} label={upperFirst(tag)} />
        ))}
      </View>
      {completeItem && <TeachingPoints bodyMd={completeItem.bodyMd} />}
      <LinkedEntries title={t('atlas.viewer.lookAlikes')} targetIds={plate.details.lookAlikeIds} />
      <LinkedEntries title={t('atlas.viewer.articles')} targetIds={plate.details.conditionIds} />
      {completeItem && (
        <Text variant="caption" color="muted">
          {formatReviewStatus(completeItem)}
        </Text>
      )}
    </LabelScrollView>
  );
}

const styles = StyleSheet.create({
  heading: {flexDirection: 'row', marginRight: -10},
  title: {fontSize: 20},
  tags: {flexDirection: 'row', flexWrap: 'wrap', gap: 6},
  point: {flexDirection: 'row', gap: spacing.md},
  texts: {flex: 1},
});
