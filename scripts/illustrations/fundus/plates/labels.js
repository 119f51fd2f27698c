// Labels that several plates share.
export const BLOT_HEMORRHAGE_LABEL = {text: 'Blot hemorrhage', description: 'Round, dark blood deep in the retina'};
export const FLAME_HEMORRHAGE_LABEL = {
  text: 'Flame hemorrhage',
  description: 'A feathered streak that follows the nerve fibers',
};
export const COTTON_WOOL_SPOT_LABEL = {
  text: 'Cotton-wool spot',
  description: 'A fluffy white infarct of the nerve fiber layer',
};
export const OCCLUDED_VEIN_LABEL = {
  text: 'Dilated, tortuous vein',
  description: 'Wide, dark and looping from obstructed outflow',
};
