import {useTranslation} from 'react-i18next';
import {Notice} from '../../components/Notice';
import {useDownload, useDownloadMutation} from './downloads/useDownloads';

/** Says why the download of item failed, with Retry. It renders nothing in any other state. */
export function DownloadFailure({item, style}) {
  const {t} = useTranslation();
  const download = useDownload(item.id);
  const {mutate: enqueueItem} = useDownloadMutation('enqueueItem');
  if (download?.state !== 'failed') {
    return null;
  }
  return (
    <Notice
      tone="error"
      message={t(`media.errors.${download.errorCode}`)}
      actionLabel={t('common.retry')}
      onAction={() => enqueueItem(item)}
      style={style}
    />
  );
}
