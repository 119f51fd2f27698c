import {useState} from 'react';
import {TextInput, View} from 'react-native';
import {createThemedStyles, fontFamilies, radii, spacing, useTheme} from '../theme';
import {FieldError} from './FieldError';
import {Text} from './Text';

/** A labeled text input with its hint or error below it. Other props go to the TextInput. */
export function TextField({label, hint, error, onBlur, inputStyle, ...props}) {
  const {colors, dark} = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <View style={styles.field}>
      <Text variant="secondary" weight="semibold" color="muted">
        {label}
      </Text>
      <TextInput
        aria-label={label}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        placeholderTextColor={colors.muted}
        cursorColor={colors.primary}
        keyboardAppearance={dark ? 'dark' : 'light'}
        maxFontSizeMultiplier={2}
        style={[
          styles.input,
          props.multiline && styles.multiline,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
          inputStyle,
        ]}
        {...props}
      />
      {Boolean(error) && <FieldError message={error} />}
      {Boolean(hint) && !error && (
        <Text variant="secondary" color="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {gap: 6},
  input: {
    minHeight: 48,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
    fontFamily: fontFamilies.regular,
    fontSize: 16,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {minHeight: 140, paddingTop: spacing.md, lineHeight: 22, textAlignVertical: 'top'},
  focused: {borderColor: colors.primary},
  invalid: {borderColor: colors.error},
}));
