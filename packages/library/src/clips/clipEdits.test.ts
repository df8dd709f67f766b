import { randomUUID } from 'node:crypto'
import { noteFromText } from '@cuepin/core'
import { expect, test } from 'vitest'
import { testLibrary } from '../../test/testLibrary.ts'

test('a new clip is pending until it has synced', async () => {
  const { addClip, clips, sync } = await testLibrary()
  const clip = await addClip()
  await sync.run()

  expect([clip.syncState, (await clips.get(clip.id)).syncState]).toEqual(['pending', 'synced'])
})

test('a draft that is saved twice is one clip', async () => {
  const { addClip, clips } = await testLibrary()
  const id = randomUUID()
  await Promise.all([addClip({ id }), addClip({ id })])

  expect(await clips.ids({})).toEqual([id])
})

test('a refused clip leaves nothing behind, not even its video', async () => {
  const { addClip, sync } = await testLibrary()

  await expect(addClip({ note: 'a'.repeat(5001) })).rejects.toThrow('at most 5,000 characters')
  expect(await sync.unsynced()).toEqual({ pending: 0, failed: 0 })
})

test('a range cannot be edited past the end of the video', async () => {
  const { addClip, clips } = await testLibrary()

  await expect(clips.edit(await addClip(), { endMs: 601_000 })).rejects.toThrow(
    'The video ends at 10:00'
  )
})

test('a note can be edited after the video turned out shorter than the clip', async () => {
  const { addClip, clips, notesOf } = await testLibrary()
  const clip = await addClip()
  await clips.setLink(clip.id, { youtubeVideoId: 'Short000001', durationMs: 30_000 })
  await clips.edit(clip, { note: noteFromText('still mine') })

  expect(await notesOf()).toEqual(['still mine'])
})

test("moving a clip to a board leaves its note's time alone", async () => {
  const { addClip, addBoard, clips } = await testLibrary()
  const clip = await addClip({ note: 'first' })
  await clips.move([clip.id], await addBoard('Thesis'))

  expect((await clips.get(clip.id)).noteUpdatedAt).toBe(clip.noteUpdatedAt)
})

test('an edit that changes nothing is not queued', async () => {
  const { addClip, clips, sync } = await testLibrary()
  const clip = await addClip({ note: 'same' })
  await sync.run()
  await clips.edit(clip, { note: clip.note, boardId: null })

  expect((await clips.get(clip.id)).syncState).toBe('synced')
})

test('an edit keeps the fields that changed since the clip was last seen', async () => {
  const { addClip, clips } = await testLibrary()
  const lastSeen = await addClip()
  await clips.edit(lastSeen, { endMs: 99_000 })
  await clips.edit(lastSeen, { note: noteFromText('later') })

  expect((await clips.get(lastSeen.id)).endMs).toBe(99_000)
})

test('saving a note on a clip that was deleted meanwhile brings the clip back', async () => {
  const { addClip, clips, notesOf } = await testLibrary()
  const clip = await addClip()
  await clips.remove([clip.id])
  await clips.edit(clip, { note: noteFromText('typed meanwhile') })

  expect(await notesOf()).toEqual(['typed meanwhile'])
})

test('a deleted clip leaves the list at once', async () => {
  const { addClip, clips } = await testLibrary()
  await clips.remove([(await addClip()).id])

  expect(await clips.ids({})).toEqual([])
})

test('Undo brings a deleted clip back with its note and spoken words', async () => {
  const { addClip, clips, sync } = await testLibrary()
  const { id, note } = await addClip({ note: 'keep me' })
  await clips.pasteSpokenWords(id, 'The moon pulls.')
  const deleted = await clips.remove([id])
  await sync.run()
  await clips.bringBack(deleted)

  expect(await clips.get(id)).toMatchObject({ note, spokenWords: { text: 'The moon pulls.' } })
})
