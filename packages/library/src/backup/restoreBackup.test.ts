import { noteFromText, readBackupFile, upsertOf } from '@cuepin/core'
import { pick, range } from 'es-toolkit'
import { describe, expect, test } from 'vitest'
import { createBackup } from '../../test/createBackup.ts'
import { testLibrary, testServer } from '../../test/testLibrary.ts'
import { ROWS_PER_CHUNK } from './chunks.ts'
import { previewRestore, restoreBackup } from './restoreBackup.ts'

async function backedUpLibrary(options) {
  const library = await testLibrary(options)
  const boardId = await library.addBoard('Thesis')
  const clip = await library.addClip({ note: 'original', boardId })
  await library.clips.pasteSpokenWords(clip.id, 'The moon pulls.')
  return { library, clip, backup: await createBackup(library) }
}

test('the preview counts what would be added', async () => {
  const { backup } = await backedUpLibrary()
  const target = await testLibrary()

  expect(await previewRestore(target, backup)).toMatchObject({ newClips: 1, newBoards: 1 })
})

test('the preview adds nothing', async () => {
  const { backup } = await backedUpLibrary()
  const target = await testLibrary()
  await previewRestore(target, backup)

  expect(await target.notesOf()).toEqual([])
})

test('a restore never replaces a newer edit', async () => {
  const { library, clip, backup } = await backedUpLibrary()
  await library.clips.edit(clip, { note: noteFromText('newer') })
  await restoreBackup(library, backup)

  expect(await library.notesOf()).toEqual(['newer'])
})

test('pasted words that were cleared do not replace the captions that followed', async () => {
  const api = testServer()
  const { library, backup } = await backedUpLibrary({ api })
  await library.sync.run()
  const [pasted] = backup.spokenWords
  const cleared = { ...pasted, text: '', updatedAt: pasted.updatedAt + 1 }
  const captions = {
    ...pasted,
    text: 'Fetched',
    source: 'captions',
    updatedAt: pasted.updatedAt + 2
  }
  for (const row of [cleared, captions]) await api.push({ changes: [upsertOf('spokenWords', row)] })
  await library.sync.run()

  await restoreBackup(library, backup)

  expect(await library.clips.list({})).toMatchObject([{ spokenWords: { text: 'Fetched' } }])
})

test("a backup's later edit replaces the library's earlier one", async () => {
  const { library, clip, backup } = await backedUpLibrary()
  const target = await testLibrary()
  await restoreBackup(target, backup)
  await library.clips.edit(clip, { note: noteFromText('later') })
  await restoreBackup(target, await createBackup(library))

  expect(await target.notesOf()).toEqual(['later'])
})

test("a backup's board joins the library's own of that name", async () => {
  const { backup } = await backedUpLibrary()
  const target = await testLibrary()
  const id = await target.addBoard('thesis')
  await restoreBackup(target, backup)

  expect(await target.boards.list()).toMatchObject([{ id, clipCount: 1 }])
})

test("a setting that was changed here stays, and the backup's others come", async () => {
  const [source, target] = [await testLibrary(), await testLibrary()]
  await source.settings.edit({ defaultLengthSec: 90, preRollSec: 10 })
  const backup = await createBackup(source)
  await target.settings.edit({ preRollSec: 5 })
  await restoreBackup(target, backup)

  expect(await target.settings.get()).toMatchObject({ defaultLengthSec: 90, preRollSec: 5 })
})

test('a deletion that has not synced yet is offered back too', async () => {
  const { library, clip, backup } = await backedUpLibrary()
  await library.clips.remove([clip.id])

  expect(await previewRestore(library, backup)).toMatchObject({
    deletedClips: 1,
    changesAnything: false
  })
})

