import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useNavigation} from '@react-navigation/native';
import {Card} from '../../components/Card';
import {Chip, ChipGroup} from '../../components/Chip';
import {SegmentedControl} from '../../components/SegmentedControl';
import {spacing} from '../../theme';
import {toggleCourse, toggleFinding} from './presentationStore';
import {getFinding, LATERALITIES, ONSETS} from './vocabulary';

const COURSE_IDS_BY_KEY = {laterality: LATERALITIES, onset: ONSETS};

export function PresentationCard({presentation}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Card style={styles.card}>
      <ChipGroup>
        {presentation.findingIds.map(getFinding).map(({id, label}) => (
          <Chip
            key={id}
            isSelected
            label={label}
            trailingIcon="close"
            aria-label={t('ddx.removeNamed', {label})}
            onPress={() => toggleFinding(id)}
          />
        ))}
        <Chip icon="plus" label={t('ddx.addFinding')} onPress={() => navigation.navigate('DdxFindings')} />
      </ChipGroup>
      {Object.entries(COURSE_IDS_BY_KEY).map(([key, courseIds]) => (
        <SegmentedControl
          key={key}
          label={t(`ddx.${key}`)}
          options={courseIds.map((value) => ({value, label: t(`ddx.courses.${value}`)}))}
          value={presentation[key]}
          onChange={(courseId) => toggleCourse(key, courseId)}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({card: {padding: spacing.md, paddingTop: spacing.sm, gap: spacing.sm}});
