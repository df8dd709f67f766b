import type { Library } from '@cuepin/library'
import { draftSchema, type Draft } from './draft.ts'

/** Writes the drafts down, so that they outlive the process. */
export function keepDrafts({ deviceValues }: Library, key: string, drafts: Draft[]): void {
  const written = drafts.length > 0 ? deviceValues.set(key, drafts) : deviceValues.remove(key)
  // The drafts are still on screen, and saving them will report the same fault.
  written.catch(() => {})
}

export async function restoreDrafts(library: Library, key: string): Promise<Draft[]> {
  const kept = (await library.deviceValues.get(key, draftSchema.array())) ?? []
  // The process may have ended between saving a clip and forgetting its draft.
  const clips = await Promise.all(kept.map((draft) => library.clips.get(draft.id)))
  return kept.filter((_, index) => clips[index] === null)
}
