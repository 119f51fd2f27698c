import {useTranslation} from 'react-i18next';
import {SegmentedControl} from './SegmentedControl';

const ALL_EYES = ['OD', 'OS', 'OU'];

export function EyeSelector({eyes = ALL_EYES, ...props}) {
  const {t} = useTranslation();
  const options = eyes.map((eye) => ({value: eye, label: t(`taxonomy.eyeAbbreviations.${eye}`)}));
  return <SegmentedControl label={t('common.eye')} options={options} {...props} />;
}
