import { randomUUID } from 'node:crypto'
import {
  editRow,
  keyOf,
  NO_CORRECTIONS,
  noteFromText,
  placeAt,
  SYNC_LIMITS,
  TABLES,
  UNKNOWN_VIDEO,
  upsertOf,
  withPartTimes,
  type Change,
  type SyncApi
} from '@cuepin/core'
import { selectRows } from '@cuepin/library/test/internals'
import { chunk, omitBy } from 'es-toolkit'
import type { Device } from './device.ts'

const range = { startMs: 0, endMs: 30_000 }
const newRow = () => ({ id: randomUUID(), createdAt: 1000, updatedAt: 1000 })

/** A row whose every part was edited at its `updatedAt`. */
const timed = (table, row) => upsertOf(table, withPartTimes(table, row))

export const video = (fields = {}) =>
  timed('videos', {
    ...newRow(),
    ...UNKNOWN_VIDEO,
    ...NO_CORRECTIONS,
    origin: 'capture',
    title: 'Tides',
    ...fields
  })

export const board = (fields = {}) =>
  timed('boards', { ...newRow(), name: 'Thesis', color: '#38bdf8', ...placeAt(0), ...fields })

export const clip = ({ text = '', ...fields } = {}) =>
  timed('clips', {
    ...newRow(),
    ...range,
    ...placeAt(1000),
    videoId: randomUUID(),
    boardId: null,
    source: 'bubble',
    note: noteFromText(text),
    ...fields
  })

export const words = (id, fields = {}) =>
  upsertOf('spokenWords', {
    ...range,
    id,
    text: 'The moon pulls',
    source: 'captions',
    clearedAt: 0,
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
    wordsHash: null,
    errorCode: null,
    youtubeVideoId: null,
    ...fields
  })

/** The row as a device sends it after an edit at that time. */
export const edited = ({ table, payload }, fields, time = 2000) =>
  upsertOf(table, editRow(table, payload, fields, time))

export const withoutPartTimes = (row) => omitBy(row, (_value, field) => field.endsWith('UpdatedAt'))

export async function pushInBatches(api: SyncApi, changes: Change[]) {
  for (const batch of chunk(changes, SYNC_LIMITS.changesPerPush)) await api.push({ changes: batch })
}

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
