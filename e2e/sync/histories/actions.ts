import { noteText } from '@cuepin/core'
import { beginNewEpoch } from '@cuepin/server/sync/epoch'
import { DAY_MS } from '../support/device.ts'

// Each action gets a number, from which it makes its choices among whatever the device has then.

const BOARD_NAMES = ['Thesis', 'thesis', 'Reading']
const LINKS = ['Qw8_zX-41aB', 'Lm3-pR_72cD']

const choose = (choices, number) => choices[number % choices.length]
const newNote = (world) => `Note ${++world.notesWritten}`

/** By note, because ids are random and a history must repeat from its seed alone. */
const clipsOf = async (device, query = {}) =>
  (await device.library.clips.list(query)).sort((first, second) =>
    first.note.localeCompare(second.note)
  )

const onClip = (act) => async (step) => {
  const clip = choose(await clipsOf(step.device), step.number)
  if (clip) await act(clip, step)
}

const onBoard = (act) => async (step) => {
  const board = choose(await step.device.library.boards.list(), step.number)
  if (board) await act(board, step)
}

function unlessNameIsTaken(error) {
  if (error.code !== 'name-taken') throw error
}

export const EDITS = {
  addClip: async ({ device, world }) => {
    const note = newNote(world)
    world.ledger.added(await device.addClip(note), note)
  },
  writeNote: onClip(async (clip, { device, world }) => {
    const note = newNote(world)
    await device.writeNote(clip.id, note)
    world.ledger.wrote(clip.id, noteText(clip.note), note)
  }),
  trimClip: onClip((clip, { device, number }) => device.edit(clip.id, { endMs: 2000 + number })),
  fileClip: onClip((clip, step) =>
    onBoard(({ id }) => step.device.edit(clip.id, { boardId: id }))(step)
  ),
  linkVideo: onClip((clip, { device, number }) =>
    device.library.clips.setLink(
      clip.id,
      { youtubeVideoId: choose(LINKS, number) },
      { onlyThisClip: true }
    )
  ),
  replaceLink: onClip((clip, { device, number }) =>
    device.library.clips.setLink(clip.id, { youtubeVideoId: choose(LINKS, number) })
  ),
  pasteWords: onClip((clip, { device, number }) =>
    device.library.clips.pasteSpokenWords(clip.id, `Words ${number}`)
  ),
  deleteClip: onClip(async (clip, { device, world }) => {
    await device.library.clips.remove([clip.id])
    world.ledger.deleted(clip.id, noteText(clip.note))
  }),
  deleteAndUndo: onClip(async (clip, { device }) =>
    device.library.clips.bringBack(await device.library.clips.remove([clip.id]))
  ),

  addBoard: ({ device, number }) =>
    device.addBoard(choose(BOARD_NAMES, number)).catch(unlessNameIsTaken),
  renameBoard: onBoard((board, { device, number }) =>
    device.library.boards
      .edit(board.id, { name: choose(BOARD_NAMES, number) })
      .catch(unlessNameIsTaken)
  ),
  deleteBoard: onBoard((board, { device }) => device.library.boards.remove(board.id, 'move')),
  deleteBoardAndClips: onBoard(async (board, { device, world }) => {
    for (const clip of await clipsOf(device, { boardId: board.id })) {
      world.ledger.deleted(clip.id, noteText(clip.note))
    }
    await device.library.boards.remove(board.id, 'delete')
  }),

  changeSetting: ({ device, number }) => device.library.settings.edit({ preRollSec: number })
}

export const MISHAPS = {
  clockJumps: ({ device, number }) => {
    device.clock.errorMs = choose([DAY_MS, -DAY_MS, 0], number)
  },
  delayedRequestArrives: ({ world, number }) =>
    world.delayed.splice(number % world.delayed.length, 1)[0]?.(),
  newEpoch: ({ world }) => beginNewEpoch(world.server.db)
}
