import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import {OptionGrid} from '../../components/OptionGrid';
import {GroupLabel} from '../../components/SectionTitle';
import {VISION_TESTS} from './visionTests';

export function TestSettingsFields({testName, settings, onChange}) {
  const {t} = useTranslation();
  return Object.entries(VISION_TESTS[testName].options).map(([key, values]) => {
    const label = t(`visionTests.settings.${key}.label`);
    const valueKeyPrefix = key === 'eye' ? 'taxonomy.eyes' : `visionTests.settings.${key}`;
    return (
      <Fragment key={key}>
        <GroupLabel title={label} />
        <OptionGrid
          isRequired
          label={label}
          options={values.map((value) => ({value, label: t(`${valueKeyPrefix}.${value}`)}))}
          value={settings[key]}
          onChange={(value) => onChange({...settings, [key]: value})}
        />
      </Fragment>
    );
  });
}
