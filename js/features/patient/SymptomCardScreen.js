import {useTranslation} from 'react-i18next';
import {CardList} from '../../components/Card';
import {EntryRow} from '../../components/EntryRow';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {GroupLabel} from '../../components/SectionTitle';
import {useListEntries} from '../../state/useListEntries';
import {BookmarkButton} from '../bookmarks/BookmarkButton';
import {SuggestEditButton} from '../contributions/SuggestEditButton';
import {useRecordRecent} from '../recents/useRecents';
import {PatientActions} from './PatientActions';
import {SymptomCardView} from './symptomCard/SymptomCardView';

export function SymptomCardScreen({item}) {
  const {t} = useTranslation();
  const {data: conditions = []} = useListEntries(item.details.conditionIds ?? []);
  useRecordRecent(item.id);
  return (
    <Screen>
      <ScreenHeader>
        <BookmarkButton targetId={item.id} />
        <SuggestEditButton item={item} />
      </ScreenHeader>
      <SymptomCardView item={item}>
        {conditions.length > 0 && (
          <>
            <GroupLabel title={t('patient.symptomCard.conditions')} />
            <CardList>
              {conditions.map((entry) => (
                <EntryRow key={entry.targetId} entry={entry} />
              ))}
            </CardList>
          </>
        )}
      </SymptomCardView>
      <PatientActions item={item} />
    </Screen>
  );
}
