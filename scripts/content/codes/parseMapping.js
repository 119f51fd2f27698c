function createCodeMap({icd9, icd10, flag, scenario = 0, choiceList = 0}) {
  return {id: `${icd9}:${scenario}:${choiceList}:${icd10}`, icd9, icd10, flag, scenario, choiceList};
}

function parseTargets(text, billableCodes) {
  return text
    .trim()
    .split(/\s+/)
    .flatMap((target) => {
      const matches = target.endsWith('*') ? billableCodes.filter((code) => code.startsWith(target.slice(0, -1))) : [];
      // A wildcard that matches nothing stays as written, and is then reported as an unknown target.
      return matches.length > 0 ? matches : [target];
    });
}

/** Returns the codeMaps rows of icd9. docs/codes.md gives the syntax of mapping. */
export function parseMapping(icd9, mapping, billableCodes) {
  if (mapping === '~ none') {
    return [createCodeMap({icd9, icd10: '', flag: 'noMap'})];
  }
  const createRows = (text, fields) =>
    parseTargets(text, billableCodes).map((icd10) => createCodeMap({icd9, icd10, ...fields}));
  const clauses = mapping.slice(1).split(';');
  const alternatives = clauses.filter((clause) => !clause.includes('+'));
  const scenarios = clauses.filter((clause) => clause.includes('+'));
  return [
    ...alternatives.flatMap((text) => createRows(text, {flag: mapping.startsWith('=') ? 'exact' : 'approximate'})),
    ...scenarios.flatMap((scenario, scenarioIndex) =>
      scenario
        .split('+')
        .flatMap((text, listIndex) =>
          createRows(text, {flag: 'combination', scenario: scenarioIndex + 1, choiceList: listIndex + 1}),
        ),
    ),
  ];
}
