import fs from 'node:fs';
import withUploadKey from '../plugins/withUploadKey';

jest.mock('expo/config-plugins', () => ({withAppBuildGradle: (config, modifyConfig) => modifyConfig(config)}));

const TEMPLATE = `
    signingConfigs {
        debug {
        }
    }
    buildTypes {
        debug {
            signingConfig signingConfigs.debug
        }
        release {
            // A comment.
            signingConfig signingConfigs.debug
        }
    }`;

const applyPlugin = (contents) => withUploadKey({modResults: {contents}}).modResults.contents;

const listSigningConfigsByBuildType = (contents) =>
  Object.fromEntries(
    [...contents.matchAll(/(\w+) \{\s+signingConfig signingConfigs\.(\w+)/g)].map((match) => match.slice(1)),
  );

test('signs only the release build type with the upload key', () => {
  expect(listSigningConfigsByBuildType(applyPlugin(TEMPLATE))).toEqual({debug: 'debug', release: 'release'});
});

test('reads the keystore from a Gradle property', () => {
  expect(applyPlugin(TEMPLATE)).toContain('storeFile file(CANTHUS_UPLOAD_STORE_FILE)');
});

test('has already been applied to the committed project', () => {
  const contents = fs.readFileSync('android/app/build.gradle', 'utf8');

  expect(applyPlugin(contents)).toBe(contents);
});

test('rejects a template that signs releases in another way', () => {
  expect(() => applyPlugin('android {}')).toThrow('has no release build type');
});
