import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import dayjs from 'dayjs';
import {Notice} from '../../../components/Notice';
import {QueryView} from '../../../components/QueryView';
import {ScrollContent} from '../../../components/Screen';
import {ArticleSkeleton} from '../../../components/Skeleton';
import {Text} from '../../../components/Text';
import {getBundledImageUri, getImageUrl, getSyncedImagePath} from '../../../services/images';
import {useServices} from '../../../services/ServicesContext';
import {useReferenceQuery} from '../../../state/useReferenceQuery';
import {contentColumn, radii, spacing} from '../../../theme';
import {ArticleView} from '../../article/ArticleView';
import {LabelList} from '../../atlas/LabelList';
import {PictureCaption} from '../../atlas/PictureCaption';
import {listTeachingPoints} from '../../atlas/plateText';
import {EditorImage} from '../EditorImage';
import {LabeledPicture} from '../fields/LabeledPicture';
import {useAuthorizationHeaders} from '../useAuthorizationHeaders';
import {isPictureKind} from './itemFields';
import {createPreviewItem} from './itemValues';

const SYMPTOM_IMAGE_NAMES = ['normalImageKey', 'affectedImageKey'];

async function storeImage(services, mediaKey, headers) {
  const path = getSyncedImagePath(mediaKey);
  if (!getBundledImageUri(services, mediaKey) && (await services.files.getSize(path)) === null) {
    await services.files.downloadFile(getImageUrl(services, mediaKey), path, headers);
  }
}

function ArticlePreview({item}) {
  const services = useServices();
  const headers = useAuthorizationHeaders();
  // An article shows only stored images, and no sync brings those of a draft.
  const storeImages = () =>
    Promise.allSettled(item.mediaKeys.map((mediaKey) => storeImage(services, mediaKey, headers)));
  const query = useReferenceQuery(['draftImages', item.mediaKeys], storeImages, {gcTime: 0});
  return (
    <QueryView query={query} skeleton={<ArticleSkeleton />}>
      {() => <ArticleView item={item} />}
    </QueryView>
  );
}

function PlatePreview({values: {title, summary, bodyMd, picture, labels, credit}}) {
  const {t} = useTranslation();
  const [selectedIndex, setSelectedIndex] = useState(0);
  const selection = {labels, selectedIndex, onSelect: setSelectedIndex};
  return (
    <ScrollContent>
      {picture ? (
        <LabeledPicture picture={picture} description={summary} {...selection}>
          {Boolean(credit) && <PictureCaption label={credit} />}
        </LabeledPicture>
      ) : (
        <Notice message={t('editor.labels.needsPicture')} />
      )}
      <Text role="heading" variant="title" weight="semibold">
        {title}
      </Text>
      {labels.length > 0 && <LabelList {...selection} />}
      <Text>{summary}</Text>
      {listTeachingPoints(bodyMd).map((point, index) => (
        <Notice key={index} tone="primary" icon="lightbulb-outline" message={point} />
      ))}
    </ScrollContent>
  );
}

function SymptomImages({values}) {
  const {t} = useTranslation();
  return (
    <View style={styles.symptomImages}>
      {SYMPTOM_IMAGE_NAMES.filter((name) => values[name]).map((name) => (
        <EditorImage
          key={name}
          mediaKey={values[name]}
          label={t(`editor.fields.${name}`)}
          style={styles.symptomImage}
        />
      ))}
    </View>
  );
}

/** Fills its parent with ItemValues as readers would see them. A new item has no itemId. */
export function ItemPreview({itemId, values}) {
  const {t} = useTranslation();
  const titledValues = {...values, title: values.title.trim() || t('editor.drafts.untitled')};
  if (isPictureKind(values.kind)) {
    return <PlatePreview values={titledValues} />;
  }
  return (
    <View style={styles.article}>
      {values.kind === 'symptomCard' && <SymptomImages values={values} />}
      <ArticlePreview item={createPreviewItem(itemId ?? '', titledValues, dayjs().format('YYYY-MM-DD'))} />
    </View>
  );
}

const styles = StyleSheet.create({
  article: {flex: 1},
  symptomImages: {...contentColumn, flexDirection: 'row', gap: spacing.sm, padding: spacing.lg, paddingTop: 0},
  symptomImage: {flex: 1, height: 110, borderRadius: radii.tile},
});
