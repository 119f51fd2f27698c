import compact from 'lodash/compact';
import groupBy from 'lodash/groupBy';
import {useTranslation} from 'react-i18next';
import {Badge} from '../../../components/Badge';
import {CardList} from '../../../components/Card';
import {ListRow} from '../../../components/ListRow';
import {SectionTitle} from '../../../components/SectionTitle';
import {getEyeLabel} from '../text/describeFields';

export function MissingTestSection({run: {result}, onOpen}) {
  const {t} = useTranslation(undefined, {keyPrefix: 'dryEye.missing'});
  if (result.missingTests.length === 0) {
    return null;
  }

  function renderRow([marker, missingTests]) {
    const eyeLabels = compact(missingTests.map((missingTest) => missingTest.split('.')[1])).map(getEyeLabel);
    return (
      <ListRow
        key={marker}
        title={t(`tests.${marker}`)}
        subtitle={t(`hints.${marker}`)}
        trailing={eyeLabels.length > 0 && <Badge label={eyeLabels.join(', ')} />}
        onPress={onOpen && (() => onOpen(missingTests[0]))}
      />
    );
  }

  const missingTestsByMarker = groupBy(result.missingTests, (missingTest) => missingTest.split('.')[0]);
  return (
    <>
      <SectionTitle title={t('title')} />
      <CardList>{Object.entries(missingTestsByMarker).map(renderRow)}</CardList>
    </>
  );
}
