import {useEffect, useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {zodResolver} from '@hookform/resolvers/zod';
import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import {updateProfile} from '../../api/account';
import {setFieldErrors} from '../../api/validation';
import {Button} from '../../components/Button';
import {CardList} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {BottomBar, Screen, ScrollContent} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {ConfirmDialog} from '../../components/Sheet';
import {useIsLargeText} from '../../components/useIsLargeText';
import {formatDate} from '../../format/dates';
import {useServices} from '../../services/ServicesContext';
import {showSnackbar} from '../../state/snackbarStore';
import {spacing} from '../../theme';
import {profileSchema} from './accountSchemas';
import {useAccount} from './accountStore';
import {Avatar} from './Avatar';
import {ProfileFields} from './ProfileFields';
import {RequestError} from './RequestError';
import {saveUser} from './session';
import {SignInRequired} from './SignInRequired';
import {useApi} from './useApi';

/** onLeaveAttempt receives the navigation action that unsaved changes have prevented. */
function ProfileForm({onLeaveAttempt}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const services = useServices();
  const api = useApi();
  const isLargeText = useIsLargeText();
  const {displayName, profession, country, email, role, createdAt} = useAccount().user;
  const form = useForm({resolver: zodResolver(profileSchema), defaultValues: {displayName, profession, country}});
  const update = useMutation({
    mutationFn: async (profile) => saveUser(services, await updateProfile(api, profile)),
    onSuccess: () => showSnackbar(t('account.profile.saved')),
    onError: (error) => setFieldErrors(form, error),
  });
  usePreventRemove(form.formState.isDirty && !update.isSuccess, ({data}) => onLeaveAttempt(data.action));
  useEffect(() => {
    if (update.isSuccess) {
      navigation.goBack();
    }
  }, [update.isSuccess, navigation]);

  return (
    <>
      <ScrollContent contentStyle={styles.content}>
        <CardList>
          <ListRow
            leading={!isLargeText && <Avatar name={displayName} size={44} />}
            title={email}
            subtitle={t('account.profile.joined', {role: t(`account.roles.${role}`), date: formatDate(createdAt)})}
          />
        </CardList>
        <ProfileFields control={form.control} />
      </ScrollContent>
      <BottomBar>
        <RequestError error={update.error?.status === 401 ? null : update.error} />
        <Button
          label={t('common.save')}
          isLoading={update.isPending}
          onPress={form.handleSubmit((profile) => update.mutate(profile))}
        />
      </BottomBar>
    </>
  );
}

export function ProfileScreen({navigation}) {
  const {t} = useTranslation();
  const [preventedAction, setPreventedAction] = useState(null);

  function discardChanges() {
    setPreventedAction(null);
    navigation.dispatch(preventedAction);
  }

  return (
    <Screen>
      <ScreenHeader title={t('account.profile.title')} />
      <SignInRequired message={t('account.profile.signInReason')}>
        <ProfileForm onLeaveAttempt={setPreventedAction} />
      </SignInRequired>
      {/* A phone presents no Modal inside the view that SignInRequired hides while the session is expired. */}
      <ConfirmDialog
        isDestructive
        isVisible={preventedAction !== null}
        title={t('account.profile.discardTitle')}
        message={t('account.profile.discardMessage')}
        confirmLabel={t('account.profile.discard')}
        cancelLabel={t('account.profile.keepEditing')}
        onConfirm={discardChanges}
        onCancel={() => setPreventedAction(null)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({content: {gap: spacing.lg}});
