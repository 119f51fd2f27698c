import {useTranslation} from 'react-i18next';
import groupBy from 'lodash/groupBy';
import {listAuditEntries} from '../../api/moderation';
import {ListRow} from '../../components/ListRow';
import {Text} from '../../components/Text';
import {formatDay, formatTime} from '../../format/dates';
import {MemberAvatar} from '../community/MemberAvatar';
import {createEditorScreen} from './EditorScreen';
import {QueueRows} from './QueueList';
import {useEditorPages} from './useEditorRequests';

const groupByDay = (entries) =>
  Object.entries(groupBy(entries, ({createdAt}) => formatDay(createdAt))).map(([title, items]) => ({title, items}));

function Activity() {
  const {t} = useTranslation();
  return (
    <QueueRows
      name="activity"
      icon="history"
      query={useEditorPages(['auditLog'], listAuditEntries)}
      createSections={groupByDay}
      renderItem={({editor, action, targetName, createdAt}) => (
        <ListRow
          tabIndex={0}
          leading={<MemberAvatar member={editor} />}
          title={t([`editor.activity.actions.${action}`, 'editor.activity.actions.other'])}
          subtitle={targetName}
        >
          <Text variant="caption" color="muted">
            {editor.displayName} · {formatTime(createdAt)}
          </Text>
        </ListRow>
      )}
    />
  );
}

export const ActivityScreen = createEditorScreen('editor.activity.title', Activity);
