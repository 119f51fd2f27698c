export const NORMAL_FUNDUS_PLATE = {
  id: 'plate-normal-fundus',
  eye: 'OD',
  seed: 111,
  base: {
    nerveFiberSheen: 1,
    fovealReflex: 1,
    pigmentation: 'light',
    tessellation: 0.3,
    labels: {
      disc: {text: 'Optic disc', description: 'A pink rim and sharp margin around a small, pale cup'},

      fovea: {text: 'Foveal reflex', description: 'A pinpoint of light at the center of the darker macula'},

      artery: {text: 'Retinal artery', description: 'Brighter red, and about two thirds as wide as a vein'},
      vein: {text: 'Retinal vein', description: 'Darker and wider, with a fainter light reflex'},
    },
  },
  lesions: [],
};
