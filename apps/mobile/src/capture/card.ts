import type { Draft, Drafts, DraftsState } from '@cuepin/hooks/capture'
import type { Library } from '@cuepin/library'
import { debounce } from 'es-toolkit'
import { createStore, type StoreApi } from 'zustand'
import { playbackWarning } from './playbackWarning'

export const FOLD_AFTER_MS = 6000

export interface CardState {
  /** Whether the open draft shows as a pill. */
  isFolded: boolean
  isTyping: boolean
  /** False while the note is typed, and under a screen reader, which would lose its place. */
  canFold: boolean
  /** Why the open draft may not be the moment that the person saw. */
  warning: string | null
}

/** How the open draft shows: as a card while it is in use, and otherwise as a pill. */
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
  drafts: Drafts,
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
    if (drafts.store.getState().draft && store.getState().canFold) {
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

  async function showNewDraft({ id, video, startMs }: Draft): Promise<void> {
    store.setState({ warning: null })
    unfold()
    const warning = await playbackWarning(library, { video, positionMs: startMs })
    if (warning && drafts.store.getState().draft?.id === id) store.setState({ warning })
  }

  function followDrafts({ draft, notice, problem }: DraftsState, before?: DraftsState): void {
    if (!draft) {
      setTyping(false)
    } else if (draft.id !== before?.draft?.id) {
      void showNewDraft(draft)
    } else if (notice || problem) {
      // The pill has no room to say what went wrong.
      unfold()
    } else {
      // Any other edit starts the idle time again.
      foldWhenIdle()
    }
  }

  const subscriptions = [
    drafts.store.subscribe(followDrafts),
    isScreenReaderOn.subscribe(updateCanFold)
  ]
  followDrafts(drafts.store.getState())

  function close(): void {
    for (const unsubscribe of subscriptions) unsubscribe()
    foldWhenIdle.cancel()
  }

  return { store, fold, unfold, setTyping, close }
}
