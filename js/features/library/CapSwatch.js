import {View} from 'react-native';
import {createThemedStyles} from '../../theme';
import {CAP_COLOR_SWATCHES} from '../../theme/capColors';

/** A bottle cap in capColor. Show it only beside the color's name. */
export function CapSwatch({capColor}) {
  return <View style={[useStyles().cap, {backgroundColor: CAP_COLOR_SWATCHES[capColor]}]} />;
}

const useStyles = createThemedStyles((colors) => ({
  cap: {
    width: 14,
    height: 17,
    borderWidth: 1,
    borderColor: colors.control,
    borderRadius: 2,
    borderTopLeftRadius: 6,
    borderTopRightRadius: 6,
  },
}));
