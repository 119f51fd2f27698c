import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useNavigation} from '@react-navigation/native';
import {EmptyState} from '../../../components/EmptyState';
import {GroupedList} from '../../../components/GroupedList';
import {IconButton} from '../../../components/IconButton';
import {ListRow} from '../../../components/ListRow';
import {OfflineBanner} from '../../../components/Notice';
import {QueryView} from '../../../components/QueryView';
import {ContentColumn, Screen} from '../../../components/Screen';
import {ScreenHeader} from '../../../components/ScreenHeader';
import {ConfirmDialog} from '../../../components/Sheet';
import {formatDate, formatDateTime} from '../../../format/dates';
import {showSnackbar} from '../../../state/snackbarStore';
import {SignInRequired} from '../../account/SignInRequired';
import {ShareLinkSheet} from './ShareLinkSheet';
import {useRevokeShareLink, useShareLinks} from './useShareLinks';

const getLinkKey = (link) => link.token;

function ShareLinkList({links}) {
  const {t} = useTranslation(undefined, {keyPrefix: 'patient.links'});
  const navigation = useNavigation();
  const revocation = useRevokeShareLink();
  const [shownLink, setShownLink] = useState(null);
  const [linkToRevoke, setLinkToRevoke] = useState(null);

  function revokeLink() {
    revocation.mutate(linkToRevoke.token, {
      onSuccess: () => showSnackbar(t('revoked')),
      onSettled: () => setLinkToRevoke(null),
    });
  }

  function renderLink(link) {
    return (
      <ListRow
        icon="qrcode"
        title={link.itemTitle}
        subtitle={t('dates', {created: formatDateTime(link.createdAt), expires: formatDate(link.expiresAt)})}
        subtitleLineCount={4}
        onPress={() => setShownLink(link)}
        action={
          <IconButton
            icon="link-variant-off"
            color="error"
            label={t('revokeLabel', {title: link.itemTitle})}
            onPress={() => setLinkToRevoke(link)}
          />
        }
      />
    );
  }

  if (links.length === 0) {
    return (
      <EmptyState
        icon="qrcode"
        title={t('empty.title')}
        message={t('empty.message')}
        actionLabel={t('empty.action')}
        onAction={() => navigation.navigate('KindList', {kind: 'education'})}
      />
    );
  }
  return (
    <>
      <GroupedList
        sections={[{title: t('count', {count: links.length}), items: links}]}
        getItemKey={getLinkKey}
        renderItem={renderLink}
      />
      {shownLink && <ShareLinkSheet link={shownLink} onClose={() => setShownLink(null)} />}
      {linkToRevoke && (
        <ConfirmDialog
          isVisible
          isDestructive
          title={t('revokeTitle')}
          message={t('revokeMessage', {title: linkToRevoke.itemTitle})}
          confirmLabel={t('revoke')}
          isLoading={revocation.isPending}
          onConfirm={revokeLink}
          onCancel={() => setLinkToRevoke(null)}
        />
      )}
    </>
  );
}

export function ShareLinksScreen() {
  const {t} = useTranslation();
  const query = useShareLinks();
  return (
    <Screen>
      <ScreenHeader title={t('patient.links.title')} />
      <SignInRequired message={t('patient.share.signInReason')}>
        {query.isRefetchError && (
          <ContentColumn>
            <OfflineBanner
              message={t('patient.links.outdated')}
              actionLabel={t('common.retry')}
              onAction={query.refetch}
            />
          </ContentColumn>
        )}
        <QueryView query={query}>{({items}) => <ShareLinkList links={items} />}</QueryView>
      </SignInRequired>
    </Screen>
  );
}
