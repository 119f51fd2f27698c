const createMaterial = (light, base, dark) => ({light, base, dark});

export const BLACK = '#000000';
export const WHITE = '#ffffff';
export const ACCENT = '#5ed4d4';
export const MARK_COLOR = '#e6f0f0';
export const LIGHT_RAY_COLOR = '#ffe08a';

export const SCLERA = createMaterial('#fffdf8', '#ece4d8', '#a08f84');
export const CORNEA = createMaterial('#eefbfd', '#a9d6e2', '#55899f');
export const AQUEOUS = createMaterial('#5fb4d0', '#1f5873', '#0d2a3a');
export const LENS = createMaterial('#fffbea', '#e8dcb4', '#9b906c');
export const IRIS = createMaterial('#d3a26a', '#96623a', '#462816');
export const PIGMENT = createMaterial('#8a5a3c', '#4e2e1e', '#21120b');
export const CHOROID = createMaterial('#c9665a', '#8c3732', '#4b1a1b');
export const RETINA = createMaterial('#ffd9a6', '#f0a868', '#b5622f');
export const FUNDUS = createMaterial('#ee9558', '#c95f35', '#6e2818');
export const MUSCLE = createMaterial('#eb9283', '#bf4f48', '#6f2225');
export const TENDON = createMaterial('#ffffff', '#e6d9d6', '#94797a');
export const MUCOSA = createMaterial('#fbc9c1', '#e58f8b', '#a34c54');
export const CONNECTIVE_TISSUE = createMaterial('#fdeae0', '#edc6b8', '#b5837a');
export const EPITHELIUM = createMaterial('#fde6e0', '#efb9b6', '#ad6a7a');
export const SKIN = createMaterial('#f3cba9', '#cf9872', '#74432d');
export const HAIR = createMaterial('#5c4030', '#2c1c14', '#120a07');
export const FAT = createMaterial('#ffefb0', '#f0c862', '#b3832e');
export const GLAND = createMaterial('#fcd7bc', '#e8a184', '#a05a4c');
export const BONE = createMaterial('#fbf1da', '#dfcca6', '#85704d');
export const BRAIN = createMaterial('#e9cfc6', '#b9958f', '#61444a');
export const NERVE = createMaterial('#fff4bd', '#f1d065', '#a37c22');
export const ARTERY = createMaterial('#ff9b8c', '#d93b35', '#7d1719');
export const VEIN = createMaterial('#a3bff2', '#4f74c2', '#253a73');
export const RETINAL_ARTERY = createMaterial('#ee6a58', '#bd2622', '#a11d1c');
export const RETINAL_VEIN = createMaterial('#b8484c', '#86202c', '#5e1420');

// Color codes for cell types, bones and pathways.
export const VIOLET = createMaterial('#d9c8f7', '#9679cc', '#4e3a80');
export const TEAL = createMaterial('#c0f3ee', '#4fbdbb', '#1c6669');
export const GREEN = createMaterial('#d8f0c0', '#8fc08a', '#446f4b');
export const CORAL = createMaterial('#ffd0b3', '#f28c5c', '#99462a');
export const BONE_TINTS = {
  frontal: '#e6d3a8',
  zygomatic: '#a9c4c6',
  maxilla: '#e5b497',
  greaterWing: '#e9c65f',
  lesserWing: '#c9b2de',
  ethmoid: '#a3d19a',
  lacrimal: '#f09aa4',
  palatine: '#6fa0f5',
  nasal: '#e4ddd0',
};
export const SLATE = createMaterial('#3a5258', '#1d2f33', '#0b1517');
