import { randomUUID } from 'node:crypto'
import { DEFAULT_SETTINGS, UNKNOWN_VIDEO } from '@cuepin/core'
import { createMemorySyncApi } from '@cuepin/dev/memorySyncApi'
import { openNodeSqlite } from '@cuepin/dev/nodeSqlite'
import { createSwitchableNetwork } from '@cuepin/dev/switchableNetwork'
import { openLibrary } from '@cuepin/library'
import { expect, test } from 'vitest'
import { openDrafts } from './drafts.ts'
import { saveKeptCaptures } from './keptDrafts.ts'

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
  const reopen = () => openDrafts(library, randomUUID)

  return {
    library,
    reopen,
    drafts: await reopen(),
    failWrites: (fail) => sqlite.exec(`PRAGMA query_only = ${fail}`),
    savedStarts: async () => {
      const { clips } = await library.clips.page({ sort: 'title' })
      return clips.map(({ startMs }) => startMs / 1000)
    }
  }
}

test('a draft shows before any database work is done', async () => {
  const { drafts } = await setUp()
  drafts.start(at(60), settings)
  expect(drafts.store.getState().draft).toMatchObject({ startMs: 60_000, endMs: 90_000 })
})

test('five taps that outrun the database make five clips', async () => {
  const { drafts, savedStarts } = await setUp()
  for (const seconds of [1, 2, 3, 4, 5]) drafts.start(at(seconds), settings)
  await drafts.save()
  expect(await savedStarts()).toEqual([1, 2, 3, 4, 5])
})

test('taps that outrun the database write each clip once', async () => {
  const { drafts, library } = await setUp()
  const origins = []
  library.subscribe((origin) => origins.push(origin))
  for (const seconds of [1, 2, 3, 4, 5]) drafts.start(at(seconds), settings)
  await drafts.save()
  expect(origins.filter((origin) => origin === 'edit')).toHaveLength(5)
})

test('pressing Save twice makes one clip', async () => {
  const { drafts, savedStarts } = await setUp()
  drafts.start(at(60), settings)
  await Promise.all([drafts.save(), drafts.save()])
  expect(await savedStarts()).toEqual([60])
})

test('drafts that could not be saved are all saved by the next Save', async () => {
  const { drafts, failWrites, savedStarts } = await setUp()
  await failWrites(true)
  drafts.start(at(60), settings)
  drafts.start(at(120), settings)
  expect(await drafts.save()).toBeNull()

  await failWrites(false)
  await drafts.save()
  expect(await savedStarts()).toEqual([60, 120])
})

test('a moment that could not be saved at once goes on the card', async () => {
  const { drafts, failWrites } = await setUp()
  await failWrites(true)
  await drafts.saveAtOnce(at(60), settings)
  expect(drafts.store.getState()).toMatchObject({
    draft: { startMs: 60_000 },
    problem: expect.stringContaining('Not saved yet')
  })
})

test('a stepper stops a second short of the other edge and says so', async () => {
  const { drafts } = await setUp()
  drafts.start(at(60), { ...settings, defaultLengthSec: 5 })
  drafts.step('startMs', 5)
  expect(drafts.store.getState()).toMatchObject({
    draft: { startMs: 64_000, endMs: 65_000 },
    notice: 'The start stays 1 s before the end'
  })
})

test.each([
  ['nothing', null],
  ['the next video', at(200, { title: 'Enthalpy' })],
  ['an ad under the same title', at(10, { durationMs: 15_000 })]
])('End here leaves the end alone while %s is playing', async (_, playback) => {
  const { drafts } = await setUp()
  drafts.start(at(60), settings)
  drafts.endHere(playback)
  expect(drafts.store.getState()).toMatchObject({
    draft: { endMs: 90_000 },
    notice: 'This video is no longer playing'
  })
})

test('a discarded draft does not come back', async () => {
  const { drafts, reopen } = await setUp()
  drafts.start(at(60), settings)
  drafts.discard()
  expect((await reopen()).store.getState().draft).toBeNull()
})

test('a draft that became a clip just before the process ended does not come back', async () => {
  const { drafts, library, reopen } = await setUp()
  drafts.start(at(60), settings)
  await library.clips.add({ ...drafts.store.getState().draft, source: 'bubble' })
  expect((await reopen()).store.getState().draft).toBeNull()
})

test('the card closes when the Library saves its draft', async () => {
  const { drafts, library } = await setUp()
  drafts.start(at(60), settings)
  const [{ subject }] = await library.drafts.list()
  await saveKeptCaptures(library, subject)
  expect(drafts.store.getState().draft).toBeNull()
})

test('the last board outlives the process', async () => {
  const { drafts, library, reopen } = await setUp()
  const boardId = await library.boards.add({ name: 'Thesis', color: '#38bdf8' })
  drafts.start(at(60), settings)
  drafts.setBoard(boardId)
  await drafts.save()

  const reopened = await reopen()
  expect(await reopened.saveAtOnce(at(120), settings)).toMatchObject({ boardId })
})
