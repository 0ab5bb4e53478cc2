import reactNativeConfig from '@react-native/eslint-config/flat'
import boundaries from 'eslint-plugin-boundaries'
import typescriptEslint from 'typescript-eslint'

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**']

const IMPORTABLE_LAYERS = {
  app: ['screens', 'features', 'entities', 'shared'],
  screens: ['features', 'entities', 'shared'],
  features: ['entities', 'shared'],
  entities: ['shared'],
  shared: ['shared'],
  native: ['shared'],
}

// Metro does not tree-shake, so each of these root imports would add about 1.6 MB.
const ROOT_IMPORT_BANS = [
  { name: 'lucide-react-native', allowTypeImports: true, message: 'Import lucide-react-native/icons/<name>.' },
  { name: 'victory-native', allowTypeImports: true, message: 'Import victory-native/lib/components/<name>.' },
]

const ADAPTER_ONLY_PACKAGES = [
  '@notifee/react-native',
  '@react-native-community/netinfo',
  '@react-native-documents/picker',
  '@react-native-ml-kit/text-recognition',
  'react-native-blob-util',
  'react-native-bootsplash',
  'react-native-date-picker',
  'react-native-device-info',
  'react-native-geolocation-service',
  'react-native-health',
  'react-native-health-connect',
  'react-native-html-to-pdf',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-maps',
  'react-native-pdf',
  'react-native-permissions',
  'react-native-share',
  'react-native-vision-camera',
  'react-native-webview',
]

export default [
  { ignores: ['android', 'ios', 'build', 'server', 'test-results', '**/*.generated.ts'] },
  ...reactNativeConfig,
  { rules: { curly: ['error', 'multi-line'] } },
  {
    files: ['**/*.{ts,tsx,mts}'],
    languageOptions: { parser: typescriptEslint.parser },
  },
  {
    files: ['{src,dev}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/consistent-type-assertions': ['error', { assertionStyle: 'never' }],
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    plugins: { boundaries },
    settings: {
      'import/resolver': { typescript: true },
      'boundaries/elements': [
        ...['app', 'native'].map(type => ({ type, pattern: `src/${type}` })),
        ...['screens', 'features', 'entities', 'shared'].map(type => ({ type, pattern: `src/${type}/*` })),
        { type: 'development', pattern: '{dev,e2e,test}' },
      ],
    },
    rules: {
      'boundaries/dependencies': [
        'error',
        {
          default: 'disallow',
          policies: Object.entries(IMPORTABLE_LAYERS).map(([layer, importableLayers]) => ({
            from: { element: { type: layer } },
            allow: { to: { element: { type: importableLayers, fileInternalPath: 'index.ts' } } },
          })),
        },
      ],
      'no-restricted-imports': [
        'error',
        {
          paths: ROOT_IMPORT_BANS,
          patterns: [{ group: ADAPTER_ONLY_PACKAGES, message: 'Import this in src/native only.' }],
        },
      ],
      // Node and Chromium have these and Hermes does not, so no test can catch their use.
      'no-restricted-globals': ['error', 'crypto', 'document', 'localStorage', 'structuredClone', 'URL', 'window'],
      'no-restricted-properties': [
        'error',
        { object: 'AbortSignal', property: 'timeout' },
        { object: 'Intl', allowProperties: ['NumberFormat'] },
        { object: 'formData', property: 'set' },
        { object: 'Date', property: 'now', message: 'Use device.clock or useNow.' },
      ],
      'react-native/no-raw-text': 'error',
    },
  },
  {
    files: ['src/native/**'],
    rules: { 'no-restricted-imports': ['error', { paths: ROOT_IMPORT_BANS }] },
  },
]
