import {
  captureRange,
  describeError,
  idSchema,
  moveEdge,
  timeOrderedId,
  type RangeEdge,
  type Settings
} from '@cuepin/core'
import type { Library } from '@cuepin/library'
import { unionBy } from 'es-toolkit'
import { createStore, type StoreApi } from 'zustand/vanilla'
import { findCardDraft, resumeCardDraft, saveAsClip, writeCardDraft } from './cardDraft.ts'
import { isSameVideo, type Moment, type Playback } from './moment.ts'

export interface MomentsState {
  /** What the card shows: the newest moment that is neither saved nor discarded. */
  moment: Moment | null
  /** The board that the next moment starts on. */
  lastBoardId: string | null
  /** Why the start or the end did not move as far as was asked. */
  notice: string | null
  /** Why the last save failed. */
  problem: string | null
}

/** The capture card's behaviour. Only `discard` loses a moment, and nothing here rejects. */
export interface Moments {
  store: StoreApi<MomentsState>
  /** Shows a new moment before it returns, and saves the one that was open. */
  start: (playback: Playback, settings: Settings) => void
  /** Saves a moment with no card. If that fails it gives null, and the moment goes on the card. */
  saveAtOnce: (playback: Playback, settings: Settings) => Promise<Moment | null>
  step: (edge: RangeEdge, seconds: number) => void
  endHere: (playback: Playback | null) => void
  setNote: (note: string) => void
  /** Later moments start on this board too. */
  setBoard: (boardId: string | null) => void
  /** Gives the saved moment, whose id is now a clip's, or null if it could not be saved. */
  save: () => Promise<Moment | null>
  discard: () => void
}

/** Opens with whatever the card held when the process last ended. */
export async function openMoments(library: Library, newId: () => string): Promise<Moments> {
  const lastBoardId = await library.deviceValues.get('lastBoard', idSchema)
  // The card shows the last of these. Any before it are being saved, or their save has failed.
  let unsaved = await resumeCardDraft(library)
  const writes = new WeakMap<Moment, Promise<void>>()
  const store = createStore<MomentsState>(() => ({
    moment: unsaved.at(-1) ?? null,
    lastBoardId,
    notice: null,
    problem: null
  }))

  // "Continue editing" in the Library can save or discard the card's draft, which closes the card.
  library.drafts.store.subscribe(() => {
    if (unsaved.length > 0 && !findCardDraft(library)) setUnsaved([])
  })

  function setUnsaved(moments: Moment[], messages?: Partial<MomentsState>): void {
    unsaved = moments
    store.setState({ moment: moments.at(-1) ?? null, notice: null, problem: null, ...messages })
    writeCardDraft(library, moments)
  }

  function unsavedExcept({ id }: Moment): Moment[] {
    return unsaved.filter((moment) => moment.id !== id)
  }

  function edit(fields: Partial<Moment>, notice: string | null = null): void {
    const moment = unsaved.at(-1)
    if (moment) setUnsaved([...unsavedExcept(moment), { ...moment, ...fields }], { notice })
  }

  function move(moment: Moment, edge: RangeEdge, toMs: number): void {
    const { range, notice } = moveEdge(moment, edge, toMs, moment.video.durationMs)
    edit(range, notice)
  }

  function momentOf({ positionMs, video }: Playback, settings: Settings): Moment {
    const range = captureRange({ positionMs, durationMs: video.durationMs }, settings)
    return {
      id: timeOrderedId(Date.now(), newId()),
      video,
      ...range,
      note: '',
      boardId: store.getState().lastBoardId
    }
  }

  /** A tap or a Save that comes while a moment is being written joins that write. */
  function writeOnce(moment: Moment): Promise<void> {
    let write = writes.get(moment)
    if (!write) {
      write = saveAsClip(library, moment).then(() => setUnsaved(unsavedExcept(moment)))
      writes.set(moment, write)
    }
    return write
  }

  /** Saves in order, and gives the last. It stops at a failure, and keeps what is left on the card. */
  async function saveAll(moments: Moment[]): Promise<Moment | null> {
    for (const [index, moment] of moments.entries()) {
      try {
        await writeOnce(moment)
      } catch (error) {
        writes.delete(moment)
        const left = unionBy(unsaved, moments.slice(index), ({ id }) => id)
        setUnsaved(left, { problem: `Not saved yet. ${describeError(error)}` })
        return null
      }
    }
    return moments.at(-1) ?? null
  }

  return {
    store,
    start: (playback, settings) => {
      const earlier = unsaved
      setUnsaved([...earlier, momentOf(playback, settings)])
      void saveAll(earlier)
    },
    saveAtOnce: (playback, settings) => saveAll([...unsaved, momentOf(playback, settings)]),
    step: (edge, seconds) => {
      const moment = unsaved.at(-1)
      if (moment) move(moment, edge, moment[edge] + seconds * 1000)
    },
    endHere: (playback) => {
      const moment = unsaved.at(-1)
      if (moment && playback && isSameVideo(moment.video, playback.video)) {
        move(moment, 'endMs', playback.positionMs)
      } else {
        store.setState({ notice: 'This video is no longer playing' })
      }
    },
    setNote: (note) => edit({ note }),
    setBoard: (boardId) => {
      store.setState({ lastBoardId: boardId })
      edit({ boardId })
      // A storage fault would cost only this convenience, and the save will report it.
      library.deviceValues.set('lastBoard', boardId).catch(() => {})
    },
    save: () => saveAll(unsaved),
    discard: () => setUnsaved(unsaved.slice(0, -1))
  }
}
