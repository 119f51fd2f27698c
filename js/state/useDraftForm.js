import {useEffect, useState} from 'react';
import {useForm} from 'react-hook-form';
import {zodResolver} from '@hookform/resolvers/zod';
import isEqual from 'lodash/isEqual';
import throttle from 'lodash/throttle';
import {useSetting, useSettingsStore} from './settingsStore';
import {useIsScreenActive} from './useIsScreenActive';

const DRAFTS_KEY = 'account.drafts';
const NO_DRAFTS = {};
const SAVE_INTERVAL_MS = 1000;

/** Like useState, for the values of every draft, keyed by draft identifier. */
export const useDrafts = () => useSetting(DRAFTS_KEY, NO_DRAFTS);

export const listDrafts = () => Object.values(useSettingsStore.getState()[DRAFTS_KEY] ?? NO_DRAFTS);

/**
 * Returns a react-hook-form `form` whose values are stored under draftId while they differ from defaultValues, so that
 * they survive leaving the screen and a restart. `isRestored` is true if it started from stored values.
 */
export function useDraftForm(draftId, {schema, defaultValues}) {
  const [drafts, setDrafts] = useDrafts();
  const [initialValues] = useState(defaultValues);
  const [isRestored, setIsRestored] = useState(draftId in drafts);
  const form = useForm({resolver: zodResolver(schema), defaultValues: drafts[draftId] ?? initialValues});
  const {subscribe, getValues} = form;
  const isScreenActive = useIsScreenActive();

  // A change of isScreenActive flushes the draft, because Android runs no timer in the background.
  useEffect(() => {
    const saveDraft = throttle(() => {
      const values = getValues();
      setDrafts(({[draftId]: previousDraft, ...otherDrafts}) =>
        isEqual(values, initialValues) ? otherDrafts : {...otherDrafts, [draftId]: values},
      );
    }, SAVE_INTERVAL_MS);
    const unsubscribe = subscribe({formState: {values: true}, callback: saveDraft});
    return () => {
      unsubscribe();
      saveDraft.flush();
    };
  }, [draftId, getValues, initialValues, isScreenActive, setDrafts, subscribe]);

  function clearDraft() {
    form.reset(initialValues);
    setDrafts(({[draftId]: previousDraft, ...otherDrafts}) => otherDrafts);
    setIsRestored(false);
  }

  // Stores the values itself, because the form may have unmounted.
  function restoreDraft(values) {
    form.reset(values);
    setDrafts((currentDrafts) => ({...currentDrafts, [draftId]: values}));
    setIsRestored(true);
  }

  return {form, isRestored, clearDraft, restoreDraft};
}
