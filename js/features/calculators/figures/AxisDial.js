import range from 'lodash/range';
import {Circle, Path} from 'react-native-svg';
import {useTheme} from '../../../theme';
import {convertToRadians} from '../formulas/numbers';
import {DIAGRAM_RADIUS, DiagramFrame} from './DiagramFrame';

const MERIDIAN_RADIUS = DIAGRAM_RADIUS - 9;

// Axes run counterclockwise from the examiner's right, and the SVG y axis points down.
function createRadialPath(degrees, startRadius, endRadius) {
  const angle = convertToRadians(degrees);
  const formatPoint = (radius) => `${(radius * Math.cos(angle)).toFixed(2)} ${(-radius * Math.sin(angle)).toFixed(2)}`;
  return `M${formatPoint(startRadius)}L${formatPoint(endRadius)}`;
}

const TICKS_PATH = range(0, 360, 15)
  .map((degrees) => createRadialPath(degrees, DIAGRAM_RADIUS - (degrees % 45 === 0 ? 6 : 3), DIAGRAM_RADIUS))
  .join('');

/** A protractor with a line for each meridian: {axisDeg, label, value, color}. A null axis has a legend entry only. */
export function AxisDial({meridians}) {
  const {colors} = useTheme();
  return (
    <DiagramFrame legend={meridians}>
      <Path d={TICKS_PATH} stroke={colors.control} />
      {meridians
        .filter(({axisDeg}) => axisDeg !== null)
        .map(({axisDeg, label, color}) => (
          <Path
            key={label}
            d={createRadialPath(axisDeg, -MERIDIAN_RADIUS, MERIDIAN_RADIUS)}
            stroke={colors[color]}
            strokeWidth={3.5}
            strokeLinecap="round"
          />
        ))}
      <Circle r={3.5} fill={colors.surface} stroke={colors.text} strokeWidth={2} />
    </DiagramFrame>
  );
}
