// The phone acts. The desktop has not heard of it, and acts later. Both acts must stand.
import { noteFromText } from '@cuepin/core'
import { range } from 'es-toolkit'
import { describe, expect, test } from 'vitest'
import { openDevice, sync } from './support/device.ts'
import { rowsOnDevice } from './support/rows.ts'
import { later, storiesOnRealServer } from './support/story.ts'

const twoDevices = await storiesOnRealServer()

const LINK = { youtubeVideoId: 'Qw8_zX-41aB' }

describe.each(['phone', 'desktop'])('when the %s syncs first', (first) => {
  /** Syncs both once any Undo has expired, and checks that they then hold the same rows. */
  async function meet(phone, desktop) {
    later()
    const devices = first === 'phone' ? [phone, desktop] : [desktop, phone]
    await sync(...devices, ...devices)
    expect(await rowsOnDevice(phone)).toEqual(await rowsOnDevice(desktop))
  }

  async function withBoards(...names) {
    const story = await twoDevices()
    const boardIds = []
    for (const name of names) boardIds.push(await story.phone.addBoard(name))
    await story.phone.edit(story.id, { boardId: boardIds[0] })
    await sync(story.phone, story.desktop)
    later()
    return { ...story, boardIds }
  }

  async function withLink(facts = {}) {
    const story = await twoDevices()
    await story.phone.library.clips.setLink(story.id, { ...LINK, ...facts })
    await sync(story.phone, story.desktop)
    later()
    return { ...story, videoId: (await story.phone.clip(story.id)).video.id }
  }

  test('filing a clip does not undo its trim', async () => {
    const { phone, desktop, id } = await twoDevices()
    await phone.edit(id, { endMs: 10_000 })
    later()
    const boardId = await desktop.addBoard('Physics')
    await desktop.edit(id, { boardId })
    await meet(phone, desktop)
    expect(await phone.clip(id)).toMatchObject({ endMs: 10_000, boardId })
  })

  test('writing a note does not undo a trim', async () => {
    const { phone, desktop, id } = await twoDevices()
    await phone.edit(id, { endMs: 10_000 })
    later()
    await desktop.writeNote(id, 'Second')
    await meet(phone, desktop)
    expect(await phone.clip(id)).toMatchObject({ endMs: 10_000, note: noteFromText('Second') })
  })

  test('deleting a board with its clips spares those that were moved off it', async () => {
    const { phone, desktop, boardIds } = await withBoards('Scratch', 'Physics')
    const [scratch, physics] = boardIds
    const moved = []
    for (const number of range(16)) moved.push(await phone.addClip(`Clip ${number}`, scratch))
    await sync(phone, desktop)

    await phone.library.clips.move(moved, physics)
    later()
    await desktop.library.boards.remove(scratch, 'delete')
    await meet(phone, desktop)
    expect((await phone.library.clips.ids({})).sort()).toEqual(moved.sort())
    expect(await phone.library.boards.list()).toMatchObject([{ name: 'Physics', clipCount: 16 }])
  })

  test('a deletion spares a clip whose note it had not seen', async () => {
    const { phone, desktop, id } = await twoDevices()
    await phone.writeNote(id, 'Second')
    later()
    await desktop.library.clips.remove([id])
    await meet(phone, desktop)
    expect(await desktop.notes()).toEqual(['Second'])
  })

  test('a deletion spares a clip whose pasted words it had not seen', async () => {
    const { phone, desktop, id } = await twoDevices()
    await phone.library.clips.pasteSpokenWords(id, 'As I heard it')
    later()
    await desktop.library.clips.remove([id])
    await meet(phone, desktop)
    expect((await desktop.clip(id)).spokenWords.text).toBe('As I heard it')
  })

  test('deleting a board but not its clips does not bring a deleted clip back', async () => {
    const { phone, desktop, id, boardIds } = await withBoards('Scratch')
    await phone.library.clips.remove([id])
    later()
    await desktop.library.boards.remove(boardIds[0], 'move')
    await meet(phone, desktop)
    expect([await phone.notes(), await phone.boardNames()]).toEqual([[], []])
  })

  test("moving a board down does not undo another's new name", async () => {
    const { phone, desktop, boardIds } = await withBoards('Ebb', 'Flood')
    const [ebb, flood] = boardIds
    await phone.library.boards.edit(flood, { name: 'Spring' })
    later()
    await desktop.library.boards.reorder(ebb, flood)
    await meet(phone, desktop)
    expect(await phone.library.boards.list()).toMatchObject([{ name: 'Spring' }, { name: 'Ebb' }])
  })

  test.each([
    ['another', 1, ['Ebb']],
    ['that', 0, ['Flood']]
  ])('moving a board down does not undo the deletion of %s one', async (_which, index, left) => {
    const { phone, desktop, boardIds } = await withBoards('Ebb', 'Flood')
    await phone.library.boards.remove(boardIds[index], 'move')
    later()
    await desktop.library.boards.reorder(boardIds[0], boardIds[1])
    await meet(phone, desktop)
    expect(await phone.boardNames()).toEqual(left)
  })

  test('setting the pre-roll on a new device does not reset the clip length', async () => {
    const { phone, api } = await twoDevices()
    await phone.library.settings.edit({ defaultLengthSec: 45 })
    later()
    const desktop = await openDevice(api)
    await desktop.library.settings.edit({ preRollSec: 10 })
    await meet(phone, desktop)
    expect(await phone.library.settings.get()).toMatchObject({
      defaultLengthSec: 45,
      preRollSec: 10
    })
  })

  test('the length that a player learns does not undo a corrected title', async () => {
    const { phone, desktop, id, videoId } = await withLink({ title: 'Tides' })
    await phone.library.videos.correct(videoId, { title: 'Tides, part 2' })
    later()
    await desktop.library.videos.saveFacts({ ...LINK, durationMs: 600_000 })
    await meet(phone, desktop)
    expect((await phone.clip(id)).video).toMatchObject({
      title: 'Tides, part 2',
      durationMs: 600_000
    })
  })

  test('an upload date that was cleared stays cleared', async () => {
    const { phone, desktop, id, videoId } = await withLink({ uploadedOn: '2024-03-05' })
    await phone.library.videos.correct(videoId, { uploadedOn: null })
    await meet(phone, desktop)
    expect((await desktop.clip(id)).video.uploadedOn).toBeNull()
  })

  test('only the device whose deletion was overruled says so', async () => {
    const { phone, desktop, id, boardIds } = await withBoards('Scratch')
    await phone.writeNote(id, 'Second')
    await phone.library.boards.edit(boardIds[0], { name: 'Physics' })
    await desktop.library.boards.remove(boardIds[0], 'delete')
    await meet(phone, desktop)
    expect(await desktop.library.sync.overruledDeletions()).toEqual({
      clipIds: [id],
      boardNames: ['Physics']
    })
    expect(await phone.library.sync.overruledDeletions()).toEqual({ clipIds: [], boardNames: [] })
  })
})
