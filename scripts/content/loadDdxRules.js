export function loadDdxRules() {
  return [];
}
