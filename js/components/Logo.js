import Svg, {Circle, Path} from 'react-native-svg';
import {useTheme} from '../theme';
import logo from '../theme/logo.json';

/** The logo, for use on the brand color. */
export function Logo({size = 38}) {
  const {colors} = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox={`0 0 ${logo.size} ${logo.size}`}>
      <Path d={logo.lidPath} fill="none" stroke={colors.accent} strokeWidth={logo.strokeWidth} strokeLinejoin="round" />
      <Circle {...logo.iris} fill={colors.accent} />
      <Circle {...logo.highlight} fill={colors.brand} />
    </Svg>
  );
}
