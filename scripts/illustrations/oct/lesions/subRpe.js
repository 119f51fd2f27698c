// Lesions that lift the RPE off Bruch's membrane.
import maxBy from 'lodash/maxBy.js';
import sumBy from 'lodash/sumBy.js';
import {smoothstep} from '../../common/math.js';
import {requireEntry} from '../../common/validation.js';
import {addThickness, blendColumns, getColumn, getLayerPoint, mapColumns, smoothColumns} from '../scan.js';
import {compressOverlyingRetina, getDome, smoothRetinalSurface} from './profiles.js';

const CONTENT_TYPES = {
  drusen: {brightness: 0.52, domeExponent: 0.9, roughness: 0.05, mottling: 0.07},
  serous: {brightness: 0.06, domeExponent: 0.72, roughness: 0.004, mottling: 0},
  fibrovascular: {brightness: 0.45, domeExponent: 1, roughness: 0.075, mottling: 0.27},
};
const ELEVATED_ELLIPSOID_BRIGHTNESS = 0.58;

/** `mounds` are `{centerX, radius, height}`; `content` is a key of CONTENT_TYPES. */
export function addRpeElevation(layers, random, {content, mounds}) {
  const {brightness, domeExponent, roughness, mottling} = requireEntry(CONTENT_TYPES, 'content', content);
  const noise = random.createNoise(0.4, 2);
  const sumMounds = (x) => sumBy(mounds, (mound) => mound.height * getDome(mound, domeExponent, x));
  const heights = smoothColumns(
    mapColumns((x) => sumMounds(x) * (1 + roughness * noise(x))),
    0.025,
  );
  const getHeight = (x) => heights[getColumn(x)];
  addThickness(layers.subRpeSpace, getHeight);
  layers.subRpeSpace.mottling = mottling;
  blendColumns(layers.subRpeSpace.brightness, brightness, (x) => Math.sign(getHeight(x)));
  blendColumns(layers.pigmentEpithelium.thickness, 0.024, (x) => smoothstep(0, 0.07, getHeight(x)));

  // An elevation displaces any subretinal fluid above it before it lifts the retina.
  const getRetinalLift = (x) => Math.max(0, getHeight(x) - layers.subretinalFluid.thickness[getColumn(x)]);
  const getContact = (x) => smoothstep(0, 0.07, getRetinalLift(x));
  blendColumns(layers.interdigitationZone.thickness, 0, getContact);
  blendColumns(layers.outerSegments.thickness, 0.008, getContact);
  blendColumns(layers.myoidZone.thickness, 0.012, getContact);
  blendColumns(layers.ellipsoidZone.brightness, ELEVATED_ELLIPSOID_BRIGHTNESS, getContact);
  compressOverlyingRetina(layers, getRetinalLift, 0.3);
  addThickness(layers.subretinalFluid, (x) => -getHeight(x));
  smoothRetinalSurface(layers);

  const {centerX, radius} = maxBy(mounds, 'height');
  return () => ({
    content: getLayerPoint(layers.subRpeSpace, centerX),
    elevatedRpe: getLayerPoint(layers.pigmentEpithelium, centerX - 0.55 * radius),
  });
}
