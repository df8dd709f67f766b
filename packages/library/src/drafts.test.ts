import { openNodeSqlite } from '@cuepin/dev/nodeSqlite'
import { expect, test } from 'vitest'
import { testLibrary } from '../test/testLibrary.ts'

const words = (subject, text) => ({ kind: 'words', subject, fields: { text } })

test('a library opens again with its drafts, in the order that they last changed', async () => {
  const sqlite = openNodeSqlite()
  const { drafts } = await testLibrary({ sqlite })
  await drafts.put(words('a', 'half'))
  await drafts.put(words('b', 'other'))
  await drafts.put(words('a', 'half a line'))

  const reopened = await testLibrary({ sqlite })
  expect(await reopened.drafts.list()).toEqual([words('b', 'other'), words('a', 'half a line')])
})

test('a draft with no fields is removed for good', async () => {
  const sqlite = openNodeSqlite()
  const { drafts } = await testLibrary({ sqlite })
  await drafts.put(words('a', 'half'))
  await drafts.put({ kind: 'words', subject: 'a', fields: {} })

  expect(await (await testLibrary({ sqlite })).drafts.list()).toEqual([])
})

test('a draft that the disk refuses is still held', async () => {
  const sqlite = openNodeSqlite()
  const { drafts } = await testLibrary({ sqlite })
  await sqlite.exec('PRAGMA query_only = ON')

  await expect(drafts.put(words('a', 'half'))).rejects.toThrow()
  expect(await drafts.list()).toEqual([words('a', 'half')])
})
