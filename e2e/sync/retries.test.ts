import { createMemorySyncApi } from '@cuepin/dev/memorySyncApi'
import { beforeEach, expect, test, vi } from 'vitest'
import { DAY_MS, openDevice, sync } from './support/device.ts'
import { failure } from './support/failures.ts'

beforeEach(() => {
  vi.useFakeTimers()
  return () => vi.useRealTimers()
})

const pass = (ms = 0) => vi.advanceTimersByTimeAsync(ms)

/** A phone that syncs by itself, as it does in the app, and a desktop that syncs when told. */
async function twoDevices() {
  const api = createMemorySyncApi()
  const [phone, desktop] = [await openDevice(api), await openDevice(api)]
  const id = await phone.addClip('First')
  phone.library.sync.start()
  await pass()
  await sync(desktop)
  const [push, pull] = [vi.spyOn(phone.api, 'push'), vi.spyOn(phone.api, 'pull')]
  const stateOfClip = async () => (await phone.clip(id)).syncState
  return { phone, desktop, id, api, push, pull, stateOfClip }
}

/** A call that is never answered, and so ends only if it is called off. */
const hang = (_request, signal) =>
  new Promise((_resolve, reject) => {
    if (signal.aborted) reject(failure(null))
    signal.addEventListener('abort', () => reject(failure(null)))
  })

test('an edit is pushed at once', async () => {
  const { phone, id, stateOfClip } = await twoDevices()
  await phone.writeNote(id, 'Second')
  await pass()
  expect(await stateOfClip()).toBe('synced')
})

test.each([
  ['no answer', null],
  ['503', 503]
])(
  'after %s a row waits 5 s, 30 s, 2 min and then 10 min, for 8 attempts',
  async (_what, status) => {
    const { phone, id, push, stateOfClip } = await twoDevices()
    const times = []
    push.mockImplementation(async () => {
      times.push(Date.now() / 1000)
      throw failure(status)
    })
    await phone.writeNote(id, 'Second')
    await pass(DAY_MS)
    expect(times.slice(1).map((time, index) => Math.round(time - times[index]))).toEqual([
      5, 30, 120, 600, 600, 600, 600
    ])
    expect(await stateOfClip()).toBe('failed')
  }
)

test('a new row is tried again after 5 s, however long another has been failing', async () => {
  const { phone, desktop, id, push, pull } = await twoDevices()
  for (const call of [push, pull]) call.mockRejectedValue(failure(500))
  await phone.writeNote(id, 'Second')
  await pass(200_000)
  await phone.addBoard('Thesis')
  await pass()
  for (const call of [push, pull]) call.mockRestore()
  await pass(5000)
  await sync(desktop)
  expect([await desktop.boardNames(), await desktop.notes()]).toEqual([['Thesis'], ['First']])
})

test('a pull that failed is tried again after 5 s', async () => {
  const { phone, desktop, id, pull } = await twoDevices()
  await desktop.writeNote(id, 'Second')
  pull.mockRejectedValueOnce(failure(500))
  await sync(desktop, phone)
  await pass(5000)
  expect(await phone.notes()).toEqual(['Second'])
})

test('failures on an earlier network do not lengthen the wait on the next', async () => {
  const { phone, desktop, id, pull } = await twoDevices()
  await desktop.writeNote(id, 'Second')
  pull.mockRejectedValueOnce(failure(null)).mockRejectedValueOnce(failure(null))
  await sync(desktop, phone)
  phone.network.setOnline(false)
  await pass()
  phone.network.setOnline(true)
  await pass(5000)
  expect(await phone.notes()).toEqual(['Second'])
})

test("a push that always fails does not keep the other device's changes out", async () => {
  const { phone, desktop, push } = await twoDevices()
  push.mockRejectedValue(failure(500, 'The server had a problem'))
  await phone.addClip('Mine')
  await desktop.addClip('Theirs')
  await sync(desktop, phone)
  expect(await phone.notes()).toEqual(['First', 'Mine', 'Theirs'])
  expect(phone.status()).toMatchObject({ phase: 'failing', problem: 'The server had a problem' })
})

test.each([
  ['a return to the foreground', (phone) => phone.sync()],
  ['reconnection', (phone) => [false, true].forEach(phone.network.setOnline)],
  ['a launch', (phone) => phone.restart().then(() => phone.library.sync.start())]
])('%s sends a row that had run out of attempts', async (_what, happen) => {
  const { phone, id, push, stateOfClip } = await twoDevices()
  push.mockRejectedValue(failure(500))
  await phone.writeNote(id, 'Second')
  await pass(DAY_MS)
  push.mockRestore()
  await happen(phone)
  await pass()
  expect(await stateOfClip()).toBe('synced')
})

test('a day offline uses up no attempts', async () => {
  const { phone, id, push, stateOfClip } = await twoDevices()
  phone.network.setOnline(false)
  push.mockRejectedValue(failure(null))
  await phone.writeNote(id, 'Second')
  await pass(DAY_MS)
  expect([phone.status().phase, await stateOfClip()]).toEqual(['offline', 'pending'])
})

test('a request that the lost network left hanging does not hold up reconnection', async () => {
  const { phone, id, push, stateOfClip } = await twoDevices()
  push.mockImplementationOnce(hang)
  await phone.writeNote(id, 'Second')
  await pass()
  phone.network.setOnline(false)
  phone.network.setOnline(true)
  await pass()
  expect(await stateOfClip()).toBe('synced')
})

test('no run begins while another is under way', async () => {
  const { phone, id, push, pull } = await twoDevices()
  pull.mockImplementationOnce(hang)
  void phone.sync()
  await pass()
  await phone.writeNote(id, 'Second')
  void phone.sync()
  await pass()
  expect([push.mock.calls.length, pull.mock.calls.length]).toEqual([0, 1])
})

test('a reply that comes after sync was stopped is not stored', async () => {
  const { phone, desktop, id, api, pull } = await twoDevices()
  await desktop.writeNote(id, 'Second')
  pull.mockImplementationOnce((request) => {
    phone.library.sync.stop()
    return api.pull(request)
  })
  await sync(desktop, phone)
  await pass(DAY_MS)
  expect(await phone.notes()).toEqual(['First'])
})

test('a deletion is pushed by itself once its Undo has expired', async () => {
  const { phone, desktop, id } = await twoDevices()
  await phone.library.clips.remove([id])
  await pass(10_000)
  await sync(desktop)
  expect(await desktop.notes()).toEqual([])
})

test('setting the clock back a day does not make a retry wait a day', async () => {
  const { phone, id, push, stateOfClip } = await twoDevices()
  push.mockRejectedValueOnce(failure(500))
  await phone.writeNote(id, 'Second')
  await pass()
  phone.clock.errorMs = -DAY_MS
  await pass(5000)
  expect(await stateOfClip()).toBe('synced')
})

test('setting the clock back a day does not make a deletion wait a day', async () => {
  const { phone, id } = await twoDevices()
  await phone.library.clips.remove([id])
  await pass()
  phone.clock.errorMs = -DAY_MS
  await pass(20_000)
  expect(await phone.unsynced()).toEqual({ pending: 0, failed: 0 })
})
