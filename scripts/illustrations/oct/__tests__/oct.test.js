import {createHash} from 'node:crypto';
import range from 'lodash/range.js';
import sumBy from 'lodash/sumBy.js';
import {createAnatomy} from '../createScan.js';
import {MACULAR_PLATES} from '../index.js';
import {listLayerNames} from '../layers.js';
import {RNFL_PLATES} from '../plates/rnfl.js';
import {defineMacularScan} from '../renderMacula.js';
import {createRnflProfile, getMeanMicrons, PERCENTILE_RATIOS} from '../rnflProfile.js';
import {getColumn} from '../scan.js';

function createPlateLayers(id) {
  return createAnatomy(defineMacularScan(MACULAR_PLATES.find((plate) => plate.id === id))).layers;
}

function getMicrons(layer, x) {
  return 1000 * layer.thickness[getColumn(x)];
}

function listThinAngles(id, percentileRatio) {
  const getRnflMicrons = createRnflProfile(RNFL_PLATES.find((plate) => plate.id === id));
  return range(360).filter((angle) => getRnflMicrons(angle) < percentileRatio * getMeanMicrons(angle));
}

test('a plate has the same layers on every run', () => {
  const hashLayers = () =>
    createHash('sha256')
      .update(JSON.stringify(createPlateLayers('plate-oct-drusen')))
      .digest('hex');

  expect(hashLayers()).toBe(hashLayers());
});

test('the normal foveal center is 200 to 260 microns thick', () => {
  const layers = createPlateLayers('plate-oct-normal');

  const microns = sumBy(listLayerNames('nerveFiber', 'bruchMembrane'), (name) => getMicrons(layers[name], 0));

  expect(microns).toBeGreaterThan(200);
  expect(microns).toBeLessThan(260);
});

test.each([
  ['plate-oct-pigment-epithelial-detachment', 'subRpeSpace', 'subretinalFluid'],
  ['plate-oct-central-serous', 'subretinalFluid', 'subRpeSpace'],
  ['plate-oct-macula-off-detachment', 'subretinalFluid', 'subRpeSpace'],
])('%s opens %s under the fovea and leaves %s closed', (id, openLayerName, closedLayerName) => {
  const layers = createPlateLayers(id);

  expect(getMicrons(layers[openLayerName], 0)).toBeGreaterThan(150);
  expect(getMicrons(layers[closedLayerName], 0)).toBe(0);
});

test('a full-thickness hole leaves no neurosensory retina at the fovea', () => {
  const layers = createPlateLayers('plate-oct-macular-hole');

  expect(sumBy(listLayerNames('nerveFiber', 'interdigitationZone'), (name) => getMicrons(layers[name], 0))).toBe(0);
});

test('the normal nerve fiber profile stays above the 5th percentile', () => {
  expect(listThinAngles('plate-oct-normal-rnfl', PERCENTILE_RATIOS.fifth)).toEqual([]);
});

test('the glaucomatous profile is below the 1st percentile only around the inferotemporal peak', () => {
  const thinAngles = listThinAngles('plate-oct-glaucomatous-rnfl', PERCENTILE_RATIOS.first);

  expect(thinAngles).toContain(285);
  expect(thinAngles.filter((angle) => angle < 255 || angle > 330)).toEqual([]);
});
