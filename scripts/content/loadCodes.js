import fs from 'node:fs';
import path from 'node:path';
import {linkHierarchy} from './codes/linkHierarchy.js';
import {parseCodeFile, parseLines} from './codes/parseCodeFile.js';
import {parseMapping} from './codes/parseMapping.js';
import {listFiles, parseAt, readDataFile} from './sourceFiles.js';

const RELEASES = {icd10: 'FY2027', icd9: 'v32'};

function loadAxes(filePath) {
  const {next, seventh} = readDataFile(filePath);
  const listAxes = (group, isSeventhCharacter) =>
    Object.entries(group).map(([name, texts]) => [name, {isSeventhCharacter, texts}]);
  return new Map([...listAxes(next, false), ...listAxes(seventh, true)]);
}

function loadEntries(systemDirectory, axesByName) {
  const entries = listFiles(systemDirectory, ['.txt']).flatMap((filePath) =>
    parseCodeFile(filePath, fs.readFileSync(filePath, 'utf8'), axesByName),
  );
  return parseAt(systemDirectory, () => linkHierarchy(entries));
}

function createCode(system, {code, title, parentCode, billable}) {
  return {id: `${system}:${code}`, system, code, title, parentCode, billable, aliases: [], release: RELEASES[system]};
}

function findCode(codesById, id) {
  if (!codesById.has(id)) {
    throw new Error(`unknown code "${id}"`);
  }
  return codesById.get(id);
}

function loadAliases(filePath, codesById) {
  return parseLines(filePath, fs.readFileSync(filePath, 'utf8'), (line) => {
    const [icd10Codes, icd9Codes, names] = line.split('|');
    if (!names) {
      throw new Error(`expected "ICD-10 CODES | ICD-9 CODES | ALIASES", but found "${line}"`);
    }
    const listIds = (system, text) => (text.match(/\S+/g) ?? []).map((code) => `${system}:${code}`);
    const aliases = names.split(';').map((name) => name.trim());
    const ids = [...listIds('icd10', icd10Codes), ...listIds('icd9', icd9Codes)];
    return ids.map((id) => ({code: findCode(codesById, id), aliases}));
  });
}

/** Expands the code set in contentDirectory into the snapshot's `codes` and `codeMaps`. */
export function loadCodes(contentDirectory) {
  const directory = path.join(contentDirectory, 'codes');
  if (!fs.existsSync(directory)) {
    return {codes: [], codeMaps: []};
  }
  const axesByName = loadAxes(path.join(directory, 'axes.yaml'));
  const icd10Entries = loadEntries(path.join(directory, 'icd10'), axesByName);
  const icd9Entries = loadEntries(path.join(directory, 'icd9'), axesByName);
  const codes = [
    ...icd10Entries.map((entry) => createCode('icd10', entry)),
    ...icd9Entries.map((entry) => createCode('icd9', entry)),
  ];
  const codesById = new Map(codes.map((code) => [code.id, code]));
  for (const {code, aliases} of loadAliases(path.join(directory, 'aliases.txt'), codesById)) {
    code.aliases.push(...aliases);
  }

  const billableCodes = icd10Entries.filter(({billable}) => billable).map(({code}) => code);
  const codeMaps = icd9Entries
    .filter(({billable}) => billable)
    .flatMap(({code, mapping}) =>
      parseAt(`mapping of icd9:${code}`, () => {
        if (!mapping) {
          throw new Error('a billable code needs a mapping');
        }
        const rows = parseMapping(code, mapping, billableCodes);
        rows.filter(({icd10}) => icd10).forEach(({icd10}) => findCode(codesById, `icd10:${icd10}`));
        return rows;
      }),
    );
  return {codes, codeMaps};
}
