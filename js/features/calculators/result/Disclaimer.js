import {useTranslation} from 'react-i18next';
import {PinnedText} from './PinnedText';

export function Disclaimer() {
  const {t} = useTranslation();
  return (
    <PinnedText variant="caption" color="muted" align="center">
      {t('calculators.disclaimer')}
    </PinnedText>
  );
}
