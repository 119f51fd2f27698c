import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useMutation} from '@tanstack/react-query';
import {Badge} from '../../../components/Badge';
import {Button} from '../../../components/Button';
import {FieldError} from '../../../components/FieldError';
import {Grid} from '../../../components/Grid';
import {GroupLabel} from '../../../components/SectionTitle';
import {Sheet} from '../../../components/Sheet';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {formatDateTime} from '../../../format/dates';
import {useServices} from '../../../services/ServicesContext';
import {spacing} from '../../../theme';
import {PhotoThumbnail} from '../../camera/PhotoThumbnail';
import {usePhotos} from '../../camera/usePhotos';
import {createAttachment} from './attachments';

const PHOTO_PAGE_SIZE = 12;

function GalleryGrid({disabled, onSelect}) {
  const {t} = useTranslation();
  const photos = usePhotos().data ?? [];
  const [shownCount, setShownCount] = useState(PHOTO_PAGE_SIZE);
  return (
    <>
      <GroupLabel title={t('community.image.gallery')} />
      <Text variant="secondary" color="muted">
        {t(photos.length === 0 ? 'community.image.galleryEmpty' : 'community.image.galleryHint')}
      </Text>
      <Grid minCellWidth={84}>
        {photos.slice(0, shownCount).map(({id, path, eye, takenAt}) => (
          <Touchable
            key={id}
            aria-label={t('community.image.photo', {eye, date: formatDateTime(takenAt)})}
            disabled={disabled}
            onPress={() => onSelect(path)}
          >
            <PhotoThumbnail photo={{path}} />
            <Badge label={eye} style={styles.eye} />
          </Touchable>
        ))}
      </Grid>
      {photos.length > shownCount && (
        <Button
          variant="text"
          label={t('community.showMore')}
          onPress={() => setShownCount(shownCount + PHOTO_PAGE_SIZE)}
        />
      )}
    </>
  );
}

/** Offers the phone's library and the private gallery, and calls onAttach with an Attachment. */
export function AttachmentSheet({isVisible, onAttach, onClose}) {
  const {t} = useTranslation();
  const services = useServices();
  const attach = useMutation({
    async mutationFn(getSourceUri) {
      const sourceUri = await getSourceUri();
      return sourceUri && createAttachment(services, sourceUri);
    },
    onSuccess(attachment) {
      if (attachment) {
        onAttach(attachment);
        onClose();
      }
    },
    meta: {showsOwnError: true},
  });
  return (
    <Sheet title={t('community.image.attach')} isVisible={isVisible} onClose={onClose}>
      <Button
        variant="tonal"
        icon="image-multiple-outline"
        label={t(attach.isPending ? 'community.image.preparing' : 'community.image.library')}
        isLoading={attach.isPending}
        onPress={() => attach.mutate(() => services.imagePicker.pickImage())}
      />
      {attach.isError && <FieldError message={t('community.image.failed')} />}
      <GalleryGrid disabled={attach.isPending} onSelect={(path) => attach.mutate(() => services.files.getUri(path))} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  eye: {position: 'absolute', left: spacing.xs, bottom: spacing.xs},
});
