import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useNavigation} from '@react-navigation/native';
import times from 'lodash/times';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Grid} from '../../components/Grid';
import {IconButton} from '../../components/IconButton';
import {QueryView} from '../../components/QueryView';
import {Screen, useBottomInset} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {Skeleton, SkeletonBlock} from '../../components/Skeleton';
import {createThemedStyles, spacing} from '../../theme';
import {useContentItems} from '../reference/useContentItems';
import {ModalityShortcuts} from './ModalityShortcuts';
import {createPlateFilter, EMPTY_FILTER, listFacets} from './plateFilter';
import {PlateFilterBar} from './PlateFilterBar';
import {PlateFilterSheet} from './PlateFilterSheet';
import {MIN_CARD_WIDTH, PlateGrid} from './PlateGrid';

const NO_PLATES = [];

function GridSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock width="80%" height={32} />
      <Grid minCellWidth={MIN_CARD_WIDTH}>
        {times(8, (index) => (
          <SkeletonBlock key={index} height={186} />
        ))}
      </Grid>
    </Skeleton>
  );
}

function QuizButton({plates}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const bottom = useBottomInset() + spacing.lg;
  return (
    <Button
      icon="school-outline"
      label={t('atlas.quiz.start')}
      onPress={() => navigation.navigate('AtlasQuiz', {plateIds: plates.map(({id}) => id)})}
      style={[styles.quizButton, {bottom}]}
    />
  );
}

function PlateBrowser({kind}) {
  const {t} = useTranslation();
  const query = useContentItems(kind);
  const allPlates = query.data ?? NO_PLATES;
  const facets = useMemo(() => listFacets(allPlates), [allPlates]);
  const filterPlates = useMemo(() => createPlateFilter(allPlates), [allPlates]);
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const [isSearching, setIsSearching] = useState(false);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const plates = useMemo(() => filterPlates(filter), [filterPlates, filter]);
  const isAtlas = kind === 'atlas';
  const changeFilter = (changes) => setFilter({...filter, ...changes});
  const modalityShortcuts =
    isAtlas && plates.length === allPlates.length ? (
      <ModalityShortcuts modalities={facets.modalities} onSelect={(modality) => changeFilter({modality})} />
    ) : null;

  function toggleSearch() {
    setIsSearching(!isSearching);
    changeFilter({query: ''});
  }

  return (
    <Screen>
      <ScreenHeader title={t(`atlas.titles.${kind}`)}>
        <IconButton
          icon="magnify"
          color={isSearching ? 'primary' : 'text'}
          label={t('search.title')}
          aria-expanded={isSearching}
          onPress={toggleSearch}
        />
        {isAtlas && (
          <IconButton icon="tune-variant" label={t('atlas.filters.title')} onPress={() => setIsSheetVisible(true)} />
        )}
      </ScreenHeader>
      {query.data && (
        <PlateFilterBar
          regions={facets.regions}
          filter={filter}
          isSearching={isSearching}
          placeholder={t(`atlas.placeholders.${kind}`)}
          onChange={changeFilter}
        />
      )}
      <QueryView query={query} skeleton={<GridSkeleton />}>
        {() =>
          plates.length > 0 ? (
            // The key returns the grid to its top when the filter changes.
            <PlateGrid key={JSON.stringify(filter)} plates={plates} header={modalityShortcuts} />
          ) : (
            <EmptyState
              icon="image-search-outline"
              title={t('atlas.empty.title')}
              message={t('atlas.empty.message')}
              actionLabel={t('atlas.empty.action')}
              onAction={() => setFilter(EMPTY_FILTER)}
            />
          )
        }
      </QueryView>
      {isAtlas && plates.length > 0 && <QuizButton plates={plates} />}
      <PlateFilterSheet
        facets={facets}
        filter={filter}
        matchCount={plates.length}
        isVisible={isSheetVisible}
        onChange={changeFilter}
        onClose={() => setIsSheetVisible(false)}
      />
    </Screen>
  );
}

export const AtlasScreen = () => <PlateBrowser kind="atlas" />;

export const DiagramsScreen = () => <PlateBrowser kind="diagram" />;

const useStyles = createThemedStyles((colors) => ({
  quizButton: {position: 'absolute', right: spacing.lg, boxShadow: `0 6px 18px ${colors.backdrop}`},
}));
