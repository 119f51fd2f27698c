export const LAMP_COLOR = [0.96, 0.98, 1];

// direction: unit vector from the eye toward the lamp. mirrorSlope: the skin slope that mirrors it into the camera.
// reflex: center and relative size of its image in the cornea.
export const LAMPS = {
  diffuser: {
    direction: {x: -0.22, y: -0.4, z: 0.89},
    mirrorSlope: {x: 0.1, y: 0.1},
    reflex: {x: -1.65, y: -1.7, scale: 1},
  },
  flash: {direction: {x: 0, y: -0.34, z: 0.94}, mirrorSlope: {x: 0, y: 0.08}, reflex: {x: 0.35, y: -0.25, scale: 1.2}},
};
