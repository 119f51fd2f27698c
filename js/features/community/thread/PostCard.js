import {useTranslation} from 'react-i18next';
import {useNavigation} from '@react-navigation/native';
import {Badge} from '../../../components/Badge';
import {IconButton} from '../../../components/IconButton';
import {Notice} from '../../../components/Notice';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {formatRelativeTime} from '../../../format/dates';
import {useAccount} from '../../account/accountStore';
import {PostImage} from '../PostImage';
import {PostLayout} from './PostLayout';

const PLACEHOLDER_ICONS = {hidden: 'eye-off-outline', deleted: 'trash-can-outline', blocked: 'account-cancel-outline'};

/** onOpenActions receives the step at which PostActionSheet opens. */
export function PostCard({post, isUnread, onOpenActions}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {author, state} = post;
  const isOwn = author.id === useAccount().user?.id;
  if (state !== 'visible') {
    return (
      <Notice
        icon={PLACEHOLDER_ICONS[state]}
        message={t(`community.post.placeholders.${state}`)}
        actionLabel={t('common.delete')}
        onAction={isOwn && state === 'hidden' ? () => onOpenActions('deletion') : undefined}
      />
    );
  }
  return (
    <PostLayout
      author={author}
      name={isOwn ? t('community.post.you') : author.displayName}
      details={[
        author.isEditor && t('community.post.editor'),
        !isOwn && author.profession && t(`account.professions.${author.profession}`),
        formatRelativeTime(post.createdAt),
        post.editedAt && t('community.post.edited'),
      ]}
      badge={isUnread && <Badge tone="primary" label={t('community.post.new')} />}
      action={
        <IconButton
          icon="dots-horizontal"
          color="muted"
          label={t('community.post.optionsFor', {name: author.displayName})}
          onPress={() => onOpenActions('menu')}
        />
      }
    >
      <Text selectable>{post.body}</Text>
      {post.image && (
        <Touchable
          aria-label={t('community.image.open')}
          onPress={() => navigation.navigate('PostImage', {threadId: post.threadId, postId: post.id})}
        >
          <PostImage image={post.image} />
        </Touchable>
      )}
    </PostLayout>
  );
}
