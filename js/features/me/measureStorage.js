import sumBy from 'lodash/sumBy';
import {SYNCED_IMAGE_DIRECTORY} from '../../services/images';
import {PHOTO_DIRECTORY} from '../camera/photoRepository';
import {DOWNLOAD_DIRECTORY} from '../media/downloads/downloadRepository';

async function measureDatabase({database}) {
  const [{page_count: pageCount}] = await database.queryRows('PRAGMA page_count');
  const [{page_size: pageSize}] = await database.queryRows('PRAGMA page_size');
  return pageCount * pageSize;
}

const measureDirectory = async ({files}, directory) => sumBy(await files.listFiles(directory), 'size');

/** `route` is the screen where the user can delete a category's files. */
const CATEGORIES = [
  {key: 'database', icon: 'book-open-page-variant-outline', tone: 'primary'},
  {key: 'images', icon: 'image-multiple-outline', tone: 'warning', directory: SYNCED_IMAGE_DIRECTORY},
  {key: 'photos', icon: 'camera-outline', tone: 'info', directory: PHOTO_DIRECTORY, route: 'Photos'},
  {key: 'downloads', icon: 'tray-arrow-down', tone: 'violet', directory: DOWNLOAD_DIRECTORY, route: 'Downloads'},
];

/** Resolves to {categories, usedBytes, freeBytes}. Each category has its byteCount. */
export async function measureStorage(services) {
  const categories = await Promise.all(
    CATEGORIES.map(async (category) => ({
      ...category,
      byteCount: await (category.directory
        ? measureDirectory(services, category.directory)
        : measureDatabase(services)),
    })),
  );
  return {categories, usedBytes: sumBy(categories, 'byteCount'), freeBytes: await services.files.getFreeBytes()};
}
