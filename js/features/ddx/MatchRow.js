import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {ProgressBar} from '../../components/ProgressBar';
import {Text} from '../../components/Text';
import {UrgencyBadge} from '../../components/UrgencyBadge';
import {spacing} from '../../theme';
import {ItemRow, RowDetail} from '../library/ItemRow';
import {getFinding, joinFindingLabels} from './vocabulary';

export function MatchRow({match, findingCount, topScore}) {
  const {t} = useTranslation();
  const {condition, matchedFindingIds, atypicalCourseIds, nextFindingId, score} = match;
  const matchedCount = matchedFindingIds.length;
  const atypicalCourses = atypicalCourseIds.map((id) => t(`ddx.atypicalCourses.${id}`)).join(', ');
  return (
    <ItemRow item={condition} badge={<UrgencyBadge urgency={condition.details.urgency} />}>
      <RowDetail>
        {t('ddx.matchedFindings', {matchedCount, findingCount, labels: joinFindingLabels(matchedFindingIds)})}
      </RowDetail>
      {atypicalCourses !== '' && <RowDetail color="warning">{t('ddx.atypical', {atypicalCourses})}</RowDetail>}
      {nextFindingId && (
        <RowDetail color="text">
          <Text variant="secondary" weight="semibold" color="primary">
            {t('ddx.checkNext')}
          </Text>{' '}
          {getFinding(nextFindingId).label}
        </RowDetail>
      )}
      <ProgressBar fraction={score / topScore} style={styles.bar} />
    </ItemRow>
  );
}

const styles = StyleSheet.create({bar: {marginTop: 6, marginBottom: spacing.xs}});
