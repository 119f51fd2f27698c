import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconButton} from '../../components/IconButton';
import {useDownload, useDownloadMutation} from './downloads/useDownloads';
import {ProgressRing} from './ProgressRing';

/** Offers what the download of item allows now: start, cancel, or onDelete(download) once it is done. */
export function DownloadButton({item, onDelete}) {
  const {t} = useTranslation();
  const download = useDownload(item.id);
  const enqueueing = useDownloadMutation('enqueueItem');
  const removal = useDownloadMutation('removeDownload');
  const startDownload = () => enqueueing.mutate(item);
  const cancelDownload = () => removal.mutate(item.id);

  const renderButton = (action, icon, color, onPress) => (
    <IconButton
      icon={icon}
      color={color}
      size={icon === 'stop' ? 18 : 24}
      label={t(`media.actions.${action}`, {title: item.title})}
      disabled={enqueueing.isPending || removal.isPending}
      onPress={onPress}
    />
  );

  switch (download?.state) {
    case undefined:
      return renderButton('download', 'tray-arrow-down', 'primary', startDownload);
    case 'done':
      return renderButton('delete', 'trash-can-outline', 'muted', () => onDelete(download));
    case 'failed':
      return renderButton('cancel', 'close', 'muted', cancelDownload);
    default:
      return (
        <View>
          <ProgressRing fraction={download.storedBytes / download.totalBytes} />
          {renderButton('cancel', 'stop', 'primary', cancelDownload)}
        </View>
      );
  }
}
