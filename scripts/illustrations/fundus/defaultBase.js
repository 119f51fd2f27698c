import {FOVEA, ORA_SERRATA_RADIUS} from './anatomy.js';

/** A healthy eye in a field of about 50 degrees. A plate's `base` overrides these keys. */
export const DEFAULT_BASE = {
  field: {center: {x: 1.2, y: -0.1}, radius: 7},
  // A key of FUNDUS_COLORS in background.js.
  pigmentation: 'medium',
  tessellation: 0.4,
  macularPigment: 1,
  nerveFiberSheen: 0.7,
  nerveFiberDefectDegrees: null,
  fovealReflex: 0,
  disc: {
    pallor: 0,
    pallorColor: [248, 208, 138],
    pigmentCrescent: 0.7,
    cup: {horizontalRatio: 0.36, verticalRatio: 0.33, depth: 0.3, offset: {x: -0.1, y: 0}},
  },
  // A key of TRUNK_LAYOUTS in vesselTrunks.js. mirrorTrunks swaps its superior and inferior halves.
  trunkLayout: 'wide',
  mirrorTrunks: false,
  // Retinal vessels end at this circle.
  vascularZone: {center: FOVEA, radius: ORA_SERRATA_RADIUS - 1},
  // Keys: see applySettings in vesselTree.js.
  arteries: {},
  veins: {},
  // Angiography only: a key of PHASES in angiography/circulation.js.
  phase: 'venous',
  labels: {},
};
