import {parseAt} from '../sourceFiles.js';
import {expandStem} from './expandStem.js';

const LINE_PATTERN =
  /^(?<code>[A-Z\d]{3,4}(?:[.-][A-Z\d]{1,4})?) (?<template>[^@=~]+?)(?<axisNames>(?: @\w+)*)(?: (?<mapping>[=~] .+))?$/;

export function isRange(code) {
  return code.includes('-');
}

/** Calls parseLine for each line of source that is not blank or a comment, and names the line in any error. */
export function parseLines(fileName, source, parseLine) {
  return source
    .split('\n')
    .map((line) => line.trim())
    .flatMap((line, index) =>
      line === '' || line.startsWith('#') ? [] : parseAt(`${fileName}:${index + 1}`, () => parseLine(line)),
    );
}

function findAxis(axesByName, name) {
  if (!axesByName.has(name)) {
    throw new Error(`unknown axis "${name}"`);
  }
  return axesByName.get(name);
}

/** Returns {code, title, blockCode, mapping} for each code that source declares or derives through an axis. */
export function parseCodeFile(fileName, source, axesByName) {
  const derivedEntries = new Map();
  let blockCode = null;
  return parseLines(fileName, source, (line) => {
    const match = LINE_PATTERN.exec(line);
    if (!match) {
      throw new Error(`expected "CODE TITLE", then optional axes or a mapping, but found "${line}"`);
    }
    const {code, template, axisNames, mapping} = match.groups;
    const axes = (axisNames.match(/\w+/g) ?? []).map((name) => findAxis(axesByName, name));
    if (isRange(code)) {
      blockCode = code;
    }
    const newEntries = [];
    for (const expansion of expandStem(code, template, axes)) {
      // A later line corrects a derived title that the official wording makes irregular.
      if (derivedEntries.has(expansion.code)) {
        derivedEntries.get(expansion.code).title = expansion.title;
      } else {
        newEntries.push({...expansion, blockCode, mapping});
      }
    }
    if (axes.length > 0) {
      newEntries.forEach((entry) => derivedEntries.set(entry.code, entry));
    }
    return newEntries;
  });
}
