import {Platform} from 'react-native';
import ScreenBrightness from 'react-native-screen-brightness';

const ANDROID_MAX_SETTING = 255;
// WindowManager.LayoutParams.BRIGHTNESS_OVERRIDE_NONE
const ANDROID_NO_OVERRIDE = -1;

// The override applies to the app's window, which needs no permission.
const androidBrightness = {
  async readLevel() {
    const windowLevel = await ScreenBrightness.getAppBrightness();
    if (windowLevel >= 0) {
      return windowLevel;
    }
    const setting = await ScreenBrightness.getSystemBrightness();
    // Some manufacturers use a larger range, whose maximum the library does not report.
    return setting === null || setting > ANDROID_MAX_SETTING ? null : setting / ANDROID_MAX_SETTING;
  },
  overrideLevel: (level) => ScreenBrightness.setAppBrightness(level),
  restoreLevel: () => ScreenBrightness.setAppBrightness(ANDROID_NO_OVERRIDE),
};

// iOS has only the system level, so the user's own is read before the first override.
let userLevelPromise = null;

const iosBrightness = {
  readLevel: () => ScreenBrightness.getBrightness(),
  overrideLevel(level) {
    userLevelPromise ??= ScreenBrightness.getBrightness();
    return ScreenBrightness.setBrightness(level);
  },
  async restoreLevel() {
    const levelPromise = userLevelPromise;
    userLevelPromise = null;
    if (levelPromise) {
      await ScreenBrightness.setBrightness(await levelPromise);
    }
  },
};

export const brightness = Platform.OS === 'android' ? androidBrightness : iosBrightness;
