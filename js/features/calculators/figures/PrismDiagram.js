import {Circle, G, Path} from 'react-native-svg';
import {useTheme} from '../../../theme';
import {DiagramFrame} from './DiagramFrame';

// Clockwise rotation from "in", for a right eye as the examiner sees it.
const ROTATIONS_DEG = {in: 0, down: 90, out: 180, up: 270};

/** A lens with the pupil, the displaced optical center and the induced prism. `base` is null without prism. */
export function PrismDiagram({centerDirection, base, centerLegend, baseLegend}) {
  const {colors} = useTheme();
  const legend = [
    {...centerLegend, color: 'chartWarning'},
    {...baseLegend, color: 'primary'},
  ];
  return (
    <DiagramFrame legend={legend}>
      {base && (
        <G
          transform={`rotate(${ROTATIONS_DEG[base]})`}
          stroke={colors.primary}
          strokeLinejoin="round"
          strokeLinecap="round"
        >
          <Path d="M-25 0L19 -19V19Z" fill={colors.primaryContainer} strokeWidth={1.5} />
          <Path d="M19 -19V19" strokeWidth={4} />
        </G>
      )}
      <Circle r={6} fill={colors.text} />
      <G transform={`rotate(${ROTATIONS_DEG[centerDirection]})`}>
        <Path d="M30 0H41M35.5 -5.5V5.5" stroke={colors.chartWarning} strokeWidth={3} strokeLinecap="round" />
      </G>
    </DiagramFrame>
  );
}
