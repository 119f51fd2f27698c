import fs from 'node:fs';
import path from 'node:path';
import matter from 'gray-matter';
import YAML from 'yaml';
import {z} from 'zod';

/** Returns the sorted paths of the files under directory, at any depth, that end in one of extensions. */
export function listFiles(directory, extensions) {
  if (!fs.existsSync(directory)) {
    return [];
  }
  return fs
    .readdirSync(directory, {recursive: true})
    .filter((relativePath) => extensions.includes(path.extname(relativePath)))
    .sort()
    .map((relativePath) => path.join(directory, relativePath));
}

/** Calls parse and prefixes the message of any error that it throws with location. */
export function parseAt(location, parse) {
  try {
    return parse();
  } catch (error) {
    const message = error instanceof z.ZodError ? z.prettifyError(error) : error.message;
    throw new Error(`${location}: ${message}`, {cause: error});
  }
}

/** Reads a YAML or JSON file. */
export function readDataFile(filePath) {
  return parseAt(filePath, () => YAML.parse(fs.readFileSync(filePath, 'utf8')));
}

/** Reads a Markdown file as its front matter, `id` (the file name) and `body`. */
export function readMarkdownFile(filePath) {
  const source = fs.readFileSync(filePath, 'utf8').replaceAll('\r\n', '\n');
  const {data, content} = parseAt(filePath, () => matter(source, {engines: {yaml: YAML.parse}}));
  return {...data, id: path.basename(filePath, '.md'), body: content};
}
