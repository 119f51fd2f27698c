import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {loadContentItems} from '../loadContentItems.js';

const ARTICLE = `---
title: Hyphema
summary: Blood in the anterior chamber
subspecialty: trauma
urgency: urgent
icd10Families: [H21.0]
updated: 2027-01-09
---

## Signs

![Layered blood](hyphema.webp)
`;

function loadFile(relativePath, text) {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'canthus-content-'));
  try {
    fs.mkdirSync(path.join(directory, path.dirname(relativePath)));
    fs.writeFileSync(path.join(directory, relativePath), text);
    return loadContentItems(directory, []);
  } finally {
    fs.rmSync(directory, {recursive: true});
  }
}

const loadArticle = (text) => loadFile('conditions/hyphema.md', text);

test("takes an article's identifier and kind from its path", () => {
  expect(loadArticle(ARTICLE)).toMatchObject([{id: 'hyphema', kind: 'wiki', details: {urgency: 'urgent'}}]);
});

test('lists the images of the body as media keys', () => {
  expect(loadArticle(ARTICLE)).toMatchObject([{mediaKeys: ['hyphema.webp']}]);
});

test('reads a file saved on Windows like any other', () => {
  expect(loadArticle(`\uFEFF${ARTICLE.replaceAll('\n', '\r\n')}`)).toEqual(loadArticle(ARTICLE));
});

test('names the file and the key of an invalid value', () => {
  expect(() => loadArticle(ARTICLE.replace('urgent', 'soon'))).toThrow(/hyphema\.md.*urgency/s);
});

test('refuses an unknown key', () => {
  expect(() => loadArticle(ARTICLE.replace('title:', 'alias: x\ntitle:'))).toThrow('"alias"');
});

test("applies a list's top-level keys to each of its items", () => {
  const list = 'updated: 2027-01-09\nitems: [{id: term-uvea, title: Uvea, summary: The vascular coat}]';

  expect(loadFile('terms/u.yaml', list)).toMatchObject([{id: 'term-uvea', updatedAt: '2027-01-09T00:00:00Z'}]);
});
