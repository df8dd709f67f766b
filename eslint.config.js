import { defineConfig, globalIgnores } from 'eslint/config'
import expo from 'eslint-config-expo/flat.js'
import typescript from 'typescript-eslint'
import hermes from './eslint.hermes.js'

const tests = ['**/*.{test,spec}.{ts,tsx}', '**/test/**', 'e2e/**']

/** The workspaces that each workspace may import. Nothing imports an app, or `dev`. */
const layers = {
  'packages/core': [],
  'packages/theme': [],
  'packages/android-capture': [],
  'packages/backend-client': ['core'],
  'packages/library': ['core'],
  'packages/youtube': ['core'],
  'packages/session': ['core', 'backend-client', 'library'],
  'packages/features': ['core', 'library', 'session'],
  'apps/server': ['core', 'theme', 'youtube'],
  'apps/extension': [
    'core',
    'theme',
    'backend-client',
    'library',
    'session',
    'features',
    'youtube'
  ],
  'apps/mobile': [
    'core',
    'theme',
    'backend-client',
    'library',
    'session',
    'features',
    'youtube',
    'android-capture'
  ]
}

const oneWayImports = Object.entries(layers).map(([workspace, allowed]) => ({
  files: [`${workspace}/**/*.{ts,tsx}`],
  ignores: tests,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        paths: [{ name: 'date-fns', message: 'Import date-fns/<function>. Metro keeps the rest.' }],
        patterns: [
          {
            group: ['@cuepin/*', ...allowed.map((name) => `!@cuepin/${name}`)],
            message: 'Imports run one way. See docs/architecture.md.'
          },
          {
            group: ['**/dev/**', '**/test/**', '**/apps/**', '**/packages/**'],
            message: 'Product code imports no stand-in, and other workspaces only by name.'
          }
        ]
      }
    ]
  }
}))

export default defineConfig(
  globalIgnores(['**/{dist,.expo,.output,.wxt,test-results}/', 'apps/mobile/android/']),
  expo,
  {
    // TypeScript already checks these, and much faster.
    rules: {
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off'
    }
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: tests,
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true }
      ],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true }
      ],
      'no-nested-ternary': 'error'
    }
  },
  { files: ['**/*.mts'], extends: [typescript.configs.recommended] },
  oneWayImports,
  hermes
)
