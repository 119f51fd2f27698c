import {useNavigation} from '@react-navigation/native';

/** Returns openTab(name), which shows the first screen of a tab from anywhere in the app. */
export function useOpenTab() {
  const navigation = useNavigation();
  return (name) => navigation.navigate('Tabs', {screen: `${name}Tab`, params: {screen: name, pop: true}}, {pop: true});
}
