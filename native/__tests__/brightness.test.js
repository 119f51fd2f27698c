function loadBrightness(platformName, nativeModule) {
  jest.resetModules();
  jest.doMock('react-native', () => ({Platform: {OS: platformName}, NativeModules: {ScreenBrightness: nativeModule}}));
  return require('../brightness').brightness;
}

function loadIosBrightness(initialLevel) {
  let systemLevel = initialLevel;
  return loadBrightness('ios', {
    getBrightness: async () => systemLevel,
    setBrightness: async (level) => (systemLevel = level),
  });
}

function loadAndroidBrightness(setting) {
  let windowLevel = -1;
  return loadBrightness('android', {
    getSystemBrightness: async () => setting,
    getAppBrightness: async () => windowLevel,
    setAppBrightness: async (level) => (windowLevel = level),
  });
}

describe.each([
  ['iOS', () => loadIosBrightness(0.4)],
  ['Android', () => loadAndroidBrightness(102)],
])('brightness on %s', (_, loadDimBrightness) => {
  test('reads the overriding level', async () => {
    const brightness = loadDimBrightness();

    await brightness.overrideLevel(1);

    expect(await brightness.readLevel()).toBe(1);
  });

  test("restores the user's level after repeated overrides", async () => {
    const brightness = loadDimBrightness();
    await brightness.overrideLevel(0.8);
    await brightness.overrideLevel(1);

    await brightness.restoreLevel();

    expect(await brightness.readLevel()).toBe(0.4);
  });

  test('keeps the level when there is no override to restore', async () => {
    const brightness = loadDimBrightness();

    await brightness.restoreLevel();

    expect(await brightness.readLevel()).toBe(0.4);
  });
});

test.each([null, 1024])('the Android setting %p is an unknown level', async (setting) => {
  expect(await loadAndroidBrightness(setting).readLevel()).toBeNull();
});
