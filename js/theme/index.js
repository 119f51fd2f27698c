export {useTheme} from 'react-native-paper';
export * from './appearances';
export * from './createThemedStyles';
export * from './metrics';
export * from './themes';
