import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {TextInput, View} from 'react-native';
import {createThemedStyles, fontFamilies, radii, spacing, useTheme} from '../theme';
import {Icon} from './Icon';
import {IconButton} from './IconButton';

/** A pill-shaped query field. Its placeholder is also its accessible name; `leading` replaces the magnifier. */
export function SearchField({value, onChangeText, placeholder, leading, style, ...props}) {
  const {t} = useTranslation();
  const {colors, dark} = useTheme();
  const styles = useStyles();
  const inputRef = useRef(null);
  const [isFocused, setIsFocused] = useState(false);

  function clearText() {
    onChangeText('');
    inputRef.current.focus();
  }

  return (
    <View style={[styles.field, isFocused && styles.focused, style]}>
      {leading ?? <Icon name="magnify" size={22} color="muted" />}
      <TextInput
        ref={inputRef}
        role="searchbox"
        aria-label={placeholder}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        placeholder={placeholder}
        placeholderTextColor={colors.muted}
        cursorColor={colors.primary}
        keyboardAppearance={dark ? 'dark' : 'light'}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={2}
        style={styles.input}
        {...props}
      />
      {value !== '' && (
        <IconButton icon="close-circle" size={22} color="muted" label={t('common.clearText')} onPress={clearText} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    paddingRight: spacing.xs,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  focused: {borderColor: colors.primary},
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: spacing.sm,
    fontFamily: fontFamilies.regular,
    fontSize: 16,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
