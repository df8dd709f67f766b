import { DEFAULT_SETTINGS } from '@cuepin/core'
import { expect, test, vi } from 'vitest'
import { DAY_MS, openDevice, sync } from './support/device.ts'
import { words } from './support/rows.ts'
import { later, storiesOnRealServer } from './support/story.ts'

const twoDevices = await storiesOnRealServer()

test('the later edit wins, though it reaches the server first', async () => {
  const { phone, desktop, id } = await twoDevices()
  await phone.edit(id, { endMs: 10_000 })
  later()
  await desktop.edit(id, { endMs: 20_000 })
  await sync(desktop, phone)
  expect(await phone.clip(id)).toMatchObject({ endMs: 20_000, syncState: 'synced' })
})

test('of two edits made at the same instant, both devices keep the first to arrive', async () => {
  const { phone, desktop, id } = await twoDevices()
  await phone.edit(id, { endMs: 10_000 })
  await desktop.edit(id, { endMs: 20_000 })
  await sync(phone, desktop, phone)
  expect([(await phone.clip(id)).endMs, (await desktop.clip(id)).endMs]).toEqual([10_000, 10_000])
})

test.each([
  ['behind', -DAY_MS],
  ['ahead', DAY_MS]
])("a device whose clock is a day %s times its edits by the server's", async (_side, errorMs) => {
  const { phone, id } = await twoDevices()
  phone.clock.errorMs = errorMs
  await sync(phone)
  await phone.edit(id, { endMs: 10_000 })
  expect((await phone.clip(id)).updatedAt).toBe(Date.now())
})

test('a slow reply does not set a right clock back', async () => {
  const { phone, id, api } = await twoDevices()
  vi.spyOn(phone.api, 'pull').mockImplementationOnce((request) => api.pull(request).finally(later))
  await sync(phone)
  await phone.edit(id, { endMs: 10_000 })
  expect((await phone.clip(id)).updatedAt).toBe(Date.now())
})

test('an edit made just after the clock was set back still replaces what it edited', async () => {
  const { phone, desktop, id } = await twoDevices()
  phone.clock.errorMs = -DAY_MS
  await phone.writeNote(id, 'Second')
  await sync(phone, desktop)
  expect(await desktop.notes()).toEqual(['Second'])
})

test('an edit timed in the future does not freeze the clip', async () => {
  const { phone, desktop, id } = await twoDevices()
  phone.clock.errorMs = DAY_MS
  await phone.writeNote(id, 'From tomorrow')
  await sync(phone)
  later()
  await desktop.writeNote(id, 'From today')
  await sync(desktop, phone)
  expect(await phone.notes()).toEqual(['From today'])
})

test('two edits within one millisecond both reach the other device', async () => {
  const { phone, desktop, id } = await twoDevices()
  await phone.writeNote(id, 'Second')
  await sync(phone)
  await phone.writeNote(id, 'Third')
  await sync(phone, desktop)
  expect(await desktop.notes()).toEqual(['Third'])
})

test('a link from one device and a title from the other both stay on the video', async () => {
  const { phone, desktop, id } = await twoDevices()
  await phone.library.clips.setLink(id, { youtubeVideoId: 'Qw8_zX-41aB' })
  later()
  await desktop.library.videos.correct((await desktop.clip(id)).videoId, { title: 'Week 3' })
  await sync(desktop, phone, desktop)
  expect((await desktop.clip(id)).video).toMatchObject({
    youtubeVideoId: 'Qw8_zX-41aB',
    title: 'Week 3'
  })
})

test('a clip syncs although another device has learnt that its video is shorter', async () => {
  const { phone, desktop, id } = await twoDevices()
  await desktop.library.clips.setLink(id, { youtubeVideoId: 'Qw8_zX-41aB', durationMs: 40_000 })
  await phone.edit(id, { endMs: 50_000 })
  await sync(desktop, phone, desktop)
  expect((await desktop.clip(id)).endMs).toBe(50_000)
})

test("a new phone takes the account's settings, and does not reset them", async () => {
  const { desktop, api } = await twoDevices()
  await desktop.library.settings.edit({ preRollSec: 10 })
  await sync(desktop)
  later()
  const newPhone = await openDevice(api)
  await newPhone.library.settings.edit({ preRollSec: DEFAULT_SETTINGS.preRollSec })
  await sync(newPhone)
  expect(await newPhone.library.settings.get()).toMatchObject({ preRollSec: 10 })
})

test('words pasted offline outlast captions that were fetched later', async () => {
  const { phone, desktop, id, api } = await twoDevices()
  await phone.library.clips.pasteSpokenWords(id, 'As I heard it')
  later()
  await api.push({ changes: [words(id, { updatedAt: Date.now() })] })
  await sync(phone, desktop)
  expect((await desktop.clip(id)).spokenWords.text).toBe('As I heard it')
})

test('a clip made under a clock that runs ahead does not stay the newest', async () => {
  const { phone, desktop } = await twoDevices()
  phone.clock.errorMs = DAY_MS
  await phone.addClip('From tomorrow')
  await sync(phone)
  later()
  const newest = await desktop.addClip('Newest')
  await sync(desktop)
  expect((await desktop.library.clips.ids({}))[0]).toBe(newest)
})

test('a clip is saved although the clock has been reset to 1970', async () => {
  const { phone, desktop } = await twoDevices()
  phone.clock.errorMs = DAY_MS
  await sync(phone)
  phone.clock.errorMs = -Date.now()
  await phone.addClip('Second')
  await sync(phone, desktop)
  expect(await desktop.notes()).toEqual(['First', 'Second'])
})
