import {useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useNavigation} from '@react-navigation/native';
import {setFieldErrors} from '../../api/validation';
import {Button} from '../../components/Button';
import {DraftNotice} from '../../components/DraftNotice';
import {FieldError} from '../../components/FieldError';
import {FormTextField} from '../../components/FormTextField';
import {Notice} from '../../components/Notice';
import {OptionGrid} from '../../components/OptionGrid';
import {BottomBar, Screen, ScrollContent} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {GroupLabel} from '../../components/SectionTitle';
import {ServerDataView} from '../../components/ServerDataView';
import {ConfirmDialog} from '../../components/Sheet';
import {showSnackbar} from '../../state/snackbarStore';
import {useDraftForm} from '../../state/useDraftForm';
import {spacing} from '../../theme';
import {RequestError} from '../account/RequestError';
import {SignInRequired} from '../account/SignInRequired';
import {parseContactUrl} from './contacts';
import {ENTRY_STATE_APPEARANCES, entrySchema, SPECIALTIES} from './directoryEntry';
import {useOwnEntry, useSaveEntry, useWithdrawEntry} from './useDirectory';

function getFormValues(entry) {
  const {name = '', region = '', contactUrl = '', specialty = null} = entry ?? {};
  return {name, region, contactUrl: parseContactUrl(contactUrl)?.address ?? contactUrl, specialty};
}

function EntryStatus({entry}) {
  const {t} = useTranslation();
  if (!entry) {
    return <Notice tone="primary" message={t('community.directory.entry.introduction')} />;
  }
  return (
    <Notice
      {...ENTRY_STATE_APPEARANCES[entry.state]}
      title={t(`community.directory.entry.states.${entry.state}`)}
      message={entry.editorNote || t(`community.directory.entry.explanations.${entry.state}`)}
    />
  );
}

function WithdrawButton({withdrawal, onWithdrawn}) {
  const {t} = useTranslation();
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <Button
        variant="destructiveText"
        label={t('community.directory.entry.withdraw')}
        onPress={() => setIsAsking(true)}
      />
      <ConfirmDialog
        isDestructive
        isVisible={isAsking}
        isLoading={withdrawal.isPending}
        title={t('community.directory.entry.withdrawTitle')}
        message={t('community.directory.entry.withdrawMessage')}
        confirmLabel={t('community.directory.entry.withdrawConfirm')}
        onConfirm={() => withdrawal.mutate(undefined, {onSuccess: onWithdrawn})}
        onCancel={() => setIsAsking(false)}
      >
        <RequestError error={withdrawal.error} />
      </ConfirmDialog>
    </>
  );
}

function EntryForm({entry}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const draft = useDraftForm('directoryEntry', {schema: entrySchema, defaultValues: getFormValues(entry)});
  const {control, handleSubmit} = draft.form;
  const specialty = useController({control, name: 'specialty'});
  const save = useSaveEntry(({state}) => confirmChange(state === 'pending' ? 'submitted' : 'unchanged'));
  const withdrawal = useWithdrawEntry(() => confirmChange('withdrawn'));
  const closeForm = () => navigation.goBack();

  function confirmChange(outcome) {
    draft.clearDraft();
    showSnackbar(t(`community.directory.entry.${outcome}`));
  }

  const submitEntry = handleSubmit((values) =>
    save.mutate(values, {
      onSuccess: closeForm,
      onError: (error) => setFieldErrors(draft.form, error),
    }),
  );

  return (
    <>
      <ScrollContent contentStyle={styles.content}>
        <EntryStatus entry={entry} />
        <DraftNotice draft={draft} />
        <FormTextField
          control={control}
          name="name"
          label={t('community.directory.fields.name')}
          autoCapitalize="words"
          autoCorrect={false}
        />
        <FormTextField
          control={control}
          name="region"
          label={t('community.directory.fields.region')}
          hint={t('community.directory.fields.regionHint')}
          autoCapitalize="words"
        />
        <FormTextField
          control={control}
          name="contactUrl"
          label={t('community.directory.fields.contact')}
          hint={t('community.directory.fields.contactHint')}
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <GroupLabel title={t('community.directory.fields.specialty')} />
        <OptionGrid
          isRequired
          columnCount={2}
          label={t('community.directory.fields.specialty')}
          options={SPECIALTIES.map((value) => ({value, label: t(`community.directory.specialties.${value}`)}))}
          value={specialty.field.value}
          onChange={specialty.field.onChange}
        />
        {entry && <WithdrawButton withdrawal={withdrawal} onWithdrawn={closeForm} />}
      </ScrollContent>
      <BottomBar>
        {specialty.fieldState.error && <FieldError message={specialty.fieldState.error.message} />}
        <RequestError error={save.error} />
        <Button label={t('community.directory.entry.submit')} isLoading={save.isPending} onPress={submitEntry} />
      </BottomBar>
    </>
  );
}

function OwnEntry() {
  const query = useOwnEntry();
  return (
    <ServerDataView data={query.data ?? null} serverQuery={query}>
      {({entry}) => <EntryForm entry={entry} />}
    </ServerDataView>
  );
}

export function DirectoryEntryScreen() {
  const {t} = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('community.directory.entry.title')} />
      <SignInRequired message={t('community.directory.signInReason')}>
        <OwnEntry />
      </SignInRequired>
    </Screen>
  );
}

const styles = StyleSheet.create({content: {gap: spacing.lg}});
