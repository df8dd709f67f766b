import { randomUUID } from 'node:crypto'
import { noteFromText, noteText, UNKNOWN_VIDEO, type SyncApi } from '@cuepin/core'
import { openNodeSqlite } from '@cuepin/dev/nodeSqlite'
import { createSwitchableNetwork } from '@cuepin/dev/switchableNetwork'
import { openLibrary } from '@cuepin/library'

export const DAY_MS = 86_400_000

const video = { ...UNKNOWN_VIDEO, title: 'Tides', channel: 'Ocean Lectures' }

export const addClipTo = (library, note, boardId = null) =>
  library.clips.add({
    video,
    boardId,
    note: noteFromText(note),
    startMs: 0,
    endMs: 30_000,
    source: 'bubble'
  })

export const notesIn = async (library, query = {}) =>
  (await library.clips.list(query)).map(({ note }) => noteText(note)).sort()

export type Device = Awaited<ReturnType<typeof openDevice>>

/** A library on real SQLite. A test comes between it and the server by replacing a call on `api`. */
export async function openDevice(server: SyncApi, sqlite = openNodeSqlite()) {
  const network = createSwitchableNetwork()
  const api = { ...server }
  const clock = { errorMs: 0 }
  const now = () => Date.now() + clock.errorMs
  const open = () => openLibrary({ sqlite, api, network, now, newId: randomUUID })

  const device = {
    library: await open(),
    sqlite,
    network,
    api,
    clock,
    /** Keeps only what is in SQLite, as when the process dies. */
    restart: async () => {
      device.library.sync.stop()
      device.library = await open()
    },
    sync: () => device.library.sync.run(),
    /** Also sends the deletions that could still be undone. */
    flush: () => device.library.sync.flush(),
    status: () => device.library.sync.status.getState(),
    unsynced: () => device.library.sync.unsynced(),

    addClip: (note, boardId?) => addClipTo(device.library, note, boardId),
    addBoard: (name) => device.library.boards.add({ name, color: '#38bdf8' }),
    edit: async (id, fields) => device.library.clips.edit(await device.clip(id), fields),
    writeNote: (id, note) => device.edit(id, { note: noteFromText(note) }),

    clip: (id) => device.library.clips.get(id),
    notes: (query?) => notesIn(device.library, query),
    earlierNotes: async (id) => (await api.listNoteVersions(id)).map(({ note }) => noteText(note)),
    boardNames: async () => (await device.library.boards.list()).map(({ name }) => name).sort()
  }
  return device
}

/** Syncs the devices one after another. */
export async function sync(...devices: Device[]) {
  for (const device of devices) await device.sync()
}
