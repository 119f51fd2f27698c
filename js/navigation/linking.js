import {getStateFromPath} from '@react-navigation/native';
import {ROUTES, TABS} from './routes';

function mapPathsByName(routes) {
  return Object.fromEntries(routes.filter(({path}) => path !== undefined).map(({name, path}) => [name, path]));
}

const tabConfigs = TABS.map((tab) => [
  `${tab.name}Tab`,
  {initialRouteName: tab.name, screens: mapPathsByName([tab, ...ROUTES.filter((route) => route.tab === tab.name)])},
]);

export const linkingOptions = {
  prefixes: ['canthus://'],
  config: {
    initialRouteName: 'Tabs',
    screens: {Tabs: {screens: Object.fromEntries(tabConfigs)}, ...mapPathsByName(ROUTES.filter(({tab}) => !tab))},
  },
  // A link sets only the parameters in its path. A query string would become further screen parameters.
  getStateFromPath: (path, config) => getStateFromPath(path.split('?')[0], config),
};
