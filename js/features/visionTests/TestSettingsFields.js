import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import {OptionGrid} from '../../components/OptionGrid';
import {GroupLabel} from '../../components/SectionTitle';
import {LargeType} from './LargeType';
import {VISION_TESTS} from './visionTests';

export function TestSettingsFields({testName, settings, onChange, isForPatient}) {
  const {t} = useTranslation();
  const Label = isForPatient ? LargeType : Fragment;
  return Object.entries(VISION_TESTS[testName].options).map(([key, values]) => {
    const label = t(`visionTests.settings.${key}.label`);
    const valueKeyPrefix = key === 'eye' ? 'taxonomy.eyes' : `visionTests.settings.${key}`;
    return (
      <Fragment key={key}>
        <GroupLabel title={<Label>{label}</Label>} />
        <OptionGrid
          isRequired
          label={label}
          options={values.map((value) => ({value, label: <Label>{t(`${valueKeyPrefix}.${value}`)}</Label>}))}
          columnCount={isForPatient ? 2 : 3}
          value={settings[key]}
          onChange={(value) => onChange({...settings, [key]: value})}
        />
      </Fragment>
    );
  });
}
