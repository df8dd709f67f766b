// What Node and Chromium have and the phone lacks, so that tests and the preview would both pass.
// The list is for Hermes 260318099 with Expo's polyfills. Shorten it as they catch up.

const MISSING_GLOBALS = [
  'Atomics',
  'BroadcastChannel',
  'Buffer',
  'CompressionStream',
  'crypto',
  'DecompressionStream',
  'document',
  'DOMParser',
  'indexedDB',
  'localStorage',
  'location',
  'MessageChannel',
  'navigator',
  'sessionStorage',
  'SharedArrayBuffer',
  'Temporal',
  'URLPattern',
  'WebAssembly',
  'window',
  'Worker'
]

const MISSING_PROPERTIES = [
  { property: 'toSorted' },
  { property: 'toBase64' },
  { property: 'toHex' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'JSON', property: 'rawJSON' },
  { object: 'Symbol', property: 'dispose' },
  { object: 'Symbol', property: 'asyncDispose' },
  { object: 'Uint8Array', property: 'fromBase64' },
  { object: 'Uint8Array', property: 'fromHex' },
  {
    object: 'Intl',
    allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales']
  }
]

const MISSING_SYNTAX = {
  'the v flag': 'Literal[regex.flags=/v/], [callee.name="RegExp"][arguments.1.value=/v/]',
  'flags inside a pattern': String.raw`Literal[regex.pattern=/\(\?[ims-]+:/]`,
  '`using`': 'VariableDeclaration[kind=/using/]',
  "Node's modules": 'ImportDeclaration[source.value=/^node:/]'
}

const message = "The phone's JavaScript engine, Hermes, lacks it."

export default [
  {
    files: [
      'apps/mobile/index.ts',
      'apps/mobile/{app,src}/**/*.{ts,tsx}',
      'packages/*/src/**/*.{ts,tsx}'
    ],
    ignores: ['**/*.test.{ts,tsx}'],
    rules: {
      'no-restricted-globals': ['error', ...MISSING_GLOBALS.map((name) => ({ name, message }))],
      'no-restricted-properties': [
        'error',
        ...MISSING_PROPERTIES.map((missing) => ({ ...missing, message }))
      ],
      'no-restricted-syntax': [
        'error',
        ...Object.entries(MISSING_SYNTAX).map(([name, selector]) => ({
          selector,
          message: `The phone's JavaScript engine, Hermes, lacks ${name}.`
        }))
      ]
    }
  }
]
