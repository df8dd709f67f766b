import { PROTOCOL_VERSION } from '@cuepin/core'
import { pull } from '@cuepin/server/sync/pull'
import { push } from '@cuepin/server/sync/push'
import { range } from 'es-toolkit'
import { openDevice, type Device } from '../support/device.ts'
import { failure } from '../support/failures.ts'
import { withoutPartTimes } from '../support/rows.ts'
import { createLedger } from './ledger.ts'
import { backUpAccount } from './serverBackup.ts'

/** What can befall one request. `send` takes it to the server and gives the reply. */
const FATES = {
  delivered: ({ send }) => send(),
  dropped: () => Promise.reject(failure(null)),
  repeated: ({ send }) => send().then(send),
  replyLost: async ({ send }) => {
    await send()
    throw failure(null)
  },
  delayed: async ({ send, world }) => {
    world.delayed.push(send)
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
export async function createWorld(server, { hasWrongClocks, hasSimpleDevice }) {
  const { backend, user } = await server.signIn()
  // Leaving out HTTP, which the stories cover, makes a history much quicker.
  const api = {
    ...backend.sync,
    push: ({ changes }) => push(server.db, user.id, changes),
    pull: (request) => pull(server.db, user.id, { ...request, version: PROTOCOL_VERSION })
  }
  const devices = await Promise.all(range(3).map(() => openDevice(api)))
  let lastNumber = 0

  const world = {
    server,
    api,
    userId: user.id,
    devices,
    hasWrongClocks,
    /** This one sends no time but `updatedAt`. */
    simpleDevice: hasSimpleDevice ? devices[2] : null,
    ledger: createLedger(),
    delayed: [],
    restoreServer: await backUpAccount(server.db, user.id),
    nextNumber: () => ++lastNumber,
    syncWithFates
  }

  async function syncWithFates(device: Device, fates: string[], meanwhile?) {
    const left = [...fates]
    const meetFate = (send) =>
      FATES[left.shift() ?? 'delivered']({ send, meanwhile, device, world })

    device.api.pull = (request) => meetFate(() => api.pull(request))
    device.api.push = (request) => {
      const isSimple = device === world.simpleDevice
      const changes = isSimple ? request.changes.map(asSimpleChange) : request.changes
      return meetFate(() => api.push({ changes }))
    }
    await device.sync()
  }

  return world
}

function asSimpleChange({ payload, ...change }) {
  if (change.op === 'delete') return { ...change, payload: { updatedAt: payload.updatedAt + 1 } }
  return { ...change, payload: withoutPartTimes(payload) }
}
