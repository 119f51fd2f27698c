import {View} from 'react-native';
import {Card} from '../../components/Card';
import {Text} from '../../components/Text';
import {createThemedStyles, spacing} from '../../theme';
import {BillableBadge} from './CodeBadges';
import {CopyCodeButton} from './CopyCodeButton';

/** A code with its title, billing status and Copy. A billable code is outlined, as the end of a search. */
export function CodeCard({code, children}) {
  const styles = useStyles();
  return (
    <Card style={[styles.card, code.billable && code.system === 'icd10' && styles.billable]}>
      <View style={styles.texts}>
        <View style={styles.headline}>
          <Text role="heading" variant="title">
            {code.code}
          </Text>
          <BillableBadge code={code} />
        </View>
        <Text>{code.title}</Text>
        {children}
      </View>
      <CopyCodeButton code={code} />
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingRight: spacing.sm},
  billable: {borderColor: colors.primary},
  texts: {flex: 1, gap: spacing.xs},
  headline: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm},
}));
