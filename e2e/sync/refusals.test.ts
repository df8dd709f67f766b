import { MAX_SPOKEN_WORDS_LENGTH } from '@cuepin/core'
import { range } from 'es-toolkit'
import { expect, test, vi } from 'vitest'
import { sync } from './support/device.ts'
import { failure } from './support/failures.ts'
import { storiesOnRealServer } from './support/story.ts'

const twoDevices = await storiesOnRealServer()

async function syncAndBeRefused(device) {
  vi.spyOn(device.api, 'push').mockRejectedValueOnce(failure(403, 'Not from this network'))
  await sync(device)
  return device.library.sync.refused()
}

test('a 4xx fails the row at once, with its name and the reason', async () => {
  const { phone, id } = await twoDevices()
  await phone.writeNote(id, 'Second')
  expect(await syncAndBeRefused(phone)).toMatchObject([
    { name: 'Tides', reason: 'Not from this network' }
  ])
  expect((await phone.clip(id)).syncState).toBe('failed')
})

test('a refused row holds up neither later changes nor the pull', async () => {
  const { phone, desktop, id } = await twoDevices()
  await phone.writeNote(id, 'Refused')
  await syncAndBeRefused(phone)
  await phone.addClip('Mine')
  await desktop.addClip('Theirs')
  await sync(desktop, phone, desktop)
  expect(await phone.notes()).toEqual(['Mine', 'Refused', 'Theirs'])
  expect(await desktop.notes()).toEqual(['First', 'Mine', 'Theirs'])
})

test('Retry sends every row that was refused for that reason', async () => {
  const { phone, desktop } = await twoDevices()
  await phone.addClip('Second')
  await phone.addClip('Third')
  const [row] = await syncAndBeRefused(phone)
  await phone.library.sync.retry(row)
  await sync(desktop)
  expect(await desktop.notes()).toEqual(['First', 'Second', 'Third'])
})

test("Discard takes the server's version, which the pull had passed over", async () => {
  const { phone, desktop, id } = await twoDevices()
  await desktop.writeNote(id, 'From the desktop')
  await sync(desktop)
  await phone.writeNote(id, 'Refused')
  const [row] = await syncAndBeRefused(phone)
  await phone.library.sync.discard(row)
  expect(await phone.notes()).toEqual(['From the desktop'])
})

test('Discard removes a row that the server never had', async () => {
  const { phone } = await twoDevices()
  await phone.addClip('Refused')
  const [row] = await syncAndBeRefused(phone)
  await phone.library.sync.discard(row)
  expect(await phone.notes()).toEqual(['First'])
})

test('a batch that a proxy finds too large is sent in smaller ones', async () => {
  const { phone, desktop, api } = await twoDevices()
  for (const number of range(9)) await phone.addClip(`Clip ${number}`)
  vi.spyOn(phone.api, 'push').mockImplementation((request) =>
    request.changes.length > 2 ? Promise.reject(failure(413)) : api.push(request)
  )
  await sync(phone, desktop)
  expect(await desktop.notes()).toHaveLength(10)
})

test("a device's batches fit the server's limits even when every row is the largest there is", async () => {
  const { phone } = await twoDevices()
  // JSON spells a control character with six bytes, more than any other.
  const largest = '\u0001'.repeat(MAX_SPOKEN_WORDS_LENGTH)
  for (const number of range(10)) {
    await phone.library.clips.pasteSpokenWords(await phone.addClip(`Clip ${number}`), largest)
  }
  const push = vi.spyOn(phone.api, 'push')
  await sync(phone)
  expect(push.mock.settledResults.filter(({ type }) => type === 'rejected')).toEqual([])
  expect(await phone.unsynced()).toEqual({ pending: 0, failed: 0 })
})

test('Discard does not take a video from under its clips', async () => {
  const { phone, id } = await twoDevices()
  await phone.addClip('Second')
  await phone.library.clips.setLink(id, { youtubeVideoId: 'Lm3-pR_72cD' }, { scope: 'thisClip' })
  const video = (await syncAndBeRefused(phone)).find(({ table }) => table === 'videos')

  await expect(phone.library.sync.discard(video)).rejects.toThrow('its clips first')
})
