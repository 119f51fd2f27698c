// An Expo config plugin that signs Android releases with the upload key that Gradle properties name. Expo's template
// signs them with its public debug key.
const {withAppBuildGradle} = require('expo/config-plugins');

const RELEASE_SIGNING_STATEMENT = 'signingConfig signingConfigs.release';
const TEMPLATE_SIGNING_PATTERN = /(?<=release \{\s+)(\/\/.*\s+)*signingConfig signingConfigs\.debug/;

const SIGNING_CONFIGS_START = `signingConfigs {
        release {
            if (project.hasProperty('CANTHUS_UPLOAD_STORE_FILE')) {
                storeFile file(CANTHUS_UPLOAD_STORE_FILE)
                storePassword CANTHUS_UPLOAD_STORE_PASSWORD
                keyAlias CANTHUS_UPLOAD_KEY_ALIAS
                keyPassword CANTHUS_UPLOAD_KEY_PASSWORD
            }
        }`;

function addUploadKey(buildGradle) {
  if (buildGradle.includes(RELEASE_SIGNING_STATEMENT)) {
    return buildGradle;
  }
  if (!TEMPLATE_SIGNING_PATTERN.test(buildGradle)) {
    throw new Error('android/app/build.gradle has no release build type with "signingConfig signingConfigs.debug"');
  }
  return buildGradle
    .replace(TEMPLATE_SIGNING_PATTERN, RELEASE_SIGNING_STATEMENT)
    .replace('signingConfigs {', SIGNING_CONFIGS_START);
}

module.exports = (config) =>
  withAppBuildGradle(config, (gradleConfig) => {
    gradleConfig.modResults.contents = addUploadKey(gradleConfig.modResults.contents);
    return gradleConfig;
  });
