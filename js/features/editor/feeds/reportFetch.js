import {t} from 'i18next';
import {showSnackbar} from '../../../state/snackbarStore';

/** Shows the outcome of the fetch that produced a FeedStatus. */
export function reportFetch({title, lastError}) {
  showSnackbar(t(lastError ? 'editor.feeds.fetchFailed' : 'editor.feeds.fetched', {title}));
}
