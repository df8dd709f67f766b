import type { ReactNode } from 'react'
import { useStore } from 'zustand'
import type { Bubble } from '@/capture/bubble'
import { BubbleToast } from './BubbleToast'
import { CaptureCard } from './CaptureCard'

/** The window beside the bubble: the card while there is a draft, or else a toast, or nothing. */
export function Panel({ bubble }: { bubble: Bubble }): ReactNode {
  const hasDraft = useStore(bubble.drafts.store, (state) => state.draft !== null)
  const toast = useStore(bubble.store, (state) => state.toast)

  return (
    <>
      <CaptureCard bubble={bubble} />
      {!hasDraft && toast && <BubbleToast bubble={bubble} toast={toast} />}
    </>
  )
}
