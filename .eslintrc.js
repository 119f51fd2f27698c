// Imports point one way: entry points, navigation, features, then the shared directories.
function restrictImports(directoryNames) {
  const group = directoryNames.flatMap((name) => [`**/../${name}`, `**/../${name}/**`]);
  return {'no-restricted-imports': ['error', {patterns: [{group, message: 'See docs/architecture.md.'}]}]};
}

module.exports = {
  root: true,
  extends: ['@react-native'],
  plugins: ['import'],
  env: {es2022: true},
  ignorePatterns: ['android/', 'ios/', 'build/', 'content/dist/', 'coverage/', 'test-results/', '*.d.ts'],
  settings: {'import/ignore': ['node_modules']},
  rules: {
    eqeqeq: ['error', 'always', {null: 'ignore'}],
    'no-unused-vars': ['error', {ignoreRestSiblings: true}],
    'import/named': 'error',
    'import/no-cycle': ['error', {ignoreExternal: true}],
    'import/no-duplicates': 'error',
    'react/no-unstable-nested-components': ['error', {allowAsProps: true}],
  },
  overrides: [
    {files: ['dev/**', 'e2e/**'], env: {browser: true, node: true}},
    {files: ['scripts/**', '**/__tests__/**'], env: {node: true}},
    {files: ['js/**'], excludedFiles: ['**/__tests__/**'], rules: restrictImports(['dev', 'native'])},
    {
      files: ['js/features/**'],
      excludedFiles: ['**/__tests__/**'],
      rules: restrictImports(['dev', 'native', 'navigation']),
    },
    {
      files: ['js/{api,components,database,format,locales,services,state,theme}/**'],
      excludedFiles: ['**/__tests__/**'],
      rules: restrictImports(['dev', 'native', 'navigation', 'features']),
    },
    {
      files: ['js/features/calculators/formulas/**'],
      rules: {'no-restricted-imports': ['error', {patterns: ['react', 'react-*']}]},
    },
  ],
};
