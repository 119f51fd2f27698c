import {useTranslation} from 'react-i18next';
import {useNavigation} from '@react-navigation/native';
import {listSubmittedContributions} from '../../../api/contributions';
import {Badge} from '../../../components/Badge';
import {ListRow} from '../../../components/ListRow';
import {formatRelativeTime} from '../../../format/dates';
import {KIND_APPEARANCES} from '../../../theme';
import {createEditorScreen} from '../EditorScreen';
import {QueueRows} from '../QueueList';
import {useEditorQuery} from '../useEditorRequests';

function ReviewQueue() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <QueueRows
      name="review"
      icon="file-check-outline"
      query={useEditorQuery(['contributions'], listSubmittedContributions)}
      renderItem={({id, kind, title, author, baseVersion, createdAt}) => (
        <ListRow
          {...KIND_APPEARANCES[kind]}
          title={title}
          subtitle={`${author.displayName} · ${formatRelativeTime(createdAt)}`}
          trailing={baseVersion === 0 && <Badge tone="info" label={t('editor.review.new')} />}
          onPress={() => navigation.navigate('ContributionReview', {contributionId: id})}
        />
      )}
    />
  );
}

export const ReviewQueueScreen = createEditorScreen('editor.review.title', ReviewQueue);
