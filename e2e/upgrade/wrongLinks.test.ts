// The rows below are what 0.1.0 leaves after ordinary mistakes with links. Each test runs on them
// as a device, a server and a backup held them.
import { randomUUID } from 'node:crypto'
import { readFile } from 'node:fs/promises'
import { join } from 'node:path'
import { readBackupFile, UNKNOWN_VIDEO, upsertOf } from '@cuepin/core'
import { createMemorySyncApi } from '@cuepin/dev/memorySyncApi'
import { openNodeSqlite } from '@cuepin/dev/nodeSqlite'
import { restoreBackup } from '@cuepin/library'
import { FIRST_SCHEMA } from '@cuepin/library/test/internals'
import { createTestDatabase } from '@cuepin/server/test/testDatabase'
import { serverForTest } from '@cuepin/server/test/serverFixtures'
import { describe, expect, onTestFinished, test, vi } from 'vitest'
import { lava, openLinkingDevice, rain, tides } from '../links/support.ts'
import { restoreDump } from '../sync/support/dump.ts'
import { later } from '../sync/support/story.ts'

const times = { createdAt: 1000, updatedAt: 2000 }
const video = (facts) => ({ ...UNKNOWN_VIDEO, ...facts, ...times, id: randomUUID() })
const clip = ({ id: videoId }, source) => ({
  id: randomUUID(),
  videoId,
  boardId: null,
  startMs: 0,
  endMs: 30_000,
  note: '',
  noteUpdatedAt: 1000,
  source,
  ...times
})

const wind = { title: 'Wind', channel: 'Weather', durationMs: 300_000 }
const edits = { title: 'Week 3', channel: 'Dr Reed', uploadedOn: '2019-12-31' }
const videos = {
  tidesWithLavasLink: video({ ...tides, youtubeVideoId: lava.youtubeVideoId, uploadedOn: null }),
  tidesCorrected: video({ ...tides, durationMs: null, uploadedOn: null }),
  windLeftOver: video({ ...wind, youtubeVideoId: lava.youtubeVideoId }),
  snowWithLavasLink: video({ ...wind, title: 'Snow', youtubeVideoId: lava.youtubeVideoId }),
  lavaEdited: video({ ...lava, ...edits }),
  hailWithLavasLink: video({ ...wind, title: 'Hail', youtubeVideoId: lava.youtubeVideoId }),
  rainAdded: video(rain),
  unlinkedRenamed: video({ ...wind, title: 'Week 4' })
}
const clips = {
  tides: clip(videos.tidesCorrected, 'bubble'),
  lavaOnTidesRow: clip(videos.tidesWithLavasLink, 'manual'),
  snow: clip(videos.snowWithLavasLink, 'bubble'),
  lavaOnSnowsRow: clip(videos.snowWithLavasLink, 'share'),
  lavaEdited: clip(videos.lavaEdited, 'bubble'),
  lavaOnHailsRow: { ...clip(videos.hailWithLavasLink, 'manual'), createdAt: 1500 },
  rainAdded: clip(videos.rainAdded, 'manual'),
  unlinkedRenamed: clip(videos.unlinkedRenamed, 'bubble')
}
const tables = { videos: Object.values(videos), clips: Object.values(clips) }

async function fromDevice(api = createMemorySyncApi()) {
  const sqlite = openNodeSqlite()
  await sqlite.exec(`${FIRST_SCHEMA} PRAGMA user_version = 1`)
  for (const [table, rows] of Object.entries(tables)) {
    for (const row of rows) {
      const values = Object.values(row)
      const places = values.map(() => '?')
      await sqlite.query(`INSERT INTO ${table} (${Object.keys(row)}) VALUES (${places})`, values)
    }
  }
  return openLinkingDevice(api, sqlite)
}

async function fromServer() {
  let dump = await readFile(join(import.meta.dirname, '0.1.0', 'server.sql'), 'utf8')
  let stamp = 0
  for (const [table, rows] of Object.entries(tables)) {
    for (const row of rows) {
      dump += `insert into public.library_rows (user_id, id, table_name, stamp, op, payload)
        select id, '${row.id}', '${table}', ${++stamp}, 'upsert', '${JSON.stringify(row)}'
        from public.users;`
    }
  }
  const database = await createTestDatabase()
  onTestFinished(database.drop)
  await restoreDump(database.url, dump)

  const server = await serverForTest({ databaseUrl: database.url })
  const device = await openLinkingDevice((await server.signIn('viewer@example.org')).backend.sync)
  await device.sync()
  return device
}

