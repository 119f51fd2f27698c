import {useTranslation} from 'react-i18next';
import {useNavigation} from '@react-navigation/native';
import {CardList} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {SectionTitle} from '../../components/SectionTitle';
import {formatRelativeTime} from '../../format/dates';
import {useHistoryEntries} from '../history/useHistory';
import {findTestName} from './visionTests';

const MAX_ENTRY_COUNT = 3;

/** The latest saved results of the tests in testNames. Renders nothing when there are none. */
export function RecentResults({testNames}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {data: allEntries = []} = useHistoryEntries();
  const entries = allEntries.filter((entry) => testNames.includes(findTestName(entry))).slice(0, MAX_ENTRY_COUNT);
  if (entries.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle
        title={t('visionTests.recent')}
        actionLabel={t('common.seeAll')}
        onAction={() => navigation.navigate('History')}
      />
      <CardList>
        {entries.map(({id, toolId, result, createdAt}) => (
          <ListRow
            key={id}
            title={result.headline}
            subtitle={`${t(`history.visionTests.${toolId}`)} · ${formatRelativeTime(createdAt)}`}
            onPress={() => navigation.navigate('VisionTestResult', {entryId: id})}
          />
        ))}
      </CardList>
    </>
  );
}
