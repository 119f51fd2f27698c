import {useTranslation} from 'react-i18next';
import {Chip, ChipGroup} from '../../components/Chip';
import {SectionTitle} from '../../components/SectionTitle';
import {Text} from '../../components/Text';
import {toggleFinding} from './presentationStore';
import {getFinding} from './vocabulary';

const COMMON_FINDING_IDS = [
  'red-eye',
  'pain',
  'floaters',
  'blurred-vision',
  'flashes',
  'photophobia',
  'diplopia',
  'lid-swelling',
  'tearing',
  'ptosis',
  'high-iop',
  'disc-swelling',
];

export function CommonFindings({hasFindings}) {
  const {t} = useTranslation();
  const stateKey = hasFindings ? 'ddx.noMatch' : 'ddx.start';
  return (
    <>
      <SectionTitle title={t(`${stateKey}.title`)} />
      <Text color="muted">{t(`${stateKey}.message`)}</Text>
      <ChipGroup>
        {COMMON_FINDING_IDS.map(getFinding).map(({id, label}) => (
          <Chip
            key={id}
            icon="plus"
            label={label}
            aria-label={t('ddx.addNamed', {label})}
            onPress={() => toggleFinding(id)}
          />
        ))}
      </ChipGroup>
    </>
  );
}
