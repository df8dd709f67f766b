import { randomUUID } from 'node:crypto'
import { DEFAULT_SETTINGS, UNKNOWN_VIDEO } from '@cuepin/core'
import { createMemorySyncApi } from '@cuepin/dev/memorySyncApi'
import { openNodeSqlite } from '@cuepin/dev/nodeSqlite'
import { createSwitchableNetwork } from '@cuepin/dev/switchableNetwork'
import { openLibrary } from '@cuepin/library'
import { expect, test } from 'vitest'
import { saveCardDraft } from './cardDraft.ts'
import { openMoments } from './moments.ts'

const lecture = { ...UNKNOWN_VIDEO, title: 'Entropy', channel: 'Lectures', durationMs: 600_000 }
const settings = { ...DEFAULT_SETTINGS, preRollSec: 0 }
const at = (seconds, video) => ({ positionMs: seconds * 1000, video: { ...lecture, ...video } })

async function setUp() {
  const sqlite = openNodeSqlite()
  const library = await openLibrary({
    sqlite,
    api: createMemorySyncApi(),
    network: createSwitchableNetwork(),
    newId: randomUUID
  })
  const reopen = () => openMoments(library, randomUUID)

  return {
    library,
    reopen,
    moments: await reopen(),
    failWrites: (fail) => sqlite.exec(`PRAGMA query_only = ${fail}`),
    savedStarts: async () => {
      const { clips } = await library.clips.page({ sort: 'title' })
      return clips.map(({ startMs }) => startMs / 1000)
    }
  }
}

test('a moment shows before any database work is done', async () => {
  const { moments } = await setUp()
  moments.start(at(60), settings)
  expect(moments.store.getState().moment).toMatchObject({ startMs: 60_000, endMs: 90_000 })
})

test('five taps that outrun the database make five clips', async () => {
  const { moments, savedStarts } = await setUp()
  for (const seconds of [1, 2, 3, 4, 5]) moments.start(at(seconds), settings)
  await moments.save()
  expect(await savedStarts()).toEqual([1, 2, 3, 4, 5])
})

test('taps that outrun the database write each clip once', async () => {
  const { moments, library } = await setUp()
  const origins = []
  library.subscribe((origin) => origins.push(origin))
  for (const seconds of [1, 2, 3, 4, 5]) moments.start(at(seconds), settings)
  await moments.save()
  expect(origins.filter((origin) => origin === 'edit')).toHaveLength(5)
})

test('pressing Save twice makes one clip', async () => {
  const { moments, savedStarts } = await setUp()
  moments.start(at(60), settings)
  await Promise.all([moments.save(), moments.save()])
  expect(await savedStarts()).toEqual([60])
})

test('moments that could not be saved are all saved by the next Save', async () => {
  const { moments, failWrites, savedStarts } = await setUp()
  await failWrites(true)
  moments.start(at(60), settings)
  moments.start(at(120), settings)
  expect(await moments.save()).toBeNull()

  await failWrites(false)
  await moments.save()
  expect(await savedStarts()).toEqual([60, 120])
})

test('a moment that could not be saved at once goes on the card', async () => {
  const { moments, failWrites } = await setUp()
  await failWrites(true)
  await moments.saveAtOnce(at(60), settings)
  expect(moments.store.getState()).toMatchObject({
    moment: { startMs: 60_000 },
    problem: expect.stringContaining('Not saved yet')
  })
})

test('a stepper stops a second short of the other edge and says so', async () => {
  const { moments } = await setUp()
  moments.start(at(60), { ...settings, defaultLengthSec: 5 })
  moments.step('startMs', 5)
  expect(moments.store.getState()).toMatchObject({
    moment: { startMs: 64_000, endMs: 65_000 },
    notice: 'The start stays 1 s before the end'
  })
})

test.each([
  ['nothing', null],
  ['the next video', at(200, { title: 'Enthalpy' })],
  ['an ad under the same title', at(10, { durationMs: 15_000 })]
])('End here leaves the end alone while %s is playing', async (_, playback) => {
  const { moments } = await setUp()
  moments.start(at(60), settings)
  moments.endHere(playback)
  expect(moments.store.getState()).toMatchObject({
    moment: { endMs: 90_000 },
    notice: 'This video is no longer playing'
  })
})

test('a discarded moment does not come back', async () => {
  const { moments, reopen } = await setUp()
  moments.start(at(60), settings)
  moments.discard()
  expect((await reopen()).store.getState().moment).toBeNull()
})

test('a moment that became a clip just before the process ended does not come back', async () => {
  const { moments, library, reopen } = await setUp()
  moments.start(at(60), settings)
  await library.clips.add({ ...moments.store.getState().moment, source: 'bubble' })
  expect((await reopen()).store.getState().moment).toBeNull()
})

test('the card closes when the Library saves its moment', async () => {
  const { moments, library } = await setUp()
  moments.start(at(60), settings)
  await saveCardDraft(library)
  expect(moments.store.getState().moment).toBeNull()
})

test('the last board outlives the process', async () => {
  const { moments, library, reopen } = await setUp()
  const boardId = await library.boards.add({ name: 'Thesis', color: '#38bdf8' })
  moments.start(at(60), settings)
  moments.setBoard(boardId)
  await moments.save()

  const reopened = await reopen()
  expect(await reopened.saveAtOnce(at(120), settings)).toMatchObject({ boardId })
})
