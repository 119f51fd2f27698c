import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {IconBadge} from '../../../components/IconBadge';
import {IconButton} from '../../../components/IconButton';
import {radii} from '../../../theme';
import {EditorImage} from '../EditorImage';
import {FieldFrame} from './FieldFrame';
import {useImageUpload} from './useImageUpload';

const THUMBNAIL_SIZE = 64;

function ImageUploader({imageKey, onUpload, onRemove, label, hint, error}) {
  const {t} = useTranslation();
  const upload = useImageUpload(onUpload);
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Card style={styles.card}>
        {imageKey ? (
          <EditorImage mediaKey={imageKey} label={label} style={styles.thumbnail} />
        ) : (
          <IconBadge icon="image-outline" tone="neutral" size={THUMBNAIL_SIZE} />
        )}
        <View style={styles.action}>
          <Button
            variant="tonal"
            isCompact
            icon="upload"
            label={t(imageKey ? 'editor.image.replace' : 'editor.image.upload')}
            isLoading={upload.isPending}
            onPress={() => upload.mutate()}
          />
        </View>
        {Boolean(imageKey && onRemove) && (
          <IconButton icon="close" color="muted" label={t('editor.removeNamed', {title: label})} onPress={onRemove} />
        )}
      </Card>
    </FieldFrame>
  );
}

/** A field whose value is a media key. */
export function ImageField({definition: {isRequired, isThumbnail}, value, onChange, ...props}) {
  return (
    <ImageUploader
      imageKey={value}
      onUpload={({key, thumbnailKey}) => onChange(isThumbnail ? thumbnailKey : key)}
      onRemove={isRequired ? undefined : () => onChange(null)}
      {...props}
    />
  );
}

/** A field whose value is the {imageKey, thumbnailKey, width, height} of a plate or diagram. */
export function PictureField({form, value, onChange, ...props}) {
  function changePicture({key, thumbnailKey, width, height}) {
    // The published credit belongs to the picture that is replaced. A credit typed in this draft stays.
    if (form.getValues('credit') === form.getValues('base.credit')) {
      form.setValue('credit', '');
    }
    onChange({imageKey: key, thumbnailKey, width, height});
  }

  return <ImageUploader imageKey={value?.thumbnailKey} onUpload={changePicture} {...props} />;
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', padding: 10},
  thumbnail: {width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radii.tile},
  action: {flex: 1, alignItems: 'flex-start'},
});
