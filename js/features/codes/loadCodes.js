import {findListEntries} from '../../database/listEntries';
import {isEyeCode} from '../../database/search/eyeCodes';
import {isRange, normalizeCode} from './codeFormat';
import {findCode, isCodeSetComplete, listArticleIds, listChapters, listChildCodes} from './codeRepository';
import {isBuildable, loadCandidates} from './codeBuilder';
import {loadConversion} from './conversion';

const EYE_CHAPTER_CODES = {icd10: 'H00-H59', icd9: '360-379'};

/** Resolves to the first level of browsing: the eye chapter's children, then the other chapters. */
export async function loadOutline(database, system) {
  const eyeChapterCode = EYE_CHAPTER_CODES[system];
  const [eyeCodes, chapters, isComplete] = await Promise.all([
    listChildCodes(database, {system, code: eyeChapterCode}),
    listChapters(database, system),
    isCodeSetComplete(database, system),
  ]);
  // An official import updates the release of codes, but not of chapters and blocks.
  const firstEyeCategory = await findCode(database, system, eyeChapterCode.split('-')[0]);
  return {
    eyeChapterCode,
    eyeCodes,
    otherChapters: chapters.filter(({code}) => code !== eyeChapterCode),
    release: firstEyeCategory?.release ?? '',
    isComplete,
  };
}

/** Resolves to everything that the screen of one code shows, or to null for an unknown code. */
export async function loadCodeDetails(database, system, text) {
  const code = await findCode(database, system, normalizeCode(system, text));
  if (!code) {
    return null;
  }
  const isIcd10Code = system === 'icd10' && !isRange(code.code);
  const isSubcategory = isIcd10Code && !code.billable && code.code.includes('.');
  const [parent, children, candidates, conversion, articleIds, isComplete] = await Promise.all([
    findCode(database, system, code.parentCode),
    listChildCodes(database, code),
    isSubcategory ? loadCandidates(database, [code.code]) : [],
    system === 'icd9' && code.billable ? loadConversion(database, code) : null,
    isIcd10Code ? listArticleIds(database, code.code) : [],
    isCodeSetComplete(database, system),
  ]);
  return {
    code,
    parent,
    children,
    candidates: isBuildable(candidates) ? candidates : null,
    conversion,
    articles: await findListEntries(database, articleIds),
    mayLackChildren: !isComplete && !code.billable && !isEyeCode(code),
  };
}
