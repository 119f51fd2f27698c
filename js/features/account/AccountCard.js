import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useNavigation} from '@react-navigation/native';
import {Badge} from '../../components/Badge';
import {Button} from '../../components/Button';
import {HeroCard} from '../../components/HeroCard';
import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useIsLargeText} from '../../components/useIsLargeText';
import {MIN_TOUCH_SIZE, radii, spacing} from '../../theme';
import {useAccount} from './accountStore';
import {Avatar} from './Avatar';
import {getCountryName} from './countries';

function SignedInCard({user}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  return (
    <Touchable
      aria-label={t('account.profile.open', {name: user.displayName})}
      onPress={() => navigation.navigate('Profile')}
    >
      <HeroCard style={styles.profile}>
        {!isLargeText && <Avatar name={user.displayName} size={56} color="onAccent" background="accent" />}
        <View style={styles.texts}>
          <Text variant="title" color="onBrand">
            {user.displayName}
          </Text>
          <Text variant="secondary" weight="medium" color="onBrand">
            {t(`account.professions.${user.profession}`)} · {getCountryName(user.country)}
          </Text>
          <Text variant="secondary" color="onBrandMuted" numberOfLines={1}>
            {user.email}
          </Text>
          {user.role === 'editor' && (
            <Badge tone="primary" icon="shield-check-outline" label={t('account.roles.editor')} style={styles.badge} />
          )}
        </View>
        <Icon name="chevron-right" size={22} color="onBrandMuted" />
      </HeroCard>
    </Touchable>
  );
}

function SignedOutCard({isExpired}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <HeroCard>
      <Text variant="title" color="onBrand">
        {t(isExpired ? 'account.expired.title' : 'account.invitation')}
      </Text>
      <Text color="onBrandMuted">{t(isExpired ? 'account.expired.message' : 'account.benefits')}</Text>
      <View style={styles.actions}>
        <Button variant="accent" label={t('account.signIn')} onPress={() => navigation.navigate('SignIn')} />
        {!isExpired && (
          <Touchable onPress={() => navigation.navigate('SignIn', {isNewAccount: true})} style={styles.link}>
            <Text weight="semibold" color="accent">
              {t('account.create')}
            </Text>
          </Touchable>
        )}
      </View>
    </HeroCard>
  );
}

export function AccountCard() {
  const {user, isSignedIn, isExpired} = useAccount();
  return isSignedIn ? <SignedInCard user={user} /> : <SignedOutCard isExpired={isExpired} />;
}

const styles = StyleSheet.create({
  profile: {flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingRight: spacing.md},
  texts: {flex: 1, gap: 2},
  badge: {alignSelf: 'flex-start', marginTop: spacing.xs},
  actions: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs, marginTop: spacing.md},
  link: {minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: spacing.lg, borderRadius: radii.round},
});
