import {useTranslation} from 'react-i18next';
import {ConfirmDialog} from '../../components/Sheet';
import {formatBytes} from '../../format/bytes';
import {showSnackbar} from '../../state/snackbarStore';
import {useDownloadMutation} from './downloads/useDownloads';

export function DeleteDownloadDialog({download, onClose}) {
  const {t} = useTranslation();
  const size = formatBytes(download.storedBytes);
  const reportDeletion = () => showSnackbar(t('media.delete.done', {size}));
  const removal = useDownloadMutation('removeDownload', {onSuccess: reportDeletion, onSettled: onClose});
  return (
    <ConfirmDialog
      isVisible
      isDestructive
      isLoading={removal.isPending}
      title={t('media.delete.title')}
      message={t('media.delete.message', {title: download.item.title, size})}
      confirmLabel={t('common.delete')}
      onConfirm={() => removal.mutate(download.mediaId)}
      onCancel={onClose}
    />
  );
}
