import {useEffect} from 'react';
import {registerRootComponent} from 'expo';
import {useFonts} from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import {bundledImages} from './content/dist/images';
import manifest from './content/dist/manifest.json';
import {App} from './js/App';
import {fontAssets} from './js/theme/fontAssets';
import {createNativeServices} from './native';

const services = {
  ...createNativeServices(),
  bundledContent: {
    snapshotHash: manifest.snapshotHash,
    // Required on demand, so that only a launch with new content evaluates it.
    loadSnapshot: async () => require('./content/dist/app-snapshot.json'),
    images: bundledImages,
  },
};

SplashScreen.preventAutoHideAsync();

function Root() {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isReady = areFontsLoaded || fontError !== null;
  useEffect(() => {
    if (isReady) {
      SplashScreen.hide();
    }
  }, [isReady]);
  return isReady ? <App services={services} /> : null;
}

registerRootComponent(Root);
