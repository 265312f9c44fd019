// A layer may import only the layers after it.
const LAYERS = [
  ['src/shell'],
  ['src/navigation'],
  ['src/screens'],
  ['src/modals', 'src/components'],
  ['src/hooks', 'src/atoms'],
  ['src/services'],
  ['src/database', 'src/api'],
  ['src/models', 'src/theme', 'src/platform'],
];

const LAYER_ZONES = LAYERS.slice(0, -1).flatMap((directories, layerIndex) =>
  directories.map(directory => ({
    from: directory,
    target: LAYERS.slice(layerIndex + 1).flat(),
    except: directory === 'src/navigation' ? ['./routes.ts'] : [],
    message: `A lower layer must not import ${directory}.`,
  })),
);

const DEVICE_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@react-native-clipboard/clipboard',
  '@react-native-community/netinfo',
  '@react-native-documents/picker',
  '@react-native-firebase/*',
  'react-native-bootsplash',
  'react-native-config',
  'react-native-geolocation-service',
  'react-native-keychain',
  'react-native-maps',
  'react-native-nitro-sqlite',
  'react-native-quick-*',
  'react-native-share',
];

const IMPORT_RESTRICTIONS = {
  deviceLibraries: {
    group: [...DEVICE_LIBRARIES, '**/platform/native/*'],
    message: 'Use an interface from src/platform.',
  },
  primitiveControls: {
    group: ['/react-native'],
    importNames: [
      'Alert',
      'Button',
      'Modal',
      'Pressable',
      'Text',
      'TextInput',
      'TouchableHighlight',
      'TouchableOpacity',
    ],
    allowTypeImports: true,
    message: 'Use a shared control from src/components or src/modals.',
  },
  iconBarrel: {
    group: ['lucide-react-native'],
    importNamePattern: '^(?!default$)',
    allowTypeImports: true,
    message:
      'Import from lucide-react-native/icons/NAME; the barrel adds 1.9 MB.',
  },
  entranceRepository: {
    group: ['**/personalEntranceRepository'],
    importNames: ['upsertPersonalEntrances'],
    message: 'Only the Entrance Editor and a restore write PersonalEntrance.',
  },
  entranceService: {
    group: ['**/entranceService'],
    message: 'Only the Entrance Editor may use entranceService.',
  },
};

function restrictImportsExcept(...allowedNames) {
  const patterns = Object.entries(IMPORT_RESTRICTIONS)
    .filter(([name]) => !allowedNames.includes(name))
    .map(([, pattern]) => pattern);
  return {'@typescript-eslint/no-restricted-imports': ['error', {patterns}]};
}

const HERMES_MESSAGE = 'Hermes does not implement this API.';
const HERMES_RULES = {
  'no-restricted-globals': [
    'error',
    ...['Buffer', 'TextDecoder', 'crypto', 'structuredClone'].map(name => ({
      name,
      message: HERMES_MESSAGE,
    })),
  ],
  'no-restricted-properties': [
    'error',
    ...[
      {property: 'toSorted'},
      {property: 'isWellFormed'},
      {property: 'toWellFormed'},
      {property: 'throwIfAborted'},
      {object: 'Object', property: 'groupBy'},
      {object: 'Map', property: 'groupBy'},
      {object: 'Array', property: 'fromAsync'},
      {object: 'AbortSignal', property: 'any'},
      {object: 'AbortSignal', property: 'timeout'},
      {object: 'Intl', property: 'ListFormat'},
      {object: 'Intl', property: 'PluralRules'},
      {object: 'Intl', property: 'RelativeTimeFormat'},
      {object: 'Intl', property: 'Segmenter'},
    ].map(restriction => ({...restriction, message: HERMES_MESSAGE})),
  ],
};

const TEST_FILES = ['*.test.ts', '*.test.tsx', '*.spec.ts', '**/__tests__/**'];

module.exports = {
  root: true,
  extends: ['@react-native'],
  plugins: ['import'],
  ignorePatterns: [
    '/android/',
    '/ios/',
    '/server/',
    '/src/api/generated/',
    '!.eslintrc.js',
  ],
  reportUnusedDisableDirectives: true,
  settings: {
    'import/resolver': {typescript: true},
    'import/internal-regex': '^@/',
  },
  rules: {
    'import/order': [
      'error',
      {
        groups: [
          'builtin',
          'external',
          'internal',
          ['parent', 'sibling', 'index'],
        ],
        alphabetize: {order: 'asc', caseInsensitive: true},
        'newlines-between': 'always',
      },
    ],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      excludedFiles: TEST_FILES,
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: {
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          {allowExpressions: true},
        ],
        '@typescript-eslint/no-explicit-any': 'error',
      },
    },
    {files: ['jest.setup.js'], env: {jest: true}},
    {
      files: ['App.tsx', 'src/**/*.{ts,tsx}'],
      excludedFiles: TEST_FILES,
      rules: {
        ...HERMES_RULES,
        ...restrictImportsExcept(),
        'no-console': 'error',
        'import/no-restricted-paths': [
          'error',
          {
            zones: [
              ...LAYER_ZONES,
              {from: ['dev', 'e2e', 'benchmarks'], target: ['src', 'App.tsx']},
            ],
          },
        ],
      },
      overrides: [
        {
          files: ['src/platform/native/**/*.{ts,tsx}'],
          rules: restrictImportsExcept('deviceLibraries'),
        },
        {
          files: ['src/components/{AppText,AppTextInput,PressableSurface}.tsx'],
          rules: restrictImportsExcept('primitiveControls'),
        },
        {
          files: [
            'src/services/entranceService.ts',
            'src/services/backup/restoreService.ts',
          ],
          rules: restrictImportsExcept('entranceRepository'),
        },
        {
          files: ['src/screens/EntranceEditorScreen/**/*.{ts,tsx}'],
          rules: restrictImportsExcept('entranceService'),
        },
      ],
    },
  ],
};
