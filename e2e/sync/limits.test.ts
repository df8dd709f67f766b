import { randomUUID } from 'node:crypto'
import { MAX_SPOKEN_WORDS_LENGTH, SYNC_LIMITS } from '@cuepin/core'
import { serverForFile } from '@cuepin/server/test/useServer'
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
    changes: [clip(), edited(last, { updatedAt: 2000 })]
  })
  expect(results).toEqual([
    { outcome: 'refused', reason: 'An account holds at most 1,000,000 items' },
    { outcome: 'stored' }
  ])
})

test("editing a row uses up none of the account's room", async () => {
  const { backend, user } = await server.signIn()
  const first = clip()
  for (const updatedAt of [1000, 2000])
    await backend.sync.push({ changes: [edited(first, { updatedAt })] })
  const counted = server.db.selectFrom('users').select('row_count').where('id', '=', user.id)
  expect(await counted.execute()).toEqual([{ row_count: 1 }])
})
