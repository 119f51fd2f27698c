import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useNavigation} from '@react-navigation/native';
import pick from 'lodash/pick';
import {z} from 'zod';
import {createFeed, updateFeed} from '../../../api/moderation';
import {createTextSchema, setFieldErrors} from '../../../api/validation';
import {Button} from '../../../components/Button';
import {CardList} from '../../../components/Card';
import {DraftNotice} from '../../../components/DraftNotice';
import {FormTextField} from '../../../components/FormTextField';
import {BottomBar} from '../../../components/Screen';
import {SwitchRow} from '../../../components/SwitchRow';
import {showSnackbar} from '../../../state/snackbarStore';
import {useDraftForm} from '../../../state/useDraftForm';
import {RequestError} from '../../account/RequestError';
import {createEditorScreen} from '../EditorScreen';
import {ChoiceField} from '../fields/ChoiceField';
import {FormContent} from '../fields/FormContent';
import {URL_INPUT_PROPS} from '../fields/PlainTextField';
import {createUrlSchema} from '../items/itemSchema';
import {useEditorMutation} from '../useEditorRequests';
import {reportFetch} from './reportFetch';

const NEW_FEED = {title: '', url: '', category: 'journal', active: true};
const CATEGORY_DEFINITION = {values: ['journal', 'news'], labelGroup: 'community.feeds.categories', isRequired: true};

const feedSchema = z.looseObject({title: createTextSchema({min: 2, max: 100}), url: createUrlSchema(500)});

function FeedForm({feed = NEW_FEED}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const defaultValues = pick(feed, Object.keys(NEW_FEED));
  const draft = useDraftForm(`feed:${feed.id ?? ''}`, {schema: feedSchema, defaultValues});
  const {control, handleSubmit} = draft.form;
  const {field: category} = useController({control, name: 'category'});
  const {field: active} = useController({control, name: 'active'});
  const save = useEditorMutation(
    (api, values) => (feed.id ? updateFeed(api, feed.id, values) : createFeed(api, values)),
    {
      onSuccess(status) {
        draft.clearDraft();
        if (navigation.isFocused()) {
          navigation.goBack();
        }
        return status.active ? reportFetch(status) : showSnackbar(t('editor.feeds.saved'));
      },
      onError: (error) => setFieldErrors(draft.form, error),
    },
  );
  return (
    <>
      <FormContent isLocked={save.isPending}>
        <DraftNotice draft={draft} />
        <FormTextField control={control} name="title" label={t('editor.fields.title')} />
        <FormTextField
          control={control}
          name="url"
          label={t('editor.feeds.url')}
          hint={t('editor.feeds.urlHint')}
          {...URL_INPUT_PROPS}
        />
        <ChoiceField
          definition={CATEGORY_DEFINITION}
          label={t('editor.feeds.category')}
          value={category.value}
          onChange={category.onChange}
        />
        <CardList>
          <SwitchRow
            label={t('editor.feeds.active')}
            description={t('editor.feeds.activeHint')}
            value={active.value}
            onChange={active.onChange}
          />
        </CardList>
      </FormContent>
      <BottomBar>
        <RequestError error={save.error} />
        <Button
          label={t('common.save')}
          isLoading={save.isPending}
          onPress={handleSubmit((values) => save.mutate(values))}
        />
      </BottomBar>
    </>
  );
}

export const FeedFormScreen = createEditorScreen('editor.feeds.formTitle', FeedForm);
