import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {ContentImage} from '../../components/ContentImage';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {radii, spacing} from '../../theme';

const COVER_IMAGE_KEYS = {
  fundus: 'plate-normal-fundus-thumbnail.webp',
  oct: 'plate-oct-macular-hole-thumbnail.webp',
  slitLamp: 'plate-hyphema-thumbnail.webp',
  fluorescein: 'plate-dendrite-thumbnail.webp',
  angiography: 'plate-normal-angiogram-thumbnail.webp',
  meibography: 'plate-gland-loss-0-thumbnail.webp',
  visualField: 'plate-field-arcuate-thumbnail.webp',
};

/** A scrolling row with a picture for each of modalities. */
export function ModalityShortcuts({modalities, onSelect}) {
  const {t} = useTranslation();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.row}
    >
      {modalities.map((modality) => (
        <Touchable key={modality} onPress={() => onSelect(modality)} style={styles.shortcut}>
          <ContentImage mediaKey={COVER_IMAGE_KEYS[modality]} style={styles.picture} />
          <Text variant="caption" weight="medium">
            {t(`taxonomy.modalities.${modality}`)}
          </Text>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: {flexGrow: 1, justifyContent: 'space-between', gap: spacing.md, paddingHorizontal: spacing.lg},
  shortcut: {minWidth: 64, alignItems: 'center', gap: 6, paddingTop: 6, paddingBottom: 10},
  picture: {width: 60, height: 60, borderRadius: radii.round},
});
