import {getLength, movePoint} from '../../common/math.js';
import {MELANIN_ABSORBANCE} from '../absorbance.js';
import {selectLabelPoint} from '../labelPoints.js';
import {absorbLight, blendColor, drawMask, erodeMask, modulateMask} from '../raster.js';
import {removeOverlaps, sampleSpots} from '../regions.js';
import {fillBlob} from '../shapes.js';

const ATROPHY_COLOR = [238, 196, 138];
const PIGMENT_COLOR = [52, 36, 28];
/** The ellipse that panretinal photocoagulation spares: the macula, out to the arcades. */
const SPARED_ZONE = {x: 0.4, radiusX: 4.7, radiusY: 4.1};
const GRANULES_PER_SCAR = 16;

/** Mature photocoagulation scars: round RPE atrophy with a variable amount of clumped pigment. */
export function drawLaserScars({view, image, vessels}, random, lesion) {
  const isTreated = ({x, y}) => getLength((x - SPARED_ZONE.x) / SPARED_ZONE.radiusX, y / SPARED_ZONE.radiusY) > 1;
  const pigmentNoise = random.createNoise(5);
  const textureNoise = random.createNoise(0.3, 3);
  const scars = removeOverlaps(sampleSpots(random, lesion).filter(isTreated), 1.38).map((spot) => ({
    ...spot,
    pigment: random.sampleUniform(-0.1, 0.9) + 0.35 * pigmentNoise(spot.x, spot.y),
  }));
  const drawScarMask = (blur, scale) =>
    drawMask(view, blur, (context) => {
      for (const scar of scars) {
        context.globalAlpha = random.sampleUniform(0.5, 1);
        fillBlob(context, random, scar, (scale * scar.size) / 2, 0.4);
      }
    });
  absorbLight(image, drawScarMask(0.06, 1.2), MELANIN_ABSORBANCE, 0.22);
  blendColor(
    image,
    modulateMask(view, drawScarMask(0.03, 1), (x, y) => 0.7 + 0.14 * textureNoise(x, y)),
    ATROPHY_COLOR,
  );

  const pigmentMask = drawMask(view, 0.02, (context) => {
    context.globalAlpha = 0.5;
    for (const scar of scars) {
      const clump = movePoint(scar, random.sampleAngle(), random.sampleSkewed(0, 0.4) * scar.size);
      for (let granule = 0; granule < GRANULES_PER_SCAR * scar.pigment; granule++) {
        const center = movePoint(clump, random.sampleAngle(), random.sampleNormal(0.19 * scar.size));
        fillBlob(context, random, center, random.sampleUniform(0.06, 0.19) * scar.size, 1.2);
      }
    }
  });
  blendColor(image, erodeMask(view, pigmentMask, textureNoise, 0.6), PIGMENT_COLOR, 0.88);
  return {
    pigmentedScar: selectLabelPoint(
      view,
      vessels,
      scars.filter(({pigment, y}) => pigment > 0.7 && y < 0),
    ),
    atrophicScar: selectLabelPoint(
      view,
      vessels,
      scars.filter(({pigment, y}) => pigment < 0.1 && y > 0),
    ),
  };
}
