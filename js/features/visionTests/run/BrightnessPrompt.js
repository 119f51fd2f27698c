import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../../components/EmptyState';
import {Text} from '../../../components/Text';

export function BrightnessPrompt({brightness: {percent, raise}, minPercent}) {
  const {t} = useTranslation(undefined, {keyPrefix: 'visionTests.brightness'});
  return (
    <EmptyState
      icon="brightness-6"
      tone="warning"
      title={t('title')}
      message={t(percent === null ? 'unknownMessage' : 'message', {percent, minPercent})}
      actionLabel={t('raise')}
      onAction={raise.mutate}
    >
      <Text aria-live="polite" variant="secondary" color={raise.isError ? 'error' : 'muted'} align="center">
        {t(raise.isError ? 'failed' : 'restoreHint')}
      </Text>
    </EmptyState>
  );
}
