import { mock } from 'node:test'
import { startTestServer } from '@cuepin/server/test/testServer'
import * as fc from 'fast-check'
import { EDITS, MISHAPS } from './actions.ts'
import { checkPromises } from './promises.ts'
import { createWorld, FATE_NAMES, type World } from './world.ts'

const ACTIONS = { ...EDITS, ...MISHAPS }

const fields = { device: fc.nat(2), number: fc.nat(11), afterMs: fc.constantFrom(1000, 0, 10_000) }
const oneOf = (actions) => fc.record({ ...fields, action: fc.constantFrom(...actions) })
const anEdit = fc.oneof(oneOf(['writeNote']), { weight: 3, arbitrary: oneOf(Object.keys(EDITS)) })
const aSync = fc.record({
  ...fields,
  fates: fc.array(fc.constantFrom(...FATE_NAMES), { maxLength: 2 }),
  meanwhile: anEdit
})
const aHistory = fc.array(
  fc.oneof(
    { weight: 5, arbitrary: anEdit },
    { weight: 3, arbitrary: aSync },
    oneOf(Object.keys(MISHAPS))
  ),
  { maxLength: 50, size: 'max' }
)

const sometimes = fc.constantFrom(false, false, false, true)
const conditions = fc.record({ hasWrongClocks: sometimes, hasSimpleDevice: sometimes })

async function takeStep(world: World, { device, number, afterMs, action, fates, meanwhile }) {
  // Of two edits in one millisecond neither is the latest, which matters only if clocks are right.
  mock.timers.tick(world.hasWrongClocks ? afterMs : afterMs + 10)
  if (action) await ACTIONS[action]({ world, number, device: world.devices[device] })
  else
    await world.syncWithFates(world.devices[device], fates, () =>
      takeStep(world, { ...meanwhile, device })
    )
}

async function play(world: World, steps) {
  const syncAll = async () => {
    for (const device of world.devices) await world.syncWithFates(device, [])
  }

  // Every device starts with the same clip, so that even a short history has conflicts.
  await EDITS.addClip({ world, device: world.devices[0] })
  await syncAll()
  for (const step of steps) await takeStep(world, step)

  for (const sendLate of world.delayed) await sendLate()
  // A device with nothing to send may yet meet a new epoch, and then it sends everything.
  await syncAll()
  for (const device of world.devices) await emptyOutbox(world, device)
  await syncAll()
  await checkPromises(world)
}

/** Twice at most: a deletion that was made before the clock went back waits out its Undo again. */
async function emptyOutbox(world: World, device) {
  for (let round = 0; round < 2 && (await device.unsynced()).pending > 0; round++) {
    mock.timers.tick(10_000)
    await world.syncWithFates(device, [])
  }
}

/** Plays the history of each seed against the real server. A failure is shrunk, and names its seed. */
export async function playHistories(seeds: number[]) {
  const server = await startTestServer()
  mock.timers.enable({ apis: ['Date'], now: Date.now() })
  const keepsItsPromises = fc.property(conditions, aHistory, async (given, steps) => {
    const world = await createWorld(server, given)
    await play(world, steps).finally(() =>
      Promise.all(world.devices.map(({ library }) => library.close()))
    )
  })

  try {
    for (const seed of seeds) {
      await fc.assert(keepsItsPromises, { seed, numRuns: 1, plugins: [fc.unbiased()] })
    }
  } finally {
    mock.timers.reset()
    await server.close()
  }
}
