import { SYNC_LIMITS } from '@cuepin/core'
import { NO_BOARD } from '@cuepin/library'
import { withUserLock } from '@cuepin/server/account/userLock'
import { storeOwnRows } from '@cuepin/server/sync/libraryRows'
import { range } from 'es-toolkit'
import { expect, test, vi } from 'vitest'
import { DAY_MS, openDevice, sync } from './support/device.ts'
import { failure } from './support/failures.ts'
import { board, clip, pushInBatches, video, words } from './support/rows.ts'
import { later, storiesOnRealServer } from './support/story.ts'

const twoDevices = await storiesOnRealServer()

/** Makes SQLite refuse a write, as it does when the disk is full. Gives the call that mends it. */
async function breakWrite({ sqlite }, write) {
  await sqlite.exec(
    `CREATE TRIGGER broken BEFORE ${write} BEGIN SELECT raise(ABORT, 'Disk full'); END`
  )
  return () => sqlite.exec('DROP TRIGGER broken')
}

test('an edit made offline last week reaches a device that pulled this morning', async () => {
  const { phone, desktop, id } = await twoDevices()
  await phone.writeNote(id, 'Last week')
  later(7 * DAY_MS)
  await desktop.addClip('This morning')
  await sync(desktop, phone, desktop)
  expect(await desktop.notes()).toEqual(['Last week', 'This morning'])
})

test("the server's own change reaches a device, though `updatedAt` has not moved", async () => {
  const { phone, id, server, user } = await twoDevices()
  for (const text of ['Rough captions', 'Better captions']) {
    await withUserLock(server.db, user.id, (tx) =>
      storeOwnRows(tx, user.id, 'spokenWords', [words(id, { text }).payload])
    )
    await sync(phone)
  }
  expect((await phone.clip(id)).spokenWords.text).toBe('Better captions')
})

test('a clip that arrives before its video shows once the video is there', async () => {
  const { phone, api } = await twoDevices()
  const itsVideo = video()
  await api.push({ changes: [clip({ text: 'Waiting', videoId: itsVideo.rowId })] })
  await sync(phone)
  expect(await phone.notes()).toEqual(['First'])
  await api.push({ changes: [itsVideo] })
  await sync(phone)
  expect(await phone.notes()).toEqual(['First', 'Waiting'])
})

test('a clip whose board has not arrived shows under "No board"', async () => {
  const { phone, desktop, id } = await twoDevices()
  await phone.edit(id, { boardId: board().rowId })
  await sync(phone, desktop)
  expect(await desktop.notes({ boardId: NO_BOARD })).toEqual(['First'])
})

test('a row is not saved without its outbox entry', async () => {
  const { phone, id } = await twoDevices()
  await breakWrite(phone, 'INSERT ON outbox')
  await expect(phone.writeNote(id, 'Second')).rejects.toThrow('Disk full')
  expect(await phone.notes()).toEqual(['First'])
})

test('a page that could not be stored is pulled again', async () => {
  const { phone, desktop } = await twoDevices()
  await phone.addClip('Second')
  const mend = await breakWrite(desktop, 'INSERT ON clips')
  await sync(phone, desktop)
  expect(desktop.status().phase).toBe('failing')
  await mend()
  await sync(desktop)
  expect(await desktop.notes()).toEqual(['First', 'Second'])
})

test('a push whose reply was lost is repeated, and makes nothing twice', async () => {
  const { phone, desktop, api } = await twoDevices()
  await phone.addBoard('Thesis')
  vi.spyOn(phone.api, 'push').mockImplementationOnce(async (request) => {
    await api.push(request)
    throw failure(null)
  })
  await sync(phone, phone, desktop)
  expect(await desktop.boardNames()).toEqual(['Thesis'])
  expect(await phone.unsynced()).toEqual({ pending: 0, failed: 0 })
})

test('when the second batch of a long outbox fails, the first is not sent again', async () => {
  const { phone, api } = await twoDevices()
  for (const number of range(1003)) await phone.addClip(`Clip ${number}`)
  vi.spyOn(phone.api, 'push').mockImplementationOnce(api.push).mockRejectedValueOnce(failure(500))
  await sync(phone)
  expect(await phone.unsynced()).toEqual({ pending: 3, failed: 0 })
})

test('many edits of one clip are one entry in the outbox', async () => {
  const { phone, id } = await twoDevices()
  for (const note of ['Second', 'Third', 'Fourth']) await phone.writeNote(id, note)
  expect(await phone.unsynced()).toEqual({ pending: 1, failed: 0 })
})

test("an edit made during a push is not cleared by that push's reply", async () => {
  const { phone, desktop, id, api } = await twoDevices()
  await phone.writeNote(id, 'Second')
  vi.spyOn(phone.api, 'push').mockImplementationOnce(async (request) => {
    await phone.writeNote(id, 'Typed meanwhile')
    return api.push(request)
  })
  await sync(phone, desktop)
  expect(await desktop.notes()).toEqual(['Typed meanwhile'])
})

test('a pull leaves alone a clip that was edited while it travelled', async () => {
  const { phone, desktop, id, api } = await twoDevices()
  await desktop.writeNote(id, 'From the desktop')
  later()
  vi.spyOn(phone.api, 'pull').mockImplementationOnce(async (request) => {
    await phone.writeNote(id, 'Typed meanwhile')
    return api.pull(request)
  })
  await sync(desktop, phone)
  expect(await phone.notes()).toEqual(['Typed meanwhile'])
})

test('a device does not download what it has just pushed', async () => {
  const { phone } = await twoDevices()
  await phone.addClip('Mine')
  const pull = vi.spyOn(phone.api, 'pull')
  await sync(phone)
  expect(pull.mock.settledResults.flatMap(({ value }) => value.changes)).toEqual([])
})

test('a new phone shows its first clips, and their count, before the pull has ended', async () => {
  const { phone, id, api } = await twoDevices()
  const { videoId } = await phone.clip(id)
  const clips = range(SYNC_LIMITS.changesPerPull).map(() => clip({ videoId }))
  await pushInBatches(api, clips)
  // The video takes one place in the first page.
  const clipsInFirstPage = SYNC_LIMITS.changesPerPull - 1
  const newPhone = await openDevice(api)
  vi.spyOn(newPhone.api, 'pull')
    .mockImplementationOnce(api.pull)
    .mockReturnValue(new Promise(() => {}))

  void newPhone.sync()
  await expect
    .poll(newPhone.status, { timeout: 30_000 })
    .toMatchObject({ phase: 'syncing', receivedClips: clipsInFirstPage })
  expect(await newPhone.notes()).toHaveLength(clipsInFirstPage)
})
