import {useTranslation} from 'react-i18next';
import {useMutation} from '@tanstack/react-query';
import {CardList} from '../../../components/Card';
import {IconButton} from '../../../components/IconButton';
import {ListRow} from '../../../components/ListRow';
import {useServices} from '../../../services/ServicesContext';
import {FieldFrame} from '../fields/FieldFrame';

/** Chooses a file with pickValue(services), which resolves to a value that has a `name`, or to null. */
export function FileField({label, icon, subtitle, value, error, pickValue, onChange}) {
  const {t} = useTranslation();
  const services = useServices();
  const picker = useMutation({
    mutationFn: () => pickValue(services),
    onSuccess: (pickedValue) => pickedValue && onChange(pickedValue),
    meta: {showsOwnError: true},
  });
  return (
    <FieldFrame label={label} error={picker.error ? {message: picker.error.userMessage} : error}>
      <CardList>
        <ListRow
          icon={value ? icon : 'upload'}
          tone={value ? 'violet' : 'primary'}
          title={value?.name ?? t('editor.chooseFile')}
          subtitle={subtitle}
          onPress={() => picker.mutate()}
          action={
            value && (
              <IconButton
                icon="close"
                color="muted"
                label={t('editor.removeNamed', {title: value.name})}
                onPress={() => onChange(null)}
              />
            )
          }
        />
      </CardList>
    </FieldFrame>
  );
}
