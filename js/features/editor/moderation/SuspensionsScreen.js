import {useTranslation} from 'react-i18next';
import {listSuspendedMembers} from '../../../api/moderation';
import {ListRow} from '../../../components/ListRow';
import {MemberAvatar} from '../../community/MemberAvatar';
import {createEditorScreen} from '../EditorScreen';
import {QueueRows} from '../QueueList';
import {useEditorQuery} from '../useEditorRequests';
import {ReinstateButton} from './ReinstateButton';

function Suspensions() {
  const {t} = useTranslation();
  return (
    <QueueRows
      name="suspensions"
      icon="account-check-outline"
      query={useEditorQuery(['suspensions'], listSuspendedMembers)}
      renderItem={(member) => (
        <ListRow
          leading={<MemberAvatar member={member} />}
          title={member.displayName}
          subtitle={t(`account.professions.${member.profession}`)}
          action={<ReinstateButton key={member.id} member={member} />}
        />
      )}
    />
  );
}

export const SuspensionsScreen = createEditorScreen('editor.suspensions.title', Suspensions);
