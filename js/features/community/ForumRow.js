import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useNavigation} from '@react-navigation/native';
import {ListRow} from '../../components/ListRow';
import {Text} from '../../components/Text';
import {formatRelativeTime} from '../../format/dates';

const DEFAULT_APPEARANCE = {icon: 'forum-outline', tone: 'primary'};
const APPEARANCES_BY_FORUM_ID = {
  cornea: {icon: 'water-outline', tone: 'primary'},
  cataract: {icon: 'camera-iris', tone: 'info'},
  glaucoma: {icon: 'gauge', tone: 'success'},
  retina: {icon: 'eye-circle-outline', tone: 'warning'},
  neuro: {icon: 'brain', tone: 'violet'},
  pediatrics: {icon: 'baby-face-outline', tone: 'info'},
  oculoplastics: {icon: 'eye-closed', tone: 'error'},
  optometry: {icon: 'glasses', tone: 'success'},
  students: {icon: 'school-outline', tone: 'violet'},
};

export function ForumRow({forum}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      {...(APPEARANCES_BY_FORUM_ID[forum.id] ?? DEFAULT_APPEARANCE)}
      title={forum.title}
      subtitle={forum.description}
      subtitleLineCount={3}
      onPress={() => navigation.navigate('Forum', {forumId: forum.id})}
    >
      {forum.threadCount > 0 && (
        <Text variant="caption" weight="medium" color="primary" style={styles.activity}>
          {t('community.forums.threadCount', {count: forum.threadCount})} · {formatRelativeTime(forum.lastPostAt)}
        </Text>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({activity: {marginTop: 2}});
