import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {ProgressBar} from '../../../components/ProgressBar';
import {ConfirmDialog} from '../../../components/Sheet';
import {Text} from '../../../components/Text';
import {useServices} from '../../../services/ServicesContext';

/** Shows a running upload, keeps the screen on, and asks before the user leaves, which stops the upload. */
export function UploadProgress({fraction}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {KeepAwake} = useServices();
  const [preventedAction, setPreventedAction] = useState(null);
  usePreventRemove(true, ({data}) => setPreventedAction(data.action));
  return (
    <>
      <KeepAwake />
      <Text variant="secondary" color="muted">
        {t('editor.media.progress', {percent: Math.round(100 * fraction)})}
      </Text>
      <ProgressBar label={t('editor.image.uploading')} fraction={fraction} />
      <ConfirmDialog
        isDestructive
        isVisible={preventedAction !== null}
        title={t('editor.media.stop.title')}
        message={t('editor.media.stop.message')}
        confirmLabel={t('editor.media.stop.confirm')}
        cancelLabel={t('editor.media.stop.cancel')}
        onConfirm={() => navigation.dispatch(preventedAction)}
        onCancel={() => setPreventedAction(null)}
      />
    </>
  );
}
