import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import isEqual from 'lodash/isEqual';
import unionWith from 'lodash/unionWith';
import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {OptionGrid} from '../../../components/OptionGrid';
import {useIsLargeText} from '../../../components/useIsLargeText';
import {LargeType} from '../LargeType';
import {TestHeader} from '../run/TestHeader';
import {TestLayout} from '../run/TestLayout';
import {useIsLandscape} from '../useIsLandscape';
import {AmslerGrid} from './AmslerGrid';
import {applyTool, CELL_SIZE_MM, findCell, fitField, isFullField} from './grid';

const TOOLS = ['wavy', 'missing', 'erase'];
const SIDE_PANEL_WIDTH = 116;
const LARGE_TEXT_SIDE_PANEL_WIDTH = 160;

function MarkableGrid({field, marks, cellSize, onTouchCell}) {
  const {t} = useTranslation();

  function touchPoint({x, y}) {
    const cell = findCell(field, cellSize, {left: x, top: y});
    if (cell) {
      onTouchCell(cell);
    }
  }

  return (
    <GestureDetector
      gesture={Gesture.Pan().minDistance(0).maxPointers(1).runOnJS(true).onBegin(touchPoint).onUpdate(touchPoint)}
    >
      <View
        accessible
        role="img"
        aria-label={t('visionTests.amsler.grid', {count: marks.length})}
        style={[styles.touchArea, {width: field.columnCount * cellSize, height: field.rowCount * cellSize}]}
      >
        <View style={styles.drawing}>
          <AmslerGrid fields={[field]} marks={marks} cellSize={cellSize} />
        </View>
      </View>
    </GestureDetector>
  );
}

export function AmslerTest({display, onFinish, onClose}) {
  const {t} = useTranslation(undefined, {keyPrefix: 'visionTests.amsler'});
  const isLandscape = useIsLandscape();
  const isLargeText = useIsLargeText();
  const [tool, setTool] = useState(TOOLS[0]);
  const [area, setArea] = useState(null);
  const [responses, setResponses] = useState({fields: [], marks: []});
  const [firstPass, setFirstPass] = useState(null);
  const cellSize = CELL_SIZE_MM * display.unitsPerMm;
  const field = area && fitField(area, cellSize);
  const addField = (fields) => unionWith(fields, [field], isEqual);

  function markCell(cell) {
    setResponses(({fields, marks}) => ({fields: addField(fields), marks: applyTool(marks, cell, tool)}));
  }

  function finishPass() {
    const nextResponses = {...responses, fields: addField(responses.fields)};
    if (firstPass || isFullField(field)) {
      onFinish(nextResponses);
    } else {
      setResponses(nextResponses);
      setFirstPass({isLandscape});
    }
  }

  if (firstPass?.isLandscape === isLandscape) {
    return (
      <>
        <TestHeader title={t('title')} onClose={onClose} />
        <EmptyState
          icon={isLandscape ? 'phone-rotate-portrait' : 'phone-rotate-landscape'}
          title={t('secondPass.title')}
          message={<LargeType>{t('secondPass.message')}</LargeType>}
        >
          <Button variant="tonal" label={t('secondPass.skip')} onPress={() => onFinish(responses)} />
          <Button variant="text" label={t('secondPass.back')} onPress={() => setFirstPass(null)} />
        </EmptyState>
      </>
    );
  }
  return (
    <TestLayout
      title={t('prompt')}
      onClose={onClose}
      action={<Button isCompact label={t('done')} disabled={!field} onPress={finishPass} style={styles.done} />}
      sidePanelWidth={isLargeText ? LARGE_TEXT_SIDE_PANEL_WIDTH : SIDE_PANEL_WIDTH}
      onAreaChange={setArea}
      renderStimulus={() => (
        <MarkableGrid field={field} marks={responses.marks} cellSize={cellSize} onTouchCell={markCell} />
      )}
    >
      <OptionGrid
        isRequired
        label={t('tool')}
        options={TOOLS.map((value) => ({value, label: t(`tools.${value}`)}))}
        columnCount={isLandscape ? 1 : TOOLS.length}
        value={tool}
        onChange={setTool}
      />
    </TestLayout>
  );
}

const styles = StyleSheet.create({
  touchArea: {alignItems: 'center', justifyContent: 'center'},
  // The outer lines extend past the touch area.
  drawing: {position: 'absolute'},
  done: {marginRight: 10},
});
