import {View} from 'react-native';
import {Card} from '../../components/Card';
import {Text} from '../../components/Text';
import {createThemedStyles, spacing} from '../../theme';
import {BillableBadge} from './CodeBadges';
import {CopyCodeButton} from './CopyCodeButton';

/** A code with its billing status, Copy and, unless isCompact, its title. A billable ICD-10 code is outlined. */
export function CodeCard({code, isCompact, children}) {
  const styles = useStyles();
  return (
    <Card
      style={[styles.card, isCompact && styles.compact, code.billable && code.system === 'icd10' && styles.billable]}
    >
      <View style={styles.texts}>
        <View style={styles.headline}>
          <Text role="heading" variant="title">
            {code.code}
          </Text>
          <BillableBadge code={code} />
        </View>
        {!isCompact && <Text>{code.title}</Text>}
        {children}
      </View>
      <CopyCodeButton code={code} />
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingRight: spacing.sm},
  compact: {paddingVertical: spacing.xs},
  billable: {borderColor: colors.primary},
  texts: {flex: 1, gap: spacing.xs},
  headline: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm},
}));
