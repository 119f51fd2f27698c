import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useNavigation} from '@react-navigation/native';
import {Image} from 'expo-image';
import groupBy from 'lodash/groupBy';
import {getPostImageUrl} from '../../../api/forums';
import {listReportedPosts} from '../../../api/moderation';
import {Badge} from '../../../components/Badge';
import {Icon} from '../../../components/Icon';
import {Notice} from '../../../components/Notice';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {useServices} from '../../../services/ServicesContext';
import {createThemedStyles, MIN_TOUCH_SIZE, radii, spacing} from '../../../theme';
import {createEditorScreen} from '../EditorScreen';
import {MemberCard} from '../MemberCard';
import {QueueCards} from '../QueueList';
import {useAuthorizationHeaders} from '../useAuthorizationHeaders';
import {useEditorQuery} from '../useEditorRequests';
import {ReportActions} from './ReportActions';

const MIN_ASPECT_RATIO = 1.5;
const STATE_BADGES = {
  hidden: {tone: 'error', icon: 'eye-off-outline'},
  reported: {tone: 'neutral', icon: 'eye-outline'},
};

const getPostId = ({post}) => post.id;

// The image of a hidden post needs an editor's token, and may show a patient, so it is never cached.
function ReportedImage({image: {key, width, height}}) {
  const {t} = useTranslation();
  const {apiBaseUrl} = useServices();
  const headers = useAuthorizationHeaders();
  const source = useMemo(() => ({uri: getPostImageUrl(apiBaseUrl, key), headers}), [apiBaseUrl, key, headers]);
  return (
    <Image
      source={source}
      accessible
      accessibilityLabel={t('community.image.label')}
      cachePolicy="none"
      contentFit="contain"
      style={[useStyles().image, {aspectRatio: Math.max(MIN_ASPECT_RATIO, width / height)}]}
    />
  );
}

function PostContext({reportedPost: {post, threadTitle, previousPost}}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  return (
    <Touchable onPress={() => navigation.navigate('Thread', {threadId: post.threadId})} style={styles.context}>
      <View style={styles.contextTexts}>
        <Text weight="semibold">{threadTitle}</Text>
        {previousPost && (
          <Text variant="secondary" color="muted" numberOfLines={3}>
            {previousPost.state === 'visible'
              ? t('editor.reports.previousPost', {name: previousPost.author.displayName, body: previousPost.body})
              : t('editor.reports.previousPostUnavailable')}
          </Text>
        )}
      </View>
      <Icon name="chevron-right" size={22} color="muted" />
    </Touchable>
  );
}

function ReportCard({reportedPost}) {
  const {t} = useTranslation();
  const {post, state, reports} = reportedPost;
  return (
    <MemberCard
      member={post.author}
      createdAt={post.createdAt}
      badge={<Badge {...STATE_BADGES[state]} label={t(`editor.reports.states.${state}`)} />}
    >
      <PostContext reportedPost={reportedPost} />
      <Text selectable variant="article">
        {post.body}
      </Text>
      {post.image && <ReportedImage image={post.image} />}
      {Object.entries(groupBy(reports, 'reason')).map(([reason, reasonReports]) => (
        <Notice
          key={reason}
          tone={reason === 'patientData' ? 'error' : 'warning'}
          icon="flag-outline"
          title={t(`community.report.reasons.${reason}`)}
          message={t('editor.reports.reportedBy', {
            names: reasonReports.map(({reporter}) => reporter.displayName).join(', '),
          })}
        />
      ))}
      <ReportActions reportedPost={reportedPost} />
    </MemberCard>
  );
}

function ReportQueue() {
  return (
    <QueueCards
      name="reports"
      icon="shield-check-outline"
      query={useEditorQuery(['reports'], listReportedPosts)}
      getItemKey={getPostId}
      renderItem={(reportedPost) => <ReportCard reportedPost={reportedPost} />}
    />
  );
}

export const ReportQueueScreen = createEditorScreen('editor.reports.title', ReportQueue);

const useStyles = createThemedStyles((colors) => ({
  image: {width: '100%', maxWidth: 420, borderRadius: radii.tile, backgroundColor: colors.surfaceVariant},
  context: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.md,
    borderRadius: radii.tile,
    backgroundColor: colors.surfaceVariant,
  },
  contextTexts: {flex: 1, gap: 2},
}));
