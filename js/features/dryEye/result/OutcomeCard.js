import upperFirst from 'lodash/upperFirst';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {HeroCard} from '../../../components/HeroCard';
import {Text} from '../../../components/Text';
import {createThemedStyles, radii, spacing} from '../../../theme';
import {formatEvidence, formatOutcome, getCriteriaLabel, listPositiveDrivers} from '../text/describeResult';

const OUTCOMES_WITH_ADVICE = ['symptomsWithoutSigns', 'signsWithoutSymptoms'];

function Tag({label, isAccented}) {
  const styles = useStyles();
  return (
    <View style={[styles.tag, isAccented && styles.accentedTag]}>
      <Text variant="caption" weight="semibold" color={isAccented ? 'onAccent' : 'onBrand'}>
        {upperFirst(label)}
      </Text>
    </View>
  );
}

export function OutcomeCard({run}) {
  const {t} = useTranslation(undefined, {keyPrefix: 'dryEye'});
  const styles = useStyles();
  const {outcome, subtype} = run.result;
  return (
    <HeroCard>
      <Text variant="secondary" color="onBrandMuted">
        {t('result.source', {criteria: getCriteriaLabel(run), version: run.version})}
      </Text>
      <Text role="heading" variant="largeTitle" color="onBrand" maxFontSizeMultiplier={1.4}>
        {formatOutcome(run)}
      </Text>
      <Text color="onBrandMuted">
        {OUTCOMES_WITH_ADVICE.includes(outcome) ? t(`advice.${outcome}`) : formatEvidence(run)}
      </Text>
      {subtype && (
        <View style={styles.tags}>
          <Tag label={t(`subtypes.${subtype}`)} isAccented={subtype !== 'undetermined'} />
          {listPositiveDrivers(run).map(({driver}) => (
            <Tag key={driver} label={t(`indications.${driver}`, {context: 'short'})} />
          ))}
        </View>
      )}
    </HeroCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tags: {flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: 6},
  tag: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.brandContainer,
  },
  accentedTag: {backgroundColor: colors.accent},
}));
