import type { Moment, Moments, MomentsState } from '@cuepin/features/capture'
import type { Library } from '@cuepin/library'
import { debounce } from 'es-toolkit'
import { createStore, type StoreApi } from 'zustand'
import { playbackWarning } from './playback'

export const FOLD_AFTER_MS = 6000

export interface CardState {
  /** Whether the open moment shows as a pill. */
  isFolded: boolean
  isTyping: boolean
  /** False while the note is typed, and under a screen reader, which would lose its place. */
  canFold: boolean
  /** Why the open moment may not be the one that the person saw. */
  warning: string | null
}

/** How the open moment shows: as a card while it is in use, and otherwise as a pill. */
export interface Card {
  store: StoreApi<CardState>
  fold: () => void
  /** Also starts the idle time again, after which the card folds by itself. */
  unfold: () => void
  setTyping: (isTyping: boolean) => void
  close: () => void
}

export function openCard(
  library: Library,
  moments: Moments,
  isScreenReaderOn: StoreApi<boolean>
): Card {
  const store = createStore<CardState>(() => ({
    isFolded: false,
    isTyping: false,
    canFold: !isScreenReaderOn.getState(),
    warning: null
  }))
  const foldWhenIdle = debounce(fold, FOLD_AFTER_MS)

  function fold(): void {
    if (moments.store.getState().moment && store.getState().canFold) {
      store.setState({ isFolded: true })
    }
  }

  function unfold(): void {
    if (store.getState().isFolded) store.setState({ isFolded: false })
    foldWhenIdle()
  }

  function setTyping(isTyping: boolean): void {
    store.setState({ isTyping })
    updateCanFold()
  }

  function updateCanFold(): void {
    store.setState({ canFold: !store.getState().isTyping && !isScreenReaderOn.getState() })
    unfold()
  }

  async function showNewMoment({ id, video, startMs }: Moment): Promise<void> {
    store.setState({ warning: null })
    unfold()
    const warning = await playbackWarning(library, { video, positionMs: startMs })
    if (warning && moments.store.getState().moment?.id === id) store.setState({ warning })
  }

  function followMoments({ moment, notice, problem }: MomentsState, before?: MomentsState): void {
    if (!moment) {
      setTyping(false)
    } else if (moment.id !== before?.moment?.id) {
      void showNewMoment(moment)
    } else if (notice || problem) {
      // The pill has no room to say what went wrong.
      unfold()
    } else {
      // Any other edit starts the idle time again.
      foldWhenIdle()
    }
  }

  const subscriptions = [
    moments.store.subscribe(followMoments),
    isScreenReaderOn.subscribe(updateCanFold)
  ]
  followMoments(moments.store.getState())

  function close(): void {
    for (const unsubscribe of subscriptions) unsubscribe()
    foldWhenIdle.cancel()
  }

  return { store, fold, unfold, setTyping, close }
}
