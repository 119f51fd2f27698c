import {useTranslation} from 'react-i18next';
import {GroupLabel} from '../../../components/SectionTitle';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {useWorkup} from '../state/WorkupContext';

export function ExaminedEyesControl() {
  const {t} = useTranslation(undefined, {keyPrefix: 'dryEye.examinedEyes'});
  const {inputs, changeInput} = useWorkup();
  const excludedEyeOptions = [
    {value: undefined, label: t('both')},
    {value: 'os', label: t('odOnly')},
    {value: 'od', label: t('osOnly')},
  ];
  return (
    <>
      <GroupLabel title={t('title')} />
      <SegmentedControl
        label={t('title')}
        options={excludedEyeOptions}
        value={inputs.excludedEye}
        onChange={(eye) => changeInput('excludedEye', eye)}
      />
    </>
  );
}
