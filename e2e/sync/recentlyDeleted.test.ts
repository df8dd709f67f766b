import { noteText } from '@cuepin/core'
import { withUserLock } from '@cuepin/server/account/userLock'
import { eraseExpiredDeletions } from '@cuepin/server/sync/deletedClips'
import { storeOwnRows } from '@cuepin/server/sync/libraryRows'
import { range } from 'es-toolkit'
import { expect, test } from 'vitest'
import { DAY_MS, sync } from './support/device.ts'
import { dumpOf } from './support/dump.ts'
import { summary } from './support/rows.ts'
import { later, storiesOnRealServer } from './support/story.ts'

const twoDevices = await storiesOnRealServer()

const deletedOn = async ({ library }) => (await library.deletedClips.page(0)).clips
const deletedNotesOn = async (device) =>
  (await deletedOn(device)).map(({ clip }) => noteText(clip.note))

/** The phone has deleted a clip whose note, earlier note, summary and words each hold that text. */
async function withDeletedClip(text = 'Tides') {
  const story = await twoDevices()
  const { phone, desktop, id, api } = story
  await api.push({ changes: [summary(id, { text })] })
  await phone.library.clips.pasteSpokenWords(id, text)
  for (const note of [`${text} draft`, text]) {
    await phone.writeNote(id, note)
    await sync(phone)
  }
  await phone.library.clips.remove([id])
  later()
  await sync(phone, desktop)
  return story
}

test('another device restores a deleted clip with its summary, words and earlier notes', async () => {
  const { phone, desktop, id } = await withDeletedClip()
  const [{ clip }] = await deletedOn(desktop)
  await desktop.library.clips.bringBack([clip])
  await sync(desktop, phone)
  expect(await phone.clip(id)).toMatchObject({
    summary: { text: 'Tides' },
    spokenWords: { text: 'Tides' }
  })
  expect(await phone.earlierNotes(id)).toEqual(['Tides draft', 'First'])
})

test('a clip that was made and deleted offline is listed with its video', async () => {
  const { phone } = await twoDevices()
  await phone.library.clips.remove([await phone.addClip('Never synced')])
  await phone.flush()
  expect(await deletedOn(phone)).toMatchObject([{ video: { title: 'Tides' } }])
})

test('a restored clip leaves the list before it has synced', async () => {
  const { phone } = await withDeletedClip()
  const [{ clip }] = await deletedOn(phone)
  await phone.library.clips.bringBack([clip])
  expect(await deletedOn(phone)).toEqual([])
})

test('restoring its own deletion is not reported to a device as overruled', async () => {
  const { phone } = await withDeletedClip()
  const [{ clip }] = await deletedOn(phone)
  await phone.library.clips.bringBack([clip])
  await sync(phone)
  expect((await phone.library.sync.overruledDeletions()).clipIds).toEqual([])
})

test('a summary that was on request is not left waiting when its clip is restored', async () => {
  const { phone, id, server, user } = await twoDevices()
  const { payload } = summary(id, { status: 'requested' })
  await withUserLock(server.db, user.id, (tx) => storeOwnRows(tx, user.id, 'summaries', [payload]))
  const deleted = await phone.library.clips.remove([id])
  await phone.flush()
  await phone.library.clips.bringBack(deleted)
  await sync(phone)
  expect((await phone.clip(id)).summary.status).toBe('failed')
})

test('a long list comes in pages, the last deleted first', async () => {
  const { phone } = await twoDevices()
  const ids = []
  for (const number of range(31)) ids.push(await phone.addClip(`${number}`))
  for (const some of [ids.slice(1), ids.slice(0, 1)]) {
    await phone.library.clips.remove(some)
    later()
    await sync(phone)
  }

  const first = await phone.library.deletedClips.page(0)
  const second = await phone.library.deletedClips.page(first.next)
  const listed = [...first.clips, ...second.clips].map(({ clip }) => clip.id)
  expect([listed[0], new Set(listed).size, second.next]).toEqual([ids[0], 31, null])
})

test('a clip can still be restored on its 30th day', async () => {
  const { phone, server } = await withDeletedClip()
  later(30 * DAY_MS - 1)
  await eraseExpiredDeletions(server.db)
  expect(await deletedNotesOn(phone)).toEqual(['Tides'])
})

test.each([
  ['Delete for good', ({ phone, id }) => phone.library.deletedClips.erase(id)],
  ['Delete all', ({ phone }) => phone.library.deletedClips.eraseAll()],
  ['deleting the account', ({ backend }) => backend.account.remove()],
  [
    '30 days',
    ({ server }) => {
      later(30 * DAY_MS)
      return eraseExpiredDeletions(server.db)
    }
  ]
])('after %s the server keeps no word of the clip', async (when, erase) => {
  const text = `Private until ${when}`
  const story = await withDeletedClip(text)
  const countOnServer = async () => (await dumpOf(story.server.databaseUrl)).split(text).length - 1
  expect(await countOnServer()).toBe(4)
  await erase(story)
  expect(await countOnServer()).toBe(0)
})

test('Delete for good leaves a clip that another device has restored', async () => {
  const { phone, desktop, id } = await withDeletedClip()
  const [{ clip }] = await deletedOn(desktop)
  await desktop.library.clips.bringBack([clip])
  await sync(desktop)
  await phone.library.deletedClips.erase(id)
  await sync(phone)
  expect(await phone.notes()).toEqual(['Tides'])
})

test('a late deletion from another device does not list an erased clip again', async () => {
  const { phone, desktop, id } = await twoDevices()
  for (const { library } of [phone, desktop]) await library.clips.remove([id])
  await phone.flush()
  await phone.library.deletedClips.erase(id)
  await desktop.flush()
  expect(await deletedOn(phone)).toEqual([])
})

test.each([29, 31])(
  'a note that is written and deleted %i days after an unseen deletion gets its own 30 days',
  async (days) => {
    const { phone, desktop, id, server } = await twoDevices()
    await phone.library.clips.remove([id])
    await phone.flush()
    later(days * DAY_MS)
    await eraseExpiredDeletions(server.db)

    await desktop.writeNote(id, 'Second')
    await desktop.library.clips.remove([id])
    await desktop.flush()
    later(29 * DAY_MS)
    expect(await deletedNotesOn(desktop)).toEqual(['Second'])
  }
)
