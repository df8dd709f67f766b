import { range } from 'es-toolkit'
import { openDevice, type Device } from '../support/device.ts'
import { failure } from '../support/failures.ts'
import { createLedger } from './ledger.ts'

/** What can befall one request. `send` takes it to the server and gives the reply. */
const FATES = {
  delivered: ({ send }) => send(),
  dropped: () => Promise.reject(failure(null)),
  repeated: ({ send }) => send().then(send),
  replyLost: async ({ send }) => {
    await send()
    throw failure(null)
  },
  delayed: async ({ sendLate, world }) => {
    world.delayed.push(sendLate)
    throw failure(null)
  },
  deviceRestarts: async ({ send, device }) => {
    const reply = await send()
    await device.restart()
    return reply
  },
  overtaken: async ({ send, meanwhile }) => {
    const reply = await send()
    await meanwhile()
    return reply
  }
}

export const FATE_NAMES = Object.keys(FATES)

export type World = Awaited<ReturnType<typeof createWorld>>

/** A new account on the real server, with three devices whose requests meet the fates they are dealt. */
export async function createWorld(server) {
  const api = (await server.signIn()).backend.sync
  const ledger = createLedger()
  const devices = await Promise.all(range(3).map(() => openDevice(api)))
  const world = { server, api, ledger, devices, delayed: [], notesWritten: 0, syncWithFates }

  async function push(request) {
    const reply = await api.push(request)
    ledger.answered(request, reply)
    return reply
  }

  async function syncWithFates(device: Device, fates: string[], meanwhile?) {
    const left = [...fates]
    const meetFate = (send, sendLate) =>
      FATES[left.shift() ?? 'delivered']({ send, sendLate, meanwhile, device, world })

    device.api.pull = (request) =>
      meetFate(
        () => api.pull(request),
        () => api.pull(request)
      )
    device.api.push = (request) =>
      meetFate(
        () => push(request),
        () => push(request).then(() => ledger.arrivedLate(request))
      )
    await device.sync()
  }

  return world
}
