import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {CardList} from '../../../components/Card';
import {FieldError} from '../../../components/FieldError';
import {Notice} from '../../../components/Notice';
import {Sheet} from '../../../components/Sheet';
import {FieldRow} from './FieldRow';

/** Shows the ApiError of an invalid table. */
export function TableErrorSheet({error: {details, userMessage}, onClose}) {
  const {t} = useTranslation();
  return (
    <Sheet
      isVisible
      title={t('editor.ruleTables.invalid')}
      onClose={onClose}
      footer={<Button variant="tonal" label={t('editor.ruleTables.backToTable')} onPress={onClose} />}
    >
      <Notice
        tone="error"
        message={details.length > 0 ? t('editor.ruleTables.fixFields', {count: details.length}) : userMessage}
      />
      {details.length > 0 && (
        <CardList>
          {details.map(({field, message}, index) => (
            <FieldRow key={index} field={field}>
              <FieldError message={message} />
            </FieldRow>
          ))}
        </CardList>
      )}
    </Sheet>
  );
}
