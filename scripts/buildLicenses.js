// Usage: npm run generate:licenses. Writes the license of each dependency in package.json for the Licenses screen.
import fs from 'node:fs';
import path from 'node:path';

const OUTPUT_PATH = 'js/features/me/licenses.json';

// License files are wrapped at 80 columns, which is wider than a phone.
function unwrapParagraphs(text) {
  const paragraphs = text.trim().split(/\n\s*\n/);
  return paragraphs.map((paragraph) => paragraph.replace(/\s+/g, ' ').trim()).join('\n\n');
}

function readLicense(name) {
  const directory = path.join('node_modules', name);
  const readFile = (fileName) => fs.readFileSync(path.join(directory, fileName), 'utf8');
  const fileNames = fs.readdirSync(directory).filter((fileName) => /^licen[cs]e/i.test(fileName));
  const {license} = JSON.parse(readFile('package.json'));
  return {name, license, text: unwrapParagraphs(fileNames.map(readFile).join('\n\n'))};
}

const {dependencies} = JSON.parse(fs.readFileSync('package.json', 'utf8'));
fs.writeFileSync(OUTPUT_PATH, `${JSON.stringify(Object.keys(dependencies).map(readLicense), null, 2)}\n`);
