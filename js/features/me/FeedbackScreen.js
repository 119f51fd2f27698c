import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {createTextSchema} from '../../api/validation';
import {Button} from '../../components/Button';
import {FormTextField} from '../../components/FormTextField';
import {Notice, OfflineBanner} from '../../components/Notice';
import {BottomBar, Screen, ScrollContent} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {Text} from '../../components/Text';
import {useServices} from '../../services/ServicesContext';
import {useIsOnline} from '../../state/connectivityStore';
import {showSnackbar} from '../../state/snackbarStore';
import {useDraftForm} from '../../state/useDraftForm';
import {useAccount} from '../account/accountStore';
import {useEnqueue} from '../outbox/useOutbox';

const feedbackSchema = z.object({text: createTextSchema({min: 10, max: 2000})});

export function FeedbackScreen({navigation}) {
  const {t} = useTranslation();
  const {appVersion} = useServices();
  const {user, isExpired} = useAccount();
  const isOnline = useIsOnline();
  const {form, clearDraft} = useDraftForm('feedback', {schema: feedbackSchema, defaultValues: {text: ''}});
  const enqueue = useEnqueue();

  function closeForm() {
    const outcome = isOnline ? 'thanks' : 'queued';
    clearDraft();
    navigation.goBack();
    showSnackbar(t(`me.feedback.${isExpired ? 'awaitsSignIn' : outcome}`));
  }

  const submitFeedback = form.handleSubmit(({text}) =>
    enqueue.mutate({kind: 'feedback', payload: {text, appVersion}}, {onSuccess: closeForm}),
  );

  return (
    <Screen>
      <ScreenHeader title={t('me.feedback.title')} />
      <ScrollContent>
        {!isOnline && <OfflineBanner message={t('me.feedback.offline')} />}
        <Text color="muted">{t('me.feedback.introduction')}</Text>
        <FormTextField
          multiline
          control={form.control}
          name="text"
          label={t('me.feedback.label')}
          hint={t('me.feedback.hint')}
        />
        <Notice message={t(user ? 'me.feedback.withAccount' : 'me.feedback.withoutAccount', {appVersion})} />
      </ScrollContent>
      <BottomBar>
        <Button icon="send" label={t('me.feedback.send')} isLoading={enqueue.isPending} onPress={submitFeedback} />
      </BottomBar>
    </Screen>
  );
}
