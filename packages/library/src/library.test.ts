import { openNodeSqlite } from '@cuepin/dev/nodeSqlite'
import { expect, test } from 'vitest'
import { z } from 'zod'
import { testLibrary } from '../test/testLibrary.ts'

test('a library opens again with its clips', async () => {
  const sqlite = openNodeSqlite()
  await (await testLibrary({ sqlite })).addClip({ note: 'kept' })

  expect(await (await testLibrary({ sqlite })).notesOf()).toEqual(['kept'])
})

test('a library opens again with its device values', async () => {
  const sqlite = openNodeSqlite()
  await (await testLibrary({ sqlite })).deviceValues.set('style', 'mla')

  expect(await (await testLibrary({ sqlite })).deviceValues.get('style', z.string())).toBe('mla')
})

test('a library that a newer Cuepin saved is refused', async () => {
  const sqlite = openNodeSqlite()
  await sqlite.exec('PRAGMA user_version = 99')

  await expect(testLibrary({ sqlite })).rejects.toThrow('Update Cuepin')
})

test('an edit that fails takes none of its neighbours with it', async () => {
  const { addClip, notesOf } = await testLibrary()
  await Promise.allSettled([
    addClip({ note: 'before' }),
    addClip({ endMs: 0 }),
    addClip({ note: 'after' })
  ])

  expect(await notesOf()).toEqual(['after', 'before'])
})

test('an edited setting is read back beside the defaults', async () => {
  const { settings } = await testLibrary()
  await settings.edit({ bubbleEnabled: false })

  expect(await settings.get()).toMatchObject({
    bubbleEnabled: false,
    defaultLengthSec: 30,
    preRollSec: 3
  })
})

test('a setting outside its range is refused with the range', async () => {
  const { settings } = await testLibrary()

  await expect(settings.edit({ defaultLengthSec: 4 })).rejects.toThrow('from 5 to 600')
})
