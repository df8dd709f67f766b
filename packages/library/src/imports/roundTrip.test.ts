import {
  exportClips,
  noteAsPlainText,
  noteFromEditor,
  noteFromText,
  readClipList,
  textOfFile,
  UNKNOWN_VIDEO
} from '@cuepin/core'
import { pick } from 'es-toolkit'
import * as fc from 'fast-check'
import { expect, test } from 'vitest'
import { testLibrary } from '../../test/testLibrary.ts'
import { streamClips } from '../clips/streamClips.ts'
import { importClips } from './importClips.ts'
import { planImport } from './planImport.ts'

/** What means something to CSV, Markdown, a spreadsheet or the reader of lists. */
const AWKWARD = [
  ...'*_`~[]()<>#|\\"\',;=+-@!&$%:.{} \t',
  ...['tide', '1.', '12:04', '1:00–2:00', '---', '```', '&amp;', '<b>', '[x] ', 'Summary:', ' · '],
  ...['https://youtu.be/Other000001?t=5', '量子', 'المد', '🌊', 'é']
]

const text = fc
  .array(fc.constantFrom(...AWKWARD), { minLength: 1, maxLength: 6 })
  .map((pieces) => pieces.join(''))
const plainNote = fc
  .array(fc.oneof(text, fc.constant('')), { maxLength: 4 })
  .map((lines) => noteFromText(lines.join('\n')))

const MARKS = [
  ...['bold', 'italic', 'strike', 'underline', 'code'].map((type) => ({ type })),
  { type: 'link', attrs: { href: 'https://example.org/a_(b)?c&amp;d' } }
]
const few = (item) => fc.array(item, { minLength: 1, maxLength: 3 })
const node = (type, content, attrs) =>
  content.map((children) => ({ type, attrs, content: children }))
const piece = fc.record({ type: fc.constant('text'), text, marks: fc.subarray(MARKS) })
const pieces = few(fc.oneof(piece, piece, fc.constant({ type: 'hardBreak' })))
const paragraph = node('paragraph', pieces)
const bullets = node('bulletList', few(node('listItem', few(paragraph))))
const block = fc.oneof(
  paragraph,
  bullets,
  node('heading', pieces, { level: 1 }),
  node('blockquote', few(paragraph)),
  node('orderedList', few(node('listItem', fc.tuple(paragraph, bullets)))),
  node('taskList', few(node('taskItem', few(paragraph), { checked: true })))
)
const formattedNote = node('doc', few(block)).map(noteFromEditor)

const video = fc.record({
  youtubeVideoId: fc.option(fc.stringMatching(/^[\w-]{11}$/)),
  title: text,
  channel: fc.oneof(text, fc.constant(''))
})
const clip = fc.record({
  videoIndex: fc.nat(2),
  startMs: fc.nat(36_000_000),
  lengthMs: fc.integer({ min: 1000, max: 600_000 }),
  note: fc.oneof(plainNote, formattedNote),
  words: fc.option(text)
})

async function libraryOf(videos, clips) {
  const library = await testLibrary()
  const boardId = await library.addBoard('Thesis')
  for (const { videoIndex, startMs, lengthMs, note, words } of clips) {
    const video = { ...UNKNOWN_VIDEO, ...videos[videoIndex % videos.length] }
    const endMs = startMs + lengthMs
    const id = await library.clips.add({ video, startMs, endMs, note, boardId, source: 'manual' })
    if (words) await library.clips.pasteSpokenWords(id, `He said ${words}`)
  }
  return library
}

/** Spaces at the end of a line, and around a whole note, are the one thing that is not kept. */
async function contentsOf(library) {
  return (await library.clips.list({ sort: 'board' })).map((clip) => ({
    ...pick(clip.video, ['youtubeVideoId', 'title', 'channel']),
    ...pick(clip, ['startMs', 'endMs']),
    note: noteAsPlainText(clip.note)
      .replace(/[ \t]+$/gm, '')
      .trim()
  }))
}

test.each(['csv', 'markdown'])(
  'a %s export imports into an empty library as the same videos, ranges and notes',
  async (format) => {
    const distinctClips = fc.uniqueArray(clip, {
      minLength: 1,
      maxLength: 8,
      selector: ({ startMs }) => startMs
    })
    const roundTrip = fc.asyncProperty(few(video), distinctClips, async (videos, clips) => {
      const original = await libraryOf(videos, clips)
      const file = exportClips(streamClips(original, { sort: 'board' }), format, {
        title: 'Thesis'
      })

      const empty = await testLibrary()
      const { newClips } = await planImport(empty, readClipList(await textOfFile(file)).clips)
      await importClips(empty, newClips, await empty.addBoard('Imported'))

      expect(await contentsOf(empty)).toEqual(await contentsOf(original))
      await Promise.all([original.close(), empty.close()])
    })
    await fc.assert(roundTrip, { seed: 20_270_108, numRuns: 60 })
  },
  120_000
)
