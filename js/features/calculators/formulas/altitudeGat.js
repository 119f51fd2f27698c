import {roundTo} from './numbers';
import {listTrueKeys} from './rules';

export function calculateAltitudeGat({iopMmHg, altitudeM}, {mmHgPer1000M, extrapolatedAboveM}) {
  const correctionMmHg = (altitudeM / 1000) * mmHgPer1000M;
  return {
    correctionMmHg: roundTo(correctionMmHg, 1),
    estimatedIopMmHg: roundTo(iopMmHg + correctionMmHg, 1),
    mmHgPer1000M,
    extrapolatedAboveM,
    warnings: listTrueKeys({provisionalCoefficient: true, extrapolated: altitudeM > extrapolatedAboveM}),
  };
}
