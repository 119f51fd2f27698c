/** Leaves a marker in the document for the end-to-end tests. */
export function KeepAwake() {
  return <span hidden data-testid="keep-awake" />;
}
