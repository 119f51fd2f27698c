// Usage: npm run bundle:ios or bundle:android. Bundles the app as a release build does, compiles the bundle with
// Hermes, and fails if it includes a module from dev/.
import fs from 'node:fs';
import {execa} from 'execa';

const HERMES_DIRECTORIES = {linux: 'linux64-bin', darwin: 'osx-bin', win32: 'win64-bin'};

const platform = process.argv[2];
const outputDirectory = `build/${platform}`;
const bundlePath = `${outputDirectory}/main.jsbundle`;
// The bundle is a check and is never shipped, so it needs no server address.
const env = {CANTHUS_OFFLINE_RELEASE: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1'};
const runCommand = execa({stdio: 'inherit', preferLocal: true, env});

fs.mkdirSync(outputDirectory, {recursive: true});
await runCommand`expo export:embed --platform ${platform} --dev false --minify false --entry-file index.js
  --bundle-output ${bundlePath} --sourcemap-output ${bundlePath}.map --assets-dest ${outputDirectory}`;

const {sources} = JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8'));
const developmentSources = sources.filter((source) => source.replace(process.cwd(), '').startsWith('/dev/'));
if (developmentSources.length > 0) {
  throw new Error(`The ${platform} bundle includes development modules: ${developmentSources.join(', ')}`);
}

const compilerPath = `node_modules/hermes-compiler/hermesc/${HERMES_DIRECTORIES[process.platform]}/hermesc`;
await runCommand`${compilerPath} -O -w -emit-binary -out ${outputDirectory}/main.hbc ${bundlePath}`;
console.log(`Compiled ${sources.length} modules to ${outputDirectory}/main.hbc`);