describe('a later edit in a backup from 0.1.0', () => {
  const FIELDS_IN_VERSION_1 = {
    videos: ['id', 'youtubeVideoId', 'title', 'channel', 'durationMs', 'uploadedOn', 'createdAt'],
    clips: ['id', 'videoId', 'boardId', 'startMs', 'note', 'noteUpdatedAt', 'source', 'createdAt']
  }

  /** Restores the library's one clip and video as 0.1.0 backs them up after editing both. */
  async function restoreFromVersion1(library) {
    const { videos, clips } = await createBackup(library)
    const updatedAt = Math.max(videos[0].updatedAt, clips[0].updatedAt) + 1
    const file = {
      format: 'cuepin-backup',
      version: 1,
      videos: [{ ...pick(videos[0], FIELDS_IN_VERSION_1.videos), channel: 'Sea', updatedAt }],
      clips: [{ ...pick(clips[0], FIELDS_IN_VERSION_1.clips), endMs: 99_000, updatedAt }]
    }
    await restoreBackup(library, await readBackupFile(new Blob([JSON.stringify(file)])))
  }

  test("leaves the clip's place, which that file lacks", async () => {
    const { library, clip } = await backedUpLibrary()
    await library.boards.placeClips([clip.id], 7)
    await restoreFromVersion1(library)

    expect(await library.clips.get(clip.id)).toMatchObject({ endMs: 99_000, sortOrder: 7 })
  })

  test("leaves the video's corrected title, which that file lacks", async () => {
    const { library, clip } = await backedUpLibrary()
    await library.videos.correct(clip.video.id, { title: 'Week 3' })
    await restoreFromVersion1(library)

    const video = await library.videos.get(clip.video.id)
    expect(video).toMatchObject({ channel: 'Sea', title: 'Week 3' })
  })
})

describe('on a new device, a clip deleted with its board since the backup', () => {
  async function newDevice() {
    const api = testServer()
    const { library: old, clip, backup } = await backedUpLibrary({ api })
    await old.sync.run()
    await old.boards.remove(clip.boardId, 'delete')
    await old.sync.flush()
    const library = await testLibrary({ api })
    await library.sync.run()
    return { library, backup, old }
  }

  test('is counted as deleted, not as new', async () => {
    const { library, backup } = await newDevice()
    expect(await previewRestore(library, backup)).toMatchObject({ newClips: 0, deletedClips: 1 })
  })

  test('stays deleted unless it is asked for', async () => {
    const { library, backup } = await newDevice()
    await restoreBackup(library, backup)

    expect(await library.notesOf()).toEqual([])
  })

  test('comes back whole on every device when it is asked for', async () => {
    const { library, backup, old } = await newDevice()
    await restoreBackup(library, backup, { bringBackDeleted: true })
    await library.sync.run()
    await old.sync.run()

    expect(await old.clips.list({})).toMatchObject([
      { board: { name: 'Thesis' }, spokenWords: { text: 'The moon pulls.' } }
    ])
  })
})

describe('a library of several chunks', () => {
  const clipCount = 2 * ROWS_PER_CHUNK + 1

  async function largeLibrary() {
    const library = await testLibrary()
    const boardId = await library.addBoard('Thesis')
    for (const index of range(clipCount)) await library.addClip({ boardId, startMs: index })
    return library
  }

  test('has each clip and board counted once', async () => {
    const preview = await previewRestore(
      await testLibrary(),
      await createBackup(await largeLibrary())
    )
    expect(preview).toMatchObject({ newClips: clipCount, newBoards: 1 })
  })

  test('is whole after a restore that was cut off and run again', async () => {
    const [source, target] = [await largeLibrary(), await testLibrary()]
    const backup = await createBackup(source)
    const cutOff = restoreBackup(target, backup, { bringBackDeleted: false }, (done) => {
      if (done >= 0.5) throw new Error('Cut off')
    })
    await expect(cutOff).rejects.toThrow('Cut off')

    await restoreBackup(target, backup)

    expect(await target.clips.ids({})).toEqual(await source.clips.ids({}))
  })
})
