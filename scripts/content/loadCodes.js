export function loadCodes() {
  return {codes: [], codeMaps: []};
}
