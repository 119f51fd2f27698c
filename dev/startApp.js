import {AppRegistry} from 'react-native';
import MaterialDesignIcons from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
import {bundledImages} from '../content/dist/images';
import manifest from '../content/dist/manifest.json';
import snapshotUrl from '../content/dist/app-snapshot.json';
import {App} from '../js/App';
import {readFontUris} from '../js/features/article/readFontUris';
import {fontAssets} from '../js/theme/fontAssets';
import {getDeviceState, setDeviceState} from './deviceState';
import {createPreviewServices} from './standIns';
import {fetchBlob} from './standIns/files';

function loadFonts() {
  return Promise.all(
    Object.entries({...fontAssets, MaterialDesignIcons}).map(async ([family, url]) =>
      document.fonts.add(await new FontFace(family, `url(${url})`).load()),
    ),
  );
}

// A phone has its bundled files with no network. Filling the HTTP cache gives the browser the same.
async function cacheBundledAssets({assets}) {
  await readFontUris(assets);
  for (const {asset} of Object.values(bundledImages)) {
    await fetchBlob(asset);
  }
}

export async function startApp(rootTag) {
  const [previewServices] = await Promise.all([createPreviewServices(), loadFonts()]);
  const services = {
    ...previewServices,
    bundledContent: {
      snapshotHash: manifest.snapshotHash,
      loadSnapshot: async () => (await fetch(snapshotUrl)).json(),
      images: bundledImages,
    },
  };
  // For the end-to-end tests and the browser console.
  window.preview = {services, setDeviceState};
  AppRegistry.registerComponent('main', () => App);
  AppRegistry.runApplication('main', {rootTag, initialProps: {services}});
  if (!getDeviceState().skipsImageCache) {
    cacheBundledAssets(services).catch(() => console.warn('Some bundled assets were not cached for offline use.'));
  }
}
