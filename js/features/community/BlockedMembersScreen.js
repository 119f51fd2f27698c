import {useTranslation} from 'react-i18next';
import {useQuery} from '@tanstack/react-query';
import {listBlockedMembers} from '../../api/forums';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {GroupedList} from '../../components/GroupedList';
import {ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {ServerDataView} from '../../components/ServerDataView';
import {useOpenTab} from '../../components/useOpenTab';
import {useServerQueryOptions} from '../../state/useServerQueryOptions';
import {SignInRequired} from '../account/SignInRequired';
import {useApi} from '../account/useApi';
import {BLOCKS_QUERY_KEY} from './cache/queryKeys';
import {MemberAvatar} from './MemberAvatar';
import {useUnblockMember} from './useForumMutations';

function BlockedMemberRow({member}) {
  const {t} = useTranslation();
  const unblock = useUnblockMember();
  return (
    <ListRow
      leading={<MemberAvatar member={member} />}
      title={member.displayName}
      subtitle={t(`account.professions.${member.profession}`)}
      action={
        <Button
          isCompact
          variant="text"
          label={t('community.blocks.unblock')}
          aria-label={t('community.blocks.unblockMember', {name: member.displayName})}
          disabled={unblock.isPending}
          onPress={() => unblock.mutate(member)}
        />
      }
    />
  );
}

function BlockedMemberList() {
  const {t} = useTranslation();
  const api = useApi();
  const openTab = useOpenTab();
  const query = useQuery({
    queryKey: BLOCKS_QUERY_KEY,
    queryFn: () => listBlockedMembers(api),
    ...useServerQueryOptions(),
  });
  return (
    <ServerDataView data={query.data?.items ?? null} serverQuery={query}>
      {(members) =>
        members.length === 0 ? (
          <EmptyState
            icon="account-cancel-outline"
            title={t('community.blocks.emptyTitle')}
            message={t('community.blocks.emptyMessage')}
            actionLabel={t('community.following.browse')}
            onAction={() => openTab('Community')}
          />
        ) : (
          <GroupedList
            sections={[{items: members}]}
            getItemKey={({id}) => id}
            renderItem={(member) => <BlockedMemberRow member={member} />}
          />
        )
      }
    </ServerDataView>
  );
}

export function BlockedMembersScreen() {
  const {t} = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('community.blocks.title')} />
      <SignInRequired message={t('community.blocks.signInReason')}>
        <BlockedMemberList />
      </SignInRequired>
    </Screen>
  );
}
