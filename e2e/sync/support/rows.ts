import { randomUUID } from 'node:crypto'
import { keyOf, noteFromText, TABLES, UNKNOWN_VIDEO, upsertOf, type SyncApi } from '@cuepin/core'
import { selectRows } from '../../../packages/library/src/database/rows.ts'
import type { Device } from './device.ts'

const range = { startMs: 0, endMs: 30_000 }
const newRow = () => ({ id: randomUUID(), createdAt: 1000, updatedAt: 1000 })

export const video = (fields = {}) =>
  upsertOf('videos', { ...newRow(), ...UNKNOWN_VIDEO, title: 'Tides', ...fields })

export const board = (fields = {}) =>
  upsertOf('boards', { ...newRow(), name: 'Thesis', color: '#38bdf8', sortOrder: 0, ...fields })

export const clip = ({ text = '', updatedAt = 1000, ...fields } = {}) =>
  upsertOf('clips', {
    ...newRow(),
    ...range,
    videoId: randomUUID(),
    boardId: null,
    source: 'bubble',
    note: noteFromText(text),
    noteUpdatedAt: updatedAt,
    updatedAt,
    ...fields
  })

export const words = (id, fields = {}) =>
  upsertOf('spokenWords', {
    ...range,
    id,
    text: 'The moon pulls',
    source: 'captions',
    errorCode: null,
    youtubeVideoId: null,
    updatedAt: 1000,
    ...fields
  })

export const summary = (id, fields = {}) =>
  upsertOf('summaries', {
    ...newRow(),
    ...range,
    id,
    status: 'ready',
    text: 'On tides',
    model: 'small',
    errorCode: null,
    youtubeVideoId: null,
    ...fields
  })

export const edited = ({ table, payload }, fields) => upsertOf(table, { ...payload, ...fields })

export async function pullPages(api: SyncApi) {
  const pages = [await api.pull({ since: 0 })]
  while (pages.at(-1).hasMore) pages.push(await api.pull({ since: pages.at(-1).since }))
  return pages
}

/** Every living row on the server, by its key. */
export async function rowsOnServer(api: SyncApi) {
  const changes = (await pullPages(api)).flatMap((page) => page.changes)
  const living = changes.filter(({ op }) => op === 'upsert')
  return Object.fromEntries(living.map((change) => [keyOf(change), change.payload]))
}

/** Every living row on a device, by its key. */
export async function rowsOnDevice({ sqlite }: Device) {
  const rows = {}
  for (const table of TABLES) {
    for (const row of await selectRows(sqlite, table))
      rows[keyOf(upsertOf(table, row))] = { ...row }
  }
  return rows
}
