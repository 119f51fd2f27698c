import {findSnapshotErrors} from './findSnapshotErrors.js';
import {loadCalculatorDefinitions} from './loadCalculatorDefinitions.js';
import {loadCodes} from './loadCodes.js';
import {loadContentItems} from './loadContentItems.js';
import {loadDdxRules} from './loadDdxRules.js';
import {loadImages} from './loadImages.js';

/** Parses and validates contentDirectory. Returns {snapshot, images}, or throws an error that lists what is invalid. */
export function buildSnapshot(contentDirectory) {
  const images = loadImages(contentDirectory);
  const snapshot = {
    contentItems: loadContentItems(contentDirectory, images),
    ddxRules: loadDdxRules(contentDirectory),
    ...loadCodes(contentDirectory),
    calculatorDefs: loadCalculatorDefinitions(contentDirectory),
  };
  const imageKeys = images.map(({key}) => key);
  const errors = findSnapshotErrors(snapshot, imageKeys);
  if (errors.length > 0) {
    throw new Error(errors.join('\n'));
  }
  return {snapshot, images};
}
