import appConfig from '../../app.json';

export const appVersion = `${appConfig.expo.version} (preview)`;
