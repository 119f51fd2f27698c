import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {useNavigation} from '@react-navigation/native';
import groupBy from 'lodash/groupBy';
import {Badge} from '../../components/Badge';
import {ContentImage} from '../../components/ContentImage';
import {GroupedList} from '../../components/GroupedList';
import {Icon} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {useIsLargeText} from '../../components/useIsLargeText';
import {formatBytes} from '../../format/bytes';
import {createThemedStyles, radii, spacing} from '../../theme';
import {DeleteDownloadDialog} from './DeleteDownloadDialog';
import {DownloadButton} from './DownloadButton';
import {DownloadFailure} from './DownloadFailure';
import {useDownload} from './downloads/useDownloads';
import {formatMediaFacts} from './mediaText';

const NARROW_WINDOW_WIDTH = 360;
const STATE_BADGES = {
  queued: {tone: 'warning', icon: 'clock-outline'},
  downloading: {tone: 'primary'},
  done: {tone: 'success', icon: 'check-circle'},
};

const getItemKey = ({id}) => id;

function MediaThumbnail({item: {kind, thumbnailKey}}) {
  const styles = useStyles();
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
  const icon = kind === 'video' ? 'play' : 'headphones';
  return (
    <View style={[styles.thumbnail, isNarrow && styles.narrowThumbnail]}>
      {thumbnailKey ? (
        <>
          <ContentImage mediaKey={thumbnailKey} style={styles.picture} />
          <View style={styles.pictureIcon}>
            <Icon name={icon} size={18} color="onBrand" />
          </View>
        </>
      ) : (
        <Icon name={icon} size={28} color="violet" />
      )}
    </View>
  );
}

function MediaRow({item, onDelete}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const download = useDownload(item.id);
  const badgeProps = STATE_BADGES[download?.state];
  return (
    <>
      <ListRow
        title={item.title}
        subtitle={formatMediaFacts(item)}
        leading={!isLargeText && <MediaThumbnail item={item} />}
        action={<DownloadButton item={item} onDelete={onDelete} />}
        onPress={() => navigation.navigate('Player', {mediaId: item.id})}
      >
        {badgeProps && (
          <Badge
            {...badgeProps}
            label={t(`media.states.${download.state}`, {
              stored: formatBytes(download.storedBytes),
              total: formatBytes(download.totalBytes),
            })}
            style={styles.badge}
          />
        )}
      </ListRow>
      <DownloadFailure item={item} style={styles.failure} />
    </>
  );
}

/** Media items by kind, each with its download controls, below an optional header. */
export function MediaList({items, header}) {
  const {t} = useTranslation();
  const [downloadToDelete, setDownloadToDelete] = useState(null);
  const sections = Object.entries(groupBy(items, 'kind')).map(([kind, kindItems]) => ({
    title: t(`media.sections.${kind}`),
    items: kindItems,
  }));
  return (
    <>
      <GroupedList
        sections={sections}
        getItemKey={getItemKey}
        renderItem={(item) => <MediaRow item={item} onDelete={setDownloadToDelete} />}
        ListHeaderComponent={header}
      />
      {downloadToDelete && (
        <DeleteDownloadDialog download={downloadToDelete} onClose={() => setDownloadToDelete(null)} />
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  thumbnail: {
    width: 84,
    height: 66,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    backgroundColor: colors.violetContainer,
    overflow: 'hidden',
  },
  narrowThumbnail: {width: 52, height: 52},
  picture: {width: '100%', height: '100%'},
  pictureIcon: {position: 'absolute', padding: spacing.xs, borderRadius: radii.round, backgroundColor: colors.backdrop},
  badge: {alignSelf: 'flex-start', maxWidth: '100%', marginTop: spacing.xs},
  failure: {marginHorizontal: 14, marginBottom: spacing.md},
}));
