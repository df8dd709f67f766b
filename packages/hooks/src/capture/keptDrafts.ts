// A card's captures are kept among the library's drafts, with the card's key as their subject.
import { noteFromText } from '@cuepin/core'
import type { Library } from '@cuepin/library'
import { findFields, readDraft } from '../drafts/draftKinds.ts'
import type { Draft } from './draft.ts'

export function keepCaptures({ drafts }: Library, key: string, captures: Draft[]): void {
  const fields = captures.length > 0 ? { captures } : {}
  // If the disk refuses, the captures are still on screen, and saving them will report the fault.
  drafts.put({ kind: 'capture', subject: key, fields }).catch(() => {})
}

export function hasKeptCaptures(library: Library, key: string): boolean {
  return findFields(library.drafts.store.getState(), 'capture', key) !== undefined
}

function keptCaptures({ drafts }: Library, key: string): Draft[] {
  return readDraft('capture', findFields(drafts.store.getState(), 'capture', key)).captures ?? []
}

export async function restoreCaptures(library: Library, key: string): Promise<Draft[]> {
  const kept = keptCaptures(library, key)
  // The process may have ended between saving a clip and forgetting its draft.
  const clips = await Promise.all(kept.map(({ id }) => library.clips.get(id)))
  const unsaved = kept.filter((_, index) => clips[index] === null)
  if (unsaved.length < kept.length) keepCaptures(library, key, unsaved)
  return unsaved
}

/** Gives the clip's id, which is the capture's own, so saving twice makes one clip. */
export function saveCapture({ clips }: Library, capture: Draft): Promise<string> {
  return clips.add({ ...capture, note: noteFromText(capture.note), source: 'bubble' })
}

/** Saves what a card holds, from outside that card. Gives the id of the latest clip. */
export async function saveKeptCaptures(library: Library, key: string): Promise<string> {
  let clipId = ''
  for (const capture of keptCaptures(library, key)) clipId = await saveCapture(library, capture)
  keepCaptures(library, key, [])
  return clipId
}
