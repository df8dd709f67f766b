import { useBoards } from '@cuepin/hooks'
import type { ReactNode } from 'react'
import { useStore } from 'zustand'
import type { Bubble } from '@/capture/bubble'
import { BubbleToast } from './BubbleToast'
import { CaptureCard } from './CaptureCard'

/** The window beside the bubble: the card while there is a draft, or else a toast, or nothing. */
export function Panel({ bubble }: { bubble: Bubble }): ReactNode {
  const draft = useStore(bubble.drafts.store, (state) => state.draft)
  const toast = useStore(bubble.store, (state) => state.toast)
  // Read while the card is closed too, so that it opens complete.
  const { data: boards = [] } = useBoards()

  if (draft) return <CaptureCard bubble={bubble} draft={draft} boards={boards} />
  return toast && <BubbleToast bubble={bubble} toast={toast} />
}
