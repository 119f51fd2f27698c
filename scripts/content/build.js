import {createHash} from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
// tsx loads the app's modules as CommonJS, which have only a default export here.
import searchModule from '../../js/database/search/searchData.js';
import {buildSnapshot} from './buildSnapshot.js';

const CONTENT_DIRECTORY = 'content';
const OUTPUT_DIRECTORY = path.join(CONTENT_DIRECTORY, 'dist');

// Bundlers include only the assets that a module imports statically.
function createImagesModule(images) {
  const imports = images.map(({filePath}, index) => {
    const importPath = path.relative(OUTPUT_DIRECTORY, filePath).split(path.sep).join('/');
    return `import image${index} from '${importPath}';`;
  });
  const entries = images.map(
    ({key, width, height}, index) => `  '${key}': {asset: image${index}, width: ${width}, height: ${height}},`,
  );
  return [...imports, '', 'export const bundledImages = {', ...entries, '};', ''].join('\n');
}

function writeOutput({snapshot, images}) {
  const snapshotJson = JSON.stringify(snapshot);
  const snapshotHash = createHash('sha256').update(snapshotJson).digest('hex');
  const searchData = searchModule.createSearchData(snapshot);
  fs.mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
  fs.writeFileSync(path.join(OUTPUT_DIRECTORY, 'snapshot.json'), snapshotJson);
  fs.writeFileSync(path.join(OUTPUT_DIRECTORY, 'app-snapshot.json'), JSON.stringify({...snapshot, searchData}));
  fs.writeFileSync(path.join(OUTPUT_DIRECTORY, 'manifest.json'), JSON.stringify({snapshotHash}));
  fs.writeFileSync(path.join(OUTPUT_DIRECTORY, 'images.js'), createImagesModule(images));
}

try {
  const content = buildSnapshot(CONTENT_DIRECTORY);
  writeOutput(content);
  const counts = Object.entries({...content.snapshot, images: content.images});
  console.log(`Built ${counts.map(([name, rows]) => `${rows.length} ${name}`).join(', ')}`);
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
