import {PixelRatio} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {useTheme} from '../../../theme';
import {layOutLine, OPTOTYPE_GRID_SIZE} from './chart';
import optotypes from './optotypes.json';

const POINTER_PATH = 'M0 0L9 18H-9Z';
const MIN_POINTER_GAP = 10;

/** Draws optotypes exactly `size` layout units high, with a pointer under the current one. */
export function OptotypeLine({chartType, symbols, currentIndex, size, width, height}) {
  const {colors} = useTheme();
  const top = PixelRatio.roundToNearestPixel((height - size) / 2);
  const positions = layOutLine({symbols, currentIndex, size, width});
  const pointerX = positions.find(({isCurrent}) => isCurrent).left + size / 2;
  // A pointer closer than one optotype would add crowding.
  const pointerY = top + size + Math.max(size, MIN_POINTER_GAP);
  return (
    // There is no viewBox, because the library rounds the view's size and would scale the optotypes with it.
    <Svg aria-hidden width={width} height={height}>
      {positions.map(({symbol, left}, index) => (
        <Path
          key={index}
          d={optotypes[chartType][symbol]}
          fill={colors.stimulus}
          transform={`translate(${PixelRatio.roundToNearestPixel(left)} ${top}) scale(${size / OPTOTYPE_GRID_SIZE})`}
        />
      ))}
      <Path d={POINTER_PATH} fill={colors.primary} transform={`translate(${pointerX} ${pointerY})`} />
    </Svg>
  );
}
