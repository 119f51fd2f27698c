import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../components/Button';
import {Text} from '../../components/Text';
import {createThemedStyles, radii, spacing} from '../../theme';

/** Ends a form with when to use its calculator, and a link to the info sheet. */
export function UsageNote({definition, onOpenInfo}) {
  const {t} = useTranslation(undefined, {keyPrefix: 'calculators.info'});
  const styles = useStyles();
  return (
    <View style={styles.note}>
      <Text role="heading" variant="secondary" weight="semibold">
        {t('whenToUse')}
      </Text>
      <Text variant="secondary" color="muted">
        {definition.details.whenToUse}
      </Text>
      <Button
        variant="text"
        label={t('more')}
        trailingIcon="chevron-right"
        isCompact
        onPress={onOpenInfo}
        style={styles.link}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  note: {
    gap: 2,
    marginTop: spacing.xs,
    paddingHorizontal: 14,
    paddingTop: 14,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceVariant,
  },
  link: {alignSelf: 'flex-start', maxWidth: '100%', gap: 0, paddingHorizontal: 0},
}));
