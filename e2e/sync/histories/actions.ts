import { noteFromText, SETTINGS_ID, youtubeRowId } from '@cuepin/core'
import { sortBy } from 'es-toolkit'
import { DAY_MS } from '../support/device.ts'
import { backUpAccount } from './serverBackup.ts'

// Each action gets a number, from which it makes its choices among whatever the device has then.

const BOARD_NAMES = ['Thesis', 'thesis', 'Reading']
const LINKS = ['Qw8_zX-41aB', 'Lm3-pR_72cD']

const choose = (choices, number) => choices[number % choices.length]
const newNote = (world) => `Note ${world.nextNumber()}`

const onClip = (act) => async (step) => {
  // By note, because ids are random and a history must repeat from its seed alone.
  const clips = sortBy(await step.device.library.clips.list({}), ['note'])
  if (clips.length > 0) await act(choose(clips, step.number), step)
}

const onBoard = (act) => async (step) => {
  const board = choose(await step.device.library.boards.list(), step.number)
  if (board) await act(board, step)
}

const unlessNameIsTaken = (act) => (step) =>
  act(step).catch((error) => {
    if (error.code !== 'name-taken') throw error
  })

const CLIP_EDITS = {
  addClip: async ({ device, world }) => {
    const note = newNote(world)
    world.ledger.wroteNote(await device.addClip(note), noteFromText(note))
  },
  writeNote: onClip(async (clip, { device, world }) => {
    const note = newNote(world)
    await device.writeNote(clip.id, note)
    world.ledger.wroteNote(clip.id, noteFromText(note), clip.note)
  }),
  trimClip: onClip(async ({ id }, { device, world }) => {
    const range = { endMs: 2000 + world.nextNumber() }
    await device.edit(id, range)
    world.ledger.edited('clips', id, { range })
  }),
  fileClip: onClip((clip, step) =>
    onBoard(async ({ id: boardId }, { device, world }) => {
      if (clip.boardId === boardId) return
      await device.edit(clip.id, { boardId })
      const { sortOrder, sortRank } = await device.clip(clip.id)
      world.ledger.edited('clips', clip.id, { board: { boardId }, place: { sortOrder, sortRank } })
    })(step)
  ),
  linkVideo: onClip(async (clip, { device, world, number }) => {
    const link = { youtubeVideoId: choose(LINKS, number) }
    await device.library.clips.setLink(clip.id, link, {
      scope: number < 6 ? 'thisClip' : 'captures'
    })
    const { videoId } = await device.clip(clip.id)
    if (videoId !== clip.videoId) world.ledger.edited('clips', clip.id, { video: { videoId } })
  }),
  correctTitle: onClip(async ({ video }, { device, world }) => {
    const correctedTitle = `Title ${world.nextNumber()}`
    await device.library.videos.correct(video.id, { title: correctedTitle })
    const edit = { correctedTitle: { correctedTitle } }
    if (video.youtubeVideoId) world.ledger.edited('youtubeVideos', youtubeRowId(video.id), edit)
    else world.ledger.edited('videos', video.id, edit)
  }),
  pasteWords: onClip(async ({ id }, { device, world }) => {
    const text = `Words ${world.nextNumber()}`
    await device.library.clips.pasteSpokenWords(id, text)
    world.ledger.pastedWords(id, text)
  }),
  deleteClip: onClip(async ({ id }, { device, world }) => {
    world.ledger.deleted('clips', await device.library.clips.remove([id]))
  }),
  deleteAndUndo: onClip(async ({ id }, { device, world }) => {
    await device.library.clips.bringBack(await device.library.clips.remove([id]))
    world.ledger.edited('clips', id, { kept: {} })
  }),
  restoreClip: async ({ device, world, number }) => {
    const deleted = (await device.library.deletedClips.page(0)).clips.map(({ clip }) => clip)
    const clip = choose(sortBy(deleted, ['note']), number)
    if (!clip) return
    await device.library.clips.bringBack([clip])
    world.ledger.edited('clips', clip.id, { kept: {} })
  }
}

const BOARD_EDITS = {
  addBoard: unlessNameIsTaken(async ({ device, world, number }) => {
    const name = choose(BOARD_NAMES, number)
    world.ledger.edited('boards', await device.addBoard(name), { name: { name } })
  }),
  renameBoard: unlessNameIsTaken(
    onBoard(async (board, { device, world, number }) => {
      const name = choose(BOARD_NAMES, number)
      if (name === board.name) return
      await device.library.boards.edit(board.id, { name })
      world.ledger.edited('boards', board.id, { name: { name } })
    })
  ),
  colorBoard: onBoard(async ({ id }, { device, world }) => {
    const color = `#${100_000 + world.nextNumber()}`
    await device.library.boards.edit(id, { color })
    world.ledger.edited('boards', id, { color: { color } })
  }),
  moveBoardToTop: onBoard(async ({ id }, { device, world }) => {
    const { boards } = device.library
    if ((await boards.list())[0].id === id) return
    await boards.reorder(id, null)
    const [{ sortOrder, sortRank }] = await boards.list()
    world.ledger.edited('boards', id, { place: { sortOrder, sortRank } })
  }),
  deleteBoard: onBoard(async ({ id }, { device, world, number }) => {
    const removed = await device.library.boards.remove(id, number < 6 ? 'move' : 'delete')
    world.ledger.deleted('boards', removed.boards)
    world.ledger.deleted('clips', removed.clips)
  })
}

const changeSetting = (part, field) => async (step) => {
  const { settings } = step.device.library
  const fields = { [field]: 5 + step.number }
  if ((await settings.get())[field] === fields[field]) return
  await settings.edit(fields)
  step.world.ledger.edited('settings', SETTINGS_ID, { [part]: fields })
}

export const EDITS = {
  ...CLIP_EDITS,
  ...BOARD_EDITS,
  setPreRoll: changeSetting('preRoll', 'preRollSec'),
  setClipLength: changeSetting('defaultLength', 'defaultLengthSec')
}

export const MISHAPS = {
  clockJumps: ({ device, world, number }) => {
    if (world.hasWrongClocks) device.clock.errorMs = choose([DAY_MS, -DAY_MS, 0], number)
  },
  delayedRequestArrives: ({ world, number }) =>
    world.delayed.splice(number % world.delayed.length, 1)[0]?.(),
  deleteAllForGood: async ({ world }) => {
    await world.api.eraseAllDeletedClips()
    world.ledger.deletedRowsErased()
  },
  backUpOrRestoreServer: async ({ world, number }) => {
    if (number < 6) {
      world.restoreServer = await backUpAccount(world.server.db, world.userId)
    } else {
      await world.restoreServer()
      world.ledger.serverRestored()
    }
  }
}
