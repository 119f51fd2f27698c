import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {loadDdxRules} from '../loadDdxRules.js';

let contentDirectory;

beforeEach(() => {
  contentDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'canthus-ddx-'));
  fs.mkdirSync(path.join(contentDirectory, 'ddx/rules'), {recursive: true});
  fs.copyFileSync('content/ddx/vocabulary.json', path.join(contentDirectory, 'ddx/vocabulary.json'));
});

afterEach(() => fs.rmSync(contentDirectory, {recursive: true}));

function loadProfile(profile) {
  fs.writeFileSync(path.join(contentDirectory, 'ddx/rules/test.yaml'), JSON.stringify({scleritis: profile}));
  return loadDdxRules(contentDirectory);
}

test('frequency scales the weights of findings but not of the course', () => {
  expect(loadProfile({frequency: 'rare', typical: ['pain'], usualCourse: ['days']})).toEqual([
    {id: 'scleritis:typical', conditionId: 'scleritis', findings: ['pain'], weight: 0.42},
    {id: 'scleritis:usualCourse', conditionId: 'scleritis', findings: ['days'], weight: 1},
  ]);
});

test('a hallmark adds its broader finding as typical', () => {
  expect(loadProfile({frequency: 'common', hallmark: ['severe-pain']})).toMatchObject([
    {findings: ['severe-pain'], weight: 1},
    {findings: ['pain'], weight: 0.6},
  ]);
});

test('rejects a finding outside the vocabulary', () => {
  expect(() => loadProfile({frequency: 'common', typical: ['pian']})).toThrow(
    /scleritis.*"pian" is not in the vocabulary/,
  );
});

test('rejects a finding in two tiers', () => {
  expect(() => loadProfile({frequency: 'common', hallmark: ['pain'], typical: ['pain']})).toThrow('more than once');
});
