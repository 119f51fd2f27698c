// Absorbance of the red, green and blue channels, for absorbLight.
export const MELANIN_ABSORBANCE = [0.6, 0.8, 0.62];
export const THIN_BLOOD_ABSORBANCE = [0.12, 0.7, 0.55];
/** The shadow that raised tissue casts on the fundus. */
export const CAST_SHADOW_ABSORBANCE = [0.4, 0.46, 0.44];
