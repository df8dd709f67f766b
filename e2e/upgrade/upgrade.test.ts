// Release 0.1.0 (commit b999237) wrote the three files in 0.1.0/, all of one account. After the
// backup, a desktop rewrote one note and synced, and the phone went on working offline.
import { randomUUID } from 'node:crypto'
import { openAsBlob } from 'node:fs'
import { copyFile, mkdtemp, readFile, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { formatRange, noteFromText, noteText, readBackupFile } from '@cuepin/core'
import { createMemorySyncApi } from '@cuepin/dev/memorySyncApi'
import { openNodeSqlite } from '@cuepin/dev/nodeSqlite'
import { openMoments } from '@cuepin/features/capture'
import { restoreBackup } from '@cuepin/library'
import { createTestDatabase } from '@cuepin/server/test/testDatabase'
import { serverForTest } from '@cuepin/server/test/serverFixtures'
import { describe, expect, onTestFinished, test } from 'vitest'
import { openDevice, sync } from '../sync/support/device.ts'
import { restoreDump } from '../sync/support/dump.ts'
import { rowsOnDevice } from '../sync/support/rows.ts'

const pathOf = (name) => join(import.meta.dirname, '0.1.0', name)

const tides = { youtubeVideoId: 'Qw8_zX-41aB', title: 'Tides', channel: 'Ocean Lectures' }
const lava = { youtubeVideoId: 'Lm3-pR_72cD', title: '溶岩 🌋', uploadedOn: '2024-03-05' }
const wind = { youtubeVideoId: null, title: 'Wind', durationMs: 1_200_000 }

const UNTOUCHED = {
  'Spring tide': {
    range: '12:07–12:37',
    board: 'Thesis',
    video: tides,
    summary: 'On tides',
    words: 'The moon pulls the sea'
  },
  'المد والجزر': { range: '1:00–1:30', board: 'Thesis', video: tides },
  'No link yet': { range: '0:05–0:35', board: undefined, video: wind }
}
const MADE_OFFLINE = { 'Made offline': { range: '15:00–15:30', board: 'Thesis', video: tides } }
const DELETED_OFFLINE = { 'Deleted offline': { range: '1:40–2:10', video: wind } }
const lavaClip = { range: '0:00–0:30', board: 'Reading', video: lava }
const lavaClipOnPhone = { ...lavaClip, range: '0:00–0:20', board: 'To read' }

/** Checks that a device has these clips, given by their notes, and no others. */
async function expectClips(device, expected) {
  const clips = {}
  for (const clip of await device.library.clips.list({})) {
    clips[noteText(clip.note)] = {
      range: formatRange(clip),
      board: clip.board?.name,
      video: clip.video,
      summary: clip.summary?.text,
      words: clip.spokenWords?.text
    }
  }
  expect(clips).toMatchObject(expected)
  expect(await device.notes()).toEqual(Object.keys(expected).sort())
}

async function openOldPhone(api = createMemorySyncApi()) {
  const folder = await mkdtemp(join(tmpdir(), 'cuepin-'))
  const path = join(folder, 'device.sqlite')
  await copyFile(pathOf('device.sqlite'), path)
  const phone = await openDevice(api, openNodeSqlite(path))
  onTestFinished(() => phone.library.close().then(() => rm(folder, { recursive: true })))
  return phone
}

async function openOldServer() {
  const database = await createTestDatabase()
  onTestFinished(database.drop)
  await restoreDump(database.url, await readFile(pathOf('server.sql'), 'utf8'))
  const server = await serverForTest({ databaseUrl: database.url })
  return (await server.signIn('viewer@example.org')).backend.sync
}

async function restoreOldBackup({ library }) {
  await restoreBackup(library, await readBackupFile(await openAsBlob(pathOf('backup.json'))))
}

describe("a phone's library", () => {
  test('has all of its clips before it syncs', async () => {
    const phone = await openOldPhone()
    await expectClips(phone, { ...UNTOUCHED, ...MADE_OFFLINE, 'By hand': lavaClipOnPhone })
  })

  test('has its boards in their order', async () => {
    const { library } = await openOldPhone()
    expect(await library.boards.list()).toMatchObject([{ name: 'To read' }, { name: 'Thesis' }])
  })

  test('sends an unsynced deletion with its clip, which the server may never have had', async () => {
    const phone = await openOldPhone()
    await phone.flush()
    const { clips } = await phone.library.deletedClips.page(0)
    expect(clips.map(({ clip }) => noteText(clip.note))).toEqual(['Deleted offline'])
  })

  test('can be searched', async () => {
    const phone = await openOldPhone()
    expect(await phone.notes({ search: 'moon' })).toEqual(['Spring tide'])
  })

  test('has the drafts of its forms', async () => {
    const { library } = await openOldPhone()
    const notes = (await library.drafts.list()).map(({ kind, fields }) => [kind, fields.note])
    expect(Object.fromEntries(notes)).toMatchObject({
      clip: noteFromText('Half a note'),
      newClip: 'Half a new clip'
    })
  })

  test('has the capture that was open on its card', async () => {
    const card = await openMoments((await openOldPhone()).library, randomUUID)
    expect(card.store.getState().moment).toMatchObject({ note: 'Half a card', startMs: 200_000 })
  })
})

describe("a server's database", () => {
  async function newDevice(api?) {
    const device = await openDevice(api ?? (await openOldServer()))
    await sync(device)
    return device
  }

  test('gives a new device every clip', async () => {
    const expected = { ...UNTOUCHED, ...DELETED_OFFLINE, 'From the desktop': lavaClip }
    await expectClips(await newDevice(), expected)
  })

  test('has its earlier notes', async () => {
    const device = await newDevice()
    const [id] = await device.library.clips.ids({ search: 'spring' })
    expect(await device.earlierNotes(id)).toEqual(['First thought'])
  })

  describe('once the phone has synced', () => {
    async function afterPhoneSynced() {
      const api = await openOldServer()
      const phone = await openOldPhone(api)
      await sync(phone)
      return { phone, desktop: await newDevice(api) }
    }

    test("has the phone's unsynced clip edits beside the desktop's", async () => {
      const { desktop } = await afterPhoneSynced()
      const expected = { ...UNTOUCHED, ...MADE_OFFLINE, 'From the desktop': lavaClipOnPhone }
      await expectClips(desktop, expected)
    })

    test("has the phone's settings", async () => {
      const { desktop } = await afterPhoneSynced()
      expect(await desktop.library.settings.get()).toMatchObject({
        defaultLengthSec: 45,
        preRollSec: 10
      })
    })

    test('has the same rows as the phone', async () => {
      const { phone, desktop } = await afterPhoneSynced()
      expect(await rowsOnDevice(phone)).toEqual(await rowsOnDevice(desktop))
    })

    test('loses no later edit to the backup', async () => {
      const { desktop } = await afterPhoneSynced()
      const before = await rowsOnDevice(desktop)
      await restoreOldBackup(desktop)
      expect(await rowsOnDevice(desktop)).toEqual(before)
    })
  })
})

test('a backup gives an empty library every clip', async () => {
  const device = await openDevice(createMemorySyncApi())
  await restoreOldBackup(device)
  await expectClips(device, { ...UNTOUCHED, ...DELETED_OFFLINE, 'By hand': lavaClip })
})
