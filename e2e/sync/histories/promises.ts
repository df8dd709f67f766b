import assert from 'node:assert/strict'
import { boardNameKey, keyOf } from '@cuepin/core'
import { difference, mapValues, pick, uniqBy } from 'es-toolkit'
import { rowsOnDevice, rowsOnServer, withoutPartTimes } from '../support/rows.ts'
import type { World } from './world.ts'

/** Throws unless sync has kept every promise that it makes. */
export async function checkPromises(world: World) {
  const onServer = await rowsOnServer(world.api)
  await checkConvergence(world, onServer)

  // Under a wrong clock or from a whole row, nobody can tell which edit was the latest.
  const areTimesTrue = !world.hasWrongClocks && !world.simpleDevice
  for (const [rowId, entry] of world.ledger.entries) {
    const row = onServer[keyOf({ table: entry.table, rowId })]
    if (!row) {
      assert.ok(entry.deletions.length > 0, 'A row is gone that nobody deleted')
      if (areTimesTrue) assert.deepEqual(unseenEdits(entry), [], 'A deletion took an unseen edit')
    } else if (!entry.mayBeErased) {
      await checkNotesAreKept(world, row, entry)
      if (!areTimesTrue) continue
      checkLatestEditsStand(row, entry)
      const words = onServer[keyOf({ table: 'spokenWords', rowId })]
      assert.equal(words?.text, entry.words, 'The words that were pasted last are lost')
    }
  }
}

async function checkConvergence({ devices, simpleDevice }: World, onServer) {
  for (const device of devices) {
    // The server never hears that device's times, and so has no cause to correct them.
    const comparable = (rows) =>
      device === simpleDevice ? mapValues(rows, withoutPartTimes) : rows
    assert.deepEqual(await device.unsynced(), { pending: 0, failed: 0 })
    assert.deepEqual(comparable(await rowsOnDevice(device)), comparable(onServer))
  }
  const names = await devices[0].boardNames()
  assert.deepEqual(names, uniqBy(names, boardNameKey))
}

function checkLatestEditsStand(row, entry) {
  // The server may have given a board's name a number.
  const unnumbered = { ...row, name: row.name?.replace(/( \(\d+\))+$/, '') }
  for (const { fields } of entry.latestEdits.values()) {
    assert.deepEqual(pick(unnumbered, Object.keys(fields)), fields)
  }
  assert.ok(unseenEdits(entry).length > 0, 'A row is back, though its deleters had seen all of it')
}

/** The parts, other than the place, whose latest edit no device that deleted the row had seen. */
function unseenEdits({ latestEdits, deletions }) {
  const unseen = []
  for (const [part, { at }] of latestEdits) {
    const wasSeen = deletions.some((row) => row[`${part}UpdatedAt`] >= at)
    if (!wasSeen && part !== 'place') unseen.push(part)
  }
  return unseen
}

async function checkNotesAreKept({ api }: World, row, { owedNotes }) {
  const notCurrent = difference([...owedNotes], [row.note])
  if (notCurrent.length === 0) return
  const earlier = (await api.listNoteVersions(row.id)).map(({ note }) => note)
  assert.deepEqual(difference(notCurrent, earlier), [], 'A note is lost that nobody replaced')
}
