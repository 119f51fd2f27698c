import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useNavigation} from '@react-navigation/native';
import isEqual from 'lodash/isEqual';
import {CardList} from '../../../components/Card';
import {DraftNotice} from '../../../components/DraftNotice';
import {ListRow} from '../../../components/ListRow';
import {Notice} from '../../../components/Notice';
import {ScrollContent} from '../../../components/Screen';
import {useDraftForm} from '../../../state/useDraftForm';
import {KIND_APPEARANCES} from '../../../theme';
import {ItemChanges} from '../diff/ItemChanges';
import {FormContent} from '../fields/FormContent';
import {ItemField} from '../fields/ItemField';
import {KindField} from '../fields/KindField';
import {MarkdownField} from '../fields/MarkdownField';
import {ViewSwitch} from '../ViewSwitch';
import {ITEM_KINDS, listDetailFieldNames, TEXT_FIELD_NAMES} from './itemFields';
import {ItemPreview} from './ItemPreview';
import {itemSchema} from './itemSchema';
import {createItemValues, listChangedFields} from './itemValues';
import {MergeBar} from './MergeBar';
import {PublishBar} from './PublishBar';

const NEW_ITEM_VIEWS = ['text', 'details', 'preview'];

function StatusRow({item, isWithdrawn}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const status = t(`editor.status.${isWithdrawn ? 'withdrawn' : item.reviewStatus}`);
  return (
    <CardList>
      <ListRow
        {...KIND_APPEARANCES[item.kind]}
        title={`${t('editor.version', {version: item.version})} · ${status}`}
        subtitle={t('editor.status.hint')}
        onPress={() => navigation.navigate('ItemStatus', {itemId: item.id})}
      />
    </CardList>
  );
}

/**
 * Edits an item of any kind. `item` is its latest version on the server, or null for a new one. Publishing accepts
 * `contribution` if that is undecided. onOutdated(version) asks the parent to mount the form again, when it has no changes
 * and a newer version exists.
 */
export function ItemForm({draftId, defaultValues, item, isWithdrawn, contribution, onOutdated}) {
  const {t} = useTranslation();
  const draft = useDraftForm(draftId, {schema: itemSchema, defaultValues});
  const {control, reset, watch} = draft.form;
  const [view, setView] = useState('text');
  const contributionId = contribution?.state === 'submitted' ? contribution.id : null;
  const values = watch();
  const published = item && createItemValues(item);
  const hasChanges = listChangedFields(values.base, values).length > 0;
  const isOutdated = item !== null && !isEqual(values.base, published);
  const reloadVersion = isOutdated && !hasChanges && onOutdated ? item.version : null;

  const reloadForm = useEffectEvent((version) => {
    draft.clearDraft();
    onOutdated(version);
  });
  useEffect(() => {
    if (reloadVersion !== null) {
      reloadForm(reloadVersion);
    }
  }, [reloadVersion]);

  function applyMerge(mergedValues) {
    reset({...values, ...published, ...mergedValues, base: published});
    setView('changes');
  }

  return (
    <>
      <ViewSwitch views={item ? [...NEW_ITEM_VIEWS, 'changes'] : NEW_ITEM_VIEWS} value={view} onChange={setView} />
      {view === 'text' && (
        <FormContent>
          <DraftNotice draft={draft} />
          {isWithdrawn && <Notice tone="warning" message={t('editor.status.withdrawnNotice')} />}
          {contribution && !contributionId && <Notice tone="warning" message={t('editor.review.decidedDraft')} />}
          {item ? (
            <StatusRow item={item} isWithdrawn={isWithdrawn} />
          ) : (
            <KindField control={control} kinds={ITEM_KINDS} />
          )}
          <ItemField form={draft.form} name="title" />
          <ItemField form={draft.form} name="summary" />
          <MarkdownField form={draft.form} canUploadImages />
        </FormContent>
      )}
      {view === 'details' && (
        <FormContent>
          {listDetailFieldNames(values.kind).map((name) => (
            <ItemField key={name} form={draft.form} name={name} />
          ))}
        </FormContent>
      )}
      {view === 'preview' && <ItemPreview itemId={item?.id} values={values} />}
      {view === 'changes' && (
        <ScrollContent tabIndex={0}>
          <ItemChanges before={values.base.bodyMd === null ? published : values.base} after={values} />
        </ScrollContent>
      )}
      {isOutdated ? (
        <MergeBar versions={{base: values.base, draft: values, published}} onMerge={applyMerge} />
      ) : (
        <PublishBar
          draft={draft}
          publishedItem={item}
          contributionId={contributionId}
          disabled={item !== null && !hasChanges && !isWithdrawn && !contributionId}
          onInvalid={(names) => setView(names.some((name) => TEXT_FIELD_NAMES.includes(name)) ? 'text' : 'details')}
        />
      )}
    </>
  );
}
