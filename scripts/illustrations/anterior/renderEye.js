import {requireEntry} from '../common/validation.js';
import {createEye} from './anatomy/eye.js';
import {getLandmarks} from './anatomy/landmarks.js';
import {getImagePoint} from './core/view.js';
import {captureImage} from './optics/camera.js';
import {renderGlobe} from './optics/globe.js';
import {ILLUMINATIONS} from './optics/illumination.js';
import {renderLashes} from './optics/lashes.js';
import {renderLids} from './optics/lids.js';
import {addCornealReflex, addSurfaceReflections} from './optics/reflections.js';

/**
 * Renders {base, lesions} as a right eye of imageSize ({columnCount, rowCount}).
 * Returns the canvas and getLandmarkPoint(name), which locates a landmark in fractions of the image.
 */
export function renderEye({base, lesions = []}, imageSize) {
  const applyIllumination = requireEntry(ILLUMINATIONS, 'illumination', base.illumination ?? 'white');
  const eye = createEye(base, imageSize);
  const lesionLandmarks = lesions.map(([addLesion, parameters]) => addLesion(eye, parameters));
  const landmarks = Object.assign(getLandmarks(eye), ...lesionLandmarks);

  const image = renderGlobe(eye, base.focus);
  renderLids(eye, image);
  addSurfaceReflections(eye, image);
  addCornealReflex(eye, image);
  renderLashes(eye, image);
  applyIllumination(eye, image);
  if (image.green.includes(NaN)) throw new RangeError('image contains NaN; check for a missing lesion parameter');
  return {
    canvas: captureImage(eye, image, base),
    getLandmarkPoint: (name) => getImagePoint(eye.view, requireEntry(landmarks, 'landmark', name)),
  };
}
