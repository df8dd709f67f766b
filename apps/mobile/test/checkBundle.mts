// Runs after each build. The source map names every file that went into the bundle.
import assert from 'node:assert/strict'
import { globSync, readFileSync } from 'node:fs'

const [map] = globSync('dist/**/android/*.map')
const { sources } = JSON.parse(readFileSync(map, 'utf8'))
const ours = sources.filter((path) => !path.includes('/node_modules/'))
const strays = ours.filter((path) => /\/(dev|test|e2e|bench)\/|\.test\./.test(path))

assert.ok(ours.includes('/apps/mobile/index.ts'), 'The source map does not name the entry point')
assert.equal(strays.length, 0, `The Android bundle holds development code: ${strays.join(', ')}`)
console.log(`None of the ${ours.length} Cuepin files in the Android bundle is development code.`)
