import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {FieldError} from '../../components/FieldError';
import {FormTextField} from '../../components/FormTextField';
import {OptionGrid} from '../../components/OptionGrid';
import {Text} from '../../components/Text';
import {PROFESSIONS} from './accountSchemas';
import {CountryField} from './CountryField';

function ChoiceField({control, name, Input, ...props}) {
  const {t} = useTranslation();
  const {field, fieldState} = useController({control, name});
  const label = t(`account.fields.${name}`);
  return (
    <View style={styles.field}>
      <Text variant="secondary" weight="semibold" color="muted">
        {label}
      </Text>
      <Input label={label} value={field.value} onChange={field.onChange} {...props} />
      {fieldState.error && <FieldError message={fieldState.error.message} />}
    </View>
  );
}

/** The fields of profileSchema, bound to a react-hook-form `control`. */
export function ProfileFields({control}) {
  const {t} = useTranslation();
  const professions = PROFESSIONS.map((value) => ({value, label: t(`account.professions.${value}`)}));
  return (
    <>
      <FormTextField
        control={control}
        name="displayName"
        label={t('account.fields.displayName')}
        hint={t('account.displayNameHint')}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
      />
      <ChoiceField
        control={control}
        name="profession"
        Input={OptionGrid}
        options={professions}
        columnCount={2}
        isRequired
      />
      <ChoiceField control={control} name="country" Input={CountryField} />
    </>
  );
}

const styles = StyleSheet.create({field: {gap: 6}});
