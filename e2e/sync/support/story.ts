import { serverForFile } from '@cuepin/server/test/serverFixtures'
import { beforeEach, vi } from 'vitest'
import { openDevice, sync } from './device.ts'

/** Time stands still in a story until it says this. A minute is longer than Undo lasts. */
export const later = (ms = 60_000) => vi.setSystemTime(Date.now() + ms)

/** Runs the real server for a file's stories, and gives the call that begins one. */
export async function storiesOnRealServer() {
  const server = await serverForFile()
  beforeEach(() => {
    vi.useFakeTimers({ toFake: ['Date'] })
    return () => vi.useRealTimers()
  })

  /** A new account whose phone and desktop both have one clip, with the note "First". */
  return async function twoDevices() {
    const { backend, user } = await server.signIn()
    const api = backend.sync
    const phone = await openDevice(api)
    const desktop = await openDevice(api)
    const id = await phone.addClip('First')
    await sync(phone, desktop)
    later()
    return { phone, desktop, id, api, backend, server, user }
  }
}
