import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { describeError } from '@cuepin/core'
import { openNodeSqlite } from '@cuepin/dev/nodeSqlite'
import { beforeEach, describe, expect, onTestFinished, test } from 'vitest'
import { createTestDevice } from '../test/testDevice.ts'

let folder, device, isDiskFull

beforeEach(() => {
  folder = mkdtempSync(join(tmpdir(), 'cuepin-'))
  onTestFinished(() => rmSync(folder, { recursive: true }))
  isDiskFull = false
  const remove = async (name) => rmSync(join(folder, name), { force: true })
  device = createTestDevice({ databases: { open, remove } })
})

async function open(name) {
  const sqlite = openNodeSqlite(join(folder, name))
  // SQLite gives the same error at this limit as on a full disk.
  if (isDiskFull) await sqlite.exec('PRAGMA max_page_count = 1')
  return sqlite
}

const files = () => readdirSync(folder).filter((name) => name.endsWith('.db'))

/** Syncs one board, and launches again with the first page of one table overwritten. */
async function launchWithDamageIn(table) {
  await (await device.signedIn()).addBoard('Thesis')
  await device.quit()

  const path = join(folder, files()[0])
  const sqlite = openNodeSqlite(path)
  const [found] = await sqlite.query('SELECT rootpage FROM sqlite_schema WHERE name = ?', [table])
  const [{ page_size: pageSize }] = await sqlite.query('PRAGMA page_size')
  await sqlite.close()
  const end = (found?.rootpage ?? 1) * pageSize
  writeFileSync(path, readFileSync(path).fill(0xff, end - pageSize, end))
  return device.launch()
}

describe('a damaged library', () => {
  test('is named as the cause at launch', async () => {
    const app = await launchWithDamageIn('sqlite_schema')

    expect(app.state()).toMatchObject({
      phase: 'damaged',
      notice: expect.stringMatching('damaged')
    })
  })

  test('is noticed when a later read meets the damage', async () => {
    const app = await launchWithDamageIn('boards')
    await expect(app.boardNames()).rejects.toThrow()

    await expect.poll(app.phase).toBe('damaged')
  })

  test('can be downloaded again', async () => {
    await (await launchWithDamageIn('sqlite_schema')).downloadAgain()

    expect(await (await device.launch()).boardNames()).toEqual(['Thesis'])
  })

  test('keeps its file beside the new one', async () => {
    await (await launchWithDamageIn('sqlite_schema')).downloadAgain()

    expect(files()).toHaveLength(2)
  })

  test('can be signed out of', async () => {
    await (await launchWithDamageIn('sqlite_schema')).signOut()

    expect(files()).toEqual([])
  })

  test('is erased with the library that replaced it', async () => {
    const app = await launchWithDamageIn('sqlite_schema')
    await app.downloadAgain()
    await app.signOut()

    expect(files()).toEqual([])
  })
})

describe('a full disk', () => {
  test('is named when a write fails', async () => {
    await device.signedIn()
    isDiskFull = true
    const { deviceValues } = (await device.launch()).state().account.library

    expect(await deviceValues.set('large', 'x'.repeat(500_000)).catch(describeError)).toMatch(
      'storage is full'
    )
  })

  test('signs nobody out at launch', async () => {
    isDiskFull = true
    await device.signedIn()

    expect((await device.launch()).state()).toMatchObject({
      phase: 'unopened',
      notice: expect.stringMatching('storage is full')
    })
  })

  test('lets the library open once there is room', async () => {
    isDiskFull = true
    const app = await device.signedIn()
    isDiskFull = false
    await app.resume()

    expect(app.phase()).toBe('signedIn')
  })
})
