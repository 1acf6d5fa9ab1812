const reactNativeConfig = require('@react-native/eslint-config/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

module.exports = [
  {
    ignores: [
      'android/',
      'ios/',
      'server/',
      'build/',
      'vendor/',
      'src/api/generated/',
    ],
  },
  ...reactNativeConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      'no-empty': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'error',
      'no-restricted-globals': [
        'error',
        {
          name: 'URL',
          message:
            "React Native's URL does not validate. Import URL from react-native-url-polyfill.",
        },
      ],
      'no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'react-native',
              importNames: ['Alert', 'Modal'],
              message:
                'Alert and Modal draw above every overlay of the app. Use Sheet.',
            },
            {
              name: 'react',
              importNames: [
                'startTransition',
                'useDeferredValue',
                'useTransition',
              ],
              message:
                'FlashList mutates its state while rendering, so an interrupted render crashes it.',
            },
            {
              name: 'lucide-react-native',
              allowTypeImports: true,
              message:
                'The barrel adds 3.5 MB. Import from lucide-react-native/icons/NAME.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.ts'],
    ignores: [...TEST_FILES, 'e2e/**'],
    rules: {'@typescript-eslint/explicit-module-boundary-types': 'error'},
  },
];
