import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {ThemeProvider} from 'react-native-paper';
import {EmptyState} from '../../../components/EmptyState';
import {Screen} from '../../../components/Screen';
import {ScreenHeader} from '../../../components/ScreenHeader';
import {ZoomPager} from '../../../components/ZoomPager';
import {viewerTheme} from '../../../theme';
import {PostImage} from '../PostImage';
import {useCachedThread} from '../useForumQueries';

export function PostImageScreen({route}) {
  const {t} = useTranslation();
  const {threadId, postId} = route.params;
  const image = useCachedThread(threadId)?.posts.find(({id}) => id === postId)?.image;
  return (
    <ThemeProvider theme={viewerTheme}>
      <Screen>
        <ScreenHeader backIcon="close" />
        {image ? (
          <ZoomPager
            renderPage={({frame}) => <PostImage image={image} contentFit="contain" style={[frame, styles.image]} />}
          />
        ) : (
          <EmptyState icon="image-off-outline" tone="neutral" title={t('community.image.removed')} />
        )}
      </Screen>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({image: {borderRadius: 0, backgroundColor: 'transparent'}});
