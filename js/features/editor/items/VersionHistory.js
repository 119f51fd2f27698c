import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {listItemVersions, restoreItem} from '../../../api/editing';
import {Badge} from '../../../components/Badge';
import {Button} from '../../../components/Button';
import {CardList} from '../../../components/Card';
import {ListRow} from '../../../components/ListRow';
import {Notice} from '../../../components/Notice';
import {QueryView} from '../../../components/QueryView';
import {Sheet} from '../../../components/Sheet';
import {SkeletonBlock} from '../../../components/Skeleton';
import {Text} from '../../../components/Text';
import {formatDateTime} from '../../../format/dates';
import {showSnackbar} from '../../../state/snackbarStore';
import {RequestError} from '../../account/RequestError';
import {BadgeRow} from '../BadgeRow';
import {ItemChanges} from '../diff/ItemChanges';
import {useEditorQuery, usePublication} from '../useEditorRequests';
import {ItemStatusBadge} from './ItemStatusBadge';
import {createItemValues} from './itemValues';

function RestoreSheet({item, earlierItem, onClose}) {
  const {t} = useTranslation();
  const {version} = earlierItem;
  const restoration = usePublication((api) => restoreItem(api, item.id, {baseVersion: item.version, version}), {
    meta: {showsOwnError: true},
    onSuccess() {
      onClose();
      showSnackbar(t('editor.versions.restored', {version}));
    },
  });
  const footer = (
    <>
      <RequestError error={restoration.error} />
      <Button
        icon="restore"
        label={t('editor.versions.restore')}
        isLoading={restoration.isPending}
        onPress={() => restoration.mutate()}
      />
    </>
  );
  return (
    <Sheet isVisible title={t('editor.version', {version})} onClose={onClose} footer={footer}>
      <Text color="muted">{t('editor.versions.restoreMessage', {version: item.version + 1})}</Text>
      <ItemChanges before={createItemValues(item)} after={createItemValues(earlierItem)} />
    </Sheet>
  );
}

function VersionRow({version, isLatest, onPress}) {
  const {t} = useTranslation();
  const {item, editor} = version;
  return (
    <ListRow
      title={t('editor.version', {version: item.version})}
      subtitle={editor ? `${editor.displayName} · ${formatDateTime(item.updatedAt)}` : t('editor.versions.bundled')}
      onPress={isLatest || version.isWithdrawn ? undefined : onPress}
    >
      <BadgeRow>
        {isLatest && <Badge tone="primary" label={t('editor.versions.latest')} />}
        <ItemStatusBadge {...version} />
      </BadgeRow>
    </ListRow>
  );
}

/** Lists the versions of item, and restores an earlier one. */
export function VersionHistory({item}) {
  const {t} = useTranslation();
  const query = useEditorQuery(['versions', item.id], (api) => listItemVersions(api, item.id));
  const [earlierItem, setEarlierItem] = useState(null);
  return (
    <>
      <QueryView query={query} skeleton={<SkeletonBlock height={160} />}>
        {({items: versions}) =>
          versions.length > 0 ? (
            <CardList>
              {versions.map((version) => (
                <VersionRow
                  key={version.item.version}
                  version={version}
                  isLatest={version.item.version === item.version}
                  onPress={() => setEarlierItem(version.item)}
                />
              ))}
            </CardList>
          ) : (
            <Notice message={t('editor.versions.none')} />
          )
        }
      </QueryView>
      {earlierItem && <RestoreSheet item={item} earlierItem={earlierItem} onClose={() => setEarlierItem(null)} />}
    </>
  );
}
