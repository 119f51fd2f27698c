import {StyleSheet} from 'react-native';
import {getEntryAppearance, radii} from '../theme';
import {ContentImage} from './ContentImage';
import {ListRow} from './ListRow';
import {useIsLargeText} from './useIsLargeText';
import {useOpenTarget} from './useOpenTarget';

export const getEntryKey = (entry) => entry.targetId;

/** The ListRow of a ListEntry, which opens it. Other props override the row's. */
export function EntryRow({entry, ...props}) {
  const openTarget = useOpenTarget();
  const {thumbnailKey} = entry.details;
  const hasThumbnail = !useIsLargeText() && Boolean(thumbnailKey);
  return (
    <ListRow
      title={entry.title}
      subtitle={entry.summary}
      leading={hasThumbnail ? <ContentImage mediaKey={thumbnailKey} style={styles.thumbnail} /> : undefined}
      onPress={() => openTarget(entry.targetId)}
      {...getEntryAppearance(entry)}
      {...props}
    />
  );
}

const styles = StyleSheet.create({thumbnail: {width: 38, height: 38, borderRadius: radii.tile}});
