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
import { isSameVideo, type Draft, type Playback } from './draft.ts'
import { hasKeptCaptures, keepCaptures, restoreCaptures, saveCapture } from './keptDrafts.ts'

export interface DraftsState {
  /** What the card shows: the newest draft that is neither saved nor discarded. */
  draft: Draft | null
  /** The board that the next draft starts on. */
  lastBoardId: string | null
  /** Why an edge did not go where it was sent. */
  notice: string | null
  /** Why the last save failed. */
  problem: string | null
}

/** The capture card's behaviour. Only `discard` loses a draft, and nothing here rejects. */
export interface Drafts {
  store: StoreApi<DraftsState>
  /** Shows a new draft before it returns, and saves the one that was open. */
  start: (playback: Playback, settings: Settings) => void
  /** Saves a moment with no card. If that fails it gives null, and the moment goes on the card. */
  saveAtOnce: (playback: Playback, settings: Settings) => Promise<Draft | null>
  step: (edge: RangeEdge, seconds: number) => void
  endHere: (playback: Playback | null) => void
  setNote: (note: string) => void
  /** Later drafts start on this board too. */
  setBoard: (boardId: string | null) => void
  /** Gives the saved draft, whose id is now a clip's, or null if it could not be saved. */
  save: () => Promise<Draft | null>
  discard: () => void
}

/** Opens with the drafts that were left under `key`. Cards that are open at once need a key each. */
export async function openDrafts(
  library: Library,
  newId: () => string,
  key = 'drafts'
): Promise<Drafts> {
  const lastBoardId = await library.deviceValues.get('lastBoard', idSchema)
  let unsaved = await restoreCaptures(library, key)
  const writes = new WeakMap<Draft, Promise<void>>()
  const store = createStore<DraftsState>(() => ({
    draft: unsaved.at(-1) ?? null,
    lastBoardId,
    notice: null,
    problem: null
  }))

  // The Library can save or discard what the card holds.
  library.drafts.store.subscribe(() => {
    if (unsaved.length > 0 && !hasKeptCaptures(library, key)) setUnsaved([])
  })

  function setUnsaved(drafts: Draft[], messages?: Partial<DraftsState>): void {
    unsaved = drafts
    store.setState({ draft: drafts.at(-1) ?? null, notice: null, problem: null, ...messages })
    keepCaptures(library, key, drafts)
  }

  function without({ id }: Draft): Draft[] {
    return unsaved.filter((draft) => draft.id !== id)
  }

  function edit(fields: Partial<Draft>, notice: string | null = null): void {
    const draft = unsaved.at(-1)
    if (draft) setUnsaved([...without(draft), { ...draft, ...fields }], { notice })
  }

  function move(draft: Draft, edge: RangeEdge, toMs: number): void {
    const { range, notice } = moveEdge(draft, edge, toMs, draft.video.durationMs)
    edit(range, notice)
  }

  function draftOf({ positionMs, video }: Playback, settings: Settings): Draft {
    const range = captureRange({ positionMs, durationMs: video.durationMs }, settings)
    return {
      id: timeOrderedId(Date.now(), newId()),
      video,
      ...range,
      note: '',
      boardId: store.getState().lastBoardId
    }
  }

  /** A tap or a Save that comes while a draft is being written joins that write. */
  function writeOnce(draft: Draft): Promise<void> {
    const write =
      writes.get(draft) ?? saveCapture(library, draft).then(() => setUnsaved(without(draft)))
    writes.set(draft, write)
    return write
  }

  /** Saves in order, and gives the last. It stops at a failure, and keeps what is left as drafts. */
  async function saveAll(drafts: Draft[]): Promise<Draft | null> {
    for (const [index, draft] of drafts.entries()) {
      try {
        await writeOnce(draft)
      } catch (error) {
        writes.delete(draft)
        const left = unionBy(unsaved, drafts.slice(index), ({ id }) => id)
        setUnsaved(left, { problem: `Not saved yet. ${describeError(error)}` })
        return null
      }
    }
    return drafts.at(-1) ?? null
  }

  return {
    store,
    start: (playback, settings) => {
      const earlier = unsaved
      setUnsaved([...earlier, draftOf(playback, settings)])
      void saveAll(earlier)
    },
    saveAtOnce: (playback, settings) => saveAll([...unsaved, draftOf(playback, settings)]),
    step: (edge, seconds) => {
      const draft = unsaved.at(-1)
      if (draft) move(draft, edge, draft[edge] + seconds * 1000)
    },
    endHere: (playback) => {
      const draft = unsaved.at(-1)
      if (draft && playback && isSameVideo(draft.video, playback.video)) {
        move(draft, 'endMs', playback.positionMs)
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
