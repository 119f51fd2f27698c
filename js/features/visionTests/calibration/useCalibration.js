import {Dimensions, useWindowDimensions} from 'react-native';
import {useSetting} from '../../../state/settingsStore';
import {getDisplayKey} from './cardScale';

/** Like useState, for the layout units per millimeter of the current display. It is null until calibrated. */
export function useCalibration() {
  const {scale} = useWindowDimensions();
  return useSetting(`calibration.${getDisplayKey({...Dimensions.get('screen'), scale})}`, null);
}
