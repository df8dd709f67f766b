import { noteFromText } from '@cuepin/core'
import { describe, expect, test } from 'vitest'
import { testLibrary, testServer } from '../../test/testLibrary.ts'

async function backedUpLibrary(options) {
  const library = await testLibrary(options)
  const clip = await library.addClip({
    note: 'original',
    boardId: await library.addBoard('Thesis')
  })
  await library.clips.pasteSpokenWords(clip.id, 'The moon pulls.')
  return { ...library, clip, backup: await library.backups.create() }
}

test('the preview counts what would be added, and adds nothing', async () => {
  const { backup } = await backedUpLibrary()
  const { backups, notesOf } = await testLibrary()

  expect(await backups.preview(backup)).toMatchObject({
    newClips: 1,
    newBoards: 1,
    deletedClips: 0
  })
  expect(await notesOf()).toEqual([])
})

test('a restore never replaces a newer edit', async () => {
  const { backup, restore, clip, clips, notesOf } = await backedUpLibrary()
  await clips.edit(clip, { note: noteFromText('newer') })
  await restore(backup)

  expect(await notesOf()).toEqual(['newer'])
})

test("a backup's later edit replaces the library's earlier one", async () => {
  const source = await backedUpLibrary()
  const { restore, notesOf } = await testLibrary()
  await restore(source.backup)
  await source.clips.edit(source.clip, { note: noteFromText('later') })
  await restore(await source.backups.create())

  expect(await notesOf()).toEqual(['later'])
})

test("a backup's board joins the library's own of that name", async () => {
  const { backup } = await backedUpLibrary()
  const { addBoard, restore, boards } = await testLibrary()
  const id = await addBoard('thesis')
  await restore(backup)

  expect(await boards.list()).toMatchObject([{ id, clipCount: 1 }])
})

test('a backup holds nothing of a deleted clip', async () => {
  const { backups, clip, clips } = await backedUpLibrary()
  await clips.remove([clip.id])

  expect(await backups.create()).toMatchObject({ clips: [], videos: [], spokenWords: [] })
})

test('a deletion that has not synced yet is offered back too', async () => {
  const { backup, backups, clip, clips } = await backedUpLibrary()
  await clips.remove([clip.id])

  expect(await backups.preview(backup)).toMatchObject({ deletedClips: 1, changesAnything: false })
})

describe('on a new device, a clip deleted with its board since the backup', () => {
  async function newDevice() {
    const api = testServer()
    const old = await backedUpLibrary({ api })
    await old.sync.run()
    await old.boards.remove(old.clip.boardId, 'delete')
    await old.sync.run()
    const library = await testLibrary({ api })
    await library.sync.run()
    return { ...library, backup: old.backup, old }
  }

  test('is counted as deleted, not as new', async () => {
    const { backup, backups } = await newDevice()
    expect(await backups.preview(backup)).toMatchObject({ newClips: 0, deletedClips: 1 })
  })

  test('stays deleted unless it is asked for', async () => {
    const { backup, restore, notesOf } = await newDevice()
    await restore(backup)

    expect(await notesOf()).toEqual([])
  })

  test('comes back whole on every device when it is asked for', async () => {
    const { backup, restore, sync, old } = await newDevice()
    await restore(backup, { bringBackDeleted: true })
    await sync.run()
    await old.sync.run()

    expect(await old.clips.list({})).toMatchObject([
      { board: { name: 'Thesis' }, spokenWords: { text: 'The moon pulls.' } }
    ])
  })
})
