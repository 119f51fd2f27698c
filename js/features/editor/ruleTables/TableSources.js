import {useTranslation} from 'react-i18next';
import {useMutation} from '@tanstack/react-query';
import {Button} from '../../../components/Button';
import {ButtonRow} from '../../../components/ButtonRow';
import {useServices} from '../../../services/ServicesContext';
import {showSnackbar} from '../../../state/snackbarStore';
import {FileError, pickTextFile} from '../pickFiles';

/** Replaces the table's text with a file or the clipboard, and offers to undo that. */
export function TableSources({maxLength, getText, onChange}) {
  const {t} = useTranslation();
  const services = useServices();

  async function readClipboard() {
    const text = await services.clipboard.readText();
    if (text.trim() === '') {
      throw new FileError('emptyClipboard');
    }
    if (text.length > maxLength) {
      throw new FileError('longClipboard');
    }
    return {name: t('editor.ruleTables.clipboard'), text};
  }

  function replaceText({name, text}) {
    const previousText = getText();
    onChange(text);
    showSnackbar(t('editor.ruleTables.loaded', {name}), {
      label: t('common.undo'),
      onPress: () => onChange(previousText),
    });
  }

  const {mutate: loadText} = useMutation({
    mutationFn: (readSource) => readSource(),
    onSuccess: (source) => source && replaceText(source),
  });

  return (
    <ButtonRow>
      <Button
        variant="tonal"
        isCompact
        icon="upload"
        label={t('editor.chooseFile')}
        onPress={() => loadText(() => pickTextFile(services, maxLength))}
      />
      <Button
        variant="tonal"
        isCompact
        icon="content-paste"
        label={t('editor.ruleTables.paste')}
        onPress={() => loadText(readClipboard)}
      />
    </ButtonRow>
  );
}
