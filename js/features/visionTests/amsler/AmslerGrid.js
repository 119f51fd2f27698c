import Svg, {Circle, G, Path} from 'react-native-svg';
import range from 'lodash/range';
import {testTheme} from '../run/testTheme';

// Lengths are in cells.
const LINE_WIDTH = 0.045;
const SYMBOL_LINE_WIDTH = 0.08;
const DOT_RADIUS = 0.25;

const {colors} = testTheme;
const MARK_STYLES = {
  wavy: {fill: colors.chartWarning, symbol: 'm0.15 0.5q0.175 -0.35 0.35 0t0.35 0'},
  missing: {fill: colors.chartSevere, symbol: 'm0.3 0.3l0.4 0.4m0 -0.4l-0.4 0.4'},
};

function drawField({columnCount, rowCount}) {
  return `M${-columnCount / 2} ${-rowCount / 2}h${columnCount}v${rowCount}h${-columnCount}Z`;
}

function drawLines({columnCount, rowCount}) {
  const [left, top] = [-columnCount / 2, -rowCount / 2];
  return [
    ...range(columnCount + 1).map((index) => `M${left + index} ${top}v${rowCount}`),
    ...range(rowCount + 1).map((index) => `M${left} ${top + index}h${columnCount}`),
  ].join('');
}

function Marks({marks, fill, symbol}) {
  const repeatShape = (shape) => marks.map(({x, y}) => `M${x} ${y}${shape}`).join('');
  return (
    <G>
      <Path d={repeatShape('h1v1h-1Z')} fill={fill} fillOpacity={0.6} />
      <Path
        d={repeatShape(symbol)}
        fill="none"
        stroke={colors.text}
        strokeWidth={SYMBOL_LINE_WIDTH}
        strokeLinecap="round"
      />
    </G>
  );
}

/** Draws the union of fields, black on white in either theme, with cells of exactly cellSize layout units. */
export function AmslerGrid({fields, marks = [], cellSize}) {
  const measureSide = (key) => Math.ceil((Math.max(...fields.map((field) => field[key])) + LINE_WIDTH) * cellSize);
  const width = measureSide('columnCount');
  const height = measureSide('rowCount');
  return (
    <Svg aria-hidden width={width} height={height}>
      <G transform={`translate(${width / 2} ${height / 2}) scale(${cellSize})`}>
        <Path d={fields.map(drawField).join('')} fill={colors.background} />
        {Object.entries(MARK_STYLES).map(([markType, style]) => (
          <Marks key={markType} marks={marks.filter(({type}) => type === markType)} {...style} />
        ))}
        <Path
          d={fields.map(drawLines).join('')}
          stroke={colors.stimulus}
          strokeWidth={LINE_WIDTH}
          strokeLinecap="square"
        />
        <Circle r={DOT_RADIUS} fill={colors.stimulus} />
      </G>
    </Svg>
  );
}
