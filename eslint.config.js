const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const { configs: typescriptConfigs } = require('typescript-eslint');

const DEV_ONLY_IMPORTS = {
  group: ['**/dev/**', 'react-native-web', 'react-dom', 'leaflet', 'idb-keyval'],
  message: 'The phone app imports no dev or browser module. Pass it in from the dev entry point.',
};
const ADAPTER_ONLY_IMPORTS = {
  group: [
    'react-native-maps',
    'expo-secure-store',
    'expo-file-system',
    'expo-sharing',
    'expo-notifications',
    '@react-native-community/datetimepicker',
    '@sentry/*',
  ],
  message: 'Only src/adapters imports this module. Use it through useDependencies.',
};
const API_IMPORTS = {
  group: ['**/api-client', '**/*.api'],
  message: 'A screen or component calls the API through a hook.',
};
const ICON_ROOT_IMPORT = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message: 'The package root bundles every icon. Import lucide-react-native/icons/<name>.',
};

const restrictImports = (...patterns) => ({
  '@typescript-eslint/no-restricted-imports': ['error', { paths: [ICON_ROOT_IMPORT], patterns }],
});

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '.local/', 'backend/', 'dev/public/', 'dev/test-results/', '**/*.gen.ts']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...typescriptConfigs.recommended.at(-1).rules,
      'no-empty': 'error',
      // The type checker covers these, and they parse every imported package.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['frontend/**/*.{ts,tsx}'], rules: { 'no-console': 'error', ...restrictImports(DEV_ONLY_IMPORTS) } },
  {
    files: ['frontend/src/**/*.{ts,tsx}'],
    ignores: ['frontend/src/adapters/**'],
    rules: restrictImports(DEV_ONLY_IMPORTS, ADAPTER_ONLY_IMPORTS),
  },
  {
    files: ['frontend/src/**/{screens,components}/**/*.tsx'],
    rules: restrictImports(DEV_ONLY_IMPORTS, ADAPTER_ONLY_IMPORTS, API_IMPORTS),
  },
]);
