// An Expo config plugin. From Android 12, allowBackup="false" no longer stops device-to-device transfer, which would
// copy the private photos; these extraction rules do.
const fs = require('node:fs');
const path = require('node:path');
const {AndroidConfig, withAndroidManifest, withDangerousMod} = require('expo/config-plugins');

const EXCLUSIONS = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `    <exclude domain="${domain}" path="." />`)
  .join('\n');

const RULES_XML = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUSIONS}
  </cloud-backup>
  <device-transfer>
${EXCLUSIONS}
  </device-transfer>
</data-extraction-rules>
`;

function referenceRules(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
  return config;
}

function writeRules(config) {
  const directory = path.join(config.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  fs.mkdirSync(directory, {recursive: true});
  fs.writeFileSync(path.join(directory, 'data_extraction_rules.xml'), RULES_XML);
  return config;
}

module.exports = (config) => withDangerousMod(withAndroidManifest(config, referenceRules), ['android', writeRules]);
