// Usage: npm run build:illustrations [id ...]. Renders the named illustrations, or all, into content/images/.
import fs from 'node:fs';
import path from 'node:path';
import {createCanvas} from '@napi-rs/canvas';
import keyBy from 'lodash/keyBy.js';
import round from 'lodash/round.js';
import {requireEntry} from './common/validation.js';

const IMAGE_DIRECTORY = 'content/images';
const IMAGE_QUALITY = 86;
const THUMBNAIL_QUALITY = 80;
const THUMBNAIL_WIDTH = 480;
const LABEL_DECIMALS = 4;

// Each renderer is a directory whose index.js exports ILLUSTRATIONS: {id, directoryName, render}[].
async function loadIllustrations() {
  const moduleUrls = fs
    .readdirSync(import.meta.dirname)
    .map((name) => new URL(`${name}/index.js`, import.meta.url))
    .filter((url) => fs.existsSync(url));
  const modules = await Promise.all(moduleUrls.map((url) => import(url)));
  return modules.flatMap(({ILLUSTRATIONS}) => ILLUSTRATIONS);
}

function createThumbnail(canvas) {
  const thumbnail = createCanvas(THUMBNAIL_WIDTH, Math.round((THUMBNAIL_WIDTH * canvas.height) / canvas.width));
  const context = thumbnail.getContext('2d');
  context.imageSmoothingQuality = 'high';
  context.drawImage(canvas, 0, 0, thumbnail.width, thumbnail.height);
  return thumbnail;
}

async function writeIllustration({id, directoryName, render, hasThumbnail = true, imageQuality = IMAGE_QUALITY}) {
  const {canvas, labels} = await render();
  const basePath = path.join(IMAGE_DIRECTORY, directoryName, id);
  fs.mkdirSync(path.dirname(basePath), {recursive: true});
  fs.writeFileSync(`${basePath}.webp`, await canvas.encode('webp', imageQuality));
  if (hasThumbnail) {
    fs.writeFileSync(`${basePath}-thumbnail.webp`, await createThumbnail(canvas).encode('webp', THUMBNAIL_QUALITY));
  }
  if (labels) {
    const roundedLabels = labels.map((label) => ({
      ...label,
      x: round(label.x, LABEL_DECIMALS),
      y: round(label.y, LABEL_DECIMALS),
    }));
    fs.writeFileSync(`${basePath}.labels.json`, `${JSON.stringify(roundedLabels, null, 2)}\n`);
  }
  console.log(`${id}: ${fs.statSync(`${basePath}.webp`).size} bytes`);
}

const illustrationsById = keyBy(await loadIllustrations(), 'id');
const requestedIds = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(illustrationsById);
for (const illustration of requestedIds.map((id) => requireEntry(illustrationsById, 'illustration id', id))) {
  await writeIllustration(illustration);
}
