import {useColorScheme} from 'react-native';
import {useSetting, useSettingsStore} from '../../state/settingsStore';
import {darkTheme, lightTheme} from '../../theme';

export const APPEARANCES = ['system', 'light', 'dark'];

export const useAppearance = () => useSetting('appearance', 'system');

export function useAppTheme() {
  const systemScheme = useColorScheme();
  const appearance = useSettingsStore((settings) => settings.appearance ?? 'system');
  return (appearance === 'system' ? systemScheme : appearance) === 'dark' ? darkTheme : lightTheme;
}
