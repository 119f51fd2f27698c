import {useTranslation} from 'react-i18next';
import {Text} from '../../../components/Text';

export function Disclaimer() {
  const {t} = useTranslation();
  return (
    <Text variant="caption" color="muted" align="center" maxFontSizeMultiplier={1.4}>
      {t('calculators.disclaimer')}
    </Text>
  );
}
