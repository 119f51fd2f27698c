import {memo} from 'react';
import Svg, {Path} from 'react-native-svg';
import memoize from 'lodash/memoize';
import {drawPlate, PLATE_SIZE} from './drawPlate';

const VIEW_BOX = `${-PLATE_SIZE / 2} ${-PLATE_SIZE / 2} ${PLATE_SIZE} ${PLATE_SIZE}`;

const getPlatePaths = memoize(drawPlate);

export const ColorPlate = memo(({plate, size}) => (
  <Svg aria-hidden width={size} height={size} viewBox={VIEW_BOX}>
    {getPlatePaths(plate).map(({color, path}) => (
      <Path key={color} d={path} fill={color} />
    ))}
  </Svg>
));
