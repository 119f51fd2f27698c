import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {FieldError} from '../../../components/FieldError';
import {Text} from '../../../components/Text';

/** Returns the {label, hint} of the item field `name`. */
export function useFieldCaptions(name) {
  const {t, i18n} = useTranslation();
  const hintKey = `editor.hints.${name}`;
  return {label: t(`editor.fields.${name}`), hint: i18n.exists(hintKey) ? t(hintKey) : undefined};
}

/** Gives a control the label, hint and error that a TextField has. `error` is a react-hook-form error. */
export function FieldFrame({label, hint, error, children}) {
  const message = error?.message ?? error?.root?.message;
  return (
    <View role="group" aria-label={label} style={styles.field}>
      <Text variant="secondary" weight="semibold" color="muted">
        {label}
      </Text>
      {children}
      {Boolean(message) && <FieldError message={message} />}
      {Boolean(hint) && !message && (
        <Text variant="secondary" color="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({field: {gap: 6}});
