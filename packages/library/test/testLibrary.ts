import { randomUUID } from 'node:crypto'
import { noteFromText, noteText } from '@cuepin/core'
import { createMemorySyncApi } from '@cuepin/dev/memorySyncApi'
import { openNodeSqlite } from '@cuepin/dev/nodeSqlite'
import { createSwitchableNetwork } from '@cuepin/dev/switchableNetwork'
import { openLibrary } from '../src/index.ts'

/** A video as the bubble sees it, with no link. */
export const tides = {
  youtubeVideoId: null,
  title: 'Tides',
  channel: 'Ocean Lectures',
  durationMs: 600_000,
  uploadedOn: null
}

export const YOUTUBE_ID = 'Qw8_zX-41aB'

// Each reading is a little after the last, so what a test does later always has the later time.
let clock = Date.UTC(2026, 0, 1)
const readClock = () => (clock += 10)

export const testServer = () => createMemorySyncApi(readClock)

/** A library on real SQLite, which syncs only when the test says so. */
export async function testLibrary({
  api = testServer(),
  sqlite = openNodeSqlite(),
  now = readClock
} = {}) {
  const library = await openLibrary({
    sqlite,
    api,
    network: createSwitchableNetwork(),
    newId: randomUUID,
    now
  })

  async function addClip({ video, note = '', startMs = 60_000, ...fields } = {}) {
    const clip = { startMs, endMs: startMs + 5000, boardId: null, source: 'bubble', ...fields }
    return library.clips.get(
      await library.clips.add({ ...clip, note: noteFromText(note), video: { ...tides, ...video } })
    )
  }

  const notesOf = async (query = {}) =>
    (await library.clips.list(query)).map(({ note }) => noteText(note))
  const addBoard = (name) => library.boards.add({ name, color: '#38bdf8' })

  return { ...library, addClip, addBoard, notesOf }
}
