import { noteFromText } from '@cuepin/core'
import { openNodeSqlite } from '@cuepin/dev/nodeSqlite'
import { expect, test } from 'vitest'
import { testLibrary, testServer } from '../../test/testLibrary.ts'
import { FIRST_SCHEMA } from '../database/migrations/001-firstSchema.ts'

async function libraryWith(notes) {
  const library = await testLibrary()
  for (const note of notes) await library.addClip({ note })
  return library
}

test('a tag finds the notes that have it, and not its word or a longer tag', async () => {
  const { notesOf } = await libraryWith(['For the #Exam', 'The exam', 'An #example'])

  expect(await notesOf({ tag: 'exam' })).toEqual(['For the #Exam'])
})

test('the most used tag is listed first', async () => {
  const { clips } = await libraryWith(['#algebra #試験', '#試験'])

  expect(await clips.tags()).toEqual(['試験', 'algebra'])
})

test('a tag is listed once, as it was first spelt', async () => {
  const { clips } = await libraryWith(['#DNA', '#dna'])

  expect(await clips.tags()).toEqual(['DNA'])
})

test('a tag goes when it is taken out of its note', async () => {
  const { addClip, clips } = await testLibrary()
  const clip = await addClip({ note: '#exam' })
  await clips.tags()
  await clips.edit(clip, { note: noteFromText('Passed') })

  expect(await clips.tags()).toEqual([])
})

test("a deleted clip's tag is not listed", async () => {
  const { addClip, clips } = await testLibrary()
  await clips.remove([(await addClip({ note: '#exam' })).id])

  expect(await clips.tags()).toEqual([])
})

test('a tag reaches another device with its note', async () => {
  const api = testServer()
  const [phone, desktop] = [await testLibrary({ api }), await testLibrary({ api })]
  await phone.addClip({ note: '#exam' })
  await phone.sync.run()
  await desktop.sync.run()

  expect(await desktop.clips.tags()).toEqual(['exam'])
})

test('a note that 0.1.0 had already indexed gets its tags', async () => {
  const sqlite = openNodeSqlite()
  await sqlite.exec(`${FIRST_SCHEMA}; PRAGMA user_version = 1`)
  await sqlite.query(
    `INSERT INTO clips (id, videoId, startMs, endMs, source, createdAt, updatedAt, noteUpdatedAt, note)
     VALUES ('clip', 'video', 0, 1000, 'bubble', 1, 1, 1, ?)`,
    [noteFromText('#exam')]
  )

  const { clips } = await testLibrary({ sqlite })

  expect(await clips.tags()).toEqual(['exam'])
})
