import {useTranslation} from 'react-i18next';
import {IconButton} from '../../components/IconButton';
import {QueryView} from '../../components/QueryView';
import {Screen, ScrollContent} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {Skeleton, SkeletonBlock} from '../../components/Skeleton';
import {showSnackbar} from '../../state/snackbarStore';
import {useReferenceQuery} from '../../state/useReferenceQuery';
import {CommonFindings} from './CommonFindings';
import {loadProfiles} from './ddxRepository';
import {MatchList} from './MatchList';
import {PresentationCard} from './PresentationCard';
import {clearPresentation, usePresentationStore} from './presentationStore';
import {rankConditions} from './rankConditions';

function Differential({profiles}) {
  const presentation = usePresentationStore();
  const matches = rankConditions(profiles, presentation);
  const findingCount = presentation.findingIds.length;
  return (
    <ScrollContent>
      <PresentationCard presentation={presentation} />
      {matches.length > 0 ? (
        <MatchList matches={matches} findingCount={findingCount} />
      ) : (
        <CommonFindings hasFindings={findingCount > 0} />
      )}
    </ScrollContent>
  );
}

function DifferentialSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock height={170} />
      <SkeletonBlock width="60%" height={22} />
      <SkeletonBlock />
      <SkeletonBlock width="80%" />
    </Skeleton>
  );
}

export function DdxScreen() {
  const {t} = useTranslation();
  const isEmpty = usePresentationStore(
    ({findingIds, laterality, onset}) => !findingIds.length && !laterality && !onset,
  );

  function clearFindings() {
    const restorePresentation = clearPresentation();
    showSnackbar(t('ddx.cleared'), {label: t('common.undo'), onPress: restorePresentation});
  }

  return (
    <Screen>
      <ScreenHeader title={t('ddx.title')}>
        <IconButton icon="refresh" label={t('ddx.startOver')} disabled={isEmpty} onPress={clearFindings} />
      </ScreenHeader>
      <QueryView query={useReferenceQuery(['ddxProfiles'], loadProfiles)} skeleton={<DifferentialSkeleton />}>
        {(profiles) => <Differential profiles={profiles} />}
      </QueryView>
    </Screen>
  );
}
