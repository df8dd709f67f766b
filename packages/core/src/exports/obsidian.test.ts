import { mapValues } from 'es-toolkit'
import { strFromU8, unzipSync } from 'fflate'
import { load } from 'js-yaml'
import { expect, test } from 'vitest'
import { exportedFile } from '../../test/exported.ts'
import { anotherVideo, awkwardLines, fullClip } from '../../test/fullClip.ts'
import { noteFromText } from '../notes/note.ts'

async function filesFor(...clips) {
  const parts = await Array.fromAsync(exportedFile('obsidian', clips).parts)
  return mapValues(unzipSync(Buffer.concat(parts)), (bytes) => strFromU8(bytes))
}

const textFor = async (...clips) => Object.values(await filesFor(...clips))[0]
const frontMatterOf = (text) => load(text.split(/^---$/m)[1])

test('each video is one file, named by its title and id', async () => {
  const files = await filesFor(fullClip(), fullClip(), fullClip({ video: anotherVideo() }))
  expect(Object.keys(files)).toEqual([
    'Tides, part 2 (Qw8_zX-41aB).md',
    'Tides, part 2 (Other000001).md'
  ])
})

test('a title cannot put its file in another folder', async () => {
  const files = await filesFor(fullClip({ video: anotherVideo({ title: '../.obsidian/app' }) }))
  expect(Object.keys(files)).toEqual(['obsidian app (Other000001).md'])
})

test('the front matter says which video it is', async () => {
  expect(frontMatterOf(await textFor(fullClip()))).toEqual({
    title: 'Tides, part 2',
    channel: 'Ocean Lectures',
    source: 'https://www.youtube.com/watch?v=Qw8_zX-41aB',
    published: '2024-03-05',
    duration: '45:10'
  })
})

test.each([...awkwardLines, 'true', '12:30', 'a: b # c', '--- !!set'])(
  'the title %j stays text in the front matter',
  async (title) => {
    const text = await textFor(fullClip({ video: anotherVideo({ title }) }))
    expect(frontMatterOf(text).title).toBe(title)
  }
)

test("a note's tags stay live", async () => {
  const text = await textFor(fullClip({ note: noteFromText('#exam and #week_2 #量子') }))
  expect(text).toContain('\n#exam and #week_2 #量子\n')
})

test('a hash sign in the spoken words makes no tag', async () => {
  expect(await textFor(fullClip({ spokenWords: { text: 'use #ad' } }))).toContain('use \\#ad')
})
