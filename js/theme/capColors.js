/** The swatch of each eye drop cap color. A swatch is always shown beside the color's name. */
export const CAP_COLOR_SWATCHES = {
  tan: '#C9A677',
  pink: '#F2A0BE',
  gray: '#9A9FA3',
  oliveGreen: '#7C8236',
  red: '#D8322D',
  darkGreen: '#1D6B3C',
  black: '#1B1B1B',
  yellow: '#F5D327',
  darkBlue: '#1D3C86',
  purple: '#8149B5',
  lightGreen: '#A9DB8B',
  orange: '#F08A24',
  turquoise: '#23B5B0',
  white: '#FFFFFF',
};
