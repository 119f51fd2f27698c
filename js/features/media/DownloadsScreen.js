import {useTranslation} from 'react-i18next';
import sumBy from 'lodash/sumBy';
import {EmptyState} from '../../components/EmptyState';
import {Notice} from '../../components/Notice';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {formatBytes} from '../../format/bytes';
import {useDownloads} from './downloads/useDownloads';
import {MediaList} from './MediaList';

export function DownloadsScreen({navigation}) {
  const {t} = useTranslation();

  function renderDownloads(downloads) {
    if (downloads.length === 0) {
      return (
        <EmptyState
          icon="tray-arrow-down"
          title={t('media.downloads.empty.title')}
          message={t('media.downloads.empty.message')}
          actionLabel={t('media.downloads.empty.action')}
          onAction={() => navigation.navigate('Media', undefined, {pop: true})}
        />
      );
    }
    const usage = t('media.downloads.usage', {size: formatBytes(sumBy(downloads, 'storedBytes'))});
    return (
      <MediaList items={downloads.map(({item}) => item)} header={<Notice icon="database-outline" message={usage} />} />
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('media.downloads.title')} />
      <QueryView query={useDownloads()}>{renderDownloads}</QueryView>
    </Screen>
  );
}
