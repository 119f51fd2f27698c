import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../../components/Card';
import {ScrollContent} from '../../../components/Screen';
import {Text} from '../../../components/Text';
import {UrgencyBadge} from '../../../components/UrgencyBadge';
import {spacing} from '../../../theme';
import {MarkdownText} from './MarkdownText';
import {SceneComparison} from './SceneComparison';

/** Fills its parent with a symptom card. Its children follow the advice on when to seek care. */
export function SymptomCardView({item, isForPatient = false, children}) {
  const {t} = useTranslation();
  const variant = isForPatient ? 'patient' : 'article';
  return (
    <ScrollContent tabIndex={0} contentStyle={isForPatient && styles.patientContent}>
      <Text role="heading" variant={isForPatient ? 'result' : 'largeTitle'}>
        {item.title}
      </Text>
      <SceneComparison item={item} isForPatient={isForPatient} />
      <Text variant={variant}>{item.summary}</Text>
      <Card>
        <View style={styles.heading}>
          <Text role="heading" variant={isForPatient ? 'title' : 'section'}>
            {t('patient.symptomCard.seekCare')}
          </Text>
          <UrgencyBadge urgency={item.details.urgency} />
        </View>
        <MarkdownText markdown={item.bodyMd} variant={variant} />
      </Card>
      {children}
      <Text variant={isForPatient ? 'body' : 'caption'} color="muted">
        {t(`patient.symptomCard.footers.${item.reviewStatus}`)}
      </Text>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  patientContent: {paddingTop: spacing.lg},
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
