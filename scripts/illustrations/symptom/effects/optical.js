import times from 'lodash/times.js';
import {getGaussian, getLength, movePoint} from '../../common/math.js';
import {drawGlow} from '../../drawing/lighting.js';
import {createRadialGradient, setAlpha, strokeCurve} from '../../drawing/paint.js';
import {drawWithState, fillBox, fillEllipse} from '../../drawing/shapes.js';
import {applyFilter, blendLayer, createFilteredCopy, warpScene} from './layers.js';

// Diffraction puts blue on the inside of a halo and red on the outside.
const HALO_COLORS = [...Array(7).fill('#4060ff00'), '#5078ff38', '#70e8b048', '#ffe07058', '#ff604040', '#ff604000'];

export const applyBlur = (scene) => applyFilter(scene, 'blur(8px)');

export function applyClouding(scene) {
  const bounds = [0, 0, scene.width, scene.height];
  applyFilter(scene, 'blur(3.5px) saturate(0.6)');
  applyFilter(scene, 'blur(28px)', 0.28);
  fillBox(scene, bounds, '#fffaf058');
  drawWithState(scene, {globalCompositeOperation: 'multiply'}, () => fillBox(scene, bounds, '#fcf1d6'));
}

/** lights: {x, y, radius, color}[], the light sources of the scene. */
export function applyHalos(scene, lights) {
  const {random} = scene;
  applyFilter(scene, 'blur(2px)');
  drawWithState(scene, {globalCompositeOperation: 'screen'}, () => {
    for (const light of lights) {
      const haloRadius = 14 + light.radius * 8;
      drawGlow(scene, light, haloRadius * 2.6, light.color, 0.26);
      drawGlow(scene, light, haloRadius * 0.6, light.color, 1);
      fillEllipse(scene, [light.x, light.y, haloRadius], createRadialGradient(scene, light, haloRadius, HALO_COLORS));
      times(36, () => {
        const length = haloRadius * random.sampleUniform(0.6, 1.5);
        const gradient = createRadialGradient(scene, light, length, [
          setAlpha(light.color, 0.3),
          setAlpha(light.color, 0),
        ]);
        strokeCurve(scene, [light, movePoint(light, random.sampleAngle(), length)], gradient, 1.6);
      });
    }
  });
}

export function applyDiplopia(scene) {
  const secondImage = createFilteredCopy(scene, 'none');
  warpScene(secondImage, (x, y) => ({x: x - 58, y: y - 14}));
  blendLayer(scene, secondImage, () => 0.48);
}

export function applyMetamorphopsia(scene) {
  const [getNoiseX, getNoiseY] = times(2, () => scene.random.createNoise(135));
  warpScene(scene, (x, y) => {
    const amplitude = 21 * getGaussian(getLength(x - scene.width / 2, y - scene.height / 2), 155);
    return {x: x + amplitude * getNoiseX(x, y), y: y + amplitude * getNoiseY(x, y)};
  });
}
