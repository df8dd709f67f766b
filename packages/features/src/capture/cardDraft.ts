// The card's unsaved moments are kept as one of the library's drafts, so that they outlive the process.
import { noteFromText } from '@cuepin/core'
import type { Draft, Library } from '@cuepin/library'
import { findFields, parseFields } from '../drafts/draftKinds.ts'
import type { Moment } from './moment.ts'

export function writeCardDraft({ drafts }: Library, moments: Moment[]): void {
  const fields = moments.length > 0 ? { moments } : {}
  // If the disk refuses, the moments are still on screen, and saving them will report the fault.
  drafts.put({ kind: 'card', subject: '', fields }).catch(() => {})
}

export function findCardDraft({ drafts }: Library): Draft['fields'] | undefined {
  return findFields(drafts.store.getState(), 'card', '')
}

function momentsOnCard(library: Library): Moment[] {
  return parseFields('card', findCardDraft(library)).moments ?? []
}

export async function resumeCardDraft(library: Library): Promise<Moment[]> {
  const moments = momentsOnCard(library)
  const unsaved: Moment[] = []
  for (const moment of moments) {
    // The process may have ended between saving a clip and forgetting its moment.
    if (!(await library.clips.get(moment.id))) unsaved.push(moment)
  }
  if (unsaved.length < moments.length) writeCardDraft(library, unsaved)
  return unsaved
}

/** Gives the clip's id, which is the moment's own, so saving twice makes one clip. */
export function saveAsClip({ clips }: Library, moment: Moment): Promise<string> {
  return clips.add({ ...moment, note: noteFromText(moment.note), source: 'bubble' })
}

/** Saves what the card holds, from outside the card. Gives the id of the latest clip. */
export async function saveCardDraft(library: Library): Promise<string> {
  let clipId = ''
  for (const moment of momentsOnCard(library)) clipId = await saveAsClip(library, moment)
  writeCardDraft(library, [])
  return clipId
}
