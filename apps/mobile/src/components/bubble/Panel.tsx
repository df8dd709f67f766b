import type { ReactNode } from 'react'
import { useStore } from 'zustand'
import type { Bubble } from '@/capture/bubble'
import { BubbleToast } from './BubbleToast'
import { CaptureCard } from './CaptureCard'
import { Pill } from './Pill'

/** The window beside the bubble: a draft's card or pill, or else a toast, or nothing. */
export function Panel({ bubble }: { bubble: Bubble }): ReactNode {
  const draft = useStore(bubble.drafts.store, (state) => state.draft)
  const isFolded = useStore(bubble.card.store, (state) => state.isFolded)
  const { toast } = useStore(bubble.toasts.store)

  return (
    <>
      <CaptureCard bubble={bubble} />
      {draft && isFolded && <Pill bubble={bubble} draft={draft} />}
      {!draft && toast && <BubbleToast bubble={bubble} toast={toast} />}
    </>
  )
}
