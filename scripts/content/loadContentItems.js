import path from 'node:path';
import {parseContentItem} from './itemSchema.js';
import {findMarkdownReferences} from './markdownReferences.js';
import {listFiles, parseAt, readDataFile, readMarkdownFile} from './sourceFiles.js';

const KIND_BY_DIRECTORY = {
  conditions: 'wiki',
  drugs: 'drug',
  workups: 'workup',
  treatments: 'treatment',
  atlas: 'atlas',
  diagrams: 'diagram',
  terms: 'term',
  acronyms: 'acronym',
  eponyms: 'eponym',
  genes: 'gene',
  mnemonics: 'mnemonic',
  journals: 'journal',
  education: 'education',
  'symptom-cards': 'symptomCard',
};
const LABELED_IMAGE_KINDS = ['atlas', 'diagram'];
const IMAGE_DETAIL_KEYS = ['imageKey', 'normalImageKey', 'affectedImageKey', 'thumbnailKey'];

// A Markdown file is one record. A YAML file has `items`; its other top-level keys are defaults for each of them.
function readRecords(filePath) {
  if (path.extname(filePath) === '.md') {
    return [readMarkdownFile(filePath)];
  }
  const {items, ...defaults} = readDataFile(filePath);
  if (!Array.isArray(items)) {
    throw new Error(`${filePath}: "items" must be a list`);
  }
  return items.map((item) => ({...defaults, ...item}));
}

// Labels come from the record (a photograph) or from the file that the renderer wrote beside the image.
function addImageDetails(record, images) {
  const imageKey = record.imageKey ?? `${record.id}.webp`;
  const image = images.find(({key}) => key === imageKey);
  if (!image) {
    throw new Error(`image "${imageKey}" does not exist`);
  }
  return {
    thumbnailKey: `${record.id}-thumbnail.webp`,
    credit: 'Illustration',
    ...record,
    imageKey,
    width: image.width,
    height: image.height,
    labels: record.labels ?? readDataFile(path.join(path.dirname(image.filePath), `${record.id}.labels.json`)),
  };
}

function createContentItem(kind, record, images) {
  const item = parseContentItem(kind, LABELED_IMAGE_KINDS.includes(kind) ? addImageDetails(record, images) : record);
  const detailKeys = IMAGE_DETAIL_KEYS.map((key) => item.details[key]).filter(Boolean);
  return {...item, mediaKeys: [...new Set([...detailKeys, ...findMarkdownReferences(item.bodyMd).imageKeys])]};
}

// In lists, a condition shows the thumbnail of the first plate that is mainly about it.
function addPlateThumbnail(item, items) {
  const plate = items.find(({kind, details}) => kind === 'atlas' && details.conditionIds?.[0] === item.id);
  if (!plate || item.details.thumbnailKey) {
    return item;
  }
  const {thumbnailKey} = plate.details;
  return {...item, details: {...item.details, thumbnailKey}, mediaKeys: [...item.mediaKeys, thumbnailKey]};
}

export function loadContentItems(contentDirectory, images) {
  const items = Object.entries(KIND_BY_DIRECTORY).flatMap(([directoryName, kind]) =>
    listFiles(path.join(contentDirectory, directoryName), ['.md', '.yaml']).flatMap((filePath) =>
      readRecords(filePath).map((record) =>
        parseAt(`${filePath} (${record.id})`, () => createContentItem(kind, record, images)),
      ),
    ),
  );
  return items.map((item) => (item.kind === 'wiki' ? addPlateThumbnail(item, items) : item));
}
