import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {DraftNotice} from '../../../components/DraftNotice';
import {FormTextField} from '../../../components/FormTextField';
import {Notice, OfflineBanner} from '../../../components/Notice';
import {BottomBar, ScrollContent} from '../../../components/Screen';
import {useIsOnline} from '../../../state/connectivityStore';
import {useAccount} from '../../account/accountStore';
import {RequestError} from '../../account/RequestError';
import {AttachmentField} from './AttachmentField';

/** refusalMessage is the server's reason for refusing an earlier version of the post. */
export function PostForm({draft, offlineMessage, refusalMessage, error, submitLabel, isPending, onSubmit}) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const {isSuspended} = useAccount().user;
  const {control, handleSubmit, setFocus} = draft.form;
  const image = useWatch({control, name: 'image'});
  const [isChoosingImage, setIsChoosingImage] = useState(false);
  return (
    <>
      <ScrollContent>
        {!isOnline && <OfflineBanner message={offlineMessage ?? t('community.compose.offline')} />}
        {isSuspended && <Notice tone="warning" message={t('community.compose.suspended')} />}
        <DraftNotice draft={draft} />
        {refusalMessage ? (
          <Notice tone="error" title={t('account.outbox.states.failed')} message={refusalMessage} />
        ) : (
          <Notice tone="primary" icon="shield-account-outline" message={t('community.compose.reminderDetail')} />
        )}
        {draft.hasTitle && (
          <FormTextField
            control={control}
            name="title"
            label={t('community.compose.title')}
            placeholder={t('community.compose.titlePlaceholder')}
            enterKeyHint="next"
            onSubmitEditing={() => setFocus('body')}
          />
        )}
        <FormTextField
          multiline
          control={control}
          name="body"
          label={t('community.compose.body')}
          placeholder={t('community.compose.bodyPlaceholder')}
        />
        <AttachmentField
          control={control}
          isChoosing={isChoosingImage}
          onChoosingEnd={() => setIsChoosingImage(false)}
        />
        {!image && (
          <Button
            variant="tonal"
            icon="image-plus-outline"
            label={t('community.image.attach')}
            onPress={() => setIsChoosingImage(true)}
          />
        )}
      </ScrollContent>
      <BottomBar>
        <RequestError error={error} />
        <Button
          label={submitLabel}
          disabled={isSuspended}
          isLoading={isPending}
          onPress={handleSubmit((values) => onSubmit(values))}
        />
      </BottomBar>
    </>
  );
}
