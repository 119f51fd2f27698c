import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '../../../components/IconButton';
import {Text} from '../../../components/Text';
import {spacing} from '../../../theme';
import {PostImage} from '../PostImage';
import {AttachmentSheet} from './AttachmentSheet';

/** The `image` of a post form: its preview, and the sheet that chooses one while isChoosing. */
export function AttachmentField({control, isChoosing, onChoosingEnd, maxFontSizeMultiplier}) {
  const {t} = useTranslation();
  const {field} = useController({control, name: 'image'});
  return (
    <>
      {field.value && (
        <View style={styles.row}>
          <PostImage image={field.value} contentFit="contain" style={styles.preview} />
          <Text variant="caption" color="muted" maxFontSizeMultiplier={maxFontSizeMultiplier} style={styles.reminder}>
            {t('community.image.reminder')}
          </Text>
          <IconButton
            icon="close-circle"
            color="muted"
            label={t('community.image.remove')}
            onPress={() => field.onChange(null)}
          />
        </View>
      )}
      <AttachmentSheet isVisible={isChoosing} onAttach={field.onChange} onClose={onChoosingEnd} />
    </>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  preview: {width: 88, height: 66},
  reminder: {flex: 1},
});
