import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {FormTextField} from '../../components/FormTextField';
import {HeroCard} from '../../components/HeroCard';
import {Logo} from '../../components/Logo';
import {Notice, OfflineBanner} from '../../components/Notice';
import {BottomBar, Screen, ScrollContent} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {Text} from '../../components/Text';
import {useIsOnline} from '../../state/connectivityStore';
import {showSnackbar} from '../../state/snackbarStore';
import {spacing} from '../../theme';
import {useAccount} from './accountStore';
import {CodeStep} from './CodeStep';
import {ProfileFields} from './ProfileFields';
import {RequestError} from './RequestError';
import {useSignInFlow} from './useSignInFlow';

function Introduction({reason}) {
  const {t} = useTranslation();
  const {isExpired} = useAccount();
  return (
    <HeroCard>
      <Logo size={44} />
      <Text variant="title" color="onBrand">
        {t(isExpired ? 'account.expired.title' : 'account.welcome')}
      </Text>
      <Text color="onBrandMuted">{isExpired ? t('account.expired.message') : (reason ?? t('account.benefits'))}</Text>
    </HeroCard>
  );
}

function DetailsStep({flow, reason}) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const {user} = useAccount();
  const {form, isNewAccount, isEmailVerified} = flow;
  const scrollRef = useRef(null);
  const submitDetails = form.handleSubmit(flow.submitDetails, (errors) => {
    // An invalid text field takes the focus. Profession and country cannot, and may be below the viewport.
    if (!errors.email && !errors.displayName) {
      Keyboard.dismiss();
      scrollRef.current.scrollToEnd();
    }
  });
  return (
    <>
      <ScrollContent ref={scrollRef} contentStyle={styles.content}>
        {!isNewAccount && <Introduction reason={reason} />}
        {!isOnline && <OfflineBanner message={t('account.offline')} />}
        {isEmailVerified && <Notice tone="info" message={t('account.notFound')} />}
        <FormTextField
          control={form.control}
          name="email"
          label={t('account.fields.email')}
          hint={isEmailVerified ? undefined : t('account.emailHint')}
          inputMode="email"
          autoCapitalize="none"
          autoComplete="email"
          autoCorrect={false}
          enterKeyHint={isNewAccount ? 'next' : 'send'}
          onSubmitEditing={() => (isNewAccount ? form.setFocus('displayName') : flow.isPending || submitDetails())}
        />
        {flow.erasesDrafts && <Notice tone="warning" message={t('account.expired.draftLoss', {email: user.email})} />}
        {isNewAccount && <ProfileFields control={form.control} />}
        <Button
          variant="text"
          isCompact
          label={t(isNewAccount ? 'account.switchToSignIn' : 'account.switchToCreate')}
          disabled={flow.isPending}
          onPress={flow.toggleMode}
        />
      </ScrollContent>
      <BottomBar>
        {flow.error?.code !== 'account_not_found' && <RequestError error={flow.error} />}
        <Button
          label={t(isEmailVerified ? 'account.create' : 'account.requestCode')}
          isLoading={flow.isPending}
          onPress={submitDetails}
        />
      </BottomBar>
    </>
  );
}

/** Goes back after a sign-in. Optional parameters: `reason`, a sentence on why it is needed, and `isNewAccount`. */
export function SignInScreen({route, navigation}) {
  const {t} = useTranslation();
  const flow = useSignInFlow({
    startsAsNewAccount: Boolean(route.params?.isNewAccount),
    onSignedIn(user) {
      navigation.goBack();
      showSnackbar(t('account.signedIn', {name: user.displayName}));
    },
  });
  return (
    <Screen>
      <ScreenHeader title={t(flow.isNewAccount ? 'account.create' : 'account.signIn')} backIcon="close" />
      {flow.mailedAddress ? <CodeStep flow={flow} /> : <DetailsStep flow={flow} reason={route.params?.reason} />}
    </Screen>
  );
}

const styles = StyleSheet.create({content: {gap: spacing.lg}});
