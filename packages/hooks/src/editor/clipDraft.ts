import type { Library } from '@cuepin/library'
import { z } from 'zod'
import { createStore, type StoreApi } from 'zustand'

const clipDraftSchema = z
  .object({
    startMs: z.string(),
    endMs: z.string(),
    note: z.string(),
    boardId: z.string().nullable()
  })
  .partial()

/** The fields that the person has changed and not saved, with times as they were typed. */
export type ClipDraft = z.infer<typeof clipDraftSchema>

export function isBlank(draft: ClipDraft): boolean {
  return Object.keys(draft).length === 0
}

/** A clip's draft as it was left. Each change is written to the device, to outlive the process. */
export async function openClipDraft(
  { deviceValues }: Library,
  clipId: string
): Promise<StoreApi<ClipDraft>> {
  const key = `clipDraft:${clipId}`
  const left = await deviceValues.get(key, clipDraftSchema)
  const store = createStore<ClipDraft>(() => left ?? {})
  store.subscribe((draft) => {
    void (isBlank(draft) ? deviceValues.remove(key) : deviceValues.set(key, draft))
  })
  return store
}
