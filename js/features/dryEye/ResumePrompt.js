import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {ScreenHeader} from '../../components/ScreenHeader';
import {formatEditTime} from './text/formatEditTime';

export function ResumePrompt({definition, draft, isOpeningCopy, onResume, onDiscard}) {
  const {t} = useTranslation(undefined, {keyPrefix: 'dryEye.resume'});
  const context = isOpeningCopy ? 'copy' : undefined;
  return (
    <>
      <ScreenHeader title={definition.name} />
      <EmptyState
        icon="clipboard-text-clock-outline"
        title={t('title')}
        message={t('message', {context, time: formatEditTime(draft)})}
        actionLabel={t('action')}
        onAction={onResume}
      >
        <Button variant="text" label={t('discard', {context})} onPress={onDiscard} />
      </EmptyState>
    </>
  );
}
