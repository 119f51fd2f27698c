import {useMemo, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ThemeProvider} from 'react-native-paper';
import keyBy from 'lodash/keyBy';
import {IconButton} from '../../components/IconButton';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {SegmentedControl} from '../../components/SegmentedControl';
import {Skeleton, SkeletonBlock} from '../../components/Skeleton';
import {Text} from '../../components/Text';
import {ZoomPager} from '../../components/ZoomPager';
import {spacing, viewerTheme} from '../../theme';
import {ShareButton} from '../article/ShareButton';
import {BookmarkButton} from '../bookmarks/BookmarkButton';
import {useRecordRecent} from '../recents/useRecents';
import {useContentItems} from '../reference/useContentItems';
import {PictureCaption} from './PictureCaption';
import {PlateActions} from './PlateActions';
import {ComparisonDetails, ComparisonPictures, listComparablePlates} from './PlateComparison';
import {PlateDetails} from './PlateDetails';
import {PlatePanel} from './PlatePanel';
import {PlatePicture} from './PlatePicture';

const PANEL_HEIGHT_FRACTIONS = {labels: 0.43, plain: 0.43, compare: 0.26};

// Buttons do what a swipe does, for screen readers and zoomed pictures.
function PageControls({index, pageCount, onChange}) {
  const {t} = useTranslation();
  return (
    <View style={styles.pageControls}>
      <IconButton
        icon="chevron-left"
        color="muted"
        label={t('atlas.viewer.previous')}
        disabled={index === 0}
        onPress={() => onChange(index - 1)}
      />
      <Text variant="secondary" color="muted" maxFontSizeMultiplier={1.2}>
        {t('atlas.position', {number: index + 1, total: pageCount})}
      </Text>
      <IconButton
        icon="chevron-right"
        color="muted"
        label={t('atlas.viewer.next')}
        disabled={index === pageCount - 1}
        onPress={() => onChange(index + 1)}
      />
    </View>
  );
}

function PlateViewer({item, allPlates, sequenceIds}) {
  const {t} = useTranslation();
  const platesById = useMemo(() => ({[item.id]: item, ...keyBy(allPlates, 'id')}), [allPlates, item]);
  const plates = sequenceIds?.map((id) => platesById[id]).filter(Boolean) ?? allPlates;
  const [view, setView] = useState({plateId: item.id, selectedIndex: 0, otherPlateId: null});
  const [chosenMode, setChosenMode] = useState('labels');
  const detailsRef = useRef(null);

  const plate = platesById[view.plateId] ?? item;
  const index = Math.max(0, plates.indexOf(plate));
  const comparablePlates = listComparablePlates(plate, platesById);
  const otherPlate = platesById[view.otherPlateId] ?? comparablePlates[0];
  const modes = otherPlate ? ['labels', 'plain', 'compare'] : ['labels', 'plain'];
  const mode = modes.includes(chosenMode) ? chosenMode : 'labels';

  const showPlate = (nextIndex) => setView({plateId: plates[nextIndex].id, selectedIndex: 0, otherPlateId: null});
  const selectLabel = (selectedIndex) => setView({...view, selectedIndex});

  function selectPin(selectedIndex) {
    selectLabel(selectedIndex);
    detailsRef.current.scrollToLabel(selectedIndex);
  }

  function renderPage({pageIndex, ...page}) {
    const showsLabels = mode === 'labels' && pageIndex === index;
    return (
      <PlatePicture
        plate={plates[pageIndex]}
        showsLabels={showsLabels}
        selectedIndex={view.selectedIndex}
        onSelect={selectPin}
        {...page}
      />
    );
  }

  return (
    <>
      <ScreenHeader>
        <PageControls index={index} pageCount={plates.length} onChange={showPlate} />
        <BookmarkButton targetId={plate.id} />
        <ShareButton item={plate} />
      </ScreenHeader>
      {mode === 'compare' ? (
        <ComparisonPictures plates={[plate, otherPlate]} />
      ) : (
        <View style={styles.picture}>
          <ZoomPager pageCount={plates.length} index={index} onIndexChange={showPlate} renderPage={renderPage} />
          <PictureCaption label={plate.details.credit} />
        </View>
      )}
      <PlatePanel heightFraction={PANEL_HEIGHT_FRACTIONS[mode]}>
        <SegmentedControl
          label={t('atlas.viewer.mode')}
          options={modes.map((value) => ({value, label: t(`atlas.viewer.modes.${value}`)}))}
          value={mode}
          onChange={setChosenMode}
          style={styles.modes}
        />
        {mode === 'compare' ? (
          <ComparisonDetails
            plate={plate}
            otherPlate={otherPlate}
            comparablePlates={comparablePlates}
            onChange={(otherPlateId) => setView({...view, otherPlateId})}
          />
        ) : (
          <>
            <PlateDetails
              key={plate.id}
              ref={detailsRef}
              plate={plate}
              showsLabels={mode === 'labels'}
              selectedIndex={view.selectedIndex}
              onSelect={selectLabel}
            />
            <PlateActions plate={plate} />
          </>
        )}
      </PlatePanel>
    </>
  );
}

/** The viewer of plates and diagrams. A swipe follows params.sequenceIds, or every item of the same kind. */
export function PlateScreen({item, route}) {
  const query = useContentItems(item.kind);
  useRecordRecent(item.id);
  return (
    <ThemeProvider theme={viewerTheme}>
      <Screen>
        {!query.data && <ScreenHeader />}
        <QueryView
          query={query}
          skeleton={
            <Skeleton>
              <SkeletonBlock height={320} />
            </Skeleton>
          }
        >
          {(allPlates) => <PlateViewer item={item} allPlates={allPlates} sequenceIds={route.params.sequenceIds} />}
        </QueryView>
      </Screen>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  pageControls: {flexDirection: 'row', alignItems: 'center'},
  picture: {flex: 1},
  modes: {marginHorizontal: spacing.lg},
});
