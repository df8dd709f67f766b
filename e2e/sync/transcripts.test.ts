import { restoreBackup } from '@cuepin/library'
import { createBackup } from '@cuepin/library/test/createBackup'
import { describe, expect, test } from 'vitest'
import { sync } from './support/device.ts'
import { dumpOf } from './support/dump.ts'
import { storiesOnRealServer } from './support/story.ts'

const twoDevices = await storiesOnRealServer()
const youtubeVideoId = 'Tides000001'

async function addLinkedClip(device) {
  const id = await device.addClip('Another')
  await device.library.clips.setLink(id, { youtubeVideoId })
  return id
}

/** Both devices have the captions of a video, and the phone has deleted its only clip. */
async function withDeletedClip(text = 'the tide turns') {
  const story = await twoDevices()
  const { phone, desktop, id } = story
  await phone.library.clips.setLink(id, { youtubeVideoId })
  await phone.library.transcripts.saveCaptions(youtubeVideoId, [{ startMs: 0, text }])
  await sync(phone, desktop)
  const backup = await createBackup(phone.library)
  await phone.library.clips.remove([id])
  await phone.flush()

  const deleteForGood = () => phone.library.deletedClips.erase(id)
  const linesOn = ({ library }) => library.transcripts.lines(youtubeVideoId)
  return { ...story, backup, deleteForGood, linesOn }
}

describe('once a video’s last clip is deleted for good', () => {
  test('the server keeps no word of its transcript', async () => {
    const { server, deleteForGood } = await withDeletedClip('A private lecture')
    await deleteForGood()
    expect(await dumpOf(server.databaseUrl)).not.toContain('A private lecture')
  })

  test('other devices drop the transcript', async () => {
    const { desktop, deleteForGood, linesOn } = await withDeletedClip()
    await deleteForGood()
    await sync(desktop)
    expect(await linesOn(desktop)).toEqual([])
  })

  test('a backup brings the transcript back', async () => {
    const { phone, desktop, backup, deleteForGood, linesOn } = await withDeletedClip()
    await deleteForGood()
    await sync(phone)

    await restoreBackup(phone.library, backup, { bringBackDeleted: true })
    await sync(phone, desktop)

    expect(await linesOn(desktop)).toHaveLength(1)
  })

  test('a clip that was made offline keeps its words', async () => {
    const { desktop, deleteForGood } = await withDeletedClip()
    const id = await addLinkedClip(desktop)
    await deleteForGood()
    await sync(desktop)
    expect((await desktop.clip(id)).spokenWords.text).toBe('the tide turns')
  })

  test('a new clip has the captions fetched again', async () => {
    const { phone, deleteForGood } = await withDeletedClip()
    const { youtubeLookups } = phone.library
    const fetched = { tries: 1, isDone: true, errorCode: null, matches: null }
    await youtubeLookups.save(youtubeVideoId, fetched)
    await deleteForGood()
    await sync(phone)

    await addLinkedClip(phone)

    expect(await youtubeLookups.nextVideoId()).toBe(youtubeVideoId)
  })
})

describe('a transcript stays', () => {
  test('while its video has another clip', async () => {
    const { phone, deleteForGood, linesOn } = await withDeletedClip()
    await addLinkedClip(phone)
    await sync(phone)
    await deleteForGood()
    await sync(phone)
    expect(await linesOn(phone)).toHaveLength(1)
  })

  test('while another of its video’s clips can be restored', async () => {
    const { phone, deleteForGood, linesOn } = await withDeletedClip()
    await phone.library.clips.remove([await addLinkedClip(phone)])
    await phone.flush()
    await deleteForGood()
    await sync(phone)
    expect(await linesOn(phone)).toHaveLength(1)
  })
})
