import { UNDO_MS } from '@cuepin/library'
import { expect, test, vi } from 'vitest'
import { DAY_MS, sync } from './support/device.ts'
import { failure } from './support/failures.ts'
import { summary, words } from './support/rows.ts'
import { later, storiesOnRealServer } from './support/story.ts'

const twoDevices = await storiesOnRealServer()

async function deleteAndSync(device, id) {
  await device.library.clips.remove([id])
  later()
  await sync(device)
}

test('a device that was away for a year learns of a deletion', async () => {
  const { phone, desktop, id } = await twoDevices()
  await deleteAndSync(phone, id)
  later(365 * DAY_MS)
  await sync(desktop)
  expect(await desktop.notes()).toEqual([])
})

test('a deletion is not pushed while it can be undone', async () => {
  const { phone, desktop, id } = await twoDevices()
  await phone.library.clips.remove([id])
  later(UNDO_MS)
  await sync(phone, desktop)
  expect(await desktop.notes()).toEqual(['First'])
})

test('a device drops a deleted clip, its summary and its words once the deletion is synced', async () => {
  const { phone, id, api } = await twoDevices()
  await api.push({ changes: [summary(id), words(id)] })
  await sync(phone)
  await deleteAndSync(phone, id)
  const left =
    'SELECT id FROM clips UNION SELECT id FROM summaries UNION SELECT id FROM spokenWords'
  expect(await phone.sqlite.query(left)).toEqual([])
})

test("a deleted clip's words leave the other device's search index", async () => {
  const { phone, desktop, id } = await twoDevices()
  await desktop.notes({ search: 'first' })
  await deleteAndSync(phone, id)
  await sync(desktop)
  await expect.poll(() => desktop.sqlite.query("SELECT rowid FROM clipSearch('first')")).toEqual([])
})

test('an edit that a later deletion had not seen brings the clip back', async () => {
  const { phone, desktop, id } = await twoDevices()
  await desktop.writeNote(id, 'Not seen')
  later()
  await deleteAndSync(phone, id)
  await sync(desktop, phone)
  expect(await phone.notes()).toEqual(['Not seen'])
})

test('an edit later than a deletion brings the clip back', async () => {
  const { phone, desktop, id } = await twoDevices()
  await deleteAndSync(phone, id)
  await desktop.writeNote(id, 'Still wanted')
  await sync(desktop, phone)
  expect(await phone.notes()).toEqual(['Still wanted'])
})

test('a deletion that loses does not cost the clip a note that was not sent yet', async () => {
  const { phone, desktop, id } = await twoDevices()
  await phone.writeNote(id, 'Second')
  await phone.library.clips.remove([id])
  later()
  await desktop.edit(id, { endMs: 5000 })
  await sync(desktop, phone, desktop)
  expect(await desktop.notes()).toEqual(['Second'])
})

test('a deletion that loses leaves the clip its summary and words', async () => {
  const { phone, desktop, id, api } = await twoDevices()
  await api.push({ changes: [summary(id), words(id)] })
  await sync(phone)
  await phone.library.clips.remove([id])
  later()
  await desktop.writeNote(id, 'Still wanted')
  await sync(desktop, phone)
  expect(await phone.clip(id)).toMatchObject({
    summary: { text: 'On tides' },
    spokenWords: { text: 'The moon pulls' }
  })
})

test('a clip that comes back has its summary again on the device that deleted it', async () => {
  const { phone, desktop, id, api } = await twoDevices()
  await api.push({ changes: [summary(id)] })
  await sync(desktop)
  await deleteAndSync(phone, id)
  await desktop.writeNote(id, 'Still wanted')
  await sync(desktop, phone)
  expect((await phone.clip(id)).summary.text).toBe('On tides')
})

test('words pasted before the edit that brings a clip back survive, even in a push of their own', async () => {
  const { phone, desktop, id, api } = await twoDevices()
  await deleteAndSync(phone, id)
  await api.eraseDeletedClip(id)
  await desktop.library.clips.pasteSpokenWords(id, 'As I heard it')
  await desktop.writeNote(id, 'Still wanted')
  vi.spyOn(desktop.api, 'push').mockImplementation((request) =>
    request.changes.length > 1 ? Promise.reject(failure(413)) : api.push(request)
  )
  await sync(desktop, phone)
  expect((await phone.clip(id)).spokenWords.text).toBe('As I heard it')
})

test('words pasted on an erased clip wait for that clip, though it has run out of attempts', async () => {
  const { phone, desktop, id, api } = await twoDevices()
  await deleteAndSync(phone, id)
  await api.eraseDeletedClip(id)
  await desktop.library.clips.pasteSpokenWords(id, 'As I heard it')
  const push = vi.spyOn(desktop.api, 'push').mockRejectedValue(failure(503))
  while ((await desktop.unsynced()).failed === 0) await sync(desktop)
  push.mockRestore()

  await desktop.library.sync.runDue()
  await sync(desktop, phone)
  expect((await phone.clip(id)).spokenWords.text).toBe('As I heard it')
})
