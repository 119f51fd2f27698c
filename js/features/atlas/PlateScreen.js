import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {ThemeProvider} from 'react-native-paper';
import keyBy from 'lodash/keyBy';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {SegmentedControl} from '../../components/SegmentedControl';
import {ZoomPager} from '../../components/ZoomPager';
import {spacing, viewerTheme} from '../../theme';
import {ShareButton} from '../article/ShareButton';
import {BookmarkButton} from '../bookmarks/BookmarkButton';
import {useRecordRecent} from '../recents/useRecents';
import {useContentItems} from '../reference/useContentItems';
import {PageControls} from './PageControls';
import {PictureCaption} from './PictureCaption';
import {PlateActions} from './PlateActions';
import {ComparisonDetails, ComparisonPictures, listComparablePlates} from './PlateComparison';
import {PlateDetails} from './PlateDetails';
import {PlateLayout} from './PlateLayout';
import {PlatePicture} from './PlatePicture';
import {PlateSkeleton} from './PlateSkeleton';
import {useLabelSelection} from './useLabelSelection';

const COMPARISON_HEIGHT_FRACTION = 0.26;

function PlateViewer({item, allPlates, sequenceIds}) {
  const {t} = useTranslation();
  const platesById = useMemo(() => ({[item.id]: item, ...keyBy(allPlates, 'id')}), [allPlates, item]);
  const plates = sequenceIds?.map((id) => platesById[id]).filter(Boolean) ?? allPlates;
  const [{plateId, otherPlateId}, setPlateIds] = useState({plateId: item.id});
  const [chosenMode, setChosenMode] = useState('labels');

  const plate = platesById[plateId] ?? item;
  const {selection, selectRow, selectPin} = useLabelSelection(plate.id);
  const index = Math.max(0, plates.indexOf(plate));
  const comparablePlates = listComparablePlates(plate, platesById);
  const otherPlate = platesById[otherPlateId] ?? comparablePlates[0];
  const modes = otherPlate ? ['labels', 'plain', 'compare'] : ['labels', 'plain'];
  const mode = modes.includes(chosenMode) ? chosenMode : 'labels';
  const showPlate = (nextIndex) => setPlateIds({plateId: plates[nextIndex].id});

  function renderPage({pageIndex, ...page}) {
    return (
      <PlatePicture
        plate={plates[pageIndex]}
        showsLabels={mode === 'labels' && pageIndex === index}
        selectedIndex={selection.index}
        onSelect={selectPin}
        {...page}
      />
    );
  }

  const pager = (
    <>
      <ZoomPager pageCount={plates.length} index={index} onIndexChange={showPlate} renderPage={renderPage} />
      <PictureCaption label={plate.details.credit} />
    </>
  );
  const modeControl = (
    <SegmentedControl
      label={t('atlas.viewer.mode')}
      options={modes.map((value) => ({value, label: t(`atlas.viewer.modes.${value}`)}))}
      value={mode}
      onChange={setChosenMode}
      style={styles.modes}
    />
  );

  return (
    <>
      <ScreenHeader>
        <PageControls index={index} pageCount={plates.length} onChange={showPlate} />
        <BookmarkButton targetId={plate.id} />
        <ShareButton item={plate} />
      </ScreenHeader>
      {mode === 'compare' ? (
        <PlateLayout
          picture={<ComparisonPictures plates={[plate, otherPlate]} />}
          heightFraction={COMPARISON_HEIGHT_FRACTION}
        >
          {modeControl}
          <ComparisonDetails
            plate={plate}
            otherPlate={otherPlate}
            comparablePlates={comparablePlates}
            onChange={(id) => setPlateIds({plateId, otherPlateId: id})}
          />
        </PlateLayout>
      ) : (
        <PlateLayout picture={pager}>
          {modeControl}
          <PlateDetails
            key={plate.id}
            plate={plate}
            showsLabels={mode === 'labels'}
            selection={selection}
            onSelect={selectRow}
          />
          <PlateActions plate={plate} />
        </PlateLayout>
      )}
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
        <QueryView query={query} skeleton={<PlateSkeleton />}>
          {(allPlates) => <PlateViewer item={item} allPlates={allPlates} sequenceIds={route.params.sequenceIds} />}
        </QueryView>
      </Screen>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({modes: {marginHorizontal: spacing.lg}});
