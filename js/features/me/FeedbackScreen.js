import {useEffect} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {zodResolver} from '@hookform/resolvers/zod';
import debounce from 'lodash/debounce';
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
import {useSetting} from '../../state/settingsStore';
import {showSnackbar} from '../../state/snackbarStore';
import {useAccount} from '../account/accountStore';
import {useEnqueue} from '../outbox/useOutbox';

const DRAFT_SAVE_DELAY_MS = 1000;

const feedbackSchema = z.object({text: createTextSchema({min: 10, max: 2000})});

/** Returns a form whose text survives leaving the screen. */
function useFeedbackForm() {
  const [draft, saveDraft] = useSetting('account.feedbackDraft', '');
  const form = useForm({resolver: zodResolver(feedbackSchema), defaultValues: {text: draft}});
  const {subscribe} = form;
  useEffect(() => {
    const callback = debounce(({values}) => saveDraft(values.text), DRAFT_SAVE_DELAY_MS);
    const unsubscribe = subscribe({formState: {values: true}, callback});
    return () => {
      unsubscribe();
      callback.flush();
    };
  }, [subscribe, saveDraft]);
  return form;
}

export function FeedbackScreen({navigation}) {
  const {t} = useTranslation();
  const {appVersion} = useServices();
  const {user} = useAccount();
  const isOnline = useIsOnline();
  const form = useFeedbackForm();
  const enqueue = useEnqueue();

  function closeForm() {
    form.setValue('text', '');
    navigation.goBack();
    showSnackbar(t(isOnline ? 'me.feedback.thanks' : 'me.feedback.queued'));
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
