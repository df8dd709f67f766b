import { allRows } from '@cuepin/server/test/databaseState'
import { range } from 'es-toolkit'
import { expect, test } from 'vitest'
import { createDeployment } from './support/deployment.ts'
import { sync } from './support/device.ts'
import { dumpOf } from './support/dump.ts'
import { rowsOnDevice } from './support/rows.ts'

const SLOW = { timeout: 180_000 }

async function twoDevices() {
  const deployment = await createDeployment()
  const server = await deployment.startServer()
  const [phone, desktop] = [await deployment.signIn(server), await deployment.signIn(server)]
  await sync(phone, desktop)
  return { deployment, server, phone, desktop }
}

test('a push that the server died in the middle of is stored whole by the next', SLOW, async () => {
  const { deployment, server, phone, desktop } = await twoDevices()
  await phone.addClip('Kept')
  await deployment.duringPush(phone, () => server.stop('SIGKILL'))
  expect(await phone.unsynced()).toEqual({ pending: 2, failed: 0 })

  const restarted = await deployment.startServer()
  for (const device of [phone, desktop]) device.connectTo(restarted)
  await sync(phone, desktop)
  expect(await desktop.notes()).toEqual(['Kept'])
})

test('a push whose database connections were cut is stored at the next try', SLOW, async () => {
  const { deployment, phone, desktop } = await twoDevices()
  await phone.addClip('Kept')
  await deployment.duringPush(phone, deployment.cutConnections)
  expect(await phone.unsynced()).toEqual({ pending: 2, failed: 0 })

  await sync(phone, desktop)
  expect(await desktop.notes()).toEqual(['Kept'])
})

test('a server restored from an older dump gets back all that happened since', SLOW, async () => {
  const { deployment, server, phone, desktop } = await twoDevices()
  const id = await phone.addClip('In the dump')
  const boardId = await phone.addBoard('Deleted since')
  await sync(phone)
  const dump = await dumpOf(deployment.databaseUrl)

  await phone.writeNote(id, 'Edited since')
  await phone.library.boards.remove(boardId, 'move')
  await phone.library.sync.flush()
  await desktop.addClip('Added since')
  await sync(phone, desktop)
  await server.stop()

  const restored = await createDeployment(dump)
  const restoredServer = await restored.startServer()
  for (const device of [phone, desktop]) device.connectTo(restoredServer)
  const newPhone = await restored.signIn(restoredServer)
  await sync(phone, desktop, phone, newPhone)

  expect(await newPhone.notes()).toEqual(['Added since', 'Edited since'])
  expect(await newPhone.boardNames()).toEqual([])
  expect(await rowsOnDevice(phone)).toEqual(await rowsOnDevice(newPhone))
})

test('devices that race through two servers on one database miss nothing', SLOW, async () => {
  const { deployment, phone, desktop } = await twoDevices()
  const secondServer = await deployment.startServer()
  const devices = [
    phone,
    desktop,
    await deployment.signIn(secondServer),
    await deployment.signIn(secondServer)
  ]

  await Promise.all(
    devices.map(async (device) => {
      await device.addBoard('Thesis')
      for (const number of range(25)) {
        await device.addClip(`Clip ${number}`)
        await device.sync()
      }
    })
  )
  await sync(...devices)

  for (const device of devices) {
    expect(await device.notes()).toHaveLength(100)
    expect(await device.boardNames()).toEqual(['Thesis', 'Thesis (2)', 'Thesis (3)', 'Thesis (4)'])
  }
})

test(
  'an account deleted while another device pushes leaves only its token hashes',
  SLOW,
  async () => {
    const { deployment, phone, desktop } = await twoDevices()
    await phone.addClip('Private')
    let deletion
    await deployment.duringPush(phone, async () => {
      deletion = desktop.backend.account.remove()
      await deployment.untilWaiting(2)
    })
    await deletion

    const traces = [phone.user.id, phone.user.email, 'Private', 'Tides']
    const rows = await allRows(deployment.db)
    expect(rows.filter((row) => traces.some((trace) => row.includes(trace)))).toEqual([])
    await sync(phone)
    expect(phone.status().problem).toBe('This account has been deleted.')
  }
)
