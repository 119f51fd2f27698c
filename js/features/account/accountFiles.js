/** The files in this directory belong to the account. */
export const ACCOUNT_DIRECTORY = 'account';

/**
 * Deletes the account's files whose path starts with pathPrefix, except usedPaths and their partial downloads. A file
 * that cannot be deleted is left for the cleanup at the next launch.
 */
export async function deleteUnusedFiles(files, pathPrefix, usedPaths) {
  const unusedPaths = (await files.listFiles(ACCOUNT_DIRECTORY))
    .map(({name}) => `${ACCOUNT_DIRECTORY}/${name}`)
    .filter((path) => path.startsWith(pathPrefix) && !usedPaths.some((usedPath) => path.startsWith(usedPath)));
  await Promise.allSettled(unusedPaths.map((path) => files.deleteFile(path)));
}
