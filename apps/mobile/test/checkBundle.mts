// Runs after each build. The source map names every file that went into the bundle.
import assert from 'node:assert/strict'
import { globSync, readFileSync } from 'node:fs'

const readJson = (path) => JSON.parse(readFileSync(path, 'utf8'))

const { sources } = readJson(globSync('dist/**/android/*.map')[0])
const ours = sources.filter((path) => !path.includes('/node_modules/'))
const strays = ours.filter((path) => /\/(dev|test|e2e|bench)\/|\.test\./.test(path))

assert.ok(ours.includes('/apps/mobile/index.ts'), 'The source map does not name the entry point')
assert.equal(strays.length, 0, `The Android bundle holds development code: ${strays.join(', ')}`)
console.log(`None of the ${ours.length} Cuepin files in the Android bundle is development code.`)

const { assets } = readJson('dist/metadata.json').fileMetadata.android
const fonts = assets.filter(({ ext }) => ext === 'ttf')

assert.equal(fonts.length, 2, 'The only fonts should be those of Feather and MaterialIcons')
