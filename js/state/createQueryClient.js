import {MutationCache, QueryClient} from '@tanstack/react-query';
import {t} from 'i18next';
import {showSnackbar} from './snackbarStore';

// No failed write goes unnoticed: a mutation reports its own failure, or gets this snackbar.
function reportMutationError(error, variables, context, {options}) {
  if (!options.onError && !options.meta?.showsOwnError) {
    showSnackbar(error.userMessage ?? t('common.saveFailed'));
  }
}

export function createQueryClient() {
  return new QueryClient({
    mutationCache: new MutationCache({onError: reportMutationError}),
    // The default network mode would pause SQLite reads and writes while offline.
    defaultOptions: {queries: {networkMode: 'always', retry: false}, mutations: {networkMode: 'always'}},
  });
}
