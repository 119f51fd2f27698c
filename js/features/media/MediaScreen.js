import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import {IconButton} from '../../components/IconButton';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {ConnectionBanner, ServerDataView} from '../../components/ServerDataView';
import {MediaList} from './MediaList';
import {useMediaItems} from './useMediaItems';

export function MediaScreen({navigation}) {
  const {t} = useTranslation();
  const {items, serverQuery} = useMediaItems();

  function renderItems() {
    return items.length > 0 ? (
      <MediaList
        items={items}
        header={<ConnectionBanner serverQuery={serverQuery} offlineMessage={t('media.offline')} />}
      />
    ) : (
      <EmptyState
        icon="play-box-multiple-outline"
        title={t('media.empty.title')}
        message={t('media.empty.message')}
        actionLabel={t('media.empty.action')}
        onAction={() => navigation.navigate('Atlas')}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('media.title')}>
        <IconButton
          icon="folder-download-outline"
          label={t('media.downloads.title')}
          onPress={() => navigation.navigate('Downloads', undefined, {pop: true})}
        />
      </ScreenHeader>
      <ServerDataView data={items} serverQuery={serverQuery}>
        {renderItems}
      </ServerDataView>
    </Screen>
  );
}
