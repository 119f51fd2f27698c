import {useRef, useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, TextInput, useWindowDimensions, View} from 'react-native';
import {IconButton} from '../../../components/IconButton';
import {createTargetUrl} from '../../../database/targetIds';
import {createThemedStyles, fontFamilies, radii, spacing, useTheme} from '../../../theme';
import {ITEM_KINDS} from '../items/itemFields';
import {EntryPickerSheet} from './EntryPickerSheet';
import {FieldFrame, useFieldCaptions} from './FieldFrame';
import {insertBold, insertImage, insertLink, toggleLinePrefix} from './markdownEdits';
import {useImageUpload} from './useImageUpload';

const LINKED_KINDS = [...ITEM_KINDS, 'calculator'];
// The text scrolls inside the input, which leaves the toolbar visible above the keyboard.
const HEIGHT_FRACTION = 0.32;

/** The bodyMd field of a react-hook-form `form`, with a formatting toolbar. Only an editor may upload images. */
export function MarkdownField({form, canUploadImages}) {
  const {t} = useTranslation();
  const {colors, dark} = useTheme();
  const styles = useStyles();
  const height = HEIGHT_FRACTION * useWindowDimensions().height;
  const captions = useFieldCaptions('bodyMd');
  const {field, fieldState} = useController({control: form.control, name: 'bodyMd'});
  const selectionRef = useRef({start: field.value.length, end: field.value.length});
  const [linkQuery, setLinkQuery] = useState(null);
  const [isFocused, setIsFocused] = useState(false);

  // An upload may end after this field has unmounted, when field.value is out of date.
  const applyEdit = (edit, argument) => field.onChange(edit(form.getValues('bodyMd'), selectionRef.current, argument));
  const upload = useImageUpload(({key}) =>
    applyEdit(insertImage, {caption: t('editor.markdown.caption'), mediaKey: key}),
  );
  const openLinkPicker = () => setLinkQuery(field.value.slice(selectionRef.current.start, selectionRef.current.end));
  const renderTool = (name, icon, onPress) => (
    <IconButton icon={icon} size={22} label={t(`editor.markdown.${name}`)} onPress={onPress} />
  );

  return (
    <FieldFrame {...captions} error={fieldState.error}>
      <View style={[styles.box, isFocused && styles.focused, fieldState.invalid && styles.invalid]}>
        <View role="toolbar" aria-label={t('editor.markdown.toolbar')} style={styles.toolbar}>
          {renderTool('heading', 'format-header-pound', () => applyEdit(toggleLinePrefix, '## '))}
          {renderTool('bold', 'format-bold', () => applyEdit(insertBold, t('editor.markdown.boldText')))}
          {renderTool('list', 'format-list-bulleted', () => applyEdit(toggleLinePrefix, '- '))}
          {renderTool('warning', 'alert-outline', () => applyEdit(toggleLinePrefix, '> '))}
          {renderTool('link', 'link-variant', openLinkPicker)}
          {canUploadImages && !upload.isPending && renderTool('image', 'image-plus-outline', () => upload.mutate())}
          {upload.isPending && <ActivityIndicator aria-label={t('editor.image.uploading')} color={colors.primary} />}
        </View>
        <TextInput
          multiline
          aria-label={captions.label}
          value={field.value}
          onChangeText={field.onChange}
          onSelectionChange={({nativeEvent}) => {
            selectionRef.current = nativeEvent.selection;
          }}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          cursorColor={colors.primary}
          keyboardAppearance={dark ? 'dark' : 'light'}
          maxFontSizeMultiplier={2}
          style={[styles.input, {height}]}
        />
      </View>
      {linkQuery !== null && (
        <EntryPickerSheet
          title={t('editor.markdown.link')}
          kinds={LINKED_KINDS}
          initialText={linkQuery}
          onSelect={({title, targetId}) => applyEdit(insertLink, {title, url: createTargetUrl(targetId)})}
          onClose={() => setLinkQuery(null)}
        />
      )}
    </FieldFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {overflow: 'hidden', borderRadius: radii.tile, borderWidth: 1, borderColor: colors.outline},
  focused: {borderColor: colors.primary},
  invalid: {borderColor: colors.error},
  toolbar: {flexDirection: 'row', paddingHorizontal: spacing.xs, backgroundColor: colors.surfaceVariant},
  input: {
    padding: 14,
    paddingTop: spacing.md,
    backgroundColor: colors.surface,
    color: colors.text,
    fontFamily: fontFamilies.regular,
    fontSize: 16,
    lineHeight: 22,
    textAlignVertical: 'top',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
