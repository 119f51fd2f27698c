import {useTranslation} from 'react-i18next';
import {useNavigation} from '@react-navigation/native';
import {removeMediaItem} from '../../../api/editing';
import {listMedia} from '../../../api/media';
import {Button} from '../../../components/Button';
import {IconButton} from '../../../components/IconButton';
import {ListRow} from '../../../components/ListRow';
import {BottomBar} from '../../../components/Screen';
import {formatMediaFacts} from '../../media/mediaText';
import {ConfirmedAction} from '../ConfirmedAction';
import {createEditorScreen} from '../EditorScreen';
import {QueueRows} from '../QueueList';
import {useEditorQuery} from '../useEditorRequests';
import {MEDIA_ICONS} from './recordings';

function MediaRow({item}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {id, kind, title} = item;
  return (
    <ConfirmedAction textKey="editor.media.remove" textValues={{title}} request={(api) => removeMediaItem(api, id)}>
      {(openDialog) => (
        <ListRow
          icon={MEDIA_ICONS[kind]}
          tone="violet"
          title={title}
          subtitle={formatMediaFacts(item)}
          onPress={() => navigation.navigate('Player', {mediaId: id})}
          action={
            <IconButton
              icon="trash-can-outline"
              color="muted"
              label={t('editor.removeNamed', {title})}
              onPress={openDialog}
            />
          }
        />
      )}
    </ConfirmedAction>
  );
}

function MediaList() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <QueueRows
        name="media"
        icon="play-circle-outline"
        query={useEditorQuery(['media'], listMedia)}
        renderItem={(item) => <MediaRow key={item.id} item={item} />}
      />
      <BottomBar>
        <Button icon="plus" label={t('editor.media.add')} onPress={() => navigation.navigate('MediaForm')} />
      </BottomBar>
    </>
  );
}

export const MediaListScreen = createEditorScreen('editor.media.title', MediaList);
