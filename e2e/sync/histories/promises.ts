import assert from 'node:assert/strict'
import { boardNameKey, noteText } from '@cuepin/core'
import { difference, uniqBy } from 'es-toolkit'
import { rowsOnDevice, rowsOnServer } from '../support/rows.ts'
import type { World } from './world.ts'

/** Throws unless sync has kept every promise that it makes. */
export async function checkPromises({ api, devices, ledger }: World) {
  const onServer = await rowsOnServer(api)
  for (const device of devices) {
    assert.deepEqual(await device.unsynced(), { pending: 0, failed: 0 })
    assert.deepEqual(await rowsOnDevice(device), onServer)
  }

  const [device] = devices
  const names = await device.boardNames()
  assert.deepEqual(names, uniqBy(names, boardNameKey))

  for (const [id, { owed, replaced, wasDeleted, mayGoBack }] of ledger.clips) {
    const clip = await device.clip(id)
    assert.ok(clip || wasDeleted, 'A clip is gone that nobody deleted')
    if (!clip) continue

    const note = noteText(clip.note)
    assert.ok(mayGoBack || !replaced.has(note), `"${note}" was replaced, and has come back`)
    const lost = difference([...owed], [note, ...(await device.earlierNotes(id))])
    assert.deepEqual(lost, [], `Lost, though nobody replaced it: ${lost.join()}`)
  }
}
