import {calculate} from './workups';

describe('scores', () => {
  test.each([
    ['osdi6', [4, 3, 2, 1, 0, 1], 11],
    ['deq5', [4, 5, 4, 5, 4], 22],
    ['speed', [3, 3, 3, 3, 4, 4, 4, 4], 28],
  ])('%s is the sum of its items', (instrument, items, expectedTotal) => {
    expect(calculate({[instrument]: {items}}).scores[instrument].total).toBe(expectedTotal);
  });

  test.each([
    ['osdi6', 3, 'normal'],
    ['osdi6', 4, 'mildToModerate'],
    ['osdi6', 8, 'mildToModerate'],
    ['osdi6', 9, 'severe'],
    ['osdi12', 12.9, 'normal'],
    ['osdi12', 13, 'mild'],
    ['osdi12', 22.9, 'mild'],
    ['osdi12', 23, 'moderate'],
    ['osdi12', 33, 'severe'],
    ['speed', 4, 'mild'],
    ['speed', 5, 'moderate'],
    ['speed', 8, 'severe'],
  ])('%s of %p is %s', (instrument, total, band) => {
    expect(calculate({[instrument]: {total}}).scores[instrument]).toEqual({total, band});
  });

  test('OSDI-12 rounds 6.25 up to 6.3', () => {
    expect(calculate({osdi12: {items: [1, 1, 1, ...Array(9).fill(0)]}}).scores.osdi12.total).toBe(6.3);
  });

  test('OSDI-12 excludes items that do not apply from the total and the subscales', () => {
    const {scores} = calculate({osdi12: {items: [2, 2, 1, 1, 1, 4, ...Array(6).fill('na')]}});

    expect(scores.osdi12).toMatchObject({total: 45.8, subscales: {symptoms: 35, function: 100, triggers: null}});
  });

  test('an unanswered item leaves the questionnaire without a score', () => {
    expect(calculate({osdi6: {items: [4, 4, null, 4, 4, 4]}}).scores).toEqual({});
  });
});

describe('symptoms', () => {
  test.each([
    ['osdi6', 0, 'negative'],
    ['osdi6', 3, 'negative'],
    ['osdi6', 4, 'positive'],
    ['osdi12', 12.9, 'negative'],
    ['osdi12', 13, 'positive'],
    ['deq5', 5, 'negative'],
    ['deq5', 6, 'positive'],
    ['speed', 28, 'unknown'],
  ])('%s of %p is %s', (instrument, total, expectedStatus) => {
    expect(calculate({[instrument]: {total}}).symptoms).toBe(expectedStatus);
  });

  test.each([
    ['osdi6', [3, null, 0, 0, 0, 0], 'unknown'],
    ['osdi6', [4, null, 0, 0, 0, 0], 'positive'],
    ['deq5', [3, 3, null, null, null], 'positive'],
    ['osdi12', [null, ...Array(11).fill(4)], 'unknown'],
  ])('%s partly answered as %j is %s', (instrument, items, expectedStatus) => {
    expect(calculate({[instrument]: {items}}).symptoms).toBe(expectedStatus);
  });

  test.each([
    ['dews3', 'negative'],
    ['dews2', 'positive'],
    ['ades', 'positive'],
  ])('under %s, a negative OSDI-6 with a positive DEQ-5 is %s', (criteria, expectedStatus) => {
    expect(calculate({criteria, osdi6: {total: 2}, deq5: {total: 8}}).symptoms).toBe(expectedStatus);
  });
});

describe('score change', () => {
  const compareOsdi12 = (previousTotal, total) =>
    calculate({osdi12: {total}, previous: {instrument: 'osdi12', total: previousTotal}}).scoreChange;

  test.each([
    [17.5, 13, -4.5, 'better'],
    [15.7, 23, 7.3, 'worse'],
    [20, 20, 0, 'unchanged'],
  ])('from %p to %p is %p, %s', (previousTotal, total, delta, direction) => {
    expect(compareOsdi12(previousTotal, total)).toMatchObject({delta, direction});
  });

  test.each([
    [12.9, 40, 'notEstablished'],
    [13, 17.4, 'belowThreshold'],
    [13, 17.5, 'possiblyImportant'],
    [32.9, 25.6, 'important'],
    [33, 25.8, 'belowThreshold'],
    [33, 25.7, 'possiblyImportant'],
    [33, 19.6, 'important'],
  ])('OSDI-12 from %p to %p is %s', (previousTotal, total, expectedImportance) => {
    expect(compareOsdi12(previousTotal, total).importance).toBe(expectedImportance);
  });

  test('no important difference is established for OSDI-6', () => {
    const {scoreChange} = calculate({osdi6: {total: 2}, previous: {instrument: 'osdi6', total: 22}});

    expect(scoreChange.importance).toBe('notEstablished');
  });

  test('is null when the previous questionnaire was not repeated', () => {
    expect(calculate({osdi6: {total: 9}, previous: {instrument: 'deq5', total: 9}}).scoreChange).toBeNull();
  });

  test('is null when the previous total is blank', () => {
    expect(compareOsdi12('', 20)).toBeNull();
  });
});
