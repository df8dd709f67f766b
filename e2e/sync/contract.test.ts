import { randomUUID } from 'node:crypto'
import { noteText, SYNC_LIMITS, deletionOf, type SyncApi } from '@cuepin/core'
import { createMemorySyncApi } from '@cuepin/dev/memorySyncApi'
import { serverForFile } from '@cuepin/server/test/serverFixtures'
import { range, sortBy } from 'es-toolkit'
import { beforeEach, describe, expect, test } from 'vitest'
import {
  board,
  clip,
  edited,
  pullPages,
  pushInBatches,
  summary,
  video,
  words
} from './support/rows.ts'

const STORED = { outcome: 'stored' }
const NEXT_YEAR = Date.now() + 365 * 86_400_000

const server = await serverForFile()

describe.each([
  ['the real server', async () => (await server.signIn()).backend.sync],
  ['the in-memory server', async () => createMemorySyncApi()]
])('%s', (_name, newAccount) => {
  let api: SyncApi
  beforeEach(async () => {
    api = await newAccount()
  })
  const push = async (...changes) => (await api.push({ changes })).results
  const pull = async (since = 0, until?) => (await api.pull({ since, until })).changes
  const earlierNotes = async ({ rowId }) =>
    (await api.listNoteVersions(rowId)).map(({ note }) => noteText(note))

  test('gives a new account an empty last page', async () => {
    expect(await api.pull({ since: 0 })).toMatchObject({ changes: [], since: 0, hasMore: false })
  })

  test('takes an empty push', async () => {
    expect(await push()).toEqual([])
  })

  test('gives back every kind of row as it was pushed', async () => {
    const id = randomUUID()
    const changes = [
      video({ title: '潮 "\\u0000" 🌊' }),
      board(),
      clip({ id }),
      summary(id),
      words(id)
    ]
    expect(await push(...changes)).toEqual(changes.map(() => STORED))
    expect(await pull()).toEqual(changes)
  })

  test('pulls only what was stored after `since`, however old its own time is', async () => {
    await push(clip({ updatedAt: 9000 }))
    const { since } = await api.pull({ since: 0 })
    const madeLongAgo = clip({ updatedAt: 1 })
    await push(madeLongAgo)
    expect(await pull(since)).toEqual([madeLongAgo])
  })

  test('names the span of stamps that a push wrote', async () => {
    const changes = [clip(), clip()]
    await push(clip())
    const { written } = await api.push({ changes })
    await push(clip())
    expect(await pull(written.after, written.through)).toEqual(changes)
  })

  test('gives a large library in pages, each row once', async () => {
    const changes = range(SYNC_LIMITS.changesPerPull + 1).map(() => clip())
    await pushInBatches(api, changes)
    const pages = await pullPages(api)
    expect(pages.map((page) => page.changes.length)).toEqual([SYNC_LIMITS.changesPerPull, 1])
    expect(pages.flatMap((page) => page.changes)).toEqual(changes)
  })

  test('lists no deleted clip for a tombstone that came without its row', async () => {
    await push(deletionOf('clips', randomUUID(), { updatedAt: 2000 }))
    expect((await api.listDeletedClips(0)).clips).toEqual([])
  })

  test('stores nothing for a push that is repeated', async () => {
    const changes = [clip({ text: 'Spring tide' })]
    const { written } = await api.push({ changes })
    expect(await push(...changes)).toEqual([STORED])
    expect(await pull(written.through)).toEqual([])
  })

  test('answers an older version with the one that it has', async () => {
    const stored = board({ updatedAt: 2000 })
    await push(stored)
    expect(await push(board({ id: stored.rowId, name: 'Older', updatedAt: 1000 }))).toEqual([
      { outcome: 'merged', change: stored }
    ])
  })

  test('refuses a bad change with its reason, and stores those around it', async () => {
    const results = await push(clip(), clip({ endMs: 0 }), clip())
    expect(results).toEqual([
      STORED,
      { outcome: 'refused', reason: 'The end must be after the start' },
      STORED
    ])
    expect(await pull()).toHaveLength(2)
  })

  test('merges a row that comes twice in one push', async () => {
    const newer = clip({ text: 'Newer', updatedAt: 2000 })
    const results = await push(newer, clip({ id: newer.rowId, text: 'Older' }))
    expect(results).toEqual([STORED, { outcome: 'merged', change: newer }])
  })

  test('stores text without the characters that PostgreSQL refuses', async () => {
    const sent = video({ title: 'Ti\0des\ud83c' })
    expect(await push(sent)).toEqual([
      { outcome: 'merged', change: video({ id: sent.rowId, title: 'Tides' }) }
    ])
  })

  test('numbers a board whose name an earlier push took', async () => {
    await push(board())
    expect(await push(board())).toMatchObject([{ change: { payload: { name: 'Thesis (2)' } } }])
  })

  test('does not let a repeated time from the future undo a later edit', async () => {
    const early = board({ updatedAt: NEXT_YEAR })
    const [{ change }] = await push(early)
    const renamed = edited(change, { name: 'Renamed' })
    await push(renamed)
    expect(await push(early)).toEqual([{ outcome: 'merged', change: renamed }])
  })

  test('gives one row by its key, or null', async () => {
    const stored = clip()
    await push(stored)
    expect(await api.fetchRow(stored)).toEqual(stored)
    expect(await api.fetchRow({ table: 'boards', rowId: stored.rowId })).toBeNull()
  })

  test("leaves the tombstones of a deleted clip's summary and words for the pull", async () => {
    const id = randomUUID()
    await push(clip({ id }), summary(id), words(id))
    const { written } = await api.push({ changes: [deletionOf('clips', id, { updatedAt: 2000 })] })
    expect(sortBy(await pull(written.through), ['table'])).toMatchObject([
      { table: 'spokenWords', op: 'delete' },
      { table: 'summaries', op: 'delete' }
    ])
  })

  test("drops words that arrive after their clip's deletion", async () => {
    const id = randomUUID()
    await push(deletionOf('clips', id, { updatedAt: 2000 }))
    expect(await push(words(id, { updatedAt: 3000 }))).toMatchObject([{ change: { op: 'delete' } }])
  })

  describe("a clip's earlier notes", () => {
    const first = clip({ text: 'First' })
    const write = (text, updatedAt) => push(clip({ id: first.rowId, text, updatedAt }))
    beforeEach(async () => {
      await push(first)
      await write('Second', 2000)
    })

    test('are listed newest first, losing ones too', async () => {
      await write('Lost', 1500)
      expect(await earlierNotes(first)).toEqual(['Lost', 'First'])
    })

    test('hold each note once, and neither a blank nor the current one', async () => {
      for (const [index, text] of ['First', '', 'Second', 'First'].entries())
        await write(text, 3000 + index)
      expect(await earlierNotes(first)).toEqual(['Second'])
    })

    test('are the last 50 to arrive, whenever they were written', async () => {
      for (const number of range(50)) await write(`Note ${number}`, 3000 + number)
      await write('Written last week', 1)
      const kept = range(49).map((number) => `Note ${48 - number}`)
      expect(await earlierNotes(first)).toEqual([...kept, 'Written last week'])
    })

    test('can be cleared', async () => {
      await api.clearNoteVersions(first.rowId)
      expect(await earlierNotes(first)).toEqual([])
    })

    test('come back with a deleted clip', async () => {
      await push(deletionOf('clips', first.rowId, { updatedAt: 3000 }))
      await write('Back', 4000)
      expect(await earlierNotes(first)).toEqual(['Second', 'First'])
    })

    test('do not come back with a clip that was deleted for good', async () => {
      await push(deletionOf('clips', first.rowId, { updatedAt: 3000 }))
      await api.eraseDeletedClip(first.rowId)
      await write('Back', 4000)
      expect(await earlierNotes(first)).toEqual([])
    })
  })
})
