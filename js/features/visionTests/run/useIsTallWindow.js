import {useWindowDimensions} from 'react-native';

const MIN_TALL_WINDOW_HEIGHT = 740;

export const useIsTallWindow = () => useWindowDimensions().height >= MIN_TALL_WINDOW_HEIGHT;
