import {createPlateFilter, EMPTY_FILTER} from '../plateFilter';
import {buildPlate} from './buildPlate';

const listTitles = (plates, filter) => createPlateFilter(plates)({...EMPTY_FILTER, ...filter}).map(({title}) => title);

test('a query lists title matches before label matches', () => {
  const plates = [
    buildPlate('Choroidal nevus', {labels: [{text: 'Drusen'}]}),
    buildPlate('Papilledema'),
    buildPlate('Soft drusen', {modality: 'oct'}),
  ];

  expect(listTitles(plates, {query: 'drusen'})).toEqual(['Soft drusen', 'Choroidal nevus']);
});

test('a plate must match both the region and the modality', () => {
  const plates = [
    buildPlate('Macular hole', {region: 'macula', modality: 'oct'}),
    buildPlate('Macular star', {region: 'macula'}),
    buildPlate('Nerve fiber layer', {region: 'opticNerve', modality: 'oct'}),
  ];

  expect(listTitles(plates, {region: 'macula', modality: 'oct'})).toEqual(['Macular hole']);
});