async function fromBackup() {
  const file = new Blob([JSON.stringify({ format: 'cuepin-backup', version: 1, ...tables })])
  const device = await openLinkingDevice(createMemorySyncApi())
  await restoreBackup(device.library, await readBackupFile(file))
  return device
}

describe.each([
  ['a device', fromDevice],
  ['a server', fromServer],
  ['a backup', fromBackup]
])('in the library from %s,', (_source, open) => {
  async function upgraded() {
    const device = await open()
    onTestFinished(device.library.close)
    await device.reconnect()
    return device
  }

  test("a clip that had another video's title gets its own", async () => {
    const device = await upgraded()

    expect((await device.videoOf(clips.lavaOnTidesRow.id)).title).toBe('Lava')
  })

  test("a clip that had a deleted capture's title gets its own", async () => {
    const device = await upgraded()

    expect((await device.videoOf(clips.lavaOnHailsRow.id)).title).toBe('Lava')
  })

  test("details that the person edited stay when YouTube's are known", async () => {
    const device = await upgraded()

    await device.openWatchPage(lava)

    expect(await device.videoOf(clips.lavaEdited.id)).toMatchObject(edits)
  })

  test("clearing a title that may have been edited gives YouTube's", async () => {
    const device = await upgraded()

    await device.rename(clips.lavaEdited.id, '')

    expect((await device.videoOf(clips.lavaEdited.id)).title).toBe('Lava')
  })

  test('a title that the person edited stays when its video gets a link', async () => {
    const device = await upgraded()

    await device.giveLink(clips.unlinkedRenamed.id, rain)

    expect((await device.videoOf(clips.unlinkedRenamed.id)).title).toBe('Week 4')
  })

  test('a new capture of a video that was added by its link takes that link', async () => {
    const device = await upgraded()

    const id = await device.capture(rain)

    expect((await device.videoOf(id)).youtubeVideoId).toBe(rain.youtubeVideoId)
  })

  test.each([
    ['was corrected', tides],
    ['has no clips left', wind]
  ])('a new capture does not take a wrong link that %s', async (_state, captured) => {
    const device = await upgraded()

    const id = await device.capture(captured)

    expect((await device.videoOf(id)).youtubeVideoId).toBeNull()
  })

  test('correcting a wrong link moves the capture, and not a clip that came with it', async () => {
    const device = await upgraded()

    await device.library.clips.setLink(clips.snow.id, { youtubeVideoId: 'Snow0000001' })

    expect((await device.videoOf(clips.snow.id)).youtubeVideoId).toBe('Snow0000001')
    expect((await device.videoOf(clips.lavaOnSnowsRow.id)).title).toBe('Lava')
  })
})

test("a mistake made in 0.1.0 after the server's upgrade is mended when that device upgrades", async () => {
  const api = createMemorySyncApi()
  for (const [table, rows] of Object.entries(tables)) {
    await api.push({ changes: rows.map((row) => upsertOf(table, row)) })
  }
  const device = await fromDevice(api)
  onTestFinished(device.library.close)

  await device.sync()
  await device.reconnect()

  expect((await device.videoOf(clips.lavaOnTidesRow.id)).title).toBe('Lava')
})

test('a rename in a 0.1.0 app shows on a video that was clipped in this version', async () => {
  vi.useFakeTimers({ toFake: ['Date'] })
  onTestFinished(() => vi.useRealTimers())
  const api = createMemorySyncApi()
  const device = await openLinkingDevice(api)
  onTestFinished(device.library.close)
  const { id, videoId, createdAt } = await device.clip(await device.clipOnWatchPage(tides))
  await device.sync()
  later()
  const renamed = { ...tides, id: videoId, title: 'Week 3', createdAt, updatedAt: Date.now() }

  await api.push({ changes: [upsertOf('videos', renamed)] })
  await device.sync()

  expect((await device.videoOf(id)).title).toBe('Week 3')
})
