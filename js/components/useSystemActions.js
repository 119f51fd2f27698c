import {useTranslation} from 'react-i18next';
import {useServices} from '../services/ServicesContext';
import {showSnackbar} from '../state/snackbarStore';

const EXTERNAL_URL_PATTERN = /^(https?|mailto|tel):/i;

/** Returns the actions that leave the app, each of which reports its own outcome in a snackbar. */
export function useSystemActions() {
  const {t} = useTranslation();
  const {browser, clipboard, sharing} = useServices();
  return {
    copyText: (text, confirmation = t('common.copied')) =>
      clipboard.writeText(text).then(
        () => showSnackbar(confirmation),
        () => showSnackbar(t('common.copyFailed')),
      ),
    shareText: (content) => sharing.shareText(content).catch(() => showSnackbar(t('common.shareFailed'))),
    openExternalUrl(url) {
      const reportFailure = () => showSnackbar(t('common.openFailed'));
      return EXTERNAL_URL_PATTERN.test(url) ? browser.openUrl(url).catch(reportFailure) : reportFailure();
    },
  };
}
