import { randomUUID } from 'node:crypto'
import { MAX_SPOKEN_WORDS_LENGTH, SYNC_LIMITS, deletionOf } from '@cuepin/core'
import { serverForFile } from '@cuepin/server/test/serverFixtures'
import { chunk, range } from 'es-toolkit'
import { expect, test } from 'vitest'
import { clip, edited, pullPages, words } from './support/rows.ts'

const server = await serverForFile()

/** An account with rows of 300 kB each. */
async function accountWithLargeRows(count) {
  const api = (await server.signIn()).backend.sync
  const rows = range(count).map(() =>
    words(randomUUID(), { text: '潮'.repeat(MAX_SPOKEN_WORDS_LENGTH) })
  )
  for (const changes of chunk(rows, 10)) await api.push({ changes })
  return { api, rows }
}

/** An account whose one clip has had more notes, of 1 kB each, than are kept. */
async function accountWithEarlierNotes() {
  const account = await server.signIn()
  const id = randomUUID()
  const versions = range(60).map((updatedAt) =>
    clip({ id, updatedAt, text: `${updatedAt}`.padEnd(1000, '.') })
  )
  for (const changes of chunk(versions, 20)) await account.backend.sync.push({ changes })
  return { ...account, rowId: id }
}

async function bytesOf({ id }) {
  const counted = server.db.selectFrom('users').select('byte_count').where('id', '=', id)
  return (await counted.executeTakeFirst()).byte_count
}

test('a page of large rows ends with the row that takes it past 2 MiB', async () => {
  const { api } = await accountWithLargeRows(10)
  expect((await pullPages(api)).map(({ changes }) => changes.length)).toEqual([7, 3])
})

test('a small push that would make the server read over 16 MiB is refused', async () => {
  const { api, rows } = await accountWithLargeRows(60)
  const changes = rows.map((row) => edited(row, { text: '' }))
  await expect(api.push({ changes })).rejects.toMatchObject({ status: 413 })
})

test('a push of too many changes is refused with the limit', async () => {
  const { backend } = await server.signIn()
  const changes = range(SYNC_LIMITS.changesPerPush + 1).map(() => clip())
  await expect(backend.sync.push({ changes })).rejects.toThrow('at most 1000 changes')
})

test('an account that is full takes edits, and refuses new rows', async () => {
  const { backend, user } = await server.signIn()
  await server.db
    .updateTable('users')
    .set({ row_count: SYNC_LIMITS.rowsPerUser - 1 })
    .where('id', '=', user.id)
    .execute()
  const last = clip()
  await backend.sync.push({ changes: [last] })
  const { results } = await backend.sync.push({
    changes: [clip(), edited(last, { endMs: 5000 })]
  })
  expect(results).toEqual([
    { outcome: 'refused', reason: 'An account holds at most 1,000,000 items' },
    { outcome: 'stored' }
  ])
})

test("editing a row uses up none of the account's room", async () => {
  const { backend, user } = await server.signIn()
  const first = clip()
  await backend.sync.push({ changes: [first] })
  await backend.sync.push({ changes: [edited(first, { endMs: 5000 })] })
  const counted = server.db.selectFrom('users').select('row_count').where('id', '=', user.id)
  expect(await counted.execute()).toEqual([{ row_count: 1 }])
})

test('an account that holds too much text takes deletions, and nothing else', async () => {
  const { backend, user } = await server.signIn()
  const [kept, deleted] = [clip(), clip()]
  await backend.sync.push({ changes: [kept, deleted] })
  await server.db
    .updateTable('users')
    .set({ byte_count: SYNC_LIMITS.bytesPerUser })
    .where('id', '=', user.id)
    .execute()

  const { results } = await backend.sync.push({
    changes: [
      edited(kept, { endMs: 5000 }),
      deletionOf('clips', deleted.rowId, { updatedAt: 2000 })
    ]
  })

  expect(results).toEqual([
    {
      outcome: 'refused',
      reason:
        'An account holds at most 1 GiB. To make room, delete some clips and empty Recently deleted'
    },
    { outcome: 'stored' }
  ])
})

test('earlier notes use up the room of an account', async () => {
  const { user } = await accountWithEarlierNotes()
  expect(await bytesOf(user)).toBeGreaterThan(SYNC_LIMITS.noteVersionsPerClip * 1000)
})

test('a clip that is deleted for good gives back all of its room', async () => {
  const { backend, user, rowId } = await accountWithEarlierNotes()
  const deletion = deletionOf('clips', rowId, { updatedAt: 2000 })
  await backend.sync.push({ changes: [deletion] })
  await backend.sync.eraseDeletedClip(rowId)
  expect(await bytesOf(user)).toBe(0)
})
