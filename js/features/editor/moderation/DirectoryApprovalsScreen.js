import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {listDirectoryEntries} from '../../../api/directory';
import {decideDirectoryEntry, listPendingDirectoryEntries} from '../../../api/moderation';
import {Button} from '../../../components/Button';
import {ButtonRow} from '../../../components/ButtonRow';
import {CardList} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {ListRow} from '../../../components/ListRow';
import {useSystemActions} from '../../../components/useSystemActions';
import {showSnackbar} from '../../../state/snackbarStore';
import {spacing} from '../../../theme';
import {parseContactUrl} from '../../directory/contacts';
import {ConfirmedAction} from '../ConfirmedAction';
import {createEditorScreen} from '../EditorScreen';
import {NoteDialog} from '../NoteDialog';
import {QueueCards} from '../QueueList';
import {useEditorMutation, useEditorPages, useEditorQuery} from '../useEditorRequests';
import {ViewSwitch} from '../ViewSwitch';

const VIEWS = ['pending', 'listed'];

function EntryActions({entry: {id, name, state, version}}) {
  const {t} = useTranslation();
  const textKey = state === 'pending' ? 'editor.directory.decline' : 'editor.directory.remove';
  const approval = useEditorMutation((api) => decideDirectoryEntry(api, id, {state: 'listed', version}), {
    onSuccess: () => showSnackbar(t('editor.directory.approved', {name})),
  });
  return (
    <View style={styles.actions}>
      <ButtonRow>
        <ConfirmedAction
          Dialog={NoteDialog}
          noteId={`directory:${id}`}
          isNoteRequired
          textKey={textKey}
          textValues={{name}}
          request={(api, note) => decideDirectoryEntry(api, id, {state: 'removed', version, note})}
        >
          {(openDialog) => (
            <Button variant="destructiveText" isCompact label={t(`${textKey}.confirm`)} onPress={openDialog} />
          )}
        </ConfirmedAction>
        {state === 'pending' && (
          <Button
            isCompact
            label={t('editor.directory.approve')}
            isLoading={approval.isPending}
            onPress={() => approval.mutate()}
          />
        )}
      </ButtonRow>
    </View>
  );
}

function EntryCard({entry}) {
  const {t} = useTranslation();
  const {openExternalUrl} = useSystemActions();
  const contact = parseContactUrl(entry.contactUrl);
  return (
    <CardList role="article">
      <ListRow
        icon="hospital-building"
        tone="info"
        title={entry.name}
        subtitle={`${t(`community.directory.specialties.${entry.specialty}`)} · ${entry.region}`}
        subtitleLineCount={0}
      />
      {contact && (
        <ListRow
          role="link"
          icon={contact.icon}
          tone="neutral"
          title={t('editor.directory.contact')}
          subtitle={contact.address}
          subtitleLineCount={0}
          hasChevron={false}
          trailing={<Icon name="open-in-new" size={20} color="muted" />}
          onPress={() => openExternalUrl(entry.contactUrl)}
        />
      )}
      <EntryActions entry={entry} />
    </CardList>
  );
}

function DirectoryApprovals() {
  const [view, setView] = useState('pending');
  const pendingQuery = useEditorQuery(['pendingEntries'], listPendingDirectoryEntries);
  const listedQuery = useEditorPages(['listedEntries'], (api, cursor) => listDirectoryEntries(api, {cursor}));
  return (
    <>
      <ViewSwitch views={VIEWS} value={view} onChange={setView} />
      <QueueCards
        key={view}
        name={`directory.${view}`}
        icon="card-account-details-outline"
        query={view === 'pending' ? pendingQuery : listedQuery}
        renderItem={(entry) => <EntryCard entry={entry} />}
      />
    </>
  );
}

export const DirectoryApprovalsScreen = createEditorScreen('editor.directory.title', DirectoryApprovals);

const styles = StyleSheet.create({actions: {padding: spacing.md}});
