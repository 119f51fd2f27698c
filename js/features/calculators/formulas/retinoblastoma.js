import max from 'lodash/max';
import {listTrueKeys} from './rules';

// Group letters and cT categories both sort alphabetically from least to most advanced.
function findHighestStage(system, stageBySize, {subretinalFluid, seeding, features}) {
  const featureStages = features.map((feature) => system.features[feature]);
  return max([stageBySize, system.subretinalFluid[subretinalFluid], system.seeding[seeding], ...featureStages]);
}

function isLargeOrCentral(system, {largestTumorMm, foveolaDistanceMm, discDistanceMm}) {
  const isWithin = (distanceMm, limitMm) =>
    system.includesDistanceLimit ? distanceMm <= limitMm : distanceMm < limitMm;
  return (
    largestTumorMm > system.tumorAboveMm ||
    isWithin(foveolaDistanceMm, system.foveolaWithinMm) ||
    isWithin(discDistanceMm, system.discWithinMm)
  );
}

export function calculateRetinoblastoma(inputs, {icrb, iirc, ajcc, chemoreductionSuccessPercent}) {
  const icrbGroup = findHighestStage(icrb, isLargeOrCentral(icrb, inputs) ? 'B' : 'A', inputs);
  const iircGroup = findHighestStage(iirc, isLargeOrCentral(iirc, inputs) ? 'B' : 'A', inputs);
  const ajccCategory = findHighestStage(ajcc, isLargeOrCentral(ajcc, inputs) ? 'cT1b' : 'cT1a', inputs);
  return {
    icrbGroup,
    iircGroup,
    ajccCategory,
    chemoreductionSuccessPercent: chemoreductionSuccessPercent[icrbGroup] ?? null,
    warnings: listTrueKeys({groupsDiffer: icrbGroup !== iircGroup, extraocular: ajccCategory.startsWith('cT4')}),
  };
}
