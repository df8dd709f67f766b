import { noteFromText, upsertOf } from '@cuepin/core'
import { range } from 'es-toolkit'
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
